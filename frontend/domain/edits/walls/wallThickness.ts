import { clampNumber, getDotProduct, getLeftNormal } from '@/domain/geometry';
import { getMeasuredFaces, getWallLength, getWallNormal, type EditResult } from '@/domain/plan';
import { LIMITS } from '@/types/limits.generated';
import type { Plan, Wall, WallSide } from '@/types/plan';

import { commitKeepingLocks } from '../commitDraft';
import { getShiftedPositions, type RunShift } from '../movement/shiftRun';
import { draftSlideJunctions } from '../movement/slideJunctions';
import { createDraft, createUnchangedResult, refuseEdit } from '../results';
import { findSolidBlockOfWall } from '../rooms/solidBlockFrame';
import { getWallJunctions, isFreeEnd } from '../topology/branches';
import { getFace } from '../topology/faces';
import { getRun, getRuns, getSideToward, type Run } from '../topology/runs';

/** Ranks what a face looks into, by how much its position matters to the person measuring. */
function getFaceRank(plan: Plan, wallId: string, side: WallSide): number {
  const { roomId } = getFace(plan, { wallId, side });
  return roomId === null ? 1 : { solid: 0, outdoor: 2, indoor: 3 }[plan.rooms[roomId].kind];
}

/** The inside face of an outer wall. `undefined` when both faces look into the same kind of space. */
function findInsideFace(plan: Plan, wallId: string): WallSide | undefined {
  const difference = getFaceRank(plan, wallId, 'left') - getFaceRank(plan, wallId, 'right');
  if (difference === 0) return undefined;
  return difference > 0 ? 'left' : 'right';
}

/** True when both faces look into a room, so that the user has to choose which one stays. */
export function isPartition(plan: Plan, wallId: string): boolean {
  if (!plan.walls[wallId] || findInsideFace(plan, wallId)) return false;
  return getFace(plan, { wallId, side: 'left' }).roomId !== null;
}

/** The face inside the turn of an open outline. A free-standing wall has none. */
function findOpenOutlineFace(plan: Plan, wall: Wall): WallSide | undefined {
  if (isPartition(plan, wall.id) || getWallJunctions(plan, wall.id).every(isFreeEnd)) return undefined;
  return getMeasuredFaces(plan, wall.id)[0]?.side;
}

/** The shift of `run` that keeps the `fixedSide` face of `wall` in position at a new thickness. */
function getFaceKeepingShift(
  run: Run,
  wall: Wall,
  fixedSide: WallSide | undefined,
  thicknessCm: number,
): RunShift {
  if (!fixedSide) return { run, distanceCm: 0 };
  const isFixedOnLeft = getDotProduct(getWallNormal(wall, fixedSide), getLeftNormal(run.direction)) > 0;
  return { run, distanceCm: ((isFixedOnLeft ? -1 : 1) * (thicknessCm - wall.thicknessCm)) / 2 };
}

function commitThickness(
  plan: Plan,
  walls: Wall[],
  thicknessCm: number,
  shifts: RunShift[],
  fixedWallIds: string[],
): EditResult {
  const { changes, limitReason } = draftSlideJunctions(plan, getShiftedPositions(plan, shifts));
  if (limitReason) return refuseEdit(limitReason);
  const draftWalls = new Map(changes.walls.map((wall) => [wall.id, wall]));
  for (const wall of walls) {
    if (!changes.deletedIds.includes(wall.id))
      draftWalls.set(wall.id, { ...(draftWalls.get(wall.id) ?? wall), thicknessCm });
  }
  return commitKeepingLocks(plan, createDraft({ ...changes, walls: [...draftWalls.values()] }), fixedWallIds);
}

function clampThickness(thicknessCm: number): number {
  return clampNumber(thicknessCm, LIMITS.minWallThicknessCm, LIMITS.maxWallThicknessCm);
}

/**
 * Keeps the inside face of an outer wall, or the `fixedSide` face of a partition, in position. A run has one
 * centre line, so the adjoining segments of the same thickness and role change too, or their faces would move.
 */
export function setWallThickness(
  plan: Plan,
  parameters: { wallId: string; thicknessCm: number; fixedSide?: WallSide },
): EditResult {
  const wall = plan.walls[parameters.wallId];
  const thicknessCm = clampThickness(parameters.thicknessCm);
  if (!wall || wall.kind === 'divider' || wall.thicknessCm === thicknessCm)
    return createUnchangedResult(plan);
  // The walls of a solid block are hidden inside its outside size.
  if (findSolidBlockOfWall(plan, wall.id)) return createUnchangedResult(plan);
  const insideFace = findInsideFace(plan, wall.id);
  const fixedSide = insideFace ?? parameters.fixedSide ?? findOpenOutlineFace(plan, wall);
  const { walls } = getRun(
    plan,
    wall,
    (_junction, segment) =>
      segment.kind === wall.kind &&
      segment.thicknessCm === wall.thicknessCm &&
      findInsideFace(plan, segment.id) ===
        (insideFace && getSideToward(segment, getWallNormal(wall, insideFace))),
  );
  const shift = getFaceKeepingShift(getRun(plan, wall), wall, fixedSide, thicknessCm);
  return commitThickness(plan, walls, thicknessCm, [shift], [wall.id]);
}

/** Outer walls grow outwards and partitions grow about their centre lines. Railings and solid blocks stay. */
export function setAllWallsThickness(plan: Plan, parameters: { thicknessCm: number }): EditResult {
  const thicknessCm = clampThickness(parameters.thicknessCm);
  const walls = Object.values(plan.walls).filter(
    (wall) =>
      wall.kind === 'wall' && wall.thicknessCm !== thicknessCm && !findSolidBlockOfWall(plan, wall.id),
  );
  const changedIds = new Set(walls.map(({ id }) => id));
  const shifts = getRuns(plan, walls).flatMap((run) => {
    const [outerWall] = run.walls
      .filter(({ id }) => changedIds.has(id) && findInsideFace(plan, id))
      .sort((a, b) => getWallLength(b) - getWallLength(a));
    return outerWall
      ? [getFaceKeepingShift(run, outerWall, findInsideFace(plan, outerWall.id), thicknessCm)]
      : [];
  });
  return commitThickness(plan, walls, thicknessCm, shifts, []);
}
