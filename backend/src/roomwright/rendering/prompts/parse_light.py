"""Reads words such as "warmer" and "dark", which describe either the light or a surface."""

from collections.abc import Iterator

from roomwright.rendering.prompts.clauses import ATTRIBUTE_KINDS, Clause
from roomwright.rendering.prompts.instructions import AdjustLight, Amount
from roomwright.rendering.prompts.terms import TermKind
from roomwright.rendering.style import FurnitureKind

# These may stand between a target and its shade: "the floor is a bit too dark".
MODIFIER_KINDS = (
    TermKind.AMOUNT,
    TermKind.EXCESS,
    TermKind.INCREASE,
    TermKind.NEGATION,
    TermKind.STATE,
)


def get_amount(clause: Clause) -> Amount:
    amounts = {token.term.id for token in clause.tokens if token.kind is TermKind.AMOUNT}
    # "Very slightly" is small.
    return next((amount for amount in Amount if amount in amounts), Amount.NORMAL)


def read_light_word(clause: Clause, index: int) -> AdjustLight | None:
    """Return None for a word that asks for no change: "don't make it darker"."""
    light = clause.tokens[index].term.light
    if light is None:
        return None
    modifiers = set()
    while clause.get_kind_at(index - 1) in (*MODIFIER_KINDS, TermKind.LIGHT_SOURCE):
        index -= 1
        modifiers.add(clause.tokens[index].kind)
    is_lacking = clause.contains(TermKind.SUFFICIENCY)
    if is_lacking and not clause.contains(TermKind.NEGATION):
        return None
    if light.is_comparative and clause.contains(TermKind.NEGATION):
        return None
    is_complaint = TermKind.STATE in modifiers and light.step < 0 and not light.is_comparative
    is_inverted = not is_lacking and (
        is_complaint or not modifiers.isdisjoint((TermKind.EXCESS, TermKind.NEGATION))
    )
    is_relative = (
        light.is_comparative or is_inverted or is_lacking or TermKind.INCREASE in modifiers
    )
    step = -light.step if is_inverted else light.step
    return AdjustLight(light.axis, step, get_amount(clause), is_relative)


def is_shade(clause: Clause, index: int) -> bool:
    """Return whether the token describes a surface's colour, and not the light."""
    light = clause.tokens[index].term.light
    if light is None or light.shades == "never":
        return False
    next_kind = clause.get_kind_at(index + 1)
    if light.shades == "only" or next_kind in ATTRIBUTE_KINDS:
        return True
    if next_kind is TermKind.LIGHT_SOURCE or FurnitureKind.LAMP in clause.list_targets():
        return False
    if light.shades == "color" and not clause.contains(TermKind.EXCESS, TermKind.SUFFICIENCY):
        return False
    previous_index = index - 1
    while clause.get_kind_at(previous_index) in MODIFIER_KINDS:
        previous_index -= 1
    # In "sage walls warmer" the walls have their description already.
    follows_bare_target = clause.get_kind_at(previous_index) is TermKind.TARGET and (
        clause.get_kind_at(previous_index - 1) not in ATTRIBUTE_KINDS
    )
    return next_kind is TermKind.TARGET or follows_bare_target


def parse_light(clause: Clause) -> Iterator[AdjustLight]:
    has_adjustment = False
    for index, token in enumerate(clause.tokens):
        if token.kind is TermKind.LIGHT and not is_shade(clause, index):
            has_adjustment = True
            if adjustment := read_light_word(clause, index):
                yield adjustment
    names_light = clause.contains(TermKind.LIGHT_SOURCE) or (
        FurnitureKind.LAMP in clause.list_targets() and clause.contains(TermKind.SWITCH_OFF)
    )
    if names_light and not has_adjustment and (step := _get_dimmer_step(clause)):
        amount = Amount.LARGE if clause.contains(TermKind.SWITCH_OFF) else get_amount(clause)
        yield AdjustLight("brightness", step, amount, is_comparative=True)


def _get_dimmer_step(clause: Clause) -> int:
    """Read "more light", "turn the lights down" and "not enough light"."""
    direction = clause.find_term(TermKind.DIRECTION)
    direction_id = direction.id if direction else ""
    if direction_id in ("down", "lower") or clause.contains(TermKind.EXCESS, TermKind.SWITCH_OFF):
        return -1
    is_lacking = clause.contains(TermKind.NEGATION) and clause.contains(TermKind.SUFFICIENCY)
    is_raised = direction_id in ("up", "higher") or clause.contains(
        TermKind.INCREASE, TermKind.ADDITION
    )
    return int(is_lacking or (is_raised and not clause.contains(TermKind.NEGATION)))
