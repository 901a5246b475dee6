"""Reads the CSV manifest of a directory of GLB files."""

import csv
import io
import re
from collections.abc import Iterator
from pathlib import Path

import charset_normalizer

from roomwright.catalog.importing.entries import (
    Entry,
    EntryError,
    Row,
    SourceError,
    create_failure,
    resolve_model_path,
)
from roomwright.catalog.importing.lengths import CENTIMETERS_BY_UNIT, parse_length_cm

MANIFEST_NAME = "manifest.csv"

_ENCODINGS = ["utf_8", "utf_16", "cp1252"]
_DELIMITERS = ",;\t|"
_REQUIRED_COLUMNS = ("file", "name", "author", "license")
_LENGTH_COLUMNS = ("width", "depth", "height", "elevation")
_OPTIONAL_COLUMNS = ("id", "category", "brand", "tags", "mount", "free", "resizable")
_COLUMN_ALIASES = {
    "licence": "license", "credit": "author", "creator": "author", "filename": "file",
    "file name": "file", "product name": "name", "keywords": "tags", "sku": "id",
}  # fmt: skip

# A field's name, and the unit of its cells if it is a length.
Column = tuple[str, str]


def _parse_heading(heading: str) -> Column:
    words = re.findall(r"[a-z]+", heading.lower())
    if words and words[0] in _LENGTH_COLUMNS:
        return words[0], " ".join(words[1:]) or "cm"
    name = " ".join(words)
    return _COLUMN_ALIASES.get(name, name), ""


def _read_table(text: str) -> tuple[list[Column], list[tuple[int, list[str]]]]:
    """Return the columns and the numbered records below the first row that can be a header."""
    for delimiter in _DELIMITERS:
        reader = csv.reader(
            io.StringIO(text, newline=""), delimiter=delimiter, skipinitialspace=True
        )
        for cells in reader:
            columns = [_parse_heading(cell) for cell in cells]
            if {name for name, _ in columns}.issuperset(_REQUIRED_COLUMNS):
                return columns, [(reader.line_num, record) for record in reader]
    raise SourceError(f"No row of the manifest has the headings {', '.join(_REQUIRED_COLUMNS)}.")


def _create_entry(directory: Path, columns: list[Column], cells: list[str]) -> Entry:
    if any(cell.strip() for cell in cells[len(columns) :]):
        raise EntryError(f"{len(cells)} cells for {len(columns)} columns: quote the separator")
    fields: dict[str, object] = {}
    for (name, unit), cell in zip(columns, cells, strict=False):
        if not (text := " ".join(cell.split())):
            continue
        if name in _LENGTH_COLUMNS:
            fields[name] = parse_length_cm(text, unit)
        elif name == "file":
            fields[name] = resolve_model_path(directory, text)
            fields.setdefault("id", text.rpartition(".")[0])
        elif name in _REQUIRED_COLUMNS + _OPTIONAL_COLUMNS:
            fields[name] = text
    return Entry.model_validate(fields)


def read_manifest(path: Path) -> Iterator[Row]:
    try:
        text = charset_normalizer.from_path(path, cp_isolation=_ENCODINGS).best()
        columns, records = _read_table(str(text or ""))
    except (OSError, csv.Error) as error:
        raise SourceError(f"Cannot read {path}: {error}") from error
    for name, unit in columns:
        if unit and unit not in CENTIMETERS_BY_UNIT:
            raise SourceError(f"The heading of column {name} has the unknown unit {unit!r}.")
    for line_number, cells in records:
        is_repeated_header = [_parse_heading(cell) for cell in cells] == columns
        if is_repeated_header or not "".join(cells).strip():
            continue
        location = f"line {line_number}"
        try:
            yield location, _create_entry(path.parent, columns, cells)
        except ValueError as error:
            yield create_failure(location, error)
