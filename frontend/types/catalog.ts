import type { components } from './api.generated';

type Schemas = components['schemas'];

export type Product = Schemas['Product'];
export type ProductVariant = Schemas['ProductVariant'];
export type ProductSymbol = Schemas['ProductSymbol'];
export type ProductEntry = Schemas['ProductEntry'];
export type ProductPage = Schemas['ProductPage'];
export type SearchChip = Schemas['SearchChip'];
export type Facet = Schemas['Facet'];
export type CatalogFacets = Schemas['CatalogFacets'];

/** The known products by id. An entry keeps its object identity while its product is unchanged. */
export type ProductIndex = ReadonlyMap<string, ProductEntry>;

export type FacetKind = 'room' | 'category' | 'brand';

/** The text of the search field, and a facet id for each kind that narrows the results. */
export type ProductQuery = { query?: string } & Partial<Record<FacetKind, string>>;

/** A product in one of its colours and variants. A null `variant` is the default one. */
export interface ProductChoice {
  product: Product;
  color: string;
  variant: string | null;
}

/** A route parameter that asks a plan's screen to place a product. */
export interface PickedProduct extends ProductChoice {
  position: 'viewCenter' | 'largestRoom';
}
