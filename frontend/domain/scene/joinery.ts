import type { OpeningFrame } from '@/domain/drawing/openingFrame';
import type { Point } from '@/domain/geometry';

import { FIXED_COLORS, type LinearColor } from './materials';
import type { MeshBuilder, Span } from './MeshBuilder';

export interface JoineryBuilders {
  trim: MeshBuilder;
  glass: MeshBuilder;
}

/** A glazed frame in an opening's local coordinates. `acrossCm` is the plane of its glass. */
export interface Sash extends Span {
  startCm: number;
  endCm: number;
  acrossCm: number;
  depthCm: number;
  color: LinearColor;
}

const MAX_SASH_BAR_CM = 5;

/** A sheet that is seen from both sides. */
export function addPane(glass: MeshBuilder, start: Point, end: Point, span: Span): void {
  glass.addFace(start, end, span, FIXED_COLORS.glass);
  glass.addFace(end, start, span, FIXED_COLORS.glass);
}

export function addSash({ trim, glass }: JoineryBuilders, frame: OpeningFrame, sash: Sash): void {
  const { startCm, endCm, acrossCm, depthCm, bottomCm, topCm, color } = sash;
  const barCm = Math.min(MAX_SASH_BAR_CM, (endCm - startCm) / 4, (topCm - bottomCm) / 4);
  const getRing = (fromCm: number, toCm: number): Point[] =>
    frame.toRectangle(fromCm, toCm, acrossCm - depthCm / 2, acrossCm + depthCm / 2);
  const railRing = getRing(startCm + barCm, endCm - barCm);
  trim.addBox(getRing(startCm, startCm + barCm), sash, color);
  trim.addBox(getRing(endCm - barCm, endCm), sash, color);
  trim.addBox(railRing, { bottomCm, topCm: bottomCm + barCm }, color);
  trim.addBox(railRing, { bottomCm: topCm - barCm, topCm }, color);
  addPane(glass, frame.toPoint(startCm + barCm, acrossCm), frame.toPoint(endCm - barCm, acrossCm), {
    bottomCm: bottomCm + barCm,
    topCm: topCm - barCm,
  });
}
