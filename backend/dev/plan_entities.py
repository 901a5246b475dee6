"""Valid plan entities as JSON, for tests and benchmarks."""

from typing import Any


def create_wall(wall_id: str = "wall", **overrides: Any) -> dict[str, Any]:
    return {
        "id": wall_id,
        "kind": "wall",
        "x1": 0,
        "y1": 0,
        "x2": 400,
        "y2": 0,
        "thicknessCm": 10,
        "heightCm": 250,
        "colorLeft": "#FFFFFF",
        "colorRight": "#FFFFFF",
        "lockedLength": None,
        "updatedAt": 1,
    } | overrides


def create_opening(opening_id: str = "door", **overrides: Any) -> dict[str, Any]:
    return {
        "id": opening_id,
        "wallId": "wall",
        "type": "door",
        "style": "single",
        "offsetCm": 100,
        "widthCm": 80,
        "heightCm": 200,
        "sillCm": 0,
        "hingeSide": "start",
        "swingDirection": "left",
        "updatedAt": 1,
    } | overrides


def create_room(room_id: str = "room", **overrides: Any) -> dict[str, Any]:
    return {
        "id": room_id,
        "kind": "indoor",
        "isEnclosed": True,
        "polygon": [[0, 0], [400, 0], [400, 300]],
        "label": "Kitchen",
        "floorColor": "#E3C9A3",
        "floorMaterial": "planks",
        "updatedAt": 1,
    } | overrides


def create_changes(**overrides: Any) -> dict[str, Any]:
    return {
        "walls": [],
        "openings": [],
        "rooms": [],
        "deletedIds": [],
        "items": [],
        "restoredIds": [],
    } | overrides
