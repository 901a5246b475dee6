import type { ChangeSet, Opening, Plan } from '@/types/plan';

import { applyChangeSet, diffPlans, isChangeSetEmpty, updateCollection } from './changeSet';
import { getUpsertedIds } from './collections';
import { createEntityId } from './entities';
import { areItemsEqual, areOpeningsEqual, areRoomsEqual, areWallsEqual } from './entityEquality';
import { getOpeningsOfWall, groupOpeningsByWall } from './queries';
import { joinEditedWalls } from './repair/joinWalls';
import { normalizeItem, normalizeRoom, normalizeWall } from './repair/normalizeEntities';
import { followWall } from './repair/repairOpenings';
import { repairRooms } from './repair/repairRooms';
import type { EditDraft, EditLimitReason, EditResult } from './types';
import {
  findCountViolation,
  findOpeningViolation,
  isItemInsidePlanBounds,
  isWallInsidePlanBounds,
  isWallTooLong,
} from './validation';

/** Drops the entities that equal their stored version, which therefore keep their object identity. */
function getEffectiveUpserts<Entity extends { id: string }>(
  upserts: readonly (Entity | null)[],
  collection: Readonly<Record<string, Entity>>,
  areEqual: (a: Entity, b: Entity) => boolean,
): Entity[] {
  const lastUpserts = new Map<string, Entity>();
  for (const entity of upserts) if (entity !== null) lastUpserts.set(entity.id, entity);
  return [...lastUpserts.values()].filter(
    (entity) => !(entity.id in collection && areEqual(entity, collection[entity.id])),
  );
}

/** Normalises the draft's entities, and deletes the openings that stay on a deleted wall. */
function prepareChanges(plan: Plan, changes: ChangeSet): ChangeSet {
  const openings = getEffectiveUpserts(changes.openings, plan.openings, areOpeningsEqual);
  const movedOpeningIds = new Set(openings.map((opening) => opening.id));
  const orphanIds = changes.deletedIds
    .flatMap((id) => getOpeningsOfWall(plan, id).map((opening) => opening.id))
    .filter((id) => !movedOpeningIds.has(id));
  return {
    walls: getEffectiveUpserts(changes.walls.map(normalizeWall), plan.walls, areWallsEqual),
    openings,
    rooms: getEffectiveUpserts(changes.rooms.map(normalizeRoom), plan.rooms, areRoomsEqual),
    items: getEffectiveUpserts(changes.items.map(normalizeItem), plan.items, areItemsEqual),
    deletedIds: [...changes.deletedIds, ...orphanIds],
    restoredIds: [],
  };
}

function relocateOpenings(drafted: Plan, walls: Plan['walls']): Plan['openings'] {
  if (walls === drafted.walls) return drafted.openings;
  const upserts: Opening[] = [];
  groupOpeningsByWall(drafted.openings).forEach((openings, wallId) => {
    if (walls[wallId] === drafted.walls[wallId]) return;
    upserts.push(...openings.map((opening) => followWall(opening, drafted.walls, walls)));
  });
  return updateCollection(drafted.openings, upserts, []);
}

/** A new room of the draft describes a region to be. It is not kept when no such region appears. */
function updateRooms(plan: Plan, drafted: Plan, walls: Plan['walls'], draft: ChangeSet): Plan['rooms'] {
  if (walls === plan.walls && drafted.rooms === plan.rooms) return plan.rooms;
  const rooms = repairRooms(walls, drafted.rooms, createEntityId);
  const unusedIds = draft.rooms
    .map(({ id }) => id)
    .filter((id) => !(id in plan.rooms) && !rooms[id]?.isEnclosed);
  return updateCollection(rooms, [], unusedIds);
}

/** Checks the openings of the walls that `changes` touch. An edit of walls is blocked by the opening. */
function findOpeningRefusal(result: Plan, changes: ChangeSet, draft: ChangeSet): EditLimitReason | null {
  const wallIds = new Set([
    ...changes.walls.map((wall) => wall.id),
    ...changes.openings.map((opening) => opening.wallId),
    ...changes.deletedIds,
  ]);
  for (const wallId of wallIds) {
    const violation = findOpeningViolation(getOpeningsOfWall(result, wallId), result.walls[wallId]);
    if (violation !== null) return draft.walls.length > 0 ? 'opening_blocks_edit' : violation.reason;
  }
  return null;
}

function getAutomaticIds(changes: ChangeSet, draft: ChangeSet): string[] {
  const draftedIds = new Set(getUpsertedIds(draft));
  return getUpsertedIds(changes).filter((id) => !draftedIds.has(id));
}

/**
 * Applies `draft` to the repaired `plan`, joins the walls and updates the rooms. Refuses an edit that would
 * break a limit, or cut, strand or overlap an opening. With `keepsSquare` it also refuses one whose joins
 * would tilt a horizontal or vertical wall.
 */
export function commitEdit(plan: Plan, draft: EditDraft, { keepsSquare = false } = {}): EditResult {
  if (
    !draft.changes.walls.every(isWallInsidePlanBounds) ||
    !draft.changes.items.every(isItemInsidePlanBounds)
  )
    return { status: 'refused', reason: 'outside_plan_bounds' };
  if (draft.changes.walls.some(isWallTooLong)) return { status: 'refused', reason: 'wall_too_long' };

  const draftChanges = prepareChanges(plan, draft.changes);
  const drafted = applyChangeSet(plan, draftChanges);
  const editedIds = [...draftChanges.walls.map((wall) => wall.id), ...draftChanges.deletedIds];
  const { walls, hasDroppedWall, hasTiltedWall } = joinEditedWalls(
    plan.walls,
    drafted.walls,
    editedIds,
    createEntityId,
  );
  if (hasDroppedWall) return { status: 'refused', reason: 'walls_cannot_join' };
  if (hasTiltedWall && keepsSquare) return { status: 'refused', reason: 'wall_would_tilt' };
  const result: Plan = {
    walls,
    openings: relocateOpenings(drafted, walls),
    rooms: updateRooms(plan, drafted, walls, draftChanges),
    items: drafted.items,
  };

  const changes = diffPlans(plan, result);
  const reason = findCountViolation(result) ?? findOpeningRefusal(result, changes, draftChanges);
  if (reason !== null) return { status: 'refused', reason };
  return {
    status: 'applied',
    plan: isChangeSetEmpty(changes) ? plan : result,
    changes,
    automaticIds: getAutomaticIds(changes, draftChanges),
    ...(draft.limitReason === undefined ? {} : { limitReason: draft.limitReason }),
  };
}
