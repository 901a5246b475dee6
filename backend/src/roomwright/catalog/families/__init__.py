"""Parametric product families: the generators and the products defined on them."""

from roomwright.catalog.families.definition import ModelSpec, ProductDefinition, Size, Variant
from roomwright.catalog.families.registry import (
    build_model,
    get_generator_digest,
    get_model_key,
    list_product_definitions,
)

__all__ = [
    "ModelSpec",
    "ProductDefinition",
    "Size",
    "Variant",
    "build_model",
    "get_generator_digest",
    "get_model_key",
    "list_product_definitions",
]
