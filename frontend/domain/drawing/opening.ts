import { getOppositeSide } from '@/domain/plan';
import type { Opening, Wall } from '@/types/plan';

import { drawDoorSymbol, getDoorLeaves } from './doorSymbol';
import { getOpeningFrame, getOpeningRing } from './openingFrame';
import { formatPolygon, formatSector } from './path';
import { fillPath, LAYERS, type Shape } from './shape';
import { getLineColor, type WallFloors } from './wallFloors';
import { drawWindowSymbol } from './windowSymbol';

/** How far a threshold reaches under the floor on each side, which hides the seam between them. */
const THRESHOLD_OVERLAP_CM = 4;
export const ACCENT_TINT_OPACITY = 0.16;

/** The floor changes under the closed leaf, so the threshold belongs to the side that the door opens away from. */
function getThresholdColor(opening: Opening, floors: WallFloors): string | null {
  return floors[getOppositeSide(opening.swingDirection)] ?? floors[opening.swingDirection];
}

function drawThreshold(wall: Wall, opening: Opening, floors: WallFloors): Shape[] {
  const color = getThresholdColor(opening, floors);
  if (color === null) return [];
  const { toRectangle, widthCm, halfThicknessCm } = getOpeningFrame(wall, opening);
  // Outside a full-height window there is no floor beyond the glass.
  const outerReachCm = opening.type === 'window' ? 0 : halfThicknessCm;
  const getReachCm = (floorColor: string | null): number =>
    floorColor === null ? outerReachCm : halfThicknessCm + THRESHOLD_OVERLAP_CM;
  const backCm = getReachCm(floors[getOppositeSide(opening.swingDirection)]);
  const frontCm = getReachCm(floors[opening.swingDirection]);
  return [fillPath(formatPolygon(toRectangle(0, widthCm, -backCm, frontCm)), LAYERS.threshold, color)];
}

export function drawOpening(wall: Wall, opening: Opening, floors: WallFloors): Shape[] {
  if (opening.type === 'window') {
    const threshold = opening.style === 'fullHeight' ? drawThreshold(wall, opening, floors) : [];
    return [...threshold, ...drawWindowSymbol(wall, opening, 'wall')];
  }
  const colors = {
    swing: getLineColor(floors[opening.swingDirection]),
    threshold: getLineColor(getThresholdColor(opening, floors)),
  };
  return [...drawThreshold(wall, opening, floors), ...drawDoorSymbol(wall, opening, colors)];
}

/** The symbol of a selected or dragged opening, with its gap and its swing tinted. */
export function drawAccentOpening(wall: Wall, opening: Opening): Shape[] {
  const gapPath = formatPolygon(getOpeningRing(wall, opening));
  const swingPath = getDoorLeaves(wall, opening)
    .map(({ hinge, closedTip, openTip }) => formatSector(hinge, closedTip, openTip))
    .join('');
  const symbol =
    opening.type === 'window'
      ? drawWindowSymbol(wall, opening, 'accent')
      : drawDoorSymbol(wall, opening, { swing: 'accent', threshold: 'accent' });
  return [fillPath(gapPath + swingPath, LAYERS.wall, 'accent', ACCENT_TINT_OPACITY), ...symbol];
}
