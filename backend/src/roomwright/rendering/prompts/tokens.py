"""Splits a prompt into phrases with a meaning, correcting typos."""

import re
from collections.abc import Iterator
from dataclasses import dataclass

from roomwright.catalog.search.mentions import find_phrases
from roomwright.rendering.prompts.terms import NamedColor, Term, TermKind
from roomwright.rendering.prompts.vocabulary import get_prompt_vocabulary, get_uncorrected_words

# No phrase of the vocabulary continues across one of these.
SYMBOL_PATTERN = re.compile(
    r"""(?P<color>\#[0-9a-f]{6}\b)
    | (?P<number>(?<![0-9])[0-9]{1,4}(?:\.[0-9]{1,3})?(?![0-9]|st\b|nd\b|rd\b|th\b))
    | (?P<unit>°)
    | (?P<conjunction>[&+/])
    | (?P<comma>[,:()\u2013\u2014]|\s-\s)
    | (?P<boundary>[.;!?\n])""",
    re.IGNORECASE | re.VERBOSE,
)
# The vocabulary drops the "s" that tells "it looks dark" from "make it look dark".
STATE_VERB_PATTERN = re.compile(r"looks|feels|it['\u2019]?s", re.IGNORECASE)
# A longer word is seldom one typo away from another real word.
MAX_GUESS_LENGTH = 6


@dataclass(frozen=True)
class Token:
    term: Term
    start: int
    end: int
    # True if the term rests on a short corrected word alone.
    is_guess: bool = False

    @property
    def kind(self) -> TermKind:
        return self.term.kind


def split_tokens(text: str) -> list[Token]:
    tokens: list[Token] = []
    offset = 0
    for match in SYMBOL_PATTERN.finditer(text):
        tokens.extend(_find_word_tokens(text[offset : match.start()], offset))
        tokens.append(Token(_create_symbol_term(match), *match.span()))
        offset = match.end()
    tokens.extend(_find_word_tokens(text[offset:], offset))
    return tokens


def _create_symbol_term(match: re.Match[str]) -> Term:
    kind = TermKind(str(match.lastgroup))
    if kind is TermKind.COLOR:
        return Term(kind, color=NamedColor(match[0].upper(), match[0].upper()))
    if kind is TermKind.NUMBER:
        return Term(kind, number=float(match[0]))
    return Term(kind, "degrees" if kind is TermKind.UNIT else "")


def _find_word_tokens(text: str, offset: int) -> Iterator[Token]:
    for phrase in find_phrases(text, get_prompt_vocabulary(), get_uncorrected_words()):
        start, end = phrase.span
        is_state_verb = STATE_VERB_PATTERN.fullmatch(text[start:end])
        term = Term(TermKind.STATE) if is_state_verb else phrase.term or Term(TermKind.UNKNOWN)
        is_guess = phrase.is_guess and end - start <= MAX_GUESS_LENGTH
        yield Token(term, offset + start, offset + end, is_guess)
