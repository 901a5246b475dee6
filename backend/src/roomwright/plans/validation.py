"""Rules that span entities. They need only the rows next to those that change."""

from roomwright import limits
from roomwright.errors import ApiError, ErrorCode
from roomwright.plans.batch import BatchEffect, StoredContent
from roomwright.plans.entities import Entity, Opening, PlacedItem, Room, Wall, filter_by_type
from roomwright.plans.models import Plan

MAX_PLAN_POLYGON_POINT_COUNT = 200_000


def update_counters(plan: Plan, effect: BatchEffect) -> None:
    for sign, entities in ((1, effect.upserted.values()), (-1, effect.replaced.values())):
        rooms = filter_by_type(entities, Room)
        plan.wall_count += sign * len(filter_by_type(entities, Wall))
        plan.opening_count += sign * len(filter_by_type(entities, Opening))
        plan.room_count += sign * len(rooms)
        plan.item_count += sign * len(filter_by_type(entities, PlacedItem))
        plan.polygon_point_count += sign * sum(len(room.polygon) for room in rooms)


def check_counters(plan: Plan) -> None:
    for name, count, max_count in (
        ("walls", plan.wall_count, limits.MAX_WALL_COUNT),
        ("openings", plan.opening_count, limits.MAX_OPENING_COUNT),
        ("rooms", plan.room_count, limits.MAX_ROOM_COUNT),
        ("items", plan.item_count, limits.MAX_ITEM_COUNT),
        ("room polygon points", plan.polygon_point_count, MAX_PLAN_POLYGON_POINT_COUNT),
    ):
        if count > max_count:
            raise ApiError(
                ErrorCode.INVALID_PLAN,
                f"The plan would have {count} {name}; the limit is {max_count}.",
            )


def check_openings(stored: StoredContent, effect: BatchEffect) -> None:
    """Check each opening that changes or whose wall does. `stored` must hold both."""
    entities = {
        key: entity for key, entity in stored.entities.items() if key not in effect.replaced
    }
    entities.update(effect.upserted)
    for opening in filter_by_type(entities.values(), Opening):
        if opening.id in effect.upserted or opening.wall_id in effect.replaced:
            _check_opening(opening, entities.get(opening.wall_id))


def _check_opening(opening: Opening, wall: Entity | None) -> None:
    if not isinstance(wall, Wall):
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
