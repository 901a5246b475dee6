"""What a prompt asks for, before it meets a picture and a room."""

from dataclasses import dataclass
from enum import StrEnum, auto

from roomwright.rendering.prompts.terms import LightAxis, Material, NamedColor, Target
from roomwright.rendering.style import InteriorStyle, TimeOfDay


class Amount(StrEnum):
    SMALL = auto()
    NORMAL = auto()
    LARGE = auto()


@dataclass(frozen=True)
class SetInteriorStyle:
    style: InteriorStyle
    is_negated: bool


@dataclass(frozen=True)
class SetTime:
    time_of_day: TimeOfDay


@dataclass(frozen=True)
class AdjustLight:
    """Changes the light, or inside `SetFinish` a colour. `step` is 1 or -1."""

    axis: LightAxis
    step: int
    amount: Amount
    is_comparative: bool


@dataclass(frozen=True)
class SetFinish:
    """With no `targets` it applies to what was named last."""

    targets: tuple[Target, ...]
    color: NamedColor | None
    materials: tuple[Material, ...]
    shades: tuple[AdjustLight, ...]
    # The target whose colour to copy.
    source: Target | None


@dataclass(frozen=True)
class ClearFinish:
    targets: tuple[Target, ...]


@dataclass(frozen=True)
class KeepFinish:
    """Protects `targets` from a change of style in the same prompt."""

    targets: tuple[Target, ...]


@dataclass(frozen=True)
class RemoveMaterial:
    material: Material


@dataclass(frozen=True)
class SetVisibility:
    targets: tuple[Target, ...]
    is_visible: bool


@dataclass(frozen=True)
class MoveFurniture:
    """Understood only so that the answer can point to the editor."""


@dataclass(frozen=True)
class ReturnToPicture:
    """`number` counts from 1, and None is the previous one. `targets` limits what is taken."""

    number: int | None
    targets: tuple[Target, ...]


@dataclass(frozen=True)
class Restart:
    pass


@dataclass(frozen=True)
class Repeat:
    pass


class CameraMotion(StrEnum):
    TURN = auto()
    TILT = auto()
    ADVANCE = auto()
    SIDESTEP = auto()
    RISE = auto()
    ZOOM = auto()


@dataclass(frozen=True)
class MoveCamera:
    """`size` is degrees or centimetres, positive to the right, up, forward and in."""

    motion: CameraMotion
    size: float


@dataclass(frozen=True)
class AimCamera:
    """With no `targets` it aims at a window."""

    targets: tuple[Target, ...]


CameraInstruction = MoveCamera | AimCamera
StyleInstruction = (
    SetInteriorStyle
    | SetTime
    | AdjustLight
    | SetFinish
    | ClearFinish
    | RemoveMaterial
    | SetVisibility
    | MoveFurniture
)
Instruction = StyleInstruction | CameraInstruction | KeepFinish | ReturnToPicture | Restart | Repeat
