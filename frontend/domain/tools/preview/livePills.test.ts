import type { LiveDimension } from '../types';
import { layoutLivePills } from './livePills';

const transform = { scale: 0.5, offsetX: 100, offsetY: 100 };

function createDimension(x1: number, y1: number, x2: number, y2: number): LiveDimension {
  return {
    start: { x: x1, y: y1 },
    end: { x: x2, y: y2 },
    side: 'right',
    thicknessCm: 10,
    isBehindWall: false,
  };
}

function getOptions(...dimensions: LiveDimension[]) {
  return layoutLivePills(dimensions, 'metric', transform, 390).map(({ options }) => options);
}

it('writes the length and the angle', () => {
  expect(getOptions({ ...createDimension(0, 0, 223, 0), angleDeg: 90 })).toMatchObject([
    { text: '2.23 m · 90°' },
  ]);
});

it('moves the second of two overlapping pills behind its wall', () => {
  expect(getOptions(createDimension(0, 0, 150, 0), createDimension(150, 0, 150, 150))).toMatchObject([
    { side: 'right', clearanceCm: 0 },
    { side: 'left', clearanceCm: 10 },
  ]);
});

it('keeps a pill on the screen', () => {
  expect(getOptions(createDimension(-170, 0, -170, 300))).toMatchObject([{ side: 'left' }]);
});
