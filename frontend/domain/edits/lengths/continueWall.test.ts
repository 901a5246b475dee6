import type { Point } from '@/domain/geometry';
import { EMPTY_PLAN, getMeasuredFaces } from '@/domain/plan';
import type { Plan } from '@/types/plan';

import {
  canCloseOutline,
  closeOutline,
  commitDraft,
  continueWall,
  deleteWall,
  draftAddWall,
  findDrawnWall,
  getDefaultMovingEnd,
  setWallLength,
} from '..';
import {
  addWindowAt,
  assertApplied,
  createPlan,
  getClearLengths,
  getCorners,
  getEditedPlan,
  getFloorAreas,
  getWallAt,
  isEveryWallAxisAligned,
  RECTANGLE,
} from '../testing/planFixtures';

const [RIGHT, DOWN, LEFT, UP] = [0, 90, 180, 270];

interface Outline {
  plan: Plan;
  end: Point;
  isClosed?: boolean;
}

function typeWalls(
  steps: [angleDeg: number, lengthCm: number][],
  start: Outline = { plan: EMPTY_PLAN, end: { x: 0, y: 0 } },
): Outline {
  return steps.reduce(
    ({ plan, end }, [angleDeg, lengthCm]) =>
      assertApplied(continueWall(plan, { from: end, angleDeg, lengthCm, kind: 'wall' })),
    start,
  );
}

function closeRoom({ plan, end }: Outline): Plan {
  return getEditedPlan(closeOutline(plan, { from: end, kind: 'wall' }));
}

function getRoomLengths(plan: Plan): number[] {
  return getClearLengths(plan, Object.keys(plan.rooms)[0]);
}

/** Drags a wall by `offset` from the end of the outline, then types a length on its label. */
function dragAndType({ plan, end }: Outline, offset: Point, lengthCm: number): Outline {
  const draft = draftAddWall(plan, {
    start: end,
    end: { x: end.x + offset.x, y: end.y + offset.y },
    kind: 'wall',
  });
  const drawn = assertApplied(commitDraft(plan, draft));
  const { wallId } = findDrawnWall(drawn, draft.changes.walls[0])!;
  const [{ side }] = getMeasuredFaces(drawn.plan, wallId);
  const typed = getEditedPlan(
    setWallLength(drawn.plan, {
      wallId,
      side,
      lengthCm,
      movingEnd: getDefaultMovingEnd(drawn.plan, { wallId, side }),
    }),
  );
  return { plan: typed, end: { x: typed.walls[wallId].x2, y: typed.walls[wallId].y2 } };
}

describe.each([
  ['clockwise', DOWN, UP, 1],
  ['anticlockwise', UP, DOWN, -1],
])('400, 300 and 400 drawn %s', (_name, secondAngleDeg, fourthAngleDeg, sign) => {
  const outline = typeWalls([
    [RIGHT, 400],
    [secondAngleDeg, 300],
    [LEFT, 400],
  ]);

  it('read as typed while the outline is open', () => {
    const lengths = Object.keys(outline.plan.walls).map(
      (wallId) => getMeasuredFaces(outline.plan, wallId)[0].clearLengthCm,
    );
    expect(lengths).toEqual([400, 300, 400]);
  });

  it('close to 12 m²', () => {
    expect(getFloorAreas(closeRoom(outline))).toEqual([120_000]);
  });

  it('close to 12 m² when the fourth wall is typed too', () => {
    const { plan, isClosed } = typeWalls([[fourthAngleDeg, 300]], outline);
    expect([isClosed, getRoomLengths(plan)]).toEqual([true, [300, 300, 400, 400]]);
  });

  it('close to 12 m² when each is dragged roughly and then typed', () => {
    let dragged = dragAndType({ plan: EMPTY_PLAN, end: { x: 0, y: 0 } }, { x: 350, y: 0 }, 400);
    dragged = dragAndType(dragged, { x: 0, y: sign * 270 }, 300);
    dragged = dragAndType(dragged, { x: -380, y: 0 }, 400);
    const { x1, y1 } = getWallAt(dragged.plan, 200, 0);
    const draft = draftAddWall(dragged.plan, { start: dragged.end, end: { x: x1, y: y1 }, kind: 'wall' });
    expect(getRoomLengths(getEditedPlan(commitDraft(dragged.plan, draft)))).toEqual([300, 300, 400, 400]);
  });
});

it('lets the closing wall take up a difference', () => {
  const [short, closing, ...long] = getRoomLengths(
    closeRoom(
      typeWalls([
        [RIGHT, 400],
        [DOWN, 300],
        [LEFT, 440],
      ]),
    ),
  );
  expect([short, ...long]).toEqual([300, 400, 440]);
  expect(closing).toBeCloseTo(Math.hypot(300, 40), 1);
});

it('closes the room when the fourth length is a few centimetres out', () => {
  const { plan } = typeWalls([
    [RIGHT, 400],
    [DOWN, 300],
    [LEFT, 400],
    [UP, 304],
  ]);
  expect(getFloorAreas(plan)).toEqual([120_000]);
});

it('leaves a gap as wide as a door open', () => {
  expect(
    typeWalls([
      [RIGHT, 400],
      [DOWN, 300],
      [LEFT, 400],
      [UP, 220],
    ]).isClosed,
  ).toBe(false);
});

it('enters an L by its inside lengths', () => {
  const plan = closeRoom(
    typeWalls([
      [RIGHT, 300],
      [DOWN, 200],
      [RIGHT, 250],
      [DOWN, 280],
      [LEFT, 550],
    ]),
  );
  expect(getRoomLengths(plan)).toEqual([200, 250, 280, 300, 480, 550]);
  expect(isEveryWallAxisAligned(plan)).toBe(true);
});

it('enters a U by its inside lengths', () => {
  const { plan } = typeWalls([
    [RIGHT, 200],
    [DOWN, 150],
    [RIGHT, 180],
    [UP, 150],
    [RIGHT, 220],
    [DOWN, 450],
    [LEFT, 600],
    [UP, 450],
  ]);
  expect(getRoomLengths(plan)).toEqual([150, 150, 180, 200, 220, 450, 450, 600]);
  expect(isEveryWallAxisAligned(plan)).toBe(true);
});

it('adds a room onto another by typing back to its wall', () => {
  const start = { plan: createPlan([RECTANGLE]), end: { x: 410, y: 0 } };
  const { plan, isClosed } = typeWalls(
    [
      [RIGHT, 250],
      [DOWN, 200],
      [LEFT, 250],
    ],
    start,
  );
  expect([isClosed, getFloorAreas(plan)]).toEqual([true, [250 * 200, 400 * 300]]);
});

it('keeps the typed lengths when the closing wall is deleted and drawn again', () => {
  const room = closeRoom(
    typeWalls([
      [RIGHT, 400],
      [DOWN, 300],
      [LEFT, 400],
    ]),
  );
  const plan = getEditedPlan(deleteWall(room, { wallId: getWallAt(room, -10, 150).id }));
  const [x, y] = getCorners(plan)[0];
  expect(getFloorAreas(closeRoom({ plan, end: { x, y } }))).toEqual([120_000]);
});

it('refuses a wall that would run into a window', () => {
  const plan = addWindowAt(createPlan([RECTANGLE]), 200, 310);
  expect(continueWall(plan, { from: { x: 200, y: 0 }, angleDeg: DOWN, lengthCm: 300, kind: 'wall' })).toEqual(
    { status: 'refused', reason: 'opening_blocks_edit' },
  );
});

it('cannot close a single straight wall', () => {
  const { plan, end } = typeWalls([
    [RIGHT, 400],
    [RIGHT, 100],
  ]);
  expect(canCloseOutline(plan, end)).toBe(false);
});
