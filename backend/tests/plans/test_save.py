import time

from sqlmodel import select

from dev.plan_entities import create_changes, create_opening, create_room, create_wall
from roomwright.plans.models import WallRow
from tests.helpers import get_error, run_concurrently
from tests.plans.helpers import Device, create_plan, get_ids


def test_base_version_zero_creates_plan(account):
    plan = Device(account).save_batch().json()["plan"]

    assert (plan["name"], plan["version"]) == ("Flat", 1)
    assert account.get_json("/plans") == [plan]


def test_entities_are_returned_verbatim(account):
    wall = create_wall(
        x2=400.12345678901234, lockedLength={"side": "left", "lengthCm": 390.1}, updatedAt=2**53 - 1
    )
    opening = create_opening(type="window", style="fullHeight")
    room = create_room(label=" Küche 🍳 ", polygon=[[0.1, 1e-7], [400, 5e-324], [-99999.999, 3]])

    device = create_plan(account, walls=[wall], openings=[opening], rooms=[room])

    snapshot = device.get_snapshot()
    assert (snapshot["walls"], snapshot["openings"], snapshot["rooms"]) == (
        [wall],
        [opening],
        [room],
    )


def test_batch_increments_version_once(device):
    change_sets = [create_changes(walls=[create_wall(wall_id)]) for wall_id in "abc"]

    assert device.save_batch(*change_sets).json()["plan"]["version"] == 2


def test_later_operation_in_batch_wins(device):
    device.save_batch(*(create_changes(walls=[create_wall(x2=x2)]) for x2 in (500, 600)))

    assert device.get_snapshot()["walls"][0]["x2"] == 600


def test_name_is_ignored_for_existing_plan(device):
    body = device.create_body(create_changes(walls=[create_wall("new")])) | {"name": "Other"}

    assert device.send_body(body).json()["plan"]["name"] == "Flat"


def test_only_changed_rows_are_written(device, session):
    device.save(walls=[create_wall(), create_wall("new")])

    versions = dict(session.exec(select(WallRow.id, WallRow.version)).all())
    assert versions == {"wall": 1, "new": 2}


def test_operation_without_effect_is_acknowledged_without_new_version(device):
    summary = device.get_summary()

    reply = device.save(walls=[create_wall()], deletedIds=["unknown"]).json()

    assert (reply["plan"], reply["lastAppliedSequenceNumber"]) == (summary, 2)


def test_sequence_numbers_may_have_gaps(device):
    device.sequence_number = 2**53 - 2

    reply = device.save(walls=[create_wall("new")]).json()

    assert reply["lastAppliedSequenceNumber"] == 2**53 - 1


def test_repeated_creation_makes_no_copy(account):
    device = Device(account)
    body = device.create_body(create_changes(walls=[create_wall()]))

    first, second = (device.send_body(body).json() for _ in range(2))

    assert (second["plan"], second["changes"]) == (first["plan"], first["changes"])
    assert len(account.get_json("/plans")) == 1


def test_concurrent_repeats_of_creation_all_succeed(account):
    device = Device(account)
    body = device.create_body(create_changes(walls=[create_wall()]))

    responses = run_concurrently(device.send_body, [body] * 6)

    assert [response.json()["plan"]["version"] for response in responses] == [1] * 6


def test_repeated_operation_does_not_overwrite_later_edit(device):
    body = device.create_body(create_changes(walls=[create_wall(x2=500)]))
    device.send_body(body)
    Device(device.account, device.plan_id, base_version=2).save(walls=[create_wall(x2=600)])

    reply = device.send_body(body).json()

    assert reply["changes"]["walls"][0]["x2"] == 600
    assert reply["lastAppliedSequenceNumber"] == 2


def test_lost_response_causes_no_conflict_with_next_operation(device):
    body = device.create_body(*(create_changes(walls=[create_wall(key)]) for key in "ab"))
    device.send_body(body | {"operations": body["operations"][:1]})

    response = device.send_body(body)

    assert response.status_code == 200
    assert get_ids(response.json()["changes"]["walls"]) == ["a", "b"]


def test_unknown_plan_with_nonzero_base_is_not_created(account):
    assert get_error(Device(account, base_version=3).save()) == (404, "plan_not_found")


def test_get_returns_only_changes_since_version(device):
    device.save(walls=[create_wall("new")], deletedIds=["room"])

    changes = device.account.get_json(device.url, sinceVersion=1)["changes"]

    assert get_ids(changes["walls"]) == ["new"]
    assert (changes["openings"], changes["deletedIds"]) == ([], ["room"])


def test_get_reports_last_applied_operation_of_named_device_only(device):
    replies = [
        device.account.get_json(device.url, deviceId=device_id)
        for device_id in (device.id, device.create_peer().id)
    ]

    assert [reply["lastAppliedSequenceNumber"] for reply in replies] == [1, 0]


def test_reply_has_server_time(device):
    before_ms = int(time.time() * 1000)

    assert before_ms <= device.save().json()["serverTimeMs"] <= time.time() * 1000


def test_reply_to_a_save_equals_the_stored_changes(account):
    device = create_plan(account, walls=[create_wall("a"), create_wall("deleted")])
    walls = [create_wall("z", x1=0.1), create_wall("a", thicknessCm=20)]

    reply = device.save(walls=walls, rooms=[create_room()], deletedIds=["deleted"]).json()

    stored = account.get_json(device.url, sinceVersion=1, deviceId=device.id)
    assert (reply["plan"], reply["changes"]) == (stored["plan"], stored["changes"])
