import polylabel from 'polylabel';

import { getContrastRatio, getReadableInk, mixColors } from '@/domain/colors';
import { getBounds, isPointInRings, type Point } from '@/domain/geometry';
import { getOpeningsOfWall, type RoomGeometry } from '@/domain/plan';
import { formatArea } from '@/domain/units';
import type { Opening, Plan, Room, Units, Wall } from '@/types/plan';

import { getDoorSwingPolygons } from '../doorSymbol';
import { memoizeByEntity } from '../entityCache';
import type { RoomLabel } from './types';
import { estimateTextWidthPx, getRoomLabelFonts } from './typography';

type Rings = readonly (readonly Point[])[];

interface BoxSize {
  widthPx: number;
  heightPx: number;
}

interface Position extends BoxSize {
  anchor: Point;
  angleDeg: number;
  /** The view scale from which the label is inside the room. */
  minScale: number;
}

/** A longer name is truncated. */
const MAX_NAME_WIDTH_PX = 132;
/** The scale at which a flat fills a phone. A label that fits at this scale needs no compromise. */
const OVERVIEW_SCALE = 0.36;
/** Text is turned upright only if it then fits at this fraction of the scale, or less. */
const ROTATION_GAIN_RATIO = 0.7;
/** A label moves off the door swings if that raises its minimum scale by no more than this ratio. */
const MAX_AVOIDANCE_COST_RATIO = 1.25;
const POLYLABEL_PRECISION_RATIO = 0.04;
const SECONDARY_INK_MIX_RATIO = 0.26;
const MIN_TEXT_CONTRAST = 4.5;

/** The least view scale at which a box centred on `center` crosses no edge of `rings`. */
function getClearScale(center: Point, { widthPx, heightPx }: BoxSize, rings: Rings): number {
  // In units of the box's half size the box is a square, and the separating axes give its largest size.
  let clearance = Infinity;
  for (const ring of rings) {
    const points = ring.map(({ x, y }) => ({
      x: (2 * (x - center.x)) / widthPx,
      y: (2 * (y - center.y)) / heightPx,
    }));
    for (let index = 0, previousIndex = ring.length - 1; index < ring.length; previousIndex = index++) {
      const a = points[previousIndex];
      const b = points[index];
      const gapX = Math.max(Math.min(a.x, b.x), -Math.max(a.x, b.x));
      const gapY = Math.max(Math.min(a.y, b.y), -Math.max(a.y, b.y));
      const gapNormal = Math.abs(a.x * b.y - a.y * b.x) / (Math.abs(b.x - a.x) + Math.abs(b.y - a.y) || 1);
      clearance = Math.min(clearance, Math.max(gapX, gapY, gapNormal));
    }
  }
  return 1 / clearance;
}

/** The pole of inaccessibility for a box of this shape rather than for a circle. */
function findAnchor(rings: Rings, { widthPx, heightPx }: BoxSize): Point {
  const aspectRatio = widthPx / heightPx;
  const { minX, minY, maxX, maxY } = getBounds(rings[0]);
  const precision = Math.min((maxX - minX) / aspectRatio, maxY - minY) * POLYLABEL_PRECISION_RATIO;
  const [x, y] = polylabel(
    rings.map((ring) => ring.map((point) => [point.x / aspectRatio, point.y])),
    Math.max(precision, 0.5),
  );
  return { x: x * aspectRatio, y };
}

function findPosition(size: BoxSize, angleDeg: number, floorRings: Rings, swings: Rings): Position {
  const footprint = angleDeg === 0 ? size : { widthPx: size.heightPx, heightPx: size.widthPx };
  const toPosition = (anchor: Point): Position => ({
    ...size,
    anchor,
    angleDeg,
    minScale: getClearScale(anchor, footprint, floorRings),
  });
  const central = toPosition(findAnchor(floorRings, footprint));
  const acceptableScale = Math.max(OVERVIEW_SCALE, central.minScale);
  if (swings.length === 0 || isClearOfSwings(central.anchor, footprint, swings, acceptableScale))
    return central;
  const moved = toPosition(findAnchor([...floorRings, ...swings], footprint));
  const isAffordable =
    moved.minScale <= Math.max(OVERVIEW_SCALE, central.minScale * MAX_AVOIDANCE_COST_RATIO);
  return isAffordable && isPointInRings(moved.anchor, floorRings) ? moved : central;
}

function isClearOfSwings(anchor: Point, footprint: BoxSize, swings: Rings, scale: number): boolean {
  return !isPointInRings(anchor, swings) && getClearScale(anchor, footprint, swings) <= scale;
}

function measureLabel(name: string | null, areaText: string, isCompact: boolean): BoxSize {
  const { nameFont, areaFont } = getRoomLabelFonts(isCompact);
  const nameWidthPx = name ? Math.min(MAX_NAME_WIDTH_PX, estimateTextWidthPx(name, nameFont)) : 0;
  return {
    widthPx: Math.max(nameWidthPx, estimateTextWidthPx(areaText, areaFont)),
    heightPx: (name ? nameFont.lineHeight : 0) + areaFont.lineHeight,
  };
}

/** A softer text colour where the floor leaves enough contrast for one. */
function getSecondaryInk(floorColor: string): string {
  const ink = getReadableInk(floorColor);
  const softInk = mixColors(ink, floorColor, SECONDARY_INK_MIX_RATIO);
  return getContrastRatio(softInk, floorColor) >= MIN_TEXT_CONTRAST ? softInk : ink;
}

const getCachedLabel = memoizeByEntity(
  (room: Room, floorRings: Rings, areaCm2: number, swings: Rings, units: Units): RoomLabel => {
    const name = room.label || null;
    const areaText = formatArea(areaCm2, units);
    let position = findPosition(measureLabel(name, areaText, false), 0, floorRings, swings);
    const isCompact = position.minScale > OVERVIEW_SCALE;
    if (isCompact) {
      const size = measureLabel(name, areaText, true);
      const level = findPosition(size, 0, floorRings, swings);
      const upright = level.minScale > OVERVIEW_SCALE ? findPosition(size, -90, floorRings, swings) : level;
      position = upright.minScale <= level.minScale * ROTATION_GAIN_RATIO ? upright : level;
    }
    return {
      ...position,
      type: 'room',
      key: `room-label-${room.id}`,
      offsetPx: { x: 0, y: 0 },
      name,
      areaText,
      isCompact,
      color: getReadableInk(room.floorColor),
      areaColor: getSecondaryInk(room.floorColor),
    };
  },
);

const getCachedSwings = memoizeByEntity((opening: Opening, wall: Wall) =>
  getDoorSwingPolygons(wall, opening),
);

/** The name and area of a room, or `null` for a solid block or a room with no floor. */
export function getRoomLabel(plan: Plan, room: Room, geometry: RoomGeometry, units: Units): RoomLabel | null {
  if (room.kind === 'solid' || geometry.floorAreaCm2 <= 0) return null;
  const swings = geometry.sides.flatMap(({ wallId, side }) =>
    getOpeningsOfWall(plan, wallId)
      .filter((opening) => opening.swingDirection === side)
      .flatMap((opening) => getCachedSwings(opening, plan.walls[wallId])),
  );
  return getCachedLabel(room, geometry.floorRings, geometry.floorAreaCm2, swings, units);
}
