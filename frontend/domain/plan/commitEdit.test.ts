import { LIMITS } from '@/types/limits.generated';

import {
  commitEdit,
  createChangeSet,
  createOpening,
  createPlanFromWalls,
  EMPTY_PLAN,
  findJunctionAt,
  keepOpeningPosition,
} from '.';
import { MAX_JUNCTION_WALL_COUNT } from './repair/WallGraph';
import {
  commitChanges,
  createRectangle,
  createWallBetween,
  drawWalls,
  getOpeningXRange,
} from './testing/fixtures';

const wall = createWallBetween([0, 0], [500, 0]);
const opening = createOpening({ wallId: wall.id, type: 'window', offsetCm: 300, widthCm: 100 });
const plan = commitChanges(EMPTY_PLAN, { walls: [wall], openings: [opening] });

function commit(changes, basePlan = plan) {
  return commitEdit(basePlan, { changes: createChangeSet(changes) });
}

describe('result', () => {
  it('returns the same plan and no change for a draft that changes nothing', () => {
    const result = commit({ walls: [{ ...wall }] });
    expect(result.plan).toBe(plan);
    expect(result.changes).toEqual(createChangeSet());
  });

  it('keeps the object identity of untouched entities', () => {
    const result = commit({ walls: [createWallBetween([500, 0], [500, 300])] });
    expect(result.plan.walls[wall.id]).toBe(wall);
    expect(result.plan.openings).toBe(plan.openings);
  });

  it('lists as automatic what only repair changed', () => {
    const partition = createWallBetween([200, 0], [200, 300]);
    const { plan: editedPlan, automaticIds } = commit({ walls: [partition] });
    const segmentId = editedPlan.openings[opening.id].wallId;
    expect([...automaticIds].sort()).toEqual([wall.id, segmentId, opening.id].sort());
  });

  it("passes on the draft's limit reason", () => {
    const result = commitEdit(plan, { changes: createChangeSet(), limitReason: 'wall_too_short' });
    expect(result).toMatchObject({ status: 'applied', limitReason: 'wall_too_short' });
  });
});

describe('openings', () => {
  it('keeps a window in position when its wall is split', () => {
    const editedPlan = drawWalls([createWallBetween([200, 0], [200, 300])], plan);
    expect(getOpeningXRange(editedPlan, opening)).toEqual([300, 400]);
  });

  it("keeps a window in position when a merge extends its wall's start", () => {
    const editedPlan = drawWalls([createWallBetween([100, 0], [-200, 0])], plan);
    expect(editedPlan.openings[opening.id]).toEqual({ ...opening, offsetCm: 500 });
  });

  it("keeps a window in position when its wall's start is dragged", () => {
    const dragged = { ...wall, x1: 120 };
    const editedPlan = commitChanges(plan, {
      walls: [dragged],
      openings: [keepOpeningPosition(opening, wall, dragged)],
    });
    expect(getOpeningXRange(editedPlan, opening)).toEqual([300, 400]);
  });

  it('keeps the position, hinge and swing of a door whose wall merges into an opposite one', () => {
    const other = createWallBetween([250, 200], [0, 200]);
    const door = createOpening({
      wallId: other.id,
      offsetCm: 50,
      hingeSide: 'start',
      swingDirection: 'left',
    });
    const withDoor = commitChanges(plan, { walls: [other], openings: [door] });
    const merged = commitChanges(withDoor, { walls: [{ ...other, y1: 0, y2: 0 }] });
    expect(merged.openings[door.id]).toMatchObject({
      wallId: wall.id,
      offsetCm: 120,
      hingeSide: 'end',
      swingDirection: 'right',
    });
  });

  it('deletes the openings of a deleted wall', () => {
    expect(commit({ deletedIds: [wall.id] }).changes.deletedIds).toEqual([wall.id, opening.id]);
  });

  it('keeps an opening that the draft moves off a deleted wall', () => {
    const other = createWallBetween([0, 200], [500, 200]);
    const result = commit({
      walls: [other],
      openings: [{ ...opening, wallId: other.id }],
      deletedIds: [wall.id],
    });
    expect(result.plan.openings[opening.id].wallId).toBe(other.id);
  });

  it.each([
    ['cuts it', createWallBetween([350, 0], [350, 300])],
    ['ends before it', { ...wall, x2: 380 }],
    ['is lower than it', { ...wall, heightCm: 150 }],
    ['becomes a divider under it', { ...wall, kind: 'divider' }],
  ])('refuses a wall that %s', (_, editedWall) => {
    expect(commit({ walls: [editedWall] })).toEqual({ status: 'refused', reason: 'opening_blocks_edit' });
  });

  it('refuses an opening past the end of its wall', () => {
    expect(commit({ openings: [{ ...opening, offsetCm: 450 }] }).reason).toBe('opening_does_not_fit');
  });

  it('refuses an opening that overlaps another', () => {
    expect(commit({ openings: [createOpening({ wallId: wall.id, offsetCm: 250 })] }).reason).toBe(
      'opening_overlaps',
    );
  });

  it('accepts an opening that touches another', () => {
    expect(commit({ openings: [createOpening({ wallId: wall.id, offsetCm: 400 })] }).status).toBe('applied');
  });
});

describe('limits', () => {
  it('refuses an over-long wall', () => {
    expect(commit({ walls: [{ ...wall, x2: LIMITS.maxWallLengthCm + 1 }] }).reason).toBe('wall_too_long');
  });

  it.each([LIMITS.maxCoordinateCm + 1, NaN])('refuses the coordinate %d', (y) => {
    expect(commit({ walls: [createWallBetween([0, y], [100, y])] }).reason).toBe('outside_plan_bounds');
  });

  it('refuses a wall whose splits would pass the wall limit', () => {
    const roomCount = LIMITS.maxWallCount / 4 - 1;
    const rooms = Array.from({ length: roomCount }, (_, index) =>
      createRectangle([index * 200, 0], [index * 200 + 100, 100]),
    );
    const crossing = createWallBetween([-50, 50], [150, 50]);
    expect(commit({ walls: [crossing] }, createPlanFromWalls(rooms.flat())).reason).toBe('too_many_walls');
  });
});

describe('walls that cross at one point', () => {
  const createDiameter = (angleRad: number) => {
    const [x, y] = [2000 * Math.cos(angleRad), 2000 * Math.sin(angleRad)];
    return createWallBetween([-x, -y], [x, y]);
  };
  const createStar = (count: number) =>
    createPlanFromWalls(
      Array.from({ length: count }, (_, index) => createDiameter((Math.PI * index) / count)),
    );

  it('are kept only up to the junction limit', () => {
    expect(findJunctionAt(createStar(200), { x: 0, y: 0 })?.wallEnds).toHaveLength(MAX_JUNCTION_WALL_COUNT);
  });

  it('refuse a wall past that limit', () => {
    const result = commit({ walls: [createDiameter(0.09)] }, createStar(MAX_JUNCTION_WALL_COUNT / 2));
    expect(result).toEqual({ status: 'refused', reason: 'walls_cannot_join' });
  });
});
