import { createProduct } from '@/dev/inMemoryApi/catalog';
import { createItem } from '@/domain/plan';
import type { Product, ProductEntry, ProductIndex } from '@/types/catalog';
import type { PlacedItem, Plan } from '@/types/plan';

type Size = [widthCm: number, depthCm: number, heightCm: number];
type Ring = [x: number, y: number][];

function defineProduct(
  id: string,
  name: string,
  [widthCm, depthCm, heightCm]: Size,
  fields: Partial<Product>,
): Product {
  return createProduct({ id, name, widthCm, depthCm, heightCm, role: 'other', ...fields });
}

export const TEST_PRODUCTS = {
  sofa: defineProduct('sofa', 'Arden sofa', [200, 90, 84], {
    role: 'seat',
    variants: [
      { id: 'straight', label: 'Straight', widthCm: 200, depthCm: 90, heightCm: 84, modelKey: 'sofa-model' },
      { id: 'chaise', label: 'Chaise', widthCm: 240, depthCm: 160, heightCm: 84, modelKey: 'chaise-model' },
    ],
  }),
  bed: defineProduct('bed', 'Double bed', [140, 200, 100], { role: 'bed' }),
  chair: defineProduct('chair', 'Dining chair', [44, 50, 82], { role: 'seat' }),
  table: defineProduct('table', 'Dining table', [140, 80, 75], { role: 'table' }),
  coffeeTable: defineProduct('coffeeTable', 'Coffee table', [80, 60, 42], { role: 'table' }),
  rug: defineProduct('rug', 'Wool rug', [230, 160, 1.2], { role: 'rug' }),
  cabinet: defineProduct('cabinet', 'Base cabinet', [60, 60, 90], { role: 'storage', resizable: false }),
  wallCabinet: defineProduct('wallCabinet', 'Wall cabinet', [60, 35, 70], {
    role: 'storage',
    mount: 'wall',
    elevationCm: 145,
  }),
  picture: defineProduct('picture', 'Picture', [60, 3, 80], { mount: 'wall', elevationCm: 110 }),
  lamp: defineProduct('lamp', 'Table lamp', [28, 28, 44], { mount: 'surface' }),
  pendant: defineProduct('pendant', 'Pendant light', [40, 40, 80], { mount: 'ceiling' }),
};

export type TestProductId = keyof typeof TEST_PRODUCTS;

// prettier-ignore
const SQUARE: Ring = [[-0.5, -0.5], [0.5, -0.5], [0.5, 0.5], [-0.5, 0.5]];
/** Leaves the front right of the footprint free. */
// prettier-ignore
const L_SHAPE: Ring = [[-0.5, -0.5], [0.5, -0.5], [0.5, 0], [-0.1, 0], [-0.1, 0.5], [-0.5, 0.5]];

function createEntry(product: Product): ProductEntry {
  const symbols = [product, ...product.variants].map(({ modelKey }) => [
    modelKey,
    { shapes: [{ rings: [modelKey === 'chaise-model' ? L_SHAPE : SQUARE], color: null, shade: 1 }] },
  ]);
  return { product, symbols: Object.fromEntries(symbols) };
}

export const TEST_PRODUCT_INDEX: ProductIndex = new Map(
  Object.values(TEST_PRODUCTS).map((product) => [product.id, createEntry(product)]),
);

/** Its id is `productId` unless `fields` has one. */
export function createTestItem(
  productId: TestProductId,
  x: number,
  y: number,
  fields: Partial<PlacedItem> = {},
): PlacedItem {
  const { widthCm, depthCm, heightCm, elevationCm } = TEST_PRODUCTS[productId];
  return createItem({ id: productId, productId, x, y, widthCm, depthCm, heightCm, elevationCm, ...fields });
}

export function addTestItems(plan: Plan, ...items: PlacedItem[]): Plan {
  return { ...plan, items: { ...plan.items, ...Object.fromEntries(items.map((item) => [item.id, item])) } };
}
