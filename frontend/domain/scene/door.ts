import { SLIDING_PANEL_RATIO } from '@/domain/drawing/doorSymbol';
import { getOpeningFrame, type OpeningFrame } from '@/domain/drawing/openingFrame';
import type { Opening, Wall } from '@/types/plan';

import { addSash, type JoineryBuilders } from './joinery';
import { FIXED_COLORS } from './materials';
import type { MeshBuilder, Span } from './MeshBuilder';

const LINING_CM = 2;
const ARCHITRAVE_WIDTH_CM = 5;
/** More than the skirting's depth, so that the skirting ends inside the architrave. */
const ARCHITRAVE_DEPTH_CM = 1.8;
/** Keeps a frame under the top of its wall, where the two would flicker. */
const MIN_HEADROOM_CM = 0.5;
const LEAF_THICKNESS_CM = 4;
const PANEL_RELIEF_CM = 0.3;
/** The two panels of a leaf, as shares of its height. */
const PANEL_HEIGHT_RATIOS = [
  [0.1, 0.42],
  [0.54, 0.93],
];
const PANEL_MARGIN_RATIO = 0.17;
const SLIDING_OVERHANG_CM = 6;

function addDoorFrame(trim: MeshBuilder, frame: OpeningFrame, span: Span, wallHeightCm: number): void {
  const { widthCm, halfThicknessCm, toRectangle } = frame;
  const reachCm = halfThicknessCm + ARCHITRAVE_DEPTH_CM;
  const topCm = Math.min(span.topCm + ARCHITRAVE_WIDTH_CM, wallHeightCm - MIN_HEADROOM_CM);
  const addPiece = (startCm: number, endCm: number, bottomCm: number): void =>
    trim.addBox(toRectangle(startCm, endCm, -reachCm, reachCm), { bottomCm, topCm }, FIXED_COLORS.trim);
  addPiece(-ARCHITRAVE_WIDTH_CM, LINING_CM, span.bottomCm);
  addPiece(widthCm - LINING_CM, widthCm + ARCHITRAVE_WIDTH_CM, span.bottomCm);
  addPiece(LINING_CM, widthCm - LINING_CM, span.topCm - LINING_CM);
}

/** A panelled leaf with a handle, open at a right angle as on the drawing, so that the way through is clear. */
function addOpenLeaf(
  trim: MeshBuilder,
  frame: OpeningFrame,
  centerCm: number,
  widthCm: number,
  span: Span,
): void {
  const hingeCm = frame.halfThicknessCm + ARCHITRAVE_DEPTH_CM;
  const tipCm = hingeCm + widthCm;
  const heightCm = span.topCm - span.bottomCm;
  const addSlab = (
    thicknessCm: number,
    startCm: number,
    endCm: number,
    slabSpan: Span,
    color = FIXED_COLORS.metal,
  ): void =>
    trim.addBox(
      frame.toRectangle(centerCm - thicknessCm / 2, centerCm + thicknessCm / 2, startCm, endCm),
      slabSpan,
      color,
    );

  addSlab(LEAF_THICKNESS_CM, hingeCm, tipCm, span, FIXED_COLORS.doorLeaf);
  const handleCm = span.bottomCm + heightCm * 0.48;
  addSlab(LEAF_THICKNESS_CM * 3, tipCm - widthCm * 0.22, tipCm - widthCm * 0.07, {
    bottomCm: handleCm,
    topCm: handleCm + 2,
  });

  const marginCm = widthCm * PANEL_MARGIN_RATIO;
  for (const side of [-1, 1]) {
    const alongCm = centerCm + side * (LEAF_THICKNESS_CM / 2 + PANEL_RELIEF_CM);
    const start = frame.toPoint(alongCm, hingeCm + marginCm);
    const end = frame.toPoint(alongCm, tipCm - marginCm);
    for (const [bottomRatio, topRatio] of PANEL_HEIGHT_RATIOS) {
      const panelSpan = {
        bottomCm: span.bottomCm + bottomRatio * heightCm,
        topCm: span.bottomCm + topRatio * heightCm,
      };
      trim.addFace(start, end, panelSpan, FIXED_COLORS.doorPanel);
      trim.addFace(end, start, panelSpan, FIXED_COLORS.doorPanel);
    }
  }
}

/** Two panels, with one slid open over the other. */
function addSlidingPanels(
  builders: JoineryBuilders,
  frame: OpeningFrame,
  span: Span,
  isGlazed: boolean,
): void {
  const depthCm = Math.min(LEAF_THICKNESS_CM, frame.halfThicknessCm * 0.8);
  const panelCm = frame.widthCm * SLIDING_PANEL_RATIO - SLIDING_OVERHANG_CM;
  for (const [startCm, acrossCm] of [
    [LINING_CM, -depthCm / 2],
    [LINING_CM + SLIDING_OVERHANG_CM, depthCm / 2],
  ]) {
    const endCm = startCm + Math.max(panelCm, LINING_CM);
    if (isGlazed) {
      addSash(builders, frame, { ...span, startCm, endCm, acrossCm, depthCm, color: FIXED_COLORS.metal });
    } else {
      const ring = frame.toRectangle(startCm, endCm, acrossCm - depthCm / 2, acrossCm + depthCm / 2);
      builders.trim.addBox(ring, span, FIXED_COLORS.doorLeaf);
    }
  }
}

/** A sliding door is glazed where it leads outside. */
export function addDoor(builders: JoineryBuilders, wall: Wall, opening: Opening, isExterior: boolean): void {
  const frame = getOpeningFrame(wall, opening);
  const { widthCm, sillCm, heightCm, style } = opening;
  addDoorFrame(builders.trim, frame, { bottomCm: sillCm, topCm: sillCm + heightCm }, wall.heightCm);

  const leafSpan = { bottomCm: sillCm + 1, topCm: sillCm + heightCm - LINING_CM };
  const clearWidthCm = widthCm - 2 * LINING_CM;
  const leafCenterCm = LINING_CM + LEAF_THICKNESS_CM / 2;
  if (style === 'single') addOpenLeaf(builders.trim, frame, leafCenterCm, clearWidthCm, leafSpan);
  if (style === 'sliding') addSlidingPanels(builders, frame, leafSpan, isExterior);
  if (style === 'double') {
    addOpenLeaf(builders.trim, frame, leafCenterCm, clearWidthCm / 2, leafSpan);
    addOpenLeaf(builders.trim, frame, widthCm - leafCenterCm, clearWidthCm / 2, leafSpan);
  }
}
