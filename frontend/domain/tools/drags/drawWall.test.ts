import fc from 'fast-check';

import { setWallLength } from '@/domain/edits';
import { EMPTY_PLAN, getRoomAreas } from '@/domain/plan';

import {
  createRoomPlan,
  createTestPlan,
  getLabelLengths,
  getLiveLengths,
  getWallLines,
} from '../testing/plans';
import { TestEditor } from '../testing/TestEditor';
import type { ToolContext } from '../types';

function createEditor(context: Partial<ToolContext> = {}) {
  return new TestEditor({ tool: { name: 'wall', wallKind: 'wall' }, ...context });
}

function getDrawnWallId(editor: TestEditor) {
  return editor.effects.flatMap((effect) => (effect.type === 'wallDrawn' ? effect.wallId : [])).at(-1) ?? '';
}

describe('drawing a wall', () => {
  it('straightens a shaky stroke to a round length', () => {
    const editor = createEditor().drag([2, -3], [403, 21]);
    expect(getWallLines(editor.context.plan)).toEqual([[0, 0, 400, 0]]);
  });

  it('is one edit, however many moves it has', () => {
    const editor = createEditor().press(0, 0).moveTo(100, 0).moveTo(200, 40).moveTo(300, 0).release();
    expect(editor.edits).toHaveLength(1);
  });

  it('draws the kind that the tool has', () => {
    const editor = createEditor({ tool: { name: 'wall', wallKind: 'railing' } }).drag([0, 0], [300, 0]);
    expect(Object.values(editor.context.plan.walls)).toMatchObject([{ kind: 'railing' }]);
  });

  it('closes a room from four inexact strokes', () => {
    const editor = createEditor()
      .drag([0, 0], [400, 12])
      .drag([415, 10], [390, 305])
      .drag([390, 320], [11, 290])
      .drag([-12, 300], [14, 16]);
    expect(getRoomAreas(editor.context.plan)).toMatchObject([{ floorAreaCm2: 390 * 295 }]);
  });

  it('reports the wall and its end, so that the next wall can continue from there', () => {
    const editor = createEditor().drag([0, 0], [300, 0]);
    const [wallId] = Object.keys(editor.context.plan.walls);
    expect(editor.getEffects('wallDrawn')).toEqual([{ type: 'wallDrawn', wallId, end: { x: 300, y: 0 } }]);
  });

  it('reports no wall when the store refuses the edit', () => {
    const editor = createEditor();
    editor.isAcceptingEdits = false;
    expect(editor.drag([0, 0], [300, 0]).getEffects('wallDrawn')).toEqual([]);
  });

  it('changes nothing when the finger returns to the start', () => {
    expect(createEditor().press(0, 0).moveTo(300, 0).moveTo(14, 8).release().edits).toEqual([]);
  });

  it('changes nothing when the gesture is cancelled', () => {
    const editor = createEditor().press(0, 0).moveTo(300, 0).cancel();
    expect(editor.edits).toEqual([]);
    expect(editor.preview).toBeNull();
  });

  it('leaves no wall after a pinch', () => {
    const editor = createEditor()
      .press(0, 0)
      .moveTo(30, 0)
      .press(200, 0, 1)
      .moveTo(-200, 0)
      .release(1)
      .release();
    expect(editor.edits).toEqual([]);
  });

  it('follows the finger exactly while a second finger is held', () => {
    const editor = createEditor().press(0, 0).moveTo(200, 0).press(0, 500, 1).moveTo(303, 17).release();
    expect(getWallLines(editor.context.plan)).toEqual([[0, 0, 303, 17]]);
  });

  it('passes on the limit that stopped the wall', () => {
    const editor = createEditor({ scale: 0.05 }).drag([0, 0], [6000, 0]);
    expect(editor.edits).toMatchObject([{ limitReason: 'wall_too_long' }]);
  });

  it('keeps a wall that another device added during the drag', () => {
    const editor = createEditor().press(0, 500).moveTo(300, 500);
    editor.updateContext({ plan: createRoomPlan() }).release();
    expect(Object.keys(editor.context.plan.walls)).toHaveLength(5);
  });

  it('is dropped when the plan becomes read-only during the drag', () => {
    const editor = createEditor().press(0, 0).moveTo(300, 0).updateContext({ isReadOnly: true }).release();
    expect(editor.context.plan).toBe(EMPTY_PLAN);
  });

  it('leaves length labels tappable', () => {
    const target = { type: 'wallFace', wallId: 'top', side: 'right' } as const;
    const editor = createEditor({ plan: createRoomPlan(), findLabelAt: () => target }).tap(200, -60);
    expect(editor.effects).toEqual([{ type: 'lengthPress', target }]);
  });
});

describe('the live length', () => {
  const plan = createTestPlan({ top: [0, 0, 400, 0] });

  it('is a round clear length with the angle to the wall being continued', () => {
    const { preview } = createEditor({ plan }).press(400, 0).moveTo(404, 253);
    expect(getLiveLengths(preview)).toEqual([250]);
    expect(preview?.dimensions[0].angleDeg).toBe(90);
  });

  it('runs from face to face across a room', () => {
    const { preview } = createEditor({ plan: createRoomPlan() }).press(120, 0).moveTo(124, 296);
    expect(getLiveLengths(preview)).toEqual([290]);
  });

  it('equals the label after release, in any direction', () => {
    const starts = fc.constantFrom<[number, number]>([400, 0], [0, 0], [120, 0], [100, 150]);
    const ends = fc.tuple(fc.integer({ min: -300, max: 700 }), fc.integer({ min: 220, max: 500 }));
    fc.assert(
      fc.property(starts, ends, (start, end) => {
        const editor = createEditor({ plan })
          .press(...start)
          .moveTo(...end);
        const [liveLengthCm] = getLiveLengths(editor.preview);
        editor.release();
        expect(getLabelLengths(editor.context.plan, getDrawnWallId(editor))).toContain(liveLengthCm);
      }),
      { seed: 1 },
    );
  });

  it('equals the label after release when the continued wall has a typed length', () => {
    const result = setWallLength(plan, { wallId: 'top', side: 'right', lengthCm: 420, movingEnd: 'end' });
    const editor = createEditor({ plan: result.status === 'applied' ? result.plan : plan })
      .press(420, 0)
      .moveTo(420, 300);
    const liveLengths = getLiveLengths(editor.preview);
    editor.release();
    expect(getLabelLengths(editor.context.plan, getDrawnWallId(editor))).toEqual(liveLengths);
  });
});
