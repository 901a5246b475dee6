import json

import pytest

from dev.plan_entities import create_changes, create_opening, create_room, create_wall
from roomwright import limits
from tests.helpers import get_error
from tests.plans.helpers import Device, duplicate_plan, get_ids

INVALID_PLAN = (422, "invalid_plan")
INVALID_FIELD = (422, "validation_failed")


def send_raw_changes(device, **changes):
    """Send JSON that may hold NaN or a lone surrogate."""
    content = json.dumps(device.create_body(create_changes(**changes)))
    headers = {"Content-Type": "application/json"}
    return device.account.request("PUT", device.url, content=content, headers=headers)


def create_walls(count):
    return [create_wall(f"wall{index}") for index in range(count)]


@pytest.mark.parametrize(
    "overrides",
    [
        {"x2": 9.9},
        {"x2": 5000.1},
        {"thicknessCm": 4.9},
        {"thicknessCm": 60.1},
        {"heightCm": 1001},
        {"x1": 100_001, "x2": 100_400},
        {"x1": float("nan")},
        {"y1": float("inf")},
        {"x1": 10**400},
        {"colorLeft": "#ffffff"},
        {"id": "a/b"},
        {"id": "a\n"},
        {"kind": "\ud800"},
        {"updatedAt": 2**63},
        {"lockedLength": {"side": "left", "lengthCm": 0}},
    ],
    ids=ascii,
)
def test_invalid_wall_is_refused(device, overrides):
    response = send_raw_changes(device, walls=[create_wall("new", **overrides)])

    assert get_error(response) == INVALID_FIELD


@pytest.mark.parametrize(
    "overrides",
    [
        {"label": "a\x00b"},
        {"label": "\ud800"},
        {"label": "a" * 61},
        {"polygon": [[0, 0], [1, 1]]},
        {"polygon": [[0, 0], [1, 1], [float("nan"), 0]]},
    ],
    ids=ascii,
)
def test_invalid_room_is_refused(device, overrides):
    assert get_error(send_raw_changes(device, rooms=[create_room(**overrides)])) == INVALID_FIELD


@pytest.mark.parametrize("length_cm", [9.995, 5000.005])
def test_wall_length_within_tolerance_is_accepted(device, length_cm):
    assert device.save(walls=[create_wall("new", x2=length_cm)]).status_code == 200


def test_error_names_invalid_field(device):
    response = device.save(walls=[create_wall(thicknessCm=1)])

    assert list(response.json()["fields"]) == ["operations.0.changes.walls.0.thicknessCm"]


def test_unordered_operations_are_refused(device):
    body = device.create_body(create_changes(), create_changes())
    body["operations"].reverse()

    assert get_error(device.send_body(body)) == INVALID_FIELD


def test_too_many_operations_are_refused(device):
    change_sets = [create_changes()] * (limits.MAX_OPERATIONS_PER_REQUEST + 1)

    assert get_error(device.save_batch(*change_sets)) == INVALID_FIELD


@pytest.mark.parametrize(
    "changes",
    [
        pytest.param({"openings": [create_opening(wallId="unknown")]}, id="unknown wall"),
        pytest.param({"openings": [create_opening(wallId="room")]}, id="room as wall"),
        pytest.param({"openings": [create_opening(offsetCm=321)]}, id="past wall end"),
        pytest.param({"openings": [create_opening(sillCm=51)]}, id="above wall top"),
        pytest.param({"walls": [create_wall(x2=179)]}, id="wall shortened"),
        pytest.param({"walls": [create_wall(heightCm=199)]}, id="wall lowered"),
        pytest.param({"deletedIds": ["wall"]}, id="wall deleted"),
    ],
)
def test_opening_outside_its_wall_is_refused(device, changes):
    assert get_error(device.save(**changes)) == INVALID_PLAN


def test_opening_flush_with_wall_end_is_accepted(device):
    assert device.save(openings=[create_opening(offsetCm=320.005)]).status_code == 200


def test_wall_is_deleted_together_with_its_opening(device):
    device.save(deletedIds=["wall", "door"])

    assert device.get_snapshot()["walls"] == []


def test_opening_moves_to_wall_that_replaces_its_own(device):
    device.save(
        walls=[create_wall("new")], openings=[create_opening(wallId="new")], deletedIds=["wall"]
    )

    assert device.get_snapshot()["openings"][0]["wallId"] == "new"


def test_only_state_after_batch_must_be_valid(device):
    response = device.save_batch(
        create_changes(walls=[create_wall(x2=100)]),
        create_changes(openings=[create_opening(offsetCm=10)]),
    )

    assert response.status_code == 200


def test_invalid_batch_applies_none_of_its_operations(device):
    device.save_batch(
        create_changes(walls=[create_wall("new")]), create_changes(deletedIds=["wall"])
    )

    reply = device.account.get_json(device.url, deviceId=device.id)
    assert (get_ids(reply["changes"]["walls"]), reply["lastAppliedSequenceNumber"]) == (["wall"], 1)


def test_invalid_first_batch_creates_no_plan(account):
    Device(account).save(openings=[create_opening()])

    assert account.get_json("/plans") == []


def test_id_of_other_entity_type_is_refused(device):
    assert get_error(device.save(rooms=[create_room("wall")])) == INVALID_PLAN


def test_wall_beyond_count_limit_is_refused_with_limit_named(device):
    device.save(walls=create_walls(limits.MAX_WALL_COUNT - 1)).raise_for_status()

    response = device.save(walls=[create_wall("extra")])

    assert get_error(response) == INVALID_PLAN
    assert "the limit is 2000" in response.json()["message"]


def test_wall_is_replaced_at_count_limit(device):
    device.save(walls=create_walls(limits.MAX_WALL_COUNT - 1)).raise_for_status()

    response = device.save(walls=[create_wall("extra"), create_wall(x2=500)], deletedIds=["wall0"])

    assert response.status_code == 200


def test_count_limit_includes_duplicated_content(device):
    copy = Device(device.account, duplicate_plan(device).json()["id"], base_version=1)
    openings = [create_opening(f"door{index}") for index in range(limits.MAX_OPENING_COUNT)]

    assert get_error(copy.save(openings=openings)) == INVALID_PLAN


def test_too_many_polygon_points_in_plan_are_refused(device):
    rooms = [create_room(f"room{index}", polygon=[[0, 0]] * 4000) for index in range(50)]

    assert get_error(device.save(rooms=rooms)) == INVALID_PLAN


def test_more_deleted_ids_than_sql_parameters_are_accepted(device):
    assert device.save(deletedIds=[f"id{index}" for index in range(70_000)]).status_code == 200
