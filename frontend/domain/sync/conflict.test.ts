import { createOpening, createWall } from '@/domain/plan';
import type { Plan } from '@/types/plan';
import type { PlanEditor } from '@/types/sync';

import { recordConflict, type Conflict } from './conflict';
import { describeConflict } from './describeConflict';
import { mergePlans } from './mergePlans';
import { BLUE, createRoomPlan, editPlan, editWall, RED } from './testing/fixtures';

const ancestor = createRoomPlan();
const local = editWall(ancestor, 'left', { colorLeft: RED }, 10);
const paintedElsewhere = editWall(ancestor, 'top', { colorLeft: BLUE }, 20);
const SELF = { displayName: 'Alex', isCaller: true };
const SAM = { displayName: 'Sam', isCaller: false };

function createConflict(
  remote: Plan,
  editors: PlanEditor[] = [SAM],
  previous: Conflict | null = null,
): Conflict {
  const input = { ancestor, local, remote };
  return recordConflict(previous, { ...input, merged: mergePlans(input) }, editors);
}

describe('describeConflict', () => {
  it.each([
    [[SAM], 'Sam'],
    [[SELF], 'On another device, you'],
    [[SAM, SELF], 'Sam and you (on another device)'],
    [[], 'Someone else'],
  ])('names the editors %j', (editors, expectedNames) => {
    expect(describeConflict(createConflict(paintedElsewhere, editors))).toBe(
      `${expectedNames} repainted a wall. The changes made here were kept too.`,
    );
  });

  it('groups the changes by action', () => {
    const openings = [50, 200].map((offsetCm) =>
      createOpening({ wallId: 'right', type: 'window', offsetCm }),
    );
    const remote = editPlan(paintedElsewhere, { openings, deletedIds: ['door'] }, 30);
    expect(describeConflict(createConflict(remote))).toContain(
      'Sam added 2 windows, repainted a wall and removed a door.',
    );
  });

  it('leaves out the splits and rooms that repair made', () => {
    const remote = editPlan(ancestor, { walls: [createWall({ x1: 200, y1: 0, x2: 200, y2: 400 })] }, 20);
    expect(describeConflict(createConflict(remote))).toContain('Sam added a wall.');
  });

  it('says when a local change lost', () => {
    const remote = editWall(ancestor, 'left', { colorLeft: BLUE }, 20);
    expect(describeConflict(createConflict(remote))).toBe(
      'Sam repainted a wall. That replaced one change made here.',
    );
  });

  it('says when a remote change lost', () => {
    const remote = editWall(ancestor, 'left', { colorLeft: BLUE }, 5);
    expect(describeConflict(createConflict(remote))).toBe(
      'Sam repainted a wall. Edits made here replaced one of those changes.',
    );
  });
});

describe('recordConflict', () => {
  it('adds a merge to the conflict that is not reviewed yet', () => {
    const remote = editWall(ancestor, 'right', { colorLeft: BLUE }, 30);
    expect(createConflict(remote, [SAM], createConflict(paintedElsewhere))).toMatchObject({
      editors: [SAM],
      entityIds: ['top', 'right'],
      changeCounts: [{ action: 'repainted', subject: 'wall', count: 2 }],
    });
  });
});
