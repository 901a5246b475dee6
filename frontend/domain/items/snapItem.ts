import { movePoint, type Point } from '@/domain/geometry';
import type { ProductIndex } from '@/types/catalog';
import type { PlacedItem, Plan } from '@/types/plan';

import { findEdgeSnap, type EdgeSnap, type LocalAxis } from './edgeSnaps';
import { getItemAxes, toFootprintPoints } from './footprint';
import { findProduct, getItemRole } from './products';
import { hangOnNearestWall, snapBackToWall, type WallPlacement } from './wallPlacement';

export interface ItemSnap {
  kind: 'wall' | 'corner' | 'item';
  /** Equal while the item holds the same targets. */
  targetKey: string;
  /** The edges of the footprint that were snapped, two points each. */
  edges: Point[][];
}

/** A wall item keeps to a wall from this far away. */
const WALL_ITEM_REACH_CM = 100;

/** Rugs and ceiling items have no back, and so do not turn. */
function findWallPlacement(
  plan: Plan,
  item: PlacedItem,
  reachCm: number,
  products: ProductIndex,
): WallPlacement | null {
  const mount = findProduct(item, products)?.mount;
  if (mount === 'ceiling' || getItemRole(item, products) === 'rug') return null;
  const placement = snapBackToWall(plan, item, reachCm);
  return mount === 'wall' ? (placement ?? hangOnNearestWall(plan, item, WALL_ITEM_REACH_CM)) : placement;
}

function getSnappedEdge(item: PlacedItem, { axis, sign }: EdgeSnap): Point[] {
  return toFootprintPoints(
    item,
    [-0.5, 0.5].map((position) => (axis === 'x' ? [sign / 2, position] : [position, sign / 2])),
  );
}

function createItemSnap(item: PlacedItem, edgeSnaps: readonly EdgeSnap[]): ItemSnap | null {
  if (edgeSnaps.length === 0) return null;
  const wallKind = edgeSnaps.length > 1 ? 'corner' : 'wall';
  return {
    kind: edgeSnaps.every(({ kind }) => kind === 'wall') ? wallKind : 'item',
    targetKey: edgeSnaps.map(({ targetKey }) => targetKey).join('+'),
    edges: edgeSnaps.map((edgeSnap) => getSnappedEdge(item, edgeSnap)),
  };
}

/** Puts the back of `item` against a wall within `reachCm`, then slides it into a corner or up to a neighbour. */
export function snapItem(
  plan: Plan,
  item: PlacedItem,
  reachCm: number,
  products: ProductIndex,
): { item: PlacedItem; snap: ItemSnap | null } {
  const placement = findWallPlacement(plan, item, reachCm, products);
  const freeAxes: LocalAxis[] = placement ? ['x'] : ['x', 'y'];
  const edgeSnaps: EdgeSnap[] = placement
    ? [{ kind: 'wall', targetKey: placement.face.key, axis: 'y', sign: -1, shiftCm: 0 }]
    : [];
  let snapped = placement?.item ?? item;
  for (const axis of freeAxes) {
    const edgeSnap = findEdgeSnap(plan, snapped, axis, reachCm, products);
    if (!edgeSnap) continue;
    const direction = getItemAxes(snapped)[axis === 'x' ? 'right' : 'front'];
    snapped = { ...snapped, ...movePoint(snapped, direction, edgeSnap.shiftCm) };
    edgeSnaps.push(edgeSnap);
  }
  return { item: snapped, snap: createItemSnap(snapped, edgeSnaps) };
}
