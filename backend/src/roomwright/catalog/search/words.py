"""Matches a query's words to the words of products, by trigrams where they differ."""

from collections.abc import Collection

from sqlalchemy import text
from sqlmodel import Session

from roomwright.catalog.search.vocabulary import WORD_PATTERN

KNOWN_WORDS_QUERY = text("SELECT word FROM catalog_words WHERE word = ANY(:words)")
# A near word is a completion of the typed one, or shares about half of its trigrams.
NEAREST_WORDS_QUERY = text(
    """
    SELECT typed, nearest.word
    FROM unnest(CAST(:words AS text[])) AS typed, LATERAL (
        SELECT word FROM catalog_words
        WHERE word % typed AND (starts_with(word, typed) OR similarity(word, typed) >= 0.45)
        ORDER BY word <-> typed, word
        LIMIT 1
    ) AS nearest
    """
)


def split_words(query: str) -> list[str]:
    return [word.lower() for word in WORD_PATTERN.findall(query)]


def find_known_words(session: Session, words: Collection[str]) -> set[str]:
    """Return those of `words` that a product has."""
    if not words:
        return set()
    return set(session.connection().execute(KNOWN_WORDS_QUERY, {"words": list(words)}).scalars())


def find_nearest_words(session: Session, words: Collection[str]) -> dict[str, str]:
    """Map each of `words` to the nearest word of any product, if one is near."""
    if not words:
        return {}
    rows = session.connection().execute(NEAREST_WORDS_QUERY, {"words": list(words)})
    return {row.typed: row.word for row in rows}
