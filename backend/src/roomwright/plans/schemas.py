"""Request and response bodies of the plan routes."""

import re
from datetime import datetime
from enum import StrEnum
from itertools import pairwise
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field, StringConstraints, field_validator

from roomwright import limits
from roomwright.errors import ErrorResponse
from roomwright.plans.entities import EntityId, Opening, PlacedItem, Room, Wall
from roomwright.schemas import MAX_SAFE_INTEGER, SINGLE_LINE_PATTERN, ApiModel

MAX_VERSION = 2**31 - 1
EMAIL_ADDRESS_PATTERN = re.compile(r"\S+@\S+")
# Replaces a name that cannot be shown: an e-mail address, or the name of a deleted account.
ANONYMOUS_NAME = "Someone"


def remove_email_addresses(display_name: str) -> str:
    return EMAIL_ADDRESS_PATTERN.sub("", display_name).strip() or ANONYMOUS_NAME


# A display name as other people see it.
PublicName = Annotated[str, AfterValidator(remove_email_addresses)]
PlanName = Annotated[
    str,
    StringConstraints(
        strip_whitespace=True,
        min_length=1,
        max_length=limits.MAX_PLAN_NAME_LENGTH,
        pattern=SINGLE_LINE_PATTERN,
    ),
]


class LinkMode(StrEnum):
    VIEW = "view"
    EDIT = "edit"


class ChangeSet(ApiModel):
    """Upserted entities and deleted ids. Only an id in `restoredIds` overrides a tombstone."""

    walls: list[Wall] = Field(max_length=limits.MAX_WALL_COUNT, fail_fast=True)
    openings: list[Opening] = Field(max_length=limits.MAX_OPENING_COUNT, fail_fast=True)
    rooms: list[Room] = Field(max_length=limits.MAX_ROOM_COUNT, fail_fast=True)
    items: list[PlacedItem] = Field(max_length=limits.MAX_ITEM_COUNT, fail_fast=True)
    deleted_ids: list[EntityId] = Field(fail_fast=True)
    restored_ids: list[EntityId] = Field(fail_fast=True)


class Operation(ApiModel):
    """One edit. `sequenceNumber` increases per plan and device."""

    sequence_number: int = Field(ge=1, le=MAX_SAFE_INTEGER)
    changes: ChangeSet


class SavePlanRequest(ApiModel):
    """`name` is used only when `baseVersion` 0 creates the plan."""

    device_id: UUID
    base_version: int = Field(ge=0, le=MAX_VERSION)
    name: PlanName
    operations: list[Operation] = Field(max_length=limits.MAX_OPERATIONS_PER_REQUEST)

    @field_validator("operations")
    @classmethod
    def check_order(cls, operations: list[Operation]) -> list[Operation]:
        for previous, current in pairwise(operations):
            if current.sequence_number <= previous.sequence_number:
                raise ValueError("sequenceNumber must increase from one operation to the next")
        return operations


class RenamePlanRequest(ApiModel):
    name: PlanName


class DuplicatePlanRequest(ApiModel):
    """The id and name of the copy."""

    id: UUID
    name: PlanName


class ThumbnailRequest(ApiModel):
    """An uploaded picture of the plan, and the indoor floor area that its web page shows."""

    thumbnail_key: str = Field(max_length=200, pattern=SINGLE_LINE_PATTERN)
    floor_area_cm2: float = Field(ge=0, le=(2 * limits.MAX_COORDINATE_CM) ** 2)


class PlanOwner(ApiModel):
    """`hasFullCatalog` tells whether the recipient can place any product in the plan."""

    display_name: PublicName
    has_full_catalog: bool


class PlanSummary(ApiModel):
    """`version`, `updatedAt` and `lastEditorName` change only when the content does.

    `sharedBy` is null for the caller's own plan.
    """

    id: UUID
    name: str
    version: int
    created_at: datetime
    updated_at: datetime
    deleted_at: datetime | None
    read_only: bool
    thumbnail_key: str | None
    last_editor_name: PublicName | None
    shared_by: PlanOwner | None


class PlanEditor(ApiModel):
    display_name: PublicName
    is_caller: bool


class PlanChanges(ApiModel):
    """The current state of every entity that changed after a version."""

    walls: list[Wall]
    openings: list[Opening]
    rooms: list[Room]
    items: list[PlacedItem]
    deleted_ids: list[str]
    editors: list[PlanEditor]


class PlanSyncResponse(ApiModel):
    plan: PlanSummary
    changes: PlanChanges
    last_applied_sequence_number: int
    server_time_ms: int


class VersionConflictResponse(ErrorResponse):
    sync: PlanSyncResponse
