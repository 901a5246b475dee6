"""Maps an entry's own words onto the taxonomy, so that browsing and search find it."""

import re
from collections.abc import Iterable, Mapping
from dataclasses import replace
from functools import cache

from inflection import singularize

from roomwright.catalog.importing.entries import Entry
from roomwright.catalog.search.vocabulary import DATA
from roomwright.catalog.taxonomy import CATEGORIES, ROOMS, Category, Mount, Term, create_slug
from roomwright.catalog.taxonomy.terms import split_list

_DEFAULT_CATEGORY_NAME = "Accessories"
# What follows one of these describes the product and does not name it: "chair with cushion".
_QUALIFIER_PATTERN = re.compile(r"\b(?:with|without|on|for|under|in)\b|[,(]| - ", re.IGNORECASE)
# Words that can follow the noun: "sofa 3 seats".
_TRAILING_WORDS = {"seat", "seater", "door", "drawer", "open", "closed", "left", "right", "cm"}


def _split_words(text: str) -> tuple[str, ...]:
    return tuple(singularize(word) for word in re.findall(r"[a-z]+", text.lower()))


@cache
def _index_categories() -> dict[tuple[str, ...], Category]:
    return {
        _split_words(phrase): category
        for category in CATEGORIES.values()
        for phrase in (
            category.name,
            *category.synonyms,
            *split_list(DATA["categories"].get(category.id, "")),
        )
    }


def _find_category(text: str) -> Category | None:
    """Match the longest phrase that ends the name: a "table lamp" is no table."""
    words = _split_words(_QUALIFIER_PATTERN.split(text)[0])
    while words:
        for start in range(len(words)):
            if category := _index_categories().get(words[start:]):
                return category
        words = words[:-1] if words[-1] in _TRAILING_WORDS else ()
    return None


def find_terms(terms: Mapping[str, Term], texts: Iterable[str]) -> list[str]:
    """Return the ids of the `terms` that `texts` mention."""
    haystack = " | ".join(f" {' '.join(_split_words(text))} " for text in texts)
    return [
        term.id
        for term in terms.values()
        if any(
            f" {' '.join(_split_words(name))} " in haystack for name in (term.name, *term.synonyms)
        )
    ]


def classify_entry(entry: Entry) -> Category:
    """Return a category of the taxonomy with the entry's rooms, or else one of the source's."""
    stated = entry.category or ""
    category = _find_category(stated) or _find_category(entry.name)
    rooms = find_terms(ROOMS, [stated])
    if category is None:
        name = stated if create_slug(stated) and not rooms else _DEFAULT_CATEGORY_NAME
        mount: Mount = "wall" if entry.elevation else "floor"
        category = Category(create_slug(name), name, "", (), (), mount, "other")
    return replace(category, rooms=tuple(dict.fromkeys((*rooms, *category.rooms))))
