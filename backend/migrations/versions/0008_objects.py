"""Create users' objects and their private products."""

import sqlalchemy as sa
from alembic import op

revision = "0008"
down_revision = "0007"


def upgrade() -> None:
    for column in (
        sa.Column("is_private", sa.Boolean(), nullable=False, server_default=sa.false()),
        sa.Column("owner_id", sa.Uuid(), sa.ForeignKey("users.id", ondelete="SET NULL")),
        sa.Column("deleted_at", sa.DateTime(timezone=True)),
    ):
        op.add_column("catalog_products", column)
    op.create_index("ix_catalog_products_owner_id", "catalog_products", ["owner_id"])
    op.create_index("ix_items_product_id", "items", ["product_id"])
    user_foreign_key = sa.ForeignKey("users.id", ondelete="CASCADE")
    op.create_table(
        "user_objects",
        sa.Column(
            "id", sa.Uuid(), sa.ForeignKey("ai_jobs.id", ondelete="CASCADE"), primary_key=True
        ),
        sa.Column("owner_id", sa.Uuid(), user_foreign_key, nullable=False, index=True),
        sa.Column("name", sa.String(), nullable=False),
        sa.Column("photo_key", sa.String(), nullable=False),
        sa.Column("object_kind", sa.String(32), nullable=False),
        sa.Column("width_cm", sa.Float()),
    )


def downgrade() -> None:
    op.drop_table("user_objects")
    op.drop_index("ix_items_product_id", "items")
    for name in ("deleted_at", "owner_id", "is_private"):
        op.drop_column("catalog_products", name)
