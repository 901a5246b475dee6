"""Decides what one live connection is sent next."""

import asyncio
import time
from collections import deque
from collections.abc import Awaitable, Callable
from dataclasses import dataclass
from uuid import UUID

from roomwright.errors import ApiError, ErrorCode
from roomwright.plans.events import PlanSaved
from roomwright.plans.visitors import Visitor
from roomwright.schemas import ApiModel
from roomwright.sharing.live.grants import DatabaseSnapshot, Grant
from roomwright.sharing.live.schemas import LiveChange, LiveHeartbeat, LivePresence, LiveState

HEARTBEAT_INTERVAL_SECONDS = 20
# A slower client loses the oldest saves, and receives one `LiveState` in their place.
MAX_PENDING_SAVE_COUNT = 32


@dataclass(frozen=True, kw_only=True)
class LiveClient:
    plan_id: UUID
    visitor: Visitor
    device_id: UUID | None
    # When the access token expires, in seconds since the epoch. None for a link token.
    expiry_time: float | None

    def has_expired(self) -> bool:
        return self.expiry_time is not None and self.expiry_time <= time.time()


class Connection:
    """The hub's calls never wait, so a slow client delays only itself."""

    def __init__(
        self, client: LiveClient, load_grant: Callable[[LiveClient], Awaitable[Grant]]
    ) -> None:
        self.client = client
        # None until the client is authorized, and it is sent nothing before that.
        self.grant: Grant | None = None
        self._load_grant = load_grant
        # The latest version that the client has been told of or has saved itself.
        self._version = 0
        self._is_outdated = False
        self._pending_saves: deque[PlanSaved] = deque(maxlen=MAX_PENDING_SAVE_COUNT)
        self._presence: LivePresence | None = None
        self._sent_presence: LivePresence | None = None
        self._has_work = asyncio.Event()

    def mark_outdated(self) -> None:
        self._is_outdated = True
        self._has_work.set()

    def add_save(self, save: PlanSaved) -> None:
        self._pending_saves.append(save)
        self._has_work.set()

    def set_presence(self, presence: LivePresence) -> None:
        self._presence = presence
        self._has_work.set()

    def compare_with_snapshot(self, snapshot: DatabaseSnapshot) -> None:
        if self.grant is None:
            return
        versions = snapshot.versions_by_plan_id.get(self.client.plan_id)
        session_id = self.client.visitor.session_id
        if (
            versions is None
            or versions.version > self._version
            or versions.metadata_version > self.grant.metadata_version
            or (session_id is not None and session_id not in snapshot.session_ids)
            or self.client.has_expired()
        ):
            self.mark_outdated()

    async def wait_for_message(self) -> ApiModel:
        """Return the next message to send. Raise `ApiError` once the client has lost access."""
        heartbeat_time = asyncio.get_running_loop().time() + HEARTBEAT_INTERVAL_SECONDS
        while True:
            self._has_work.clear()
            if self.grant is None or self._is_outdated:
                return await self._create_state()
            if self._pending_saves:
                if change := self._convert_save(self._pending_saves.popleft(), self.grant):
                    return change
            elif self._presence is not None and self._presence != self._sent_presence:
                self._sent_presence = self._presence
                return self._presence
            else:
                try:
                    async with asyncio.timeout_at(heartbeat_time):
                        await self._has_work.wait()
                except TimeoutError:
                    return LiveHeartbeat(type="heartbeat")

    async def _create_state(self) -> LiveState:
        # Cleared first, so that an event during the queries causes another authorization.
        self._is_outdated = False
        if self.client.has_expired():
            raise ApiError(ErrorCode.UNAUTHENTICATED, "The access token expired.")
        self.grant = grant = await self._load_grant(self.client)
        self._version = grant.summary.version
        participant_id = grant.participant.id if grant.participant else None
        return LiveState(type="state", plan=grant.summary, participant_id=participant_id)

    def _convert_save(self, save: PlanSaved, grant: Grant) -> LiveChange | None:
        if save.version <= self._version:
            return None
        # Checking each save keeps it from a revoked client even if the revocation's event was lost.
        if save.metadata_version > grant.metadata_version or save.version > self._version + 1:
            self._is_outdated = True
            return None
        is_caller = save.user_id == grant.user_id
        if is_caller and save.device_id == self.client.device_id:
            self._version = save.version
            return None
        if save.changes is None:
            self._is_outdated = True
            return None
        self._version = save.version
        editors = [
            editor.model_copy(update={"is_caller": is_caller}) for editor in save.changes.editors
        ]
        return LiveChange(
            type="change",
            base_version=save.version - 1,
            version=save.version,
            updated_at=save.updated_at,
            changes=save.changes.model_copy(update={"editors": editors}),
        )
