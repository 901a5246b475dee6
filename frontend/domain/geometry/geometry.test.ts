import {
  getAngleDeg,
  getClosestPointOnSegment,
  getDirectionFromAngle,
  getLeftNormal,
  getOverlapArea,
  getSignedAngleDeg,
  getSignedArea,
  getSignedDistanceToLine,
  intersectLines,
  intersectSegments,
  isPointInRings,
  rotatePoint,
  roundCoordinate,
  toPoints,
} from '.';

const [ORIGIN, EAST, SOUTH, NORTH] = toPoints([
  [0, 0],
  [1, 0],
  [0, 1],
  [0, -1],
]);

function createSquare(min, max) {
  return toPoints([
    [min, min],
    [max, min],
    [max, max],
    [min, max],
  ]);
}

describe('with y pointing down', () => {
  it('puts the left of an eastward line to the north', () => {
    expect(getLeftNormal(EAST)).toEqual(NORTH);
  });

  it('measures a positive distance on the left of a line', () => {
    expect(getSignedDistanceToLine({ x: 5, y: -3 }, ORIGIN, EAST)).toBe(3);
  });

  it('measures angles clockwise', () => {
    expect([getAngleDeg(SOUTH), getAngleDeg(NORTH), getSignedAngleDeg(EAST, NORTH)]).toEqual([90, 270, -90]);
  });

  it('rotates clockwise', () => {
    expect(rotatePoint({ x: 3, y: 0 }, EAST, 90)).toEqual({ x: 1, y: 2 });
  });

  it('gives a clockwise ring a positive area', () => {
    expect(getSignedArea(createSquare(10, 20))).toBe(100);
  });
});

it('gives an exact direction for a right angle', () => {
  expect(getDirectionFromAngle(-90)).toEqual(NORTH);
});

it('rounds a tiny negative coordinate to positive zero', () => {
  expect(roundCoordinate(-1e-9)).toBe(0);
});

it('clamps the closest point to the segment', () => {
  expect(getClosestPointOnSegment({ x: 5, y: 5 }, ORIGIN, EAST)).toEqual(EAST);
});

it('finds no intersection of parallel lines', () => {
  expect(intersectLines(ORIGIN, EAST, SOUTH, EAST)).toBeNull();
});

it('intersects crossing segments', () => {
  expect(
    intersectSegments(
      ...toPoints([
        [0, 0],
        [4, 4],
        [0, 4],
        [4, 0],
      ]),
    ),
  ).toEqual({ x: 2, y: 2 });
});

it('finds no intersection of segments whose lines cross beyond them', () => {
  expect(
    intersectSegments(
      ...toPoints([
        [0, 0],
        [1, 1],
        [0, 4],
        [4, 0],
      ]),
    ),
  ).toBeNull();
});

it('treats a point in a hole as outside', () => {
  const rings = [createSquare(0, 30), createSquare(10, 20)];
  expect([5, 15].map((value) => isPointInRings({ x: value, y: value }, rings))).toEqual([true, false]);
});

it('measures the overlap of two rings of either direction', () => {
  expect(getOverlapArea(createSquare(0, 20), createSquare(10, 40).reverse())).toBe(100);
});
