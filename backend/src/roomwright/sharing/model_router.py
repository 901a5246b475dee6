"""The catalogue's model route. It is here because a plan can grant access to a model."""

from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Query, Request, Response

from roomwright.catalog.assets.keys import GLB_CONTENT_TYPE
from roomwright.catalog.assets.responses import AppCatalogAssets, create_asset_response
from roomwright.catalog.assets.router import RequestedModel
from roomwright.catalog.rate_limits import CATALOG_ASSET_LIMIT
from roomwright.dependencies import SHORT_SESSION_CONCURRENCY, open_short_session
from roomwright.plans.visitors import CurrentVisitor
from roomwright.sharing.model_access import check_model_access

router = APIRouter(dependencies=[CATALOG_ASSET_LIMIT])


def admit_download(
    request: Request,
    visitor: CurrentVisitor,
    source: RequestedModel,
    plan_id: Annotated[UUID | None, Query(alias="planId")] = None,
) -> None:
    with open_short_session(request) as session:
        check_model_access(session, visitor, source, plan_id)


@router.get(
    "/catalog/models/{model_key}",
    response_class=Response,
    dependencies=[Depends(admit_download, max_concurrency=SHORT_SESSION_CONCURRENCY)],
)
async def get_model(assets: AppCatalogAssets, source: RequestedModel) -> Response:
    """Return a GLB. A paid product's needs the full catalogue, or access to a plan that has it."""
    content = await assets.load_glb(source)
    return create_asset_response(content, GLB_CONTENT_TYPE, is_public=source.is_free)
