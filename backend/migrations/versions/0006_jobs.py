"""Create media and AI jobs."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import JSONB

revision = "0006"
down_revision = "0005"


def upgrade() -> None:
    op.create_table(
        "media",
        sa.Column("key", sa.String(), primary_key=True),
        sa.Column(
            "owner_id", sa.Uuid(), sa.ForeignKey("users.id", ondelete="SET NULL"), index=True
        ),
        sa.Column("purpose", sa.String(32), nullable=False),
        sa.Column("plan_id", sa.Uuid(), index=True),
        sa.Column("content_type", sa.String()),
        sa.Column("width_px", sa.Integer()),
        sa.Column("height_px", sa.Integer()),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("writable_until", sa.DateTime(timezone=True), index=True),
        sa.Column("expires_at", sa.DateTime(timezone=True), index=True),
    )
    user_foreign_key = sa.ForeignKey("users.id", ondelete="CASCADE")
    op.create_table(
        "ai_jobs",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("user_id", sa.Uuid(), user_foreign_key, nullable=False, index=True),
        sa.Column("kind", sa.String(32), nullable=False),
        sa.Column("queue", sa.String(32), nullable=False),
        sa.Column("status", sa.String(32), nullable=False),
        sa.Column("stage", sa.String()),
        sa.Column("progress", sa.Float(), nullable=False),
        sa.Column("payload_key", sa.String(), nullable=False),
        sa.Column("preview_key", sa.String()),
        sa.Column("result", JSONB()),
        sa.Column("error_code", sa.String(32)),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deadline", sa.DateTime(timezone=True), nullable=False),
        sa.Column("finished_at", sa.DateTime(timezone=True)),
        sa.Column("acknowledged_at", sa.DateTime(timezone=True)),
    )
    op.create_index(
        "ix_ai_jobs_unfinished",
        "ai_jobs",
        ["deadline"],
        postgresql_where=sa.text("finished_at IS NULL"),
    )


def downgrade() -> None:
    for name in ("ai_jobs", "media"):
        op.drop_table(name)
