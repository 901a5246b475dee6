import { getBounds } from '@/domain/geometry';
import { createOpening, createWall } from '@/domain/plan';
import type { Opening } from '@/types/plan';

import { getDoorLeaves, getDoorSwingPolygons } from './doorSymbol';
import { drawOpening } from './opening';
import { mergeShapes } from './shape';
import { getFillColorAt, getSubpaths } from './testing/pathPoints';

// The wall runs to the right, so its left side is up the screen.
const wall = createWall({ x1: 0, y1: 0, x2: 400, y2: 0, thicknessCm: 20 });
const NO_FLOORS = { left: null, right: null };

function createTestOpening(fields: Partial<Opening>) {
  return createOpening({ wallId: wall.id, offsetCm: 100, widthCm: 100, ...fields });
}

function drawSymbol(fields: Partial<Opening>) {
  return mergeShapes([drawOpening(wall, createTestOpening(fields), NO_FLOORS)]);
}

function getGlazingRings(fields: Partial<Opening>) {
  const glazing = drawSymbol({ type: 'window', ...fields }).filter((shape) => shape.color === 'glazing');
  return glazing.flatMap((shape) => getSubpaths(shape.path));
}

describe('doors', () => {
  test.each([
    ['start', 'right', { x: 100, y: 10 }, { x: 100, y: 110 }],
    ['start', 'left', { x: 100, y: -10 }, { x: 100, y: -110 }],
    ['end', 'right', { x: 200, y: 10 }, { x: 200, y: 110 }],
    ['end', 'left', { x: 200, y: -10 }, { x: 200, y: -110 }],
  ] as const)(
    'a leaf hinged at the %s stands open on the %s',
    (hingeSide, swingDirection, hinge, openTip) => {
      expect(getDoorLeaves(wall, createTestOpening({ hingeSide, swingDirection }))).toMatchObject([
        { hinge, openTip },
      ]);
    },
  );

  test.each([
    ['start', 'M200 10A100 100 0 0 1 100 110'],
    ['end', 'M100 10A100 100 0 0 0 200 110'],
  ] as const)('the arc of a door hinged at the %s curves about that hinge', (hingeSide, expectedPath) => {
    const strokes = drawSymbol({ hingeSide }).filter((shape) => shape.type === 'stroke');
    expect(strokes.map((shape) => shape.path)).toEqual([expectedPath]);
  });

  test('the leaves of a double door meet in the middle', () => {
    expect(getDoorLeaves(wall, createTestOpening({ style: 'double' }))).toMatchObject([
      { hinge: { x: 100 }, closedTip: { x: 150 } },
      { hinge: { x: 200 }, closedTip: { x: 150 } },
    ]);
  });

  test('a swing polygon covers the quarter circle', () => {
    const [polygon] = getDoorSwingPolygons(wall, createTestOpening({}));
    const { minX, minY, maxX, maxY } = getBounds(polygon);
    expect([minX, minY, maxX, maxY].map(Math.round)).toEqual([100, 10, 200, 110]);
  });

  test('a sliding door has two staggered panels that overlap in the middle', () => {
    const shapes = drawSymbol({ style: 'sliding' });
    const getRow = (y: number) => [110, 150, 190].map((x) => getFillColorAt(shapes, x, y));
    expect([getRow(-2), getRow(2)]).toEqual([
      ['wall', 'wall', null],
      [null, 'wall', 'wall'],
    ]);
  });

  test('a doorway is two dashed lines on the faces', () => {
    expect(drawSymbol({ style: 'doorway' })).toMatchObject([
      { type: 'stroke', dashPx: [2, 3], path: 'M100 10L200 10M100 -10L200 -10' },
    ]);
  });

  test('a leaf over a dark floor is light', () => {
    const shapes = drawOpening(wall, createTestOpening({}), { left: null, right: '#202020' });
    expect(getFillColorAt(shapes, 102, 60)).toBe('#FFFFFF');
  });
});

describe('windows', () => {
  test('a single window has one pane across its width', () => {
    expect(getGlazingRings({ style: 'single' }).map(getBounds)).toMatchObject([{ minX: 100, maxX: 200 }]);
  });

  test('a double window has a mullion between its panes', () => {
    const shapes = drawSymbol({ type: 'window', style: 'double' });
    expect([125, 150, 175].map((x) => getFillColorAt(shapes, x, 0))).toEqual(['glazing', 'wall', 'glazing']);
  });

  test('the sashes of a sliding window overlap on separate tracks', () => {
    const [first, second] = getGlazingRings({ style: 'sliding' }).map(getBounds);
    expect(first.maxX).toBeGreaterThan(second.minX);
    expect(first.maxY).toBeLessThan(second.minY);
  });

  test('a full-height window is glass with no sill beside it', () => {
    const shapes = drawSymbol({ type: 'window', style: 'fullHeight' });
    expect([-9, 0.5, 9].map((y) => getFillColorAt(shapes, 150, y))).toEqual([null, 'glazing', null]);
  });
});
