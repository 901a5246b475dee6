"""Interprets a prompt as changes to the thread's latest picture."""

from collections.abc import Sequence
from dataclasses import dataclass

from roomwright.rendering.prompts.answer import Answer, AnswerBuilder
from roomwright.rendering.prompts.apply_camera import apply_camera_instruction
from roomwright.rendering.prompts.apply_style import StyleEditor
from roomwright.rendering.prompts.instructions import (
    AimCamera,
    MoveCamera,
    Repeat,
    Restart,
    ReturnToPicture,
)
from roomwright.rendering.prompts.parser import parse_prompt
from roomwright.rendering.prompts.terms import Target
from roomwright.rendering.scene_input import RenderCamera, SceneInput
from roomwright.rendering.style import RenderStyle
from roomwright.schemas import ApiModel

# Bounds the ray casts of one prompt.
MAX_INSTRUCTION_COUNT = 24


class PictureState(ApiModel):
    """Everything that a later reply builds on."""

    style: RenderStyle
    camera: RenderCamera
    is_cutaway: bool
    subjects: tuple[Target, ...] = ()


@dataclass(frozen=True, kw_only=True)
class Interpretation:
    state: PictureState
    answer: Answer
    # False if rendering `state` would not give the user anything that was asked for.
    is_actionable: bool


def interpret_prompt(
    text: str, scene: SceneInput, history: Sequence[PictureState]
) -> Interpretation:
    """`history` holds the finished pictures, oldest first. `scene` has the camera to start from.

    A blank `text` renders the latest look again, from the camera of `scene`.
    """
    parsed = parse_prompt(text)
    answer = AnswerBuilder()
    start = PictureState(
        style=history[-1].style if history else RenderStyle(),
        camera=scene.camera,
        is_cutaway=scene.is_cutaway,
        subjects=history[-1].subjects if history else (),
    )
    editor = StyleEditor(start.style, start.subjects, scene, answer)
    is_repeat = not text.strip()
    if len(parsed.instructions) > MAX_INSTRUCTION_COUNT:
        answer.add_note(f"Only the first {MAX_INSTRUCTION_COUNT} changes were made.")
    # The picture to go back to comes first, wherever the reply names it.
    for instruction in sorted(
        parsed.instructions[:MAX_INSTRUCTION_COUNT],
        key=lambda instruction: not isinstance(instruction, ReturnToPicture | Restart),
    ):
        match instruction:
            case ReturnToPicture():
                scene = _return_to_picture(instruction, history, editor)
            case Restart():
                editor.style = RenderStyle()
                answer.add_change("restart", "Your plan\u2019s own colours")
            case Repeat():
                is_repeat = True
            case MoveCamera() | AimCamera():
                camera = apply_camera_instruction(scene, instruction, answer)
                scene = scene.model_copy(update={"camera": camera})
            case _:
                editor.apply_instruction(instruction)
        editor.scene = scene

    has_changed = (editor.style, scene.camera) != (start.style, start.camera)
    is_actionable = is_repeat or has_changed or (bool(answer.changes) and not history)
    if history and start.camera != history[-1].camera:
        answer.add_change("view", "New view")
    if not is_actionable and answer.changes.keys() - {"view"}:
        answer.add_note("The picture looks like that already.")
    if not is_actionable:
        answer.changes.clear()
    state = PictureState(
        style=editor.style,
        camera=scene.camera,
        is_cutaway=scene.is_cutaway,
        subjects=editor.subjects,
    )
    return Interpretation(
        state=state, answer=answer.build_answer(parsed.unknown_phrases), is_actionable=is_actionable
    )


def _return_to_picture(
    instruction: ReturnToPicture, history: Sequence[PictureState], editor: StyleEditor
) -> SceneInput:
    """Give `editor` the picture's style, and return the scene with the picture's camera."""
    scene = editor.scene
    number = len(history) - 1 if instruction.number is None else instruction.number
    if not 1 <= number <= len(history):
        editor.answer.add_note("There is no such picture in this chat yet.")
        return scene
    picture = history[number - 1]
    if instruction.targets:
        editor.copy_finishes(picture.style, instruction.targets, f"as in picture {number}")
        return scene
    editor.style = picture.style
    editor.answer.add_change("return", f"Back to picture {number}")
    # A cutaway's meshes fit only the camera that the app cut them for.
    if not (picture.is_cutaway or scene.is_cutaway):
        return scene.model_copy(update={"camera": picture.camera})
    if picture.camera != scene.camera:
        editor.answer.add_note("The view stays as it is. Use the camera button to change it.")
    return scene
