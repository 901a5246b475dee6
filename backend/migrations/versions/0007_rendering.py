"""Create render threads and renderings."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import JSONB

revision = "0007"
down_revision = "0006"


def upgrade() -> None:
    user_foreign_key = sa.ForeignKey("users.id", ondelete="CASCADE")
    op.create_table(
        "render_threads",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("user_id", sa.Uuid(), user_foreign_key, nullable=False, index=True),
        sa.Column("plan_id", sa.Uuid(), nullable=False),
        sa.Column("plan_name", sa.String(), nullable=False),
    )
    thread_foreign_key = sa.ForeignKey("render_threads.id", ondelete="CASCADE")
    op.create_table(
        "renderings",
        sa.Column(
            "id", sa.Uuid(), sa.ForeignKey("ai_jobs.id", ondelete="CASCADE"), primary_key=True
        ),
        sa.Column("thread_id", sa.Uuid(), thread_foreign_key, nullable=False, index=True),
        sa.Column("title", sa.String(), nullable=False),
        sa.Column("prompt", sa.String(), nullable=False),
        sa.Column("requested_view", JSONB(), nullable=False),
        sa.Column("answer", JSONB(), nullable=False),
        sa.Column("state", JSONB(), nullable=False),
        sa.Column("suggestions", JSONB(), nullable=False),
        sa.Column("image_key", sa.String()),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
    )


def downgrade() -> None:
    for name in ("renderings", "render_threads"):
        op.drop_table(name)
