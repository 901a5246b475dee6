import { interpolatePoints, movePoint, type Point } from '@/domain/geometry';
import {
  getWallDirection,
  getWallEnd,
  getWallLength,
  getWallNormal,
  getWallStart,
  type WallGeometry,
} from '@/domain/plan';
import type { Opening, Wall } from '@/types/plan';

import { formatPolygon, formatPolyline } from './path';
import { fillPath, LAYERS, strokePath, type Shape, type ShapeColor } from './shape';
import { cutOpenings } from './wallSpans';

const MAX_POST_SPACING_CM = 90;
const POST_OVERHANG_CM = 1.5;

function getPostRing(wall: Wall, center: Point): Point[] {
  const halfSizeCm = wall.thicknessCm / 2 + POST_OVERHANG_CM;
  const direction = getWallDirection(wall);
  const normal = getWallNormal(wall, 'left');
  const start = movePoint(center, direction, -halfSizeCm);
  const end = movePoint(center, direction, halfSizeCm);
  return [
    movePoint(start, normal, halfSizeCm),
    movePoint(end, normal, halfSizeCm),
    movePoint(end, normal, -halfSizeCm),
    movePoint(start, normal, -halfSizeCm),
  ];
}

/** A handrail in outline, on evenly spaced posts. */
function drawRailing(wall: Wall, { outline, left, right }: WallGeometry, color: ShapeColor): Shape[] {
  const bayCount = Math.ceil(getWallLength(wall) / MAX_POST_SPACING_CM);
  let postsPath = '';
  for (let index = 0; index <= bayCount; index++) {
    const center = interpolatePoints(getWallStart(wall), getWallEnd(wall), index / bayCount);
    postsPath += formatPolygon(getPostRing(wall, center));
  }
  const railPath = formatPolyline([left.start, left.end]) + formatPolyline([right.start, right.end]);
  return [
    fillPath(formatPolygon(outline), LAYERS.infill, 'windowFill'),
    strokePath(railPath, LAYERS.infill, color, { widthPx: 0.9 }),
    fillPath(postsPath, LAYERS.wall, color),
  ];
}

export function formatCenterLine(wall: Wall): string {
  return formatPolyline([getWallStart(wall), getWallEnd(wall)]);
}

/** The mitred body of a wall of kind `wall`, with a gap at each opening. */
export function formatWallBody(wall: Wall, outline: readonly Point[], openings: readonly Opening[]): string {
  return cutOpenings(wall, outline, openings)
    .map((piece) => formatPolygon(piece))
    .join('');
}

export function drawWallBody(
  wall: Wall,
  geometry: WallGeometry,
  openings: readonly Opening[],
  color: ShapeColor,
): Shape[] {
  switch (wall.kind) {
    case 'wall':
      return [fillPath(formatWallBody(wall, geometry.outline, openings), LAYERS.wall, color)];
    case 'railing':
      return drawRailing(wall, geometry, color);
    case 'divider':
      return [
        strokePath(formatCenterLine(wall), LAYERS.infill, color, {
          widthPx: color === 'accent' ? 2 : 1,
          dashPx: [5, 5],
          opacity: color === 'accent' ? 1 : 0.6,
        }),
      ];
  }
}
