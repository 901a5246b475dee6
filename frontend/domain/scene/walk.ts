import {
  addPoints,
  clampNumber,
  expandBounds,
  getAngleDeg,
  getBoundsAround,
  getClosestPointOnSegment,
  getDirection,
  getDirectionFromAngle,
  getDistance,
  getLeftNormal,
  getVectorLength,
  movePoint,
  scaleVector,
  subtractPoints,
  toRadians,
  type Point,
} from '@/domain/geometry';
import { getDefaultItemCenter, isPointInFootprint } from '@/domain/items';
import {
  findRoomAt,
  findWallsInBounds,
  getOpeningsOfWall,
  getPlanGeometry,
  getPointOnWall,
  getWallLength,
} from '@/domain/plan';
import type { Plan, Wall } from '@/types/plan';

import type { CameraPose } from './types';
import { getPlanVolume } from './volumes';

/** Where the user stands on the plan. `headingDeg` is a plan angle, and a positive `pitchDeg` looks up. */
export interface Walker extends Point {
  headingDeg: number;
  pitchDeg: number;
  /** A photographer's camera, in place of the walker's eyes. */
  lens?: { heightCm: number; verticalFovDeg: number };
}

export const EYE_HEIGHT_CM = 155;
export const WALKER_RADIUS_CM = 22;
const WALK_FOV_DEG = 88;
const SPEED_CM_PER_SECOND = 150;
const LOOK_DEG_PER_POINT = 0.22;
const MAX_PITCH_DEG = 60;
/** The server's renderer shifts its lens by as much. */
const MAX_LENS_SHIFT_DEG = 25;
const START_PITCH_DEG = -12;
const START_CORNER_DISTANCE_CM = 60;
const MAX_STEP_OVER_HEIGHT_CM = 10;
const MAX_DISTANCE_FROM_PLAN_CM = 400;

/** The centre-line ranges between doors. Each stops short of a jamb by the radius of its rounded end. */
function getSolidRanges(plan: Plan, wall: Wall): [number, number][] {
  const ranges: [number, number][] = [];
  let startCm = 0;
  for (const { type, offsetCm, widthCm } of getOpeningsOfWall(plan, wall.id)) {
    if (type !== 'door') continue;
    ranges.push([startCm, offsetCm - wall.thicknessCm / 2]);
    startCm = offsetCm + widthCm + wall.thicknessCm / 2;
  }
  ranges.push([startCm, getWallLength(wall)]);
  return ranges.filter(([fromCm, toCm]) => fromCm <= toCm);
}

function pushOutOfWalls(plan: Plan, point: Point): Point {
  let position = point;
  for (const wall of findWallsInBounds(plan, getBoundsAround(point, 2 * WALKER_RADIUS_CM))) {
    if (wall.kind === 'divider') continue;
    const clearanceCm = WALKER_RADIUS_CM + wall.thicknessCm / 2;
    for (const [startCm, endCm] of getSolidRanges(plan, wall)) {
      const nearest = getClosestPointOnSegment(
        position,
        getPointOnWall(wall, startCm),
        getPointOnWall(wall, endCm),
      );
      if (getDistance(nearest, position) < clearanceCm) {
        position = movePoint(nearest, getDirection(nearest, position), clearanceCm);
      }
    }
  }
  return position;
}

/** Slides along walls and railings and passes through doors. Furniture is no obstacle, so nobody is boxed in. */
export function moveThroughPlan(plan: Plan, start: Point, displacement: Point): Point {
  // Steps shorter than the radius cannot cross a wall.
  const stepCount = Math.max(1, Math.ceil(getVectorLength(displacement) / (WALKER_RADIUS_CM / 4)));
  const step = scaleVector(displacement, 1 / stepCount);
  let position = start;
  for (let index = 0; index < stepCount; index++) position = pushOutOfWalls(plan, addPoints(position, step));
  return position;
}

/** `joystick` is within the unit circle, with y down as on the screen: (0, -1) walks forward at full speed. */
export function stepWalker(plan: Plan, walker: Walker, joystick: Point, elapsedSeconds: number): Walker {
  const forward = getDirectionFromAngle(walker.headingDeg);
  const direction = movePoint(scaleVector(forward, -joystick.y), getLeftNormal(forward), -joystick.x);
  const { x, y } = moveThroughPlan(
    plan,
    walker,
    scaleVector(direction, SPEED_CM_PER_SECOND * elapsedSeconds),
  );
  const { minX, minY, maxX, maxY } = expandBounds(getPlanVolume(plan), MAX_DISTANCE_FROM_PLAN_CM);
  return { ...walker, x: clampNumber(x, minX, maxX), y: clampNumber(y, minY, maxY) };
}

/** The room follows a finger that moved by `delta` points, as in a panorama. */
export function turnWalker(walker: Walker, delta: Point): Walker {
  return {
    ...walker,
    headingDeg: walker.headingDeg - delta.x * LOOK_DEG_PER_POINT,
    pitchDeg: clampNumber(
      walker.pitchDeg + delta.y * LOOK_DEG_PER_POINT * 0.6,
      -MAX_PITCH_DEG,
      MAX_PITCH_DEG,
    ),
  };
}

function isClearOfItems(plan: Plan, point: Point): boolean {
  return Object.values(plan.items).every(
    (item) => item.heightCm < MAX_STEP_OVER_HEIGHT_CM || !isPointInFootprint(item, point, -WALKER_RADIUS_CM),
  );
}

/** Stands in the free corner of the largest room that has the longest view, and looks across the room. */
export function createWalker(plan: Plan): Walker {
  const center = getDefaultItemCenter(plan);
  const room = findRoomAt(plan, center);
  const corners = (room && getPlanGeometry(plan).rooms.get(room.id)?.floorRings[0]) ?? [];
  const [corner] = corners
    .map((point) => movePoint(point, getDirection(point, center), START_CORNER_DISTANCE_CM))
    .filter((point) => findRoomAt(plan, point) === room && isClearOfItems(plan, point))
    .sort((a, b) => getDistance(b, center) - getDistance(a, center));
  const { x, y } = pushOutOfWalls(plan, corner ?? center);
  const headingDeg = corner ? getAngleDeg(subtractPoints(center, corner)) : -90;
  return { x, y, headingDeg, pitchDeg: START_PITCH_DEG };
}

export function getWalkPose({ x, y, headingDeg, pitchDeg, lens }: Walker): CameraPose {
  const heightCm = lens?.heightCm ?? EYE_HEIGHT_CM;
  const pitch = toRadians(pitchDeg);
  const target = movePoint({ x, y }, getDirectionFromAngle(headingDeg), 100 * Math.cos(pitch));
  return {
    position: { x, y, heightCm },
    target: { ...target, heightCm: heightCm + 100 * Math.sin(pitch) },
    verticalFovDeg: lens?.verticalFovDeg ?? WALK_FOV_DEG,
    lensShiftDeg: lens ? clampNumber(pitchDeg, -MAX_LENS_SHIFT_DEG, MAX_LENS_SHIFT_DEG) : 0,
  };
}
