"""Shows what a query was understood as, in the order of its words."""

import re
from collections.abc import Sequence

from roomwright.catalog.schemas import SearchChip
from roomwright.catalog.search.criteria import Understanding

# The words that lead into a phrase, as in "desk for a small office".
LEAD_IN = r"(?:\s+(?:for|in|with|and|of|to|a|an|the|my))+"
DANGLING_LEAD_IN_PATTERN = re.compile(rf"{LEAD_IN}\s*$", re.IGNORECASE)


def create_chips(query: str, understood: Sequence[Understanding]) -> list[SearchChip]:
    return [
        SearchChip(kind=entry.kind, label=entry.label, remaining_query=_remove_spans(query, entry))
        for entry in sorted(understood, key=lambda entry: min(entry.spans))
    ]


def _remove_spans(query: str, entry: Understanding) -> str:
    for start, end in sorted(entry.spans, reverse=True):
        query = f"{query[:start]} {query[end:]}"
    words = DANGLING_LEAD_IN_PATTERN.sub("", " " + " ".join(query.split()))
    return words.strip(" ,-")
