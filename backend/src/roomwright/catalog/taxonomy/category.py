"""The category record, and the loader of the table that lists every category."""

import csv
from dataclasses import dataclass
from pathlib import Path
from typing import Literal

from pydantic import TypeAdapter

from roomwright.catalog.taxonomy.terms import create_slug, split_list

Mount = Literal["floor", "wall", "ceiling", "surface"]
Role = Literal["rug", "seat", "table", "storage", "bed", "other"]


@dataclass(frozen=True)
class Category:
    id: str
    name: str
    group: str
    rooms: tuple[str, ...]
    synonyms: tuple[str, ...]
    mount: Mount
    role: Role


def _load_categories() -> dict[str, Category]:
    lines = Path(__file__).with_name("categories.csv").read_text(encoding="utf-8").splitlines()
    records = [
        row
        | {
            "id": create_slug(row["name"]),
            "rooms": row["rooms"].split(),
            "synonyms": split_list(row["synonyms"]),
        }
        for row in csv.DictReader(lines, delimiter=";")
    ]
    return {entry.id: entry for entry in TypeAdapter(list[Category]).validate_python(records)}


CATEGORIES = _load_categories()
