"""Deletes the files of deleted objects that no plan places."""

from sqlmodel import Session, col, delete, exists, func, select

from roomwright.catalog.assets.service import list_asset_keys
from roomwright.catalog.assets.sources import require_model_source
from roomwright.catalog.models import CatalogModel, CatalogProduct
from roomwright.media.storage import MediaStorage
from roomwright.photo_3d.products import ANONYMOUS_NAME
from roomwright.plans.models import ItemRow, Plan
from roomwright.plans.roles import get_retention_cutoff

IS_PRIVATE = col(CatalogProduct.is_private)
HAS_NO_OWNER = col(CatalogProduct.owner_id).is_(None)
HAS_MODEL = exists().where(col(CatalogModel.product_id) == CatalogProduct.id)
IS_PLACED = exists().where(col(ItemRow.product_id) == CatalogProduct.id)


def purge_objects(session: Session, storage: MediaStorage) -> None:
    """Keep a nameless product while an undo or a queued edit can name it: the app draws a box."""
    # The delay keeps the model of an item that was placed offline.
    is_expired = HAS_NO_OWNER | (col(CatalogProduct.deleted_at) <= get_retention_cutoff())
    query = select(CatalogProduct).where(IS_PRIVATE, is_expired, HAS_MODEL, ~IS_PLACED).limit(1)
    # A save that is adding an item holds a lock on its product, which is then skipped.
    while product := session.exec(query.with_for_update(skip_locked=True)).first():
        for key in list_asset_keys(require_model_source(session, product.id, [product.id])):
            storage.delete_object(key)
        session.exec(delete(CatalogModel).where(col(CatalogModel.key) == product.id))
        product.name = ANONYMOUS_NAME
        session.commit()

    was_placed = col(CatalogProduct.id).in_(select(func.unnest(Plan.unlocked_product_ids)))
    session.exec(delete(CatalogProduct).where(IS_PRIVATE, HAS_NO_OWNER, ~HAS_MODEL, ~was_placed))
