"""Builds assets. These functions run in worker processes, which alone load the renderer."""

import json
from dataclasses import asdict

from roomwright.catalog.families import ModelSpec, build_model
from roomwright.catalog.families.registry import get_families
from roomwright.catalog.modeling import Material, Model, ModelBuilder, create_box

# A generator's input, or the GLB of an imported model.
ModelInput = ModelSpec | bytes


def load_model(model_input: ModelInput) -> Model:
    from roomwright.catalog.modeling.glb import load_glb

    if isinstance(model_input, bytes):
        return load_glb(model_input)
    return build_model(model_input.family, model_input.parameters)


def build_glb(model_input: ModelInput) -> bytes:
    from roomwright.catalog.modeling.glb import export_glb

    return export_glb(load_model(model_input))


def build_symbol(model_input: ModelInput) -> bytes:
    """Return a `ProductSymbol` as JSON."""
    from roomwright.catalog.modeling.symbol import create_symbol

    shapes = [asdict(shape) for shape in create_symbol(load_model(model_input))]
    return json.dumps({"shapes": shapes}, separators=(",", ":")).encode()


def build_thumbnail(model_input: ModelInput, color: str) -> bytes:
    from roomwright.catalog.modeling.thumbnail import render_thumbnail

    return render_thumbnail(load_model(model_input), color)


def load_generators() -> None:
    from roomwright.catalog.modeling.glb import export_glb

    get_families()
    export_glb(_create_sample_model())


def load_renderer() -> None:
    """Render once, which loads the libraries and compiles the kernel that all thumbnails use."""
    from roomwright.catalog.modeling.thumbnail import render_thumbnail

    get_families()
    render_thumbnail(_create_sample_model(), "#FFFFFF")


def _create_sample_model() -> Model:
    builder = ModelBuilder()
    builder.add(Material("wood"), create_box(50, 50, 50))
    return builder.build()
