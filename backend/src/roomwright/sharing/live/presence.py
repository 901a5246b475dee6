"""Tracks who has each plan open. Every API process announces its own clients to the others."""

import asyncio
import time
from collections.abc import Collection, Iterable, Mapping
from typing import Literal, NamedTuple
from uuid import UUID, uuid4

from roomwright.plans.events import PlanEventBus
from roomwright.schemas import ApiModel
from roomwright.sharing.live.connection import Connection
from roomwright.sharing.live.schemas import LiveParticipant, LivePresence

# Arrivals within this time share one message, which bounds the cost of a crowd.
BATCH_SECONDS = 0.1
REFRESH_INTERVAL_SECONDS = 20
# The clients of a process that crashed disappear after this time.
ANNOUNCEMENT_LIFETIME_SECONDS = 50


class PresenceAnnounced(ApiModel):
    """The clients that one process has in a plan."""

    type: Literal["presence"] = "presence"
    process_id: UUID
    participants: list[LiveParticipant]
    viewer_count: int
    # True while the process knows of no other process with clients in the plan.
    requests_reply: bool


class ReceivedAnnouncement(NamedTuple):
    announcement: PresenceAnnounced
    expiry_time: float


class PresenceTracker:
    def __init__(
        self, bus: PlanEventBus, connections_by_plan_id: Mapping[UUID, Collection[Connection]]
    ) -> None:
        self._bus = bus
        self._connections_by_plan_id = connections_by_plan_id
        self._process_id = uuid4()
        self._received_by_plan_id: dict[UUID, dict[UUID, ReceivedAnnouncement]] = {}
        self._changed_plan_ids: set[UUID] = set()
        self._has_changes = asyncio.Event()

    def mark_changed(self, plan_id: UUID) -> None:
        self._changed_plan_ids.add(plan_id)
        self._has_changes.set()

    def forget_plan(self, plan_id: UUID) -> None:
        self._received_by_plan_id.pop(plan_id, None)

    def receive_announcement(self, plan_id: UUID, announcement: PresenceAnnounced) -> None:
        if announcement.process_id == self._process_id:
            return
        received = self._received_by_plan_id.setdefault(plan_id, {})
        if announcement.requests_reply or announcement.process_id not in received:
            self.mark_changed(plan_id)
        expiry_time = time.monotonic() + ANNOUNCEMENT_LIFETIME_SECONDS
        received[announcement.process_id] = ReceivedAnnouncement(announcement, expiry_time)
        self._update_connections(plan_id, self._describe_local_clients(plan_id))

    async def announce_changes(self) -> None:
        while True:
            await self._has_changes.wait()
            await asyncio.sleep(BATCH_SECONDS)
            self._has_changes.clear()
            plan_ids, self._changed_plan_ids = self._changed_plan_ids, set()
            announcements = {key: self._describe_local_clients(key) for key in plan_ids}
            for plan_id, announcement in announcements.items():
                self._update_connections(plan_id, announcement)
            await self._bus.publish(announcements)

    async def refresh_announcements(self) -> None:
        while True:
            await asyncio.sleep(REFRESH_INTERVAL_SECONDS)
            for plan_id in self._connections_by_plan_id:
                self.mark_changed(plan_id)

    def _describe_local_clients(self, plan_id: UUID) -> PresenceAnnounced:
        connections = self._connections_by_plan_id.get(plan_id, ())
        participants = [item.grant.participant for item in connections if item.grant is not None]
        return PresenceAnnounced(
            process_id=self._process_id,
            participants=_merge_participants(filter(None, participants)),
            viewer_count=participants.count(None),
            requests_reply=plan_id not in self._received_by_plan_id,
        )

    def _update_connections(self, plan_id: UUID, local: PresenceAnnounced) -> None:
        received = self._received_by_plan_id.get(plan_id, {}).values()
        now = time.monotonic()
        announcements = [local, *(item.announcement for item in received if item.expiry_time > now)]
        presence = LivePresence(
            type="presence",
            participants=_merge_participants(
                participant for item in announcements for participant in item.participants
            ),
            viewer_count=sum(item.viewer_count for item in announcements),
        )
        for connection in self._connections_by_plan_id.get(plan_id, ()):
            if connection.grant is not None:
                connection.set_presence(presence)


def _merge_participants(participants: Iterable[LiveParticipant]) -> list[LiveParticipant]:
    """Return each person once, the owner first, in an order that every process agrees on."""
    participant_by_id = {participant.id: participant for participant in participants}
    return sorted(participant_by_id.values(), key=lambda item: (not item.is_owner, item.id))
