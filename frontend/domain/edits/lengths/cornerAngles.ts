import {
  clampNumber,
  getAngleDeg,
  getDirectionFromAngle,
  getDotProduct,
  normalizeAngleDeg,
  rotatePoint,
  type Point,
} from '@/domain/geometry';
import { getOpeningsOfWall, type EditDraft, type EditResult, type Junction } from '@/domain/plan';
import type { Plan } from '@/types/plan';

import { commitKeepingLocks, commitReshaping } from '../commitDraft';
import { findDraftViolation } from '../movement/draftViolations';
import { getMovedWalls } from '../movement/moveJunctions';
import { createDraft, createUnchangedResult, refuseEdit } from '../results';
import {
  createBranch,
  findCorner,
  getBranches,
  getConnectedJunctions,
  getFarJunction,
  isFreeEnd,
  type Branch,
} from '../topology/branches';
import { getFace } from '../topology/faces';
import { getRun } from '../topology/runs';
import { fixDirection, fixPoint } from './constraints';
import { getIntactLocks } from './locks';
import { solveLayout } from './solveLayout';

export const MIN_CORNER_ANGLE_DEG = 10;
export const MAX_CORNER_ANGLE_DEG = 350;
const ANGLE_TOLERANCE_DEG = 0.005;

export interface CornerAngle {
  fixedWallId: string;
  movingWallId: string;
  angleDeg: number;
  roomId: string | null;
}

/** The sector that opens clockwise from `first` to `second`. */
interface Sector {
  first: Branch;
  second: Branch;
  angleDeg: number;
  roomId: string | null;
}

/** The sectors that look into a room. Where there is none, those inside the turn. */
function getMeasuredSectors(plan: Plan, junction: Junction): Sector[] {
  if (isFreeEnd(junction)) return [];
  const branches = [...getBranches(plan, junction)].sort(
    (a, b) => getAngleDeg(a.direction) - getAngleDeg(b.direction),
  );
  const sectors = branches.map((first, index) => {
    const second = branches[(index + 1) % branches.length];
    const angleDeg = normalizeAngleDeg(getAngleDeg(second.direction) - getAngleDeg(first.direction));
    const { roomId } = getFace(plan, {
      wallId: first.wall.id,
      side: first.end === 'start' ? 'right' : 'left',
    });
    return { first, second, angleDeg, roomId };
  });
  const corners = sectors.filter(({ angleDeg }) => Math.abs(angleDeg - 180) > ANGLE_TOLERANCE_DEG);
  const roomCorners = corners.filter(({ roomId }) => roomId !== null && plan.rooms[roomId].kind !== 'solid');
  return roomCorners.length > 0 ? roomCorners : corners.filter(({ angleDeg }) => angleDeg < 180);
}

/** Lower for the wall that is better to turn: one that ends at the corner, then the one nearer to vertical. */
function getTurnCost(plan: Plan, junction: Junction, { wall, direction }: Branch): number {
  const passesThrough = getRun(plan, wall).junctions.slice(1, -1).includes(junction);
  return (passesThrough ? 2 : 0) + Math.abs(direction.x);
}

export function getCornerAngles(plan: Plan, point: Point): CornerAngle[] {
  const junction = findCorner(plan, point);
  if (!junction) return [];
  return getMeasuredSectors(plan, junction).map(({ first, second, angleDeg, roomId }) => {
    const [moving, fixed] = [second, first].sort(
      (a, b) => getTurnCost(plan, junction, a) - getTurnCost(plan, junction, b),
    );
    return { fixedWallId: fixed.wall.id, movingWallId: moving.wall.id, angleDeg, roomId };
  });
}

/** Turns everything that hangs on `branch` as one piece. `undefined` when it is part of a closed outline. */
function draftRigidTurn(
  plan: Plan,
  junction: Junction,
  branch: Branch,
  turnDeg: number,
): EditDraft | undefined {
  const junctions = getConnectedJunctions(plan, getFarJunction(plan, branch), branch.wall.id);
  if (junctions.has(junction)) return undefined;
  const positions = new Map([...junctions].map((other) => [other, rotatePoint(other, junction, turnDeg)]));
  const walls = [...getMovedWalls(plan, positions).values()];
  return createDraft({ walls, openings: walls.flatMap(({ id }) => getOpeningsOfWall(plan, id)) });
}

/** Sets the angle between two walls at `point` by turning `movingWallId` about it. */
export function setCornerAngle(
  plan: Plan,
  { point, fixedWallId, movingWallId, angleDeg }: Omit<CornerAngle, 'roomId'> & { point: Point },
): EditResult {
  const junction = findCorner(plan, point);
  if (!junction) return createUnchangedResult(plan);
  const sector = getMeasuredSectors(plan, junction).find(({ first, second }) =>
    [fixedWallId, movingWallId].every((wallId) => wallId === first.wall.id || wallId === second.wall.id),
  );
  const changeDeg = sector
    ? clampNumber(angleDeg, MIN_CORNER_ANGLE_DEG, MAX_CORNER_ANGLE_DEG) - sector.angleDeg
    : 0;
  if (!sector || Math.abs(changeDeg) < ANGLE_TOLERANCE_DEG) return createUnchangedResult(plan);
  const isSecondMoving = sector.second.wall.id === movingWallId;
  const [fixed, moving] = isSecondMoving ? [sector.first, sector.second] : [sector.second, sector.first];
  const turnDeg = isSecondMoving ? changeDeg : -changeDeg;

  const rigidDraft = draftRigidTurn(plan, junction, moving, turnDeg);
  if (rigidDraft) {
    const violation = findDraftViolation(plan, rigidDraft);
    return violation
      ? refuseEdit(violation)
      : commitKeepingLocks(plan, rigidDraft, [fixedWallId, movingWallId]);
  }

  const direction = getDirectionFromAngle(getAngleDeg(moving.direction) + turnDeg);
  const { draft, violation, breaksLocks } = solveLayout(plan, {
    requirements: [
      ...fixPoint([junction]),
      fixDirection(getRun(plan, fixed.wall)),
      fixDirection(getRun(plan, moving.wall), direction),
    ],
    wallIds: [fixedWallId, movingWallId],
    locks: getIntactLocks(plan),
    origin: getFarJunction(plan, moving),
    prefersLocks: true,
    turnedWallId: movingWallId,
  });
  if (breaksLocks) return refuseEdit('locked_length_conflict');
  if (violation) return refuseEdit(violation);
  // The solver finds the wall's line. Past a half turn the wall lies on it pointing the wrong way.
  const turnedWall = draft.changes.walls.find(({ id }) => id === movingWallId);
  const isTurned = turnedWall && getDotProduct(createBranch(turnedWall, moving.end).direction, direction) > 0;
  return isTurned ? commitReshaping(plan, draft) : refuseEdit('wall_too_short');
}
