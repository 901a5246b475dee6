"""Imports a source's entries into media storage and the product table."""

import hashlib
from collections.abc import Iterator
from dataclasses import dataclass, field
from pathlib import Path
from tempfile import TemporaryDirectory
from typing import Any

from sqlmodel import Session

from roomwright.catalog.assets.keys import GLB_CONTENT_TYPE, get_glb_key
from roomwright.catalog.importing.classification import classify_entry, find_terms
from roomwright.catalog.importing.conversion import ConvertedModel, convert_model
from roomwright.catalog.importing.entries import Entry, EntryError, Failure, Row, SourceError
from roomwright.catalog.importing.manifest import MANIFEST_NAME, read_manifest
from roomwright.catalog.importing.sweet_home import read_library
from roomwright.catalog.modeling.glb import export_glb
from roomwright.catalog.products import insert_models, refresh_search_index, upsert_products
from roomwright.catalog.search.seats import find_seat_count
from roomwright.catalog.taxonomy import MATERIALS, STYLES, create_slug, get_colors
from roomwright.media.storage import MediaStorage

# Imported products are listed after the generated ones.
_FIRST_DISPLAY_ORDER = 1_000_000
_MAX_SLUG_LENGTH = 80
_EXTRA_SWATCHES = get_colors("white", "charcoal", "oak", "sage", "navy", "terracotta")


@dataclass
class ImportReport:
    product_ids: list[str] = field(default_factory=list)
    failures: list[Failure] = field(default_factory=list)


def _read_rows(source: Path, extraction_directory: Path) -> Iterator[Row]:
    if source.is_dir():
        return read_manifest(source / MANIFEST_NAME)
    match source.suffix.lower():
        case ".csv":
            return read_manifest(source)
        case ".sh3f":
            return read_library(source, extraction_directory)
    raise SourceError(f"{source} is not a directory, a .csv manifest or a .sh3f library.")


def _get_product_id(entry: Entry) -> str:
    """The digest separates equal ids of different authors, and ids with the same slug."""
    digest = hashlib.sha256(f"{entry.author}\n{entry.id}".encode()).hexdigest()[:8]
    return f"import-{create_slug(entry.id)[:_MAX_SLUG_LENGTH]}-{digest}"


def _create_product_row(entry: Entry, converted: ConvertedModel, model_key: str) -> dict[str, Any]:
    category = classify_entry(entry)
    words = (entry.name, *entry.tags)
    width_cm, depth_cm, height_cm = (round(length, 1) for length in converted.model.size)
    return {
        "id": _get_product_id(entry),
        "is_listed": True,
        "name": entry.name,
        "brand_id": create_slug(entry.brand or "") or None,
        "brand": entry.brand,
        "category": category.id,
        "category_name": category.name,
        "room_tags": list(category.rooms),
        "width_cm": width_cm,
        "depth_cm": depth_cm,
        "height_cm": height_cm,
        "resizable": entry.resizable,
        "colors": list(dict.fromkeys((converted.color, *_EXTRA_SWATCHES))),
        "variants": [],
        "model_key": model_key,
        "free_tier": entry.free,
        "mount": entry.mount or category.mount,
        "elevation_cm": entry.elevation,
        "role": category.role,
        "credit": {"author": entry.author, "license": entry.license},
        "styles": find_terms(STYLES, words),
        "materials": find_terms(MATERIALS, words),
        "seat_count": find_seat_count(entry.name),
        "search_text": ", ".join((*words, category.name)),
    }


def _import_entry(storage: MediaStorage, entry: Entry) -> dict[str, Any]:
    """Store the entry's model under the hash of its content, and return its product row."""
    converted = convert_model(entry)
    # Models made elsewhere have open surfaces and faces wound either way.
    glb = export_glb(converted.model, converted.color, is_double_sided=True)
    model_key = hashlib.sha256(glb).hexdigest()[:32]
    if not storage.has_object(get_glb_key(model_key)):
        storage.write_object(get_glb_key(model_key), glb, GLB_CONTENT_TYPE)
    return _create_product_row(entry, converted, model_key)


def import_catalog(session: Session, storage: MediaStorage, source: Path) -> ImportReport:
    """Add or update a product for each valid entry of `source`, and report the others."""
    report = ImportReport()
    products: dict[str, dict[str, Any]] = {}
    with TemporaryDirectory() as extraction_directory:
        for row in _read_rows(source, Path(extraction_directory)):
            if isinstance(row, Failure):
                report.failures.append(row)
                continue
            location, entry = row
            product_id = _get_product_id(entry)
            try:
                if product_id in products:
                    raise EntryError(f"id {entry.id!r} is already used by an earlier entry")
                order = {"display_order": _FIRST_DISPLAY_ORDER + len(products)}
                products[product_id] = _import_entry(storage, entry) | order
            except EntryError as error:
                report.failures.append(Failure(location, str(error)))
    upsert_products(session, list(products.values()))
    insert_models(
        session,
        (
            {"key": product["model_key"], "product_id": product_id, "parameters": {}}
            for product_id, product in products.items()
        ),
    )
    refresh_search_index(session)
    report.product_ids = list(products)
    return report
