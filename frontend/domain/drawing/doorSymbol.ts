import { getSignedAngleDeg, rotatePoint, subtractPoints, type Point } from '@/domain/geometry';
import type { Opening, Wall } from '@/types/plan';

import { getOpeningFrame, type OpeningFrame } from './openingFrame';
import { formatArc, formatPolygon, formatPolyline } from './path';
import { fillPath, LAYERS, strokePath, type Shape, type ShapeColor } from './shape';

/** A hinged leaf: the quarter circle about `hinge` from `closedTip` to `openTip`, and the open leaf's body. */
export interface DoorLeaf {
  hinge: Point;
  closedTip: Point;
  openTip: Point;
  ring: Point[];
}

const LEAF_THICKNESS_CM = 4;
/** The share of a sliding opening's width that each of its two panels covers. */
export const SLIDING_PANEL_RATIO = 0.56;
const ARROW_CLEARANCE_CM = 11;
const ARROW_HEAD_CM = 5;
const SWING_POLYGON_STEP_COUNT = 6;

function createLeaf(frame: OpeningFrame, hingeAlongCm: number, tipAlongCm: number): DoorLeaf {
  const { halfThicknessCm, toPoint, toRectangle } = frame;
  const tipAcrossCm = halfThicknessCm + Math.abs(tipAlongCm - hingeAlongCm);
  const innerAlongCm = hingeAlongCm + Math.sign(tipAlongCm - hingeAlongCm) * LEAF_THICKNESS_CM;
  return {
    hinge: toPoint(hingeAlongCm, halfThicknessCm),
    closedTip: toPoint(tipAlongCm, halfThicknessCm),
    openTip: toPoint(hingeAlongCm, tipAcrossCm),
    ring: toRectangle(hingeAlongCm, innerAlongCm, halfThicknessCm, tipAcrossCm),
  };
}

/** One leaf for a single door, two for a double door, and none for any other opening. */
export function getDoorLeaves(wall: Wall, opening: Opening): DoorLeaf[] {
  if (opening.type !== 'door') return [];
  const frame = getOpeningFrame(wall, opening);
  const { widthCm } = opening;
  if (opening.style === 'single') return [createLeaf(frame, 0, widthCm)];
  if (opening.style === 'double') {
    return [createLeaf(frame, 0, widthCm / 2), createLeaf(frame, widthCm, widthCm / 2)];
  }
  return [];
}

/** The floor that each leaf sweeps. */
export function getDoorSwingPolygons(wall: Wall, opening: Opening): Point[][] {
  return getDoorLeaves(wall, opening).map(({ hinge, closedTip, openTip }) => {
    const sweepDeg = getSignedAngleDeg(subtractPoints(closedTip, hinge), subtractPoints(openTip, hinge));
    const arc = Array.from({ length: SWING_POLYGON_STEP_COUNT + 1 }, (_, index) =>
      rotatePoint(closedTip, hinge, (sweepDeg * index) / SWING_POLYGON_STEP_COUNT),
    );
    return [hinge, ...arc];
  });
}

export interface DoorColors {
  /** For lines over the floor on the swing side. */
  swing: ShapeColor;
  /** For lines within the thickness of the wall. */
  threshold: ShapeColor;
}

function drawThinLine(path: string, color: ShapeColor, dashPx?: [number, number]): Shape {
  const emphasis = color === 'accent' ? { widthPx: 1.75 } : { widthPx: 0.9, opacity: 0.55 };
  return strokePath(path, LAYERS.symbol, color, { ...emphasis, dashPx });
}

/** Two overlapping panels, and an arrow that points to the jamb toward which the door opens. */
function drawSlidingDoor(frame: OpeningFrame, colors: DoorColors): Shape[] {
  const { widthCm, halfThicknessCm, toPoint, toRectangle } = frame;
  const panelCm = widthCm * SLIDING_PANEL_RATIO;
  const depthCm = Math.min(LEAF_THICKNESS_CM, halfThicknessCm);
  const panelsPath =
    formatPolygon(toRectangle(0, panelCm, -depthCm, 0)) +
    formatPolygon(toRectangle(widthCm - panelCm, widthCm, 0, depthCm));
  const arrowAcrossCm = halfThicknessCm + ARROW_CLEARANCE_CM;
  const tipAlongCm = widthCm * 0.55;
  const tip = toPoint(tipAlongCm, arrowAcrossCm);
  const arrowPath =
    formatPolyline([toPoint(widthCm * 0.88, arrowAcrossCm), tip]) +
    formatPolyline([
      toPoint(tipAlongCm + ARROW_HEAD_CM, arrowAcrossCm - ARROW_HEAD_CM),
      tip,
      toPoint(tipAlongCm + ARROW_HEAD_CM, arrowAcrossCm + ARROW_HEAD_CM),
    ]);
  return [fillPath(panelsPath, LAYERS.symbol, colors.threshold), drawThinLine(arrowPath, colors.swing)];
}

/** The lintel is above the plane of the drawing, so its edges are dashed. */
function drawDoorway({ widthCm, halfThicknessCm, toPoint }: OpeningFrame, color: ShapeColor): Shape[] {
  const path = [halfThicknessCm, -halfThicknessCm]
    .map((acrossCm) => formatPolyline([toPoint(0, acrossCm), toPoint(widthCm, acrossCm)]))
    .join('');
  return [drawThinLine(path, color, [2, 3])];
}

export function drawDoorSymbol(wall: Wall, opening: Opening, colors: DoorColors): Shape[] {
  if (opening.style === 'sliding') return drawSlidingDoor(getOpeningFrame(wall, opening), colors);
  const leaves = getDoorLeaves(wall, opening);
  if (leaves.length === 0) return drawDoorway(getOpeningFrame(wall, opening), colors.threshold);
  return leaves.flatMap(({ hinge, closedTip, openTip, ring }) => [
    fillPath(formatPolygon(ring), LAYERS.symbol, colors.swing),
    drawThinLine(formatArc(hinge, closedTip, openTip), colors.swing),
  ]);
}
