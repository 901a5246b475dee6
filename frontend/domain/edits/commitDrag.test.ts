import { addRectangularRoom, addWall, commitDraft, draftMoveWall, moveWall, setWallThickness } from '.';
import {
  addWindowAt,
  assertApplied,
  createPlan,
  getEditedPlan,
  getWallAt,
  isEveryWallAxisAligned,
} from './testing/planFixtures';

describe('a wall dragged to within 10 cm of a corner that is out of line with its own', () => {
  // prettier-ignore
  const plan = createPlan([[[0, 0], [100, 0], [100, 200]], [[500, 9], [300, 9], [300, -150]]]);
  const move = { wallId: getWallAt(plan, 100, 100).id, distanceCm: 203 };

  it('cannot be joined without tilting a wall', () => {
    expect(commitDraft(plan, draftMoveWall(plan, move))).toEqual({
      status: 'refused',
      reason: 'wall_would_tilt',
    });
  });

  it('stops short and says why', () => {
    const edit = assertApplied(moveWall(plan, move));
    expect(edit.limitReason).toBe('wall_would_tilt');
    expect(isEveryWallAxisAligned(edit.plan)).toBe(true);
    expect(edit.plan.walls[move.wallId].x1).toBeGreaterThan(280);
  });
});

describe('a slanted wall whose mitre would reach a window', () => {
  // prettier-ignore
  const walls = createPlan([[[0, 0], [400, 0]], [[300, 0], [200, 30]]], { thicknessCm: 30 });
  const plan = addWindowAt(walls, 100, 0);
  const move = { wallId: getWallAt(plan, 200, 30).id, distanceCm: -145 };

  it('cannot be joined there', () => {
    expect(commitDraft(plan, draftMoveWall(plan, move)).status).toBe('refused');
  });

  it('moves as far as it can', () => {
    const edit = assertApplied(moveWall(plan, move));
    expect(edit.limitReason).toBe('opening_blocks_edit');
    expect(edit.changes.walls).not.toEqual([]);
  });
});

it('stops a room short of two walls that are 1 cm out of line', () => {
  // prettier-ignore
  const plan = createPlan([[[0, 250], [150, 250]], [[200, 249], [500, 249]]]);
  const edit = assertApplied(
    addRectangularRoom(plan, { cornerA: { x: 450, y: 0 }, cornerB: { x: 50, y: 250 } }),
  );
  expect(edit.limitReason).toBe('wall_would_tilt');
  expect(isEveryWallAxisAligned(edit.plan)).toBe(true);
});

it('refuses a thickness that would push a wall askew onto a nearby corner', () => {
  // prettier-ignore
  const plan = createPlan([[[0, 0], [300, 0], [300, 300], [0, 300], [0, 0]], [[500, -5], [320, -5], [320, -100]]]);
  const result = setWallThickness(plan, { wallId: getWallAt(plan, 300, 150).id, thicknessCm: 44 });
  expect(result).toEqual({ status: 'refused', reason: 'wall_would_tilt' });
});

it('lets a single new wall turn to close a gap between two corners', () => {
  // prettier-ignore
  const plan = createPlan([[[0, 0], [0, 300], [400, 300], [400, 4]]]);
  const result = addWall(plan, { start: { x: 0, y: 0 }, end: { x: 400, y: 0 }, kind: 'wall' });
  expect(Object.values(getEditedPlan(result).rooms)).toHaveLength(1);
});
