"""Builds a piece's files. These functions run in the catalogue's worker processes."""

from roomwright.ar.schemas import Appearance
from roomwright.catalog.assets.builders import ModelInput, load_model
from roomwright.catalog.modeling.model import Model, fit_model


def _load_sized_model(model_input: ModelInput, appearance: Appearance) -> Model:
    return fit_model(
        load_model(model_input), appearance.width_cm, appearance.depth_cm, appearance.height_cm
    )


def build_glb(model_input: ModelInput, appearance: Appearance) -> bytes:
    from roomwright.catalog.modeling.glb import export_glb

    return export_glb(_load_sized_model(model_input, appearance), appearance.color)


def build_usdz(model_input: ModelInput, appearance: Appearance) -> bytes:
    from roomwright.ar.usdz import export_usdz

    return export_usdz(_load_sized_model(model_input, appearance), appearance.color)
