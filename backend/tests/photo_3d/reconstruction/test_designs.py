import numpy as np
import pytest

from roomwright.catalog.taxonomy import CATEGORIES
from roomwright.photo_3d.reconstruction.designs import list_designs
from roomwright.photo_3d.reconstruction.pose import POSE_LENGTH, SCALES
from roomwright.photo_3d.reconstruction.schemas import ObjectKind
from roomwright.photo_3d.reconstruction.shape import build_shape

KINDS = [kind for kind in ObjectKind if kind is not ObjectKind.OTHER]


@pytest.mark.parametrize("kind", KINDS)
def test_every_option_builds_in_extreme_proportions(kind):
    designs = list_designs(kind)
    for design_index, design in enumerate(designs):
        # Designs with the same options divide them among each other.
        peer_count = sum(other.options == design.options for other in designs)
        peer_index = sum(other.options == design.options for other in designs[:design_index])
        value_count = max([peer_count, *map(len, design.options.values())])
        for index in range(peer_index, value_count, peer_count):
            variant = design
            for name, values in design.options.items():
                variant = variant.with_option(name, values[index % len(values)])
            pose = np.zeros(POSE_LENGTH)
            pose[SCALES] = (-1) ** index, 0, (-1) ** (index // 2)
            shape = build_shape(variant, pose)
            assert np.isfinite(shape.vertices).all(), variant
            assert len(shape.faces) < 20_000, variant


def test_every_design_has_a_catalog_category():
    assert {design.category for kind in KINDS for design in list_designs(kind)} <= set(CATEGORIES)


def test_width_rules_out_designs_of_another_scale():
    assert {design.category for design in list_designs(ObjectKind.TABLE, 45)} == {"side-tables"}


@pytest.mark.parametrize("width_cm", [1, 85, 5_000])
def test_any_width_leaves_a_design(width_cm):
    assert all(list_designs(kind, width_cm) for kind in KINDS)
