import pytest

from roomwright.catalog.importing.classification import classify_entry
from tests.catalog_import.model_files import create_entry


@pytest.mark.parametrize(
    ("name", "stated_category", "expected_id"),
    [
        ("Arlo", "Couches", "sofas"),
        ("Brass table lamp", None, "table-lamps"),
        ("Chair with cushion", "Living room", "dining-chairs"),
        ("Pendant lamp", "Lights", "pendant-lights"),
        ("Sofa 3 seats", None, "sofas"),
        ("Table tennis bat", "Living room", "accessories"),
        ("Upright piano", "Musical instruments", "musical-instruments"),
    ],
)
def test_category_follows_stated_category_then_name(name, stated_category, expected_id):
    assert classify_entry(create_entry(name=name, category=stated_category)).id == expected_id


def test_room_given_as_category_becomes_room_tag():
    assert classify_entry(create_entry(name="Toaster", category="Kitchen")).rooms == ("kitchen",)
