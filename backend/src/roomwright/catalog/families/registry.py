"""Lists every product, and builds and identifies a model from its stored parameters."""

import hashlib
import json
from collections.abc import Mapping
from functools import cache
from importlib import import_module
from pathlib import Path
from typing import Any

from roomwright.catalog.families.definition import Family, ProductDefinition
from roomwright.catalog.modeling import Model, fit_model

# Each package exports `FAMILIES` and `list_products()`.
PACKAGES: tuple[str, ...] = (
    "seating",
    "tables",
    "beds",
    "children",
    "outdoor",
    "storage",
    "kitchen",
    "bathroom",
    "lighting",
    "textiles",
    "decor",
    "building",
)

_CATALOG_DIRECTORY = Path(__file__).parents[1]
_GENERATOR_DIRECTORIES = ("families", "modeling", "taxonomy")
_SOURCE_SUFFIXES = (".py", ".csv", ".toml")


@cache
def get_families() -> dict[str, Family[Any]]:
    return {
        family.name: family
        for package in PACKAGES
        for family in import_module(f"{__package__}.{package}").FAMILIES
    }


@cache
def list_product_definitions() -> tuple[ProductDefinition, ...]:
    """List the whole catalogue without building a mesh."""
    return tuple(
        product
        for package in PACKAGES
        for product in import_module(f"{__package__}.{package}").list_products()
    )


def build_unfitted_model(family: str, parameters: Mapping[str, Any]) -> Model:
    generator = get_families()[family]
    return generator.build(generator.parameter_type.model_validate(parameters))


def build_model(family: str, parameters: Mapping[str, Any]) -> Model:
    """Build a model whose bounds equal the width, depth and height in `parameters`."""
    model = build_unfitted_model(family, parameters)
    return fit_model(model, parameters["width"], parameters["depth"], parameters["height"])


@cache
def get_generator_digest() -> str:
    """Hash the source and data files on which any product or generated asset depends."""
    digest = hashlib.sha256()
    for directory in _GENERATOR_DIRECTORIES:
        for path in sorted((_CATALOG_DIRECTORY / directory).rglob("*")):
            if path.suffix in _SOURCE_SUFFIXES:
                digest.update(path.read_bytes())
    return digest.hexdigest()


def get_model_key(family: str, parameters: Mapping[str, Any]) -> str:
    content = json.dumps([get_generator_digest(), family, parameters], sort_keys=True)
    return hashlib.sha256(content.encode()).hexdigest()[:32]
