from dataclasses import replace

from roomwright.catalog.families import list_product_definitions

SOFA = replace(
    next(product for product in list_product_definitions() if product.id == "arden-3-seat-sofa"),
    name='Arden <b>"sofa"</b> & co',
    free=False,
)
COLOR = "#336699"
LINEAR_COLOR = (0.0331, 0.1329, 0.3185)
# The corners of a piece of 237 x 101 x 79 cm, in metres, standing on the origin with Y up.
EXPECTED_BOUNDS = [-1.185, 0, -0.505, 1.185, 0.79, 0.505]


def request_links(account, **overrides):
    piece = {
        "productId": SOFA.id,
        "variant": None,
        "color": COLOR,
        "widthCm": 237,
        "depthCm": 101,
        "heightCm": 79,
    }
    return account.request("POST", "/ar/links", json=piece | overrides)


def create_links(account, **overrides):
    return request_links(account, **overrides).raise_for_status().json()
