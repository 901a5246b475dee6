"""Computes each product's position in lists and its size relative to its category."""

import zlib
from bisect import bisect_left
from collections import defaultdict
from collections.abc import Callable, Iterable, Sequence
from itertools import zip_longest

from roomwright.catalog.families import ProductDefinition
from roomwright.catalog.taxonomy import CATEGORIES

ProductGroup = Sequence[ProductDefinition]


def sort_for_display(definitions: ProductGroup) -> list[ProductDefinition]:
    """Alternate between categories, and within each between constructions."""
    by_category = _group_products(definitions, lambda product: product.category)
    return _interleave_groups(
        _vary_category(by_category[key]) for key in CATEGORIES if key in by_category
    )


def compute_size_percentiles(definitions: ProductGroup) -> dict[str, float]:
    """Return, by product id, the share of its category that has a smaller volume."""
    percentiles: dict[str, float] = {}
    for group in _group_products(definitions, lambda product: product.category).values():
        volumes = sorted(map(_get_volume, group))
        for product in group:
            percentiles[product.id] = bisect_left(volumes, _get_volume(product)) / len(volumes)
    return percentiles


def _vary_category(products: ProductGroup) -> list[ProductDefinition]:
    # A checksum shuffles brands and sizes, and gives the same order on every run.
    shuffled = sorted(products, key=lambda product: zlib.crc32(product.id.encode()))
    return _interleave_groups(
        _group_products(shuffled, lambda product: product.construction).values()
    )


def _group_products(
    products: ProductGroup, get_key: Callable[[ProductDefinition], str]
) -> dict[str, list[ProductDefinition]]:
    groups = defaultdict(list)
    for product in products:
        groups[get_key(product)].append(product)
    return groups


def _interleave_groups(groups: Iterable[ProductGroup]) -> list[ProductDefinition]:
    return [product for row in zip_longest(*groups) for product in row if product is not None]


def _get_volume(product: ProductDefinition) -> float:
    return product.size.width * product.size.depth * product.size.height
