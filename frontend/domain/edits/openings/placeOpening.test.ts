import type { OpeningType, Plan, Units } from '@/types/plan';

import {
  addOpening,
  draftAddOpening,
  draftMoveOpening,
  draftResizeOpening,
  duplicateOpening,
  getCommonOpeningSizes,
  OPENING_STYLES,
  reverseWall,
  setWallHeight,
} from '..';
import {
  addWindowAt,
  applyDraft,
  assertApplied,
  createPlan,
  getEditedPlan,
  getOpeningEnds,
  getSideAt,
  RECTANGLE,
} from '../testing/planFixtures';

const room = createPlan([RECTANGLE]);
const withWindow = addWindowAt(room, 200, 0);

function draftDoor(plan: Plan, centerOffsetCm: number, units: Units = 'metric', type: OpeningType = 'door') {
  return draftAddOpening(plan, { ...getSideAt(plan, 20, 1), centerOffsetCm, type, style: 'single', units });
}

describe('adding', () => {
  it.each([
    ['metric', 82, 204],
    ['imperial', 81.28, 203.2],
  ] as const)('uses the %s default size', (units, widthCm, heightCm) => {
    expect(draftDoor(room, 200, units).changes.openings).toMatchObject([{ widthCm, heightCm, sillCm: 0 }]);
  });

  it('opens a door to the tapped side, hinged toward the nearer corner', () => {
    expect(draftDoor(room, 300).changes.openings).toMatchObject([
      { swingDirection: 'right', hingeSide: 'end' },
    ]);
  });

  it('keeps clear of the face of a corner', () => {
    expect(draftDoor(room, 0).changes.openings[0].offsetCm).toBe(5);
  });

  it('goes beside an opening that is in the way', () => {
    expect(draftDoor(withWindow, 220).changes.openings[0].offsetCm).toBe(250);
  });

  it('takes a narrower common width on a short wall', () => {
    expect(
      draftDoor(
        createPlan([
          [
            [0, 0],
            [75, 0],
          ],
        ]),
        40,
      ).changes.openings[0].widthCm,
    ).toBe(72);
  });

  it('lowers a window into a low wall', () => {
    const { openings } = draftDoor(
      createPlan([RECTANGLE], { heightCm: 150 }),
      200,
      'metric',
      'window',
    ).changes;
    expect(openings).toMatchObject([{ sillCm: 30, heightCm: 120 }]);
  });

  it.each([
    [
      'a wall that is too short',
      createPlan([
        [
          [0, 0],
          [50, 0],
        ],
      ]),
      'opening_does_not_fit',
    ],
    ['a divider', createPlan([RECTANGLE], { kind: 'divider' }), 'opening_does_not_fit'],
    ['a full wall', addWindowAt(room, 205, 0, { widthCm: 350 }), 'opening_overlaps'],
  ])('adds nothing to %s and says why', (_name, plan, reason) => {
    const { changes, limitReason } = draftDoor(plan, 25);
    expect([changes.openings, limitReason]).toEqual([[], reason]);
  });

  describe.each(['door', 'window'] as const)('a %s', (type) => {
    it.each(OPENING_STYLES[type])(
      'in the style %s gets one of its common widths, in the middle of the wall',
      (style) => {
        const { plan, openingId } = assertApplied(
          addOpening(room, { ...getSideAt(room, 200, 1), type, style, units: 'imperial' }),
        );
        const { widthCm, offsetCm } = plan.openings[openingId];
        expect(getCommonOpeningSizes(type, style, 'imperial').widthsCm).toContain(widthCm);
        expect(offsetCm + widthCm / 2).toBeCloseTo(205);
      },
    );
  });
});

describe('moving', () => {
  const moveWindow = (plan: Plan, x: number, y: number, centerOffsetCm: number) =>
    applyDraft(
      plan,
      draftMoveOpening(plan, { openingId: 'window', wallId: getSideAt(plan, x, y).wallId, centerOffsetCm }),
    );

  it('stops at the corner', () => {
    expect(getOpeningEnds(moveWindow(withWindow, 200, 0, 900), 'window')).toEqual([
      [305, 0],
      [405, 0],
    ]);
  });

  it('goes onto another wall', () => {
    expect(getOpeningEnds(moveWindow(withWindow, 410, 150, 100), 'window')).toEqual([
      [410, 50],
      [410, 150],
    ]);
  });

  it('keeps opening into the same room on a wall that points the other way', () => {
    const reversed = getEditedPlan(reverseWall(withWindow, getSideAt(room, 410, 150)));
    expect(moveWindow(reversed, 410, 150, 100).openings.window.swingDirection).toBe('left');
  });

  it('stays when the other wall is too low for it', () => {
    const plan = getEditedPlan(setWallHeight(withWindow, { ...getSideAt(room, 410, 150), heightCm: 100 }));
    expect(moveWindow(plan, 410, 150, 100)).toBe(plan);
  });
});

describe('resizing', () => {
  it.each([
    ['start', 120, [120, 250], undefined],
    ['end', 300, [150, 300], undefined],
    ['end', 0, [150, 160], undefined],
    ['start', -50, [5, 250], 'opening_does_not_fit'],
    ['end', 400, [150, 340], 'opening_overlaps'],
  ] as const)('the %s edge to %d spans %j', (end, edgeOffsetCm, expectedSpan, expectedReason) => {
    const plan = addWindowAt(withWindow, 370, 0, { id: 'neighbor', widthCm: 60 });
    const draft = draftResizeOpening(plan, { openingId: 'window', end, edgeOffsetCm });
    expect(getOpeningEnds(applyDraft(plan, draft), 'window').map(([x]) => x)).toEqual(expectedSpan);
    expect(draft.limitReason).toBe(expectedReason);
  });
});

describe('duplicating', () => {
  it.each([
    [200, 270],
    [340, 170],
  ])('puts the copy of a window at %d on the side with space, at %d', (x, expectedOffsetCm) => {
    const { plan, openingId } = assertApplied(
      duplicateOpening(addWindowAt(room, x, 0), { openingId: 'window' }),
    );
    expect(plan.openings[openingId]).toEqual({
      ...plan.openings.window,
      id: openingId,
      offsetCm: expectedOffsetCm,
    });
  });

  it('is refused on a full wall', () => {
    expect(duplicateOpening(addWindowAt(room, 205, 0, { widthCm: 250 }), { openingId: 'window' })).toEqual({
      status: 'refused',
      reason: 'opening_overlaps',
    });
  });
});
