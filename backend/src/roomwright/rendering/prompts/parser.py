"""Turns a prompt into instructions, and lists the parts that it could not read."""

from collections.abc import Iterator
from dataclasses import dataclass, replace
from itertools import groupby

from roomwright.rendering.prompts.clauses import ATTRIBUTE_KINDS, Clause, split_clauses
from roomwright.rendering.prompts.instructions import (
    Instruction,
    KeepFinish,
    Repeat,
    Restart,
    ReturnToPicture,
    SetInteriorStyle,
    SetTime,
)
from roomwright.rendering.prompts.parse_camera import parse_aim, parse_camera
from roomwright.rendering.prompts.parse_finishes import parse_finishes
from roomwright.rendering.prompts.parse_light import MODIFIER_KINDS, parse_light
from roomwright.rendering.prompts.terms import Term, TermKind
from roomwright.rendering.prompts.tokens import Token, split_tokens
from roomwright.rendering.style import FurnitureKind, InteriorStyle, TimeOfDay

# Before "light", one of these makes it a noun: "warm light", "more light".
LIGHT_NOUN_CONTEXT = (TermKind.LIGHT, TermKind.TIME, TermKind.INCREASE, TermKind.SUFFICIENCY)


@dataclass(frozen=True)
class ParsedPrompt:
    instructions: list[Instruction]
    unknown_phrases: list[str]


def parse_prompt(text: str) -> ParsedPrompt:
    instructions: list[Instruction] = []
    unknown_phrases: list[str] = []
    for raw_clause in split_clauses(split_tokens(text)):
        clause = _resolve_ambiguous_words(raw_clause, text)
        found = [] if _is_guesswork(clause) else list(_parse_clause(clause))
        instructions.extend(found)
        if found:
            unknown_phrases.extend(_list_unknown_phrases(clause, text))
        elif clause.contains(TermKind.UNKNOWN):
            unknown_phrases.append(text[clause.start : clause.end])
    return ParsedPrompt(instructions, list(dict.fromkeys(unknown_phrases)))


def _is_guesswork(clause: Clause) -> bool:
    """Among unknown words, a corrected one is more likely an unknown word too."""
    return clause.contains(TermKind.UNKNOWN) and all(
        token.is_guess or token.kind is TermKind.UNKNOWN for token in clause.tokens
    )


def _list_unknown_phrases(clause: Clause, text: str) -> Iterator[str]:
    for kind, run in groupby(clause.tokens, key=lambda token: token.kind):
        if kind is TermKind.UNKNOWN:
            tokens = list(run)
            yield text[tokens[0].start : tokens[-1].end]


def _resolve_ambiguous_words(clause: Clause, text: str) -> Clause:
    def resolve_token(index: int, token: Token) -> Token:
        word = text[token.start : token.end].lower()
        is_light_noun = word == "light" and (
            clause.contains(TermKind.DIRECTION, TermKind.SWITCH_OFF)
            or clause.get_kind_at(index - 1) in LIGHT_NOUN_CONTEXT
            or clause.get_kind_at(index + 1) in (TermKind.LIGHT, TermKind.STATE)
        )
        is_before_attribute = clause.get_kind_at(index + 1) in ATTRIBUTE_KINDS
        if word == "lights" or (is_light_noun and not is_before_attribute):
            return replace(token, term=Term(TermKind.LIGHT_SOURCE))
        # "Go back" by itself is about pictures, and "go back a bit" about the camera.
        if word == "go back" and clause.contains(TermKind.AMOUNT, TermKind.UNIT):
            return replace(token, term=Term(TermKind.DIRECTION, "back"))
        # A colour goes to every wall, so "the left wall" must not pass as understood.
        is_selector = word in ("left", "right") and clause.get_kind_at(index + 1) is TermKind.TARGET
        if is_selector and not clause.contains(TermKind.TURN, TermKind.MOVE):
            return replace(token, term=Term(TermKind.UNKNOWN))
        if word == "pictures":
            return replace(token, term=Term(TermKind.TARGET, targets=(FurnitureKind.ART,)))
        return token

    return replace(
        clause, tokens=tuple(map(resolve_token, range(len(clause.tokens)), clause.tokens))
    )


def _parse_clause(clause: Clause) -> Iterator[Instruction]:
    picture = _parse_return(clause)
    aim = parse_aim(clause)
    if clause.contains(TermKind.RESTART) and not clause.contains(TermKind.TARGET):
        yield Restart()
    if picture:
        yield picture
    yield from _parse_style_and_time(clause)
    yield from parse_light(clause)
    if aim:
        yield aim
    elif clause.contains(TermKind.PRESERVATION) and clause.list_targets():
        yield KeepFinish(tuple(clause.list_targets()))
    elif not (picture and picture.targets):
        yield from parse_finishes(clause)
    if not picture:
        yield from parse_camera(clause)
    if clause.contains(TermKind.REPEAT) and clause.contains_only(TermKind.REPEAT, TermKind.PICTURE):
        yield Repeat()


def _parse_style_and_time(clause: Clause) -> Iterator[Instruction]:
    for index, token in enumerate(clause.tokens):
        modifier_index = index - 1
        is_negated = False
        while (kind := clause.get_kind_at(modifier_index)) in (*MODIFIER_KINDS, TermKind.REMOVAL):
            is_negated |= kind in (TermKind.NEGATION, TermKind.EXCESS, TermKind.REMOVAL)
            modifier_index -= 1
        is_negated &= not clause.contains(TermKind.SUFFICIENCY)
        if token.kind is TermKind.STYLE:
            yield SetInteriorStyle(InteriorStyle(token.term.id), is_negated)
        elif token.kind is TermKind.TIME and not is_negated:
            yield SetTime(TimeOfDay(token.term.id))


def _parse_return(clause: Clause) -> ReturnToPicture | None:
    if clause.contains(TermKind.NEGATION):
        return None
    targets = () if clause.contains(*ATTRIBUTE_KINDS) else tuple(clause.list_targets())
    is_return = clause.contains(TermKind.RETURN, TermKind.PREVIOUS)
    for index, token in enumerate(clause.tokens):
        is_numbered = token.kind is TermKind.NUMBER and (
            is_return or clause.get_kind_at(index - 1) is TermKind.PICTURE
        )
        is_ordinal = token.kind is TermKind.ORDINAL and (
            is_return
            or clause.get_kind_at(index + 1) is TermKind.PICTURE
            # "Like the first", and not "first, paint the walls".
            or (len(clause.tokens) == 1 and token.start > clause.start)
        )
        if is_numbered or is_ordinal:
            return ReturnToPicture(int(token.term.number), targets)
    if clause.contains(TermKind.PREVIOUS):
        return ReturnToPicture(None, targets)
    if clause.contains(TermKind.ORIGINAL) and not targets and not clause.contains(*ATTRIBUTE_KINDS):
        return ReturnToPicture(1, ())
    return None
