import { getDirectionFromAngle, movePoint, type Point } from '@/domain/geometry';
import { findItemWarnings, getProductModel } from '@/domain/items';
import { createItem, findRoomAt } from '@/domain/plan';
import type { ProductChoice, ProductIndex } from '@/types/catalog';
import type { Plan } from '@/types/plan';

const SEARCH_STEP_CM = 20;
const SEARCH_STEP_COUNT = 15;
/** Straight moves come first, so that they win a tie. */
const SEARCH_ANGLES_DEG = [0, 90, 180, 270, 45, 135, 225, 315];

function listNearbyPoints(center: Point): Point[] {
  return Array.from({ length: SEARCH_STEP_COUNT }, (_, index) =>
    SEARCH_ANGLES_DEG.map((angleDeg) =>
      movePoint(center, getDirectionFromAngle(angleDeg), (index + 1) * SEARCH_STEP_CM),
    ),
  ).flat();
}

/** The nearest point to `center` at which the product is inside a room and crosses no wall, or else `center`. */
export function findItemCenter(
  plan: Plan,
  { product, color, variant }: ProductChoice,
  center: Point,
  products: ProductIndex,
): Point {
  const { widthCm, depthCm, heightCm } = getProductModel(product, variant);
  const item = createItem({ productId: product.id, ...center, widthCm, depthCm, heightCm, color, variant });
  const isClear = (point: Point): boolean =>
    findRoomAt(plan, point) !== null &&
    findItemWarnings(plan, { ...item, ...point }, products).every(({ type }) => type !== 'wall');
  return [center, ...listNearbyPoints(center)].find(isClear) ?? center;
}
