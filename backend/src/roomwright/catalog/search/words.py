"""Matches a query's words to the words of products, by trigrams where they differ."""

from sqlalchemy import text
from sqlmodel import Session

from roomwright.catalog.search.vocabulary import WORD_PATTERN

# A near word is a completion of the typed one, or shares most of its trigrams.
NEAREST_WORDS_QUERY = text(
    """
    SELECT typed, nearest.word
    FROM unnest(CAST(:words AS text[])) AS typed, LATERAL (
        SELECT word FROM catalog_words
        WHERE word = typed
            OR (word % typed AND (starts_with(word, typed) OR similarity(word, typed) >= 0.45))
        ORDER BY word <-> typed, word
        LIMIT 1
    ) AS nearest
    """
)


def find_nearest_words(session: Session, query: str) -> dict[str, str]:
    """Map each lower-case word of `query` to the nearest word of any product, if one is near."""
    words = list({word.lower() for word in WORD_PATTERN.findall(query)})
    if not words:
        return {}
    rows = session.connection().execute(NEAREST_WORDS_QUERY, {"words": words})
    return {row.typed: row.word for row in rows}
