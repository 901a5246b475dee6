import type { Product, ProductIndex, ProductSymbol } from '@/types/catalog';
import { LIMITS } from '@/types/limits.generated';
import type { PlacedItem } from '@/types/plan';

import { addLampGlow } from './lampSymbol';

export type ItemDimension = 'widthCm' | 'depthCm' | 'heightCm';

export const EMPTY_PRODUCT_INDEX: ProductIndex = new Map();

const MAX_RUG_HEIGHT_CM = 4;

export function findProduct(item: PlacedItem, products: ProductIndex): Product | undefined {
  return products.get(item.productId)?.product;
}

/** The size and model of `variantId`, or those of `product` itself when it has no such variant. */
export function getProductModel(
  product: Product,
  variantId: string | null,
): Pick<Product, ItemDimension | 'modelKey'> {
  return product.variants.find(({ id }) => id === variantId) ?? product;
}

export function getItemModelKey(item: PlacedItem, product: Product): string {
  return getProductModel(product, item.variant).modelKey;
}

export function findItemSymbol(item: PlacedItem, products: ProductIndex): ProductSymbol | undefined {
  const entry = products.get(item.productId);
  const symbol = entry?.symbols[getItemModelKey(item, entry.product)];
  return entry && symbol && addLampGlow(symbol, entry.product);
}

export function getItemName(item: PlacedItem, products: ProductIndex): string {
  return findProduct(item, products)?.name ?? 'Item';
}

/** An item whose product is unknown counts as a rug if it is flat and on the floor. */
export function getItemRole(item: PlacedItem, products: ProductIndex): Product['role'] {
  const role = findProduct(item, products)?.role;
  return role ?? (item.heightCm <= MAX_RUG_HEIGHT_CM && item.elevationCm === 0 ? 'rug' : 'other');
}

/** A product that is thinner than the least item size, such as a rug, may be as thin as it is listed. */
export function getItemSizeRange(
  product: Product | undefined,
  dimension: ItemDimension,
): { minCm: number; maxCm: number } {
  return {
    minCm: Math.min(LIMITS.minItemSizeCm, product?.[dimension] ?? Infinity),
    maxCm: LIMITS.maxItemSizeCm,
  };
}
