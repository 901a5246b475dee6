import { CM_PER_INCH } from '@/domain/units';
import type { Product } from '@/types/catalog';
import type { Units } from '@/types/plan';

export const SIZE_DIMENSIONS = ['widthCm', 'depthCm', 'heightCm'] as const;

export type ProductSize = Pick<Product, (typeof SIZE_DIMENSIONS)[number]>;
export type ItemDimension = keyof ProductSize | 'elevationCm';

export const ITEM_DIMENSION_LABELS: Record<ItemDimension, string> = {
  widthCm: 'Width',
  depthCm: 'Depth',
  heightCm: 'Height',
  elevationCm: 'Above floor',
};

/** Furniture is sold in centimetres or inches at any size. Only a thin part keeps a decimal. */
function formatSizeNumber(sizeCm: number, units: Units, minWholeValue: number): string {
  const value = units === 'metric' ? sizeCm : sizeCm / CM_PER_INCH;
  return String(value < minWholeValue ? Math.round(value * 10) / 10 : Math.round(value));
}

function getUnitSuffix(units: Units): string {
  return units === 'metric' ? 'cm' : 'in';
}

/** `220 cm` or `86.6 in`. */
export function formatItemSize(sizeCm: number, units: Units): string {
  return `${formatSizeNumber(sizeCm, units, Infinity)} ${getUnitSuffix(units)}`;
}

/** `201 cm` or `79 in`, since a decimal would claim a precision that an estimate lacks. */
export function formatEstimatedSize(sizeCm: number, units: Units): string {
  return `${formatSizeNumber(sizeCm, units, 2)} ${getUnitSuffix(units)}`;
}

/** `220 × 92 × 84 cm` or `87 × 36 × 33 in`. */
export function formatProductSize({ widthCm, depthCm, heightCm }: ProductSize, units: Units): string {
  const numbers = [widthCm, depthCm, heightCm].map((sizeCm) => formatSizeNumber(sizeCm, units, 2));
  return `${numbers.join(' × ')} ${getUnitSuffix(units)}`;
}

/** An imported product may have no brand. */
export function getProductSubtitle(product: Product): string {
  return product.brand ?? product.categoryName;
}

export function formatProductCount(productCount: number): string {
  return `${productCount.toLocaleString('en-GB')} ${productCount === 1 ? 'product' : 'products'}`;
}
