"""Reads sizes from a query: "under 220 cm", "5x7", "between 4 and 6 feet", "30 inches deep"."""

import re
from collections.abc import Callable, Iterator
from dataclasses import dataclass

from roomwright.accounts.models import Units
from roomwright.catalog.search.criteria import Dimension, SizeRange, Span

CM_BY_UNIT = {"mm": 0.1, "cm": 1, "m": 100, "in": 2.54, "ft": 30.48}
UNIT_PATTERNS = {
    "mm": r"mm|millimet(?:er|re)s?",
    "cm": r"cms?|centimet(?:er|re)s?",
    "m": r"met(?:er|re)s?|m",
    "in": r"inch(?:es)?|ins?(?!\s+\d+\s+(?!x))|[\"\u201d\u2033]|''",
    "ft": r"feet|foot|ft|['\u2019\u2032]",
}
DIMENSION_BY_WORD: dict[str, Dimension] = {
    **dict.fromkeys(("wide", "width", "wider", "narrower", "diameter", "across"), "width"),
    **dict.fromkeys(("deep", "depth", "deeper", "shallower"), "depth"),
    **dict.fromkeys(("high", "tall", "height", "taller", "higher", "lower"), "height"),
    **dict.fromkeys(("long", "length", "longer"), "long"),
}
# A product of "about" a size is within this share of it.
APPROXIMATE_TOLERANCE = 0.15
# A number without a unit is in metres or feet up to this value, and centimetres or inches above.
MAX_BARE_METERS = 4
MAX_BARE_FEET = 15

NUMBER = r"\d{1,4}(?:[.,]\d{1,2})?(?!\d)"
UNIT = rf"[\s-]{{0,2}}(?:{'|'.join(UNIT_PATTERNS.values())})(?![a-wyz])"
EXTRA_INCHES = rf"(?:(?<=[t'\u2019\u2032])\s?\d{{1,2}}\s?(?:{UNIT_PATTERNS['in']})(?![a-wyz]))?"
EXPLICIT_LENGTH = rf"{NUMBER}{UNIT}{EXTRA_INCHES}"
LENGTH = rf"{NUMBER}(?:{UNIT}{EXTRA_INCHES})?"
START = r"(?<![\w.$£€])"
DIMENSION = rf"(?:\s+(?:in\s+)?(?P<dimension>{'|'.join(DIMENSION_BY_WORD)})\b)?"
TIMES = r"\s*(?:[x\u00d7*]|by)\s*"
UPPER_BOUND = (
    r"under|below|up to|max(?:imum)?|at most|within|<"
    r"|(?:less|smaller|shorter|narrower|shallower|lower) than"
    r"|no (?:more|wider|deeper|taller|longer) than"
)
LOWER_BOUND = (
    r"over|above|min(?:imum)?|at least|>|(?:more|bigger|larger|wider|deeper|taller|longer) than"
)
FLAGS = re.IGNORECASE | re.ASCII


@dataclass(frozen=True)
class Length:
    value: float
    unit: str | None

    def convert_to_cm(self, default_unit: str) -> float:
        return self.value * CM_BY_UNIT[self.unit or default_unit]


@dataclass(frozen=True)
class SizeMention:
    ranges: tuple[SizeRange, ...]
    label: str
    span: Span


def find_sizes(text: str, units: Units) -> Iterator[SizeMention]:
    for pattern, parse_match in SIZE_PARSERS:
        for match in pattern.finditer(text):
            ranges, label = parse_match(match, units)
            yield SizeMention(ranges, label, match.span())
        text = pattern.sub(lambda match: " " * len(match[0]), text)


def create_approximate_range(dimension: Dimension, size_cm: float) -> SizeRange:
    tolerance_cm = size_cm * APPROXIMATE_TOLERANCE
    return SizeRange(dimension, size_cm - tolerance_cm, size_cm + tolerance_cm, size_cm)


def _parse_length(text: str) -> Length:
    first, *inches = re.findall(NUMBER, text)
    value = float(first.replace(",", "."))
    if inches:
        return Length(value * 12 + float(inches[0]), "in")
    unit_text = text.removeprefix(first).strip().lstrip("- ")
    units = (
        key for key, pattern in UNIT_PATTERNS.items() if re.fullmatch(pattern, unit_text, FLAGS)
    )
    return Length(value, next(units, None))


def _infer_unit(lengths: list[Length], units: Units) -> str:
    if named_units := [length.unit for length in lengths if length.unit]:
        return named_units[-1]
    largest = max(length.value for length in lengths)
    if units is Units.METRIC and largest <= MAX_BARE_METERS:
        return "m"
    if largest <= MAX_BARE_FEET:
        return "ft"
    # Metric sides are round numbers, unlike "18x24".
    are_odd_sides = len(lengths) > 1 and largest < 100 and any(side.value % 5 for side in lengths)
    return "cm" if units is Units.METRIC and not are_odd_sides else "in"


def _get_dimension(match: re.Match[str]) -> tuple[Dimension, str]:
    """Return the dimension that the match names, and its suffix in a label."""
    for word in re.findall(r"[a-z]+", match[0].lower())[::-1]:
        if dimension := DIMENSION_BY_WORD.get(word):
            suffixes = {"width": " wide", "depth": " deep", "height": " high", "long": " long"}
            return dimension, suffixes[dimension]
    return "main", ""


def _parse_sides(match: re.Match[str], units: Units) -> tuple[tuple[SizeRange, ...], str]:
    lengths = [_parse_length(group) for group in match.groups() if group]
    unit = _infer_unit(lengths, units)
    sizes_cm = [length.convert_to_cm(unit) for length in lengths]
    dimensions: tuple[Dimension, ...] = ("width", "depth", "height")
    label = " \u00d7 ".join(f"{round(size_cm / CM_BY_UNIT[unit], 2):g}" for size_cm in sizes_cm)
    if len(sizes_cm) == 2:
        dimensions, sizes_cm = ("short", "long"), sorted(sizes_cm)
    return tuple(map(create_approximate_range, dimensions, sizes_cm)), f"{label} {unit}"


def _parse_interval(match: re.Match[str], units: Units) -> tuple[tuple[SizeRange, ...], str]:
    lengths = [_parse_length(match["first"]), _parse_length(match["second"])]
    unit = _infer_unit(lengths, units)
    sizes_cm = sorted(length.convert_to_cm(unit) for length in lengths)
    dimension, suffix = _get_dimension(match)
    label = "\u2013".join(f"{round(size_cm / CM_BY_UNIT[unit], 2):g}" for size_cm in sizes_cm)
    return (SizeRange(dimension, *sizes_cm),), f"{label} {unit}{suffix}"


def _parse_single(match: re.Match[str], units: Units) -> tuple[tuple[SizeRange, ...], str]:
    length = _parse_length(match["length"])
    unit = _infer_unit([length], units)
    size_cm = length.convert_to_cm(unit)
    dimension, suffix = _get_dimension(match)
    label = f"{length.value:g} {unit}{suffix}"
    if match.groupdict().get("upper"):
        return (SizeRange(dimension, max_cm=size_cm),), f"Under {label}"
    if match.groupdict().get("lower"):
        return (SizeRange(dimension, min_cm=size_cm),), f"Over {label}"
    return (create_approximate_range(dimension, size_cm),), f"About {label}"


SizeParser = Callable[[re.Match[str], Units], tuple[tuple[SizeRange, ...], str]]
# In order of precedence.
SIZE_PARSERS: tuple[tuple[re.Pattern[str], SizeParser], ...] = tuple(
    (re.compile(START + pattern, FLAGS), parse_match)
    for pattern, parse_match in (
        (rf"({LENGTH}){TIMES}({LENGTH})(?:{TIMES}({LENGTH}))?", _parse_sides),
        (
            rf"(?:between\s+)?(?P<first>{LENGTH})\s*(?:and|to|-)\s*"
            rf"(?P<second>{EXPLICIT_LENGTH}){DIMENSION}",
            _parse_interval,
        ),
        (
            rf"(?:(?P<upper>{UPPER_BOUND})|(?P<lower>{LOWER_BOUND}))\s*"
            rf"(?P<length>{LENGTH}){DIMENSION}",
            _parse_single,
        ),
        (rf"(?:(?:about|around)\s+)?(?P<length>{EXPLICIT_LENGTH}){DIMENSION}", _parse_single),
    )
)
