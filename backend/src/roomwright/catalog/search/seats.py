"""Reads a number of seats from a query or from a product's description."""

import re

NUMBER_WORDS = (
    "one", "two", "three", "four", "five", "six", "seven", "eight", "nine", "ten", "eleven",
    "twelve",
)  # fmt: skip
COUNT = rf"(?:[1-9][0-9]?|{'|'.join(NUMBER_WORDS)})"
PEOPLE = r"(?:seaters?|seats?|persons?|people|guests)"
SEATS_PATTERN = re.compile(
    rf"""
    \b(?:(?:for|seats|seating|to\ seat)\s+)?(?<![.,])({COUNT})[\s-]*{PEOPLE}\b
    | \b(?:seats|seating|to\ seat)\s+({COUNT})\b
    | \bfor\s+({COUNT})(?=\s*$|,\s|\s+(?:in|with|under|and)\s)
    """,
    re.IGNORECASE | re.VERBOSE | re.ASCII,
)


def parse_seat_count(match: re.Match[str]) -> int:
    count = next(group for group in match.groups() if group).lower()
    return int(count) if count.isdigit() else NUMBER_WORDS.index(count) + 1


def find_seat_count(text: str) -> int | None:
    match = SEATS_PATTERN.search(text)
    return parse_seat_count(match) if match else None
