import type { CatalogFacets, Facet, FacetKind, Product } from '@/types/catalog';
import type { Units } from '@/types/plan';

export type FacetRow = { type: 'heading'; title: string } | { type: 'facet'; facet: Facet };

export function getExampleQueries(units: Units): string[] {
  return [
    units === 'metric' ? 'green sofa under 220 cm' : 'green sofa under 7 ft',
    'desk for a small office',
    'somewhere to keep shoes',
    'round oak dining table',
  ];
}

export function getFacetsOfKind(facets: CatalogFacets, kind: FacetKind): Facet[] {
  return { room: facets.rooms, category: facets.categories, brand: facets.brands }[kind];
}

/** `facets` in their order, with a heading wherever the group changes. */
export function groupFacets(facets: readonly Facet[]): FacetRow[] {
  return facets.flatMap((facet, index): FacetRow[] => {
    const row: FacetRow = { type: 'facet', facet };
    return facet.group && facet.group !== facets[index - 1]?.group
      ? [{ type: 'heading', title: facet.group }, row]
      : [row];
  });
}

/** The categories whose cover belongs in the room, so that none is empty there. Its own come first. */
export function getRoomCategories(facets: CatalogFacets, roomId: string): Facet[] {
  const categories = facets.categories.filter(({ cover }) => cover.roomTags.includes(roomId));
  const isPrimary = ({ cover }: Facet): boolean => cover.roomTags[0] === roomId;
  return [...categories.filter(isPrimary), ...categories.filter((category) => !isPrimary(category))];
}

export function isProductLocked(product: Product, hasFullCatalog: boolean): boolean {
  return !product.freeTier && !hasFullCatalog;
}

/** Up to `count` of the product's colours. `currentColor` is always among them. */
export function getProductSwatches(
  product: Product | undefined,
  currentColor: string,
  count: number,
): string[] {
  const colors = product?.colors.slice(0, count) ?? [];
  return colors.includes(currentColor) ? colors : [currentColor, ...colors.slice(0, count - 1)];
}
