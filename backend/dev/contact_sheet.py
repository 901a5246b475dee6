"""Renders products side by side for review: `python -m dev.contact_sheet OUTPUT CATEGORY...`."""

import math
import re
from pathlib import Path

import typer
from PIL import Image, ImageDraw

from roomwright.catalog.families import ProductDefinition, build_model, list_product_definitions
from roomwright.catalog.modeling import Model
from roomwright.catalog.modeling.symbol import create_symbol
from roomwright.catalog.modeling.thumbnail import render_image

_BACKGROUND_COLOR = "#F7F8FA"
_CAPTION_HEIGHT = 14
_SHEET_WIDTH = 1600


def select_products(category: str, pattern: str, count: int) -> list[ProductDefinition]:
    """Select up to `count` evenly spread products, each of a different construction."""
    by_construction = {
        product.construction: product
        for product in list_product_definitions()
        if product.category == category and re.search(pattern, product.name, re.IGNORECASE)
    }
    products = list(by_construction.values())
    count = min(count, len(products))
    return [products[index * len(products) // count] for index in range(count)]


def draw_symbol(model: Model, color: str, width: int, height: int) -> Image.Image:
    image = Image.new("RGBA", (width, height))
    draw = ImageDraw.Draw(image)
    model_width, model_depth, _ = model.size
    scale = 0.9 * min(width / model_width, height / model_depth)
    for shape in create_symbol(model):
        channels = bytes.fromhex((shape.color or color)[1:])
        fill = tuple(round(channel * shape.shade) for channel in channels)
        for index, ring in enumerate(shape.rings):
            points = [
                (width / 2 + x * model_width * scale, height / 2 + y * model_depth * scale)
                for x, y in ring
            ]
            draw.polygon(points, fill=None if index else fill, outline="#555555")
    return image


def write_contact_sheet(
    output_path: Path,
    categories: list[str],
    count: int = typer.Option(48, help="Products in all, shared among the categories."),
    match: str = typer.Option("", help="A regular expression that names must match."),
    columns: int = 8,
    symbols: bool = typer.Option(False, help="Draw plan symbols instead of pictures."),
) -> None:
    products = [
        product
        for category in categories
        for product in select_products(category, match, math.ceil(count / len(categories)))
    ]
    width = _SHEET_WIDTH // columns
    height = width * 3 // 4
    row_height = height + _CAPTION_HEIGHT
    row_count = math.ceil(len(products) / columns)
    sheet = Image.new("RGB", (_SHEET_WIDTH, row_count * row_height), _BACKGROUND_COLOR)
    draw_tile = draw_symbol if symbols else render_image
    for index, product in enumerate(products):
        model = build_model(product.model.family, product.model.parameters)
        tile = draw_tile(model, product.colors[0], width, height)
        x, y = index % columns * width, index // columns * row_height
        sheet.paste(tile, (x, y), tile)
        ImageDraw.Draw(sheet).text((x + 4, y + height), product.id[: width // 5], fill="black")
    sheet.save(output_path)


if __name__ == "__main__":
    typer.run(write_contact_sheet)
