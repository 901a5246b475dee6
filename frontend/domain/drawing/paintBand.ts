import { clampNumber, movePoint, type Point } from '@/domain/geometry';
import {
  DEFAULT_WALL_COLOR,
  getOffsetOnWall,
  getWallDirection,
  getWallLength,
  getWallNormal,
  type WallFace,
} from '@/domain/plan';
import type { Opening, Wall, WallSide } from '@/types/plan';

import { formatPolygon } from './path';
import { fillPath, LAYERS, type Shape } from './shape';
import { cutOpenings } from './wallSpans';

const PAINT_BAND_WIDTH_CM = 8;

export function getSideColor(wall: Wall, side: WallSide): string {
  return side === 'left' ? wall.colorLeft : wall.colorRight;
}

/** 0 for a side that shows no paint. */
export function getPaintBandWidthCm(wall: Wall, side: WallSide): number {
  return wall.kind === 'divider' || getSideColor(wall, side) === DEFAULT_WALL_COLOR ? 0 : PAINT_BAND_WIDTH_CM;
}

/** A strip of `widthCm` in front of `face`. At a convex corner it is mitred to meet the next face's strip. */
export function getBandRing(wall: Wall, face: WallFace, widthCm: number): Point[] {
  const direction = getWallDirection(wall);
  const normal = getWallNormal(wall, face.side);
  const getExtensionCm = (overhangCm: number): number =>
    widthCm * clampNumber(overhangCm / (wall.thicknessCm / 2), 0, 1);
  const startExtensionCm = getExtensionCm(-getOffsetOnWall(wall, face.start));
  const endExtensionCm = getExtensionCm(getOffsetOnWall(wall, face.end) - getWallLength(wall));
  return [
    face.start,
    face.end,
    movePoint(movePoint(face.end, normal, widthCm), direction, endExtensionCm),
    movePoint(movePoint(face.start, normal, widthCm), direction, -startExtensionCm),
  ];
}

/** The colour of a painted side, as a band along its face. An unpainted side draws nothing. */
export function drawPaintBand(wall: Wall, face: WallFace, openings: readonly Opening[]): Shape[] {
  const widthCm = getPaintBandWidthCm(wall, face.side);
  if (widthCm === 0) return [];
  const path = cutOpenings(wall, getBandRing(wall, face, widthCm), openings)
    .map((piece) => formatPolygon(piece))
    .join('');
  return [fillPath(path, LAYERS.paint, getSideColor(wall, face.side))];
}
