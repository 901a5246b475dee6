import { findNearestFace } from '@/domain/edits';
import { placeAgainstWall } from '@/domain/items';
import { applyChangeSet, createChangeSet, createItem, repairChangedPlan } from '@/domain/plan';
import type { PlacedItem, Plan } from '@/types/plan';

import type { TemplateProduct } from './products';

type Coordinates = readonly [x: number, y: number];

/** A `wall` position beside a wall's centre line puts the item's back on that side of it, centred there. */
export type TemplateItem = TemplateProduct &
  ({ wall: Coordinates } | { center: Coordinates; rotationDeg?: number });

function createTemplateItem(plan: Plan, definition: TemplateItem): PlacedItem {
  const [x, y] = 'wall' in definition ? definition.wall : definition.center;
  const item = createItem({ ...definition, x, y });
  return 'wall' in definition ? placeAgainstWall(plan, item, findNearestFace(plan, item)) : item;
}

export function furnishPlan(plan: Plan, definitions: readonly TemplateItem[]): Plan {
  const items = definitions.map((definition) => createTemplateItem(plan, definition));
  return repairChangedPlan(plan, applyChangeSet(plan, createChangeSet({ items })));
}
