import { createChangeSet, createWall } from '@/domain/plan';

import { stampChanges } from './stampChanges';
import { createRoomPlan, editWall, RED } from './testing/fixtures';

describe('stampChanges', () => {
  const plan = editWall(createRoomPlan(), 'top', { heightCm: 260 }, 500);
  const changes = createChangeSet({ walls: [{ ...plan.walls.top, colorLeft: RED }] });

  it('gives a manual change the server time', () => {
    expect(stampChanges(plan, changes, [], 900).walls[0].updatedAt).toBe(900);
  });

  it('advances updatedAt when the clock is behind the entity', () => {
    expect(stampChanges(plan, changes, [], 100).walls[0].updatedAt).toBe(501);
  });

  it('keeps updatedAt for an automatic change', () => {
    expect(stampChanges(plan, changes, ['top'], 900).walls[0].updatedAt).toBe(500);
  });

  it('marks an entity that repair created as never edited', () => {
    const segment = createWall({ id: 'segment', x1: 0, y1: 0, x2: 50, y2: 0, updatedAt: 500 });
    expect(
      stampChanges(plan, createChangeSet({ walls: [segment] }), ['segment'], 900).walls[0].updatedAt,
    ).toBe(0);
  });

  it('continues from the last updatedAt of a restored entity', () => {
    const wall = createWall({ id: 'restored', x1: 0, y1: 0, x2: 50, y2: 0, updatedAt: 700 });
    const restoration = createChangeSet({ walls: [wall], restoredIds: ['restored'] });
    expect(stampChanges(plan, restoration, [], 100).walls[0].updatedAt).toBe(701);
  });
});
