import { cutOpenings } from '@/domain/drawing/wallSpans';
import { clampNumber, movePoint, type Point } from '@/domain/geometry';
import {
  getOffsetOnWall,
  getWallDirection,
  getWallLength,
  getWallNormal,
  type WallFace,
} from '@/domain/plan';
import type { Opening, Wall } from '@/types/plan';

import { FIXED_COLORS, type LinearColor } from './materials';
import type { MeshBuilder } from './MeshBuilder';

const SKIRTING_SPAN = { bottomCm: 0, topCm: 8 };
const SKIRTING_DEPTH_CM = 1.2;

const CLEAR: LinearColor = [0.02, 0.012, 0.008, 0];
const EDGE_SHADE: LinearColor = [0.02, 0.012, 0.008, 0.13];
const CORNER_SHADE: LinearColor = [0.02, 0.012, 0.008, 0.08];
const EDGE_SHADE_WIDTH_CM = 34;
const CORNER_SHADE_WIDTH_CM = 40;
/** Keeps painted shade off the surface behind it. */
const SHADE_GAP_CM = 0.2;
const MIN_CORNER_INSET_CM = 1;

/** Runs past both ends by its own depth, which closes an outside corner and is hidden in an inside one. */
export function addSkirting(
  builder: MeshBuilder,
  wall: Wall,
  face: WallFace,
  openings: readonly Opening[],
): void {
  const direction = getWallDirection(wall);
  const normal = getWallNormal(wall, face.side);
  const start = movePoint(face.start, direction, -SKIRTING_DEPTH_CM);
  const end = movePoint(face.end, direction, SKIRTING_DEPTH_CM);
  const ring = [
    start,
    end,
    movePoint(end, normal, SKIRTING_DEPTH_CM),
    movePoint(start, normal, SKIRTING_DEPTH_CM),
  ];
  const lowOpenings = openings.filter(({ sillCm }) => sillCm < SKIRTING_SPAN.topCm);
  for (const piece of cutOpenings(wall, ring, lowOpenings)) {
    if (piece.length === ring.length) builder.addBox(piece, SKIRTING_SPAN, FIXED_COLORS.trim);
  }
}

/** Shades the floor, or with a `heightCm` above 0 the ceiling, along a face. */
export function addEdgeShade(builder: MeshBuilder, wall: Wall, face: WallFace, heightCm: number): void {
  const isFloor = heightCm === 0;
  const normal = getWallNormal(wall, face.side);
  const direction = getWallDirection(wall);
  // A face runs past the centre line's end at an outside corner, where the shade is mitred like the wall.
  const getFarPoint = (point: Point, overhangCm: number, sign: number): Point => {
    const mitreRatio = clampNumber(overhangCm / (wall.thicknessCm / 2), 0, 1);
    return movePoint(
      movePoint(point, normal, EDGE_SHADE_WIDTH_CM),
      direction,
      sign * mitreRatio * EDGE_SHADE_WIDTH_CM,
    );
  };
  const farStart = getFarPoint(face.start, -getOffsetOnWall(wall, face.start), -1);
  const farEnd = getFarPoint(face.end, getOffsetOnWall(wall, face.end) - getWallLength(wall), 1);
  const ring =
    (face.side === 'left') === isFloor
      ? [face.start, face.end, farEnd, farStart]
      : [face.end, face.start, farStart, farEnd];
  const shadeHeightCm = heightCm + (isFloor ? SHADE_GAP_CM : -SHADE_GAP_CM);
  const corners = ring.map(({ x, y }) => ({ x, y, heightCm: shadeHeightCm }));
  builder.addGradient(corners, isFloor ? EDGE_SHADE : CORNER_SHADE, CLEAR);
}

/** Shades a face beside each inside corner, as far as the first opening. */
export function addCornerShades(
  builder: MeshBuilder,
  wall: Wall,
  face: WallFace,
  openings: readonly Opening[],
): void {
  const direction = getWallDirection(wall);
  const normal = getWallNormal(wall, face.side);
  const span = { bottomCm: 0, topCm: wall.heightCm };
  const addShade = (corner: Point, widthCm: number): void => {
    const near = movePoint(corner, normal, SHADE_GAP_CM);
    const far = movePoint(near, direction, widthCm);
    if ((face.side === 'left') === widthCm > 0) builder.addFace(near, far, span, CORNER_SHADE, 0);
    else builder.addFace(far, near, span, CLEAR, CORNER_SHADE[3]);
  };

  const startCm = getOffsetOnWall(wall, face.start);
  const endCm = getOffsetOnWall(wall, face.end);
  const lastOpening: Opening | undefined = openings[openings.length - 1];
  const startClearanceCm = (openings[0]?.offsetCm ?? endCm) - startCm;
  const endClearanceCm = endCm - (lastOpening ? lastOpening.offsetCm + lastOpening.widthCm : startCm);
  if (startCm > MIN_CORNER_INSET_CM && startClearanceCm > 0) {
    addShade(face.start, Math.min(CORNER_SHADE_WIDTH_CM, startClearanceCm));
  }
  if (getWallLength(wall) - endCm > MIN_CORNER_INSET_CM && endClearanceCm > 0) {
    addShade(face.end, -Math.min(CORNER_SHADE_WIDTH_CM, endClearanceCm));
  }
}
