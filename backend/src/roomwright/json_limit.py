"""Bounds the number of values in a body, which decides what parsing it costs.

Parsing blocks the event loop, and 16 MB of empty lists would take seconds and 400 MB.
"""

from http import HTTPStatus

from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

# The largest plan has about 750,000, most of them in its rooms' polygons.
MAX_JSON_VALUE_COUNT = 1_000_000
# One of these precedes every value of an array or an object.
VALUE_DELIMITERS = (b"[", b"{", b",")


class JsonLimitMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        value_count = 0

        async def receive_within_limit() -> Message:
            nonlocal value_count
            message = await receive()
            value_count += sum(map(message.get("body", b"").count, VALUE_DELIMITERS))
            if value_count > MAX_JSON_VALUE_COUNT:
                raise HTTPException(
                    HTTPStatus.UNPROCESSABLE_ENTITY,
                    f"The body holds over {MAX_JSON_VALUE_COUNT} JSON values.",
                )
            return message

        await self.app(scope, receive_within_limit, send)
