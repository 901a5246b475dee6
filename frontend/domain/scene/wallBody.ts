import { getOpeningRing } from '@/domain/drawing/openingFrame';
import { cutOpenings } from '@/domain/drawing/wallSpans';
import { getSignedArea, interpolatePoints, type Point } from '@/domain/geometry';
import { DEFAULT_WALL_COLOR, getWallNormal } from '@/domain/plan';
import type { Opening, Wall } from '@/types/plan';

import { FIXED_COLORS, toLinearColor } from './materials';
import type { MeshBuilder, Span } from './MeshBuilder';

/** The plan stands on a slab of this depth, below the floor. */
export const SLAB_DEPTH_CM = 12;
export const SLAB_SPAN: Span = { bottomCm: -SLAB_DEPTH_CM, topCm: 0 };
const CENTER_LINE_TOLERANCE_CM = 0.01;

export interface BodyBuilders {
  faces: MeshBuilder;
  tops: MeshBuilder;
}

/** Each face takes the colour of its side of the centre line, so mitres and reveals match the paint. */
function addPaintedPrism(
  { faces, tops }: BodyBuilders,
  wall: Wall,
  ring: readonly Point[],
  span: Span,
): void {
  const normal = getWallNormal(wall, 'left');
  const leftColor = toLinearColor(wall.colorLeft);
  const rightColor = toLinearColor(wall.colorRight);
  for (let index = 0; index < ring.length; index++) {
    const start = ring[index];
    const end = ring[(index + 1) % ring.length];
    const startOffset = (start.x - wall.x1) * normal.x + (start.y - wall.y1) * normal.y;
    const endOffset = (end.x - wall.x1) * normal.x + (end.y - wall.y1) * normal.y;
    if (startOffset * endOffset < -CENTER_LINE_TOLERANCE_CM && leftColor !== rightColor) {
      const middle = interpolatePoints(start, end, startOffset / (startOffset - endOffset));
      faces.addFace(start, middle, span, startOffset > 0 ? leftColor : rightColor);
      faces.addFace(middle, end, span, endOffset > 0 ? leftColor : rightColor);
    } else {
      faces.addFace(start, end, span, startOffset + endOffset > 0 ? leftColor : rightColor);
    }
  }
  tops.addTop([ring], span, FIXED_COLORS.wallTop);
}

/** The piers between the openings, and the wall below and above each opening. */
export function addWallBody(
  builders: BodyBuilders,
  wall: Wall,
  outline: readonly Point[],
  openings: readonly Opening[],
): void {
  for (const pier of cutOpenings(wall, outline, openings)) {
    addPaintedPrism(builders, wall, pier, { bottomCm: 0, topCm: wall.heightCm });
  }
  for (const opening of openings) {
    const corners = getOpeningRing(wall, opening);
    const ring = getSignedArea(corners) > 0 ? corners : corners.reverse();
    const headCm = opening.sillCm + opening.heightCm;
    if (opening.sillCm > 0) addPaintedPrism(builders, wall, ring, { bottomCm: 0, topCm: opening.sillCm });
    if (headCm >= wall.heightCm) continue;
    addPaintedPrism(builders, wall, ring, { bottomCm: headCm, topCm: wall.heightCm });
    builders.faces.addUnderside([ring], headCm, toLinearColor(DEFAULT_WALL_COLOR));
  }
}
