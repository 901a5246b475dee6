"""Indexes every phrase of a prompt, from the catalogue's taxonomy and vocabulary.toml."""

import tomllib
from collections.abc import Iterable, Iterator
from functools import cache
from pathlib import Path

from pydantic import TypeAdapter

from roomwright.catalog import taxonomy
from roomwright.catalog.search import vocabulary as catalog_vocabulary
from roomwright.catalog.search.vocabulary import Vocabulary, create_vocabulary
from roomwright.catalog.taxonomy.terms import split_list
from roomwright.rendering.prompts.terms import (
    LightWord,
    Material,
    NamedColor,
    Target,
    Term,
    TermKind,
)
from roomwright.rendering.style import KINDS_BY_CATEGORY

DATA = tomllib.loads(Path(__file__).with_name("vocabulary.toml").read_text(encoding="utf-8"))
CONTENT_KINDS = {TermKind.TARGET, TermKind.COLOR, TermKind.MATERIAL, TermKind.STYLE, TermKind.TIME}
WOOD_FIELDS = {"surface": "wood", "floor": "planks", "furniture": "wood", "target": "floor"}

Entries = Iterator[tuple[Iterable[str], Term]]


@cache
def get_prompt_vocabulary() -> Vocabulary[Term]:
    # A later entry overrides an earlier one with the same phrase.
    entries = (
        *_list_targets(),
        *_list_colors(),
        *_list_materials(),
        *_list_styles(),
        *_list_light_words(),
        *_list_function_words(),
    )
    return create_vocabulary(entries, is_preferred=lambda term: term.kind in CONTENT_KINDS)


@cache
def get_uncorrected_words() -> frozenset[str]:
    """Return real words that must not be taken for typos."""
    return frozenset((*split_list(DATA["uncorrected"]), *catalog_vocabulary.get_vocabulary().words))


def _list_targets() -> Entries:
    for category_id, kind in KINDS_BY_CATEGORY.items():
        category = taxonomy.CATEGORIES[category_id]
        yield (category.name, *category.synonyms), Term(TermKind.TARGET, targets=(kind,))
    for names, text in DATA["targets"].items():
        targets = TypeAdapter(tuple[Target, ...]).validate_python(split_list(names))
        yield split_list(text), Term(TermKind.TARGET, targets=targets)


def _list_color_names() -> Iterator[tuple[str, str]]:
    for family in taxonomy.COLOR_FAMILIES.values():
        swatch = taxonomy.COLORS[catalog_vocabulary.DATA["family_swatches"][family.id]]
        yield from ((name, swatch.hex) for name in (family.id, *family.synonyms))
    yield from ((color.name.lower(), color.hex) for color in taxonomy.COLORS.values())
    for swatch_id, text in catalog_vocabulary.DATA["colors"].items():
        yield from ((name, taxonomy.COLORS[swatch_id].hex) for name in split_list(text))
    for text, hex_color in DATA["colors"].items():
        yield from ((name, hex_color) for name in split_list(text))


def _list_colors() -> Entries:
    for name, hex_color in _list_color_names():
        british_name = name.replace("gray", "grey")
        color = NamedColor(british_name, hex_color, british_name in taxonomy.COLOR_FAMILIES)
        yield (name,), Term(TermKind.COLOR, color=color)


def _list_materials() -> Entries:
    species = [
        WOOD_FIELDS | {"phrases": text, "color": hex_color}
        for text, hex_color in DATA["wood_species"].items()
    ]
    adapter = TypeAdapter(Material)
    for rank, fields in enumerate((*DATA["materials"], *species)):
        phrases = split_list(fields["phrases"])
        material = adapter.validate_python(fields | {"name": phrases[0], "rank": rank})
        yield phrases, Term(TermKind.MATERIAL, material=material)


def _list_styles() -> Entries:
    for style in taxonomy.STYLES.values():
        yield (style.name, *style.synonyms), Term(TermKind.STYLE, style.id)
    for style_id, text in DATA["styles"].items():
        yield split_list(text), Term(TermKind.STYLE, style_id)


def _list_light_words() -> Entries:
    for row in DATA["light"]:
        for form in ("plain", "comparative"):
            light = LightWord(
                axis=row["axis"],
                step=row["step"],
                is_comparative=form == "comparative",
                shades=row["shades"],
            )
            yield split_list(row.get(form, "")), Term(TermKind.LIGHT, light=light)


def _list_function_words() -> Entries:
    for kind, text in DATA["function_words"].items():
        yield split_list(text), Term(TermKind(kind))
    for kind, table in (
        (TermKind.TIME, "times"),
        (TermKind.AMOUNT, "amounts"),
        (TermKind.DIRECTION, "directions"),
        (TermKind.UNIT, "units"),
    ):
        for term_id, text in DATA[table].items():
            yield split_list(text), Term(kind, term_id)
    for kind, key in ((TermKind.ORDINAL, "ordinals"), (TermKind.NUMBER, "cardinals")):
        for index, text in enumerate(DATA["numbers"][key]):
            yield split_list(text), Term(kind, number=index + 1)
