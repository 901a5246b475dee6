import fc from 'fast-check';

import { createGridIndex, doBoundsIntersect } from '.';

const positionArbitrary = fc.integer({ min: -3000, max: 3000 });
const sizeArbitrary = fc.oneof(
  { weight: 9, arbitrary: fc.nat(200) },
  { weight: 1, arbitrary: fc.nat(100_000) },
);
const boundsArbitrary = fc
  .tuple(positionArbitrary, positionArbitrary, sizeArbitrary, sizeArbitrary)
  .map(([minX, minY, width, height]) => ({ minX, minY, maxX: minX + width, maxY: minY + height }));

it('finds each intersecting item once, as a full scan does', () => {
  const property = fc.property(
    fc.array(boundsArbitrary, { maxLength: 80, size: 'max' }),
    boundsArbitrary,
    (boundsList, query) => {
      const indices = boundsList.map((_, index) => index);
      const found = createGridIndex(indices, boundsList).search(query);
      expect(found.sort((a, b) => a - b)).toEqual(
        indices.filter((index) => doBoundsIntersect(boundsList[index], query)),
      );
    },
  );
  fc.assert(property, { seed: 7, numRuns: 300 });
});

it('no longer finds a removed item', () => {
  const bounds = { minX: 0, minY: 0, maxX: 500, maxY: 500 };
  const gridIndex = createGridIndex(['kept', 'removed'], [bounds, bounds]);
  gridIndex.remove('removed', bounds);
  expect(gridIndex.search(bounds)).toEqual(['kept']);
});
