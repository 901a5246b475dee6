import {
  addPoints,
  arePointsClose,
  getDotProduct,
  getLeftNormal,
  getSegmentBounds,
  getSignedAngleDeg,
  intersectLines,
  movePoint,
  rotatePoint,
  scaleVector,
  subtractPoints,
  type Point,
} from '@/domain/geometry';
import { getWallEnd, getWallNormal, getWallStart, haveSameShape } from '@/domain/plan';
import type { PlacedItem, Plan, Wall } from '@/types/plan';

import { getItemBounds, getItemCenter, getItemTopCm, isPointInFootprint } from './footprint';
import { CONTACT_TOLERANCE_CM, findItemsInBounds } from './queries';
import { findWallContacts, MAX_WALL_GAP_CM, type WallContact } from './wallContacts';
import type { SolidFace } from './wallFaces';

/** A rotation about the plan's origin, followed by a translation. */
interface RigidMotion {
  angleDeg: number;
  offset: Point;
}

const ORIGIN: Point = { x: 0, y: 0 };
/** A smaller turn is rounding, or too little to see. */
const MIN_TURN_DEG = 0.05;
/** Faces more than 60° apart form a corner. Others are opposite each other. */
const MAX_CORNER_COSINE = 0.5;

function applyMotion(point: Point, { angleDeg, offset }: RigidMotion): Point {
  return addPoints(rotatePoint(point, ORIGIN, angleDeg), offset);
}

/** The motion that takes the line of `face` onto the same face of `movedWall`. */
function getFaceMotion({ wall, side, start, normal }: SolidFace, movedWall: Wall): RigidMotion {
  const movedNormal = getWallNormal(movedWall, side);
  const movedStart = movePoint(getWallStart(movedWall), movedNormal, movedWall.thicknessCm / 2);
  const angleDeg = getSignedAngleDeg(normal, movedNormal);
  const pivot =
    Math.abs(angleDeg) >= MIN_TURN_DEG &&
    Math.abs(angleDeg) <= 180 - MIN_TURN_DEG &&
    intersectLines(start, getLeftNormal(normal), movedStart, getLeftNormal(movedNormal));
  if (pivot) return { angleDeg, offset: subtractPoints(pivot, rotatePoint(pivot, ORIGIN, angleDeg)) };

  const startShift = subtractPoints(getWallStart(movedWall), getWallStart(wall));
  const endShift = subtractPoints(getWallEnd(movedWall), getWallEnd(wall));
  // A wall that stretches leaves its items where they are along it, and one that moves whole takes them.
  const offset = arePointsClose(startShift, endShift)
    ? startShift
    : scaleVector(normal, getDotProduct(startShift, normal));
  return { angleDeg: 0, offset: movePoint(offset, normal, (movedWall.thicknessCm - wall.thicknessCm) / 2) };
}

/** Follows the first contact, then slides along it to stay in its corner. Between two side walls it does not slide. */
function getItemMotion(contacts: WallContact[], movedWalls: ReadonlyMap<string, Wall>): RigidMotion {
  const getMotion = ({ face }: WallContact): RigidMotion =>
    getFaceMotion(face, movedWalls.get(face.wall.id) ?? face.wall);
  const [mainContact] = contacts;
  const motion = getMotion(mainContact);
  const cornerContacts = contacts.filter(
    ({ face }) => Math.abs(getDotProduct(face.normal, mainContact.face.normal)) < MAX_CORNER_COSINE,
  );
  if (cornerContacts.length !== 1) return motion;

  const [corner] = cornerContacts;
  const cornerMotion = getMotion(corner);
  const cornerNormal = rotatePoint(corner.face.normal, ORIGIN, cornerMotion.angleDeg);
  const direction = rotatePoint(corner.face.normal, ORIGIN, motion.angleDeg);
  const cosine = getDotProduct(direction, cornerNormal);
  if (cosine < MAX_CORNER_COSINE) return motion;
  const gap = subtractPoints(applyMotion(corner.point, cornerMotion), applyMotion(corner.point, motion));
  return {
    ...motion,
    offset: movePoint(motion.offset, direction, getDotProduct(gap, cornerNormal) / cosine),
  };
}

/** The items at any height up to the top of `support`, such as a cushion on a seat or a lamp on a table. */
function findItemsOn(plan: Plan, support: PlacedItem): PlacedItem[] {
  return findItemsInBounds(plan, getItemBounds(support)).filter(
    (item) =>
      item.elevationCm > support.elevationCm &&
      item.elevationCm <= getItemTopCm(support) + CONTACT_TOLERANCE_CM &&
      isPointInFootprint(support, item),
  );
}

function findItemsNearWall(plan: Plan, { x1, y1, x2, y2, thicknessCm }: Wall): PlacedItem[] {
  return findItemsInBounds(plan, getSegmentBounds(x1, y1, x2, y2, thicknessCm / 2 + MAX_WALL_GAP_CM));
}

/**
 * The items of `plan` that move when `changedWalls` replace their stored versions, at their new positions:
 * those flush with a face that moves, and what stands on them. Locked items stay.
 */
export function getItemsFollowingWalls(plan: Plan, changedWalls: readonly Wall[]): PlacedItem[] {
  const walls = changedWalls.filter(
    (wall) => wall.id in plan.walls && wall.kind !== 'divider' && !haveSameShape(wall, plan.walls[wall.id]),
  );
  const movedWalls = new Map(walls.map((wall) => [wall.id, wall]));
  const motions = new Map<PlacedItem, RigidMotion>();
  for (const item of new Set(walls.flatMap(({ id }) => findItemsNearWall(plan, plan.walls[id])))) {
    const contacts = item.locked ? [] : findWallContacts(plan, item);
    if (contacts.length === 0) continue;
    const motion = getItemMotion(contacts, movedWalls);
    if (!arePointsClose(applyMotion(item, motion), getItemCenter(item))) motions.set(item, motion);
  }
  // An entry that is added during the iteration is visited too, which carries a stack of any height.
  motions.forEach((motion, support) => {
    for (const item of findItemsOn(plan, support)) if (!item.locked) motions.set(item, motion);
  });
  return [...motions].map(([item, motion]) => ({
    ...item,
    ...applyMotion(item, motion),
    rotationDeg: item.rotationDeg + motion.angleDeg,
  }));
}
