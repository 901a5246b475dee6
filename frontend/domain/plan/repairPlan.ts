import { LIMITS } from '@/types/limits.generated';
import type { Plan, Wall } from '@/types/plan';

import { updateCollection } from './changeSet';
import { findEntity, haveSameCollections } from './collections';
import { createEntityId, createWall, EMPTY_PLAN } from './entities';
import { joinAllWalls } from './repair/joinWalls';
import { normalizeItem, normalizeRoom, normalizeWall } from './repair/normalizeEntities';
import { createSeededIdFactory } from './repair/repairIds';
import { repairOpenings } from './repair/repairOpenings';
import { repairRooms } from './repair/repairRooms';
import type { WallLine } from './wall';

function normalizeCollection<Entity extends { id: string }>(
  collection: Readonly<Record<string, Entity>>,
  normalizeEntity: (entity: Entity) => Entity | null,
): Readonly<Record<string, Entity>> {
  const upserts: Entity[] = [];
  const deletedIds: string[] = [];
  for (const entity of Object.values(collection)) {
    const normalized = normalizeEntity(entity);
    if (normalized === null) deletedIds.push(entity.id);
    else if (normalized !== entity) upserts.push(normalized);
  }
  return updateCollection(collection, upserts, deletedIds);
}

/** Of items beyond the limit, which only a merge can produce, those edited last are dropped. */
function repairItems(items: Plan['items']): Plan['items'] {
  const normalizedItems = normalizeCollection(items, normalizeItem);
  const itemList = Object.values(normalizedItems);
  if (itemList.length <= LIMITS.maxItemCount) return normalizedItems;
  const excessIds = itemList
    .sort((a, b) => a.updatedAt - b.updatedAt || (a.id < b.id ? -1 : 1))
    .slice(LIMITS.maxItemCount)
    .map(({ id }) => id);
  return updateCollection(normalizedItems, [], excessIds);
}

/** Equals `repairPlan(plan)`, but skips the walls when `plan` shares them with the repaired `previous`. */
export function repairChangedPlan(previous: Plan, plan: Plan): Plan {
  if (!haveSameCollections(previous, { ...plan, items: previous.items })) return repairPlan(plan);
  const items = repairItems(plan.items);
  return items === plan.items ? plan : { ...plan, items };
}

/**
 * Turns any plan, such as the result of a merge, into one that the server accepts. The result depends only on
 * the content of `plan`, and is `plan` itself when nothing needs repair.
 */
export function repairPlan(plan: Plan): Plan {
  const createId = createSeededIdFactory((id) => findEntity(plan, id) !== undefined);
  const normalizedWalls = normalizeCollection(plan.walls, normalizeWall);
  const orderedWalls = Object.keys(normalizedWalls)
    .sort()
    .map((id) => normalizedWalls[id]);
  const walls = joinAllWalls(normalizedWalls, orderedWalls, 'fixed', createId);
  const openings = repairOpenings(plan.openings, normalizedWalls, walls);
  const rooms = repairRooms(walls, normalizeCollection(plan.rooms, normalizeRoom), createId);
  const repaired = { walls, openings, rooms, items: repairItems(plan.items) };
  return haveSameCollections(plan, repaired) ? plan : repaired;
}

/** Joins loose walls as a committed edit would, brings them within the limits and detects their rooms. */
export function createPlanFromWalls(wallFields: readonly (WallLine & Partial<Wall>)[]): Plan {
  const looseWalls: Record<string, Wall> = {};
  const orderedWalls: Wall[] = [];
  for (let index = 0; index < wallFields.length; index++) {
    const wall = normalizeWall(createWall(wallFields[index]));
    if (wall === null) continue;
    looseWalls[wall.id] = wall;
    orderedWalls.push(wall);
  }
  const walls = joinAllWalls(looseWalls, orderedWalls, 'added', createEntityId);
  return { ...EMPTY_PLAN, walls, rooms: repairRooms(walls, {}, createEntityId) };
}
