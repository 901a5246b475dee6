"""Interprets a prompt as changes to the thread's latest picture."""

from collections.abc import Sequence
from dataclasses import dataclass

from roomwright.rendering.prompts.answer import TARGET_NAMES, Answer, AnswerBuilder
from roomwright.rendering.prompts.apply_camera import apply_camera_instruction
from roomwright.rendering.prompts.apply_style import StyleEditor
from roomwright.rendering.prompts.finishes import keep_finish
from roomwright.rendering.prompts.instructions import (
    AimCamera,
    Instruction,
    KeepFinish,
    MoveCamera,
    Repeat,
    Restart,
    ReturnToPicture,
)
from roomwright.rendering.prompts.parse_finishes import DECOR_BY_KIND
from roomwright.rendering.prompts.parser import parse_prompt
from roomwright.rendering.prompts.room import may_be_in_view
from roomwright.rendering.prompts.terms import Target
from roomwright.rendering.scene_input import RenderCamera, SceneInput
from roomwright.rendering.style import FurnitureKind, RenderStyle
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
    for instruction in sorted(parsed.instructions[:MAX_INSTRUCTION_COUNT], key=_get_phase):
        match instruction:
            case ReturnToPicture():
                scene = _return_to_picture(instruction, history, editor)
            case Restart():
                editor.style = RenderStyle()
                answer.add_change("restart", "Your plan\u2019s own colours")
            case KeepFinish(targets):
                for target in set(targets).difference(answer.changes):
                    editor.style = keep_finish(editor.style, start.style, scene, target)
            case Repeat():
                is_repeat = True
            case MoveCamera() | AimCamera():
                camera = apply_camera_instruction(scene, instruction, answer)
                scene = scene.model_copy(update={"camera": camera})
            case _:
                editor.apply_instruction(instruction)
        editor.scene = scene

    has_changed = (editor.style, scene.camera) != (start.style, start.camera)
    unseen_kinds = _list_unseen_kinds(scene, answer)
    for kind in unseen_kinds:
        answer.add_note(f"This view doesn\u2019t show the {TARGET_NAMES[kind]}.")
    has_moved = bool(history) and start.camera != history[-1].camera
    if not history:
        is_actionable = is_repeat or bool(answer.changes)
    else:
        is_visible = has_moved or len(unseen_kinds) < len(answer.changes)
        is_actionable = is_repeat or (has_changed and is_visible)

    if is_actionable and has_moved:
        answer.add_change("view", "New view")
    if not is_actionable:
        if answer.changes and not has_changed:
            answer.add_note("The picture looks like that already.")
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


def _get_phase(instruction: Instruction) -> int:
    """Going back comes first and keeping last, wherever the prompt names them."""
    if isinstance(instruction, ReturnToPicture | Restart):
        return 0
    return 2 if isinstance(instruction, KeepFinish) else 1


def _list_unseen_kinds(scene: SceneInput, answer: AnswerBuilder) -> list[FurnitureKind]:
    """List the changed kinds that the picture will not show. Decor may be added in view."""
    return [
        kind
        for kind in FurnitureKind
        if kind in answer.changes and kind not in DECOR_BY_KIND and not may_be_in_view(scene, kind)
    ]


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
