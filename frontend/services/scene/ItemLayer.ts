import { Group } from 'three';

import { findProduct, getItemModelKey, getItemRole } from '@/domain/items';
import { findWallBehindItem } from '@/domain/scene';
import { ContactShadows, type ModelCache } from '@/services/gl';
import type { ProductIndex } from '@/types/catalog';
import type { Plan } from '@/types/plan';

import { ItemNode, type ModelStatus } from './ItemNode';

/** The placed items and the contact shadows under them. */
export class ItemLayer extends Group {
  private readonly nodes = new Map<string, ItemNode>();
  private readonly contactShadows = new ContactShadows();
  private readonly wallIdsOfHungItems = new Map<string, string>();

  constructor(
    private readonly modelCache: ModelCache,
    private readonly onStatusChange: () => void,
  ) {
    super();
    this.add(this.contactShadows);
  }

  setPlan(plan: Plan, products: ProductIndex): void {
    this.nodes.forEach((node, itemId) => {
      if (itemId in plan.items) return;
      node.removeFromParent().dispose();
      this.nodes.delete(itemId);
    });

    const items = Object.values(plan.items);
    this.wallIdsOfHungItems.clear();
    for (const item of items) {
      let node = this.nodes.get(item.id);
      if (!node) {
        node = new ItemNode(item, this.modelCache, this.onStatusChange);
        this.nodes.set(item.id, node);
        this.add(node);
      }
      const product = findProduct(item, products);
      node.setItem(item, product ? getItemModelKey(item, product) : null);
      const wall = product?.mount === 'wall' ? findWallBehindItem(plan, item) : undefined;
      if (wall) this.wallIdsOfHungItems.set(item.id, wall.id);
    }
    this.contactShadows.setFootprints(
      items.filter(
        (item) =>
          item.elevationCm === 0 &&
          getItemRole(item, products) !== 'rug' &&
          !this.wallIdsOfHungItems.has(item.id),
      ),
    );
  }

  /** An item that hangs on a wall goes when its wall drops away, unless it is selected. */
  applyCuts(cutHeightsCm: ReadonlyMap<string, number>, selectedItemId: string | null): void {
    this.nodes.forEach((node, itemId) => {
      const wallId = this.wallIdsOfHungItems.get(itemId);
      const cutHeightCm = (wallId && cutHeightsCm.get(wallId)) || Infinity;
      node.visible =
        itemId === selectedItemId || node.item.elevationCm + node.item.heightCm / 2 <= cutHeightCm;
    });
  }

  getVisibleNodes(): ItemNode[] {
    return [...this.nodes.values()].filter((node) => node.visible);
  }

  countItems(status: ModelStatus): number {
    return [...this.nodes.values()].filter((node) => node.status === status).length;
  }

  retryModels(): void {
    this.nodes.forEach((node) => node.retryModel());
  }

  /** Gives every model back to the cache. */
  removeItems(): void {
    this.nodes.forEach((node) => node.removeFromParent().dispose());
    this.nodes.clear();
  }
}
