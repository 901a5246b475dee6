import { expandBounds, getBounds } from '@/domain/geometry';
import {
  CONTACT_TOLERANCE_CM,
  EMPTY_PRODUCT_INDEX,
  findItemsInBounds,
  getItemBounds,
  getItemRole,
} from '@/domain/items';
import { getOpeningsOfWall, getPlanGeometry, type RoomGeometry } from '@/domain/plan';
import { formatArea } from '@/domain/units';
import type { Opening, PlacedItem, Plan, Room, Units, Wall } from '@/types/plan';

import { getDoorSwingPolygons } from '../doorSymbol';
import { memoizeByEntity } from '../entityCache';
import { getFloorBounds } from '../floor';
import { getFloorInks } from '../floorInks';
import { avoidObstacles, type LabelObstacle } from './avoidItems';
import { findBoxPosition, OVERVIEW_SCALE, TYPICAL_SCALE, type BoxSize } from './boxPosition';
import type { RoomLabel } from './types';
import { estimateTextWidthPx, getRoomLabelFonts } from './typography';

type Rings = RoomGeometry['floorRings'];
type Layout = Pick<RoomLabel, 'anchor' | 'minScale' | 'angleDeg' | 'widthPx' | 'heightPx' | 'isCompact'>;

/** A longer name is truncated. */
const MAX_NAME_WIDTH_PX = 132;
const TEXT_PADDING_PX = 1.5;
/** Text is turned to read upward only if it then fits at this fraction of the scale, or less. */
const ROTATION_GAIN_RATIO = 0.7;
/** The box of the shortest area text. A room with less floor on screen than this holds no label. */
const MIN_LABEL_AREA_PX2 = 36 * 11;

const MAX_FLAT_WIDTH_CM = 950;
const RUG_WEIGHT = 0.35;
const SWING_WEIGHT = 0.35;
/** Among furniture, compact type is used if it lowers the cost of the label's position by more than this. */
const COMPACT_TYPE_COST_CM = 100;

function measureLabel(name: string | null, areaText: string, isCompact: boolean): BoxSize {
  const { nameFont, areaFont } = getRoomLabelFonts(name, isCompact);
  const nameWidthPx = name ? Math.min(MAX_NAME_WIDTH_PX, estimateTextWidthPx(name, nameFont)) : 0;
  return {
    widthPx: Math.max(nameWidthPx, estimateTextWidthPx(areaText, areaFont)) + 2 * TEXT_PADDING_PX,
    heightPx: (name ? nameFont.lineHeight : 0) + areaFont.lineHeight,
  };
}

function getTurnedSize(size: BoxSize, angleDeg: number): BoxSize {
  return angleDeg === 0 ? size : { widthPx: size.heightPx, heightPx: size.widthPx };
}

/** Regular type if it fits in an overview, otherwise compact type, turned if that helps much. */
function chooseLayout(name: string | null, areaText: string, floorRings: Rings, swings: Rings): Layout {
  const createLayout = (isCompact: boolean, angleDeg: 0 | -90): Layout => {
    const size = measureLabel(name, areaText, isCompact);
    return {
      ...size,
      ...findBoxPosition(getTurnedSize(size, angleDeg), floorRings, swings),
      angleDeg,
      isCompact,
    };
  };
  const regular = createLayout(false, 0);
  if (regular.minScale <= OVERVIEW_SCALE) return regular;
  const compact = createLayout(true, 0);
  if (compact.minScale <= OVERVIEW_SCALE) return compact;
  const turned = createLayout(true, -90);
  return turned.minScale <= compact.minScale * ROTATION_GAIN_RATIO ? turned : compact;
}

const getCachedLabel = memoizeByEntity(
  (room: Room, floorRings: Rings, areaCm2: number, swings: Rings, units: Units): RoomLabel => {
    const name = room.label || null;
    const areaText = formatArea(areaCm2, units);
    const inks = getFloorInks(room.floorColor);
    return {
      ...chooseLayout(name, areaText, floorRings, swings),
      type: 'room',
      key: `room-label-${room.id}`,
      offsetPx: { x: 0, y: 0 },
      name,
      areaText,
      color: inks.primary,
      areaColor: name === null ? inks.primary : inks.secondary,
      plateColor: null,
    };
  },
);

/** About the scale at which `plan` opens on a phone. It has two values, so that edits rarely move the labels. */
function getFittedScale(plan: Plan): number {
  const { minX = 0, maxX = 0 } = getPlanGeometry(plan).bounds ?? {};
  return maxX - minX > MAX_FLAT_WIDTH_CM ? OVERVIEW_SCALE : TYPICAL_SCALE;
}

function toObstacle(item: PlacedItem): LabelObstacle {
  return {
    ...getItemBounds(item),
    weight: getItemRole(item, EMPTY_PRODUCT_INDEX) === 'rug' ? RUG_WEIGHT : 1,
  };
}

/** `label` moved to the clearest floor between `items`. */
const getFurnishedLabel = memoizeByEntity(
  (
    label: RoomLabel,
    floorColor: string,
    floorRings: Rings,
    swings: Rings,
    items: PlacedItem[],
    viewScale: number,
  ): RoomLabel => {
    const obstacles = [
      ...items.map(toObstacle),
      ...swings.map((swing) => ({ ...getBounds(swing), weight: SWING_WEIGHT })),
    ];
    const moveLabel = (sized: RoomLabel): { label: RoomLabel; costCm: number } => {
      const size = getTurnedSize(sized, sized.angleDeg);
      const { anchor, minScale, costCm } = avoidObstacles(sized, size, floorRings, obstacles, viewScale);
      return { label: { ...sized, anchor, minScale, plateColor: floorColor }, costCm };
    };
    const moved = moveLabel(label);
    if (label.isCompact || moved.costCm <= COMPACT_TYPE_COST_CM) return moved.label;
    const compact = moveLabel({
      ...label,
      ...measureLabel(label.name, label.areaText, true),
      isCompact: true,
    });
    return compact.costCm + COMPACT_TYPE_COST_CM < moved.costCm ? compact.label : moved.label;
  },
);

const getCachedSwings = memoizeByEntity((opening: Opening, wall: Wall) =>
  getDoorSwingPolygons(wall, opening),
);

/** A quick necessary condition for a label to show at `scale`. It is false for a solid block, which has no floor. */
export function canRoomHoldLabel({ floorAreaCm2 }: RoomGeometry, scale: number): boolean {
  return floorAreaCm2 * scale * scale >= MIN_LABEL_AREA_PX2;
}

/** The name and area of a room that has a floor. */
export function getRoomLabel(plan: Plan, room: Room, geometry: RoomGeometry, units: Units): RoomLabel {
  const swings: Rings = [];
  for (const { wallId, side } of geometry.sides) {
    for (const opening of getOpeningsOfWall(plan, wallId)) {
      if (opening.swingDirection === side) swings.push(...getCachedSwings(opening, plan.walls[wallId]));
    }
  }
  const label = getCachedLabel(room, geometry.floorRings, geometry.floorAreaCm2, swings, units);
  const items = findItemsInBounds(plan, expandBounds(getFloorBounds(geometry), -CONTACT_TOLERANCE_CM));
  return items.length > 0
    ? getFurnishedLabel(label, room.floorColor, geometry.floorRings, swings, items, getFittedScale(plan))
    : label;
}
