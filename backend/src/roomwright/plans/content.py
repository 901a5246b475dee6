"""Reads and writes the entity and tombstone rows of a plan."""

from collections.abc import Collection, Iterable, Mapping, Sequence
from typing import Any, TypeVar
from uuid import UUID

from sqlalchemy import ColumnElement, String, Table, any_, literal, select
from sqlalchemy.dialects.postgresql import ARRAY, insert
from sqlmodel import Session, SQLModel

from roomwright.plans.batch import BatchEffect
from roomwright.plans.entities import Entity, Opening, Room, Wall
from roomwright.plans.models import OpeningRow, RoomRow, TombstoneRow, WallRow

EntityT = TypeVar("EntityT", bound=Entity)

# Content is accessed through tables rather than ORM objects: a plan has thousands of rows.
TOMBSTONE_TABLE = SQLModel.metadata.tables[TombstoneRow.__tablename__]
TABLE_BY_ENTITY_TYPE: Mapping[type[Entity], Table] = {
    Wall: SQLModel.metadata.tables[WallRow.__tablename__],
    Opening: SQLModel.metadata.tables[OpeningRow.__tablename__],
    Room: SQLModel.metadata.tables[RoomRow.__tablename__],
}


def filter_by_type(entities: Iterable[Entity], entity_type: type[EntityT]) -> list[EntityT]:
    return [entity for entity in entities if isinstance(entity, entity_type)]


def load_entities_by_id(session: Session, plan_id: UUID, ids: Collection[str]) -> dict[str, Entity]:
    return {
        entity.id: entity
        for entity_type, table in TABLE_BY_ENTITY_TYPE.items()
        for entity in _load_entities(session, plan_id, entity_type, _is_in(table.c.id, ids))
    }


def load_walls(session: Session, plan_id: UUID, ids: Collection[str]) -> list[Wall]:
    if not ids:
        return []
    return _load_entities(session, plan_id, Wall, _is_in(TABLE_BY_ENTITY_TYPE[Wall].c.id, ids))


def load_openings_of_walls(
    session: Session, plan_id: UUID, wall_ids: Collection[str]
) -> list[Opening]:
    if not wall_ids:
        return []
    condition = _is_in(TABLE_BY_ENTITY_TYPE[Opening].c.wall_id, wall_ids)
    return _load_entities(session, plan_id, Opening, condition)


def load_entities_since(
    session: Session, plan_id: UUID, entity_type: type[EntityT], version: int
) -> list[EntityT]:
    condition = TABLE_BY_ENTITY_TYPE[entity_type].c.version > version
    return _load_entities(session, plan_id, entity_type, condition)


def load_tombstone_ids(session: Session, plan_id: UUID, ids: Collection[str]) -> list[str]:
    return _load_tombstone_ids(session, plan_id, _is_in(TOMBSTONE_TABLE.c.id, ids))


def load_tombstone_ids_since(session: Session, plan_id: UUID, version: int) -> list[str]:
    return _load_tombstone_ids(session, plan_id, TOMBSTONE_TABLE.c.version > version)


def write_batch_effect(session: Session, plan_id: UUID, version: int, effect: BatchEffect) -> None:
    common_values = {"plan_id": plan_id, "version": version}
    deleted = [entity for key, entity in effect.replaced.items() if key not in effect.upserted]
    for entity_type, table in TABLE_BY_ENTITY_TYPE.items():
        upserted = filter_by_type(effect.upserted.values(), entity_type)
        rows = [entity.model_dump(by_alias=False) | common_values for entity in upserted]
        _upsert_rows(session, table, rows)
        deleted_ids = [entity.id for entity in filter_by_type(deleted, entity_type)]
        _delete_rows(session, table, plan_id, deleted_ids)
    tombstones = [{"id": entity_id} | common_values for entity_id in effect.tombstoned_ids]
    _upsert_rows(session, TOMBSTONE_TABLE, tombstones)
    _delete_rows(session, TOMBSTONE_TABLE, plan_id, effect.restored_ids)


def copy_entities(session: Session, source_plan_id: UUID, plan_id: UUID, version: int) -> None:
    new_values: dict[str, ColumnElement[Any]] = {
        "plan_id": literal(plan_id),
        "version": literal(version),
    }
    for table in TABLE_BY_ENTITY_TYPE.values():
        columns = [new_values.get(column.name, column) for column in table.c]
        rows = select(*columns).where(table.c.plan_id == source_plan_id)
        session.connection().execute(insert(table).from_select(table.c.keys(), rows))


def _is_in(column: ColumnElement[str], values: Collection[str]) -> ColumnElement[bool]:
    # One array parameter, since `IN` would exceed PostgreSQL's limit of 65,535 parameters.
    return column == any_(literal(list(values), ARRAY(String)))


def _load_entities(
    session: Session, plan_id: UUID, entity_type: type[EntityT], condition: ColumnElement[bool]
) -> list[EntityT]:
    table = TABLE_BY_ENTITY_TYPE[entity_type]
    query = select(table).where(table.c.plan_id == plan_id, condition).order_by(table.c.id)
    rows = session.connection().execute(query).mappings()
    return [entity_type.model_validate(dict(row)) for row in rows]


def _load_tombstone_ids(
    session: Session, plan_id: UUID, condition: ColumnElement[bool]
) -> list[str]:
    columns = TOMBSTONE_TABLE.c
    query = select(columns.id).where(columns.plan_id == plan_id, condition).order_by(columns.id)
    return list(session.connection().scalars(query))


def _upsert_rows(session: Session, table: Table, rows: Sequence[Mapping[str, Any]]) -> None:
    if not rows:
        return
    statement = insert(table)
    new_values = {
        column.name: statement.excluded[column.name] for column in table.c if not column.primary_key
    }
    session.connection().execute(
        statement.on_conflict_do_update(constraint=table.primary_key, set_=new_values), rows
    )


def _delete_rows(session: Session, table: Table, plan_id: UUID, ids: Collection[str]) -> None:
    if ids:
        statement = table.delete().where(table.c.plan_id == plan_id, _is_in(table.c.id, ids))
        session.connection().execute(statement)
