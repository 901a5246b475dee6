"""Looks up what is needed to build a model and to decide who can download it."""

from collections.abc import Collection
from dataclasses import dataclass

from sqlalchemy import String, any_, bindparam, select
from sqlalchemy.dialects.postgresql import ARRAY
from sqlmodel import Session

from roomwright.catalog.families import ModelSpec
from roomwright.catalog.products import IS_VISIBLE, MODELS, PRODUCTS
from roomwright.errors import ApiError, ErrorCode

# Two products can share a model. The free one comes last, and so decides.
SOURCES_QUERY = (
    select(
        MODELS.c.key, MODELS.c.family, MODELS.c.parameters, PRODUCTS.c.free_tier, PRODUCTS.c.colors
    )
    .join_from(MODELS, PRODUCTS)
    .where(MODELS.c.key == any_(bindparam("keys", type_=ARRAY(String))), IS_VISIBLE)
    .order_by(PRODUCTS.c.free_tier, PRODUCTS.c.id)
)


@dataclass(frozen=True, kw_only=True)
class ModelSource:
    key: str
    # None for an imported or private model.
    spec: ModelSpec | None
    is_free: bool
    # The product's swatches, the default first.
    colors: tuple[str, ...]


def load_model_sources(
    session: Session, keys: Collection[str], private_ids: Collection[str] = ()
) -> dict[str, ModelSource]:
    """Return the models that exist. A private product's model has the product's id as its key."""
    parameters = {"keys": list(keys), "private_ids": list(private_ids)}
    return {
        row.key: ModelSource(
            key=row.key,
            spec=ModelSpec(row.family, row.parameters) if row.family else None,
            is_free=row.free_tier,
            colors=tuple(row.colors),
        )
        for row in session.connection().execute(SOURCES_QUERY, parameters)
    }


def require_model_source(
    session: Session, key: str, private_ids: Collection[str] = ()
) -> ModelSource:
    source = load_model_sources(session, [key], private_ids).get(key)
    if source is None:
        raise ApiError(ErrorCode.NOT_FOUND, f"Model {key} does not exist.")
    return source
