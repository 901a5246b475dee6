import type { ChangeSet, Plan } from '@/types/plan';

import { areOpeningsEqual, areRoomsEqual, areWallsEqual } from './entityEquality';

type Collection<Entity> = Readonly<Record<string, Entity>>;

export function createChangeSet(changes: Partial<ChangeSet> = {}): ChangeSet {
  return {
    walls: changes.walls ?? [],
    openings: changes.openings ?? [],
    rooms: changes.rooms ?? [],
    deletedIds: changes.deletedIds ?? [],
    restoredIds: changes.restoredIds ?? [],
  };
}

export function isChangeSetEmpty(changes: ChangeSet): boolean {
  return (
    changes.walls.length + changes.openings.length + changes.rooms.length + changes.deletedIds.length === 0
  );
}

/** Returns `collection` itself when nothing in it is upserted or deleted. */
export function updateCollection<Entity extends { id: string }>(
  collection: Collection<Entity>,
  upserts: readonly Entity[],
  deletedIds: readonly string[],
): Collection<Entity> {
  if (upserts.length === 0 && !deletedIds.some((id) => id in collection)) return collection;
  const updated = { ...collection };
  for (const entity of upserts) updated[entity.id] = entity;
  for (const id of deletedIds) delete updated[id];
  return updated;
}

/** Upserts, then deletes, with no repair. An untouched collection or plan keeps its object identity. */
export function applyChangeSet(plan: Plan, changes: Omit<ChangeSet, 'restoredIds'>): Plan {
  const walls = updateCollection(plan.walls, changes.walls, changes.deletedIds);
  const openings = updateCollection(plan.openings, changes.openings, changes.deletedIds);
  const rooms = updateCollection(plan.rooms, changes.rooms, changes.deletedIds);
  if (walls === plan.walls && openings === plan.openings && rooms === plan.rooms) return plan;
  return { walls, openings, rooms };
}

function diffCollections<Entity>(
  before: Collection<Entity>,
  after: Collection<Entity>,
  areEqual: (a: Entity, b: Entity) => boolean,
  deletedIds: string[],
): Entity[] {
  const upserts: Entity[] = [];
  if (before === after) return upserts;
  for (const id in after) {
    const previous = before[id];
    const current = after[id];
    if (previous !== current && (previous === undefined || !areEqual(previous, current)))
      upserts.push(current);
  }
  for (const id in before) if (after[id] === undefined) deletedIds.push(id);
  return upserts;
}

/** The changes that turn `before` into `after`. A difference in `updatedAt` alone is not a change. */
export function diffPlans(before: Plan, after: Plan): ChangeSet {
  const deletedIds: string[] = [];
  return {
    walls: diffCollections(before.walls, after.walls, areWallsEqual, deletedIds),
    openings: diffCollections(before.openings, after.openings, areOpeningsEqual, deletedIds),
    rooms: diffCollections(before.rooms, after.rooms, areRoomsEqual, deletedIds),
    deletedIds,
    restoredIds: [],
  };
}
