"""Renders the templates' rooms for review, and the style cards: `python -m dev.render_samples`."""

import json
import math
import re
import subprocess
from functools import cache
from pathlib import Path

import typer
from PIL import Image, ImageDraw
from pydantic import TypeAdapter

from roomwright.catalog.assets.builders import build_glb
from roomwright.catalog.families import ProductDefinition, list_product_definitions
from roomwright.rendering.engine.render import RenderSettings, render_image
from roomwright.rendering.scene_input import SceneInput
from roomwright.rendering.style import InteriorStyle, RenderStyle

_FRONTEND_DIRECTORY = Path(__file__).parents[2] / "frontend"
_SAMPLE_FLAT_PATH = Path(__file__).with_name("sample_flat.json")
CARD_SCENE_NAME = "twoBedroomFlat.living-room"
_CARD_SETTINGS = RenderSettings(480, 360, 8, time_budget_seconds=math.inf)
_CARD_CAMERA = {"x": 300, "y": 420, "z": 120, "yaw": 243, "pitch": -9, "vertical_fov_deg": 54}
_CARD_SIZE = (384, 288)
_CARD_QUALITY = 84
_SHEET_COLUMN_COUNT = 3

app = typer.Typer()


@cache
def _get_products() -> dict[str, ProductDefinition]:
    return {product.id: product for product in list_product_definitions()}


@cache
def load_sample_glb(product_id: str) -> bytes:
    """Build a model of a sample scene, whose model keys are product ids."""
    return build_glb(_get_products()[product_id].model)


def load_sample_scenes() -> dict[str, SceneInput]:
    """Have the app's own code build a scene for each room, named `plan.room`."""
    products = [
        {
            "id": key,
            "modelKey": key,
            "category": value.category,
            "mount": value.mount,
            "variants": [],
        }
        for key, value in _get_products().items()
    ]
    output = subprocess.check_output(
        ["npx", "tsx", "dev/rendering/printSampleScenes.ts", _SAMPLE_FLAT_PATH],
        input=json.dumps(products).encode(),
        cwd=_FRONTEND_DIRECTORY,
    )
    return TypeAdapter(dict[str, SceneInput]).validate_json(output)


@app.command("sheet")
def write_sheet(
    output_path: Path,
    match: str = typer.Option("", help="A regular expression that scene names must match."),
    style: str = typer.Option("{}", help="A RenderStyle as JSON."),
    width: int = 528,
    samples: int = 4,
) -> None:
    """Render sample rooms side by side."""
    scenes = {name: scene for name, scene in load_sample_scenes().items() if re.search(match, name)}
    settings = RenderSettings(width, width * 9 // 16, samples)
    column_count = min(_SHEET_COLUMN_COUNT, len(scenes))
    row_count = -(-len(scenes) // column_count)
    sheet = Image.new("RGB", (column_count * width, row_count * settings.height))
    for index, (name, scene) in enumerate(scenes.items()):
        image = render_image(
            scene, RenderStyle.model_validate_json(style), load_sample_glb, settings
        )
        ImageDraw.Draw(image).text((4, 4), name, fill="black")
        sheet.paste(image, (index % column_count * width, index // column_count * settings.height))
    sheet.save(output_path)


@app.command("cards")
def write_style_cards() -> None:
    """Render one room in every style into the app's assets."""
    scene = load_sample_scenes()[CARD_SCENE_NAME]
    scene.camera = scene.camera.model_copy(update=_CARD_CAMERA)
    for interior_style in (None, *InteriorStyle):
        style = RenderStyle(interior_style=interior_style)
        image = render_image(scene, style, load_sample_glb, _CARD_SETTINGS)
        path = _FRONTEND_DIRECTORY / "assets" / "styles" / f"{interior_style or 'original'}.webp"
        image.resize(_CARD_SIZE, Image.Resampling.LANCZOS).save(path, quality=_CARD_QUALITY)


if __name__ == "__main__":
    app()
