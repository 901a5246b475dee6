"""Reads and writes the entity and tombstone rows of a plan."""

from collections.abc import Collection, Iterable, Mapping, Sequence
from functools import cache
from typing import Any
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    Executable,
    Select,
    String,
    Table,
    any_,
    bindparam,
    cast,
    func,
    literal,
    select,
    union_all,
)
from sqlalchemy.dialects.postgresql import ARRAY, insert
from sqlmodel import Session, SQLModel

from roomwright.plans.batch import BatchEffect, StoredContent
from roomwright.plans.entities import Entity, Opening, PlacedItem, Room, Wall, filter_by_type
from roomwright.plans.models import ItemRow, OpeningRow, RoomRow, TombstoneRow, WallRow
from roomwright.plans.schemas import PlanChanges, PlanEditor

# Content is accessed through tables rather than ORM objects: a plan has thousands of rows.
TOMBSTONE_TABLE = SQLModel.metadata.tables[TombstoneRow.__tablename__]
TABLE_BY_ENTITY_TYPE: Mapping[type[Entity], Table] = {
    Wall: SQLModel.metadata.tables[WallRow.__tablename__],
    Opening: SQLModel.metadata.tables[OpeningRow.__tablename__],
    Room: SQLModel.metadata.tables[RoomRow.__tablename__],
    PlacedItem: SQLModel.metadata.tables[ItemRow.__tablename__],
}
ENTITY_TYPE_BY_TABLE_NAME = {table.name: key for key, table in TABLE_BY_ENTITY_TYPE.items()}
CONTENT_TABLES = (*TABLE_BY_ENTITY_TYPE.values(), TOMBSTONE_TABLE)

PLAN_ID = bindparam("plan_id", type_=TOMBSTONE_TABLE.c.plan_id.type)
# One array parameter, since `IN` would exceed PostgreSQL's limit of 65,535 parameters.
ANY_ID = any_(bindparam("ids", type_=ARRAY(String)))


def _select_rows(table: Table, condition: ColumnElement[bool]) -> Select[str, str, str]:
    """Select rows as JSON, which lets one query read tables of different shapes."""
    row_json = cast(func.row_to_json(table.table_valued()), String)
    return select(literal(table.name), table.c.id, row_json).where(
        table.c.plan_id == PLAN_ID, condition
    )


CONTENT_BY_ID_QUERY = union_all(
    *(_select_rows(table, table.c.id == ANY_ID) for table in CONTENT_TABLES),
    _select_rows(TABLE_BY_ENTITY_TYPE[Opening], TABLE_BY_ENTITY_TYPE[Opening].c.wall_id == ANY_ID),
)
CONTENT_SINCE_QUERY = union_all(
    *(_select_rows(table, table.c.version > bindparam("version")) for table in CONTENT_TABLES)
)


def load_content_by_id(session: Session, plan_id: UUID, ids: Collection[str]) -> StoredContent:
    """Load the entities and tombstones with `ids`, and the openings of the walls among them."""
    return _load_content(session, CONTENT_BY_ID_QUERY, {"plan_id": plan_id, "ids": list(ids)})


def create_plan_changes(
    entities: Collection[Entity], deleted_ids: Iterable[str], editors: list[PlanEditor]
) -> PlanChanges:
    entities = sorted(entities, key=lambda entity: entity.id)
    return PlanChanges(
        walls=filter_by_type(entities, Wall),
        openings=filter_by_type(entities, Opening),
        rooms=filter_by_type(entities, Room),
        items=filter_by_type(entities, PlacedItem),
        deleted_ids=sorted(deleted_ids),
        editors=editors,
    )


def load_plan_changes(
    session: Session,
    plan_id: UUID,
    version: int,
    editors: list[PlanEditor],
    *,
    include_tombstones: bool,
) -> PlanChanges:
    changed = _load_content(session, CONTENT_SINCE_QUERY, {"plan_id": plan_id, "version": version})
    deleted_ids = changed.tombstone_ids if include_tombstones else ()
    return create_plan_changes(changed.entities.values(), deleted_ids, editors)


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


def _load_content(
    session: Session, query: Executable, parameters: Mapping[str, Any]
) -> StoredContent:
    entities: dict[str, Entity] = {}
    tombstone_ids: set[str] = set()
    rows = session.connection().execute(query, parameters)
    for table_name, row_id, row_json in rows:
        if table_name == TOMBSTONE_TABLE.name:
            tombstone_ids.add(row_id)
        else:
            entities[row_id] = ENTITY_TYPE_BY_TABLE_NAME[table_name].model_validate_json(row_json)
    return StoredContent(entities=entities, tombstone_ids=tombstone_ids)


@cache
def _get_upsert_statement(table: Table) -> Executable:
    statement = insert(table)
    new_values = {
        column.name: statement.excluded[column.name] for column in table.c if not column.primary_key
    }
    return statement.on_conflict_do_update(constraint=table.primary_key, set_=new_values)


def _upsert_rows(session: Session, table: Table, rows: Sequence[Mapping[str, Any]]) -> None:
    if rows:
        session.connection().execute(_get_upsert_statement(table), rows)


def _delete_rows(session: Session, table: Table, plan_id: UUID, ids: Collection[str]) -> None:
    if ids:
        statement = table.delete().where(table.c.plan_id == PLAN_ID, table.c.id == ANY_ID)
        session.connection().execute(statement, {"plan_id": plan_id, "ids": list(ids)})
