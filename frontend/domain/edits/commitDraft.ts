import { getLeftNormal } from '@/domain/geometry';
import { getItemsFollowingWalls } from '@/domain/items/followWalls';
import {
  commitEdit,
  getOpeningsOfWall,
  getPlanGeometry,
  getWallDirection,
  getWallStart,
  type AppliedEdit,
  type EditDraft,
  type EditResult,
} from '@/domain/plan';
import type { Plan, Wall } from '@/types/plan';

import { fixPosition } from './lengths/constraints';
import {
  getIntactLocks,
  getLocks,
  getWallsInheritingLocks,
  getWallsWithMovedLabel,
  hasClearLength,
  isSameLockedFace,
} from './lengths/locks';
import { solveLayout } from './lengths/solveLayout';
import { isOpeningBetweenCorners } from './openings/openingFit';
import { combineEdits, createDraft, refuseEdit } from './results';
import { getWallJunctions, getWallsWithNeighbors } from './topology/branches';

function commitSquarely(plan: Plan, draft: EditDraft): EditResult {
  return commitEdit(plan, draft, { keepsSquare: true });
}

/** `edit` followed by `draft`, or `edit` alone when `draft` is refused. */
export function extendEdit(plan: Plan, edit: AppliedEdit, draft: EditDraft): AppliedEdit {
  const result = commitSquarely(edit.plan, draft);
  return result.status === 'refused' ? edit : combineEdits(plan, edit, result);
}

export function extendEditWithWalls(plan: Plan, edit: AppliedEdit, walls: Wall[]): AppliedEdit {
  return walls.length === 0 ? edit : extendEdit(plan, edit, createDraft({ walls }));
}

/** True when `edit` leaves a corner's face inside an opening that was clear of it. */
function doesEditBlockOpening(plan: Plan, { plan: editedPlan, changes }: AppliedEdit): boolean {
  const changedIds = changes.walls.map(({ id }) => id);
  return getWallsWithNeighbors(editedPlan, changedIds)
    .flatMap(({ id }) => getOpeningsOfWall(editedPlan, id))
    .some((opening) => {
      const original = plan.openings[opening.id];
      return (
        !isOpeningBetweenCorners(editedPlan, opening) &&
        (!original || isOpeningBetweenCorners(plan, original))
      );
    });
}

function finishEdit(plan: Plan, edit: AppliedEdit): EditResult {
  if (edit.plan.walls === plan.walls) return edit;
  if (doesEditBlockOpening(plan, edit)) return refuseEdit('opening_blocks_edit');
  const unlockedWalls = getLocks(edit.plan)
    .filter((lock) => !hasClearLength(edit.plan, lock))
    .map(({ wallId }) => ({ ...edit.plan.walls[wallId], lockedLength: null }));
  const items = getItemsFollowingWalls(plan, edit.changes.walls);
  return unlockedWalls.length + items.length === 0
    ? edit
    : extendEdit(plan, edit, createDraft({ walls: unlockedWalls, items }));
}

function restoreLockedLengths(
  plan: Plan,
  edit: AppliedEdit,
  draft: EditDraft,
  fixedWallIds: string[],
): AppliedEdit {
  // A lock that was already wrong, as one can be after a merge, is not a reason to move walls.
  const locks = getLocks(edit.plan).filter((lock) => {
    const originalLock = plan.walls[lock.wallId]?.lockedLength;
    if (!originalLock) return true;
    return (
      hasClearLength(plan, { wallId: lock.wallId, ...originalLock }) &&
      isSameLockedFace(plan, edit.plan, lock)
    );
  });
  const brokenLock = locks.find((lock) => !hasClearLength(edit.plan, lock));
  if (!brokenLock) return edit;

  const wallIds = fixedWallIds.filter((wallId) => wallId in edit.plan.walls);
  const solution = solveLayout(edit.plan, {
    requirements: wallIds.map((wallId) =>
      fixPosition(
        getWallJunctions(edit.plan, wallId),
        getLeftNormal(getWallDirection(edit.plan.walls[wallId])),
      ),
    ),
    wallIds,
    locks,
    origin: getWallStart(draft.changes.walls[0] ?? edit.plan.walls[brokenLock.wallId]),
    newWallIds: new Set(draft.changes.walls.map(({ id }) => id).filter((id) => !(id in plan.walls))),
  });
  return solution.violation ? edit : extendEdit(plan, edit, solution.draft);
}

/** Commits `draft` and unlocks every length that it changes. */
export function commitReleasingLocks(plan: Plan, draft: EditDraft): EditResult {
  const result = commitSquarely(plan, draft);
  return result.status === 'refused' ? result : finishEdit(plan, result);
}

/**
 * Commits `draft`, then moves walls other than `fixedWallIds` until every locked length holds again.
 * A lock that cannot be restored is released.
 */
export function commitKeepingLocks(plan: Plan, draft: EditDraft, fixedWallIds: string[] = []): EditResult {
  const result = commitSquarely(plan, draft);
  if (result.status === 'refused') return result;
  const addsWalls = draft.changes.walls.some(({ id }) => !(id in plan.walls));
  const relockedWalls = [
    ...(addsWalls ? getWallsWithMovedLabel(plan, result.plan) : []),
    ...getWallsInheritingLocks(plan, result.plan, getIntactLocks(plan)),
  ];
  const edit = extendEditWithWalls(plan, result, relockedWalls);
  return finishEdit(plan, restoreLockedLengths(plan, edit, draft, fixedWallIds));
}

/** Commits a typed change of a room's shape. It is refused when walls would run through other walls. */
export function commitReshaping(plan: Plan, draft: EditDraft): EditResult {
  const result = commitReleasingLocks(plan, draft);
  const countRooms = (candidate: Plan): number => getPlanGeometry(candidate).rooms.size;
  return result.status === 'applied' && countRooms(result.plan) !== countRooms(plan)
    ? refuseEdit('rooms_overlap')
    : result;
}

/** Commits a drag. Drawing keeps locked lengths, and moving existing walls unlocks those it changes. */
export function commitDraft(plan: Plan, draft: EditDraft): EditResult {
  const { walls, deletedIds } = draft.changes;
  const onlyAddsWalls =
    walls.length > 0 && deletedIds.length === 0 && walls.every(({ id }) => !(id in plan.walls));
  return onlyAddsWalls ? commitKeepingLocks(plan, draft) : commitReleasingLocks(plan, draft);
}
