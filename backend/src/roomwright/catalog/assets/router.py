"""Asset routes. Each ends its transaction before it waits for a build."""

import asyncio
from typing import Annotated

from fastapi import APIRouter, Depends, Query, Request, Response

from roomwright.catalog.assets import keys
from roomwright.catalog.assets.responses import (
    AppCatalogAssets,
    create_asset_response,
    run_until_disconnect,
)
from roomwright.catalog.assets.service import CatalogAssets
from roomwright.catalog.assets.sources import ModelSource, load_model_sources, require_model_source
from roomwright.catalog.products import load_products
from roomwright.catalog.schemas import Product, ProductEntry, ProductLookupRequest, ProductSymbol
from roomwright.dependencies import SHORT_SESSION_CONCURRENCY, open_short_session
from roomwright.schemas import Slug

router = APIRouter()

ThumbnailColor = Annotated[str | None, Query(pattern=r"^[0-9A-Fa-f]{6}$")]
ProductSources = list[tuple[Product, list[ModelSource]]]


def get_model_source(request: Request, model_key: Slug) -> ModelSource:
    with open_short_session(request) as session:
        return require_model_source(session, model_key)


RequestedModel = Annotated[
    ModelSource, Depends(get_model_source, max_concurrency=SHORT_SESSION_CONCURRENCY)
]


def get_product_sources(request: Request, body: ProductLookupRequest) -> ProductSources:
    with open_short_session(request) as session:
        products = load_products(session, body.ids).values()
        sources = load_model_sources(
            session, [key for product in products for key in product.model_keys]
        )
    return [(product, [sources[key] for key in product.model_keys]) for product in products]


@router.post("/products/lookup")
async def look_up_products(
    assets: AppCatalogAssets,
    product_sources: Annotated[
        ProductSources, Depends(get_product_sources, max_concurrency=SHORT_SESSION_CONCURRENCY)
    ],
) -> list[ProductEntry]:
    """Return the products that exist, listed or not, each with the symbols of its models."""
    return await asyncio.gather(*(_create_entry(assets, *entry) for entry in product_sources))


@router.get("/symbols/{model_key}", response_model=ProductSymbol)
async def get_symbol(assets: AppCatalogAssets, source: RequestedModel) -> Response:
    content = await assets.load_symbol(source)
    return create_asset_response(content, keys.SYMBOL_CONTENT_TYPE, is_public=True)


@router.get("/thumbnails/{model_key}", response_class=Response)
async def get_thumbnail(
    request: Request,
    assets: AppCatalogAssets,
    source: RequestedModel,
    color: ThumbnailColor = None,
) -> Response:
    """Return a WebP picture in the swatch nearest to `color`, or in the product's default."""
    content = await run_until_disconnect(request, assets.load_thumbnail(source, color))
    return create_asset_response(content, keys.THUMBNAIL_CONTENT_TYPE, is_public=True)


async def _create_entry(
    assets: CatalogAssets, product: Product, sources: list[ModelSource]
) -> ProductEntry:
    return ProductEntry(product=product, symbols=await assets.load_symbols(sources))
