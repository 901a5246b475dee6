"""Scores Photo to 3D: `python -m dev.score_furniture_photos DATA_DIRECTORY --sheet sheet.png`.

Each subdirectory holds `image.jpg`, `mask.png` and a `truth.json` with a `category`, which stands
in for the kind that the user confirms. The mask only places the simulated crop and scores.
"""

import json
import math
import time
import zlib
from collections import defaultdict
from dataclasses import dataclass
from pathlib import Path
from statistics import mean

import cv2
import numpy as np
import typer
from PIL import Image, ImageDraw, ImageOps

from dev.synthetic_photos import choose_crop, get_iou
from roomwright.catalog.modeling import Model, Part
from roomwright.photo_3d.reconstruction.arrays import Array, RgbImage
from roomwright.photo_3d.reconstruction.reconstructor import ReconstructedObject, reconstruct_object
from roomwright.photo_3d.reconstruction.schemas import NoObjectFoundError, ObjectKind

_TILE_PX = 200
_CAPTION_HEIGHT = 16
_PAIRS_PER_ROW = 5
# The angle from which the catalogue's thumbnails are taken.
_THUMBNAIL_YAW_DEGREES = 30


@dataclass(frozen=True)
class Score:
    name: str
    groups: tuple[str, ...]
    iou: float
    cpu_seconds: float
    # The reconstruction's input, with the outline of the model's silhouette.
    picture: RgbImage
    result: ReconstructedObject | None


def draw_outline(image: RgbImage, mask: Array) -> RgbImage:
    picture = image.copy()
    contours, _ = cv2.findContours(mask.astype(np.uint8), cv2.RETR_LIST, cv2.CHAIN_APPROX_NONE)
    cv2.drawContours(picture, contours, -1, (0, 220, 0), max(image.shape) // 300 + 1)
    return picture


def score_sample(directory: Path, is_cropped: bool) -> Score:
    truth = json.loads((directory / "truth.json").read_text(encoding="utf-8"))
    image = np.array(Image.open(directory / "image.jpg").convert("RGB"))
    mask = np.array(Image.open(directory / "mask.png").convert("L")) > 127
    crop = choose_crop(mask, zlib.crc32(directory.name.encode())) if is_cropped else np.s_[:, :]
    image, mask = image[crop], mask[crop]
    start_time = time.process_time()
    try:
        result = reconstruct_object(image, ObjectKind(truth["category"]))
    except NoObjectFoundError:
        result = None
    cpu_seconds = time.process_time() - start_time
    silhouette = result.draw_silhouette(*mask.shape[::-1]) if result else np.zeros_like(mask)
    groups = (truth["category"], truth["background"], "all")
    iou = get_iou(silhouette, mask)
    return Score(directory.name, groups, iou, cpu_seconds, draw_outline(image, silhouette), result)


def render_result(result: ReconstructedObject) -> Image.Image:
    """Render the model as its thumbnail would be, but turned as in the photo."""
    from roomwright.catalog.modeling.thumbnail import render_image

    angle = _THUMBNAIL_YAW_DEGREES - result.camera.yaw_degrees
    parts = tuple(Part(part.material, part.mesh.rotate_y(angle)) for part in result.model.parts)
    return render_image(Model(parts), result.color, _TILE_PX, _TILE_PX)


def write_sheet(scores: list[Score], path: Path) -> None:
    row_height = _TILE_PX + _CAPTION_HEIGHT
    row_count = math.ceil(len(scores) / _PAIRS_PER_ROW)
    sheet = Image.new("RGB", (2 * _TILE_PX * _PAIRS_PER_ROW, row_height * row_count), "#F7F8FA")
    for index, score in enumerate(scores):
        x, y = index % _PAIRS_PER_ROW * 2 * _TILE_PX, index // _PAIRS_PER_ROW * row_height
        sheet.paste(ImageOps.contain(Image.fromarray(score.picture), (_TILE_PX, _TILE_PX)), (x, y))
        caption = f"{score.name}  IoU {score.iou:.2f}"
        if score.result:
            tile = render_result(score.result)
            sheet.paste(tile, (x + _TILE_PX, y), tile)
            caption += "  {:.0f} x {:.0f} x {:.0f} cm".format(*score.result.size)
        ImageDraw.Draw(sheet).text((x + 4, y + _TILE_PX), caption, fill="black")
    sheet.save(path)


def score_directory(
    data_directory: Path,
    sheet: Path | None = typer.Option(None, help="Write each model beside its photo here."),  # noqa: B008
    crop: bool = typer.Option(True, help="Simulate the user's loose crop around the piece."),
) -> None:
    scores = []
    ious_by_group = defaultdict(list)
    for truth_path in sorted(data_directory.glob("*/truth.json")):
        score = score_sample(truth_path.parent, crop)
        outcome = score.result.category if score.result else "no object found"
        print(f"{score.name:<28}{score.iou:>6.2f}{score.cpu_seconds:>6.1f} CPU s  {outcome}")
        scores.append(score)
        for group in score.groups:
            ious_by_group[group].append(score.iou)
    if not scores:
        raise typer.BadParameter(f"No subdirectory of {data_directory} has a truth.json.")
    print()
    for group, ious in sorted(ious_by_group.items()):
        print(f"{group:<12}{len(ious):>4} photos   mean IoU {mean(ious):.3f}")
    times = [score.cpu_seconds for score in scores]
    print(f"CPU seconds: mean {mean(times):.1f}, maximum {max(times):.1f}")
    if sheet:
        write_sheet(scores, sheet)


if __name__ == "__main__":
    typer.run(score_directory)
