import { addPanSample, getPanVelocity } from './panVelocity';

const steadySamples = [0, 20, 40, 60, 80, 100, 120, 140]
  .map((timeMs) => ({ delta: { x: 10, y: -4 }, timeMs }))
  .reduce(addPanSample, []);

it('measures a steady flick', () => {
  expect(getPanVelocity(steadySamples, 140)).toEqual({ x: 500, y: -200 });
});

it('is zero when the finger stops before it lifts', () => {
  expect(getPanVelocity(steadySamples, 300)).toEqual({ x: 0, y: 0 });
});
