"""Writes normalised training pages and their labels to a directory."""

import argparse
import json
from pathlib import Path

import cv2

from roomwright.photo_plan.detection.normalization import normalize_image
from training.generator.page import generate_page


def write_page(output_directory: Path, seed: int) -> None:
    page = generate_page(seed)
    image_path = output_directory / f"{seed}.jpg"
    cv2.imwrite(image_path, normalize_image(page.image), (cv2.IMWRITE_JPEG_QUALITY, 95))
    cv2.imwrite(image_path.with_suffix(".png"), page.labels)
    # Written last, because its existence marks the page as complete.
    metadata = {"pixels_per_meter": page.pixels_per_meter}
    image_path.with_suffix(".json").write_text(json.dumps(metadata))


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("output_directory", type=Path)
    parser.add_argument("--first-seed", type=int, default=0)
    parser.add_argument("--page-count", type=int, required=True)
    arguments = parser.parse_args()
    cv2.setNumThreads(1)
    arguments.output_directory.mkdir(parents=True, exist_ok=True)
    for seed in range(arguments.first_seed, arguments.first_seed + arguments.page_count):
        if not (arguments.output_directory / f"{seed}.json").exists():
            write_page(arguments.output_directory, seed)


if __name__ == "__main__":
    main()
