"""The messages of the live channel. Each is one text frame of JSON."""

from datetime import datetime
from typing import Annotated, Any, Literal, Self
from uuid import UUID

from pydantic import Field, RootModel, model_validator
from pydantic.json_schema import models_json_schema

from roomwright.errors import ErrorCode
from roomwright.plans.schemas import PlanChanges, PlanSummary, PublicName
from roomwright.schemas import ApiModel

MAX_CLIENT_MESSAGE_BYTES = 4096


class LiveHello(ApiModel):
    """The client's only message. The changes that `deviceId` saves are not sent back to it."""

    access_token: str | None = None
    link_token: str | None = None
    device_id: UUID | None = None

    @model_validator(mode="after")
    def check_credentials(self) -> Self:
        if (self.access_token is None) == (self.link_token is None):
            raise ValueError("exactly one of accessToken and linkToken is required")
        return self


class LiveState(ApiModel):
    """The first message, repeated after any change that a `LiveChange` does not carry.

    A client whose base is below `plan.version` fetches the changes. `participantId` is the
    client's own, and null for a viewer.
    """

    type: Literal["state"]
    plan: PlanSummary
    participant_id: str | None


class LiveChange(ApiModel):
    """One save. A client whose base is below `baseVersion` fetches the changes instead."""

    type: Literal["change"]
    base_version: int
    version: int
    updated_at: datetime
    changes: PlanChanges


class LiveParticipant(ApiModel):
    """A signed-in person. `id` is the same on all of their devices, and differs between plans."""

    id: str
    display_name: PublicName
    is_owner: bool


class LivePresence(ApiModel):
    """Everyone who has the plan open, the recipient included. Viewers are only counted."""

    type: Literal["presence"]
    participants: list[LiveParticipant]
    viewer_count: int


class LiveHeartbeat(ApiModel):
    """Sent after 20 s without another message."""

    type: Literal["heartbeat"]


class LiveRefusal(ApiModel):
    """The last message before the server closes the connection."""

    type: Literal["refusal"]
    code: ErrorCode


class LiveMessage(
    RootModel[
        Annotated[
            LiveState | LiveChange | LivePresence | LiveHeartbeat | LiveRefusal,
            Field(discriminator="type"),
        ]
    ]
):
    """Any message from the server."""


def create_message_schemas() -> dict[str, Any]:
    """Return OpenAPI components for the messages, which no HTTP route references."""
    _, document = models_json_schema(
        [(LiveHello, "validation"), (LiveMessage, "validation")],
        ref_template="#/components/schemas/{model}",
    )
    # FastAPI omits null defaults too. With one, the generated type would require the field.
    for schema in document["$defs"]["LiveHello"]["properties"].values():
        del schema["default"]
    return dict(document["$defs"])
