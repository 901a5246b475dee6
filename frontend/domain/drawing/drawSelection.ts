import { getLabeledFace } from '@/domain/edits';
import type { Point } from '@/domain/geometry';
import { getItemFootprint } from '@/domain/items';
import { getOpeningsOfWall, getOppositeSide, getPlanGeometry, type WallSideReference } from '@/domain/plan';
import type { Selection } from '@/domain/tools/types';
import type { Plan, WallSide } from '@/types/plan';

import { getDoorSwingPolygons } from './doorSymbol';
import { drawItemOutline } from './drawItems';
import { drawAccentOpening } from './opening';
import { getOpeningRing } from './openingFrame';
import { getBandRing, getSideColor } from './paintBand';
import { formatPolygon } from './path';
import { fillPath, LAYERS, mergeShapes, strokePath, type Shape } from './shape';
import { drawWallBody, formatCenterLine, formatWallBody } from './wallBody';

const SELECTED_BAND_WIDTH_CM = 13;
/** The tapped segment stands out, because Height, Type and Delete apply to it alone. */
const ADJOINING_SEGMENT_OPACITY = 0.65;
const HIGHLIGHT_GLOW_OPACITY = 0.35;

function formatRings([outerRing = [], ...holes]: readonly Point[][]): string {
  return formatPolygon(outerRing, holes);
}

/** The segment in the accent colour, with the true colour of the chosen side in an outlined band. */
function drawSelectedSegment(plan: Plan, wallId: string, side: WallSide, isTapped: boolean): Shape[] {
  const geometry = getPlanGeometry(plan).walls.get(wallId);
  if (!geometry) return [];
  const wall = plan.walls[wallId];
  if (wall.kind === 'divider') {
    return [strokePath(formatCenterLine(wall), LAYERS.overlay, 'accent', { widthPx: 3 })];
  }
  const bandPath = formatPolygon(getBandRing(wall, geometry[side], SELECTED_BAND_WIDTH_CM));
  const openings = getOpeningsOfWall(plan, wallId);
  const body = isTapped
    ? drawWallBody(wall, geometry, openings, 'accent')
    : [
        fillPath(
          formatWallBody(wall, geometry.outline, openings),
          LAYERS.wall,
          'accent',
          ADJOINING_SEGMENT_OPACITY,
        ),
      ];
  return [
    fillPath(bandPath, LAYERS.paint, getSideColor(wall, side)),
    ...body,
    strokePath(bandPath + formatPolygon(geometry.outline), LAYERS.overlay, 'accent', { widthPx: 1.5 }),
  ];
}

/** Every segment of the face that the wall's length spans. */
function drawSelectedWall(plan: Plan, reference: WallSideReference): Shape[][] {
  if (!(reference.wallId in plan.walls)) return [];
  const face = getLabeledFace(plan, reference);
  return face.segments.map(({ wallId, side }) =>
    drawSelectedSegment(
      plan,
      wallId,
      face.side === reference.side ? side : getOppositeSide(side),
      wallId === reference.wallId,
    ),
  );
}

/** An outline only, so that the floor colour stays true while the user chooses it. */
function drawSelectedRoom(plan: Plan, roomId: string): Shape[] {
  const geometry = getPlanGeometry(plan).rooms.get(roomId);
  if (!geometry) return [];
  const path = formatRings(geometry.floorRings);
  const outline = strokePath(path, LAYERS.overlay, 'accent', { widthPx: 3 });
  return plan.rooms[roomId].kind === 'solid'
    ? [fillPath(path, LAYERS.overlay, 'accent'), outline]
    : [outline];
}

function drawSelectedOpening(plan: Plan, openingId: string): Shape[] {
  if (!(openingId in plan.openings)) return [];
  const opening = plan.openings[openingId];
  return drawAccentOpening(plan.walls[opening.wallId], opening);
}

/** Shapes to paint over the plan. A corner has none: it shows only its handle. */
export function drawSelection(plan: Plan, selection: Selection | null): Shape[] {
  switch (selection?.type) {
    case 'wall':
      return mergeShapes(drawSelectedWall(plan, selection));
    case 'opening':
      return mergeShapes([drawSelectedOpening(plan, selection.openingId)]);
    case 'room':
      return mergeShapes([drawSelectedRoom(plan, selection.roomId)]);
    case 'item':
      return selection.itemId in plan.items ? drawItemOutline(plan.items[selection.itemId]) : [];
    default:
      return [];
  }
}

function formatEntityOutline(plan: Plan, id: string): string {
  if (id in plan.items) return formatPolygon(getItemFootprint(plan.items[id]));
  if (id in plan.openings) {
    const opening = plan.openings[id];
    const wall = plan.walls[opening.wallId];
    const rings = [getOpeningRing(wall, opening), ...getDoorSwingPolygons(wall, opening)];
    return rings.map((ring) => formatPolygon(ring)).join('');
  }
  const { walls, rooms } = getPlanGeometry(plan);
  const wallGeometry = walls.get(id);
  if (wallGeometry) return formatPolygon(wallGeometry.outline) || formatCenterLine(plan.walls[id]);
  return formatRings(rooms.get(id)?.floorRings ?? []);
}

/** A glowing outline, which leaves colours true, around each of `ids` that is in `plan`. */
export function drawHighlights(plan: Plan, ids: readonly string[]): Shape[] {
  const path = ids.map((id) => formatEntityOutline(plan, id)).join('');
  return mergeShapes([
    [
      strokePath(path, LAYERS.symbol, 'highlight', { widthPx: 10, opacity: HIGHLIGHT_GLOW_OPACITY }),
      strokePath(path, LAYERS.overlay, 'highlight', { widthPx: 2 }),
    ],
  ]);
}
