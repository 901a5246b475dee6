"""Reads and writes product rows."""

from collections.abc import Collection, Iterable, Mapping, Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import String, any_, bindparam, select, text
from sqlalchemy.dialects.postgresql import ARRAY, insert
from sqlmodel import Session, SQLModel

from roomwright.catalog.models import CatalogModel, CatalogProduct, CatalogWord
from roomwright.catalog.schemas import Product

# Products are accessed through tables rather than ORM objects: there are thousands of them.
PRODUCTS = SQLModel.metadata.tables[CatalogProduct.__tablename__]
MODELS = SQLModel.metadata.tables[CatalogModel.__tablename__]
WORDS = SQLModel.metadata.tables[CatalogWord.__tablename__]

# A query finds a private product only if its caller names it in `private_ids`.
IS_VISIBLE = ~PRODUCTS.c.is_private | (
    PRODUCTS.c.id == any_(bindparam("private_ids", type_=ARRAY(String)))
)
PRODUCTS_BY_ID_QUERY = select(*(PRODUCTS.c[name] for name in Product.model_fields)).where(
    PRODUCTS.c.id == any_(bindparam("ids", type_=ARRAY(String))), IS_VISIBLE
)
INSERT_WORDS_STATEMENT = text(
    """
    INSERT INTO catalog_words
    SELECT DISTINCT word
    FROM catalog_products, unnest(tsvector_to_array(to_tsvector('simple', search_text))) AS word
    WHERE is_listed
    """
)


def load_products(
    session: Session, ids: Collection[str], private_ids: Collection[str] = ()
) -> dict[str, Product]:
    """Return the products with `ids` that exist, listed or not, in the order of `ids`."""
    parameters = {"ids": list(ids), "private_ids": list(private_ids)}
    rows = session.connection().execute(PRODUCTS_BY_ID_QUERY, parameters).mappings()
    products = {row["id"]: Product.model_validate(dict(row)) for row in rows}
    return {product_id: products[product_id] for product_id in ids if product_id in products}


def load_private_owner_ids(session: Session, ids: Collection[str]) -> dict[str, UUID | None]:
    """Return the owner of each private product among `ids`: None if the account is deleted."""
    query = select(PRODUCTS.c.id, PRODUCTS.c.owner_id).where(
        PRODUCTS.c.id.in_(ids), PRODUCTS.c.is_private
    )
    return {row.id: row.owner_id for row in session.connection().execute(query)}


def upsert_products(session: Session, rows: Sequence[Mapping[str, Any]]) -> None:
    """Write `CatalogProduct` rows, which all have the same keys, without `search_vector`."""
    if rows:
        statement = insert(PRODUCTS)
        new_values = {name: statement.excluded[name] for name in rows[0] if name != "id"}
        session.connection().execute(
            statement.on_conflict_do_update(constraint=PRODUCTS.primary_key, set_=new_values), rows
        )


def insert_models(session: Session, rows: Iterable[Mapping[str, Any]]) -> None:
    """Write the `CatalogModel` rows that do not exist yet."""
    if new_rows := list(rows):
        session.connection().execute(insert(MODELS).on_conflict_do_nothing(), new_rows)


def refresh_search_index(session: Session) -> None:
    """Rebuild the word list and the planner's statistics after products have changed."""
    connection = session.connection()
    connection.execute(WORDS.delete())
    connection.execute(INSERT_WORDS_STATEMENT)
    connection.execute(text("ANALYZE catalog_products, catalog_words"))
