import fc from 'fast-check';

import {
  addRecentColor,
  convertHexToHsv,
  convertHsvToHex,
  getColorName,
  getContrastRatio,
  getPalettes,
  getQuickColors,
  getReadableInk,
  parseHexColor,
  shadeColor,
} from '.';

const colorArbitrary = fc
  .integer({ min: 0, max: 0xffffff })
  .map((value) => `#${value.toString(16).padStart(6, '0').toUpperCase()}`);

test.each([
  ['#8fae8b', '#8FAE8B'],
  [' 8FAE8B ', '#8FAE8B'],
  ['f0a', '#FF00AA'],
  ['#8FAE', null],
  ['#8FAE8BFF', null],
  ['green', null],
  ['', null],
])('parseHexColor reads %j as %j', (text, expectedColor) => {
  expect(parseHexColor(text)).toBe(expectedColor);
});

test('a colour survives conversion to HSV and back', () => {
  fc.assert(
    fc.property(colorArbitrary, (color) => {
      expect(convertHsvToHex(convertHexToHsv(color))).toBe(color);
    }),
    { seed: 1 },
  );
});

test('the readable ink has a contrast of 4.5 on any background', () => {
  fc.assert(
    fc.property(colorArbitrary, (color) => {
      expect(getContrastRatio(color, getReadableInk(color))).toBeGreaterThanOrEqual(4.5);
    }),
    { seed: 1, numRuns: 1000 },
  );
});

test('shadeColor darkens for a negative amount and lightens for a positive one', () => {
  expect([shadeColor('#808080', -0.5), shadeColor('#000000', 0.2)]).toEqual(['#404040', '#333333']);
});

test('every palette colour has a name and a hex code of its own', () => {
  const colors = [...getPalettes('wall'), ...getPalettes('floor')].flatMap((palette) => palette.colors);
  expect(new Set(colors.map(({ hex }) => hex)).size).toBe(colors.length);
  expect(new Set(colors.map(({ name }) => name)).size).toBe(colors.length);
});

test('a custom colour is named by its hex code', () => {
  expect([getColorName('#8FAE8B'), getColorName('#123456')]).toEqual(['Sage', '#123456']);
});

test('a reused colour moves to the front of the recent colours', () => {
  expect(addRecentColor(['#111111', '#222222'], '#222222')).toEqual(['#222222', '#111111']);
});

test('the quick colours start with the current colour when it is neither recent nor a starter', () => {
  expect(getQuickColors('wall', '#123456', ['#111111'], 3)).toEqual(['#123456', '#111111', '#F5F3EE']);
});
