import { formatProductSize } from '@/domain/catalog';
import { getCornerAngles, getFace, getLabeledFace } from '@/domain/edits';
import { addPoints, scaleVector, type Point } from '@/domain/geometry';
import { describeItemWarning, EMPTY_PRODUCT_INDEX, getItemName, getItemWarnings } from '@/domain/items';
import {
  findJunctionAt,
  getOppositeSide,
  getPlanGeometry,
  getWallNormal,
  type WallSideReference,
} from '@/domain/plan';
import type { Selection } from '@/domain/tools/types';
import { formatAngle, formatArea, formatLength, formatSize } from '@/domain/units';
import type { ProductIndex } from '@/types/catalog';
import type { Opening, Plan, Room, Units } from '@/types/plan';

import { OPENING_STYLE_LABELS, OPENING_TYPE_LABELS, ROOM_KIND_LABELS, WALL_KIND_LABELS } from './labels';
import { getEndDirection, getScreenEdge } from './screenDirections';

export interface Description {
  title: string;
  subtitle: string;
}

/** Below this, a component of the sum of a corner's unit vectors counts as zero. */
const AXIS_TOLERANCE = 0.2;

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

export function getRoomName(room: Room): string {
  return room.label ?? ROOM_KIND_LABELS[room.kind];
}

/** Tells unnamed rooms apart by their area, which the plan shows in place of a name. */
export function getDistinctRoomName(plan: Plan, room: Room, units: Units): string {
  const areaCm2 = getPlanGeometry(plan).rooms.get(room.id)?.floorAreaCm2 ?? 0;
  return room.label ?? `${getRoomName(room)} · ${formatArea(areaCm2, units)}`;
}

/** `Kitchen side`, `Inside`, `Outside`, or `Top side` for a wall with no room on either side. */
export function describeWallSide(plan: Plan, { wallId, side }: WallSideReference): string {
  const { roomId } = getFace(plan, { wallId, side });
  const oppositeRoomId = getFace(plan, { wallId, side: getOppositeSide(side) }).roomId;
  const label = roomId && plan.rooms[roomId].label;
  if (label) return `${label} side`;
  if (roomId && !oppositeRoomId) return 'Inside';
  if (!roomId && oppositeRoomId) return 'Outside';
  return `${capitalizeText(getScreenEdge(getWallNormal(plan.walls[wallId], side)))} side`;
}

/** `Top wall` for the side that looks down into its room. */
function getWallTitle(plan: Plan, reference: WallSideReference): string {
  const wall = plan.walls[reference.wallId];
  const face = getLabeledFace(plan, reference);
  const oppositeFace = getFace(plan, { wallId: wall.id, side: getOppositeSide(face.side) });
  if (!face.roomId || face.roomId === oppositeFace.roomId) return WALL_KIND_LABELS[wall.kind];
  return `${capitalizeText(getScreenEdge(scaleVector(getWallNormal(wall, face.side), -1)))} ${wall.kind}`;
}

export function getOpeningTitle({ type, style }: Opening): string {
  if (style === 'doorway') return OPENING_STYLE_LABELS.doorway;
  return style === 'single' ? OPENING_TYPE_LABELS[type] : `${OPENING_STYLE_LABELS[style]} ${type}`;
}

/** `Top left corner` where two walls meet; otherwise `Wall end` or `Corner`. */
function getCornerTitle(plan: Plan, point: Point): string {
  const wallEnds = findJunctionAt(plan, point)?.wallEnds ?? [];
  if (wallEnds.length === 1) return 'Wall end';
  const { x, y } = wallEnds
    .map(({ wallId, end }) => getEndDirection(plan.walls[wallId], end))
    .reduce(addPoints, { x: 0, y: 0 });
  const words = [
    Math.abs(y) > AXIS_TOLERANCE && getScreenEdge({ x: 0, y }),
    Math.abs(x) > AXIS_TOLERANCE && getScreenEdge({ x, y: 0 }),
    'corner',
  ];
  return capitalizeText(words.filter(Boolean).join(' '));
}

/** How lists and screen readers name `selection`, which must exist in `plan`. */
export function describeSelection(
  plan: Plan,
  selection: Selection,
  units: Units,
  products: ProductIndex = EMPTY_PRODUCT_INDEX,
): Description {
  switch (selection.type) {
    case 'wall': {
      const length = formatLength(getLabeledFace(plan, selection).clearLengthCm, units);
      return {
        title: getWallTitle(plan, selection),
        subtitle: `${length} · ${describeWallSide(plan, selection)}`,
      };
    }
    case 'corner': {
      const angles = getCornerAngles(plan, selection.point).map(({ angleDeg }) => formatAngle(angleDeg));
      return {
        title: getCornerTitle(plan, selection.point),
        subtitle: angles.join(' · ') || 'Not joined to another wall',
      };
    }
    case 'opening': {
      const opening = plan.openings[selection.openingId];
      const size = `${formatSize(opening.widthCm, units)} × ${formatSize(opening.heightCm, units)}`;
      return { title: getOpeningTitle(opening), subtitle: size };
    }
    case 'item': {
      const item = plan.items[selection.itemId];
      const warning = getItemWarnings(plan, products).get(item.id)?.[0];
      const details = [
        formatProductSize(item, units),
        item.locked && 'Locked',
        warning && describeItemWarning(plan, warning, products),
      ];
      return { title: getItemName(item, products), subtitle: details.filter(Boolean).join(' · ') };
    }
    case 'room': {
      const room = plan.rooms[selection.roomId];
      if (room.kind === 'solid') return { title: getRoomName(room), subtitle: 'No floor area' };
      const areaCm2 = getPlanGeometry(plan).rooms.get(room.id)?.floorAreaCm2 ?? 0;
      return { title: room.label ? `${room.label} floor` : 'Floor', subtitle: formatArea(areaCm2, units) };
    }
  }
}
