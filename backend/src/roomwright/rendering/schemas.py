"""The bodies of the rendering routes, and the types of a render job."""

from datetime import datetime
from enum import StrEnum
from typing import Annotated, Literal
from uuid import UUID

from pydantic import StringConstraints

from roomwright import limits
from roomwright.errors import ErrorResponse
from roomwright.jobs.schemas import BaseJobRequest, JobErrorCode, JobKind, JobStatus
from roomwright.rendering.prompts.answer import Answer
from roomwright.rendering.scene_input import RenderCamera, SceneInput
from roomwright.rendering.style import FloorFinish, InteriorStyle, RenderStyle
from roomwright.schemas import SINGLE_LINE_PATTERN, ApiModel

# Excludes control characters other than tab and line breaks.
PROMPT_PATTERN = r"^[^\x00-\x08\x0b\x0c\x0e-\x1f\x7f]*$"

Prompt = Annotated[
    str,
    StringConstraints(
        strip_whitespace=True, max_length=limits.MAX_PROMPT_LENGTH, pattern=PROMPT_PATTERN
    ),
]
ThreadTitle = Annotated[
    str,
    StringConstraints(
        min_length=1, max_length=limits.MAX_ROOM_LABEL_LENGTH, pattern=SINGLE_LINE_PATTERN
    ),
]


class RenderInput(ApiModel):
    """A new `threadId` starts a thread. A blank `prompt` renders the thread's latest look again."""

    thread_id: UUID
    plan_id: UUID
    # What the camera shows, such as a room's name.
    title: ThreadTitle
    prompt: Prompt
    scene: SceneInput


class RenderJobRequest(BaseJobRequest):
    kind: Literal[JobKind.RENDER]
    input: RenderInput


class RenderPayload(ApiModel):
    scene: SceneInput
    style: RenderStyle
    has_preview_footer: bool


class RenderStage(StrEnum):
    BUILDING = "building"
    RENDERING = "rendering"
    FINISHING = "finishing"


class RenderResult(ApiModel):
    """The picture is served by `GET /renderings/{job id}/image`, and never by its key."""

    kind: Literal[JobKind.RENDER]
    image_key: str


class NothingToRenderResponse(ErrorResponse):
    answer: Answer
    suggestions: list[str]


class PlanColors(ApiModel):
    """The colours that a picture gave to the plan. Null or absent is the plan's own."""

    wall_color: str | None
    floor: FloorFinish
    # By the id of a catalogue category.
    item_colors: dict[str, str]


class PictureView(ApiModel):
    """A cutaway is an orbit view, with no ceilings and the near walls cut down."""

    camera: RenderCamera
    is_cutaway: bool


class Rendering(ApiModel):
    """One message of the user, with the studio's answer and picture. `id` is the job's."""

    id: UUID
    title: str
    prompt: str
    answer: Answer
    # The view that was sent with the prompt, and the view after the prompt's camera moves.
    requested_view: PictureView
    view: PictureView
    colors: PlanColors
    status: JobStatus
    error_code: JobErrorCode | None
    created_at: datetime


class RenderThread(ApiModel):
    id: UUID
    plan_id: UUID
    plan_name: str
    # Oldest first.
    renderings: list[Rendering]
    suggestions: list[str]


class GalleryEntry(ApiModel):
    id: UUID
    thread_id: UUID
    title: str
    status: JobStatus
    created_at: datetime


class GalleryPlan(ApiModel):
    """`planName` is the name at the latest rendering."""

    plan_id: UUID
    plan_name: str
    # Newest first.
    entries: list[GalleryEntry]


class StyleCard(ApiModel):
    id: InteriorStyle
    # A prompt that selects the style.
    name: str
    description: str


class ImageSize(StrEnum):
    FULL = "full"
    THUMBNAIL = "thumbnail"
