import { createOpening, findJunctionAt, findRoomAt, findWallsInBounds, getOpeningsOfWall } from '.';
import { commitChanges, createRectangle, drawWalls } from './testing/fixtures';

const [top, right, bottom, left] = createRectangle([0, 0], [600, 600]);
const plan = drawWalls([top, right, bottom, left, ...createRectangle([200, 200], [400, 400])]);

it('finds the wall ends of the junction within the tolerance', () => {
  expect(findJunctionAt(plan, { x: 603, y: 4 }, 5)).toEqual({
    x: 600,
    y: 0,
    wallEnds: [
      { wallId: right.id, end: 'start' },
      { wallId: top.id, end: 'end' },
    ],
  });
});

it('finds no junction beyond the tolerance', () => {
  expect(findJunctionAt(plan, { x: 603, y: 4 }, 4.9)).toBeNull();
});

it('finds a wall by its body', () => {
  expect(findWallsInBounds(plan, { minX: 100, minY: 4, maxX: 110, maxY: 50 })).toEqual([top]);
});

it('finds the current version of a wall that was only painted', () => {
  const fresh = drawWalls([top]);
  const painted = commitChanges(fresh, { walls: [{ ...top, colorLeft: '#FF0000' }] });
  expect(findWallsInBounds(painted, { minX: 100, minY: 0, maxX: 100, maxY: 0 })[0].colorLeft).toBe('#FF0000');
});

it('finds the innermost room', () => {
  expect(findRoomAt(plan, { x: 300, y: 300 }).polygon[0]).toEqual([200, 200]);
});

it('finds no room outside the walls', () => {
  expect(findRoomAt(plan, { x: 700, y: 300 })).toBeNull();
});

it("orders a wall's openings by offset", () => {
  const openings = [400, 100].map((offsetCm) => createOpening({ wallId: top.id, offsetCm }));
  expect(getOpeningsOfWall(commitChanges(plan, { openings }), top.id)).toEqual([openings[1], openings[0]]);
});
