import {
  getContentArea,
  getFitTransform,
  getRevealTransform,
  MAX_SCALE,
  MIN_SCALE,
  toPlanPoint,
  toScreenPoint,
  zoomTransform,
} from './viewTransform';

const transform = { scale: 0.5, offsetX: 20, offsetY: 100 };
const area = getContentArea({ width: 400, height: 800 }, { top: 100, bottom: 300 }, 20);

test('toPlanPoint reverses toScreenPoint', () => {
  expect(toPlanPoint(transform, toScreenPoint(transform, { x: 120, y: -40 }))).toEqual({ x: 120, y: -40 });
});

test('zooming keeps the focus over the same plan point', () => {
  const focus = { x: 150, y: 320 };
  expect(toPlanPoint(zoomTransform(transform, 4, focus), focus)).toEqual(toPlanPoint(transform, focus));
});

test('zooming stops at the limits', () => {
  const scales = [1e-6, 1e6].map((factor) => zoomTransform(transform, factor, { x: 0, y: 0 }).scale);
  expect(scales).toEqual([MIN_SCALE, MAX_SCALE]);
});

test('a fit fills the width inside the margin and centres between the insets', () => {
  const fit = getFitTransform({ minX: 0, minY: 0, maxX: 720, maxY: 200 }, area, 1);
  expect([toScreenPoint(fit, { x: 0, y: 100 }), toScreenPoint(fit, { x: 720, y: 100 })]).toEqual([
    { x: 20, y: 300 },
    { x: 380, y: 300 },
  ]);
});

test('a fit of a single point uses maxScale', () => {
  expect(getFitTransform({ minX: 5, minY: 5, maxX: 5, maxY: 5 }, area, 0.7).scale).toBe(0.7);
});

test('a reveal leaves a visible target where it is', () => {
  expect(getRevealTransform(transform, { minX: 100, minY: 100, maxX: 300, maxY: 300 }, area)).toEqual(
    transform,
  );
});

test('a reveal pans a covered target just above the bottom inset', () => {
  const reveal = getRevealTransform(transform, { minX: 100, minY: 900, maxX: 300, maxY: 1000 }, area);
  expect(reveal).toEqual({ ...transform, offsetY: 480 - 1000 * transform.scale });
});

test('a reveal zooms out for a target that does not fit', () => {
  const reveal = getRevealTransform(transform, { minX: 0, minY: 0, maxX: 1440, maxY: 10 }, area);
  expect([0, 1440].map((x) => toScreenPoint(reveal, { x, y: 0 }).x)).toEqual([20, 380]);
});

test('insets that cover the whole view still leave an area of positive size', () => {
  const coveredArea = getContentArea({ width: 320, height: 568 }, { top: 300, bottom: 400 }, 40);
  expect(coveredArea.maxY).toBeGreaterThan(coveredArea.minY);
});

test('a reveal in a very short area centres the target at a readable size', () => {
  const shortArea = { ...area, minY: 100, maxY: 120 };
  const reveal = getRevealTransform(transform, { minX: 0, minY: 0, maxX: 10, maxY: 520 }, shortArea);
  expect([0, 520].map((y) => toScreenPoint(reveal, { x: 0, y }).y)).toEqual([45, 175]);
});
