import pytest

from roomwright.catalog.taxonomy import CATEGORIES
from tests.catalog.sample_products import (
    FREE_SOFA,
    PAID_SOFA,
    SAMPLE_PRODUCTS,
    define_sample,
    seed_samples,
)
from tests.helpers import get_error


@pytest.fixture
def get_page(client, session):
    seed_samples(session)
    return lambda **parameters: client.get("/catalog/products", params=parameters).json()


def get_values(page, field):
    return [product[field] for product in page["products"]]


def test_pages_list_every_product_once(get_page):
    pages = [get_page(limit=5)]
    while pages[-1]["nextCursor"] is not None:
        pages.append(get_page(limit=5, cursor=pages[-1]["nextCursor"]))

    ids = [product_id for page in pages for product_id in get_values(page, "id")]
    assert sorted(ids) == sorted(product.id for product in SAMPLE_PRODUCTS)


def test_cursor_past_the_end_gives_an_empty_last_page(get_page):
    page = get_page(cursor=500)

    assert (page["products"], page["nextCursor"]) == ([], None)


def test_default_order_alternates_between_categories(get_page):
    assert len(set(get_values(get_page(limit=8), "category"))) == 8


def test_default_order_alternates_between_constructions(client, session):
    seed_samples(
        session,
        [
            define_sample(f"{style} {width}", "desks", (width, 60, 75), construction=style)
            for style in ("Trestle", "Pedestal")
            for width in range(100, 160, 10)
        ],
    )

    names = get_values(client.get("/catalog/products").json(), "name")

    assert len({name.split()[0] for name in names[::2]}) == 1


def test_free_first_lists_free_products_before_locked_ones(get_page):
    flags = get_values(get_page(freeFirst=True), "freeTier")

    assert flags == [True] * 3 + [False] * (len(SAMPLE_PRODUCTS) - 3)


@pytest.mark.parametrize(
    ("parameters", "expected_names"),
    [
        ({"room": "office", "category": "desks"}, {"Quill desk", "Nook desk"}),
        ({"room": "kitchen"}, {"Polar fridge"}),
        ({"brand": "luxe"}, {PAID_SOFA.name, "Mayfair 4-seat sofa"}),
        ({"category": "sofas", "freeOnly": True}, {FREE_SOFA.name}),
        ({"category": "unknown"}, set()),
    ],
)
def test_filters_select_products(get_page, parameters, expected_names):
    assert set(get_values(get_page(**parameters), "name")) == expected_names


@pytest.mark.parametrize(
    "parameters", [{"limit": 101}, {"cursor": 10**30}, {"room": "a\x00"}, {"query": "a" * 201}]
)
def test_invalid_parameter_is_refused(client, parameters):
    assert get_error(client.get("/catalog/products", params=parameters)) == (
        422,
        "validation_failed",
    )


def test_facets_count_products_in_taxonomy_order(client, session):
    seed_samples(session)

    facets = client.get("/catalog/facets").json()

    counts = {facet["id"]: facet["productCount"] for facet in facets["categories"]}
    assert list(counts) == [key for key in CATEGORIES if key in counts]
    assert (counts["sofas"], facets["productCount"]) == (3, len(SAMPLE_PRODUCTS))


def test_room_cover_is_typical_of_the_room(client, session):
    seed_samples(session)

    covers = {room["id"]: room["cover"] for room in client.get("/catalog/facets").json()["rooms"]}

    assert covers["office"]["category"] == "desks"
