"""Tables of plans and their content."""

from datetime import UTC, datetime
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, ForeignKeyConstraint, Index, String
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlmodel import Field, SQLModel

from roomwright.database import create_enum_type
from roomwright.plans.entities import (
    FloorMaterial,
    OpeningStyle,
    OpeningType,
    RoomKind,
    WallEnd,
    WallKind,
    WallSide,
)
from roomwright.plans.schemas import LinkMode


class Plan(SQLModel, table=True):
    __tablename__ = "plans"

    id: UUID = Field(primary_key=True)
    owner_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", index=True)
    name: str
    version: int
    # Increases when the name, the deletion state or someone's access changes. A live connection
    # that has not seen the current value is authorized again before it receives anything.
    metadata_version: int = 0
    last_editor_id: UUID | None = Field(
        default=None, foreign_key="users.id", ondelete="SET NULL", index=True
    )
    thumbnail_key: str | None = None
    # Reported by the app with the picture, since the server computes no geometry.
    floor_area_cm2: float | None = None
    # The plan that this one is a copy of, which identifies a repeated duplicate request.
    source_plan_id: UUID | None = None
    # Counters, so that a save checks the limits without reading the content.
    wall_count: int = 0
    opening_count: int = 0
    room_count: int = 0
    item_count: int = 0
    polygon_point_count: int = 0
    # Every paid or private product that has been in the plan. Any editor can place these in it.
    unlocked_product_ids: list[str] = Field(default_factory=list, sa_type=ARRAY(String))
    created_at: datetime
    updated_at: datetime
    deleted_at: datetime | None = Field(default=None, index=True)
    # True if the owner had more plans than the tier's limit when this one was deleted.
    is_restorable_over_limit: bool = False


class PlanWriter(SQLModel, table=True):
    """What one device has written to one plan."""

    __tablename__ = "plan_writers"

    plan_id: UUID = Field(foreign_key="plans.id", ondelete="CASCADE", primary_key=True)
    device_id: UUID = Field(primary_key=True)
    # The row outlives a collaborator's account, since conflict detection depends on it.
    user_id: UUID | None = Field(foreign_key="users.id", ondelete="SET NULL", index=True)
    last_applied_sequence_number: int = Field(default=0, sa_type=BigInteger)
    last_written_version: int = 0


class ShareLink(SQLModel, table=True):
    """A revoked link keeps its row, which distinguishes it from an unknown one."""

    __tablename__ = "share_links"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    token: str = Field(unique=True, repr=False)
    plan_id: UUID = Field(foreign_key="plans.id", ondelete="CASCADE", index=True)
    mode: LinkMode = Field(sa_type=create_enum_type(LinkMode))
    created_at: datetime = Field(default_factory=lambda: datetime.now(UTC))
    last_edit_at: datetime | None = None
    revoked_at: datetime | None = None


class LinkMember(SQLModel, table=True):
    """A user who joined through an edit link, and can edit its plan while the link is active."""

    __tablename__ = "link_members"

    link_id: UUID = Field(foreign_key="share_links.id", ondelete="CASCADE", primary_key=True)
    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", primary_key=True, index=True)


class ContentRow(SQLModel):
    plan_id: UUID = Field(foreign_key="plans.id", ondelete="CASCADE", primary_key=True)
    id: str = Field(primary_key=True)
    # The plan version that last wrote this row.
    version: int


class TombstoneRow(ContentRow, table=True):
    __tablename__ = "tombstones"
    __table_args__ = (Index("ix_tombstones_plan_id_version", "plan_id", "version"),)


class WallRow(ContentRow, table=True):
    __tablename__ = "walls"
    __table_args__ = (Index("ix_walls_plan_id_version", "plan_id", "version"),)

    updated_at: int = Field(sa_type=BigInteger)
    kind: WallKind = Field(sa_type=create_enum_type(WallKind))
    x1: float
    y1: float
    x2: float
    y2: float
    thickness_cm: float
    height_cm: float
    color_left: str
    color_right: str
    locked_length: dict[str, Any] | None = Field(sa_type=JSONB(none_as_null=True))


class OpeningRow(ContentRow, table=True):
    __tablename__ = "openings"
    __table_args__ = (
        Index("ix_openings_plan_id_version", "plan_id", "version"),
        Index("ix_openings_plan_id_wall_id", "plan_id", "wall_id"),
        ForeignKeyConstraint(
            ["plan_id", "wall_id"],
            ["walls.plan_id", "walls.id"],
            deferrable=True,
            initially="DEFERRED",
        ),
    )

    updated_at: int = Field(sa_type=BigInteger)
    wall_id: str
    type: OpeningType = Field(sa_type=create_enum_type(OpeningType))
    style: OpeningStyle = Field(sa_type=create_enum_type(OpeningStyle))
    offset_cm: float
    width_cm: float
    height_cm: float
    sill_cm: float
    hinge_side: WallEnd = Field(sa_type=create_enum_type(WallEnd))
    swing_direction: WallSide = Field(sa_type=create_enum_type(WallSide))


class RoomRow(ContentRow, table=True):
    __tablename__ = "rooms"
    __table_args__ = (Index("ix_rooms_plan_id_version", "plan_id", "version"),)

    updated_at: int = Field(sa_type=BigInteger)
    kind: RoomKind = Field(sa_type=create_enum_type(RoomKind))
    is_enclosed: bool
    polygon: list[list[float]] = Field(sa_type=JSONB)
    label: str | None
    floor_color: str
    floor_material: FloorMaterial = Field(sa_type=create_enum_type(FloorMaterial))


class ItemRow(ContentRow, table=True):
    __tablename__ = "items"
    __table_args__ = (Index("ix_items_plan_id_version", "plan_id", "version"),)

    updated_at: int = Field(sa_type=BigInteger)
    product_id: str = Field(foreign_key="catalog_products.id", index=True)
    variant: str | None
    x: float
    y: float
    rotation_deg: float
    width_cm: float
    depth_cm: float
    height_cm: float
    elevation_cm: float
    color: str
    locked: bool
