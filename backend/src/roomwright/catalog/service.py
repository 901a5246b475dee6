"""Lists and searches the products."""

from collections.abc import Iterator
from functools import reduce
from operator import add

from sqlalchemy import func, literal, select
from sqlmodel import Session

from roomwright.catalog.products import PRODUCTS, load_products
from roomwright.catalog.schemas import ProductPage, ProductQuery, SearchChipKind
from roomwright.catalog.search.chips import create_chips
from roomwright.catalog.search.criteria import SearchCriteria
from roomwright.catalog.search.interpreter import interpret_query
from roomwright.catalog.search.ranking import (
    Condition,
    Ranking,
    create_ranking,
    list_request_scores,
)
from roomwright.catalog.search.words import find_known_words, find_nearest_words, split_words
from roomwright.catalog.taxonomy import COLORS

MAX_NEAREST_MATCH_COUNT = 48


def list_products(session: Session, parameters: ProductQuery) -> ProductPage:
    criteria, keywords = _parse_product_query(session, parameters)
    ranking = create_ranking(criteria, keywords)
    total_count, ids = _load_page(session, ranking, parameters)

    is_nearest_match = bool(parameters.query.strip()) and not (total_count and criteria.understood)
    if is_nearest_match:
        total_count, ids = _load_page(session, ranking.relax(), parameters)
        total_count = min(total_count, MAX_NEAREST_MATCH_COUNT)
        ids = ids[: max(0, total_count - parameters.cursor)]

    end = parameters.cursor + len(ids)
    return ProductPage(
        products=list(load_products(session, ids).values()),
        total_count=total_count,
        next_cursor=end if end < total_count else None,
        chips=create_chips(parameters.query, criteria.understood),
        color=COLORS[criteria.color].hex if criteria.color else None,
        is_nearest_match=is_nearest_match,
    )


def _parse_product_query(
    session: Session, parameters: ProductQuery
) -> tuple[SearchCriteria, list[str]]:
    """Return the criteria and the keywords. A word that no product has is left out."""
    query = parameters.query
    known_words = find_known_words(session, split_words(query))
    criteria = interpret_query(query, parameters.units, known_words)
    words_by_span = {span: split_words(query[slice(*span)]) for span in criteria.keyword_spans}
    unknown_words = {word for words in words_by_span.values() for word in words} - known_words
    matches = {word: word for word in known_words} | find_nearest_words(session, unknown_words)
    keywords = []
    for span, words in words_by_span.items():
        if keyword := " ".join(matches[word] for word in words if word in matches):
            keywords.append(keyword)
            criteria.add_understanding(SearchChipKind.KEYWORD, keyword.capitalize(), span)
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


def _load_page(
    session: Session, ranking: Ranking, parameters: ProductQuery
) -> tuple[int, list[str]]:
    """Return the number of matches and the ids of one page, from one scan of the products."""
    scores = [*ranking.scores, *list_request_scores(parameters)]
    score = reduce(add, scores, literal(0)).label("score")
    matches = (
        select(PRODUCTS.c.id, score, PRODUCTS.c.free_tier, PRODUCTS.c.display_order)
        .where(*_list_filters(parameters), *ranking.scope, *ranking.requirements)
        .cte()
    )
    free_first = [matches.c.free_tier.desc()] if parameters.free_first else []
    page = (
        select(matches.c.id)
        .order_by(matches.c.score.desc(), *free_first, matches.c.display_order, matches.c.id)
        .offset(parameters.cursor)
        .limit(parameters.limit)
    )
    count = select(func.count()).select_from(matches)
    query = select(count.scalar_subquery(), func.array(page.scalar_subquery()))
    total_count, ids = session.connection().execute(query).one()
    return total_count, ids
