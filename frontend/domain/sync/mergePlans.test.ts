import { commitDraft, draftMoveWall, reverseWall, splitWall, unsplitWall } from '@/domain/edits';
import { createOpening, createWall, getOpeningSpan, getRoomAreas } from '@/domain/plan';
import type { Plan } from '@/types/plan';

import { mergePlans } from './mergePlans';
import { BLUE, createRoomPlan, editPlan, editWall, RED, storeEdit } from './testing/fixtures';

const ancestor = createRoomPlan();
const [roomId] = Object.keys(ancestor.rooms);
const partition = createWall({ id: 'partition', x1: 200, y1: 0, x2: 200, y2: 400 });

function getSpan(plan: Plan, openingId: string) {
  return getOpeningSpan(plan.walls[plan.openings[openingId].wallId], plan.openings[openingId]);
}

function addWindow(plan: Plan, wallId: string, offsetCm: number, timeMs: number): Plan {
  return editPlan(
    plan,
    { openings: [createOpening({ id: 'window', type: 'window', wallId, offsetCm })] },
    timeMs,
  );
}

describe.each([
  [
    'local',
    (first: Plan, second: Plan, base = ancestor) =>
      mergePlans({ ancestor: base, local: first, remote: second }),
  ],
  [
    'remote',
    (first: Plan, second: Plan, base = ancestor) =>
      mergePlans({ ancestor: base, local: second, remote: first }),
  ],
])('mergePlans with the first plan as the %s one', (_side, merge) => {
  it('keeps changes to different entities', () => {
    const merged = merge(
      editWall(ancestor, 'top', { colorLeft: RED }, 10),
      editWall(ancestor, 'left', { colorLeft: BLUE }, 20),
    );
    expect([merged.walls.top.colorLeft, merged.walls.left.colorLeft]).toEqual([RED, BLUE]);
  });

  it('takes the whole entity with the later updatedAt', () => {
    const later = editWall(ancestor, 'top', { colorLeft: RED }, 20);
    expect(merge(later, editWall(ancestor, 'top', { heightCm: 300 }, 10)).walls.top).toEqual(later.walls.top);
  });

  it('lets a deletion beat a later change', () => {
    const merged = merge(
      editPlan(ancestor, { deletedIds: ['left'] }, 10),
      editWall(ancestor, 'left', { colorLeft: RED }, 20),
    );
    expect(merged.walls.left).toBeUndefined();
  });

  it('lets a manual change beat a later automatic one', () => {
    const named = editPlan(ancestor, { rooms: [{ ...ancestor.rooms[roomId], label: 'Kitchen' }] }, 10);
    const merged = merge(named, editPlan(ancestor, { walls: [partition] }, 20));
    expect(merged.rooms[roomId].label).toBe('Kitchen');
    expect(getRoomAreas(merged)).toHaveLength(2);
  });

  it('keeps the colour of a wall that the other side split', () => {
    const merged = merge(
      editWall(ancestor, 'bottom', { colorLeft: RED }, 10),
      editPlan(ancestor, { walls: [partition] }, 20),
    );
    const bottomWalls = Object.values(merged.walls).filter((wall) => wall.y1 === 400 && wall.y2 === 400);
    expect(bottomWalls.map((wall) => wall.colorLeft)).toEqual([RED, RED]);
  });

  it('deletes the whole of a wall that the other side split', () => {
    const merged = merge(
      editPlan(ancestor, { deletedIds: ['bottom'] }, 10),
      editPlan(ancestor, { walls: [partition] }, 20),
    );
    expect(Object.values(merged.walls).filter((wall) => wall.y1 === 400 && wall.y2 === 400)).toEqual([]);
  });

  it('moves the whole of a wall that the other side split, with its door', () => {
    const moved = storeEdit(
      ancestor,
      commitDraft(ancestor, draftMoveWall(ancestor, { wallId: 'top', distanceCm: -100 })),
      10,
    ).plan;
    const merged = merge(moved, editPlan(ancestor, { walls: [partition] }, 20));
    expect(Object.values(merged.walls).filter((wall) => wall.y1 === 0 && wall.y2 === 0)).toEqual([]);
    expect(getSpan(merged, 'door')).toEqual(getSpan(moved, 'door'));
  });

  it('moves a new opening to the segment at its position after a split', () => {
    const withWindow = addWindow(ancestor, 'bottom', 450, 10);
    const split = storeEdit(ancestor, splitWall(ancestor, { wallId: 'bottom', side: 'right' }), 20).plan;
    const merged = merge(withWindow, split);
    expect(merged.openings.window.wallId).not.toBe('bottom');
    expect(getSpan(merged, 'window')).toEqual(getSpan(withWindow, 'window'));
  });

  it('moves a new opening to the surviving wall after two segments were joined', () => {
    const split = storeEdit(ancestor, splitWall(ancestor, { wallId: 'bottom', side: 'right' }), 5).plan;
    const segmentId = Object.keys(split.walls).filter((id) => !(id in ancestor.walls))[0];
    const withWindow = addWindow(split, segmentId, 100, 10);
    const merged = merge(
      withWindow,
      storeEdit(split, unsplitWall(split, { wallId: 'bottom' }), 20).plan,
      split,
    );
    expect(merged.openings.window.wallId).toBe('bottom');
    expect(getSpan(merged, 'window')).toEqual(getSpan(withWindow, 'window'));
  });

  it('keeps the position of a new opening on a reversed wall', () => {
    const withWindow = addWindow(ancestor, 'left', 50, 10);
    const merged = merge(withWindow, storeEdit(ancestor, reverseWall(ancestor, { wallId: 'left' }), 20).plan);
    const { start, end } = getSpan(withWindow, 'window');
    expect(getSpan(merged, 'window')).toEqual({ start: end, end: start });
  });

  it('keeps a new opening on its own wall when the wall at its position is full', () => {
    const base = editPlan(
      ancestor,
      { walls: [createWall({ id: 'free', x1: 0, y1: 900, x2: 500, y2: 900 })] },
      5,
    );
    const walls = [
      { ...base.walls.free, x2: 200 },
      createWall({ id: 'short', x1: 300, y1: 900, x2: 420, y2: 900 }),
    ];
    const openings = [createOpening({ wallId: 'short', type: 'window', offsetCm: 0 })];
    const merged = merge(addWindow(base, 'free', 300, 10), editPlan(base, { walls, openings }, 20), base);
    expect(merged.openings.window).toMatchObject({ wallId: 'free', offsetCm: 80, widthCm: 120 });
  });

  it('deletes a new opening with its deleted wall', () => {
    const merged = merge(
      addWindow(ancestor, 'left', 100, 20),
      editPlan(ancestor, { deletedIds: ['left'] }, 10),
    );
    expect(merged.openings.window).toBeUndefined();
  });

  it('joins walls that the two sides drew across each other', () => {
    const crossing = createWall({ x1: 0, y1: 200, x2: 600, y2: 200 });
    const merged = merge(
      editPlan(ancestor, { walls: [partition] }, 10),
      editPlan(ancestor, { walls: [crossing] }, 20),
    );
    expect(getRoomAreas(merged)).toHaveLength(4);
  });
});
