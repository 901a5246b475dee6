"""Turns assets into HTTP responses."""

import asyncio
from collections.abc import Coroutine
from typing import Annotated, Any, TypeVar, cast

from fastapi import Depends, Request, Response

from roomwright.catalog.assets.service import CatalogAssets
from roomwright.errors import ApiError, ErrorCode

ResultT = TypeVar("ResultT")
# A model key is a content hash, so the bytes at a URL never change.
IMMUTABLE_CACHE_CONTROL = "max-age=31536000, immutable"


async def get_catalog_assets(request: Request) -> CatalogAssets:
    return cast(CatalogAssets, request.app.state.catalog_assets)


AppCatalogAssets = Annotated[CatalogAssets, Depends(get_catalog_assets)]


def create_asset_response(content: bytes, content_type: str, *, is_public: bool) -> Response:
    cache_control = f"{'public' if is_public else 'private'}, {IMMUTABLE_CACHE_CONTROL}"
    return Response(content, media_type=content_type, headers={"Cache-Control": cache_control})


async def run_until_disconnect(request: Request, work: Coroutine[Any, Any, ResultT]) -> ResultT:
    """Cancel `work` if the client leaves, as it does when a picture scrolls off the screen."""
    work_task = asyncio.create_task(work)
    disconnect_task = asyncio.create_task(_wait_for_disconnect(request))
    try:
        await asyncio.wait((work_task, disconnect_task), return_when=asyncio.FIRST_COMPLETED)
        if not work_task.done():
            raise ApiError(ErrorCode.SERVICE_UNAVAILABLE, "The client disconnected.")
        return work_task.result()
    finally:
        work_task.cancel()
        disconnect_task.cancel()


async def _wait_for_disconnect(request: Request) -> None:
    while (await request.receive())["type"] != "http.disconnect":
        pass
