import type { ChangeSet, Opening, Plan, Room, Wall } from '@/types/plan';

import { applyChangeSet, createChangeSet } from '../changeSet';
import { commitEdit } from '../commitEdit';
import { getRoomAreas } from '../derived/planGeometry';
import { createWall, EMPTY_PLAN } from '../entities';
import { findRoomAt } from '../queries';
import { getOpeningSpan } from '../wall';

type Pair = [x: number, y: number];

export function createWallBetween([x1, y1]: Pair, [x2, y2]: Pair, fields: Partial<Wall> = {}): Wall {
  return createWall({ x1, y1, x2, y2, ...fields });
}

/** The closed outline through `corners`. */
export function createLoop(corners: Pair[], fields: Partial<Wall> = {}): Wall[] {
  return corners.map((corner, index) =>
    createWallBetween(corner, corners[(index + 1) % corners.length], fields),
  );
}

/** The top, right, bottom and left wall, running clockwise, so that each one's right side looks inward. */
export function createRectangle([minX, minY]: Pair, [maxX, maxY]: Pair, fields: Partial<Wall> = {}): Wall[] {
  return createLoop(
    [
      [minX, minY],
      [maxX, minY],
      [maxX, maxY],
      [minX, maxY],
    ],
    fields,
  );
}

/** The plan after `changes`. Throws when the edit is refused. */
export function commitChanges(plan: Plan, changes: Partial<ChangeSet>): Plan {
  const result = commitEdit(plan, { changes: createChangeSet(changes) });
  if (result.status === 'refused') throw new Error(`The edit was refused: ${result.reason}`);
  return result.plan;
}

/** Commits each of `walls` as an edit of its own. */
export function drawWalls(walls: Wall[], plan: Plan = EMPTY_PLAN): Plan {
  return walls.reduce((current, wall) => commitChanges(current, { walls: [wall] }), plan);
}

/** A plan that holds exactly `entities`, as a merge leaves it before repair. */
export function createUnrepairedPlan(entities: Partial<ChangeSet>): Plan {
  return applyChangeSet(EMPTY_PLAN, createChangeSet(entities));
}

/** Each wall as `'x1,y1 x2,y2'`, sorted. */
export function describeWalls(plan: Plan): string[] {
  return Object.values(plan.walls)
    .map(({ x1, y1, x2, y2 }) => `${x1},${y1} ${x2},${y2}`)
    .sort();
}

/** In ascending order, rounded to 1 cm². */
export function getFloorAreas(plan: Plan): number[] {
  return getRoomAreas(plan)
    .map((room) => Math.round(room.floorAreaCm2))
    .sort((a, b) => a - b);
}

export function getRoomAt(plan: Plan, [x, y]: Pair): Room {
  const room = findRoomAt(plan, { x, y });
  if (room === null) throw new Error(`There is no room at (${x}, ${y})`);
  return room;
}

/** The x coordinates of the two edges of an opening, in ascending order. */
export function getOpeningXRange(plan: Plan, { id }: Opening): number[] {
  const opening = plan.openings[id];
  const { start, end } = getOpeningSpan(plan.walls[opening.wallId], opening);
  return [start.x, end.x].sort((a, b) => a - b);
}
