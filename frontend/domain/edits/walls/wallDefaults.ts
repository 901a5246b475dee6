import { getBoundsAround, getDistanceToSegment, getMidpoint, type Point } from '@/domain/geometry';
import {
  DEFAULT_WALL_COLOR,
  DEFAULT_WALL_HEIGHT_CM,
  DEFAULT_WALL_THICKNESS_CM,
  findRoomAt,
  findWallsInBounds,
  getBodyThickness,
  getWallEnd,
  getWallLength,
  getWallStart,
} from '@/domain/plan';
import type { Plan, Wall, WallEnd, WallKind } from '@/types/plan';

import { LENGTH_TOLERANCE_CM } from '../tolerances';
import { findCorner, getBranches, isFreeEnd } from '../topology/branches';
import { getRoomSides, getSideColor } from '../topology/faces';

export type WallStyle = Pick<Wall, 'kind' | 'thicknessCm' | 'heightCm' | 'colorLeft' | 'colorRight'>;

export const DEFAULT_WALL_SIZES: Record<WallKind, Pick<Wall, 'thicknessCm' | 'heightCm'>> = {
  wall: { thicknessCm: DEFAULT_WALL_THICKNESS_CM, heightCm: DEFAULT_WALL_HEIGHT_CM },
  divider: { thicknessCm: DEFAULT_WALL_THICKNESS_CM, heightCm: DEFAULT_WALL_HEIGHT_CM },
  railing: { thicknessCm: 5, heightCm: 110 },
};

/** The walls whose body contains `point`. */
export function findWallsAt(plan: Plan, point: Point): Wall[] {
  return findWallsInBounds(plan, getBoundsAround(point, LENGTH_TOLERANCE_CM)).filter(
    (wall) =>
      getDistanceToSegment(point, getWallStart(wall), getWallEnd(wall)) <=
      getBodyThickness(wall) / 2 + LENGTH_TOLERANCE_CM,
  );
}

/** The colour that covers the greatest length of the room's walls. */
function getDominantWallColor(plan: Plan, roomId: string): string {
  const lengthsByColor = new Map([[DEFAULT_WALL_COLOR, 0]]);
  for (const { wallId, side } of getRoomSides(plan, roomId)) {
    const wall = plan.walls[wallId];
    const color = getSideColor(wall, side);
    if (wall.kind === 'wall')
      lengthsByColor.set(color, (lengthsByColor.get(color) ?? 0) + getWallLength(wall));
  }
  return [...lengthsByColor].reduce((best, entry) => (entry[1] > best[1] ? entry : best))[0];
}

/** The style of the wall of `kind` whose free end is at `point`, for a new wall that has its `end` there. */
function findContinuedStyle(plan: Plan, point: Point, end: WallEnd, kind: WallKind): WallStyle | undefined {
  const junction = findCorner(plan, point);
  if (!junction || !isFreeEnd(junction)) return undefined;
  const [{ wall, end: joinedEnd }] = getBranches(plan, junction);
  if (wall.kind !== kind) return undefined;
  const { thicknessCm, heightCm, colorLeft, colorRight } = wall;
  return joinedEnd === end
    ? { kind, thicknessCm, heightCm, colorLeft: colorRight, colorRight: colorLeft }
    : { kind, thicknessCm, heightCm, colorLeft, colorRight };
}

/**
 * The style of new walls around `center` that touch the plan at some of `points`. Inside a room they are
 * partitions in that room's height and colour. Outside they are as thick and high as the wall they touch.
 */
export function getStyleAt(plan: Plan, center: Point, points: readonly Point[], kind: WallKind): WallStyle {
  const room = findRoomAt(plan, center);
  const roomWalls = room ? getRoomSides(plan, room.id).map(({ wallId }) => plan.walls[wallId]) : [];
  const neighbor = [...points.flatMap((point) => findWallsAt(plan, point)), ...roomWalls].find(
    (wall) => wall.kind === kind,
  );
  const color = room ? getDominantWallColor(plan, room.id) : DEFAULT_WALL_COLOR;
  const defaults = DEFAULT_WALL_SIZES[kind];
  return {
    kind,
    thicknessCm: room || !neighbor ? defaults.thicknessCm : neighbor.thicknessCm,
    heightCm: (neighbor ?? defaults).heightCm,
    colorLeft: color,
    colorRight: color,
  };
}

export function getNewWallStyle(plan: Plan, start: Point, end: Point, kind: WallKind): WallStyle {
  return (
    findContinuedStyle(plan, start, 'start', kind) ??
    findContinuedStyle(plan, end, 'end', kind) ??
    getStyleAt(plan, getMidpoint(start, end), [start, end], kind)
  );
}
