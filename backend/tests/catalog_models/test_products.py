import re
from collections import Counter

import pytest

from dev.check_catalog import find_model_problems, hash_geometry, select_samples
from roomwright.catalog.families import build_model, get_model_key, list_product_definitions
from roomwright.catalog.families.ranges import get_construction, parse_table
from roomwright.catalog.families.registry import build_unfitted_model, get_families
from roomwright.catalog.families.seating.sofa import SOFA
from roomwright.catalog.modeling.glb import export_glb
from roomwright.catalog.taxonomy import CATEGORIES, MATERIALS, ROOMS, STYLES
from tests.catalog_models.gltf_validator import validate_glb_files

PRODUCTS = list(list_product_definitions())
SAMPLES = select_samples(PRODUCTS, 3)
SOFA_PARAMETERS = SOFA.parse_spec(
    {"width": 220, "depth": 92, "height": 84, "brand": "nordic", "finish": "fabric"}
    | {"arm": "track", "back": "cushions", "base": "tapered", "seat_count": 3}
).parameters


def find_duplicates(values):
    return [value for value, count in Counter(values).items() if count > 1]


def test_product_ids_are_unique():
    assert find_duplicates(product.id for product in PRODUCTS) == []


def test_every_category_has_products():
    assert {product.category for product in PRODUCTS} == set(CATEGORIES)


def test_products_use_only_taxonomy_terms():
    assert {room for product in PRODUCTS for room in product.rooms} <= set(ROOMS)
    assert {style for product in PRODUCTS for style in product.styles} <= set(STYLES)
    assert {material for product in PRODUCTS for material in product.materials} <= set(MATERIALS)


def test_every_product_has_hex_swatches():
    for product in PRODUCTS:
        assert re.fullmatch(r"(#[0-9A-F]{6})+", "".join(product.colors)), product.id


def test_first_variant_is_the_product_model():
    with_variants = [product for product in PRODUCTS if product.variants]

    assert with_variants
    assert all(product.variants[0].model == product.model for product in with_variants)


def test_free_products_cover_the_basic_categories():
    basics = {"sofas", "armchairs", "coffee-tables", "dining-tables", "dining-chairs", "beds"}

    assert basics <= {product.category for product in PRODUCTS if product.free}


@pytest.mark.parametrize("family", get_families())
def test_generator_builds_listed_size_within_triangle_limit(family):
    specs = [
        spec
        for product in SAMPLES
        if product.model.family == family
        for spec in (product.model, *(variant.model for variant in product.variants[1:]))
    ]

    assert specs
    for spec in specs:
        assert find_model_problems(spec, build_unfitted_model(family, spec.parameters)) == []


def test_sample_of_every_family_passes_gltf_validator(tmp_path):
    products = select_samples(PRODUCTS, 1)
    for product in products:
        model = build_model(product.model.family, product.model.parameters)
        (tmp_path / f"{product.id}.glb").write_bytes(export_glb(model))

    report = validate_glb_files(tmp_path)

    assert report == {"fileCount": len(products), "problems": []}


def test_chaise_variants_have_distinct_geometry():
    sofa = next(product for product in PRODUCTS if product.id == "arden-3-seat-sofa")

    models = [build_model("sofa", variant.model.parameters) for variant in sofa.variants]

    assert len({hash_geometry(model) for model in models}) == 3


def test_model_key_changes_with_parameters():
    wider = SOFA_PARAMETERS | {"width": 221.0}

    assert get_model_key("sofa", wider) != get_model_key("sofa", SOFA_PARAMETERS)


def test_model_key_ignores_parameter_order():
    reordered = dict(reversed(SOFA_PARAMETERS.items()))

    assert get_model_key("sofa", reordered) == get_model_key("sofa", SOFA_PARAMETERS)


def test_model_key_changes_with_generator_source(monkeypatch):
    original_key = get_model_key("sofa", SOFA_PARAMETERS)

    monkeypatch.setattr("roomwright.catalog.families.registry.get_generator_digest", lambda: "0")

    assert get_model_key("sofa", SOFA_PARAMETERS) != original_key


@pytest.mark.parametrize(
    ("changes", "is_same_construction"),
    [
        ({"width": 174, "seat_count": 2}, True),
        ({"brand": "luxe", "finish": "velvet"}, True),
        ({"arm": "rolled"}, False),
    ],
)
def test_construction_depends_only_on_parts(changes, is_same_construction):
    original = get_construction(SOFA.parse_spec(SOFA_PARAMETERS))

    changed = get_construction(SOFA.parse_spec(SOFA_PARAMETERS | changes))

    assert (changed == original) is is_same_construction


def test_parse_table_omits_empty_cells_and_keeps_spaces_in_last_column():
    rows = parse_table("width depth name\n90    -     coffee table")

    assert rows == [{"width": "90", "name": "coffee table"}]
