"""What an import source says about one product, and how a source or an entry fails."""

from dataclasses import dataclass
from pathlib import Path
from typing import Annotated

from pydantic import BaseModel, BeforeValidator, ConfigDict, Field, ValidationError

from roomwright.catalog.taxonomy import Mount
from roomwright.catalog.taxonomy.terms import split_list
from roomwright.limits import MAX_ITEM_ELEVATION_CM, MAX_ITEM_SIZE_CM

Text = Annotated[str, Field(min_length=1, max_length=300, pattern=r"^[^\x00]*$")]
Length = Annotated[float, Field(gt=0, le=MAX_ITEM_SIZE_CM)]
Rotation = Annotated[tuple[float, ...], Field(min_length=9, max_length=9)]


class SourceError(Exception):
    """The source as a whole cannot be read."""


class EntryError(ValueError):
    """One entry cannot be imported."""


class Entry(BaseModel):
    """Lengths are in centimetres."""

    model_config = ConfigDict(frozen=True, allow_inf_nan=False, str_strip_whitespace=True)

    # Identifies the product across imports.
    id: Text
    name: Text
    file: Path
    author: Text
    license: Text
    category: Text | None = None
    brand: Text | None = None
    tags: Annotated[tuple[Text, ...], BeforeValidator(split_list)] = ()
    width: Length | None = None
    depth: Length | None = None
    height: Length | None = None
    elevation: Annotated[float, Field(ge=0, le=MAX_ITEM_ELEVATION_CM)] = 0
    mount: Annotated[Mount, BeforeValidator(str.lower)] | None = None
    free: bool = False
    resizable: bool = True
    # A row-major matrix that turns the model upright, with its front toward +z.
    rotation: Rotation = (1, 0, 0, 0, 1, 0, 0, 0, 1)
    # False if the source's format stretches a model to the declared size.
    keeps_proportions: bool = True


@dataclass(frozen=True)
class Failure:
    # Where the entry is in its source, such as "line 7".
    location: str
    reason: str


Row = tuple[str, Entry] | Failure


def create_failure(location: str, error: ValueError) -> Failure:
    if not isinstance(error, ValidationError):
        return Failure(location, str(error))
    reasons = (
        f"{detail['loc'][0]} is missing"
        if detail["type"] == "missing"
        else f"{detail['loc'][0]} {detail['input']!r}: {detail['msg']}"
        for detail in error.errors()
    )
    return Failure(location, "; ".join(reasons))


def resolve_model_path(directory: Path, name: str) -> Path:
    path = (directory / name.replace("\\", "/")).resolve()
    if not path.is_relative_to(directory.resolve()):
        raise EntryError(f"file {name!r} is outside the source's directory")
    if not path.is_file():
        raise EntryError(f"file {name!r} does not exist")
    return path
