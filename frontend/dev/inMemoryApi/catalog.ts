import { filterProductsByName } from '@/domain/catalog';
import type { Facet, Product, ProductEntry, ProductPage, ProductSymbol } from '@/types/catalog';

import { RouteError, type RouteHandlers } from './routing';

const PAGE_SIZE = 24;

const FOOTPRINT_SYMBOL: ProductSymbol = {
  shapes: [
    {
      rings: [
        [
          [-0.5, -0.5],
          [0.5, -0.5],
          [0.5, 0.5],
          [-0.5, 0.5],
        ],
      ],
      color: null,
      shade: 1,
    },
  ],
};

export interface InMemoryCatalog {
  addProduct(product: Product): Product;
  /** GLB bytes by `modelKey`. A product starts with a few bytes that are not a model. */
  models: Map<string, ArrayBuffer>;
  /** Replaces fields of every search response. Otherwise a query matches names, with no chips. */
  searchResult: Partial<ProductPage>;
}

/** A free, resizable sofa, except where `fields` differ. */
export function createProduct(fields: Partial<Product> = {}): Product {
  const id = fields.id ?? 'arden-sofa';
  return {
    id,
    name: 'Arden sofa',
    brand: 'Roomwright Nordic',
    category: 'sofas',
    categoryName: 'Sofas',
    roomTags: ['living-room'],
    widthCm: 200,
    depthCm: 92,
    heightCm: 84,
    resizable: true,
    colors: ['#8FAE8B', '#334155'],
    variants: [],
    modelKey: `${id}-model`,
    freeTier: true,
    mount: 'floor',
    elevationCm: 0,
    role: 'seat',
    credit: null,
    ...fields,
  };
}

function createFacets(
  products: Product[],
  getTerms: (product: Product) => [id: string, name: string][],
): Facet[] {
  const facets = new Map<string, Facet>();
  for (const cover of products) {
    for (const [id, name] of getTerms(cover)) {
      const facet = facets.get(id) ?? { id, name, group: null, description: null, productCount: 0, cover };
      facets.set(id, { ...facet, productCount: facet.productCount + 1 });
    }
  }
  return [...facets.values()];
}

export function createInMemoryCatalog(): { catalog: InMemoryCatalog; handlers: RouteHandlers } {
  const entries = new Map<string, ProductEntry>();
  const getProducts = (): Product[] => [...entries.values()].map(({ product }) => product);
  const catalog: InMemoryCatalog = {
    models: new Map(),
    searchResult: {},
    addProduct(product) {
      const modelKeys = [product, ...product.variants].map(({ modelKey }) => modelKey);
      const symbols = Object.fromEntries(modelKeys.map((modelKey) => [modelKey, FOOTPRINT_SYMBOL]));
      entries.set(product.id, { product, symbols });
      for (const modelKey of modelKeys) catalog.models.set(modelKey, new ArrayBuffer(8));
      return product;
    },
  };

  const handlers: RouteHandlers = {
    'GET /catalog/facets': () => ({
      productCount: entries.size,
      rooms: createFacets(getProducts(), ({ roomTags }) => roomTags.map((tag) => [tag, tag])),
      categories: createFacets(getProducts(), ({ category, categoryName }) => [[category, categoryName]]),
      brands: createFacets(getProducts(), ({ brand }) => (brand ? [[brand, brand]] : [])),
    }),
    'GET /catalog/products': ({ query: { query = '', room, category, brand, cursor = 0 } }) => {
      const products = filterProductsByName(getProducts(), String(query)).filter(
        (product) =>
          (!room || product.roomTags.includes(String(room))) &&
          (!category || product.category === category) &&
          (!brand || product.brand === brand),
      );
      const end = Number(cursor) + PAGE_SIZE;
      return {
        products: products.slice(Number(cursor), end),
        totalCount: products.length,
        nextCursor: end < products.length ? end : null,
        chips: [],
        color: null,
        isNearestMatch: false,
        ...catalog.searchResult,
      };
    },
    'POST /catalog/products/lookup': ({ body }) => body.ids.flatMap((id) => entries.get(id) ?? []),
    'GET /catalog/thumbnails/{model_key}': () => new ArrayBuffer(4),
    'GET /catalog/models/{model_key}': ({ pathId }) => {
      const bytes = catalog.models.get(pathId);
      if (!bytes) throw new RouteError('not_found');
      return bytes;
    },
  };
  return { catalog, handlers };
}
