"""Reads a Sweet Home 3D furniture library: a ZIP of a properties file and OBJ models."""

from collections import defaultdict
from collections.abc import Iterator
from pathlib import Path
from zipfile import BadZipFile, ZipFile

import javaproperties

from roomwright.catalog.importing.entries import (
    Entry,
    Row,
    SourceError,
    create_failure,
    resolve_model_path,
)

_CATALOG_NAME = "PluginFurnitureCatalog.properties"
_COPIED_KEYS = (
    "id",
    "name",
    "category",
    "tags",
    "width",
    "depth",
    "height",
    "elevation",
    "resizable",
)


def _create_entry(directory: Path, library: dict[str, str], piece: dict[str, str]) -> Entry:
    model_name = piece.get("model", "").lstrip("/")
    fields = {
        "id": model_name,
        "file": resolve_model_path(directory, model_name),
        "author": piece.get("creator") or library.get("provider"),
        "license": " ".join((piece.get("license") or library.get("license", "")).split()),
        "rotation": piece.get("modelRotation", "").split(),
        **{key: piece[key] for key in _COPIED_KEYS if key in piece},
    }
    stated_fields = {key: value for key, value in fields.items() if value}
    return Entry.model_validate(stated_fields | {"keeps_proportions": False})


def read_library(path: Path, extraction_directory: Path) -> Iterator[Row]:
    try:
        with ZipFile(path) as archive:
            library = javaproperties.loads(archive.read(_CATALOG_NAME))
            archive.extractall(extraction_directory)
    except (OSError, BadZipFile, KeyError, ValueError) as error:
        raise SourceError(f"Cannot read {path} as a furniture library: {error}") from error
    pieces: defaultdict[str, dict[str, str]] = defaultdict(dict)
    for key, value in library.items():
        name, _, number = key.partition("#")
        if number.isdigit():
            pieces[number][name] = value
    for number, piece in pieces.items():
        location = f"piece {number} ({piece.get('name', 'unnamed')})"
        try:
            yield location, _create_entry(extraction_directory, library, piece)
        except ValueError as error:
            yield create_failure(location, error)
