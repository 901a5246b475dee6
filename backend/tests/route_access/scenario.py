"""A shared plan and the six kinds of people who can send a request about it."""

from dataclasses import dataclass

from sqlmodel import Session

from roomwright.billing.tiers import Tier
from roomwright.media.storage import MediaStorage
from tests.catalog.sample_products import PAID_SOFA, seed_samples
from tests.helpers import Account
from tests.plans.helpers import Device, create_item, create_plan
from tests.sharing.helpers import UNKNOWN_TOKEN, create_link, join_plan, revoke_link, store_model


@dataclass(frozen=True)
class Actor:
    """Presents every credential that it has with every request."""

    account: Account | None = None
    link_token: str | None = None

    def create_headers(self):
        headers = {"X-Link-Token": self.link_token} if self.link_token else {}
        if self.account:
            headers["Authorization"] = f"Bearer {self.account.access_token}"
        return headers


@dataclass(frozen=True, kw_only=True)
class Scenario:
    """The owner is on Plus and has placed a paid product. Other accounts are on the free tier."""

    session: Session
    media_storage: MediaStorage
    owner: Account
    # The owner's device, which names the plan.
    device: Device
    model_key: str
    edit_token: str
    actors: dict[str, Actor]

    def get_path_parameters(self, actor):
        token = actor.link_token or UNKNOWN_TOKEN
        return {"plan_id": self.device.plan_id, "model_key": self.model_key, "token": token}


def create_scenario(session, media_storage, create_account):
    seed_samples(session, [PAID_SOFA])
    owner = create_account(Tier.PLUS)
    editor, revoked, other = create_account(), create_account(), create_account()
    device = create_plan(owner, items=[create_item(PAID_SOFA)])
    view_token, edit_token, revoked_token = (
        create_link(device, mode) for mode in ("view", "edit", "edit")
    )
    join_plan(editor, edit_token)
    join_plan(revoked, revoked_token)
    revoke_link(device, revoked_token)
    return Scenario(
        session=session,
        media_storage=media_storage,
        owner=owner,
        device=device,
        model_key=store_model(media_storage, PAID_SOFA),
        edit_token=edit_token,
        actors={
            "anonymous": Actor(),
            "other": Actor(other),
            "revoked": Actor(revoked, revoked_token),
            "viewer": Actor(link_token=view_token),
            "editor": Actor(editor, edit_token),
            "owner": Actor(owner, edit_token),
        },
    )
