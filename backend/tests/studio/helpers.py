import base64

import numpy as np

from roomwright.rendering.prompts.interpreter import interpret_prompt
from roomwright.rendering.scene_input import SceneInput

WALL_COLOR = "#D9D1C3"
FLOOR_COLOR = "#C69C68"
ITEM_COLOR = "#8FA88F"
CAMERA = {"x": 250, "y": 200, "z": 135, "yaw": 90, "pitch": 0, "verticalFovDeg": 52}
ITEM_POSITIONS = {
    "sofas": (100, 200),
    "armchairs": (400, 330),
    "dining-chairs": (380, 80),
    "coffee-tables": (250, 300),
    "beds": (420, 200),
    "bookcases": (60, 370),
    "kitchen-base-cabinets": (60, 40),
    "rugs": (250, 280),
    "cushions": (100, 160),
    "floor-lamps": (30, 300),
    "wall-art": (10, 200),
    "televisions": (250, 380),
}


def create_mesh(material, color, rectangles):
    triangles = [triangle for a, b, c, d in rectangles for triangle in ((a, b, c), (a, c, d))]
    content = base64.b64encode(np.array(triangles, "<f4").tobytes()).decode()
    return {"material": material, "color": color, "patternRotationDeg": 0, "triangles": content}


def create_scene(camera=None, categories=ITEM_POSITIONS, **overrides):
    """Return the JSON of a furnished room of 5 by 4 m, with a window in the wall along y = 0."""
    corners = [(0, 0), (5, 0), (5, 4), (0, 4)]
    walls = [
        ((x1, 0, z1), (x2, 0, z2), (x2, 2.5, z2), (x1, 2.5, z1))
        for (x1, z1), (x2, z2) in zip(corners, corners[1:] + corners[:1], strict=True)
    ]
    item = {"modelKey": None, "rotationDeg": 0, "elevationCm": 0, "color": ITEM_COLOR}
    size = {"widthCm": 60, "depthCm": 60, "heightCm": 60}
    window = {"x": 250, "y": 0, "inwardAngleDeg": 90, "wallThicknessCm": 10, "isDoor": False}
    return {
        "camera": CAMERA | (camera or {}),
        "isCutaway": False,
        "meshes": [
            create_mesh("wall", WALL_COLOR, walls),
            create_mesh("planks", FLOOR_COLOR, [[(x, 0, z) for x, z in reversed(corners)]]),
            create_mesh("ceiling", "#FFFFFF", [[(x, 2.5, z) for x, z in corners]]),
        ],
        "windows": [window | {"widthCm": 120, "heightCm": 120, "sillCm": 90}],
        "rooms": [{"polygon": [(x * 100, y * 100) for x, y in corners], "heightCm": 250}],
        "items": [
            item | size | {"category": category, "x": x, "y": y}
            for category, (x, y) in ITEM_POSITIONS.items()
            if category in categories
        ],
    } | overrides


def interpret_chat(*prompts, **scene_options):
    """Return the interpretation of each prompt. Each starts from the camera of the one before."""
    scene = SceneInput.model_validate(create_scene(**scene_options))
    interpretations = []
    for prompt in prompts:
        history = [earlier.state for earlier in interpretations if earlier.is_actionable]
        if history:
            scene = scene.model_copy(update={"camera": history[-1].camera})
        interpretations.append(interpret_prompt(prompt, scene, history))
    return interpretations
