import { rotatePoint } from '@/domain/geometry';
import { getPlanGeometry, isChangeSetEmpty } from '@/domain/plan';

import { getDefaultMovingEnd, setWallLength, splitWall } from '..';
import {
  addWindowAt,
  assertApplied,
  createPlan,
  getClearLengthAt,
  getClearLengths,
  getCorners,
  getEditedPlan,
  getFloorAreas,
  getOpeningEnds,
  getRoomAt,
  getSideAt,
  getWallAt,
  isEveryWallAxisAligned,
  RECTANGLE,
  RIGHT_ROOM,
  type Path,
} from '../testing/planFixtures';
import { typeLength } from '../testing/typeLength';
import { getFace } from '../topology/faces';

const L_ROOM: Path = [
  [0, 0],
  [310, 0],
  [310, 200],
  [610, 200],
  [610, 510],
  [0, 510],
  [0, 0],
];
const U_ROOM: Path = [
  [0, 0],
  [210, 0],
  [210, 200],
  [400, 200],
  [400, 0],
  [610, 0],
  [610, 510],
  [0, 510],
  [0, 0],
];
const T_ROOM: Path = [
  [0, 0],
  [610, 0],
  [610, 210],
  [410, 210],
  [410, 510],
  [200, 510],
  [200, 210],
  [0, 210],
  [0, 0],
];

describe('a free-standing wall', () => {
  it('stores exactly the typed length', () => {
    const plan = getEditedPlan(
      typeLength(
        createPlan([
          [
            [0, 0],
            [372, 0],
          ],
        ]),
        [100, 1],
        400,
      ),
    );
    expect(getCorners(plan)).toEqual([
      [0, 0],
      [400, 0],
    ]);
  });

  it('keeps its direction when slanted', () => {
    const plan = getEditedPlan(
      typeLength(
        createPlan([
          [
            [0, 0],
            [300, 400],
          ],
        ]),
        [100, 100],
        400,
      ),
    );
    expect(getCorners(plan)).toEqual([
      [0, 0],
      [240, 320],
    ]);
  });

  it('is locked by typing the length that it already has', () => {
    const plan = getEditedPlan(
      typeLength(
        createPlan([
          [
            [0, 0],
            [400, 0],
          ],
        ]),
        [100, 1],
        400,
      ),
    );
    expect(getWallAt(plan, 100, 0).lockedLength).toEqual({ side: 'right', lengthCm: 400 });
  });
});

describe('a rectangular room', () => {
  const room = createPlan([RECTANGLE]);

  it.each([510, 382.27])('measures exactly %d and stays closed and rectangular', (lengthCm) => {
    const plan = getEditedPlan(typeLength(room, [200, 1], lengthCm));
    expect(getClearLengths(plan, getRoomAt(room, 50, 50).id)).toEqual([300, 300, lengthCm, lengthCm]);
  });

  it.each([
    ['start', -100, 410],
    ['end', 0, 510],
    ['both', -50, 460],
  ] as const)('moves the %s end', (movingEnd, leftX, rightX) => {
    const plan = getEditedPlan(typeLength(room, [200, 1], 500, movingEnd));
    expect(getCorners(plan)).toEqual([
      [leftX, 0],
      [leftX, 310],
      [rightX, 0],
      [rightX, 310],
    ]);
  });

  it('stays rectangular when it is turned on the plan', () => {
    const turn = ([x, y]: readonly number[]): [number, number] => {
      const point = rotatePoint({ x, y }, { x: 0, y: 0 }, 30);
      return [point.x, point.y];
    };
    const plan = getEditedPlan(typeLength(createPlan([RECTANGLE.map(turn)]), turn([200, 1]), 500));
    expect(getFloorAreas(plan)).toEqual([500 * 300]);
  });

  it('is unchanged by its current length', () => {
    expect(isChangeSetEmpty(assertApplied(typeLength(room, [200, 1], 400)).changes)).toBe(true);
  });

  it('stays rectangular when the moving side is several segments', () => {
    const splitRoom = getEditedPlan(splitWall(room, getSideAt(room, 409, 100)));
    const plan = getEditedPlan(typeLength(splitRoom, [200, 1], 500));
    expect(getCorners(plan).slice(2)).toEqual([
      [510, 0],
      [510, 155],
      [510, 310],
    ]);
  });

  it('leaves a window where it is', () => {
    const plan = getEditedPlan(typeLength(addWindowAt(room, 200, 0), [200, 1], 500, 'start'));
    expect(getOpeningEnds(plan, 'window')).toEqual([
      [150, 0],
      [250, 0],
    ]);
  });

  it('refuses a length that would put a wall through a room inside it', () => {
    const plan = createPlan([
      RECTANGLE,
      [
        [250, 100],
        [350, 100],
        [350, 200],
        [250, 200],
        [250, 100],
      ],
    ]);
    expect(typeLength(plan, [200, 1], 300)).toEqual({ status: 'refused', reason: 'rooms_overlap' });
  });

  it('refuses a length that would cut a window in the opposite wall', () => {
    expect(typeLength(addWindowAt(room, 340, 310), [200, 1], 300)).toEqual({
      status: 'refused',
      reason: 'opening_blocks_edit',
    });
  });

  it.each([
    [9, 'wall_too_short'],
    [Number.NaN, 'wall_too_short'],
    [4995, 'wall_too_long'],
  ])('refuses %d cm as %s', (lengthCm, reason) => {
    expect(typeLength(room, [200, 1], lengthCm)).toEqual({ status: 'refused', reason });
  });
});

describe.each([
  ['L', L_ROOM],
  ['U', U_ROOM],
  ['T', T_ROOM],
])('a room shaped like %s', (_name, path) => {
  const room = createPlan([path]);
  const [{ sides }] = getPlanGeometry(room).rooms.values();

  it.each(['start', 'end'] as const)('takes a length on any wall by its %s and stays square', (movingEnd) => {
    for (const { wallId, side } of sides) {
      const lengthCm = getFace(room, { wallId, side }).clearLengthCm - 37;
      const plan = getEditedPlan(setWallLength(room, { wallId, side, lengthCm, movingEnd }));
      expect(getFace(plan, { wallId, side }).clearLengthCm).toBe(lengthCm);
      expect([isEveryWallAxisAligned(plan), getFloorAreas(plan).length]).toEqual([true, 1]);
    }
  });
});

it('takes the difference from the unlocked wall of an L', () => {
  const locked = getEditedPlan(typeLength(createPlan([L_ROOM]), [450, 201], 280));
  const plan = getEditedPlan(typeLength(locked, [300, 509], 700, 'start'));
  expect([getClearLengthAt(plan, 100, 1), getClearLengthAt(plan, 550, 201)]).toEqual([420, 280]);
});

describe('a room beside another', () => {
  const rooms = createPlan([RECTANGLE, RIGHT_ROOM]);

  it('slides the partition along the outer walls', () => {
    expect(getFloorAreas(getEditedPlan(typeLength(rooms, [200, 1], 450)))).toEqual([250 * 300, 450 * 300]);
  });

  it('pushes the other room when its width is locked', () => {
    const locked = getEditedPlan(typeLength(rooms, [600, 1], 320));
    expect(getFloorAreas(getEditedPlan(typeLength(locked, [200, 1], 450)))).toEqual([320 * 300, 450 * 300]);
  });

  it('pushes the other room rather than crush it', () => {
    expect(getFloorAreas(getEditedPlan(typeLength(rooms, [200, 1], 800)))).toEqual([300 * 300, 800 * 300]);
  });

  it('pushes the other room rather than cut its window', () => {
    const plan = getEditedPlan(typeLength(addWindowAt(rooms, 480, 0), [200, 1], 450));
    expect(getFloorAreas(plan)).toEqual([300 * 300, 450 * 300]);
  });

  it('moves a whole run with its T-junction', () => {
    const plan = getEditedPlan(typeLength(rooms, [1, 150], 350, 'start'));
    expect(getFloorAreas(plan)).toEqual([300 * 350, 400 * 350]);
  });

  it('slides the partition past one on the other side of a wall', () => {
    const hall: Path[] = [
      [
        [0, 310],
        [0, 500],
        [720, 500],
        [720, 310],
      ],
      [
        [450, 310],
        [450, 500],
      ],
    ];
    const plan = getEditedPlan(typeLength(createPlan([RECTANGLE, RIGHT_ROOM, ...hall]), [200, 1], 500));
    expect(getFloorAreas(plan)).toEqual([260 * 180, 200 * 300, 440 * 180, 500 * 300]);
  });

  it('prefers to move the end that leaves the other room alone', () => {
    expect(getDefaultMovingEnd(rooms, getSideAt(rooms, 200, 1))).toBe('start');
  });
});

it('prefers to move a free end', () => {
  const plan = createPlan([
    [
      [0, 0],
      [400, 0],
      [400, 300],
    ],
  ]);
  expect(getDefaultMovingEnd(plan, getSideAt(plan, 200, 1))).toBe('start');
});
