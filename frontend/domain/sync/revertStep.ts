import areValuesEqual from 'fast-deep-equal';

import {
  applyChangeSet,
  createEntityLists,
  diffPlans,
  findEntity,
  getCollection,
  getUpsertedIds,
  isChangeSetEmpty,
  repairChangedPlan,
  type AppliedEdit,
  type CollectionName,
  type EntityTypes,
} from '@/domain/plan';
import type { ChangeSet, Opening, Plan, Wall } from '@/types/plan';

import type { HistoryStep } from './history';
import { reattachOpenings } from './reattachOpenings';

type FieldGroups = { [Name in CollectionName]: (keyof EntityTypes[Name])[][] };

const WALL_COORDINATES = ['x1', 'y1', 'x2', 'y2'] as const;

/** A field is reverted only while every field of the first group that names it is as the step left it. */
const COUPLED_FIELDS: FieldGroups = {
  walls: [...WALL_COORDINATES.map((field) => [field]), [...WALL_COORDINATES, 'lockedLength']],
  openings: [
    ['wallId', 'offsetCm'],
    ['type', 'style'],
  ],
  rooms: [],
  items: [
    ['x', 'y'],
    ['variant', 'widthCm', 'depthCm', 'heightCm'],
  ],
};

function revertFields<Name extends CollectionName>(
  name: Name,
  current: EntityTypes[Name],
  before: EntityTypes[Name],
  after: EntityTypes[Name],
): EntityTypes[Name] {
  const reverted = { ...current };
  for (const field in before) {
    const group = COUPLED_FIELDS[name].find((fields) => fields.includes(field)) ?? [field];
    if (group.every((member) => areValuesEqual(current[member], after[member])))
      reverted[field] = before[field];
  }
  return reverted;
}

function getInverseChanges(plan: Plan, step: HistoryStep): Omit<ChangeSet, 'restoredIds'> {
  const deletedIds: string[] = [];
  const upserts = createEntityLists((name) => {
    const before = getCollection(step.before, name);
    const after = getCollection(step.after, name);
    const current = getCollection(plan, name);
    deletedIds.push(...Object.keys(after).filter((id) => !(id in before)));
    return Object.keys(before).flatMap((id) => {
      if (!(id in after)) return id in current ? [] : [before[id]];
      return id in current ? [revertFields(name, current[id], before[id], after[id])] : [];
    });
  });
  return { ...upserts, deletedIds };
}

function getSourceWalls(opening: Opening, plan: Plan, step: HistoryStep): Wall[] {
  const recorded: Opening | undefined = step.before.openings[opening.id];
  const hasRecordedPosition = recorded?.wallId === opening.wallId && recorded.offsetCm === opening.offsetCm;
  const wall = (hasRecordedPosition && step.before.walls[opening.wallId]) || plan.walls[opening.wallId];
  return wall ? [wall] : [];
}

function countRooms({ rooms }: Plan): number {
  return Object.values(rooms).filter(({ isEnclosed }) => isEnclosed).length;
}

/** Whether reverting would take back only part of a move, or open a room, because the walls have changed since. */
function breaksWalls(plan: Plan, reverted: Plan, { before, after }: HistoryStep): boolean {
  let hasMovedWall = false;
  for (const wall of Object.values(after.walls).filter(({ id }) => id in plan.walls)) {
    const movedFields = WALL_COORDINATES.filter((field) => plan.walls[wall.id][field] !== wall[field]);
    const original: Wall | undefined = before.walls[wall.id];
    if (original && movedFields.some((field) => original[field] !== wall[field])) return true;
    hasMovedWall ||= movedFields.length > 0;
  }
  return hasMovedWall && countRooms(reverted) < countRooms(plan) + countRooms(before) - countRooms(after);
}

/**
 * Returns the edit that reverts `step` on `plan`. A field that another device has changed since keeps its
 * value. Returns `null` when nothing is left to revert, or when reverting would lose an opening or break walls.
 */
export function revertStep(plan: Plan, step: HistoryStep): AppliedEdit | null {
  const draft = applyChangeSet(plan, getInverseChanges(plan, step));
  const reverted = repairChangedPlan(
    plan,
    reattachOpenings(draft, (opening) => getSourceWalls(opening, plan, step)),
  );
  const changes = diffPlans(plan, reverted);
  const losesOpening = Object.keys(draft.openings).some((id) => !(id in reverted.openings));
  if (losesOpening || breaksWalls(plan, reverted, step) || isChangeSetEmpty(changes)) return null;

  const upsertedIds = getUpsertedIds(changes);
  const automaticIds = new Set(step.automaticIds);
  return {
    status: 'applied',
    plan: reverted,
    changes: {
      ...changes,
      restoredIds: upsertedIds.filter((id) => !findEntity(plan, id)),
    },
    automaticIds: upsertedIds.filter((id) => automaticIds.has(id) || !findEntity(step.before, id)),
  };
}
