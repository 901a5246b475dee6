import type { Bounds, Point } from '@/domain/geometry';
import { findWallsInBounds, getPlanGeometry, getWallNormal, type WallFace } from '@/domain/plan';
import type { Plan, Wall, WallSide } from '@/types/plan';

/** A side of a wall or railing that an item can stand against. */
export interface SolidFace {
  key: string;
  wall: Wall;
  side: WallSide;
  start: Point;
  end: Point;
  /** Points away from the wall. */
  normal: Point;
}

export function toSolidFace(wall: Wall, { side, start, end }: WallFace): SolidFace {
  return { key: `${wall.id} ${side}`, wall, side, start, end, normal: getWallNormal(wall, side) };
}

/** Both faces of every wall and railing that reaches into `bounds`. */
export function findSolidFaces(plan: Plan, bounds: Bounds): SolidFace[] {
  const geometries = getPlanGeometry(plan).walls;
  return findWallsInBounds(plan, bounds).flatMap((wall) => {
    const geometry = geometries.get(wall.id);
    if (wall.kind === 'divider' || !geometry) return [];
    return [toSolidFace(wall, geometry.left), toSolidFace(wall, geometry.right)];
  });
}
