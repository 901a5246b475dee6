import { getVariantModel, type ItemDimension, type SliderRange } from '@/domain/catalog';
import { getItemSizeRange, getMaxElevationCm } from '@/domain/items';
import type { ProductIndex } from '@/types/catalog';
import type { PlacedItem, Plan } from '@/types/plan';

/** What `dimension` can be set to. A size's slider is centred on the size in the catalogue. */
export function getItemDimensionRange(
  plan: Plan,
  item: PlacedItem,
  dimension: ItemDimension,
  products: ProductIndex,
): SliderRange {
  if (dimension === 'elevationCm')
    return { minCm: 0, maxCm: Math.max(getMaxElevationCm(plan, item), item.elevationCm) };
  const product = products.get(item.productId)?.product;
  return {
    ...getItemSizeRange(product, dimension),
    middleCm: product && getVariantModel(product, item.variant)[dimension],
  };
}
