from concurrent.futures import ThreadPoolExecutor

from sqlalchemy import text

from dev.plan_entities import create_wall
from dev.server_processes import wait_until
from roomwright.billing.grants import grant_tier
from roomwright.billing.tiers import Tier
from roomwright.sharing import links
from tests.helpers import get_error
from tests.jobs.helpers import post_job
from tests.plans.helpers import Device, create_plan, get_ids
from tests.sharing.helpers import create_link, join_plan, leave_plan, revoke_link

BLOCKED_QUERY_COUNT = text(
    "SELECT count(*) FROM pg_locks WHERE pg_backend_pid() = ANY(pg_blocking_pids(pid))"
)


def test_editor_changes_the_plan_of_the_owner(owner, editor):
    editor.save(walls=[create_wall("new")]).raise_for_status()

    assert get_ids(owner.get_snapshot()["walls"]) == ["new", "wall"]


def test_joined_plan_is_listed_after_own_plans_and_outside_the_limit(editor):
    own_plan = create_plan(editor.account)

    plans = editor.account.get_json("/plans")

    assert [(plan["id"], plan["readOnly"], plan["sharedBy"]) for plan in plans] == [
        (own_plan.plan_id, False, None),
        (editor.plan_id, False, {"displayName": "Ada", "hasFullCatalog": True}),
    ]


def test_owner_who_opens_the_edit_link_stays_the_owner(owner, edit_token):
    join_plan(owner.account, edit_token)

    assert [plan["sharedBy"] for plan in owner.account.get_json("/plans")] == [None]


def test_view_link_cannot_be_joined(account, view_token):
    response = account.request("POST", f"/shared/{view_token}/join")

    assert get_error(response) == (403, "role_required")


def test_joining_again_lists_the_plan_once(owner, editor, edit_token):
    join_plan(editor.account, edit_token)
    join_plan(editor.account, create_link(owner, "edit"))

    assert get_ids(editor.account.get_json("/plans")) == [owner.plan_id]


def test_revocation_removes_the_plan_from_the_list(owner, editor, edit_token):
    revoke_link(owner, edit_token)

    assert editor.account.get_json("/plans") == []


def test_editor_keeps_access_through_another_active_link(owner, editor):
    second_token = create_link(owner, "edit")
    join_plan(editor.account, second_token)

    revoke_link(owner, second_token)

    assert editor.save(walls=[create_wall("new")]).is_success


def test_save_that_waits_for_a_revocation_is_refused(session, owner, editor, edit_token):
    links.revoke_link(session, owner.account.id, edit_token)
    with ThreadPoolExecutor(1) as executor:
        save = executor.submit(editor.save, walls=[create_wall("new")])
        wait_until(lambda: session.connection().scalar(BLOCKED_QUERY_COUNT) > 0)
        session.commit()

    assert get_error(save.result()) == (410, "link_revoked")


def test_revoked_editor_cannot_create_the_plan_anew(owner, editor, edit_token):
    revoke_link(owner, edit_token)

    assert get_error(Device(editor.account, owner.plan_id).save()) == (410, "link_revoked")


def test_leaving_ends_access(editor):
    leave_plan(editor)

    assert get_error(editor.account.request("GET", editor.url)) == (404, "plan_not_found")


def test_plan_over_the_limit_of_its_owner_is_read_only_for_editors(session, owner, editor):
    create_plan(owner.account)
    grant_tier(session, owner.account.id, Tier.FREE)
    grant_tier(session, editor.account.id, Tier.PROFESSIONAL)
    session.commit()

    assert get_error(editor.save(walls=[create_wall("new")])) == (403, "plan_read_only")


def test_editor_cannot_spend_the_credits_of_the_owner(session, owner, editor):
    grant_tier(session, owner.account.id, Tier.PLUS)
    session.commit()

    assert get_error(post_job(editor.account)) == (402, "subscription_required")


def test_conflict_names_the_editor(owner, editor):
    editor.save(walls=[create_wall(x2=500)])

    sync = owner.save(walls=[create_wall(x2=600)]).json()["sync"]

    assert sync["changes"]["editors"] == [{"displayName": "Grace", "isCaller": False}]


def test_edit_of_a_deleted_account_still_conflicts(owner, editor):
    editor.save(walls=[create_wall(x2=500)])
    editor.account.request("DELETE", "/account").raise_for_status()

    assert get_error(owner.save(walls=[create_wall(x2=600)])) == (409, "version_conflict")
