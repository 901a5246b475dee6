"""Tables of the catalogue."""

from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import Column, Computed, Index, String
from sqlalchemy.dialects.postgresql import ARRAY, JSONB, TSVECTOR
from sqlmodel import Field, SQLModel

from roomwright.catalog.schemas import ProductMount, ProductRole
from roomwright.database import create_enum_type


class CatalogProduct(SQLModel, table=True):
    """A product is unlisted rather than deleted: a plan or a queued edit can reference it."""

    __tablename__ = "catalog_products"
    __table_args__ = (
        Index("ix_catalog_products_search_vector", "search_vector", postgresql_using="gin"),
    )

    id: str = Field(primary_key=True)
    # The digest of the definitions that seeded the product. None for an imported one.
    seed_digest: str | None = None
    is_listed: bool = True
    # A user's object. It is never listed, and it outlasts its owner's account.
    is_private: bool = False
    owner_id: UUID | None = Field(
        default=None, foreign_key="users.id", ondelete="SET NULL", index=True
    )
    # When a private product left its owner's objects.
    deleted_at: datetime | None = None
    # Lists are in ascending order, which alternates between categories and constructions.
    display_order: int = Field(index=True)

    name: str
    brand_id: str | None = None
    brand: str | None = None
    category: str = Field(index=True)
    category_name: str
    room_tags: list[str] = Field(sa_type=ARRAY(String))
    width_cm: float
    depth_cm: float
    height_cm: float
    resizable: bool
    colors: list[str] = Field(sa_type=ARRAY(String))
    # `ProductVariant` objects.
    variants: list[dict[str, Any]] = Field(default_factory=list, sa_type=JSONB)
    model_key: str
    free_tier: bool
    mount: ProductMount = Field(sa_type=create_enum_type(ProductMount))
    elevation_cm: float
    role: ProductRole = Field(sa_type=create_enum_type(ProductRole))
    # A `ProductCredit` object.
    credit: dict[str, Any] | None = Field(default=None, sa_type=JSONB(none_as_null=True))

    styles: list[str] = Field(default_factory=list, sa_type=ARRAY(String))
    materials: list[str] = Field(default_factory=list, sa_type=ARRAY(String))
    seat_count: int | None = None
    # The share of the category's products that are smaller, from 0 to 1.
    size_percentile: float = 0.5
    # The name and every other word under which full-text search finds the product.
    search_text: str
    search_vector: str | None = Field(
        default=None,
        sa_column=Column(TSVECTOR, Computed("to_tsvector('english', search_text)", persisted=True)),
    )


class CatalogModel(SQLModel, table=True):
    """A model of a product. Superseded rows stay, since devices cache their keys."""

    __tablename__ = "catalog_models"

    key: str = Field(primary_key=True)
    product_id: str = Field(foreign_key="catalog_products.id", primary_key=True)
    # None for an imported or private model, whose GLB is already in media storage.
    family: str | None = None
    parameters: dict[str, Any] = Field(default_factory=dict, sa_type=JSONB)


class CatalogWord(SQLModel, table=True):
    """A word of a listed product's `search_text`, to which a misspelt word is corrected."""

    __tablename__ = "catalog_words"
    __table_args__ = (
        Index(
            "ix_catalog_words_trigrams",
            "word",
            postgresql_using="gin",
            postgresql_ops={"word": "gin_trgm_ops"},
        ),
    )

    word: str = Field(primary_key=True)
