import { SLIDING_PANEL_RATIO } from '@/domain/drawing/doorSymbol';
import { getOpeningFrame } from '@/domain/drawing/openingFrame';
import { getGlazedBayCount } from '@/domain/drawing/windowSymbol';
import type { Opening, Wall } from '@/types/plan';

import { addSash, type JoineryBuilders } from './joinery';
import { FIXED_COLORS } from './materials';

const MAX_SASH_DEPTH_CM = 6;
const BOARD_OVERHANG_CM = 3;
/** The board reaches this far above and below the sill, and so hides the top of the wall under it. */
const BOARD_HALF_HEIGHT_CM = 1.5;

function getSashCount({ style, widthCm }: Opening): number {
  if (style === 'fullHeight') return getGlazedBayCount(widthCm);
  return style === 'double' ? 2 : 1;
}

export function addWindow(builders: JoineryBuilders, wall: Wall, opening: Opening): void {
  const frame = getOpeningFrame(wall, opening);
  const { widthCm, sillCm, heightCm, style } = opening;
  const depthCm = Math.min(MAX_SASH_DEPTH_CM, wall.thicknessCm * 0.8);
  const color = style === 'fullHeight' ? FIXED_COLORS.metal : FIXED_COLORS.trim;
  const sash = { bottomCm: sillCm, topCm: sillCm + heightCm, acrossCm: 0, depthCm, color };

  if (sillCm > 0) {
    const reachCm = frame.halfThicknessCm + BOARD_OVERHANG_CM;
    builders.trim.addBox(
      frame.toRectangle(-BOARD_OVERHANG_CM, widthCm + BOARD_OVERHANG_CM, -reachCm, reachCm),
      { bottomCm: sillCm - BOARD_HALF_HEIGHT_CM, topCm: sillCm + BOARD_HALF_HEIGHT_CM },
      FIXED_COLORS.trim,
    );
  }

  if (style === 'sliding') {
    const panelCm = widthCm * SLIDING_PANEL_RATIO;
    const panel = { ...sash, depthCm: depthCm / 2 };
    addSash(builders, frame, { ...panel, startCm: 0, endCm: panelCm, acrossCm: -depthCm / 4 });
    addSash(builders, frame, { ...panel, startCm: widthCm - panelCm, endCm: widthCm, acrossCm: depthCm / 4 });
    return;
  }
  const sashCount = getSashCount(opening);
  const pitchCm = widthCm / sashCount;
  for (let index = 0; index < sashCount; index++) {
    addSash(builders, frame, { ...sash, startCm: index * pitchCm, endCm: (index + 1) * pitchCm });
  }
}
