import { expandBounds } from '@/domain/geometry';
import { findWallsInBounds, getOpeningsOfWall } from '@/domain/plan';
import type { ProductIndex } from '@/types/catalog';
import type { PlacedItem, Plan } from '@/types/plan';

import { doesItemBlockDoor, doesItemCrossWall, doItemsCollide } from './collisions';
import { getItemBounds } from './footprint';
import { getItemName } from './products';
import { CONTACT_TOLERANCE_CM, findOverlapCandidates, getOverlapCandidates } from './queries';

export type ItemWarning =
  | { type: 'wall'; wallId: string }
  | { type: 'doorSwing'; openingId: string }
  | { type: 'item'; itemId: string };

type WarningsById = ReadonlyMap<string, readonly ItemWarning[]>;

/** The widest door leaf that is checked. */
const MAX_SWING_RADIUS_CM = 150;

function findWallWarnings(plan: Plan, item: PlacedItem, products: ProductIndex): ItemWarning[] {
  return findWallsInBounds(plan, expandBounds(getItemBounds(item), -CONTACT_TOLERANCE_CM))
    .filter((wall) => doesItemCrossWall(item, wall, getOpeningsOfWall(plan, wall.id), products))
    .map(({ id }) => ({ type: 'wall', wallId: id }));
}

function findDoorWarnings(plan: Plan, item: PlacedItem, products: ProductIndex): ItemWarning[] {
  return findWallsInBounds(plan, expandBounds(getItemBounds(item), MAX_SWING_RADIUS_CM))
    .flatMap((wall) => getOpeningsOfWall(plan, wall.id))
    .filter((opening) => doesItemBlockDoor(item, plan.walls[opening.wallId], opening, products))
    .map(({ id }) => ({ type: 'doorSwing', openingId: id }));
}

function findOverlapWarnings(
  item: PlacedItem,
  others: readonly PlacedItem[],
  products: ProductIndex,
): ItemWarning[] {
  return others
    .filter((other) => doItemsCollide(item, other, products))
    .map(({ id }) => ({ type: 'item', itemId: id }));
}

/** The warnings that `item` has at its position, which may be that of a draft. */
export function findItemWarnings(plan: Plan, item: PlacedItem, products: ProductIndex): ItemWarning[] {
  return [
    ...findWallWarnings(plan, item, products),
    ...findDoorWarnings(plan, item, products),
    ...findOverlapWarnings(item, findOverlapCandidates(plan, item), products),
  ];
}

interface ItemCacheEntry {
  plan: Pick<Plan, 'walls' | 'openings'>;
  products: ProductIndex;
  /** The nearby walls, openings and items, on which the warnings depend. */
  structure: readonly object[];
  neighbors: readonly PlacedItem[];
  warnings: readonly ItemWarning[];
}

const itemCache = new WeakMap<PlacedItem, ItemCacheEntry>();

function haveSameMembers(a: readonly object[], b: readonly object[]): boolean {
  return a === b || (a.length === b.length && a.every((member) => b.includes(member)));
}

function findNearbyStructure(plan: Plan, item: PlacedItem): object[] {
  const structure: object[] = [];
  for (const wall of findWallsInBounds(plan, expandBounds(getItemBounds(item), MAX_SWING_RADIUS_CM))) {
    structure.push(wall, ...getOpeningsOfWall(plan, wall.id));
  }
  return structure;
}

function getCachedWarnings(
  plan: Plan,
  item: PlacedItem,
  neighbors: readonly PlacedItem[],
  products: ProductIndex,
): readonly ItemWarning[] {
  const { walls, openings } = plan;
  const cached = itemCache.get(item);
  const hasSameWalls = cached?.plan.walls === walls && cached.plan.openings === openings;
  const structure = hasSameWalls ? cached.structure : findNearbyStructure(plan, item);
  const isCurrent =
    cached?.products === products &&
    haveSameMembers(cached.structure, structure) &&
    haveSameMembers(cached.neighbors, neighbors);
  if (isCurrent && hasSameWalls) return cached.warnings;
  const warnings = isCurrent ? cached.warnings : findItemWarnings(plan, item, products);
  itemCache.set(item, { plan: { walls, openings }, products, structure, neighbors, warnings });
  return warnings;
}

const planCache = new WeakMap<Plan, { products: ProductIndex; warningsById: WarningsById }>();

/** The warnings of every item that has one. After an edit, only the items near it are checked again. */
export function getItemWarnings(plan: Plan, products: ProductIndex): WarningsById {
  const cached = planCache.get(plan);
  if (cached?.products === products) return cached.warningsById;
  const warningsById = new Map<string, readonly ItemWarning[]>();
  getOverlapCandidates(plan).forEach((neighbors, item) => {
    const warnings = getCachedWarnings(plan, item, neighbors, products);
    if (warnings.length > 0) warningsById.set(item.id, warnings);
  });
  planCache.set(plan, { products, warningsById });
  return warningsById;
}

export function describeItemWarning(plan: Plan, warning: ItemWarning, products: ProductIndex): string {
  switch (warning.type) {
    case 'wall':
      return `Goes through a ${plan.walls[warning.wallId].kind}`;
    case 'doorSwing':
      return 'In the way of a door';
    case 'item':
      return `Overlaps ${getItemName(plan.items[warning.itemId], products)}`;
  }
}
