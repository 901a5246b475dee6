"""The records that describe a product and the generator that builds its model."""

from collections.abc import Callable, Iterable, Mapping
from dataclasses import dataclass
from typing import Any, Generic, NamedTuple, TypeVar

from pydantic import BaseModel, ConfigDict

from roomwright.catalog.modeling import Model
from roomwright.catalog.taxonomy import BRANDS, CATEGORIES, Mount, create_slug


class Size(NamedTuple):
    """Overall dimensions in centimetres."""

    width: float
    depth: float
    height: float


class Parameters(BaseModel):
    """The base of every generator's input. All lengths are in centimetres."""

    model_config = ConfigDict(frozen=True, extra="forbid")

    width: float
    depth: float
    height: float


@dataclass(frozen=True)
class ModelSpec:
    """A family's name and its JSON parameters: all that is stored to rebuild a model."""

    family: str
    parameters: dict[str, Any]

    @property
    def size(self) -> Size:
        return Size(self.parameters["width"], self.parameters["depth"], self.parameters["height"])


ParametersT = TypeVar("ParametersT", bound=Parameters)


@dataclass(frozen=True)
class Family(Generic[ParametersT]):
    name: str
    parameter_type: type[ParametersT]
    build: Callable[[ParametersT], Model]

    def create_spec(self, parameters: ParametersT) -> ModelSpec:
        return ModelSpec(self.name, parameters.model_dump(mode="json"))

    def parse_spec(self, parameters: Mapping[str, Any]) -> ModelSpec:
        """Validate `parameters` read from a data table and fill in their defaults."""
        return self.create_spec(self.parameter_type.model_validate(parameters))


@dataclass(frozen=True)
class Variant:
    id: str
    label: str
    model: ModelSpec


@dataclass(frozen=True)
class ProductDefinition:
    id: str
    name: str
    category: str
    brand: str
    rooms: tuple[str, ...]
    styles: tuple[str, ...]
    materials: tuple[str, ...]
    keywords: tuple[str, ...]
    model: ModelSpec
    # Equal for products that differ only in size or finish.
    construction: str
    # Hex swatches of the primary material; the first is the default.
    colors: tuple[str, ...]
    resizable: bool
    mount: Mount
    elevation_cm: float
    free: bool
    # Empty, or the first variant has the product's own model.
    variants: tuple[Variant, ...]

    @property
    def size(self) -> Size:
        return self.model.size


def define_product(
    *,
    name: str,
    category: str,
    brand: str,
    model: ModelSpec,
    construction: str,
    colors: Iterable[str],
    materials: Iterable[str],
    keywords: Iterable[str] = (),
    styles: Iterable[str] = (),
    rooms: Iterable[str] | None = None,
    resizable: bool = True,
    mount: Mount | None = None,
    elevation_cm: float = 0,
    free: bool = False,
    variants: Iterable[Variant] = (),
) -> ProductDefinition:
    """Create a definition whose id derives from `name`, with its category's defaults."""
    defaults = CATEGORIES[category]
    return ProductDefinition(
        id=create_slug(name),
        name=name,
        category=category,
        brand=brand,
        rooms=defaults.rooms if rooms is None else tuple(rooms),
        styles=tuple(dict.fromkeys((*styles, *BRANDS[brand].styles))),
        materials=tuple(dict.fromkeys(materials)),
        keywords=tuple(dict.fromkeys(keywords)),
        model=model,
        construction=f"{model.family}/{construction}",
        colors=tuple(dict.fromkeys(colors)),
        resizable=resizable,
        mount=mount or defaults.mount,
        elevation_cm=elevation_cm,
        free=free,
        variants=tuple(variants),
    )
