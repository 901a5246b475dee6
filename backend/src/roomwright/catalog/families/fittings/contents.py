"""Books, clothes and crockery that show what an open shelf is for. Each stands on y = 0."""

import random

from roomwright.catalog.families.fittings.finishes import ACCENTS, CHROME, PORCELAIN
from roomwright.catalog.modeling import (
    ModelBuilder,
    create_box,
    create_lathe,
    create_panel,
    create_rod,
    create_tube,
    get_cell_centers,
)

Position = tuple[float, float, float]
_JAR_PROFILE = ((0, 0), (3, 0), (4.8, 3), (5, 6), (4, 10), (1.8, 13), (2, 15), (0, 14.5))


def add_books(builder: ModelBuilder, width: float, height: float, position: Position) -> None:
    """Add a group of books at one end of a shelf, and sometimes a jar at the other."""
    generator = random.Random(str((width, position)))
    side = generator.choice((-1, 1))
    offset = 1 - width / 2
    for _ in range(min(round(width * generator.uniform(0.07, 0.16)), 9)):
        thickness = generator.uniform(2.2, 3.8)
        book_height = min(height - 3, 25) * generator.uniform(0.78, 1)
        book = create_box(thickness - 0.2, book_height, 15, 0)
        book = book.translate(x=side * (offset + thickness / 2))
        builder.add(generator.choice(ACCENTS), book.translate(*position))
        offset += thickness
    if width > 40 and height > 20 and generator.random() < 0.6:
        jar = create_lathe(_JAR_PROFILE, 12).translate(x=side * width * 0.3)
        builder.add(PORCELAIN, jar.translate(*position))


def add_crockery(builder: ModelBuilder, width: float, position: Position) -> None:
    bowl = create_lathe([(0, 0), (3.5, 0), (6.5, 3), (7.5, 7), (7, 7), (0, 2)], 12)
    for x in get_cell_centers(width, max(int(width / 24), 1)):
        builder.add(PORCELAIN, bowl.translate(x=x).translate(*position))


def add_clothes(builder: ModelBuilder, width: float, rail_y: float, position: Position) -> None:
    """Add a rail at height `rail_y` with garments on hangers."""
    rail = create_rod((-width / 2, rail_y, 0), (width / 2, rail_y, 0), 1.2)
    builder.add(CHROME, rail.translate(*position))
    drop = min(rail_y - 10, 78)
    outline = [(-17, -drop), (17, -drop), (20, -14), (3, -6), (-3, -6), (-20, -14)]
    garment = create_panel(outline, 4, 1.5).rotate_y(90)
    hook = create_tube([(0, -7, 0), (0, -2, 1.6), (0, 1.5, 1.2), (0, 1, -1.5)], 0.25, segments=4)
    for index, x in enumerate(get_cell_centers(width * 0.7, min(max(int(width / 16), 2), 6))):
        builder.add(ACCENTS[index % 3], garment.translate(x, rail_y).translate(*position))
        builder.add(CHROME, hook.translate(x, rail_y).translate(*position))


def add_shoes(builder: ModelBuilder, width: float, position: Position) -> None:
    outline = [(-11, 0), (11, 0), (11, 3), (1, 6.5), (-3, 8), (-11, 8)]
    shoe = create_panel(outline, 7.5, 1.4).rotate_y(-90)
    for index, x in enumerate(get_cell_centers(width, max(int(width / 28), 1))):
        pair = (shoe.translate(x=x + offset).translate(*position) for offset in (-4.3, 4.3))
        builder.add(ACCENTS[(index + round(position[1])) % 3], *pair)
