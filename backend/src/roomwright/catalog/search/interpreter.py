"""Turns a query in plain words into search criteria."""

from collections.abc import Sequence, Set

from roomwright.accounts.models import Units
from roomwright.catalog.schemas import SearchChipKind
from roomwright.catalog.search.criteria import SearchCriteria, SizeRange, Span
from roomwright.catalog.search.head_noun import HeadNoun, find_head_noun
from roomwright.catalog.search.mentions import Mention, find_mentions
from roomwright.catalog.search.seats import SEATS_PATTERN, parse_seat_count
from roomwright.catalog.search.sizes import find_sizes
from roomwright.catalog.search.vocabulary import BED_WIDTHS_CM, Term, TermKind
from roomwright.catalog.taxonomy import CATEGORIES, COLORS

BED_CATEGORIES = {
    *(key for key, category in CATEGORIES.items() if category.role == "bed"),
    "headboards",
}


def interpret_query(query: str, units: Units, catalog_words: Set[str]) -> SearchCriteria:
    criteria = SearchCriteria()
    text = _extract_sizes(query, units, criteria)
    text = _extract_seats(text, criteria)
    described, parts = _separate_parts(find_mentions(text, catalog_words))
    head = find_head_noun(described) or find_head_noun(parts)
    if head:
        _apply_head_noun(head, criteria)
    for mention in (*described, *parts):
        if head and mention in head.mentions:
            continue
        if mention.term is None or (mention in parts and mention.term.label):
            criteria.keyword_spans.append(mention.span)
        else:
            _apply_term(mention, mention.term, criteria)
    criteria.keyword_spans = _attach_numbers(query, criteria.keyword_spans)
    return criteria


def _attach_numbers(query: str, spans: Sequence[Span]) -> list[Span]:
    """Join a number to the keyword after it, as in "6 drawer", and drop any other number."""
    keyword_spans = []
    number_span = None
    for start, end in sorted(spans):
        if query[start:end].isdigit():
            number_span = (start, end)
        elif number_span and not query[number_span[1] : start].strip(" -"):
            keyword_spans.append((number_span[0], end))
        else:
            keyword_spans.append((start, end))
    return keyword_spans


def _blank_span(text: str, span: Span) -> str:
    start, end = span
    return text[:start] + " " * (end - start) + text[end:]


def _extract_sizes(text: str, units: Units, criteria: SearchCriteria) -> str:
    for size in list(find_sizes(text, units)):
        criteria.sizes += size.ranges
        criteria.add_understanding(SearchChipKind.SIZE, size.label, size.span)
        text = _blank_span(text, size.span)
    return text


def _extract_seats(text: str, criteria: SearchCriteria) -> str:
    match = SEATS_PATTERN.search(text)
    if match is None:
        return text
    criteria.seat_count = parse_seat_count(match)
    criteria.add_understanding(SearchChipKind.SIZE, f"Seats {criteria.seat_count}", match.span())
    return _blank_span(text, match.span())


def _separate_parts(mentions: Sequence[Mention]) -> tuple[list[Mention], list[Mention]]:
    """Separate what describes the product from what follows "with". Drop what is negated."""
    described: list[Mention] = []
    parts: list[Mention] = []
    targets = {TermKind.CONNECTOR: described, TermKind.PART_CONNECTOR: parts, TermKind.NEGATION: []}
    target = described
    for mention in mentions:
        if mention.term and mention.term.kind in targets and not mention.is_guess:
            target = targets[mention.term.kind]
        target.append(mention)
    return described, parts


def _apply_head_noun(head: HeadNoun, criteria: SearchCriteria) -> None:
    criteria.categories = head.term.categories
    criteria.related_categories = head.term.related_categories
    # "Loveseat" and "desk lamp" each name a part of their category.
    if not head.term.is_generic:
        criteria.phrases.append(" ".join(mention.text for mention in reversed(head.mentions)))
    spans = (mention.span for mention in head.mentions)
    criteria.add_understanding(SearchChipKind.CATEGORY, head.term.label, *spans)


def _apply_term(mention: Mention, term: Term, criteria: SearchCriteria) -> None:
    match term.kind:
        case TermKind.ROOM:
            criteria.rooms.append(term.id)
            chip_kind = SearchChipKind.ROOM
        case TermKind.BRAND:
            criteria.brands.append(term.id)
            chip_kind = SearchChipKind.BRAND
        case TermKind.STYLE:
            criteria.styles.append(term.id)
            chip_kind = SearchChipKind.STYLE
        case TermKind.MATERIAL:
            criteria.materials.append(term.id)
            # Oak and brass are also finishes.
            if term.id in COLORS and criteria.color is None:
                criteria.color = term.id
            chip_kind = SearchChipKind.MATERIAL
        case TermKind.COLOR if criteria.color in (None, *criteria.materials):
            criteria.color = term.id
            chip_kind = SearchChipKind.COLOR
        case TermKind.SMALL | TermKind.LARGE:
            criteria.relative_size = "small" if term.kind is TermKind.SMALL else "large"
            chip_kind = SearchChipKind.SIZE
        case TermKind.BED_SIZE if BED_CATEGORIES & {*criteria.categories} and not criteria.sizes:
            min_cm, max_cm = BED_WIDTHS_CM[term.id]
            criteria.sizes.append(SizeRange("width", min_cm, max_cm))
            criteria.phrases.append(mention.words[0])
            chip_kind = SearchChipKind.SIZE
        case TermKind.BED_SIZE | TermKind.NOUN | TermKind.NEED:
            criteria.keyword_spans.append(mention.span)
            return
        case _:
            return
    criteria.add_understanding(chip_kind, term.label, mention.span)
