"""Reads camera moves."""

from collections.abc import Iterator

from roomwright.rendering.prompts.clauses import ATTRIBUTE_KINDS, Clause
from roomwright.rendering.prompts.instructions import (
    AimCamera,
    Amount,
    CameraInstruction,
    CameraMotion,
    MoveCamera,
)
from roomwright.rendering.prompts.parse_light import get_amount
from roomwright.rendering.prompts.terms import Surface, TermKind

# By direction: the motion with a verb of turning or none, with a verb of moving, and the sign.
MOTIONS = {
    "left": (CameraMotion.TURN, CameraMotion.SIDESTEP, -1),
    "right": (CameraMotion.TURN, CameraMotion.SIDESTEP, 1),
    "up": (CameraMotion.TILT, CameraMotion.RISE, 1),
    "down": (CameraMotion.TILT, CameraMotion.RISE, -1),
    "forward": (CameraMotion.ADVANCE, CameraMotion.ADVANCE, 1),
    "back": (CameraMotion.ADVANCE, CameraMotion.ADVANCE, -1),
    "higher": (CameraMotion.TILT, CameraMotion.RISE, 1),
    "lower": (CameraMotion.TILT, CameraMotion.RISE, -1),
    "in": (CameraMotion.ZOOM, CameraMotion.ZOOM, 1),
    "out": (CameraMotion.ZOOM, CameraMotion.ZOOM, -1),
}
NORMAL_SIZES = {
    CameraMotion.TURN: 30,
    CameraMotion.TILT: 10,
    CameraMotion.ZOOM: 12,
    CameraMotion.ADVANCE: 80,
    CameraMotion.SIDESTEP: 60,
    CameraMotion.RISE: 30,
}
AMOUNT_FACTORS = {Amount.SMALL: 0.5, Amount.NORMAL: 1, Amount.LARGE: 2}
CENTIMETERS_PER_UNIT = {"centimeters": 1, "meters": 100, "feet": 30.48}
# Without a verb, "brighten it up" and "the left one" would move the camera.
VERBLESS_KINDS = (
    TermKind.DIRECTION,
    TermKind.AMOUNT,
    TermKind.INCREASE,
    TermKind.NUMBER,
    TermKind.UNIT,
    TermKind.EXCESS,
    TermKind.REPEAT,
    TermKind.FOCUS,
)


def _is_approach(clause: Clause) -> bool:
    """Match "closer to the sofa" and "zoom in on the window"."""
    return any(
        token.kind is TermKind.DIRECTION
        and token.term.id in ("forward", "in")
        and clause.get_kind_at(index + 1) in (TermKind.TARGET, TermKind.WINDOW)
        and clause.get_kind_at(index - 1) is not TermKind.TARGET
        for index, token in enumerate(clause.tokens)
    )


def parse_aim(clause: Clause) -> AimCamera | None:
    if not (clause.contains(TermKind.FOCUS) or _is_approach(clause)) or clause.contains(
        *ATTRIBUTE_KINDS, TermKind.NEGATION, TermKind.REMOVAL, TermKind.STYLE, TermKind.LIGHT
    ):
        return None
    targets = tuple(target for target in clause.list_targets() if not isinstance(target, Surface))
    return AimCamera(targets) if targets or clause.contains(TermKind.WINDOW) else None


def parse_camera(clause: Clause) -> Iterator[CameraInstruction]:
    if clause.contains(TermKind.NEGATION, TermKind.LIGHT_SOURCE):
        return
    is_turn = clause.contains(TermKind.TURN)
    has_verb = is_turn or clause.contains(TermKind.MOVE) or _is_approach(clause)
    directions = {token.term.id for token in clause.tokens if token.kind is TermKind.DIRECTION}
    for index, token in enumerate(clause.tokens):
        if token.kind is not TermKind.DIRECTION:
            continue
        direction = token.term.id
        # "Move the sofa left" is about the sofa.
        follows_target = any(other.kind is TermKind.TARGET for other in clause.tokens[:index])
        is_zoom = direction in ("in", "out")
        if not is_zoom and (
            follows_target or not (has_verb or clause.contains_only(*VERBLESS_KINDS))
        ):
            continue
        if direction == "around":
            # "Round to the left" is only a turn to the left.
            if directions.isdisjoint(("left", "right")):
                yield MoveCamera(CameraMotion.TURN, _get_size(clause, CameraMotion.TURN, 180))
            continue
        turn_motion, move_motion, sign = MOTIONS[direction]
        is_move = not is_turn and (has_verb or direction in ("higher", "lower"))
        motion = move_motion if is_move else turn_motion
        # "Too far left" asks for the opposite.
        if clause.contains(TermKind.EXCESS):
            yield MoveCamera(motion, -sign * NORMAL_SIZES[motion])
        else:
            size = NORMAL_SIZES[motion] * AMOUNT_FACTORS[get_amount(clause)]
            yield MoveCamera(motion, sign * _get_size(clause, motion, size))


def _get_size(clause: Clause, motion: CameraMotion, default_size: float) -> float:
    number = clause.find_term(TermKind.NUMBER)
    unit = clause.find_term(TermKind.UNIT)
    if motion in (CameraMotion.TURN, CameraMotion.TILT):
        return number.number if number else default_size
    if motion is CameraMotion.ZOOM or unit is None or unit.id not in CENTIMETERS_PER_UNIT:
        return default_size
    return (number.number if number else 1) * CENTIMETERS_PER_UNIT[unit.id]
