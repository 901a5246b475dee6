import { getSignedArea, isPointInPolygon, toPoints, type Point } from '@/domain/geometry';

import type { Shape, ShapeColor } from '../shape';

/** The vertices of each subpath of `path`. An arc contributes only its end point. */
export function getSubpaths(path: string): Point[][] {
  return path
    .split('M')
    .slice(1)
    .map((subpath) =>
      toPoints(
        subpath
          .replace('Z', '')
          .split(/[LA]/)
          .map((command) => command.split(' ').slice(-2).map(Number)),
      ),
    );
}

/** The colour of the topmost fill that covers (`x`, `y`), or `null` where the canvas shows. */
export function getFillColorAt(shapes: readonly Shape[], x: number, y: number): ShapeColor | null {
  const coveringShapes = shapes.filter(
    (shape) => shape.type === 'fill' && getWindingNumber(getSubpaths(shape.path), { x, y }) !== 0,
  );
  return coveringShapes.at(-1)?.color ?? null;
}

function getWindingNumber(rings: Point[][], point: Point): number {
  return rings
    .filter((ring) => isPointInPolygon(point, ring))
    .reduce((sum, ring) => sum + Math.sign(getSignedArea(ring)), 0);
}
