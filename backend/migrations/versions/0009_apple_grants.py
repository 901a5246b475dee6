"""Create the Sign in with Apple grants."""

import sqlalchemy as sa
from alembic import op

revision = "0009"
down_revision = "0008"


def upgrade() -> None:
    user_foreign_key = sa.ForeignKey("users.id", ondelete="SET NULL")
    op.create_table(
        "apple_grants",
        sa.Column("subject", sa.String(), primary_key=True),
        sa.Column("user_id", sa.Uuid(), user_foreign_key, index=True),
        sa.Column("refresh_token", sa.String(), nullable=False),
    )


def downgrade() -> None:
    op.drop_table("apple_grants")
