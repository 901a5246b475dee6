"""The base class and field types of every request and response body."""

from typing import Annotated

from pydantic import BaseModel, ConfigDict, StringConstraints
from pydantic.alias_generators import to_camel

# Excludes control characters: PostgreSQL cannot store NUL. Pydantic rejects lone surrogates in any
# string that has a constraint.
SINGLE_LINE_PATTERN = r"^[^\x00-\x1f\x7f]*$"
# The largest integer that a JavaScript number holds exactly.
MAX_SAFE_INTEGER = 2**53 - 1

# The id of a catalogue product, variant, category, room or brand.
Slug = Annotated[str, StringConstraints(pattern=r"^[A-Za-z0-9][A-Za-z0-9_.-]{0,119}$")]


class ApiModel(BaseModel):
    """A body that is camelCase in JSON and snake_case in Python."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        allow_inf_nan=False,
    )
