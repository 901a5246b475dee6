"""Create purchases, entitlements and the credit ledger."""

from uuid import UUID

import sqlalchemy as sa
from alembic import op

revision = "0003"
down_revision = "0002"


def create_user_id_column() -> sa.Column[UUID]:
    foreign_key = sa.ForeignKey("users.id", ondelete="CASCADE")
    return sa.Column("user_id", sa.Uuid(), foreign_key, nullable=False, index=True)


def upgrade() -> None:
    op.create_table(
        "purchases",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("user_id", sa.Uuid(), sa.ForeignKey("users.id", ondelete="SET NULL"), index=True),
        sa.Column("store", sa.String(32), nullable=False),
        sa.Column("transaction_id", sa.String(), nullable=False),
        sa.Column("purchase_key", sa.String(), nullable=False, index=True),
        sa.Column("product_id", sa.String(), nullable=False),
        sa.Column("quantity", sa.Integer(), nullable=False),
        sa.Column("is_revoked", sa.Boolean(), nullable=False),
        sa.Column("reported_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("next_verification_at", sa.DateTime(timezone=True), index=True),
        sa.UniqueConstraint("store", "transaction_id"),
    )
    op.create_table(
        "entitlements",
        sa.Column("id", sa.Uuid(), primary_key=True),
        create_user_id_column(),
        sa.Column("purchase_id", sa.Uuid(), sa.ForeignKey("purchases.id"), unique=True),
        sa.Column("tier", sa.String(32), nullable=False),
        sa.Column("source", sa.String(32), nullable=False),
        sa.Column("period_start", sa.DateTime(timezone=True), nullable=False),
        sa.Column("period_end", sa.DateTime(timezone=True), nullable=False, index=True),
        sa.Column("replaced_at", sa.DateTime(timezone=True)),
        sa.Column("is_revoked", sa.Boolean(), nullable=False),
        sa.Column("will_renew", sa.Boolean(), nullable=False),
        sa.Column("renewal_reported_at", sa.DateTime(timezone=True)),
        sa.Column("credit_period_id", sa.Uuid(), nullable=False),
    )
    op.create_table(
        "credit_ledger",
        sa.Column("id", sa.BigInteger(), primary_key=True),
        create_user_id_column(),
        sa.Column("delta", sa.Integer(), nullable=False),
        sa.Column("reason", sa.String(32), nullable=False),
        sa.Column("credit_type", sa.String(32), nullable=False),
        sa.Column("credit_period_id", sa.Uuid()),
        sa.Column("purchase_id", sa.Uuid(), sa.ForeignKey("purchases.id")),
        sa.Column("job_id", sa.Uuid()),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.UniqueConstraint("job_id", "reason"),
        sa.CheckConstraint(
            "(credit_type = 'monthly') = (credit_period_id IS NOT NULL)",
            name="ck_credit_ledger_period",
        ),
    )


def downgrade() -> None:
    for name in ("credit_ledger", "entitlements", "purchases"):
        op.drop_table(name)
