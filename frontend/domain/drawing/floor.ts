import { isDarkColor } from '@/domain/colors';
import {
  getAngleDeg,
  getBounds,
  getDistance,
  getPolygonArea,
  subtractPoints,
  toPoints,
  type Point,
} from '@/domain/geometry';
import type { RoomGeometry } from '@/domain/plan';
import type { FloorMaterial, Room } from '@/types/plan';

import { memoizeByEntity } from './entityCache';
import { getFloorPattern, type FloorPattern } from './floorPatterns';
import { getHatchSegments } from './hatch';
import { formatPolygon, formatPolyline } from './path';
import { fillPath, LAYERS, strokePath, type Shape } from './shape';

type Rings = readonly (readonly Point[])[];

/** Below this view scale the lines of a material merge into a flat tone. */
export const MIN_TEXTURE_SCALE = 0.14;
/** Bounds the number of segments in one room's texture. */
const MAX_TEXTURED_AREA_CM2 = 1000 * 100 * 100;
/** White lines on a dark floor need more opacity than black lines on a light one. */
const DARK_FLOOR_OPACITY_RATIO = 1.6;

/** The angle, from -45° to 45°, that aligns a pattern with the longest edge of `ring`. */
export function getPatternRotationDeg(ring: readonly Point[]): number {
  const edges = ring.map((start, index) => ({ start, end: ring[(index + 1) % ring.length] }));
  const { start, end } = edges.reduce((longest, edge) =>
    getDistance(edge.start, edge.end) > getDistance(longest.start, longest.end) ? edge : longest,
  );
  const angleDeg = getAngleDeg(subtractPoints(end, start));
  return angleDeg - Math.round(angleDeg / 90) * 90;
}

function drawPattern(pattern: FloorPattern, floorColor: string, rings: Rings, contrast = 1): Shape {
  const rotationDeg = getPatternRotationDeg(rings[0]);
  const path = pattern.lines
    .flatMap((lines) => getHatchSegments(rings, lines, rotationDeg))
    .map(formatPolyline)
    .join('');
  const isDark = isDarkColor(floorColor);
  return strokePath(path, LAYERS.texture, isDark ? '#FFFFFF' : '#000000', {
    widthPx: pattern.widthPx,
    opacity: pattern.opacity * contrast * (isDark ? DARK_FLOOR_OPACITY_RATIO : 1),
    minScale: MIN_TEXTURE_SCALE,
  });
}

export const getFloorBounds = memoizeByEntity(({ floorRings }: RoomGeometry) =>
  getBounds(floorRings[0] ?? []),
);

/** The fill reaches under the walls to their centre lines, so no canvas shows along the faces. */
export function drawFloor(room: Room, floorRings: Rings): Shape[] {
  const path = formatPolygon(toPoints(room.polygon), floorRings.slice(1));
  return [
    room.kind === 'solid'
      ? fillPath(path, LAYERS.wall, 'wall')
      : fillPath(path, LAYERS.floor, room.floorColor),
  ];
}

export function drawFloorTexture(room: Room, floorRings: Rings): Shape[] {
  const pattern = getFloorPattern(room);
  const areaCm2 = getPolygonArea(floorRings[0] ?? []);
  if (!pattern || areaCm2 === 0 || areaCm2 > MAX_TEXTURED_AREA_CM2) return [];
  return [drawPattern(pattern, room.floorColor, floorRings)];
}

/** A sample is seen on its own and small, so its pattern is stronger than on a plan. */
const SAMPLE_CONTRAST = 2;

/** A rectangle of floor with its top left corner at the origin. */
export function drawFloorSample(
  floorMaterial: FloorMaterial,
  floorColor: string,
  widthCm: number,
  depthCm: number,
): Shape[] {
  const ring = toPoints([
    [0, 0],
    [widthCm, 0],
    [widthCm, depthCm],
    [0, depthCm],
  ]);
  const pattern = getFloorPattern({ kind: 'indoor', floorMaterial });
  const fill = fillPath(formatPolygon(ring), LAYERS.floor, floorColor);
  return pattern ? [fill, drawPattern(pattern, floorColor, [ring], SAMPLE_CONTRAST)] : [fill];
}
