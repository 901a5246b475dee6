import { createProduct } from '@/dev/inMemoryApi';
import type { Facet } from '@/types/catalog';

import { getProductSwatches, getRoomCategories, groupFacets } from './browsing';
import { addSeenProducts, findEvictableFileNames, MAX_SEEN_PRODUCT_COUNT } from './eviction';
import { filterProductsByName } from './offlineSearch';
import { formatItemSize, formatProductSize } from './productText';
import { getSliderRatio, getSliderValue, stepSliderValue } from './sliderScale';

const sofa = createProduct();
const lamp = createProduct({ id: 'lamp', name: 'Hale floor lamp', categoryName: 'Floor lamps' });

function createFacet(fields: Partial<Facet>): Facet {
  return {
    id: 'sofas',
    name: 'Sofas',
    group: null,
    description: null,
    productCount: 1,
    cover: sofa,
    ...fields,
  };
}

describe('sizes', () => {
  test.each([
    ['metric', '200 × 92 × 84 cm'],
    ['imperial', '79 × 36 × 33 in'],
  ] as const)('a product reads in whole %s units', (units, expected) => {
    expect(formatProductSize(sofa, units)).toBe(expected);
  });

  test('a thin rug does not read as zero inches high', () => {
    expect(formatProductSize({ widthCm: 213.4, depthCm: 152.4, heightCm: 1 }, 'imperial')).toBe(
      '84 × 60 × 0.4 in',
    );
  });

  test('an item over a metre still reads in centimetres', () => {
    expect(formatItemSize(220, 'metric')).toBe('220 cm');
  });
});

describe('slider scale', () => {
  const range = { minCm: 5, maxCm: 1000, middleCm: 200 };

  test('the track spans the whole range with the catalogue size in the middle', () => {
    expect([0, 0.5, 1].map((ratio) => getSliderValue(ratio, range, 'metric'))).toEqual([5, 200, 1000]);
  });

  test.each([5, 37, 199, 200, 220, 1000])('the position of %d cm gives that size back', (sizeCm) => {
    expect(getSliderValue(getSliderRatio(sizeCm, range), range, 'metric')).toBe(sizeCm);
  });

  test('imperial sizes are whole inches', () => {
    expect(getSliderValue(0.7, range, 'imperial')).toBeCloseTo(102 * 2.54);
  });

  test('a range without a middle is linear', () => {
    expect(getSliderValue(0.25, { minCm: 0, maxCm: 200 }, 'metric')).toBe(50);
  });

  test('an empty range keeps the thumb at the start', () => {
    expect(getSliderRatio(0, { minCm: 0, maxCm: 0 })).toBe(0);
  });

  test('a step stops at the limit', () => {
    expect(stepSliderValue(1000, 1, range, 'metric')).toBe(1000);
  });
});

describe('eviction', () => {
  test('a product seen again moves to the front, once', () => {
    expect(addSeenProducts([sofa, lamp], [lamp])).toEqual([lamp, sofa]);
  });

  test('the least recently seen product is dropped at the limit', () => {
    const products = Array.from({ length: MAX_SEEN_PRODUCT_COUNT }, (_, index) =>
      createProduct({ id: `product-${index}` }),
    );
    expect(addSeenProducts(products, [lamp])).toEqual([lamp, ...products.slice(0, -1)]);
  });

  const files = ['oldest', 'older', 'newest'].map((name, index) => ({
    name,
    byteCount: 10,
    writtenAtMs: index,
  }));

  test('the oldest unused files are evicted', () => {
    expect(findEvictableFileNames(files, new Set(), 15)).toEqual(['older', 'oldest']);
  });

  test('a used file is never evicted', () => {
    expect(findEvictableFileNames(files, new Set(['oldest']), 0)).toEqual(['newest', 'older']);
  });
});

test('the offline search matches every word in any order and letter case', () => {
  expect(filterProductsByName([sofa, lamp], 'LAMP  hale')).toEqual([lamp]);
});

test('each group of facets gets one heading', () => {
  const facets = ['Seating', 'Seating', 'Beds'].map((group, index) => createFacet({ id: `${index}`, group }));
  expect(groupFacets(facets).map((row) => (row.type === 'heading' ? row.title : row.facet.id))).toEqual([
    'Seating',
    '0',
    '1',
    'Beds',
    '2',
  ]);
});

test('a room offers its own categories before those that it shares', () => {
  const categories = Object.entries({
    armchairs: ['living', 'bedroom'],
    baths: ['bathroom'],
    beds: ['bedroom'],
  }).map(([id, roomTags]) => createFacet({ id, cover: createProduct({ roomTags }) }));
  const facets = { productCount: 3, rooms: [], brands: [], categories };
  expect(getRoomCategories(facets, 'bedroom').map(({ id }) => id)).toEqual(['beds', 'armchairs']);
});

test('a custom colour leads the swatches without lengthening the row', () => {
  expect(getProductSwatches(sofa, '#123456', 2)).toEqual(['#123456', sofa.colors[0]]);
});
