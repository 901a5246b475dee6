import { deleteOpening, flipOpeningHinge, flipOpeningSwing, setOpeningStyle, updateOpening } from '..';
import { addWindowAt, createPlan, getEditedPlan, getOpeningEnds, RECTANGLE } from '../testing/planFixtures';

const room = createPlan([RECTANGLE]);
const withWindow = addWindowAt(room, 205, 0);
const openingId = 'window';

it.each([
  [205, [135, 275]],
  [100, [50, 190]],
  [300, [210, 350]],
])('widens a window at %d away from its nearer corner, to %j', (x, expectedSpan) => {
  const plan = getEditedPlan(updateOpening(addWindowAt(room, x, 0), { openingId, widthCm: 140 }));
  expect(getOpeningEnds(plan, openingId).map(([edgeX]) => edgeX)).toEqual(expectedSpan);
});

it('fills the wall from face to face', () => {
  const plan = getEditedPlan(updateOpening(addWindowAt(room, 100, 0), { openingId, widthCm: 400 }));
  expect(getOpeningEnds(plan, openingId)).toEqual([
    [5, 0],
    [405, 0],
  ]);
});

it.each([{ widthCm: 401 }, { widthCm: 9 }, { heightCm: 161 }, { sillCm: 131 }, { sillCm: -1 }])(
  'refuses %j',
  (size) => {
    expect(updateOpening(withWindow, { openingId, ...size })).toEqual({
      status: 'refused',
      reason: 'opening_does_not_fit',
    });
  },
);

it('refuses a width that would overlap a neighbour', () => {
  const plan = addWindowAt(addWindowAt(room, 60, 0), 170, 0, { id: 'neighbor' });
  expect(updateOpening(plan, { openingId, widthCm: 130 })).toEqual({
    status: 'refused',
    reason: 'opening_overlaps',
  });
});

it('flips the hinge and not the swing', () => {
  expect(getEditedPlan(flipOpeningHinge(withWindow, { openingId })).openings.window).toEqual({
    ...withWindow.openings.window,
    hingeSide: 'end',
  });
});

it('flips the swing and not the hinge', () => {
  expect(getEditedPlan(flipOpeningSwing(withWindow, { openingId })).openings.window).toEqual({
    ...withWindow.openings.window,
    swingDirection: 'left',
  });
});

it('deletes an opening', () => {
  expect(getEditedPlan(deleteOpening(withWindow, { openingId })).openings).toEqual({});
});

describe('a new style', () => {
  it.each([
    [100, 140],
    [113, 113],
  ])('changes a width of %d to %d', (widthCm, expectedWidthCm) => {
    const plan = getEditedPlan(
      setOpeningStyle(addWindowAt(room, 205, 0, { widthCm }), {
        openingId,
        style: 'double',
        units: 'metric',
      }),
    );
    expect(plan.openings.window).toMatchObject({ style: 'double', widthCm: expectedWidthCm });
  });

  it('brings a full-height window down to the floor', () => {
    const plan = getEditedPlan(
      setOpeningStyle(withWindow, { openingId, style: 'fullHeight', units: 'metric' }),
    );
    expect(plan.openings.window).toMatchObject({ sillCm: 0, heightCm: 220 });
  });

  it('is ignored when it belongs to the other type', () => {
    expect(getEditedPlan(setOpeningStyle(withWindow, { openingId, style: 'doorway', units: 'metric' }))).toBe(
      withWindow,
    );
  });
});
