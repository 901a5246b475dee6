"""Creates the signed URLs of a piece."""

from datetime import UTC, datetime, timedelta
from urllib.parse import quote, urlencode
from uuid import uuid4

from sqlmodel import Session

from roomwright.accounts.models import User
from roomwright.ar.schemas import Appearance, ArLinks, ArLinksRequest
from roomwright.ar.tokens import ArClaims, encode_ar_token
from roomwright.billing.tiers import Capabilities
from roomwright.catalog.products import load_products
from roomwright.errors import ApiError, ErrorCode
from roomwright.settings import Settings
from roomwright.sharing.object_access import find_visible_object_ids

LINK_LIFETIME = timedelta(minutes=15)
SCENE_VIEWER_URL = "https://arvr.google.com/scene-viewer/1.0"


def authorize_piece(
    session: Session, capabilities: Capabilities, piece: ArLinksRequest, user: User
) -> ArClaims:
    if not capabilities.can_use_ar:
        raise ApiError(ErrorCode.SUBSCRIPTION_REQUIRED, "The caller's tier does not include AR.")
    private_ids = find_visible_object_ids(session, [piece.product_id], user.id)
    product = load_products(session, [piece.product_id], private_ids).get(piece.product_id)
    if product is None:
        raise ApiError(ErrorCode.NOT_FOUND, f"Product {piece.product_id} does not exist.")
    if not (product.free_tier or capabilities.has_full_catalog):
        raise ApiError(
            ErrorCode.PRODUCT_LOCKED, f"Product {product.id} is outside the tier's catalogue."
        )
    variant = product.find_variant(piece.variant)
    if variant is None:
        raise ApiError(ErrorCode.NOT_FOUND, f"Product {product.id} has no variant {piece.variant}.")
    appearance = Appearance.model_validate(piece.model_dump(include=set(Appearance.model_fields)))
    return ArClaims(
        link_id=uuid4().hex,
        model_key=variant.model_key,
        name=product.name,
        appearance=appearance,
        units=user.units,
        user_id=user.id if private_ids else None,
    )


def create_links(settings: Settings, claims: ArClaims) -> ArLinks:
    expires_at = datetime.now(UTC) + LINK_LIFETIME
    base_url = settings.get_public_url(f"/ar/{encode_ar_token(settings, claims, expires_at)}")
    glb_url = f"{base_url}/model.glb"
    scene_viewer_query = urlencode(
        {"file": glb_url, "mode": "ar_preferred", "resizable": "false", "title": claims.name},
        quote_via=quote,
    )
    return ArLinks(
        glb_url=glb_url,
        usdz_url=f"{base_url}/model.usdz",
        quick_look_url=f"{base_url}/view",
        scene_viewer_url=f"{SCENE_VIEWER_URL}?{scene_viewer_query}",
        expires_at=expires_at,
    )
