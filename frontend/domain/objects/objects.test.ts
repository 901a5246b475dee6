import { getPixelCrop, readObjectWidth } from './index';

test.each([
  ['', 'metric', null],
  ['85', 'metric', 85],
  ['1,2 m', 'metric', 120],
  ['2 ft 6 in', 'imperial', 76.2],
])('the width %j in %s units is %p', (text, units, widthCm) => {
  expect(readObjectWidth(text, units)).toEqual({ widthCm: widthCm && expect.closeTo(widthCm), error: null });
});

test.each(['wide', '9', '601'])('the width %j is an error', (text) => {
  expect(readObjectWidth(text, 'metric')).toEqual({ widthCm: null, error: expect.any(String) });
});

test('a crop that starts on a half pixel ends inside the photo', () => {
  const corners = [
    { x: 0.5, y: 0.25 },
    { x: 1, y: 0.25 },
    { x: 1, y: 1 },
    { x: 0.5, y: 1 },
  ];
  expect(getPixelCrop({ uri: '', width: 101, height: 200 }, corners)).toEqual({
    originX: 51,
    originY: 50,
    width: 50,
    height: 150,
  });
});
