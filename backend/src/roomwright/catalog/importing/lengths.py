"""Parses a length as people type it into a spreadsheet."""

import re

from roomwright.catalog.importing.entries import EntryError

CENTIMETERS_BY_UNIT = {
    "mm": 0.1, "cm": 1, "m": 100, "in": 2.54, "inch": 2.54, "inches": 2.54, '"': 2.54, "″": 2.54,
    "ft": 30.48, "feet": 30.48, "'": 30.48,
}  # fmt: skip

_LENGTH_PATTERN = re.compile(r"(?P<number>\d*[.,]?\d+(?:e[+-]?\d+)?)(?P<unit>\D*)")
_GROUPED_THOUSANDS_PATTERN = re.compile(r"[1-9]\d{0,2}[.,]\d{3}")


def parse_length_cm(text: str, default_unit: str) -> float:
    match = _LENGTH_PATTERN.fullmatch("".join(text.lower().split()))
    unit = match and (match["unit"] or default_unit)
    if match is None or unit not in CENTIMETERS_BY_UNIT:
        raise EntryError(f"{text!r} is not a number with an optional unit (mm, cm, m, in, ft)")
    # Only in millimetres can a valid length reach a thousand.
    if unit == "mm" and _GROUPED_THOUSANDS_PATTERN.fullmatch(match["number"]):
        raise EntryError(f"{text!r} is ambiguous: write millimetres without a thousands separator")
    return round(float(match["number"].replace(",", ".")) * CENTIMETERS_BY_UNIT[unit], 2)
