"""Reduces a sequence of change sets to the rows that they change."""

from collections.abc import Iterable, Mapping, Sequence, Set
from dataclasses import dataclass

from roomwright.errors import ApiError, ErrorCode
from roomwright.plans.entities import Entity
from roomwright.plans.schemas import ChangeSet


@dataclass(frozen=True, kw_only=True)
class StoredContent:
    """Some of a plan's rows."""

    entities: Mapping[str, Entity]
    tombstone_ids: Set[str]


@dataclass(frozen=True, kw_only=True)
class BatchEffect:
    # The new state of each entity that differs from its stored state.
    upserted: Mapping[str, Entity]
    # The stored state of each entity that is overwritten or deleted.
    replaced: Mapping[str, Entity]
    # Tombstones to write. An ignored upsert rewrites its tombstone, so its sender learns of it.
    tombstoned_ids: Set[str]
    restored_ids: Set[str]

    @property
    def is_empty(self) -> bool:
        return not self.upserted and not self.tombstoned_ids


def get_upserted_entities(changes: ChangeSet) -> list[Entity]:
    return [*changes.walls, *changes.openings, *changes.rooms, *changes.items]


def get_referenced_ids(change_sets: Iterable[ChangeSet]) -> set[str]:
    ids: set[str] = set()
    for changes in change_sets:
        ids.update(entity.id for entity in get_upserted_entities(changes))
        ids.update(opening.wall_id for opening in changes.openings)
        ids.update(changes.deleted_ids)
    return ids


def compute_batch_effect(change_sets: Sequence[ChangeSet], stored: StoredContent) -> BatchEffect:
    """Apply `change_sets` in order to the stored state of the ids that they reference."""
    entities = dict(stored.entities)
    tombstone_ids = set(stored.tombstone_ids)
    written_tombstone_ids: set[str] = set()

    for changes in change_sets:
        restored_ids = set(changes.restored_ids)
        for entity in get_upserted_entities(changes):
            if entity.id in tombstone_ids and entity.id not in restored_ids:
                written_tombstone_ids.add(entity.id)
                continue
            _check_entity_type(entity, entities.get(entity.id) or stored.entities.get(entity.id))
            tombstone_ids.discard(entity.id)
            entities[entity.id] = entity
        for entity_id in changes.deleted_ids:
            if entities.pop(entity_id, None) is not None:
                tombstone_ids.add(entity_id)
                written_tombstone_ids.add(entity_id)

    return BatchEffect(
        upserted=_get_difference(entities, stored.entities),
        replaced=_get_difference(stored.entities, entities),
        tombstoned_ids=written_tombstone_ids & tombstone_ids,
        restored_ids=stored.tombstone_ids - tombstone_ids,
    )


def _check_entity_type(entity: Entity, previous: Entity | None) -> None:
    if previous is not None and type(previous) is not type(entity):
        raise ApiError(
            ErrorCode.INVALID_PLAN,
            f"The id {entity.id} already belongs to an entity of type {type(previous).__name__}.",
        )


def _get_difference(
    entities: Mapping[str, Entity], other_entities: Mapping[str, Entity]
) -> dict[str, Entity]:
    return {key: entity for key, entity in entities.items() if other_entities.get(key) != entity}
