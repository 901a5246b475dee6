"""The base parameters of the generators whose products come from design tables."""

from roomwright.catalog.families.definition import Parameters, Size
from roomwright.catalog.modeling import Material, get_metal, get_wood


class BrandedParameters(Parameters):
    brand: str

    @property
    def size(self) -> Size:
        return Size(self.width, self.depth, self.height)

    @property
    def wood(self) -> Material:
        return get_wood(self.brand)

    @property
    def metal(self) -> Material:
        return get_metal(self.brand)
