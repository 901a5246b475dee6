"""The assets of a model: its GLB, its symbol and its thumbnails."""

import asyncio
import math
from collections.abc import Callable, Iterable
from contextlib import suppress
from functools import partial

from roomwright.catalog.assets import builders, keys
from roomwright.catalog.assets.cache import AssetCache
from roomwright.catalog.assets.process_pool import ProcessPool
from roomwright.catalog.assets.sources import ModelSource
from roomwright.catalog.schemas import ProductSymbol
from roomwright.catalog.taxonomy import COLORS
from roomwright.errors import ApiError, ErrorCode
from roomwright.media.storage import MediaStorage

NAMED_COLORS = tuple(color.hex for color in COLORS.values())
# Leaves the CPU to the first requests, and spares a process that is soon restarted.
WARM_UP_DELAY_SECONDS = 30


class CatalogAssets:
    def __init__(self, storage: MediaStorage, process_count: int) -> None:
        # Separate pools, so that a model never waits behind a screen of thumbnails.
        self.geometry = AssetCache(storage, ProcessPool(process_count))
        self.thumbnails = AssetCache(storage, ProcessPool(process_count))

    async def load_glb(self, source: ModelSource) -> bytes:
        key = keys.get_glb_key(source.key)
        return await self._load_asset(
            self.geometry, key, keys.GLB_CONTENT_TYPE, source, builders.build_glb
        )

    async def load_symbol(self, source: ModelSource) -> bytes:
        key = keys.get_symbol_key(source.key)
        return await self._load_asset(
            self.geometry, key, keys.SYMBOL_CONTENT_TYPE, source, builders.build_symbol
        )

    async def load_symbols(self, sources: Iterable[ModelSource]) -> dict[str, ProductSymbol]:
        symbols = {}
        for source in sources:
            # A retired product's generator can be gone, which must not fail the whole batch.
            with suppress(ApiError):
                content = await self.load_symbol(source)
                symbols[source.key] = ProductSymbol.model_validate_json(content)
        return symbols

    async def load_thumbnail(self, source: ModelSource, requested_color: str | None) -> bytes:
        color = choose_thumbnail_color(source, requested_color)
        key = keys.get_thumbnail_key(source.key, color)
        build = partial(builders.build_thumbnail, color=color)
        return await self._load_asset(
            self.thumbnails, key, keys.THUMBNAIL_CONTENT_TYPE, source, build
        )

    async def load_model_input(self, source: ModelSource) -> builders.ModelInput:
        model_input = source.spec or await self.geometry.read_cached(keys.get_glb_key(source.key))
        if model_input is None:
            raise ApiError(ErrorCode.NOT_FOUND, f"The file of model {source.key} is missing.")
        return model_input

    async def warm_up(self) -> None:
        """Start the workers, so that the first uncached asset does not wait for their imports."""
        await asyncio.sleep(WARM_UP_DELAY_SECONDS)
        await self.thumbnails.pool.warm_up(builders.load_renderer)
        await self.geometry.pool.warm_up(builders.load_generators)

    def close(self) -> None:
        self.geometry.pool.close()
        self.thumbnails.pool.close()

    async def _load_asset(
        self,
        cache: AssetCache,
        key: str,
        content_type: str,
        source: ModelSource,
        build: Callable[[builders.ModelInput], bytes],
    ) -> bytes:
        if content := await cache.read_cached(key):
            return content
        model_input = await self.load_model_input(source)
        return await cache.build_asset(key, content_type, partial(build, model_input))


def choose_thumbnail_color(source: ModelSource, requested_color: str | None) -> str:
    """Return the nearest swatch, which bounds the renders that a public URL can cause."""
    swatches = _list_swatches(source)
    if requested_color is None:
        return swatches[0]
    target = _decode_color(requested_color)
    return min(swatches, key=lambda swatch: math.dist(_decode_color(swatch), target))


def list_asset_keys(source: ModelSource) -> list[str]:
    """Return every storage key under which an asset of the model can be."""
    thumbnail_keys = (keys.get_thumbnail_key(source.key, color) for color in _list_swatches(source))
    return [keys.get_glb_key(source.key), keys.get_symbol_key(source.key), *thumbnail_keys]


def _list_swatches(source: ModelSource) -> tuple[str, ...]:
    return (*source.colors, *NAMED_COLORS)


def _decode_color(color: str) -> bytes:
    return bytes.fromhex(color.removeprefix("#"))
