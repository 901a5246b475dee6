import fc from 'fast-check';

import { formatAngle, formatArea, formatLength, formatSize } from './format';
import { parseWallLength } from './parseLength';

test.each([
  [400, 'metric', '4.00 m'],
  [82, 'metric', '0.82 m'],
  [399.6, 'metric', '4.00 m'],
  [381, 'imperial', `12' 6"`],
  [382.27, 'imperial', `12' 6½"`],
  [365.6, 'imperial', `12' 0"`],
  [15.24, 'imperial', '6"'],
] as const)('formatLength shows %d cm in %s as %s', (lengthCm, units, expectedLabel) => {
  expect(formatLength(lengthCm, units)).toBe(expectedLabel);
});

test.each([
  [20, 'metric', '20 cm'],
  [7.5, 'metric', '7.5 cm'],
  [99.99, 'metric', '1.00 m'],
  [204, 'metric', '2.04 m'],
  [81.28, 'imperial', '32"'],
  [203.2, 'imperial', `6' 8"`],
] as const)('formatSize shows %d cm in %s as %s', (sizeCm, units, expectedLabel) => {
  expect(formatSize(sizeCm, units)).toBe(expectedLabel);
});

test.each([
  [106_400, 'metric', '10.64 m²'],
  [120_000, 'imperial', '129.2 ft²'],
] as const)('formatArea shows %d cm² in %s as %s', (areaCm2, units, expectedLabel) => {
  expect(formatArea(areaCm2, units)).toBe(expectedLabel);
});

test('formatAngle keeps at most one decimal', () => {
  expect([formatAngle(89.9999), formatAngle(87.46)]).toEqual(['90°', '87.5°']);
});

const lengthArbitrary = fc.double({ min: 0, max: 5000, noNaN: true });

test('an imperial label never shows 12 inches', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: 160 }),
      fc.double({ min: 0, max: 0.5, noNaN: true }),
      (feet, gapCm) => {
        expect(formatLength(feet * 30.48 - gapCm, 'imperial')).not.toMatch(/12"$/);
      },
    ),
    { seed: 1 },
  );
});

test.each([
  ['metric', 0.5],
  ['imperial', 2.54 / 8],
] as const)('a %s label parses back to within %d cm', (units, toleranceCm) => {
  fc.assert(
    fc.property(lengthArbitrary, (lengthCm) => {
      const parsedCm = parseWallLength(formatLength(lengthCm, units), units) ?? NaN;
      expect(Math.abs(parsedCm - lengthCm)).toBeLessThanOrEqual(toleranceCm + 1e-6);
    }),
    { seed: 1 },
  );
});
