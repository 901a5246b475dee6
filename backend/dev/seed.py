"""One test login per tier, and a sample flat for each paid one."""

from pathlib import Path
from uuid import UUID, uuid4

from sqlmodel import Session

from roomwright.accounts.models import Units
from roomwright.accounts.service import create_user, find_user_by_email
from roomwright.billing.entitlements import get_tier
from roomwright.billing.grants import grant_tier
from roomwright.billing.tiers import Tier
from roomwright.plans.access import Caller
from roomwright.plans.schemas import ChangeSet, Operation, SavePlanRequest
from roomwright.plans.sync import save_plan

TEST_PASSWORD = "roomwright-dev"
GRANT_DAYS = 360
SAMPLE_FLAT_PATH = Path(__file__).parent / "sample_flat.json"
DISPLAY_NAME_BY_TIER = {
    Tier.FREE: "Freya Lind",
    Tier.STARTER: "Sam Okafor",
    Tier.PLUS: "Priya Nair",
    Tier.PROFESSIONAL: "Marta Rossi",
}


def get_test_email(tier: Tier) -> str:
    return f"{tier}@example.com"


def seed_database(session: Session) -> None:
    """Create the logins that are missing, and renew the tier of one that has dropped to free."""
    for tier, display_name in DISPLAY_NAME_BY_TIER.items():
        user = find_user_by_email(session, get_test_email(tier))
        is_new = user is None
        if user is None:
            user = create_user(
                session,
                email=get_test_email(tier),
                password=TEST_PASSWORD,
                display_name=display_name,
                units=Units.METRIC,
            )
        if tier is not Tier.FREE and get_tier(session, user.id) is Tier.FREE:
            grant_tier(session, user.id, tier, GRANT_DAYS)
        if tier is not Tier.FREE and is_new:
            _create_sample_flat(session, user.id)


def _create_sample_flat(session: Session, user_id: UUID) -> None:
    changes = ChangeSet.model_validate_json(SAMPLE_FLAT_PATH.read_bytes())
    request = SavePlanRequest(
        device_id=uuid4(),
        base_version=0,
        name="Sample flat",
        operations=[Operation(sequence_number=1, changes=changes)],
    )
    save_plan(session, Caller(user_id=user_id, plan_limit=None), uuid4(), request)
