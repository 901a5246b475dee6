"""Lists and searches the products."""

from collections.abc import Iterator, Sequence
from functools import reduce
from operator import add

from sqlalchemy import func, select
from sqlmodel import Session

from roomwright.catalog.products import PRODUCTS, load_products
from roomwright.catalog.schemas import ProductPage, ProductQuery, SearchChipKind
from roomwright.catalog.search.chips import create_chips
from roomwright.catalog.search.criteria import SearchCriteria
from roomwright.catalog.search.interpreter import interpret_query
from roomwright.catalog.search.ranking import Condition, Ranking, create_ranking
from roomwright.catalog.search.words import find_nearest_words
from roomwright.catalog.taxonomy import COLORS

MAX_NEAREST_MATCH_COUNT = 48


def list_products(session: Session, parameters: ProductQuery) -> ProductPage:
    criteria, keywords = _understand_query(session, parameters)
    ranking = create_ranking(criteria, keywords)
    conditions = [*_list_filters(parameters), *ranking.scope]

    is_understood = bool(criteria.understood) or not parameters.query.strip()
    exact_conditions = [*conditions, *ranking.requirements]
    total_count = _count_products(session, exact_conditions) if is_understood else 0
    is_nearest_match = total_count == 0 and bool(parameters.query.strip())
    if is_nearest_match:
        total_count = min(_count_products(session, conditions), MAX_NEAREST_MATCH_COUNT)
    else:
        conditions = exact_conditions

    end = min(parameters.cursor + parameters.limit, total_count)
    ids = _load_page_ids(session, conditions, ranking, parameters, end)
    return ProductPage(
        products=list(load_products(session, ids).values()),
        total_count=total_count,
        next_cursor=end if end < total_count else None,
        chips=create_chips(parameters.query, criteria.understood),
        color=COLORS[criteria.color].hex if criteria.color else None,
        is_nearest_match=is_nearest_match,
    )


def _understand_query(
    session: Session, parameters: ProductQuery
) -> tuple[SearchCriteria, list[str]]:
    """Return the criteria and the keywords. A word that no product has is left out."""
    nearest_words = find_nearest_words(session, parameters.query)
    catalog_words = {typed for typed, word in nearest_words.items() if typed == word}
    criteria = interpret_query(parameters.query, parameters.units, catalog_words)
    keywords = []
    for span in criteria.keyword_spans:
        typed_words = parameters.query[slice(*span)].lower().split()
        if text := " ".join(nearest_words.get(word, "") for word in typed_words).strip():
            keywords.append(text)
            criteria.add_understanding(SearchChipKind.KEYWORD, text.capitalize(), span)
    return criteria, keywords


def _list_filters(parameters: ProductQuery) -> Iterator[Condition]:
    yield PRODUCTS.c.is_listed
    if parameters.room:
        yield PRODUCTS.c.room_tags.contains([parameters.room])
    if parameters.category:
        yield PRODUCTS.c.category == parameters.category
    if parameters.brand:
        yield PRODUCTS.c.brand_id == parameters.brand
    if parameters.free_only:
        yield PRODUCTS.c.free_tier


def _count_products(session: Session, conditions: Sequence[Condition]) -> int:
    query = select(func.count()).select_from(PRODUCTS).where(*conditions)
    return session.connection().execute(query).scalar_one()


def _load_page_ids(
    session: Session,
    conditions: Sequence[Condition],
    ranking: Ranking,
    parameters: ProductQuery,
    end: int,
) -> Sequence[str]:
    if end <= parameters.cursor:
        return []
    query = select(PRODUCTS.c.id).where(*conditions)
    if ranking.scores:
        query = query.order_by(reduce(add, ranking.scores).desc())
    if parameters.free_first:
        query = query.order_by(PRODUCTS.c.free_tier.desc())
    query = query.order_by(PRODUCTS.c.display_order, PRODUCTS.c.id).slice(parameters.cursor, end)
    return session.connection().execute(query).scalars().all()
