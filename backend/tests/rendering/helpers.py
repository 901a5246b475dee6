import base64
from collections.abc import Callable
from dataclasses import dataclass, field
from io import BytesIO
from uuid import uuid4

import numpy as np
from PIL import Image

from roomwright.jobs.handler import JobError
from roomwright.jobs.schemas import JobErrorCode, JobKind
from roomwright.media.schemas import MediaPurpose
from roomwright.rendering.pictures import CONTENT_TYPE, encode_picture
from roomwright.rendering.prompts.interpreter import interpret_prompt
from roomwright.rendering.scene_input import SceneInput
from roomwright.rendering.schemas import RenderResult
from tests.plans.helpers import Device

WALL_COLOR = "#D9D1C3"
FLOOR_COLOR = "#C69C68"
ITEM_COLOR = "#8FA88F"
CAMERA = {"x": 250, "y": 200, "z": 135, "yaw": 90, "pitch": 0, "verticalFovDeg": 52}
ITEM_POSITIONS = {
    "sofas": (150, 340),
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


def post_render(device, prompt, thread_id=None, **overrides):
    job_input = {
        "threadId": thread_id or str(uuid4()),
        "planId": device.plan_id,
        "title": "Living room",
        "prompt": prompt,
        "scene": create_scene(),
    } | overrides
    body = {"id": str(uuid4()), "kind": "render", "input": job_input}
    return device.account.request("POST", "/ai/jobs", json=body)


def process_white_picture(context, payload):
    content = encode_picture(Image.new("RGB", (1280, 720), "white"), has_footer=False)
    image_key = context.store_file(MediaPurpose.RENDERING, content, CONTENT_TYPE)
    return RenderResult(kind=JobKind.RENDER, image_key=image_key)


def fail_render(context, payload):
    raise JobError(JobErrorCode.PROCESSING_FAILED)


def get_balance(account):
    return account.get_json("/billing/status")["credits"]["balance"]


def has_footer(response):
    """Return whether the bottom left corner of a white picture is darkened."""
    picture = Image.open(BytesIO(response.raise_for_status().content)).convert("L")
    return picture.getpixel((1, picture.height - 2)) < 200


@dataclass
class Chat:
    device: Device
    run_job: Callable
    thread_id: str = field(default_factory=lambda: str(uuid4()))

    @property
    def account(self):
        return self.device.account

    def post_prompt(self, prompt, **overrides):
        return post_render(self.device, prompt, self.thread_id, **overrides)

    def render_prompt(self, prompt, processor=process_white_picture):
        """Run the prompt's job and return its id."""
        job_id = self.post_prompt(prompt).raise_for_status().json()["id"]
        self.run_job(job_id, processor)
        return job_id

    def get_thread(self):
        return self.account.get_json(f"/render-threads/{self.thread_id}")
