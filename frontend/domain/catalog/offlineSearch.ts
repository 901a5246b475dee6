import type { Product } from '@/types/catalog';

/** The products whose name, brand or category contains every word of `query`, sorted by name. */
export function filterProductsByName(products: readonly Product[], query: string): Product[] {
  const words = query.toLowerCase().split(/\s+/);
  return products
    .filter(({ name, brand, categoryName }) => {
      const text = `${name} ${brand ?? ''} ${categoryName}`.toLowerCase();
      return words.every((word) => text.includes(word));
    })
    .sort((a, b) => (a.name < b.name ? -1 : 1));
}
