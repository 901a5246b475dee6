from roomwright.catalog.assets import keys
from tests.catalog.sample_products import PAID_SOFA
from tests.route_access.table import (
    Row,
    allow_everyone,
    allow_plan_viewers,
    allow_signed_in,
    send_json,
)

AR_PIECE = {
    "productId": PAID_SOFA.id,
    "variant": None,
    "color": "#336699",
    "widthCm": 160,
    "depthCm": 90,
    "heightCm": 80,
}


def store_pictures(scenario):
    model_key, storage = scenario.model_key, scenario.media_storage
    storage.write_object(keys.get_symbol_key(model_key), b'{"shapes":[]}', keys.SYMBOL_CONTENT_TYPE)
    thumbnail_key = keys.get_thumbnail_key(model_key, PAID_SOFA.colors[0])
    storage.write_object(thumbnail_key, b"picture", keys.THUMBNAIL_CONTENT_TYPE)
    return {}


ROWS = [
    Row("GET", "/catalog/facets", allow_everyone()),
    Row("GET", "/catalog/products", allow_everyone()),
    Row("POST", "/catalog/products/lookup", allow_everyone(), options=send_json({"ids": ["none"]})),
    Row("GET", "/catalog/symbols/{model_key}", allow_everyone(), prepare=store_pictures),
    Row("GET", "/catalog/thumbnails/{model_key}", allow_everyone(), prepare=store_pictures),
    Row(
        "GET",
        "/catalog/models/{model_key}",
        allow_plan_viewers(),
        options=lambda scenario: {"params": {"planId": scenario.device.plan_id}},
    ),
    Row("POST", "/ar/links", allow_signed_in(402)._replace(owner=200), options=send_json(AR_PIECE)),
    # A share link's token is not an AR token.
    Row("GET", "/ar/{token}/model.glb", allow_everyone(404)),
    Row("GET", "/ar/{token}/model.usdz", allow_everyone(404)),
    Row("GET", "/ar/{token}/view", allow_everyone(404)),
]
