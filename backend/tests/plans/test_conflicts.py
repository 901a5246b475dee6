from dev.plan_entities import create_changes, create_room, create_wall
from tests.helpers import get_error, run_concurrently
from tests.plans.helpers import Device, duplicate_plan, get_ids


def test_stale_base_gets_conflict_with_changes_and_editors(device):
    peer = device.create_peer()
    peer.save(walls=[create_wall("theirs")], deletedIds=["room"])

    response = device.save(walls=[create_wall("ours")])

    assert get_error(response) == (409, "version_conflict")
    sync = response.json()["sync"]
    assert (sync["plan"]["version"], sync["lastAppliedSequenceNumber"]) == (2, 1)
    assert sync["changes"] == {
        "walls": [create_wall("theirs")],
        "openings": [],
        "rooms": [],
        "items": [],
        "deletedIds": ["room"],
        "editors": [{"displayName": "Ada", "isCaller": True}],
    }


def test_conflicting_operation_is_not_applied(device):
    device.create_peer().save(walls=[create_wall("theirs")])

    device.save(walls=[create_wall("ours")])

    assert get_ids(device.get_snapshot()["walls"]) == ["theirs", "wall"]


def test_conflicting_operation_is_accepted_on_new_base(device):
    device.create_peer().save(walls=[create_wall("theirs")])
    body = device.create_body(create_changes(walls=[create_wall("ours")]))
    version = device.send_body(body).json()["sync"]["plan"]["version"]

    response = device.send_body(body | {"baseVersion": version})

    assert get_ids(response.json()["changes"]["walls"]) == ["ours"]


def test_own_device_is_not_listed_as_editor(device):
    assert device.save(walls=[create_wall("new")]).json()["changes"]["editors"] == []


def test_one_of_concurrent_saves_from_same_base_wins(device):
    peers = [device.create_peer() for _ in range(6)]

    responses = run_concurrently(lambda peer: peer.save(walls=[create_wall(peer.id)]), peers)

    assert sorted(response.status_code for response in responses) == [200] + [409] * 5
    assert len(device.get_snapshot()["walls"]) == 2


def test_base_zero_conflicts_with_content_of_duplicate(device):
    copy = Device(device.account, duplicate_plan(device).json()["id"])

    assert get_error(copy.save(walls=[create_wall("new")])) == (409, "version_conflict")


def test_base_ahead_of_server_gets_conflict_with_all_content(device):
    device.base_version = 9

    response = device.save(walls=[create_wall("new")])

    assert get_ids(response.json()["sync"]["changes"]["walls"]) == ["wall"]


def test_snapshot_has_no_tombstones(device):
    device.save(deletedIds=["room"])

    snapshot = device.get_snapshot()
    assert (snapshot["rooms"], snapshot["deletedIds"]) == ([], [])


def test_upsert_of_deleted_entity_is_ignored_and_reported(device):
    device.save(deletedIds=["room"])

    changes = device.save(rooms=[create_room(updatedAt=99)]).json()["changes"]

    assert (changes["rooms"], changes["deletedIds"]) == ([], ["room"])


def test_deletion_beats_upsert_in_same_change_set(device):
    device.save(rooms=[create_room(label="Study")], deletedIds=["room"])

    assert device.get_snapshot()["rooms"] == []


def test_restored_id_overrides_tombstone(device):
    device.save(deletedIds=["room"])
    device.save(rooms=[create_room()], restoredIds=["room"])

    changes = device.account.get_json(device.url, sinceVersion=1)["changes"]
    assert (changes["rooms"], changes["deletedIds"]) == ([create_room()], [])


def test_restored_id_without_upsert_keeps_tombstone(device):
    device.save(deletedIds=["room"])
    device.save(restoredIds=["room"])

    assert device.account.get_json(device.url, sinceVersion=1)["changes"]["deletedIds"] == ["room"]
