"""Reads a table of model-labelled prompts and compares each with its interpretation.

A row is `earlier prompts | prompt | changes | unknown words`. Earlier prompts are separated by `>`.
`changes` lists everything that the prompt changes, and any other change is a mismatch:

- `style=`, `time=`, `hide=`, `show=` and `add=` take a value.
- `warmth`, `brightness`, `yaw`, `pitch`, `x`, `y`, `z` and `fov` take `+` or `-`. The camera looks
  along +y, so its right is -x.
- A target takes `color/material`. The colour is a vocabulary name, `lighter`, `darker`, `any` or
  `none`. An empty part is unchanged.
"""

from dataclasses import dataclass
from pathlib import Path

from roomwright.rendering.palettes import resolve_palette
from roomwright.rendering.prompts.finishes import get_finish
from roomwright.rendering.prompts.room import find_plan_color
from roomwright.rendering.prompts.terms import Surface
from roomwright.rendering.prompts.vocabulary import get_prompt_vocabulary
from roomwright.rendering.scene_input import SceneInput
from roomwright.rendering.style import FurnitureKind
from tests.rendering.helpers import create_scene, interpret_chat

SCENE = SceneInput.model_validate(create_scene())


@dataclass(frozen=True)
class PromptCase:
    earlier_prompts: list[str]
    prompt: str
    changes: set[str]
    unknown_words: list[str]


def load_cases(file_name):
    lines = Path(__file__).with_name(file_name).read_text(encoding="utf-8").splitlines()
    rows = [line.split("|") for line in lines if line and not line.startswith("#")]
    return [
        PromptCase(
            [text for text in earlier.split(">") if text.strip()],
            prompt.strip(),
            set(changes.split()),
            unknown.split(),
        )
        for earlier, prompt, changes, unknown in rows
    ]


def run_case(case):
    """Return the changes in the table's notation, and the text that was reported as unknown."""
    *earlier, result = interpret_chat(*(case.earlier_prompts or [""]), case.prompt)
    before, after = earlier[-1].state, result.state
    changes = {*list_setting_changes(before, after), *list_finish_changes(before, after, case)}
    return changes, " ".join(result.answer.unknown_phrases)


def list_setting_changes(before, after):
    old, new = before.style, after.style
    if old.interior_style != new.interior_style:
        yield f"style={new.interior_style or 'none'}"
    if old.time_of_day != new.time_of_day:
        yield f"time={new.time_of_day}"
    yield from (f"hide={kind}" for kind in {*new.hidden_kinds} - {*old.hidden_kinds})
    yield from (f"show={kind}" for kind in {*old.hidden_kinds} - {*new.hidden_kinds})
    yield from (f"add={decor}" for decor in {*new.added_decor} - {*old.added_decor})
    old_camera, new_camera = before.camera, after.camera
    differences = {
        "warmth": new.warmth - old.warmth,
        "brightness": new.brightness - old.brightness,
        "yaw": 180 - (180 - new_camera.yaw + old_camera.yaw) % 360,
        "fov": new_camera.vertical_fov_deg - old_camera.vertical_fov_deg,
    } | {name: getattr(new_camera, name) - getattr(old_camera, name) for name in ("pitch", *"xyz")}
    for name, difference in differences.items():
        if abs(difference) > 0.01:
            yield f"{name}={'+' if difference > 0 else '-'}"


def list_finish_changes(before, after, case):
    for target in (*Surface, *FurnitureKind):
        old, new = get_finish(before.style, target), get_finish(after.style, target)
        if old == new:
            continue
        labels = [
            change.split("=")[1] for change in case.changes if change.startswith(f"{target}=")
        ]
        color = labels[0].split("/")[0] if labels else ""
        shown_color = get_finish(resolve_palette(before.style), target).color
        if old.color == new.color:
            color = ""
        elif not is_color_match(color, new.color, shown_color or find_plan_color(SCENE, target)):
            color = str(new.color)
        material = "" if old.material == new.material else f"/{new.material or 'none'}"
        yield f"{target}={color}{material}"


def is_color_match(label, color, previous_color):
    if color is None:
        return label == "none"
    lightening = sum(bytes.fromhex(color[1:])) - sum(bytes.fromhex(previous_color[1:]))
    if label in ("any", "lighter", "darker"):
        return label == "any" or (lightening > 0) == (label == "lighter")
    term = get_prompt_vocabulary().terms.get(label)
    return term is not None and color == (term.color.hex if term.color else term.material.color)
