import { CM_PER_FOOT } from '@/domain/units';

import { getGridPath, getGridSteps } from './grid';
import { getScaleBarStep } from './scaleBar';
import { DEFAULT_SCALE, MAX_SCALE, MIN_SCALE } from './viewTransform';

const SCALES = Array.from(
  { length: 101 },
  (_, index) => MIN_SCALE * (MAX_SCALE / MIN_SCALE) ** (index / 100),
);

test('the default view has a half-metre or a one-foot grid', () => {
  expect(getGridSteps(DEFAULT_SCALE, 'metric').minorCm).toBe(50);
  expect(getGridSteps(DEFAULT_SCALE, 'imperial').minorCm).toBe(CM_PER_FOOT);
});

test('grid lines follow a negative offset and end at the edge of the view', () => {
  const path = getGridPath({ scale: 0.5, offsetX: -130, offsetY: 10 }, { width: 100, height: 50 }, 100);
  expect(path).toBe('M20.0 0V50M70.0 0V50M0 10.0H100');
});

describe.each(['metric', 'imperial'] as const)('in %s units at every zoom', (units) => {
  test('grid lines are 10 to 60 points apart', () => {
    const spacings = SCALES.map((scale) => getGridSteps(scale, units).minorCm * scale);
    expect(spacings.filter((spacing) => spacing < 10 || spacing > 60)).toEqual([]);
  });

  test('the scale bar is 36 to 90 points wide', () => {
    const widths = SCALES.map((scale) => getScaleBarStep(scale, units).lengthCm * scale);
    expect(widths.filter((width) => width < 36 || width > 90)).toEqual([]);
  });
});
