"""Request and response bodies of the catalogue routes."""

from enum import StrEnum

from pydantic import Field

from roomwright import limits
from roomwright.accounts.models import Units
from roomwright.schemas import ApiModel, Slug

DEFAULT_PAGE_SIZE = 24


class ProductMount(StrEnum):
    FLOOR = "floor"
    WALL = "wall"
    CEILING = "ceiling"
    SURFACE = "surface"


class ProductRole(StrEnum):
    """Decides which overlaps are expected, and what a `surface` product can stand on."""

    RUG = "rug"
    SEAT = "seat"
    TABLE = "table"
    STORAGE = "storage"
    BED = "bed"
    OTHER = "other"


class ProductVariant(ApiModel):
    id: str
    label: str
    width_cm: float
    depth_cm: float
    height_cm: float
    model_key: str


class ProductCredit(ApiModel):
    author: str
    license: str


class Product(ApiModel):
    """The first colour and the first variant, if there are variants, are the defaults."""

    id: str
    name: str
    brand: str | None
    category: str
    category_name: str
    room_tags: list[str]
    width_cm: float
    depth_cm: float
    height_cm: float
    resizable: bool
    colors: list[str]
    variants: list[ProductVariant]
    model_key: str
    free_tier: bool
    mount: ProductMount
    elevation_cm: float
    role: ProductRole
    credit: ProductCredit | None

    @property
    def model_keys(self) -> list[str]:
        return [variant.model_key for variant in self.variants] or [self.model_key]

    def find_variant(self, variant_id: str | None) -> "Product | ProductVariant | None":
        """Return the product itself for a `variant_id` of None."""
        if variant_id is None:
            return self
        return next((variant for variant in self.variants if variant.id == variant_id), None)


class SymbolShape(ApiModel):
    """An even-odd polygon in the footprint, scaled to -0.5..0.5 with the front at +y.

    A null `color` is the item's colour. `shade` multiplies its brightness: 1 leaves it as it is.
    """

    rings: list[list[tuple[float, float]]]
    color: str | None
    shade: float


class ProductSymbol(ApiModel):
    """A model's top view, in painting order."""

    shapes: list[SymbolShape]


class ProductLookupRequest(ApiModel):
    ids: list[Slug] = Field(max_length=limits.MAX_PRODUCT_LOOKUP_COUNT, fail_fast=True)


class ProductEntry(ApiModel):
    """A product with the symbol of each of its models, by `modelKey`."""

    product: Product
    symbols: dict[str, ProductSymbol]


class Facet(ApiModel):
    """`group` is a category's heading. `description` is a brand's."""

    id: str
    name: str
    group: str | None
    description: str | None
    product_count: int
    cover: Product


class CatalogFacets(ApiModel):
    product_count: int
    rooms: list[Facet]
    categories: list[Facet]
    brands: list[Facet]


class ProductQuery(ApiModel):
    """`room`, `category` and `brand` are facet ids. `cursor` is a page's `nextCursor`.

    `units` applies to a size in `query` that names none.
    """

    query: str = Field(default="", max_length=limits.MAX_SEARCH_QUERY_LENGTH)
    units: Units = Units.METRIC
    room: Slug | None = None
    category: Slug | None = None
    brand: Slug | None = None
    free_first: bool = False
    free_only: bool = False
    cursor: int = Field(default=0, ge=0, le=1_000_000)
    limit: int = Field(default=DEFAULT_PAGE_SIZE, ge=1, le=limits.MAX_PRODUCT_PAGE_SIZE)


class SearchChipKind(StrEnum):
    CATEGORY = "category"
    ROOM = "room"
    BRAND = "brand"
    STYLE = "style"
    MATERIAL = "material"
    COLOR = "color"
    SIZE = "size"
    KEYWORD = "keyword"


class SearchChip(ApiModel):
    """One thing that the search understood. Searching for `remainingQuery` removes it."""

    kind: SearchChipKind
    label: str
    remaining_query: str


class ProductPage(ApiModel):
    """`color` is the colour asked for. With `isNearestMatch`, no product met the whole query."""

    products: list[Product]
    total_count: int
    next_cursor: int | None
    chips: list[SearchChip]
    color: str | None
    is_nearest_match: bool
