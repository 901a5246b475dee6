import {
  getAngleDeg,
  getBounds,
  getDirection,
  getDistance,
  getDistanceToSegment,
  getDotProduct,
  getMidpoint,
  interpolatePoints,
  isPointInRings,
  subtractPoints,
  toRadians,
  type Point,
} from '@/domain/geometry';
import { findItemsInBounds, getItemAxes, getItemTopCm, isPointInFootprint } from '@/domain/items';
import { getOpeningSpan, getOpeningsOfWall, getPlanGeometry, type RoomGeometry } from '@/domain/plan';
import { WALKER_RADIUS_CM, type Walker } from '@/domain/scene';
import type { PlacedItem, Plan, Room } from '@/types/plan';

import {
  getDoorLeaves,
  getRingSegments,
  getSightDistanceCm,
  getTallItemSegments,
  MAX_SIGHT_DISTANCE_CM,
  type Segment,
} from './sightLines';

/** Something worth showing. `front` is the direction in which it faces, if it has one. */
interface Subject extends Point {
  weight: number;
  radiusCm: number;
  /** From nearer than this it falls below the frame. */
  minDistanceCm: number;
  front?: Point;
  /** From nearer than this it fills the foreground. */
  crowdingDistanceCm?: number;
}

const GRID_STEP_COUNT = 7;
const WALL_CLEARANCE_CM = WALKER_RADIUS_CM + 6;
const MAX_SUBJECT_COUNT = 24;
const RAY_STEP_DEG = 6;
const RAY_COUNT = 360 / RAY_STEP_DEG;
const HALF_VIEW_RAY_COUNT = 6;
const DEPTH_WEIGHT = 0.5;
const WINDOW_WEIGHT = 0.9;
/** A surface nearer than this fills its part of the picture. */
const CROWDING_DISTANCE_CM = 130;
const CROWDING_WEIGHT = 1.5;
const ITEM_CROWDING_WEIGHT = 6;
const MIN_CROWDING_HEIGHT_CM = 60;
/** The camera may stand over an item up to this height. */
const MAX_LOW_ITEM_HEIGHT_CM = 30;
const STANDING_ON_ITEM_PENALTY = 3;
const PITCH_DEG = -6;
/** With the far wall this near, the camera looks further down to keep the floor in the picture. */
const SHALLOW_VIEW_CM = 280;
const SHALLOW_PITCH_DEG = -14;
/** Items lower than this leave the frame as the camera nears them, by `DISTANCE_PER_DROP`. */
const FRAME_CENTER_HEIGHT_CM = 130;
const DISTANCE_PER_DROP = 1.9;

function findRoomItems(plan: Plan, { floorRings }: RoomGeometry): PlacedItem[] {
  return findItemsInBounds(plan, getBounds(floorRings[0])).filter((item) => isPointInRings(item, floorRings));
}

function createItemSubject(item: PlacedItem): Subject {
  const sizeCm = Math.cbrt(item.widthCm * item.depthCm * item.heightCm);
  return {
    x: item.x,
    y: item.y,
    weight: (sizeCm / 100) ** 2 * 2,
    radiusCm: Math.hypot(item.widthCm, item.depthCm) / 2,
    minDistanceCm: Math.max(60, (FRAME_CENTER_HEIGHT_CM - getItemTopCm(item) / 2) * DISTANCE_PER_DROP),
    front: getItemAxes(item).front,
    crowdingDistanceCm:
      getItemTopCm(item) > MIN_CROWDING_HEIGHT_CM
        ? Math.min(item.widthCm, item.depthCm) / 2 + CROWDING_DISTANCE_CM
        : 0,
  };
}

/** A grid over the room whose outer rows run along its walls. */
function listPositions({ floorRings }: RoomGeometry, obstacles: readonly Segment[]): Point[] {
  const { minX, minY, maxX, maxY } = getBounds(floorRings[0]);
  const marginCm = Math.min(WALL_CLEARANCE_CM, (maxX - minX) / 2, (maxY - minY) / 2);
  const first = { x: minX + marginCm, y: minY + marginCm };
  const last = { x: maxX - marginCm, y: maxY - marginCm };
  const steps = Array.from({ length: GRID_STEP_COUNT + 1 }, (_, index) =>
    interpolatePoints(first, last, index / GRID_STEP_COUNT),
  );
  const positions = steps
    .flatMap(({ x }) => steps.map(({ y }) => ({ x, y })))
    .filter((point) => isPointInRings(point, floorRings));
  const clearPositions = positions.filter((point) =>
    obstacles.every(([from, to]) => getDistanceToSegment(point, from, to) >= WALKER_RADIUS_CM),
  );
  return clearPositions.length > 0 ? clearPositions : positions;
}

/** For each ray from `position`: what it adds to a picture, and how much it crowds it. */
function scoreRays(
  position: Point,
  subjects: readonly Subject[],
  obstacles: readonly Segment[],
): { values: number[]; penalties: number[] } {
  const distancesCm = Array.from({ length: RAY_COUNT }, (_, index) =>
    getSightDistanceCm(position, index * RAY_STEP_DEG, obstacles),
  );
  const values = distancesCm.map((cm) => DEPTH_WEIGHT * Math.sqrt(cm / MAX_SIGHT_DISTANCE_CM));
  const penalties = distancesCm.map((cm) => CROWDING_WEIGHT * Math.max(0, 1 - cm / CROWDING_DISTANCE_CM));
  for (const subject of subjects) {
    const distanceCm = getDistance(position, subject);
    const index = Math.round(getAngleDeg(subtractPoints(subject, position)) / RAY_STEP_DEG) % RAY_COUNT;
    if (distanceCm - subject.radiusCm > distancesCm[index]) continue;
    if (subject.crowdingDistanceCm)
      penalties[index] += ITEM_CROWDING_WEIGHT * Math.max(0, 1 - distanceCm / subject.crowdingDistanceCm);
    const facing = subject.front ? getDotProduct(subject.front, getDirection(subject, position)) : 1;
    values[index] +=
      subject.weight * (0.65 + 0.35 * facing) * Math.min(1, distanceCm / subject.minDistanceCm) ** 3;
  }
  return { values, penalties };
}

/** What is near the middle of the picture counts most. */
function scoreHeading({ values, penalties }: ReturnType<typeof scoreRays>, rayIndex: number): number {
  let score = 0;
  for (let offset = -HALF_VIEW_RAY_COUNT; offset <= HALF_VIEW_RAY_COUNT; offset++) {
    const index = (rayIndex + offset + RAY_COUNT) % RAY_COUNT;
    score += values[index] * Math.cos(toRadians(offset * RAY_STEP_DEG * 1.6)) - penalties[index];
  }
  return score;
}

/** The view that shows most of the room's depth, windows and furniture, from the furniture's front. */
export function suggestView(plan: Plan, roomId: string): Walker | null {
  const geometry = getPlanGeometry(plan).rooms.get(roomId);
  if (!geometry?.floorRings.length) return null;
  const items = findRoomItems(plan, geometry)
    .sort((a, b) => b.widthCm * b.depthCm * b.heightCm - a.widthCm * a.depthCm * a.heightCm)
    .slice(0, MAX_SUBJECT_COUNT);
  const openings = geometry.sides.flatMap(({ wallId }) => getOpeningsOfWall(plan, wallId));
  const obstacles = [
    ...geometry.floorRings.flatMap(getRingSegments),
    ...openings.flatMap((opening) => getDoorLeaves(plan, opening)),
    ...items.flatMap(getTallItemSegments),
  ];
  const windowSubjects = openings
    .filter(({ type }) => type === 'window')
    .map((opening) => {
      const { start, end } = getOpeningSpan(plan.walls[opening.wallId], opening);
      return { ...getMidpoint(start, end), weight: WINDOW_WEIGHT, radiusCm: 60, minDistanceCm: 150 };
    });
  const subjects = [...items.map(createItemSubject), ...windowSubjects];

  let best: { score: number; view: Walker } | null = null;
  for (const position of listPositions(geometry, obstacles)) {
    const rays = scoreRays(position, subjects, obstacles);
    const isOnItem = items.some(
      (item) => getItemTopCm(item) > MAX_LOW_ITEM_HEIGHT_CM && isPointInFootprint(item, position),
    );
    for (let index = 0; index < RAY_COUNT; index++) {
      const score = scoreHeading(rays, index) - (isOnItem ? STANDING_ON_ITEM_PENALTY : 0);
      if (!best || score > best.score)
        best = { score, view: { ...position, headingDeg: index * RAY_STEP_DEG, pitchDeg: PITCH_DEG } };
    }
  }
  if (!best) return null;
  const isShallow = getSightDistanceCm(best.view, best.view.headingDeg, obstacles) < SHALLOW_VIEW_CM;
  return isShallow ? { ...best.view, pitchDeg: SHALLOW_PITCH_DEG } : best.view;
}

/** The rooms that a camera can stand in: indoor ones first, then furnished ones, then larger ones. */
export function listViewableRooms(plan: Plan): Room[] {
  return [...getPlanGeometry(plan).rooms]
    .filter(([roomId, { floorRings }]) => plan.rooms[roomId].kind !== 'solid' && floorRings.length > 0)
    .map(([roomId, geometry]) => ({
      room: plan.rooms[roomId],
      isIndoor: Number(plan.rooms[roomId].kind === 'indoor'),
      isFurnished: Number(findRoomItems(plan, geometry).length > 0),
      areaCm2: geometry.floorAreaCm2,
    }))
    .sort((a, b) => b.isIndoor - a.isIndoor || b.isFurnished - a.isFurnished || b.areaCm2 - a.areaCm2)
    .map(({ room }) => room);
}
