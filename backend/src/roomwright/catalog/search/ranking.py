"""Translates search criteria into SQL conditions, each with a weight in the ranking."""

from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from typing import Any

from sqlalchemy import ColumnElement, case, func, literal, literal_column, or_, select

from roomwright.catalog.products import PRODUCTS
from roomwright.catalog.schemas import ProductQuery
from roomwright.catalog.search.criteria import Dimension, SearchCriteria, SizeRange
from roomwright.catalog.search.vocabulary import CATEGORIES_MEASURED_BY_HEIGHT, MATERIAL_GROUPS
from roomwright.catalog.taxonomy import COLORS

EXACT_NAME_WEIGHT = 24
REQUIRED_WEIGHT = 12
KEYWORD_WEIGHT = 6
CATEGORY_WEIGHT = 5
ATTRIBUTE_WEIGHT = 3
COLOR_WEIGHT = 1
# A product loses one point for each such share by which it misses a size.
SIZE_DEVIATION_STEP = 0.05
MAX_SIZE_PENALTY = 6
# The share of a category that counts as small, and as large.
RELATIVE_SIZE_SHARE = 0.3

Condition = ColumnElement[bool]


@dataclass(frozen=True)
class Ranking:
    """A result meets `scope` and `requirements`, and ranks by the sum of `scores`."""

    scope: list[Condition]
    requirements: list[Condition]
    scores: list[ColumnElement[Any]]

    def relax(self) -> "Ranking":
        """Return the ranking of nearest matches, in which a requirement only scores."""
        scores = [_create_score_term(condition, REQUIRED_WEIGHT) for condition in self.requirements]
        return Ranking(self.scope, [], [*scores, *self.scores])


def create_ranking(criteria: SearchCriteria, keywords: Sequence[str]) -> Ranking:
    """Rank by `criteria` and by `keywords`, which are words that products have."""
    requirements = list(_list_requirements(criteria))
    attributes = list(_list_attributes(criteria))
    scores = [
        *(
            _create_score_term(_match_text(text), KEYWORD_WEIGHT)
            for text in (*criteria.phrases, *keywords)
        ),
        *_list_preferences(criteria),
    ]
    if criteria.categories:
        categories = (*criteria.categories, *criteria.related_categories)
        scores += [_create_score_term(condition, ATTRIBUTE_WEIGHT) for condition in attributes]
        return Ranking([PRODUCTS.c.category.in_(categories)], requirements, scores)
    # Without a category, the other words have to select the products.
    if keywords:
        requirements.append(or_(*(_match_text(keyword) for keyword in keywords)))
    return Ranking([], requirements + attributes, scores)


def list_request_scores(parameters: ProductQuery) -> Iterator[ColumnElement[int]]:
    """Favor the product that the query names in full, and those usual in the browsed room."""
    name = parameters.query.strip()
    # PostgreSQL rejects NUL and lone surrogates, and no name has an unprintable character.
    if name and name.isprintable():
        yield _create_score_term(func.lower(PRODUCTS.c.name) == name.lower(), EXACT_NAME_WEIGHT)
    if parameters.room:
        yield _score_usual_room([parameters.room])


def _score_usual_room(rooms: Sequence[str]) -> ColumnElement[int]:
    # A product's first room is its usual one.
    return _create_score_term(PRODUCTS.c.room_tags[1].in_(rooms), ATTRIBUTE_WEIGHT)


def _list_requirements(criteria: SearchCriteria) -> Iterator[Condition]:
    for material in criteria.materials:
        condition = _create_overlap_condition(
            "materials", [material, *MATERIAL_GROUPS.get(material, ())]
        )
        if material in COLORS:
            condition |= _create_overlap_condition("colors", [COLORS[material].hex])
        yield condition
    for size in criteria.sizes:
        if size.min_cm is not None:
            yield _get_size(size.dimension) >= size.min_cm
        if size.max_cm is not None:
            yield _get_size(size.dimension) <= size.max_cm
    if criteria.seat_count is not None:
        yield PRODUCTS.c.seat_count == criteria.seat_count


def _list_attributes(criteria: SearchCriteria) -> Iterator[Condition]:
    if criteria.rooms:
        yield _create_overlap_condition("room_tags", criteria.rooms)
    if criteria.brands:
        yield PRODUCTS.c.brand_id.in_(criteria.brands)
    for style in criteria.styles:
        yield _create_overlap_condition("styles", [style])
    if criteria.relative_size == "small":
        yield PRODUCTS.c.size_percentile <= RELATIVE_SIZE_SHARE
    if criteria.relative_size == "large":
        yield PRODUCTS.c.size_percentile >= 1 - RELATIVE_SIZE_SHARE


def _list_preferences(criteria: SearchCriteria) -> Iterator[ColumnElement[Any]]:
    if criteria.related_categories:
        yield _create_score_term(PRODUCTS.c.category.in_(criteria.categories), CATEGORY_WEIGHT)
    if criteria.rooms:
        yield _score_usual_room(criteria.rooms)
    if criteria.color:
        # Any product can take any colour, so the swatches only rank.
        family = COLORS[criteria.color].family
        swatches = [color.hex for color in COLORS.values() if color.family == family]
        yield _create_score_term(_create_overlap_condition("colors", swatches), COLOR_WEIGHT)
    yield from map(_score_size, criteria.sizes)


def _score_size(size: SizeRange) -> ColumnElement[Any]:
    """Penalize the distance from the target or, without one, from the range."""
    size_cm = _get_size(size.dimension)
    min_cm = size.target_cm or size.min_cm
    max_cm = size.target_cm or size.max_cm
    distance_cm = func.greatest(
        0, min_cm - size_cm if min_cm else 0, size_cm - max_cm if max_cm else 0
    )
    step_cm = max(min_cm or max_cm or 0, 1) * SIZE_DEVIATION_STEP
    return -func.least(func.round(distance_cm / step_cm), MAX_SIZE_PENALTY)


def _get_size(dimension: Dimension) -> ColumnElement[float]:
    width, depth, height = PRODUCTS.c.width_cm, PRODUCTS.c.depth_cm, PRODUCTS.c.height_cm
    other_side = case((PRODUCTS.c.mount == "wall", height), else_=depth)
    sizes: dict[Dimension, ColumnElement[float]] = {
        "width": width,
        "depth": depth,
        "height": height,
        "main": case((PRODUCTS.c.category.in_(CATEGORIES_MEASURED_BY_HEIGHT), height), else_=width),
        "long": func.greatest(width, other_side),
        "short": func.least(width, other_side),
    }
    return sizes[dimension]


def _match_text(text: str) -> Condition:
    # As a subquery, the text is parsed once rather than for each row.
    query = select(func.plainto_tsquery(literal_column("'english'"), text)).scalar_subquery()
    return PRODUCTS.c.search_vector.bool_op("@@")(query)


def _create_overlap_condition(column_name: str, values: list[str]) -> Condition:
    column = PRODUCTS.c[column_name]
    return column.bool_op("&&")(literal(values, column.type))


def _create_score_term(condition: Condition, weight: int) -> ColumnElement[int]:
    return case((condition, weight), else_=0)
