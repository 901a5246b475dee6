"""The products and files of objects, for their owners and for the plans that place them."""

import asyncio
from dataclasses import dataclass
from typing import Annotated

from fastapi import APIRouter, Depends, Request, Response

from roomwright.catalog.assets import keys
from roomwright.catalog.assets.responses import AppCatalogAssets, run_until_disconnect
from roomwright.catalog.assets.router import ThumbnailColor
from roomwright.catalog.assets.service import CatalogAssets
from roomwright.catalog.assets.sources import ModelSource, load_model_sources
from roomwright.catalog.products import load_private_owner_ids, load_products
from roomwright.catalog.rate_limits import CATALOG_ASSET_LIMIT
from roomwright.catalog.schemas import Product, ProductLookupRequest
from roomwright.dependencies import SHORT_SESSION_CONCURRENCY, open_short_session
from roomwright.errors import ApiError, ErrorCode
from roomwright.photo_3d.schemas import ObjectEntry
from roomwright.plans.visitors import CurrentVisitor, identify_visitor
from roomwright.schemas import Slug
from roomwright.sharing.object_access import find_visible_object_ids

# Access can be revoked, so no cache may answer in the server's place.
UNCACHED_HEADERS = {"Cache-Control": "no-store"}

router = APIRouter(dependencies=[CATALOG_ASSET_LIMIT])


@dataclass(frozen=True)
class VisibleObject:
    product: Product
    # Empty once the model is purged.
    sources: list[ModelSource]
    is_own: bool


def get_visible_objects(
    request: Request, visitor: CurrentVisitor, body: ProductLookupRequest
) -> list[VisibleObject]:
    with open_short_session(request) as session:
        user_id = identify_visitor(session, visitor)
        ids = find_visible_object_ids(session, body.ids, user_id, visitor.link_token)
        sources = load_model_sources(session, ids, ids)
        owner_ids = load_private_owner_ids(session, ids)
        return [
            VisibleObject(
                product,
                sources=[sources[key]] if key in sources else [],
                is_own=user_id is not None and owner_ids.get(key) == user_id,
            )
            for key, product in load_products(session, ids, ids).items()
        ]


def get_visible_source(request: Request, visitor: CurrentVisitor, model_key: Slug) -> ModelSource:
    with open_short_session(request) as session:
        user_id = identify_visitor(session, visitor)
        ids = find_visible_object_ids(session, [model_key], user_id, visitor.link_token)
        # Only `ids`: a catalogue model has access rules of its own.
        source = load_model_sources(session, ids, ids).get(model_key)
    if source is None:
        raise ApiError(ErrorCode.NOT_FOUND, f"Model {model_key} does not exist.")
    return source


VisibleSource = Annotated[
    ModelSource, Depends(get_visible_source, max_concurrency=SHORT_SESSION_CONCURRENCY)
]


@router.post("/lookup")
async def look_up_objects(
    assets: AppCatalogAssets,
    objects: Annotated[
        list[VisibleObject], Depends(get_visible_objects, max_concurrency=SHORT_SESSION_CONCURRENCY)
    ],
) -> list[ObjectEntry]:
    """Return the products with `ids` that the caller can see, each with its symbol."""
    return await asyncio.gather(*(_create_entry(assets, entry) for entry in objects))


@router.get("/models/{model_key}", response_class=Response)
async def get_object_model(assets: AppCatalogAssets, source: VisibleSource) -> Response:
    content = await assets.load_glb(source)
    return Response(content, media_type=keys.GLB_CONTENT_TYPE, headers=UNCACHED_HEADERS)


@router.get("/thumbnails/{model_key}", response_class=Response)
async def get_object_thumbnail(
    request: Request, assets: AppCatalogAssets, source: VisibleSource, color: ThumbnailColor = None
) -> Response:
    content = await run_until_disconnect(request, assets.load_thumbnail(source, color))
    return Response(content, media_type=keys.THUMBNAIL_CONTENT_TYPE, headers=UNCACHED_HEADERS)


async def _create_entry(assets: CatalogAssets, entry: VisibleObject) -> ObjectEntry:
    symbols = await assets.load_symbols(entry.sources)
    return ObjectEntry(product=entry.product, symbols=symbols, is_own=entry.is_own)
