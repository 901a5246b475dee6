import type { components } from './api.generated';

type Schemas = components['schemas'];

export type Product = Schemas['Product'];
export type ProductSymbol = Schemas['ProductSymbol'];
export type ProductEntry = Schemas['ProductEntry'];

/** The known products by id. An entry keeps its object identity while its product is unchanged. */
export type ProductIndex = ReadonlyMap<string, ProductEntry>;
