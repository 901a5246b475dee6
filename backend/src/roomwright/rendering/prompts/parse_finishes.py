"""Reads what a clause says about walls, floor and furniture."""

from collections.abc import Iterator, Sequence
from dataclasses import dataclass, field
from itertools import groupby

from roomwright.rendering.prompts.clauses import ATTRIBUTE_KINDS, Clause
from roomwright.rendering.prompts.colors import mix_colors
from roomwright.rendering.prompts.instructions import (
    ClearFinish,
    MoveFurniture,
    RemoveMaterial,
    SetFinish,
    SetVisibility,
    StyleInstruction,
)
from roomwright.rendering.prompts.parse_light import is_shade, read_light_word
from roomwright.rendering.prompts.terms import NamedColor, Surface, Target, TermKind
from roomwright.rendering.style import Decor, FurnitureKind

DECOR_BY_KIND = {
    FurnitureKind.PLANT: Decor.PLANTS,
    FurnitureKind.CURTAINS: Decor.CURTAINS,
    FurnitureKind.LAMP: Decor.FLOOR_LAMP,
}


@dataclass
class Group:
    """Targets, and the indices of the clause's tokens that describe them."""

    targets: tuple[Target, ...]
    indices: list[int] = field(default_factory=list)


def parse_finishes(clause: Clause) -> Iterator[StyleInstruction]:
    for group in _group_tokens(clause):
        if group.indices:
            yield from _read_described_group(clause, group)
        else:
            yield from _read_bare_targets(clause, group.targets)


def _get_role(clause: Clause, index: int) -> TermKind | None:
    """Return TARGET, COLOR for any part of a description, or None."""
    kind = clause.tokens[index].kind
    if kind is TermKind.TARGET:
        is_source = clause.get_kind_at(index - 1) is TermKind.MATCH and index > 1
        return TermKind.COLOR if is_source else TermKind.TARGET
    return TermKind.COLOR if kind in ATTRIBUTE_KINDS or is_shade(clause, index) else None


def _group_tokens(clause: Clause) -> list[Group]:
    """Descriptions go to the next targets, or to the previous ones if a target comes first."""
    indices = [index for index in range(len(clause.tokens)) if _get_role(clause, index)]
    is_postfix = bool(indices) and _get_role(clause, indices[0]) is TermKind.TARGET
    groups: list[Group] = []
    pending: list[int] = []
    for role, run in groupby(indices, key=lambda index: _get_role(clause, index)):
        if role is TermKind.TARGET:
            targets = tuple(target for index in run for target in clause.tokens[index].term.targets)
            groups.append(Group(targets, pending))
            pending = []
        elif is_postfix:
            groups[-1].indices.extend(run)
        else:
            pending = list(run)
    if pending and groups:
        # "Terracotta floor tiles" is one description. In "make the blue sofa green" the first
        # colour only says which sofa.
        colors = [index for index in groups[-1].indices if clause.tokens[index].term.color]
        is_compound = clause.tokens[pending[0]].start - clause.tokens[pending[0] - 1].end == 1
        is_material = clause.tokens[pending[0]].kind is TermKind.MATERIAL
        groups[-1].indices = colors + pending if is_compound and is_material else pending
    elif pending:
        groups.append(Group((), pending))
    return groups


def _read_described_group(clause: Clause, group: Group) -> Iterator[StyleInstruction]:
    terms = [clause.tokens[index].term for index in group.indices]
    materials = tuple(term.material for term in terms if term.material)
    color = _combine_colors(clause, group.indices)
    if (
        clause.contains(TermKind.REMOVAL)
        and group.targets
        and Surface not in map(type, group.targets)
    ):
        yield SetVisibility(group.targets, is_visible=False)
    elif (color or materials) and _is_rejection(clause, group.indices):
        if group.targets:
            yield ClearFinish(group.targets)
        else:
            yield from map(RemoveMaterial, materials)
    # In "a red piano" the description belongs to a word outside the vocabulary.
    elif group.targets or not clause.contains(TermKind.UNKNOWN):
        shades = tuple(filter(None, (read_light_word(clause, index) for index in group.indices)))
        source = next((term.targets[0] for term in terms if term.targets), None)
        if color or materials or shades or source:
            yield SetFinish(group.targets, color, materials, shades, source)


def _is_rejection(clause: Clause, indices: Sequence[int]) -> bool:
    """Return True for "no blue walls", and False for "the oak floor is not dark enough"."""
    is_about_shade = clause.get_kind_at(indices[-1]) is TermKind.LIGHT
    return not is_about_shade and clause.contains(
        TermKind.NEGATION, TermKind.REMOVAL, TermKind.EXCESS
    )


def _combine_colors(clause: Clause, indices: Sequence[int]) -> NamedColor | None:
    """The last colour wins, except that "blue grey" is a mix and "teal blue" is teal."""
    result = None
    for index in indices:
        token = clause.tokens[index]
        color = token.term.color
        if color is None:
            continue
        previous = clause.tokens[index - 1]
        is_compound = previous.kind is TermKind.COLOR and token.start - previous.end == 1
        if result is None or not is_compound:
            result = color
        elif result.is_family or not color.is_family:
            result = NamedColor(
                f"{result.name} {color.name}", mix_colors(result.hex, color.hex, 0.5)
            )
    return result


def _read_bare_targets(clause: Clause, targets: tuple[Target, ...]) -> Iterator[StyleInstruction]:
    is_negated = clause.contains(TermKind.NEGATION)
    is_excessive = clause.contains(TermKind.EXCESS) and not clause.contains(TermKind.LIGHT)
    direction = clause.find_term(TermKind.DIRECTION)
    is_brought_back = direction is not None and direction.id == "back"
    if clause.contains(TermKind.SUFFICIENCY):
        yield SetVisibility(targets, is_visible=True)
    elif clause.contains(TermKind.REMOVAL) or is_excessive:
        if not is_negated:
            yield SetVisibility(targets, is_visible=False)
    elif is_negated:
        # "Don't add plants" and "the sofa is not comfortable" remove nothing.
        if clause.contains_only(TermKind.NEGATION, TermKind.TARGET):
            yield SetVisibility(targets, is_visible=False)
    elif clause.contains(TermKind.ORIGINAL):
        yield ClearFinish(targets)
    elif clause.contains(TermKind.MOVE, TermKind.TURN) and not clause.contains(
        TermKind.LIGHT, TermKind.SWITCH_OFF, TermKind.STYLE
    ):
        yield MoveFurniture()
    elif is_brought_back or clause.contains(TermKind.ADDITION, TermKind.INCREASE, TermKind.RETURN):
        yield SetVisibility(targets, is_visible=True)
    elif not clause.contains(TermKind.LIGHT, TermKind.SWITCH_OFF, TermKind.STATE) and (
        decor_targets := tuple(target for target in targets if target in DECOR_BY_KIND)
    ):
        yield SetVisibility(decor_targets, is_visible=True)
