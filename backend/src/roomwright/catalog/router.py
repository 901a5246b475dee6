from typing import Annotated

from fastapi import APIRouter, Query

from roomwright.catalog import facets, service
from roomwright.catalog.assets.router import router as assets_router
from roomwright.catalog.rate_limits import CATALOG_ASSET_LIMIT, CATALOG_SEARCH_LIMIT
from roomwright.catalog.schemas import CatalogFacets, ProductPage, ProductQuery
from roomwright.dependencies import DatabaseSession

router = APIRouter(prefix="/catalog", tags=["catalog"])
router.include_router(assets_router, dependencies=[CATALOG_ASSET_LIMIT])


@router.get("/facets", dependencies=[CATALOG_SEARCH_LIMIT])
def get_catalog_facets(session: DatabaseSession) -> CatalogFacets:
    """List the rooms, categories and brands that have products."""
    return facets.load_facets(session)


@router.get("/products", dependencies=[CATALOG_SEARCH_LIMIT])
def list_products(
    session: DatabaseSession, parameters: Annotated[ProductQuery, Query()]
) -> ProductPage:
    """Return one page of the products that match the filters and `query`."""
    return service.list_products(session, parameters)
