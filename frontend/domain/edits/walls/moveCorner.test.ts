import type { Plan } from '@/types/plan';

import { draftMoveCorner } from '..';
import {
  addWindowAt,
  applyDraft,
  countWalls,
  createPlan,
  getCorners,
  getFloorAreas,
  getOpeningEnds,
  RECTANGLE,
  RIGHT_ROOM,
} from '../testing/planFixtures';

const room = createPlan([RECTANGLE]);

function draftDrag(plan: Plan, [fromX, fromY]: number[], [x, y]: number[], keepSquare = true) {
  return draftMoveCorner(plan, { from: { x: fromX, y: fromY }, to: { x, y }, keepSquare });
}

it('keeps a square corner square', () => {
  expect(getCorners(applyDraft(room, draftDrag(room, [410, 310], [500, 400])))).toEqual([
    [0, 0],
    [0, 400],
    [500, 0],
    [500, 400],
  ]);
});

it('moves only the corner when snapping is off', () => {
  expect(getCorners(applyDraft(room, draftDrag(room, [410, 310], [500, 400], false)))).toEqual([
    [0, 0],
    [0, 310],
    [410, 0],
    [500, 400],
  ]);
});

it('slides a T-junction along its run', () => {
  const rooms = createPlan([RECTANGLE, RIGHT_ROOM]);
  expect(getFloorAreas(applyDraft(rooms, draftDrag(rooms, [410, 0], [460, 0])))).toEqual([
    250 * 300,
    450 * 300,
  ]);
});

it('makes one corner of two adjacent ones and discards the wall between them', () => {
  const plan = applyDraft(room, draftDrag(room, [410, 310], [410, 0]));
  expect([getCorners(plan), countWalls(plan)]).toEqual([
    [
      [0, 0],
      [0, 310],
      [410, 0],
    ],
    3,
  ]);
});

it('closes a room when a free end is dropped on the other', () => {
  const outline = createPlan([
    [
      [0, 0],
      [410, 0],
      [410, 310],
      [0, 310],
      [0, 100],
    ],
  ]);
  expect(getFloorAreas(applyDraft(outline, draftDrag(outline, [0, 100], [0, 0])))).toEqual([400 * 300]);
});

it.each([-120, 150])('leaves a window in position when the start of its wall moves to %d', (x) => {
  const plan = addWindowAt(
    createPlan([
      [
        [0, 0],
        [500, 0],
      ],
    ]),
    350,
    0,
  );
  expect(getOpeningEnds(applyDraft(plan, draftDrag(plan, [0, 0], [x, 0])), 'window')).toEqual([
    [300, 0],
    [400, 0],
  ]);
});

it('stops a free end at a window and says why', () => {
  const plan = addWindowAt(
    createPlan([
      [
        [0, 0],
        [500, 0],
      ],
    ]),
    350,
    0,
  );
  const draft = draftDrag(plan, [0, 0], [450, 0]);
  expect([draft.limitReason, getCorners(applyDraft(plan, draft))[0]]).toEqual([
    'opening_blocks_edit',
    [300, 0],
  ]);
});

it('follows the finger on one axis when a window blocks the other', () => {
  const plan = addWindowAt(room, 200, 0);
  const draft = draftDrag(plan, [410, 310], [100, 500]);
  expect([draft.limitReason, getCorners(applyDraft(plan, draft))[3]]).toEqual([
    'opening_blocks_edit',
    [255, 500],
  ]);
});

it('changes nothing when there is no corner to move', () => {
  expect(applyDraft(room, draftDrag(room, [200, 150], [300, 150]))).toBe(room);
});
