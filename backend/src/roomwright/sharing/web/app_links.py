"""The files from which iOS and Android learn that the app opens this server's links."""

from typing import Any

from fastapi import APIRouter

from roomwright.dependencies import AppSettings
from roomwright.sharing.links import PAGE_PATH_PREFIX

router = APIRouter(prefix="/.well-known", include_in_schema=False)


@router.get("/apple-app-site-association")
async def get_apple_association(settings: AppSettings) -> dict[str, Any]:
    """Name no app until `APPLE_APP_ID` is set."""
    detail = {"appIDs": [settings.apple_app_id], "components": [{"/": f"{PAGE_PATH_PREFIX}*"}]}
    return {"applinks": {"details": [detail] if settings.apple_app_id else []}}


@router.get("/assetlinks.json")
async def get_android_asset_links(settings: AppSettings) -> list[dict[str, Any]]:
    """Name no app until `ANDROID_CERTIFICATE_FINGERPRINTS` is set."""
    if not settings.android_certificate_fingerprints:
        return []
    target = {
        "namespace": "android_app",
        "package_name": settings.android_app_id,
        "sha256_cert_fingerprints": settings.android_certificate_fingerprints,
    }
    return [{"relation": ["delegate_permission/common.handle_all_urls"], "target": target}]
