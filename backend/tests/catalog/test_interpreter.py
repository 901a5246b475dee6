import pytest

from roomwright.accounts.models import Units
from roomwright.catalog.search.interpreter import interpret_query
from roomwright.catalog.search.vocabulary import DATA, TermKind, get_vocabulary
from roomwright.catalog.taxonomy import CATEGORIES, COLORS, MATERIALS, ROOMS, STYLES


def interpret(query, units=Units.METRIC, catalog_words=frozenset()):
    return interpret_query(query, units, catalog_words)


@pytest.mark.parametrize(
    ("query", "expected_category"),
    [
        ("couch", "sofas"),
        ("book shelves", "bookcases"),
        ("chests of drawers", "dressers"),
        ("Children\u2019s chairs", "kids-chairs"),
        ("table lamp", "table-lamps"),
        ("lamp table", "side-tables"),
        ("desk chair", "office-chairs"),
        ("desk with chair", "desks"),
        ("armchair and footstool", "armchairs"),
        ("lighting for the ceiling", "flush-mount-lights"),
        ("light and airy curtains", "curtains"),
        ("mirror above the sofa", "mirrors"),
        ("lamp for my desk", "table-lamps"),
        ("patio rattan chair", "outdoor-chairs"),
        ("chandelier 6 light", "chandeliers"),
        ("somewhere to keep shoes", "shoe-storage"),
        ("storage for books", "bookcases"),
        ("nite stand", "nightstands"),
        ("wardorbe", "wardrobes"),
        ("cofee tabel", "coffee-tables"),
        ("desk tablet", "desks"),
        ("brumbleton sideboard by acme", "sideboards"),
    ],
)
def test_query_names_category(query, expected_category):
    assert interpret(query).categories == (expected_category,)


def test_word_of_a_product_is_not_corrected():
    assert interpret("chain", catalog_words={"chain"}).categories == ()


@pytest.mark.parametrize(
    ("query", "expected_label"),
    [
        ("sofa under 220 cm", "Under 220 cm"),
        ("sofa under 220", "Under 220 cm"),
        ("sofa less than 2,1m wide", "Under 2.1 m wide"),
        ("bookcase taller than 6 ft", "Over 6 ft high"),
        ("sofa up to 6'6\"", "Under 78 in"),
        ('42" desk', "About 42 in"),
        ("desk 24-inch deep", "About 24 in deep"),
        ("table between 120 and 160 cm", "120\u2013160 cm"),
        ("5x7 rug", "5 \u00d7 7 ft"),
        ("8' x 10' rug", "8 \u00d7 10 ft"),
        ("rug 160 \u00d7 230", "160 \u00d7 230 cm"),
        ("18x24 print", "18 \u00d7 24 in"),
        ("three-seater sofa", "Seats 3"),
        ("dining table for 6", "Seats 6"),
        ("queen size headboard", "Queen"),
    ],
)
def test_size_is_understood(query, expected_label):
    labels = [entry.label for entry in interpret(query).understood if entry.kind == "size"]

    assert labels == [expected_label]


@pytest.mark.parametrize("query", ["3 in 1 cot", "sofa under $500", "6 drawer chest", "twin sink"])
def test_other_number_is_not_a_size(query):
    assert interpret(query).sizes == []


def test_bare_size_is_in_the_users_units():
    [size] = interpret("sofa under 80", Units.IMPERIAL).sizes

    assert size.max_cm == pytest.approx(203.2)


def test_number_is_a_keyword_only_with_the_word_that_it_counts():
    query = "6-drawer chest 2024"

    assert [query[slice(*span)] for span in interpret(query).keyword_spans] == ["6-drawer"]


def test_attributes_are_understood():
    criteria = interpret("small scandi light blue velour armchair for the study")

    assert (criteria.styles, criteria.materials, criteria.rooms) == (
        ["scandinavian"],
        ["velvet"],
        ["office"],
    )
    assert (criteria.color, criteria.relative_size) == ("sky", "small")


def test_attribute_of_a_part_does_not_describe_the_product():
    criteria = interpret("sofa with black metal legs")

    assert (criteria.color, criteria.materials) == (None, [])


def test_negated_attribute_is_dropped():
    assert interpret("sofa not leather").materials == []


def test_vocabulary_references_only_the_taxonomy():
    records_by_kind = {
        TermKind.COLOR: COLORS,
        TermKind.MATERIAL: MATERIALS,
        TermKind.ROOM: ROOMS,
        TermKind.STYLE: STYLES,
    }
    terms = get_vocabulary().terms.values()

    categories = {key for term in terms for key in (*term.categories, *term.related_categories)}
    assert categories == set(CATEGORIES)
    assert all(term.id in records_by_kind.get(term.kind, [term.id]) for term in terms)
    assert set(DATA["materials"]) <= set(MATERIALS)
