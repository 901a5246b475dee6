"""Groups a prompt's tokens into clauses, each of which is read by itself."""

from collections.abc import Iterable, Iterator
from dataclasses import dataclass, replace

from roomwright.rendering.prompts.terms import Target, Term, TermKind
from roomwright.rendering.prompts.tokens import Token
from roomwright.rendering.style import FurnitureKind

SEPARATOR_KINDS = (TermKind.COMMA, TermKind.CONJUNCTION, TermKind.BOUNDARY)
ATTRIBUTE_KINDS = (TermKind.COLOR, TermKind.MATERIAL)
# Once a clause has said something, one of these begins the next: "sage walls no rug".
OPENING_KINDS = (TermKind.NEGATION, TermKind.REMOVAL, TermKind.ADDITION, TermKind.PRESERVATION)
# "Sage walls and plants" asks for plants, and not for sage ones.
UNSHARED_TARGETS = {FurnitureKind.PLANT, FurnitureKind.LAMP, FurnitureKind.ART}


@dataclass(frozen=True)
class Clause:
    """`tokens` has no fillers. `start` and `end` span the clause's text with its fillers."""

    tokens: tuple[Token, ...]
    start: int
    end: int
    # What stands between this clause and the one before it.
    separator: TermKind

    def contains(self, *kinds: TermKind) -> bool:
        return any(token.kind in kinds for token in self.tokens)

    def contains_only(self, *kinds: TermKind) -> bool:
        return all(token.kind in kinds for token in self.tokens)

    def find_term(self, kind: TermKind) -> Term | None:
        return next((token.term for token in self.tokens if token.kind is kind), None)

    def get_kind_at(self, index: int) -> TermKind | None:
        return self.tokens[index].kind if 0 <= index < len(self.tokens) else None

    def list_targets(self) -> list[Target]:
        return [target for token in self.tokens for target in token.term.targets]


def split_clauses(tokens: Iterable[Token]) -> list[Clause]:
    clauses = [_drop_context(clause) for clause in _split_at_separators(tokens)]
    # Lists join first, so that a list as a whole then joins what describes it.
    for should_join in (_continues_list, _shares_description):
        joined: list[Clause] = []
        for clause in clauses:
            if joined and clause.tokens and should_join(joined[-1], clause):
                previous = joined.pop()
                joined.append(
                    replace(previous, tokens=previous.tokens + clause.tokens, end=clause.end)
                )
            elif clause.tokens:
                joined.append(clause)
        clauses = joined
    return clauses


def _split_at_separators(tokens: Iterable[Token]) -> Iterator[Clause]:
    run: list[Token] = []
    separator = TermKind.BOUNDARY
    for token in tokens:
        is_separator = token.kind in SEPARATOR_KINDS
        if run and (is_separator or (token.kind in OPENING_KINDS and _is_complete(run))):
            yield _create_clause(run, separator)
            run, separator = [], TermKind.BOUNDARY
        if is_separator:
            separator = token.kind
        else:
            run.append(token)
    if run:
        yield _create_clause(run, separator)


def _create_clause(run: list[Token], separator: TermKind) -> Clause:
    tokens = tuple(token for token in run if token.kind is not TermKind.FILLER)
    return Clause(tokens, run[0].start, run[-1].end, separator)


def _is_complete(run: list[Token]) -> bool:
    kinds = {token.kind for token in run}
    if TermKind.TARGET in kinds:
        return not kinds.isdisjoint((*ATTRIBUTE_KINDS, TermKind.NEGATION, TermKind.REMOVAL))
    return not kinds.isdisjoint((TermKind.STYLE, TermKind.TIME, TermKind.LIGHT, TermKind.COLOR))


def _drop_context(clause: Clause) -> Clause:
    """Drop what only locates a thing ("behind the sofa") or is being replaced ("from blue")."""
    tokens: list[Token] = []
    marker = None
    for token in clause.tokens:
        if token.kind in (TermKind.LOCATION, TermKind.CONTRAST):
            marker = token.kind
            continue
        is_location = marker is TermKind.LOCATION and token.kind is TermKind.TARGET
        is_replaced = marker is TermKind.CONTRAST and token.kind in (
            *ATTRIBUTE_KINDS,
            TermKind.STYLE,
            TermKind.TIME,
        )
        marker = None
        if is_replaced and token.term.material and not clause.contains(TermKind.TARGET):
            term = Term(TermKind.TARGET, targets=(token.term.material.target,))
            tokens.append(replace(token, term=term))
        elif not (is_location or is_replaced or token.kind is TermKind.POSITION):
            tokens.append(token)
    return replace(clause, tokens=tuple(tokens))


def _continues_list(previous: Clause, clause: Clause) -> bool:
    return (
        clause.separator is not TermKind.BOUNDARY
        and previous.contains_only(TermKind.TARGET)
        and clause.contains_only(TermKind.TARGET)
    )


def _shares_description(previous: Clause, clause: Clause) -> bool:
    if previous.contains_only(TermKind.TARGET):
        # "Walls and ceiling white", "the sofa: navy".
        is_listed = clause.separator is TermKind.CONJUNCTION and (
            clause.get_kind_at(0) is TermKind.TARGET
        )
        is_described = clause.contains(*ATTRIBUTE_KINDS) and not clause.contains(TermKind.TARGET)
        return (is_listed or is_described) and UNSHARED_TARGETS.isdisjoint(previous.list_targets())
    if not clause.contains_only(TermKind.TARGET) or previous.tokens[-1].kind is not TermKind.TARGET:
        return False
    # "Navy sofa and armchair", "no rug, plants or lamps".
    if previous.contains(*ATTRIBUTE_KINDS) and UNSHARED_TARGETS.intersection(clause.list_targets()):
        return False
    is_list = len(clause.tokens) > 1 or previous.contains(TermKind.REMOVAL)
    return clause.separator is TermKind.CONJUNCTION or (
        clause.separator is TermKind.COMMA and is_list
    )
