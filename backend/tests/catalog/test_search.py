import json

import pytest
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st
from typer.testing import CliRunner

from roomwright.catalog.schemas import ProductQuery
from roomwright.catalog.service import list_products
from roomwright.catalog.taxonomy import COLORS
from roomwright.cli import cli
from tests.catalog.sample_products import FREE_SOFA, PAID_SOFA, define_sample, seed_samples

QUERY_FRAGMENTS = (
    "sofa", "under", "0", "9999", "1,5", "x", "cm", "'", '"', "ft", "in", "-", "with", "seats",
    "between", "and", " ", "\x00", "%", "\\", "&", ":*", "\u0130", "\u0301", "\u0663", "\u00b2",
)  # fmt: skip


@pytest.fixture
def search(session):
    seed_samples(session)
    return lambda query, **filters: list_products(session, ProductQuery(query=query, **filters))


def get_names(page):
    return [product.name for product in page.products]


@pytest.mark.parametrize(
    ("query", "expected_names"),
    [
        ("green velvet sofa under 220 cm", [PAID_SOFA.name]),
        ("desk for a small office", ["Nook desk", "Quill desk"]),
        ("5x7 rug", ["Fen rug"]),
        ("wooden desk", ["Quill desk"]),
        ("sofa for 3 people", [FREE_SOFA.name]),
        ("tufted armchair", ["Haven armchair", "Cove armchair"]),
        ("belgrave", [PAID_SOFA.name]),
        ("belgrav", [PAID_SOFA.name]),
        ("mayfare", ["Mayfair 4-seat sofa"]),
        ("kitchen", ["Polar fridge"]),
    ],
)
def test_query_finds_products(search, query, expected_names):
    page = search(query)

    assert (get_names(page), page.is_nearest_match) == (expected_names, False)


def test_color_is_returned_and_ranks_its_swatches_first(search):
    page = search("green sofa")

    assert (page.color, get_names(page)[0]) == (COLORS["forest"].hex, "Mayfair 4-seat sofa")


def test_each_chip_removes_its_own_words(search):
    chips = search("Green velvet sofa under 220 cm").chips

    assert [(chip.label, chip.remaining_query) for chip in chips] == [
        ("Green", "velvet sofa under 220 cm"),
        ("Velvet", "Green sofa under 220 cm"),
        ("Sofas", "Green velvet under 220 cm"),
        ("Under 220 cm", "Green velvet sofa"),
    ]


def test_removing_last_chip_drops_its_preposition(search):
    assert search("rug for the hall").chips[-1].remaining_query == "rug"


def test_unknown_word_gets_no_chip(search):
    assert [chip.label for chip in search("zyxwv desk").chips] == ["Desks"]


def test_impossible_size_offers_the_nearest_of_the_category(search):
    page = search("sofa under 150 cm")

    assert (page.is_nearest_match, get_names(page)[0]) == (True, PAID_SOFA.name)
    assert {product.category for product in page.products} == {"sofas"}


def test_query_without_a_known_word_is_no_exact_match(search):
    assert search("zyxwv").is_nearest_match


def test_filter_limits_a_search(search):
    assert get_names(search("sofa", free_only=True)) == [FREE_SOFA.name]


@settings(
    max_examples=150,
    derandomize=True,
    deadline=None,
    suppress_health_check=[HealthCheck.function_scoped_fixture],
)
@given(st.lists(st.sampled_from(QUERY_FRAGMENTS) | st.text(max_size=4), max_size=12).map("".join))
def test_any_text_gives_products(search, query):
    assert search(query).products


def test_command_prints_one_line_per_query(session, database_url):
    seed_samples(session)

    result = CliRunner().invoke(
        cli, ["search-catalog", "nite stand", "shoes"], env={"DATABASE_URL": database_url}
    )

    results = [json.loads(line) for line in result.output.splitlines()]
    assert [(first["name"], first["category"]) for first, *_ in results] == [
        ("Dusk nightstand", "nightstands"),
        ("Tread shoe cabinet", "shoe-storage"),
    ]


@pytest.mark.parametrize("name", ["Oslo desk", "Oslo corner desk"])
def test_full_name_ranks_its_product_first(session, name):
    names = ("Oslo desk", "Oslo corner desk")
    seed_samples(session, [define_sample(name, "desks", (120, 60, 75)) for name in names])

    page = list_products(session, ProductQuery(query=name.upper()))

    assert get_names(page)[0] == name


def test_room_lists_its_usual_products_first(search):
    assert get_names(search("", room="bedroom"))[0] == "Dusk nightstand"
