"""Indexes every phrase that the interpreter knows, from the taxonomy and vocabulary.toml."""

import re
import tomllib
import unicodedata
from collections.abc import Callable, Iterable, Iterator, Mapping
from dataclasses import dataclass
from enum import StrEnum, auto
from functools import cache, lru_cache
from pathlib import Path
from typing import Generic, TypeVar

import inflection

from roomwright.catalog import taxonomy
from roomwright.catalog.taxonomy.terms import split_list

DATA = tomllib.loads(Path(__file__).with_name("vocabulary.toml").read_text(encoding="utf-8"))
WORD_PATTERN = re.compile(r"[^\W\d_]+(?:['\u2019]s\b)?|[0-9]+")
MATERIAL_GROUPS = {key: split_list(text) for key, text in DATA["material_groups"].items()}
CATEGORIES_MEASURED_BY_HEIGHT = split_list(DATA["measured_by_height"])
BED_WIDTHS_CM: Mapping[str, list[float]] = DATA["bed_sizes"]


class TermKind(StrEnum):
    NOUN = auto()
    NEED = auto()
    ROOM = auto()
    BRAND = auto()
    STYLE = auto()
    MATERIAL = auto()
    COLOR = auto()
    BED_SIZE = auto()
    SMALL = auto()
    LARGE = auto()
    IGNORED = auto()
    CONNECTOR = auto()
    CONJUNCTION = auto()
    PART_CONNECTOR = auto()
    NEGATION = auto()


@dataclass(frozen=True)
class Term:
    """The meaning of a phrase. Only a noun or a need has `categories`."""

    kind: TermKind
    label: str = ""
    # A key of the taxonomy, or the main phrase of a generic noun.
    id: str = ""
    categories: tuple[str, ...] = ()
    related_categories: tuple[str, ...] = ()
    is_generic: bool = False


TermT = TypeVar("TermT")


@dataclass(frozen=True)
class Vocabulary(Generic[TermT]):
    # By the phrase's normalized words, joined without spaces.
    terms: Mapping[str, TermT]
    # Every word of a phrase, in alphabetical order.
    words: tuple[str, ...]
    # The keys of `terms` that win when a typo is equally near to several words.
    preferred_words: frozenset[str]


@lru_cache(maxsize=10_000)
def normalize_word(word: str) -> str:
    """Return the singular of `word`, in lower case and without accents or a possessive."""
    letters = re.sub(r"['\u2019]s$|[\u0300-\u036f]", "", unicodedata.normalize("NFD", word.lower()))
    letters = DATA["spellings"].get(letters, letters)
    return (
        inflection.singularize(letters) if letters.endswith("s") and len(letters) > 2 else letters
    )


@cache
def get_vocabulary() -> Vocabulary[Term]:
    entries = (*_list_attributes(), *_list_nouns(), *_list_function_words())
    return create_vocabulary(entries, is_preferred=lambda term: term.kind is TermKind.NOUN)


def create_vocabulary(
    entries: Iterable[tuple[Iterable[str], TermT]], is_preferred: Callable[[TermT], bool]
) -> Vocabulary[TermT]:
    """Index each entry's term by its phrases. A later entry overrides an earlier one."""
    terms: dict[str, TermT] = {}
    all_words: set[str] = set()
    for phrases, term in entries:
        for phrase in phrases:
            words = [normalize_word(word) for word in WORD_PATTERN.findall(phrase)]
            terms["".join(words)] = term
            all_words.update(words)
    preferred_words = frozenset(key for key, term in terms.items() if is_preferred(term))
    return Vocabulary(terms, tuple(sorted(all_words)), preferred_words)


# In the functions below, a later entry overrides an earlier one with the same phrase.
Entries = Iterator[tuple[Iterable[str], Term]]


def _list_attributes() -> Entries:
    for brand in taxonomy.BRANDS.values():
        yield (brand.id, brand.name), Term(TermKind.BRAND, brand.name, brand.id)
    for family in taxonomy.COLOR_FAMILIES.values():
        swatch_id = DATA["family_swatches"][family.id]
        yield (family.name, *family.synonyms), Term(TermKind.COLOR, family.name, swatch_id)
    for color in taxonomy.COLORS.values():
        yield (color.name,), Term(TermKind.COLOR, color.name, color.id)
    for swatch_id, text in DATA["colors"].items():
        for phrase in split_list(text):
            yield (phrase,), Term(TermKind.COLOR, phrase.capitalize(), swatch_id)
    for kind, records, synonyms in (
        (TermKind.MATERIAL, taxonomy.MATERIALS, DATA["materials"]),
        (TermKind.STYLE, taxonomy.STYLES, DATA["styles"]),
        (TermKind.ROOM, taxonomy.ROOMS, DATA["rooms"]),
    ):
        for key, record in records.items():
            phrases = (key, record.name, *record.synonyms, *split_list(synonyms.get(key, "")))
            yield phrases, Term(kind, record.name, key)
    for names in BED_WIDTHS_CM:
        for name in split_list(names):
            yield (name, f"{name} size"), Term(TermKind.BED_SIZE, name.capitalize(), names)


def _list_nouns() -> Entries:
    for key, category in taxonomy.CATEGORIES.items():
        term = Term(TermKind.NOUN, category.name, categories=(key,))
        yield (category.name, *category.synonyms), term
    for kind, table in ((TermKind.NOUN, DATA["categories"]), (TermKind.NEED, DATA["needs"])):
        for key, text in table.items():
            yield split_list(text), Term(kind, taxonomy.CATEGORIES[key].name, categories=(key,))
    for noun in DATA["generic_nouns"]:
        term = Term(
            TermKind.NOUN,
            noun["label"],
            id=split_list(noun["phrases"])[0],
            categories=split_list(noun["categories"]),
            related_categories=split_list(noun["related"]),
            is_generic=True,
        )
        yield split_list(noun["phrases"]), term


def _list_function_words() -> Entries:
    yield split_list(DATA["small"]), Term(TermKind.SMALL, "Small")
    yield split_list(DATA["large"]), Term(TermKind.LARGE, "Large")
    yield split_list(DATA["ignored"]), Term(TermKind.IGNORED)
    yield split_list(DATA["connectors"]), Term(TermKind.CONNECTOR)
    yield split_list(DATA["conjunctions"]), Term(TermKind.CONJUNCTION)
    yield split_list(DATA["part_connectors"]), Term(TermKind.PART_CONNECTOR)
    yield split_list(DATA["negations"]), Term(TermKind.NEGATION)
