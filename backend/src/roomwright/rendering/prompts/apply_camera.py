"""Carries out camera instructions, without passing through a wall."""

import math

from roomwright import limits
from roomwright.rendering.prompts.answer import TARGET_NAMES, AnswerBuilder
from roomwright.rendering.prompts.instructions import (
    AimCamera,
    CameraInstruction,
    CameraMotion,
    MoveCamera,
)
from roomwright.rendering.prompts.room import cast_ray, get_direction, list_items
from roomwright.rendering.scene_input import RenderCamera, RenderItem, RenderWindow, SceneInput

WALL_CLEARANCE_CM = 22
MIN_MOVE_CM = 5
MAX_MOVE_CM = 2_000
MIN_HEIGHT_CM = 40
MAX_PITCH_DEG = 60
MAX_AIM_PITCH_DEG = 15
MIN_FOV_DEG = 20
MAX_FOV_DEG = 80
MAX_SUBJECT_COUNT = 4
# A window is given by its centre, which lies inside its wall.
SUBJECT_DEPTH_CM = 45
# Each pair is for a negative and for a positive size.
DESCRIPTIONS = {
    CameraMotion.TURN: ("Turned left", "Turned right"),
    CameraMotion.TILT: ("Looked down", "Looked up"),
    CameraMotion.ADVANCE: ("Stepped back", "Moved forward"),
    CameraMotion.SIDESTEP: ("Moved left", "Moved right"),
    CameraMotion.RISE: ("Camera lowered", "Camera raised"),
    CameraMotion.ZOOM: ("Zoomed out", "Zoomed in"),
}


def apply_camera_instruction(
    scene: SceneInput, instruction: CameraInstruction, answer: AnswerBuilder
) -> RenderCamera:
    # The app cut the walls down for this position, so they would hide the room from another.
    is_zoom = isinstance(instruction, MoveCamera) and instruction.motion is CameraMotion.ZOOM
    if scene.is_cutaway and not is_zoom:
        answer.add_note("To change a view from above, use the camera button.")
        return scene.camera
    if isinstance(instruction, AimCamera):
        return _aim_camera(scene, instruction, answer)
    camera = _move_camera(scene, instruction)
    motion, size = instruction.motion, instruction.size
    if camera == scene.camera:
        is_blocked = motion in (CameraMotion.ADVANCE, CameraMotion.SIDESTEP)
        answer.add_note("A wall is in the way." if is_blocked else "The camera goes no further.")
    elif motion is CameraMotion.TURN:
        answer.add_change(motion, f"{DESCRIPTIONS[motion][size > 0]} {abs(size) % 360:g}°")
    else:
        answer.add_change(motion, DESCRIPTIONS[motion][size > 0])
    return camera


def _change_within(value: float, change: float, low: float, high: float) -> float:
    """A `value` that starts outside the range is never moved further out, nor pulled in."""
    return min(max(value + change, min(low, value)), max(high, value))


def _move_camera(scene: SceneInput, move: MoveCamera) -> RenderCamera:
    camera = scene.camera
    match move.motion:
        case CameraMotion.TURN:
            update = {"yaw": (camera.yaw + move.size) % 360}
        case CameraMotion.TILT:
            pitch = _change_within(camera.pitch, move.size, -MAX_PITCH_DEG, MAX_PITCH_DEG)
            update = {"pitch": pitch}
        case CameraMotion.ZOOM:
            fov_deg = _change_within(camera.vertical_fov_deg, -move.size, MIN_FOV_DEG, MAX_FOV_DEG)
            update = {"vertical_fov_deg": fov_deg}
        case CameraMotion.RISE:
            rise_cm = _limit_distance(scene, 0, math.copysign(90, move.size), abs(move.size))
            change_cm = math.copysign(rise_cm, move.size)
            update = {"z": _change_within(camera.z, change_cm, MIN_HEIGHT_CM, MAX_MOVE_CM)}
        case CameraMotion.ADVANCE | CameraMotion.SIDESTEP:
            turn_deg = (90 if move.motion is CameraMotion.SIDESTEP else 0) + 180 * (move.size < 0)
            distance_cm = _limit_distance(scene, camera.yaw + turn_deg, 0, abs(move.size))
            x, y, _ = get_direction(camera.yaw + turn_deg)
            limit_cm = limits.MAX_COORDINATE_CM
            update = {
                "x": _change_within(camera.x, x * distance_cm, -limit_cm, limit_cm),
                "y": _change_within(camera.y, y * distance_cm, -limit_cm, limit_cm),
            }
    return camera.model_copy(update=update)


def _limit_distance(
    scene: SceneInput, yaw_deg: float, pitch_deg: float, distance_cm: float
) -> float:
    hit = cast_ray(scene.meshes, scene.camera, get_direction(yaw_deg, pitch_deg))
    free_cm = min(distance_cm, hit[0] - WALL_CLEARANCE_CM if hit else MAX_MOVE_CM)
    return free_cm if free_cm >= MIN_MOVE_CM else 0


def _aim_camera(scene: SceneInput, aim: AimCamera, answer: AnswerBuilder) -> RenderCamera:
    camera = scene.camera
    name = TARGET_NAMES[aim.targets[0]] if aim.targets else "window"
    subjects: list[RenderItem] | list[RenderWindow] = (
        list_items(scene, aim.targets)
        if aim.targets
        else sorted(
            (window for window in scene.windows if not window.is_door),
            key=lambda window: math.hypot(window.x - camera.x, window.y - camera.y),
        )
    )
    for subject in subjects[:MAX_SUBJECT_COUNT]:
        distance_cm = math.hypot(subject.x - camera.x, subject.y - camera.y)
        yaw = math.degrees(math.atan2(subject.y - camera.y, subject.x - camera.x)) % 360
        hit = cast_ray(scene.meshes, camera, get_direction(yaw))
        if hit is None or hit[0] >= distance_cm - SUBJECT_DEPTH_CM:
            bottom_cm = subject.elevation_cm if isinstance(subject, RenderItem) else subject.sill_cm
            rise_cm = bottom_cm + subject.height_cm / 2 - camera.z
            pitch = math.degrees(math.atan2(rise_cm, distance_cm))
            answer.add_change("aim", f"Facing the {name}")
            pitch = _change_within(0, pitch, -MAX_AIM_PITCH_DEG, MAX_AIM_PITCH_DEG)
            return camera.model_copy(update={"yaw": yaw, "pitch": pitch})
    answer.add_note(f"No {name} can be seen from here.")
    return camera
