"""Keeps the tokens in URLs out of Uvicorn's request and WebSocket logs."""

import logging
import re

UVICORN_LOGGER_NAMES = ("uvicorn.access", "uvicorn.error")
UUID_PATTERN = re.compile(r"[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}")
# No fixed segment of a route is this long, and every token is longer. Deciding by length also
# covers a link that reaches no route, as when a messenger has altered it.
MIN_SECRET_LENGTH = 27
REDACTED = "[redacted]"


def redact_url(url: str) -> str:
    """Replace the query string, and each long path segment that is not a UUID."""
    path, separator, _ = url.partition("?")
    segments = [
        segment if len(segment) < MIN_SECRET_LENGTH or UUID_PATTERN.fullmatch(segment) else REDACTED
        for segment in path.split("/")
    ]
    return "/".join(segments) + (f"?{REDACTED}" if separator else "")


def redact_record(record: logging.LogRecord) -> bool:
    if isinstance(record.args, tuple):
        record.args = tuple(
            redact_url(value) if isinstance(value, str) and _is_url(value) else value
            for value in record.args
        )
    return True


def install_log_redaction() -> None:
    for name in UVICORN_LOGGER_NAMES:
        logging.getLogger(name).addFilter(redact_record)


def _is_url(value: str) -> bool:
    return value.startswith(("/", "http://", "https://"))
