import { addLampGlow } from './lampSymbol';

const SYMBOL = { shapes: [] };

test.each([
  ['an upright floor lamp gets a glow', 'floor-lamps', 50, 1],
  ['an arc lamp gets none', 'floor-lamps', 150, 0],
  ['a side table gets none', 'side-tables', 50, 0],
])('%s', (_name, category, widthCm, expectedShapeCount) => {
  expect(addLampGlow(SYMBOL, { category, widthCm, depthCm: 50 }).shapes).toHaveLength(expectedShapeCount);
});
