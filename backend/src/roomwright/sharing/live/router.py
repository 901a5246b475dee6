from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress
from typing import NoReturn
from uuid import UUID

from anyio import CapacityLimiter, create_task_group, fail_after, to_thread
from fastapi import APIRouter, FastAPI, WebSocket, WebSocketDisconnect, status
from pydantic import ValidationError
from sqlalchemy.exc import SQLAlchemyError

from roomwright.accounts.tokens import decode_access_claims
from roomwright.errors import ApiError, ErrorCode
from roomwright.plans.visitors import Visitor
from roomwright.rate_limits import ADDRESS_LIMIT_CONCURRENCY, get_client_address
from roomwright.schemas import ApiModel
from roomwright.settings import Settings
from roomwright.sharing.live.connection import Connection, LiveClient
from roomwright.sharing.live.grants import GrantLoader
from roomwright.sharing.live.hub import LiveHub
from roomwright.sharing.live.schemas import MAX_CLIENT_MESSAGE_BYTES, LiveHello, LiveRefusal

HELLO_TIMEOUT_SECONDS = 10
SEND_TIMEOUT_SECONDS = 10


@asynccontextmanager
async def run_hub(app: FastAPI) -> AsyncIterator[None]:
    state = app.state
    state.live_rate_limit_threads = CapacityLimiter(ADDRESS_LIMIT_CONCURRENCY)
    state.live_hub = LiveHub(
        state.plan_event_bus, GrantLoader(state.engine), state.settings.live_check_interval_seconds
    )
    async with state.live_hub.run_tasks():
        yield


router = APIRouter(lifespan=run_hub)


@router.websocket("/plans/{plan_id}/live")
async def follow_plan(websocket: WebSocket, plan_id: UUID) -> None:
    """Receive a `LiveHello`, then send `LiveMessage`s. A silent or stalled client is dropped."""
    await websocket.accept()
    refusal_code = None
    try:
        client = await _receive_client(websocket, plan_id)
        with websocket.app.state.live_hub.connect_client(client) as connection:
            async with create_task_group() as group:
                group.start_soon(_send_messages, websocket, connection)
                group.start_soon(_wait_for_disconnect, websocket)
    except* ApiError as errors:
        refusal_code = next(item.code for item in errors.exceptions if isinstance(item, ApiError))
    except* SQLAlchemyError:
        refusal_code = ErrorCode.SERVICE_UNAVAILABLE
    except* (WebSocketDisconnect, TimeoutError):
        refusal_code = None
    if refusal_code is not None:
        await _refuse_client(websocket, refusal_code)


async def _receive_client(websocket: WebSocket, plan_id: UUID) -> LiveClient:
    await _count_connection(websocket)
    with fail_after(HELLO_TIMEOUT_SECONDS):
        text = await _receive_text(websocket)
    try:
        hello = LiveHello.model_validate_json(text)
    except ValidationError:
        raise ApiError(ErrorCode.VALIDATION_FAILED, "The message is not a LiveHello.") from None

    settings: Settings = websocket.app.state.settings
    session_id = expiry_time = None
    if (token := hello.access_token) is not None:
        session_id, expiry_time = decode_access_claims(settings, token)
    return LiveClient(
        plan_id=plan_id,
        visitor=Visitor(session_id=session_id, link_token=hello.link_token),
        device_id=hello.device_id,
        expiry_time=expiry_time,
    )


async def _count_connection(websocket: WebSocket) -> None:
    state = websocket.app.state
    await to_thread.run_sync(
        state.rate_limiter.count_attempt_if_available,
        "live connection",
        await get_client_address(websocket),
        state.settings.live_connection_limit_per_address,
        limiter=state.live_rate_limit_threads,
    )


async def _receive_text(websocket: WebSocket) -> str:
    message = await websocket.receive()
    if message["type"] == "websocket.disconnect":
        raise WebSocketDisconnect(message["code"])
    text: str | None = message.get("text")
    if text is None or len(text) > MAX_CLIENT_MESSAGE_BYTES:
        raise ApiError(
            ErrorCode.VALIDATION_FAILED,
            f"A message must be text of at most {MAX_CLIENT_MESSAGE_BYTES} bytes.",
        )
    return text


async def _wait_for_disconnect(websocket: WebSocket) -> NoReturn:
    await _receive_text(websocket)
    raise ApiError(ErrorCode.VALIDATION_FAILED, "LiveHello is the client's only message.")


async def _send_messages(websocket: WebSocket, connection: Connection) -> NoReturn:
    while True:
        await _send_message(websocket, await connection.wait_for_message())


async def _send_message(websocket: WebSocket, message: ApiModel) -> None:
    with fail_after(SEND_TIMEOUT_SECONDS):
        await websocket.send_text(message.model_dump_json())


async def _refuse_client(websocket: WebSocket, code: ErrorCode) -> None:
    with suppress(WebSocketDisconnect, TimeoutError):
        await _send_message(websocket, LiveRefusal(type="refusal", code=code))
        with fail_after(SEND_TIMEOUT_SECONDS):
            await websocket.close(status.WS_1008_POLICY_VIOLATION)
