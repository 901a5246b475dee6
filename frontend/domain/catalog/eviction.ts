import type { Product } from '@/types/catalog';

export const MAX_SEEN_PRODUCT_COUNT = 400;
export const MAX_UNUSED_BYTE_COUNT = 64 * 1024 * 1024;

interface SizedFile {
  name: string;
  byteCount: number;
  writtenAtMs: number;
}

/** Puts `products` first, and drops the least recently seen past `MAX_SEEN_PRODUCT_COUNT`. */
export function addSeenProducts(seenProducts: readonly Product[], products: readonly Product[]): Product[] {
  const newIds = new Set(products.map(({ id }) => id));
  return [...products, ...seenProducts.filter(({ id }) => !newIds.has(id))].slice(0, MAX_SEEN_PRODUCT_COUNT);
}

/** The oldest files outside `usedNames` that take those files' total past `maxByteCount`. */
export function findEvictableFileNames(
  files: readonly SizedFile[],
  usedNames: ReadonlySet<string>,
  maxByteCount = MAX_UNUSED_BYTE_COUNT,
): string[] {
  let totalByteCount = 0;
  return files
    .filter(({ name }) => !usedNames.has(name))
    .sort((a, b) => b.writtenAtMs - a.writtenAtMs)
    .filter(({ byteCount }) => (totalByteCount += byteCount) > maxByteCount)
    .map(({ name }) => name);
}
