"""Create share links and plan members, and add a plan's picture and last editor."""

from uuid import UUID

import sqlalchemy as sa
from alembic import op

revision = "0005"
down_revision = "0004"

WRITER_USER_CONSTRAINT = "plan_writers_user_id_fkey"


def replace_writer_user_constraint(*, nullable: bool, ondelete: str) -> None:
    op.drop_constraint(WRITER_USER_CONSTRAINT, "plan_writers")
    op.alter_column("plan_writers", "user_id", nullable=nullable)
    op.create_foreign_key(
        WRITER_USER_CONSTRAINT, "plan_writers", "users", ["user_id"], ["id"], ondelete=ondelete
    )


def create_reference(name: str, target: str, *, primary_key: bool = False) -> sa.Column[UUID]:
    foreign_key = sa.ForeignKey(target, ondelete="CASCADE")
    return sa.Column(name, sa.Uuid(), foreign_key, nullable=False, primary_key=primary_key)


def upgrade() -> None:
    op.add_column("plans", sa.Column("thumbnail_key", sa.String()))
    op.add_column("plans", sa.Column("floor_area_cm2", sa.Float()))
    op.add_column(
        "plans", sa.Column("metadata_version", sa.Integer(), nullable=False, server_default="0")
    )
    op.add_column(
        "plans",
        sa.Column("last_editor_id", sa.Uuid(), sa.ForeignKey("users.id", ondelete="SET NULL")),
    )
    op.create_index("ix_plans_last_editor_id", "plans", ["last_editor_id"])
    op.execute("UPDATE plans SET last_editor_id = owner_id")
    replace_writer_user_constraint(nullable=True, ondelete="SET NULL")

    op.create_table(
        "share_links",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("token", sa.String(), nullable=False, unique=True),
        create_reference("plan_id", "plans.id"),
        sa.Column("mode", sa.String(32), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("last_edit_at", sa.DateTime(timezone=True)),
        sa.Column("revoked_at", sa.DateTime(timezone=True)),
    )
    op.create_index("ix_share_links_plan_id", "share_links", ["plan_id"])
    op.create_table(
        "link_members",
        create_reference("link_id", "share_links.id", primary_key=True),
        create_reference("user_id", "users.id", primary_key=True),
    )
    op.create_index("ix_link_members_user_id", "link_members", ["user_id"])


def downgrade() -> None:
    op.drop_table("link_members")
    op.drop_table("share_links")
    op.execute("DELETE FROM plan_writers WHERE user_id IS NULL")
    replace_writer_user_constraint(nullable=False, ondelete="CASCADE")
    for name in ("last_editor_id", "metadata_version", "floor_area_cm2", "thumbnail_key"):
        op.drop_column("plans", name)
