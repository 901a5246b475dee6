import { getDoorSwingPolygons } from '@/domain/drawing/doorSymbol';
import { getConvexOverlapDepth, getOverlapArea, movePoint, type Point } from '@/domain/geometry';
import { getPointOnWall, getWallLength, getWallNormal } from '@/domain/plan';
import type { ProductIndex } from '@/types/catalog';
import type { Opening, PlacedItem, Wall } from '@/types/plan';

import { getItemFootprint, getItemTopCm, isPointInFootprint, toFootprintPoints } from './footprint';
import { getItemRole } from './products';
import { CONTACT_TOLERANCE_CM } from './queries';
import { getItemSilhouette } from './silhouette';
import { isStandingOn } from './verticalPosition';

/** Outlines that share less floor than this only graze each other. */
const MIN_OVERLAP_AREA_CM2 = 10;
const MAX_CHAIR_WIDTH_CM = 90;
/** A table clears a chair's seat if it is this high, or if it is nearly as high as the chair's back. */
const KNEE_ROOM_HEIGHT_CM = 65;
const KNEE_ROOM_RATIO = 0.8;
/** How far the back of a chair that is pushed right in can be under the table's edge. */
const CHAIR_BACK_DEPTH_CM = 10;

/** The exact outlines are clipped only when the convex shapes around them overlap. */
function doesItemOverlap(
  item: PlacedItem,
  convexRing: Point[],
  outline: Point[],
  products: ProductIndex,
): boolean {
  return (
    getConvexOverlapDepth(getItemFootprint(item), convexRing) > CONTACT_TOLERANCE_CM &&
    getOverlapArea(getItemSilhouette(item, products), outline) >= MIN_OVERLAP_AREA_CM2
  );
}

function isTuckedUnder(seat: PlacedItem, table: PlacedItem, products: ProductIndex): boolean {
  if (getItemRole(seat, products) !== 'seat' || getItemRole(table, products) !== 'table') return false;
  if (getItemTopCm(seat) < getItemTopCm(table)) return true;
  const [backCenter] = toFootprintPoints(seat, [[0, -0.5]]);
  return (
    seat.widthCm <= MAX_CHAIR_WIDTH_CM &&
    table.heightCm >= Math.min(KNEE_ROOM_HEIGHT_CM, seat.heightCm * KNEE_ROOM_RATIO) &&
    !isPointInFootprint(table, backCenter, CHAIR_BACK_DEPTH_CM)
  );
}

function isOverlapExpected(a: PlacedItem, b: PlacedItem, products: ProductIndex): boolean {
  return getItemRole(a, products) === 'rug' || isTuckedUnder(a, b, products) || isStandingOn(a, b, products);
}

/** False while either product is unknown, since an expected overlap cannot be told from a wrong one then. */
export function doItemsCollide(a: PlacedItem, b: PlacedItem, products: ProductIndex): boolean {
  const sharedHeightCm = Math.min(getItemTopCm(a), getItemTopCm(b)) - Math.max(a.elevationCm, b.elevationCm);
  return (
    sharedHeightCm > CONTACT_TOLERANCE_CM &&
    products.has(a.productId) &&
    products.has(b.productId) &&
    !isOverlapExpected(a, b, products) &&
    !isOverlapExpected(b, a, products) &&
    doesItemOverlap(a, getItemFootprint(b), getItemSilhouette(b, products), products)
  );
}

export function doesItemBlockDoor(
  item: PlacedItem,
  wall: Wall,
  door: Opening,
  products: ProductIndex,
): boolean {
  if (getItemRole(item, products) === 'rug' || item.elevationCm >= door.sillCm + door.heightCm) return false;
  return getDoorSwingPolygons(wall, door).some((swing) => doesItemOverlap(item, swing, swing, products));
}

function getWallPartRing(wall: Wall, startCm: number, endCm: number): Point[] {
  const normal = getWallNormal(wall, 'left');
  const getCorner = (offsetCm: number, sign: number): Point =>
    movePoint(getPointOnWall(wall, offsetCm), normal, (sign * wall.thicknessCm) / 2);
  return [getCorner(startCm, 1), getCorner(endCm, 1), getCorner(endCm, -1), getCorner(startCm, -1)];
}

/** An item may pass through those of `openings`, the wall's, that are tall enough, as a rug does a doorway. */
export function doesItemCrossWall(
  item: PlacedItem,
  wall: Wall,
  openings: readonly Opening[],
  products: ProductIndex,
): boolean {
  if (wall.kind === 'divider' || item.elevationCm >= wall.heightCm) return false;
  const gaps = openings.filter(
    ({ sillCm, heightCm }) => item.elevationCm >= sillCm && getItemTopCm(item) <= sillCm + heightCm,
  );
  const startsCm = [0, ...gaps.map(({ offsetCm, widthCm }) => offsetCm + widthCm)];
  const endsCm = [...gaps.map(({ offsetCm }) => offsetCm), getWallLength(wall)];
  return startsCm.some((startCm, index) => {
    const ring = getWallPartRing(wall, startCm, endsCm[index]);
    return doesItemOverlap(item, ring, ring, products);
  });
}
