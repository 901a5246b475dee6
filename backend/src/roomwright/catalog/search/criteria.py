"""What a query asks for: the output of the interpreter and the input of the ranking."""

from dataclasses import dataclass, field
from typing import Literal

from roomwright.catalog.schemas import SearchChipKind

# Start and end offsets in the query.
Span = tuple[int, int]
# `main` is the dimension by which a category is sold. `long` and `short` are the sides of the
# footprint, or of the face for a product on a wall.
Dimension = Literal["width", "depth", "height", "main", "long", "short"]


@dataclass(frozen=True)
class SizeRange:
    dimension: Dimension
    min_cm: float | None = None
    max_cm: float | None = None
    # The size that ranks best, if the query names one.
    target_cm: float | None = None


@dataclass(frozen=True)
class Understanding:
    """One interpreted part of a query, which the client shows as a chip."""

    kind: SearchChipKind
    label: str
    spans: tuple[Span, ...]


@dataclass
class SearchCriteria:
    categories: tuple[str, ...] = ()
    # These also match, and rank below `categories`.
    related_categories: tuple[str, ...] = ()
    rooms: list[str] = field(default_factory=list)
    brands: list[str] = field(default_factory=list)
    styles: list[str] = field(default_factory=list)
    materials: list[str] = field(default_factory=list)
    # The id of the swatch in which to show the results.
    color: str | None = None
    sizes: list[SizeRange] = field(default_factory=list)
    relative_size: Literal["small", "large"] | None = None
    seat_count: int | None = None
    # Text that ranks a product higher and has no chip of its own.
    phrases: list[str] = field(default_factory=list)
    # Words outside the vocabulary, such as a product's name.
    keyword_spans: list[Span] = field(default_factory=list)
    understood: list[Understanding] = field(default_factory=list)

    def add_understanding(self, kind: SearchChipKind, label: str, *spans: Span) -> None:
        self.understood.append(Understanding(kind, label, spans))
