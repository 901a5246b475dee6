import { getOppositeSide } from '@/domain/plan';
import type { Opening, Wall } from '@/types/plan';

import { drawDoorSymbol, getDoorLeaves } from './doorSymbol';
import { getOpeningRing } from './openingFrame';
import { formatPolygon, formatSector } from './path';
import { fillPath, LAYERS, strokePath, type Shape } from './shape';
import { getLineColor, type WallFloors } from './wallFloors';
import { drawWindowSymbol } from './windowSymbol';

const ACCENT_TINT_OPACITY = 0.16;

/** The floor changes under the closed leaf, so the threshold belongs to the side that the door opens away from. */
function getThresholdColor(opening: Opening, floors: WallFloors): string | null {
  return floors[getOppositeSide(opening.swingDirection)] ?? floors[opening.swingDirection];
}

export function drawOpening(wall: Wall, opening: Opening, floors: WallFloors): Shape[] {
  if (opening.type === 'window') return drawWindowSymbol(wall, opening, 'wall');
  const thresholdColor = getThresholdColor(opening, floors);
  const symbol = drawDoorSymbol(wall, opening, {
    swing: getLineColor(floors[opening.swingDirection]),
    threshold: getLineColor(thresholdColor),
  });
  if (thresholdColor === null) return symbol;
  return [
    fillPath(formatPolygon(getOpeningRing(wall, opening)), LAYERS.threshold, thresholdColor),
    ...symbol,
  ];
}

/** The symbol of a selected or dragged opening: a window is outlined, and a door has its gap and swing tinted. */
export function drawAccentOpening(wall: Wall, opening: Opening): Shape[] {
  const gapPath = formatPolygon(getOpeningRing(wall, opening));
  if (opening.type === 'window') {
    return [
      ...drawWindowSymbol(wall, opening, 'accent'),
      strokePath(gapPath, LAYERS.overlay, 'accent', { widthPx: 2 }),
    ];
  }
  const swingPath = getDoorLeaves(wall, opening)
    .map(({ hinge, closedTip, openTip }) => formatSector(hinge, closedTip, openTip))
    .join('');
  return [
    fillPath(gapPath + swingPath, LAYERS.wall, 'accent', ACCENT_TINT_OPACITY),
    ...drawDoorSymbol(wall, opening, { swing: 'accent', threshold: 'accent' }),
  ];
}
