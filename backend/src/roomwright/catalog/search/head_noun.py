"""Decides which kind of product a query asks for."""

from collections.abc import Sequence
from dataclasses import dataclass
from itertools import product

from roomwright.catalog.search.mentions import Mention
from roomwright.catalog.search.vocabulary import Term, TermKind, get_vocabulary, normalize_word

CLAUSE_SEPARATORS = (TermKind.CONNECTOR, TermKind.PART_CONNECTOR, TermKind.NEGATION)


@dataclass(frozen=True)
class HeadNoun:
    term: Term
    # The noun, then the word that narrowed it, if any.
    mentions: tuple[Mention, ...]


def find_head_noun(mentions: Sequence[Mention]) -> HeadNoun | None:
    """Take the last noun of the first clause that has one: a "table lamp" is a lamp."""
    certain_mentions = [mention for mention in mentions if not mention.is_guess]
    for kind in (TermKind.NOUN, TermKind.NEED):
        for candidates in (certain_mentions, mentions):
            for clause in _split_clauses(candidates):
                for mention in reversed(clause):
                    if mention.term and mention.term.kind is kind:
                        return _narrow_noun(mention, mention.term, mentions)
    return None


def _split_clauses(mentions: Sequence[Mention]) -> list[list[Mention]]:
    """Split at each preposition, and at an "and" before a noun, as in "table and chairs"."""
    clauses: list[list[Mention]] = [[]]
    previous_kind = None
    for mention in mentions:
        kind = mention.term.kind if mention.term else None
        is_second_noun = previous_kind is TermKind.CONJUNCTION and kind is TermKind.NOUN
        if kind in CLAUSE_SEPARATORS or is_second_noun:
            clauses.append([])
        clauses[-1].append(mention)
        previous_kind = kind
    return clauses


def _narrow_noun(noun: Mention, term: Term, mentions: Sequence[Mention]) -> HeadNoun:
    """Narrow a generic noun by another word: a "chair for my desk" is a desk chair."""
    if term.is_generic:
        others = [mention for mention in mentions if mention is not noun]
        others.sort(key=lambda mention: abs(mention.span[0] - noun.span[0]))
        for find_term in (_find_compound, _find_subtype):
            for other in others:
                if narrowed := find_term(other, noun, term):
                    return HeadNoun(narrowed, (noun, other))
    return HeadNoun(term, (noun,))


def _find_compound(other: Mention, noun: Mention, term: Term) -> Term | None:
    modifiers = ["".join(other.words), other.words[-1]]
    if other.term and other.term.kind is TermKind.ROOM:
        modifiers.append(normalize_word(other.term.id))
    for modifier, head in product(modifiers, ("".join(noun.words), term.id)):
        compound = get_vocabulary().terms.get(modifier + head)
        if compound and compound.kind is TermKind.NOUN and not compound.is_generic:
            return compound
    return None


def _find_subtype(other: Mention, _: Mention, term: Term) -> Term | None:
    """Return the other word's term if it names one of the generic noun's categories."""
    if other.term and other.term.categories and not other.term.is_generic and not other.is_guess:
        covered = (*term.categories, *term.related_categories)
        return other.term if other.term.categories[0] in covered else None
    return None
