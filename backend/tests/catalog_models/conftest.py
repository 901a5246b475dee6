import pytest

from roomwright.catalog.modeling import Material, ModelBuilder, create_box, create_legs


@pytest.fixture
def bench():
    """A 100 by 40 cm seat on legs, with a dark cushion on its front right quarter."""
    builder = ModelBuilder()
    builder.add(Material("fabric"), create_box(100, 20, 40).translate(y=20))
    builder.add(Material("wood", "#C69C68"), create_legs("block", 90, 30, 20))
    builder.add(Material("leather", "#101215"), create_box(30, 5, 10).translate(30, 40, 10))
    return builder.build()
