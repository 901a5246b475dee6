"""Create the catalogue and the items of plans."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import ARRAY, JSONB, TSVECTOR

revision = "0004"
down_revision = "0003"


def create_product_table() -> None:
    op.create_table(
        "catalog_products",
        sa.Column("id", sa.String(), primary_key=True),
        sa.Column("seed_digest", sa.String()),
        sa.Column("is_listed", sa.Boolean(), nullable=False),
        sa.Column("display_order", sa.Integer(), nullable=False, index=True),
        sa.Column("name", sa.String(), nullable=False),
        sa.Column("brand_id", sa.String()),
        sa.Column("brand", sa.String()),
        sa.Column("category", sa.String(), nullable=False, index=True),
        sa.Column("category_name", sa.String(), nullable=False),
        sa.Column("room_tags", ARRAY(sa.String()), nullable=False),
        sa.Column("width_cm", sa.Float(), nullable=False),
        sa.Column("depth_cm", sa.Float(), nullable=False),
        sa.Column("height_cm", sa.Float(), nullable=False),
        sa.Column("resizable", sa.Boolean(), nullable=False),
        sa.Column("colors", ARRAY(sa.String()), nullable=False),
        sa.Column("variants", JSONB(), nullable=False),
        sa.Column("model_key", sa.String(), nullable=False),
        sa.Column("free_tier", sa.Boolean(), nullable=False),
        sa.Column("mount", sa.String(32), nullable=False),
        sa.Column("elevation_cm", sa.Float(), nullable=False),
        sa.Column("role", sa.String(32), nullable=False),
        sa.Column("credit", JSONB()),
        sa.Column("styles", ARRAY(sa.String()), nullable=False),
        sa.Column("materials", ARRAY(sa.String()), nullable=False),
        sa.Column("seat_count", sa.Integer()),
        sa.Column("size_percentile", sa.Float(), nullable=False),
        sa.Column("search_text", sa.String(), nullable=False),
        sa.Column(
            "search_vector",
            TSVECTOR(),
            sa.Computed("to_tsvector('english', search_text)", persisted=True),
        ),
        sa.Index("ix_catalog_products_search_vector", "search_vector", postgresql_using="gin"),
    )


def create_item_table() -> None:
    op.create_table(
        "items",
        sa.Column(
            "plan_id", sa.Uuid(), sa.ForeignKey("plans.id", ondelete="CASCADE"), primary_key=True
        ),
        sa.Column("id", sa.String(), primary_key=True),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("updated_at", sa.BigInteger(), nullable=False),
        sa.Column("product_id", sa.String(), sa.ForeignKey("catalog_products.id"), nullable=False),
        sa.Column("variant", sa.String()),
        sa.Column("x", sa.Float(), nullable=False),
        sa.Column("y", sa.Float(), nullable=False),
        sa.Column("rotation_deg", sa.Float(), nullable=False),
        sa.Column("width_cm", sa.Float(), nullable=False),
        sa.Column("depth_cm", sa.Float(), nullable=False),
        sa.Column("height_cm", sa.Float(), nullable=False),
        sa.Column("elevation_cm", sa.Float(), nullable=False),
        sa.Column("color", sa.String(), nullable=False),
        sa.Column("locked", sa.Boolean(), nullable=False),
        sa.Index("ix_items_plan_id_version", "plan_id", "version"),
    )


def upgrade() -> None:
    op.execute("CREATE EXTENSION IF NOT EXISTS pg_trgm")
    create_product_table()
    op.create_table(
        "catalog_models",
        sa.Column("key", sa.String(), primary_key=True),
        sa.Column(
            "product_id", sa.String(), sa.ForeignKey("catalog_products.id"), primary_key=True
        ),
        sa.Column("family", sa.String()),
        sa.Column("parameters", JSONB(), nullable=False),
    )
    op.create_table(
        "catalog_words",
        sa.Column("word", sa.String(), primary_key=True),
        sa.Index(
            "ix_catalog_words_trigrams",
            "word",
            postgresql_using="gin",
            postgresql_ops={"word": "gin_trgm_ops"},
        ),
    )
    create_item_table()
    op.add_column(
        "plans", sa.Column("item_count", sa.Integer(), nullable=False, server_default="0")
    )
    op.add_column(
        "plans",
        sa.Column("unlocked_product_ids", ARRAY(sa.String()), nullable=False, server_default="{}"),
    )


def downgrade() -> None:
    op.drop_column("plans", "unlocked_product_ids")
    op.drop_column("plans", "item_count")
    for table_name in ("items", "catalog_words", "catalog_models", "catalog_products"):
        op.drop_table(table_name)
