import { isObjectId } from '@/domain/objects/objectIds';
import type { Product } from '@/types/catalog';
import type { PlacedItem, Plan } from '@/types/plan';

/** What decides which model and thumbnail an item needs. */
export type ProductUse = Pick<PlacedItem, 'productId' | 'variant' | 'color'>;

/** A download, and the name of its file on the device. */
export interface Asset {
  modelKey: string;
  fileName: string;
  url: string;
}

/** The distinct uses in a plan, in an order that moving or adding a duplicate does not change. */
export function getProductUses(items: Plan['items']): ProductUse[] {
  const usesByKey = new Map<string, ProductUse>();
  for (const { productId, variant, color } of Object.values(items))
    usesByKey.set(`${productId} ${variant} ${color}`, { productId, variant, color });
  return [...usesByKey].sort(([a], [b]) => (a < b ? -1 : 1)).map(([, use]) => use);
}

/** The size and model of `variant`, or the product's own if it has no such variant. */
export function getVariantModel(
  product: Product,
  variant: string | null,
): Pick<Product, 'modelKey' | 'widthCm' | 'depthCm' | 'heightCm'> {
  return product.variants.find(({ id }) => id === variant) ?? product;
}

export function getEntryFileName(productId: string): string {
  return `product-${productId}.json`;
}

function getAssetRoot(modelKey: string): string {
  return isObjectId(modelKey) ? '/objects' : '/catalog';
}

export function getModelAsset(modelKey: string): Asset {
  return { modelKey, fileName: `model-${modelKey}.glb`, url: `${getAssetRoot(modelKey)}/models/${modelKey}` };
}

export function getThumbnailAsset(modelKey: string, color: string): Asset {
  const hexDigits = color.slice(1);
  return {
    modelKey,
    fileName: `thumbnail-${modelKey}-${hexDigits}.webp`,
    url: `${getAssetRoot(modelKey)}/thumbnails/${modelKey}?color=${hexDigits}`,
  };
}

export function getUseAssets({ variant, color }: ProductUse, product: Product): Asset[] {
  const { modelKey } = getVariantModel(product, variant);
  return [getModelAsset(modelKey), getThumbnailAsset(modelKey, color)];
}
