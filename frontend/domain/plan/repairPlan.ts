import type { Plan, Wall } from '@/types/plan';

import { updateCollection } from './changeSet';
import { createEntityId, createWall } from './entities';
import { joinAllWalls } from './repair/joinWalls';
import { normalizeRoom, normalizeWall } from './repair/normalizeEntities';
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

/**
 * Turns any plan, such as the result of a merge, into one that the server accepts. The result depends only on
 * the content of `plan`, and is `plan` itself when nothing needs repair.
 */
export function repairPlan(plan: Plan): Plan {
  const createId = createSeededIdFactory((id) => id in plan.walls || id in plan.openings || id in plan.rooms);
  const normalizedWalls = normalizeCollection(plan.walls, normalizeWall);
  const orderedWalls = Object.keys(normalizedWalls)
    .sort()
    .map((id) => normalizedWalls[id]);
  const walls = joinAllWalls(normalizedWalls, orderedWalls, 'fixed', createId);
  const openings = repairOpenings(plan.openings, normalizedWalls, walls);
  const rooms = repairRooms(walls, normalizeCollection(plan.rooms, normalizeRoom), createId);
  const isUnchanged = walls === plan.walls && openings === plan.openings && rooms === plan.rooms;
  return isUnchanged ? plan : { walls, openings, rooms };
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
  return { walls, openings: {}, rooms: repairRooms(walls, {}, createEntityId) };
}
