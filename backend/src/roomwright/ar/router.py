from collections.abc import Callable
from functools import partial
from typing import Annotated

from fastapi import APIRouter, Depends, Request, Response
from fastapi.responses import HTMLResponse

from roomwright.accounts.dependencies import CurrentUser
from roomwright.ar import builders, links, pages
from roomwright.ar.schemas import Appearance, ArLinks, ArLinksRequest
from roomwright.ar.tokens import ArClaims, decode_ar_token
from roomwright.billing.dependencies import CurrentCapabilities
from roomwright.catalog.assets.builders import ModelInput
from roomwright.catalog.assets.keys import GLB_CONTENT_TYPE
from roomwright.catalog.assets.responses import AppCatalogAssets
from roomwright.catalog.assets.service import CatalogAssets
from roomwright.catalog.assets.sources import ModelSource, require_model_source
from roomwright.dependencies import (
    SHORT_SESSION_CONCURRENCY,
    AppSettings,
    DatabaseSession,
    open_short_session,
)
from roomwright.errors import ApiError
from roomwright.rate_limits import AppRateLimiter
from roomwright.sharing.object_access import find_visible_object_ids

USDZ_CONTENT_TYPE = "model/vnd.usdz+zip"
# Each download costs a build. A viewer fetches the file again whenever it is reopened.
DOWNLOAD_LIMIT_PER_LINK = "20/15 minutes"

router = APIRouter(prefix="/ar", tags=["ar"])


async def get_claims(settings: AppSettings, token: str) -> ArClaims:
    return decode_ar_token(settings, token)


Claims = Annotated[ArClaims, Depends(get_claims)]


def admit_download(request: Request, limiter: AppRateLimiter, claims: Claims) -> ModelSource:
    limiter.count_attempt("AR download", claims.link_id, DOWNLOAD_LIMIT_PER_LINK)
    with open_short_session(request) as session:
        private_ids = find_visible_object_ids(session, [claims.model_key], claims.user_id)
        return require_model_source(session, claims.model_key, private_ids)


Source = Annotated[ModelSource, Depends(admit_download, max_concurrency=SHORT_SESSION_CONCURRENCY)]


async def build_file(
    assets: CatalogAssets,
    source: ModelSource,
    appearance: Appearance,
    build: Callable[[ModelInput, Appearance], bytes],
) -> bytes:
    """Build on every request: sizes and colours vary freely, so a stored file is rarely reused."""
    model_input = await assets.load_model_input(source)
    return await assets.geometry.build_uncached(
        f"an AR file of model {source.key}", partial(build, model_input, appearance)
    )


@router.post("/links")
def create_ar_links(
    session: DatabaseSession,
    settings: AppSettings,
    limiter: AppRateLimiter,
    user: CurrentUser,
    capabilities: CurrentCapabilities,
    body: ArLinksRequest,
) -> ArLinks:
    """Return short-lived URLs that show the piece in the phone's own AR viewer."""
    claims = links.authorize_piece(session, capabilities, body, user)
    limiter.count_attempt("AR link", str(user.id), settings.ar_link_limit_per_account)
    return links.create_links(settings, claims)


@router.get("/{token}/model.glb", response_class=Response)
async def get_ar_glb(assets: AppCatalogAssets, claims: Claims, source: Source) -> Response:
    content = await build_file(assets, source, claims.appearance, builders.build_glb)
    return Response(content, media_type=GLB_CONTENT_TYPE)


@router.get("/{token}/model.usdz", response_class=Response)
async def get_ar_usdz(assets: AppCatalogAssets, claims: Claims, source: Source) -> Response:
    content = await build_file(assets, source, claims.appearance, builders.build_usdz)
    return Response(content, media_type=USDZ_CONTENT_TYPE)


@router.get("/{token}/view", response_class=HTMLResponse)
def get_quick_look_page(settings: AppSettings, token: str) -> HTMLResponse:
    try:
        return pages.create_quick_look_page(decode_ar_token(settings, token))
    except ApiError:
        return pages.create_expired_page()
