"""Create plans, their entities, tombstones and writers."""

from typing import Any

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import JSONB

revision = "0002"
down_revision = "0001"


def create_column(name: str, column_type: Any, *arguments: Any, **options: Any) -> sa.Column[Any]:
    return sa.Column(name, column_type, *arguments, nullable=False, **options)


def create_plan_id_column() -> sa.Column[Any]:
    foreign_key = sa.ForeignKey("plans.id", ondelete="CASCADE")
    return create_column("plan_id", sa.Uuid(), foreign_key, primary_key=True)


def create_content_table(name: str, *items: sa.schema.SchemaItem) -> None:
    op.create_table(
        name,
        create_plan_id_column(),
        create_column("id", sa.String(), primary_key=True),
        create_column("version", sa.Integer()),
        *items,
    )
    op.create_index(f"ix_{name}_plan_id_version", name, ["plan_id", "version"])


def upgrade() -> None:
    op.create_table(
        "plans",
        create_column("id", sa.Uuid(), primary_key=True),
        create_column(
            "owner_id", sa.Uuid(), sa.ForeignKey("users.id", ondelete="CASCADE"), index=True
        ),
        create_column("name", sa.String()),
        create_column("version", sa.Integer()),
        sa.Column("source_plan_id", sa.Uuid()),
        create_column("wall_count", sa.Integer()),
        create_column("opening_count", sa.Integer()),
        create_column("room_count", sa.Integer()),
        create_column("polygon_point_count", sa.Integer()),
        create_column("created_at", sa.DateTime(timezone=True)),
        create_column("updated_at", sa.DateTime(timezone=True)),
        sa.Column("deleted_at", sa.DateTime(timezone=True), index=True),
        create_column("is_restorable_over_limit", sa.Boolean()),
    )
    op.create_table(
        "plan_writers",
        create_plan_id_column(),
        create_column("device_id", sa.Uuid(), primary_key=True),
        create_column(
            "user_id", sa.Uuid(), sa.ForeignKey("users.id", ondelete="CASCADE"), index=True
        ),
        create_column("last_applied_sequence_number", sa.BigInteger()),
        create_column("last_written_version", sa.Integer()),
    )
    create_content_table("tombstones")
    create_content_table(
        "walls",
        create_column("updated_at", sa.BigInteger()),
        create_column("kind", sa.String(32)),
        create_column("x1", sa.Float()),
        create_column("y1", sa.Float()),
        create_column("x2", sa.Float()),
        create_column("y2", sa.Float()),
        create_column("thickness_cm", sa.Float()),
        create_column("height_cm", sa.Float()),
        create_column("color_left", sa.String()),
        create_column("color_right", sa.String()),
        sa.Column("locked_length", JSONB()),
    )
    create_content_table(
        "openings",
        create_column("updated_at", sa.BigInteger()),
        create_column("wall_id", sa.String()),
        create_column("type", sa.String(32)),
        create_column("style", sa.String(32)),
        create_column("offset_cm", sa.Float()),
        create_column("width_cm", sa.Float()),
        create_column("height_cm", sa.Float()),
        create_column("sill_cm", sa.Float()),
        create_column("hinge_side", sa.String(32)),
        create_column("swing_direction", sa.String(32)),
        sa.ForeignKeyConstraint(
            ["plan_id", "wall_id"],
            ["walls.plan_id", "walls.id"],
            deferrable=True,
            initially="DEFERRED",
        ),
    )
    op.create_index("ix_openings_plan_id_wall_id", "openings", ["plan_id", "wall_id"])
    create_content_table(
        "rooms",
        create_column("updated_at", sa.BigInteger()),
        create_column("kind", sa.String(32)),
        create_column("is_enclosed", sa.Boolean()),
        create_column("polygon", JSONB()),
        sa.Column("label", sa.String()),
        create_column("floor_color", sa.String()),
        create_column("floor_material", sa.String(32)),
    )


def downgrade() -> None:
    for name in ("rooms", "openings", "walls", "tombstones", "plan_writers", "plans"):
        op.drop_table(name)
