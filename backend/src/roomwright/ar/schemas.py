"""Request and response bodies of the AR routes."""

from datetime import datetime
from typing import Annotated

from pydantic import Field

from roomwright import limits
from roomwright.plans.entities import Color
from roomwright.schemas import ApiModel, Slug

SizeCm = Annotated[float, Field(ge=limits.GEOMETRY_TOLERANCE_CM, le=limits.MAX_ITEM_SIZE_CM)]


class Appearance(ApiModel):
    width_cm: SizeCm
    depth_cm: SizeCm
    height_cm: SizeCm
    color: Color


class ArLinksRequest(Appearance):
    """A product at one size and colour. A null `variant` is the product's default."""

    product_id: Slug
    variant: Slug | None


class ArLinks(ApiModel):
    """URLs that need no bearer token and stop working at `expiresAt`."""

    glb_url: str
    usdz_url: str
    quick_look_url: str
    scene_viewer_url: str
    expires_at: datetime
