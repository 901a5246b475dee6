"""Makes the model files and libraries that the import tests read."""

from zipfile import ZipFile

import numpy as np
import trimesh
from PIL import Image
from trimesh.visual import TextureVisuals
from trimesh.visual.material import PBRMaterial

from roomwright.catalog.importing.entries import Entry

HEADER = "file,name,author,license"


def create_box():
    """Create a box 120 cm wide, 45 cm high and 60 cm deep, away from the origin."""
    return trimesh.creation.box((1.2, 0.45, 0.6)).apply_translation((3, 2, 1))


def create_textured_box(left_color, right_color):
    box = create_box()
    image = Image.new("RGB", (64, 64), left_color)
    image.paste(right_color, (32, 0, 64, 64))
    uv = (box.vertices[:, :2] - box.bounds[0, :2]) / box.extents[:2]
    box.visual = TextureVisuals(np.clip(uv, 0.01, 0.99), PBRMaterial(baseColorTexture=image))
    return box


def create_entry(file="model.glb", **fields):
    defaults = {"id": "model", "name": "Model", "author": "Ada", "license": "CC0"}
    return Entry(file=file, **defaults | fields)


def write_library(path, properties):
    with ZipFile(path, "w") as archive:
        archive.writestr("PluginFurnitureCatalog.properties", properties.encode("latin-1"))
        archive.writestr("models/box.obj", create_box().export(file_type="obj"))
    return path
