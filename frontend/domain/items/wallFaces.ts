import type { Bounds, Point } from '@/domain/geometry';
import { findWallsInBounds, getPlanGeometry, getWallNormal } from '@/domain/plan';
import type { Plan, Wall } from '@/types/plan';

/** A side of a wall or railing that an item can stand against. */
export interface SolidFace {
  key: string;
  wall: Wall;
  start: Point;
  end: Point;
  /** Points away from the wall. */
  normal: Point;
}

const SIDES = ['left', 'right'] as const;

/** Both faces of every wall and railing that reaches into `bounds`. */
export function findSolidFaces(plan: Plan, bounds: Bounds): SolidFace[] {
  const geometries = getPlanGeometry(plan).walls;
  return findWallsInBounds(plan, bounds).flatMap((wall) => {
    const geometry = geometries.get(wall.id);
    if (wall.kind === 'divider' || !geometry) return [];
    return SIDES.map((side) => {
      const { start, end } = geometry[side];
      return { key: `${wall.id} ${side}`, wall, start, end, normal: getWallNormal(wall, side) };
    });
  });
}
