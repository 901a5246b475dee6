"""What the studio says back, in the user's words."""

from collections.abc import Iterable

from roomwright.rendering.prompts.terms import Surface, Target
from roomwright.rendering.style import FurnitureKind
from roomwright.schemas import ApiModel

TARGET_NAMES: dict[Target, str] = {
    **{target: target.value for target in (*Surface, *FurnitureKind)},
    FurnitureKind.ARMCHAIR: "armchairs",
    FurnitureKind.CHAIR: "chairs",
    FurnitureKind.TABLE: "tables",
    FurnitureKind.KITCHEN: "kitchen units",
    FurnitureKind.LAMP: "lamps",
    FurnitureKind.PLANT: "plants",
    FurnitureKind.ART: "wall art",
    FurnitureKind.MIRROR: "mirrors",
    FurnitureKind.TELEVISION: "TV",
}


class AppliedChange(ApiModel):
    text: str
    color: str | None


class Answer(ApiModel):
    """`notes` are sentences about what was understood but could not be done."""

    applied: list[AppliedChange]
    notes: list[str]
    unknown_phrases: list[str]


class AnswerBuilder:
    def __init__(self) -> None:
        self.changes: dict[str, AppliedChange] = {}
        self.notes: list[str] = []

    def add_change(self, key: str, text: str, color: str | None = None) -> None:
        """A later change with the same `key` replaces an earlier one."""
        self.changes[key] = AppliedChange(text=text[0].upper() + text[1:], color=color)

    def add_note(self, text: str) -> None:
        self.notes.append(text)

    def build_answer(self, unknown_phrases: Iterable[str]) -> Answer:
        return Answer(
            applied=list(self.changes.values()),
            notes=list(dict.fromkeys(self.notes)),
            unknown_phrases=list(unknown_phrases),
        )
