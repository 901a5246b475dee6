"""Builds the assets of every listed product ahead of a deployment."""

import asyncio
from collections.abc import Callable, Sequence

from sqlalchemy import select
from sqlmodel import Session

from roomwright.catalog.assets import keys
from roomwright.catalog.assets.service import CatalogAssets, choose_thumbnail_color
from roomwright.catalog.assets.sources import ModelSource, load_model_sources
from roomwright.catalog.products import PRODUCTS, load_products
from roomwright.errors import ApiError
from roomwright.media.storage import MediaStorage


def list_current_sources(session: Session, category: str | None) -> list[ModelSource]:
    query = select(PRODUCTS.c.id).where(PRODUCTS.c.is_listed)
    if category is not None:
        query = query.where(PRODUCTS.c.category == category)
    products = load_products(session, session.connection().execute(query).scalars().all())
    model_keys = [key for product in products.values() for key in product.model_keys]
    return list(load_model_sources(session, model_keys).values())


async def build_assets(
    storage: MediaStorage,
    sources: Sequence[ModelSource],
    process_count: int,
    on_model_done: Callable[[], object],
) -> list[str]:
    """Build each missing GLB, symbol and default thumbnail. Return the errors."""
    assets = CatalogAssets(storage, process_count)
    remaining = iter(sources)
    errors: list[str] = []

    async def build_remaining() -> None:
        for source in remaining:
            try:
                if not await asyncio.to_thread(_has_all_assets, storage, source):
                    await assets.load_glb(source)
                    await assets.load_symbol(source)
                    await assets.load_thumbnail(source, None)
            except ApiError as error:
                errors.append(error.message)
            on_model_done()

    try:
        # Twice the processes, so that none is idle while a result is uploaded.
        await asyncio.gather(*(build_remaining() for _ in range(2 * process_count)))
    finally:
        assets.close()
    return errors


def _has_all_assets(storage: MediaStorage, source: ModelSource) -> bool:
    asset_keys = (
        keys.get_glb_key(source.key),
        keys.get_symbol_key(source.key),
        keys.get_thumbnail_key(source.key, choose_thumbnail_color(source, None)),
    )
    return all(map(storage.has_object, asset_keys))
