"""Assembles the API."""

import asyncio
import gc
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from importlib.metadata import version
from typing import Any

from fastapi import FastAPI
from pydantic.alias_generators import to_camel

from roomwright import health, limits
from roomwright.accounts.router import router as accounts_router
from roomwright.ai.router import router as jobs_router
from roomwright.ar.router import router as ar_router
from roomwright.billing.router import router as billing_router
from roomwright.catalog.assets.service import CatalogAssets
from roomwright.catalog.router import router as catalog_router
from roomwright.database import create_database_engine
from roomwright.error_handlers import add_error_handlers
from roomwright.errors import ErrorResponse
from roomwright.json_limit import JsonLimitMiddleware
from roomwright.log_redaction import install_log_redaction
from roomwright.media.router import router as media_router
from roomwright.photo_3d.router import router as objects_router
from roomwright.plans.events import PlanEventBus
from roomwright.plans.router import router as plans_router
from roomwright.rate_limits import RateLimiter
from roomwright.redis_client import create_async_redis_client, create_redis_client
from roomwright.rendering.router import router as rendering_router
from roomwright.services import Services
from roomwright.settings import Settings
from roomwright.sharing.live.schemas import create_message_schemas
from roomwright.sharing.router import router as sharing_router

ROUTERS = (
    health.router,
    accounts_router,
    plans_router,
    sharing_router,
    billing_router,
    media_router,
    jobs_router,
    rendering_router,
    objects_router,
    catalog_router,
    ar_router,
)


@asynccontextmanager
async def manage_lifespan(app: FastAPI) -> AsyncIterator[None]:
    # Keeps the objects created at import out of full collections, which would stall a request.
    gc.freeze()
    warm_up = asyncio.create_task(app.state.catalog_assets.warm_up())
    yield
    warm_up.cancel()
    gc.unfreeze()
    app.state.catalog_assets.close()
    app.state.engine.dispose()
    app.state.redis.close()
    await app.state.async_redis.aclose()


def create_api() -> FastAPI:
    """Return the routes and error handlers, without settings or connections."""
    app = FastAPI(
        title="Roomwright API",
        version=version("roomwright"),
        lifespan=manage_lifespan,
        separate_input_output_schemas=False,
        generate_unique_id_function=lambda route: to_camel(route.name),
        responses={"default": {"model": ErrorResponse, "description": "Error"}},
        # The documentation page loads its scripts from a third party.
        docs=None,
    )
    add_error_handlers(app)
    app.add_middleware(JsonLimitMiddleware)
    for router in ROUTERS:
        app.include_router(router, max_body_size=limits.MAX_BODY_BYTES)
    return app


def create_app(settings: Settings, services: Services) -> FastAPI:
    install_log_redaction()
    app = create_api()
    app.state.settings = settings
    app.state.services = services
    app.state.engine = create_database_engine(settings.database_url)
    app.state.redis = create_redis_client(settings.redis_url)
    app.state.async_redis = create_async_redis_client(settings.redis_url)
    app.state.plan_event_bus = PlanEventBus(app.state.async_redis, settings.redis_key_prefix)
    app.state.catalog_assets = CatalogAssets(services.media_storage, settings.asset_process_count)
    app.state.rate_limiter = RateLimiter(app.state.redis, settings.redis_key_prefix)
    return app


def create_openapi_document() -> dict[str, Any]:
    document = create_api().openapi()
    components = document["components"]
    components["schemas"] = dict(sorted((create_message_schemas() | components["schemas"]).items()))
    document["info"]["x-limits"] = {
        to_camel(name.lower()): value for name, value in vars(limits).items() if name.isupper()
    }
    return document
