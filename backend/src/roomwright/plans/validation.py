"""Rules that span entities. Each check reads only the rows next to those that change."""

from sqlmodel import Session

from roomwright import limits
from roomwright.errors import ApiError, ErrorCode
from roomwright.plans.batch import BatchEffect
from roomwright.plans.content import filter_by_type, load_openings_of_walls, load_walls
from roomwright.plans.entities import Opening, Room, Wall
from roomwright.plans.models import Plan

MAX_PLAN_POLYGON_POINT_COUNT = 200_000


def update_counters(plan: Plan, effect: BatchEffect) -> None:
    for sign, entities in ((1, effect.upserted.values()), (-1, effect.replaced.values())):
        rooms = filter_by_type(entities, Room)
        plan.wall_count += sign * len(filter_by_type(entities, Wall))
        plan.opening_count += sign * len(filter_by_type(entities, Opening))
        plan.room_count += sign * len(rooms)
        plan.polygon_point_count += sign * sum(len(room.polygon) for room in rooms)


def check_counters(plan: Plan) -> None:
    for name, count, max_count in (
        ("walls", plan.wall_count, limits.MAX_WALL_COUNT),
        ("openings", plan.opening_count, limits.MAX_OPENING_COUNT),
        ("rooms", plan.room_count, limits.MAX_ROOM_COUNT),
        ("room polygon points", plan.polygon_point_count, MAX_PLAN_POLYGON_POINT_COUNT),
    ):
        if count > max_count:
            raise ApiError(
                ErrorCode.INVALID_PLAN,
                f"The plan would have {count} {name}; the limit is {max_count}.",
            )


def check_openings(session: Session, plan: Plan, effect: BatchEffect) -> None:
    """Check each opening that changes or whose wall does. Call before writing `effect`."""
    replaced_wall_ids = {wall.id for wall in filter_by_type(effect.replaced.values(), Wall)}
    openings = filter_by_type(effect.upserted.values(), Opening) + [
        opening
        for opening in load_openings_of_walls(session, plan.id, replaced_wall_ids)
        if opening.id not in effect.replaced
    ]

    walls = {wall.id: wall for wall in filter_by_type(effect.upserted.values(), Wall)}
    unchanged_ids = {opening.wall_id for opening in openings} - replaced_wall_ids - walls.keys()
    walls |= {wall.id: wall for wall in load_walls(session, plan.id, unchanged_ids)}

    for opening in openings:
        _check_opening(opening, walls.get(opening.wall_id))


def _check_opening(opening: Opening, wall: Wall | None) -> None:
    if wall is None:
        raise ApiError(
            ErrorCode.INVALID_PLAN,
            f"Opening {opening.id} references wall {opening.wall_id}, which does not exist.",
        )
    for dimension, extent_cm, available_cm in (
        ("length", opening.offset_cm + opening.width_cm, wall.length_cm),
        ("height", opening.sill_cm + opening.height_cm, wall.height_cm),
    ):
        if extent_cm > available_cm + limits.GEOMETRY_TOLERANCE_CM:
            raise ApiError(
                ErrorCode.INVALID_PLAN,
                f"Opening {opening.id} extends to {extent_cm:.2f} cm; "
                f"the {dimension} of wall {wall.id} is {available_cm:.2f} cm.",
            )
