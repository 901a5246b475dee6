import { addSolidBlock } from '@/domain/edits';
import type { Plan } from '@/types/plan';

import { addTestDoor, createRoomPlan, createTestPlan, ROOM_LINES } from '../testing/plans';
import { TestEditor } from '../testing/TestEditor';
import type { ToolContext } from '../types';

const plan = addTestDoor(createRoomPlan());
const floor = { type: 'room', roomId: Object.keys(plan.rooms)[0] };
const door = { type: 'opening', openingId: 'door' };
const label = { type: 'wallFace', wallId: 'top', side: 'right' } as const;

function tapAt(x: number, y: number, context: Partial<ToolContext> = {}) {
  return new TestEditor({ plan, ...context }).tap(x, y).effects[0];
}

describe('a plain tap', () => {
  it.each([
    ['the floor', 250, 180, floor],
    ['nothing outside the plan', 600, 600, null],
    [
      'the inner side of a wall from a thumb’s distance',
      300,
      34,
      { type: 'wall', wallId: 'top', side: 'right' },
    ],
    ['the outer side of a wall from outside', 300, -30, { type: 'wall', wallId: 'top', side: 'left' }],
    [
      'the room’s side of an outer wall that it lands on',
      300,
      -4,
      { type: 'wall', wallId: 'top', side: 'right' },
    ],
    ['a corner', 392, 8, { type: 'corner', point: { x: 400, y: 0 } }],
    ['the nearer wall beside a corner', 360, 26, { type: 'wall', wallId: 'top', side: 'right' }],
    ['a door in its wall', 140, 0, door],
    ['a door by its swing', 120, 55, door],
  ])('selects %s', (_name, x, y, selection) => {
    expect(tapAt(x, y)).toEqual({ type: 'select', selection });
  });

  it('selects the middle of a short wall, not its corners', () => {
    const shortWallPlan = createTestPlan({ short: [0, 0, 50, 0] });
    expect(tapAt(25, 0, { plan: shortWallPlan })).toMatchObject({ selection: { type: 'wall' } });
  });

  it('selects a wall that a door swings against', () => {
    const cornerDoorPlan = addTestDoor(createRoomPlan(), { offsetCm: 5 });
    expect(tapAt(8, 60, { plan: cornerDoorPlan })).toMatchObject({ selection: { wallId: 'left' } });
  });

  it('selects a column as a whole', () => {
    const result = addSolidBlock(plan, { center: { x: 250, y: 170 }, widthCm: 40, depthCm: 40 });
    const { plan: columnPlan, roomId } = result as { plan: Plan; roomId: string };
    expect(tapAt(232, 170, { plan: columnPlan })).toEqual({
      type: 'select',
      selection: { type: 'room', roomId },
    });
  });
});

describe('an ambiguous tap', () => {
  const closeWallsPlan = createTestPlan({ ...ROOM_LINES, inner: [100, 260, 300, 260] });

  it('lists both walls that it falls between, then the floor', () => {
    expect(tapAt(200, 279, { plan: closeWallsPlan })).toMatchObject({
      type: 'ambiguousTap',
      candidates: [{ wallId: 'inner' }, { wallId: 'bottom' }, { type: 'room' }],
    });
  });

  it('lists both doors whose swings overlap', () => {
    const firstDoorPlan = addTestDoor(createRoomPlan(), { offsetCm: 20 });
    const twoDoorPlan = addTestDoor(firstDoorPlan, {
      id: 'other',
      wallId: 'left',
      offsetCm: 200,
      hingeSide: 'end',
    });
    expect(tapAt(55, 55, { plan: twoDoorPlan })).toMatchObject({
      type: 'ambiguousTap',
      candidates: [{ type: 'opening' }, { type: 'opening' }, { type: 'room' }],
    });
  });

  it('does not arise from a tap on one of two close walls', () => {
    expect(tapAt(200, 260, { plan: closeWallsPlan })).toMatchObject({
      type: 'select',
      selection: { wallId: 'inner' },
    });
  });
});

describe('a length label', () => {
  it('wins over the floor under it', () => {
    expect(tapAt(250, 60, { findLabelAt: () => label })).toEqual({ type: 'lengthPress', target: label });
  });

  it('loses to a wall under the finger', () => {
    expect(tapAt(300, 0, { findLabelAt: () => label })).toMatchObject({ selection: { wallId: 'top' } });
  });

  it('is not tappable in a read-only plan', () => {
    expect(tapAt(250, 60, { findLabelAt: () => label, isReadOnly: true })).toEqual({
      type: 'select',
      selection: floor,
    });
  });
});
