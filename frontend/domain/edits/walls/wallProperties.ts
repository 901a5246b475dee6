import { clampNumber } from '@/domain/geometry';
import {
  commitEdit,
  getOpeningsOfWall,
  getOppositeSide,
  getWallEnd,
  getWallStart,
  keepOpeningPosition,
  type EditResult,
} from '@/domain/plan';
import { LIMITS } from '@/types/limits.generated';
import type { Plan, Wall, WallKind } from '@/types/plan';

import { commitKeepingLocks } from '../commitDraft';
import { setWallEndpoints } from '../movement/moveJunctions';
import { doesOpeningFitHeight } from '../openings/openingFit';
import { createDraft, createUnchangedResult, refuseEdit } from '../results';
import { getWallsWithNeighbors } from '../topology/branches';
import { DEFAULT_WALL_SIZES } from './wallDefaults';

function commitHeight(plan: Plan, walls: readonly Wall[], requestedHeightCm: number): EditResult {
  const heightCm = clampNumber(requestedHeightCm, LIMITS.minWallHeightCm, LIMITS.maxWallHeightCm);
  const openings = walls.flatMap(({ id }) => getOpeningsOfWall(plan, id));
  if (!openings.every((opening) => doesOpeningFitHeight(opening, heightCm)))
    return refuseEdit('opening_blocks_edit');
  return commitEdit(plan, createDraft({ walls: walls.map((wall) => ({ ...wall, heightCm })) }));
}

export function setWallHeight(
  plan: Plan,
  { wallId, heightCm }: { wallId: string; heightCm: number },
): EditResult {
  return plan.walls[wallId]
    ? commitHeight(plan, [plan.walls[wallId]], heightCm)
    : createUnchangedResult(plan);
}

/** Railings and dividers keep their height. */
export function setAllWallsHeight(plan: Plan, { heightCm }: { heightCm: number }): EditResult {
  const walls = Object.values(plan.walls).filter(({ kind }) => kind === 'wall');
  return commitHeight(plan, walls, heightCm);
}

/** A wall that becomes or stops being a railing takes the size of a neighbour of its new kind, or the default. */
export function setWallKind(plan: Plan, { wallId, kind }: { wallId: string; kind: WallKind }): EditResult {
  const wall = plan.walls[wallId];
  if (!wall || wall.kind === kind) return createUnchangedResult(plan);
  if (getOpeningsOfWall(plan, wallId).length > 0) return refuseEdit('opening_blocks_edit');
  const neighbor = getWallsWithNeighbors(plan, [wallId]).find((other) => other.kind === kind);
  const isResized = kind === 'railing' || wall.kind === 'railing';
  const { thicknessCm, heightCm } = isResized ? (neighbor ?? DEFAULT_WALL_SIZES[kind]) : wall;
  return commitKeepingLocks(plan, createDraft({ walls: [{ ...wall, kind, thicknessCm, heightCm }] }));
}

/** Describes a wall from its other end. Nothing changes on the plan. */
export function reverseWall(plan: Plan, { wallId }: { wallId: string }): EditResult {
  const wall = plan.walls[wallId];
  if (!wall) return createUnchangedResult(plan);
  const { colorLeft, colorRight, lockedLength } = wall;
  const reversedWall = {
    ...setWallEndpoints(wall, getWallEnd(wall), getWallStart(wall)),
    colorLeft: colorRight,
    colorRight: colorLeft,
    lockedLength: lockedLength && { ...lockedLength, side: getOppositeSide(lockedLength.side) },
  };
  const openings = getOpeningsOfWall(plan, wallId).map((opening) =>
    keepOpeningPosition(opening, wall, reversedWall),
  );
  return commitEdit(plan, createDraft({ walls: [reversedWall], openings }));
}
