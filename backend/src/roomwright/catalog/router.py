from typing import Annotated

from fastapi import APIRouter, Query, Response

from roomwright.catalog.schemas import (
    CatalogFacets,
    ProductEntry,
    ProductLookupRequest,
    ProductPage,
    ProductQuery,
    ProductSymbol,
)
from roomwright.errors import ApiError, ErrorCode

router = APIRouter(prefix="/catalog", tags=["catalog"])
UNAVAILABLE = ApiError(ErrorCode.SERVICE_UNAVAILABLE, "The catalogue is not seeded.")


@router.get("/facets")
def get_catalog_facets() -> CatalogFacets:
    raise UNAVAILABLE


@router.get("/products")
def list_products(parameters: Annotated[ProductQuery, Query()]) -> ProductPage:
    raise UNAVAILABLE


@router.post("/products/lookup")
def look_up_products(body: ProductLookupRequest) -> list[ProductEntry]:
    raise UNAVAILABLE


@router.get("/models/{model_key}", response_class=Response)
def get_model(model_key: str) -> Response:
    raise UNAVAILABLE


@router.get("/thumbnails/{model_key}", response_class=Response)
def get_thumbnail(model_key: str, color: str | None = None) -> Response:
    raise UNAVAILABLE


@router.get("/symbols/{model_key}")
def get_symbol(model_key: str) -> ProductSymbol:
    raise UNAVAILABLE
