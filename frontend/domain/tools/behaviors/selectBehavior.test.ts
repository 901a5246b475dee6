import { addSolidBlock } from '@/domain/edits';
import { findRoomAt, getRoomAreas } from '@/domain/plan';
import type { Plan } from '@/types/plan';

import {
  addTestDoor,
  createRoomPlan,
  createTestPlan,
  getLabelLengths,
  getLiveLengths,
  getWallLines,
} from '../testing/plans';
import { TestEditor } from '../testing/TestEditor';

const plan = createRoomPlan();

describe('dragging', () => {
  it.each<[string, [number, number]]>([
    ['a floor', [200, 150]],
    ['the empty canvas', [700, 700]],
  ])('%s pans', (_name, from) => {
    const editor = new TestEditor({ plan }).drag(from, [from[0] + 100, from[1]]);
    expect(editor.navigationSteps).toMatchObject([{ delta: { x: 50, y: 0 } }]);
    expect(editor.effects).toEqual([]);
  });

  it('a wall of a read-only plan pans', () => {
    const editor = new TestEditor({ plan, isReadOnly: true }).drag([400, 100], [500, 100]);
    expect(editor.navigationSteps).toHaveLength(1);
    expect(editor.edits).toEqual([]);
  });

  it('a wall by less than the threshold selects it', () => {
    const editor = new TestEditor({ plan }).drag([400, 100], [410, 104]);
    expect(editor.effects).toMatchObject([{ type: 'select', selection: { wallId: 'right' } }]);
  });
});

describe('dragging a wall', () => {
  it('moves it parallel to itself, with its neighbours', () => {
    const editor = new TestEditor({ plan }).drag([400, 100], [502, 180]);
    expect(getRoomAreas(editor.context.plan)).toMatchObject([{ floorAreaCm2: 490 * 290 }]);
  });

  it('rounds the neighbours’ clear length, not the distance moved', () => {
    const oddPlan = createTestPlan({
      top: [0, 0, 403, 0],
      right: [403, 0, 403, 300],
      bottom: [403, 300, 0, 300],
      left: [0, 300, 0, 0],
    });
    const editor = new TestEditor({ plan: oddPlan }).drag([403, 100], [503, 100]);
    expect(getLabelLengths(editor.context.plan, 'top')).toEqual([490]);
  });

  it('shows the neighbours’ clear lengths', () => {
    expect(getLiveLengths(new TestEditor({ plan }).press(400, 100).moveTo(300, 100).preview)).toEqual([
      290, 290,
    ]);
  });

  it('extends the floor with it', () => {
    const { preview } = new TestEditor({ plan }).press(400, 100).moveTo(500, 100);
    expect(preview?.floorPatches[0].color).toBe(Object.values(plan.rooms)[0].floorColor);
  });

  it('snaps it in line with another wall', () => {
    const twoWallPlan = createTestPlan({ moved: [0, 0, 0, 200], other: [133, 300, 133, 500] });
    const editor = new TestEditor({ plan: twoWallPlan }).drag([0, 100], [124, 100]);
    expect(editor.context.plan.walls.moved).toMatchObject({ x1: 133, x2: 133 });
  });

  it('changes nothing when it is brought back', () => {
    expect(
      new TestEditor({ plan }).press(400, 100).moveTo(500, 100).moveTo(408, 100).release().edits,
    ).toEqual([]);
  });

  it('stays in the accent colour when it is brought back', () => {
    const { preview } = new TestEditor({ plan }).press(400, 100).moveTo(500, 100).moveTo(408, 100);
    expect(preview?.walls.map(({ id }) => id)).toContain('right');
    expect(preview?.accentIds).toContain('right');
  });

  it('stops at a door in its neighbour and says why', () => {
    const editor = new TestEditor({ plan: addTestDoor(plan) }).drag([400, 200], [100, 200]);
    expect(editor.edits).toMatchObject([{ status: 'applied', limitReason: 'opening_blocks_edit' }]);
    expect(editor.getEffects('limitReached')).toHaveLength(1);
  });

  it('ends with no edit when another device deletes the wall', () => {
    const editor = new TestEditor({ plan }).press(400, 100).moveTo(500, 100);
    editor.updateContext({ plan: createTestPlan({ top: [0, 0, 400, 0] }) });
    expect(editor.preview).toBeNull();
    expect(editor.moveTo(520, 100).release().edits).toEqual([]);
  });
});

describe('dragging a corner', () => {
  it('keeps a rectangular room rectangular, with round inside sizes', () => {
    const editor = new TestEditor({ plan }).drag([405, 305], [507, 403]);
    expect(getRoomAreas(editor.context.plan)).toMatchObject([{ floorAreaCm2: 490 * 390 }]);
  });

  it('shows the lengths that the labels have after release', () => {
    const editor = new TestEditor({ plan }).press(400, 300).moveTo(520, 360);
    const liveLengths = getLiveLengths(editor.preview).sort();
    const { plan: editedPlan } = editor.release().context;
    expect(liveLengths).toEqual([
      ...getLabelLengths(editedPlan, 'right'),
      ...getLabelLengths(editedPlan, 'bottom'),
    ]);
  });

  it('moves only that corner while a second finger is held', () => {
    const editor = new TestEditor({ plan })
      .press(400, 300)
      .moveTo(480, 300)
      .press(0, 600, 1)
      .moveTo(483, 321)
      .release();
    expect(getWallLines(editor.context.plan)).toContainEqual([400, 0, 483, 321]);
  });

  it('joins it to a corner that it is dropped on', () => {
    const openPlan = createTestPlan({
      top: [0, 0, 400, 0],
      right: [400, 0, 400, 300],
      bottom: [400, 300, 0, 300],
      left: [0, 300, 0, 120],
    });
    const editor = new TestEditor({ plan: openPlan }).drag([0, 120], [10, 14]);
    expect(getRoomAreas(editor.context.plan)).toHaveLength(1);
  });

  it('keeps a free wall straight and its length round', () => {
    const editor = new TestEditor({ plan: createTestPlan({ wall: [3, 7, 303, 7] }) }).drag(
      [303, 7],
      [451, 15],
    );
    expect(getWallLines(editor.context.plan)).toEqual([[3, 7, 453, 7]]);
  });

  it('keeps it selected', () => {
    const editor = new TestEditor({ plan }).tap(400, 300).drag([400, 300], [500, 400]);
    expect(editor.context.selection).toEqual({ type: 'corner', point: { x: 500, y: 400 } });
  });

  it('has a longer reach by the handle of a selected wall', () => {
    const editor = new TestEditor({ plan }).tap(400, 150).drag([432, 332], [532, 432]);
    expect(editor.context.plan.walls.right).toMatchObject({ x2: 500, y2: 400 });
  });
});

it('moves a column as a whole', () => {
  const { plan: columnPlan } = addSolidBlock(plan, {
    center: { x: 150, y: 150 },
    widthCm: 40,
    depthCm: 40,
  }) as { plan: Plan };
  const editor = new TestEditor({ plan: columnPlan }).drag([150, 150], [250, 150]);
  expect(findRoomAt(editor.context.plan, { x: 250, y: 150 })?.kind).toBe('solid');
});
