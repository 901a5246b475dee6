"""Splits a query into the longest phrases that the vocabulary knows, correcting typos."""

from collections.abc import Sequence, Set
from dataclasses import dataclass
from typing import Generic

from rapidfuzz import process
from rapidfuzz.distance import OSA

from roomwright.catalog.search.criteria import Span
from roomwright.catalog.search.vocabulary import (
    WORD_PATTERN,
    Term,
    TermT,
    Vocabulary,
    get_vocabulary,
    normalize_word,
)

MAX_PHRASE_WORD_COUNT = 4
MIN_CORRECTED_WORD_LENGTH = 4
MIN_LENGTH_FOR_TWO_EDITS = 8


@dataclass(frozen=True)
class Token:
    word: str
    span: Span
    is_corrected: bool


@dataclass(frozen=True)
class Phrase(Generic[TermT]):
    """Consecutive words of a text. `term` is None for a word outside the vocabulary."""

    term: TermT | None
    words: tuple[str, ...]
    span: Span
    # True if the term rests on corrected words alone.
    is_guess: bool

    @property
    def text(self) -> str:
        return " ".join(self.words)


Mention = Phrase[Term]


def find_mentions(text: str, catalog_words: Set[str]) -> list[Mention]:
    return find_phrases(text, get_vocabulary(), catalog_words)


def find_phrases(
    text: str, vocabulary: Vocabulary[TermT], known_words: Set[str]
) -> list[Phrase[TermT]]:
    """Return the phrases in order. A word in `known_words` is never taken for a typo."""
    tokens = [
        _create_token(match[0], match.span(), vocabulary, known_words)
        for match in WORD_PATTERN.finditer(text)
    ]
    unclaimed = set(range(len(tokens)))
    mentions = []
    for word_count in range(MAX_PHRASE_WORD_COUNT, 0, -1):
        # From the right, where English puts the head of a compound.
        for start in range(len(tokens) - word_count, -1, -1):
            indices = range(start, start + word_count)
            if unclaimed.issuperset(indices):
                mention = _create_phrase(tokens[start : indices.stop], vocabulary)
                if mention.term or word_count == 1:
                    mentions.append(mention)
                    unclaimed.difference_update(indices)
    return sorted(mentions, key=lambda mention: mention.span)


def _create_phrase(tokens: Sequence[Token], vocabulary: Vocabulary[TermT]) -> Phrase[TermT]:
    words = tuple(token.word for token in tokens)
    return Phrase(
        term=vocabulary.terms.get("".join(words)),
        words=words,
        span=(tokens[0].span[0], tokens[-1].span[1]),
        is_guess=all(token.is_corrected for token in tokens),
    )


def _create_token(
    text: str, span: Span, vocabulary: Vocabulary[TermT], known_words: Set[str]
) -> Token:
    word = normalize_word(text)
    if text.lower() in known_words or word in vocabulary.terms:
        return Token(word, span, is_corrected=False)
    corrected_word = _correct_word(word, vocabulary)
    return Token(corrected_word, span, is_corrected=corrected_word != word)


def _correct_word(word: str, vocabulary: Vocabulary[TermT]) -> str:
    """Return the nearest vocabulary word with the same initial, or `word` if none is near."""
    if len(word) < MIN_CORRECTED_WORD_LENGTH:
        return word
    candidates = [
        candidate
        for candidate in vocabulary.words
        if candidate[0] == word[0] and len(candidate) >= MIN_CORRECTED_WORD_LENGTH - 1
    ]
    max_distance = 2 if len(word) >= MIN_LENGTH_FOR_TWO_EDITS else 1
    matches = process.extract(word, candidates, scorer=OSA.distance, score_cutoff=max_distance)
    ranked = sorted(
        matches, key=lambda match: (match[1], match[0] not in vocabulary.preferred_words)
    )
    return ranked[0][0] if ranked else word
