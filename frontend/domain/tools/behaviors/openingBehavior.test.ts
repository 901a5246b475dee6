import { getOpeningDistances } from '@/domain/edits';

import { addTestDoor, createRoomPlan, createTestPlan, getLiveLengths } from '../testing/plans';
import { TestEditor } from '../testing/TestEditor';
import type { ToolContext } from '../types';

const plan = createRoomPlan();
const doorPlan = addTestDoor(plan);

function createEditor(context: Partial<ToolContext> = {}) {
  return new TestEditor({ plan, tool: { name: 'door', style: 'single' }, ...context });
}

function getOpenings(editor: TestEditor) {
  return Object.values(editor.context.plan.openings);
}

describe('placing an opening', () => {
  it('puts a door on the tapped wall, swinging into the room, and selects it', () => {
    const editor = createEditor().tap(120, -3);
    expect(getOpenings(editor)).toMatchObject([{ wallId: 'top', type: 'door', swingDirection: 'right' }]);
    expect(editor.context.selection).toEqual({ type: 'opening', openingId: getOpenings(editor)[0].id });
  });

  it('drops a window that is dragged onto a wall', () => {
    const editor = createEditor({ tool: { name: 'window', style: 'double' } }).drag([200, 150], [390, 150]);
    expect(getOpenings(editor)).toMatchObject([{ wallId: 'right', type: 'window', style: 'double' }]);
  });

  it('shows the distances to both corners that the opening then has', () => {
    const editor = createEditor().press(200, 150).moveTo(123, 10);
    const liveLengths = getLiveLengths(editor.preview);
    const distances = getOpeningDistances(editor.release().context.plan, getOpenings(editor)[0].id);
    expect(liveLengths).toEqual([distances?.start.distanceCm, distances?.end.distanceCm]);
  });

  it('redraws the wall, so that the gap shows during the drag', () => {
    expect(createEditor().press(200, 150).moveTo(123, 10).preview?.hiddenIds).toEqual(['top']);
  });

  it('centres it between the corners when it nearly is', () => {
    const { preview } = createEditor().press(200, 150).moveTo(212, 0);
    expect(preview?.snap).toMatchObject({ kind: 'midpoint', point: { x: 200, y: 0 } });
  });

  it('adds nothing when it is released away from every wall', () => {
    expect(createEditor().press(200, 150).moveTo(200, 0).moveTo(220, 150).release().edits).toEqual([]);
  });

  it('says why when the wall is too short', () => {
    const editor = createEditor({ plan: createTestPlan({ short: [0, 0, 30, 0] }) }).tap(15, 0);
    expect(JSON.stringify(editor.edits)).toContain('opening_does_not_fit');
    expect(getOpenings(editor)).toEqual([]);
  });

  it('selects a tapped door instead of adding another', () => {
    const editor = createEditor({ plan: doorPlan }).tap(140, 0);
    expect(editor.effects).toEqual([{ type: 'select', selection: { type: 'opening', openingId: 'door' } }]);
  });

  it('leaves the selected opening’s distances tappable', () => {
    const target = { type: 'openingDistance', openingId: 'door', end: 'end' } as const;
    const editor = createEditor({ plan: doorPlan, findLabelAt: () => target }).tap(290, 50);
    expect(editor.effects).toEqual([{ type: 'lengthPress', target }]);
  });
});

describe.each([{ name: 'select' }, { name: 'door', style: 'single' }] as const)(
  'with the $name tool, a door',
  (tool) => {
    it('slides along its wall to a round distance from the nearer corner', () => {
      const editor = createEditor({ plan: doorPlan, tool }).drag([150, 0], [302, 30]);
      expect(getOpeningDistances(editor.context.plan, 'door')?.end.distanceCm).toBe(60);
    });

    it('moves onto another wall', () => {
      const editor = createEditor({ plan: doorPlan, tool }).drag([140, 0], [395, 200]);
      expect(getOpenings(editor)).toMatchObject([{ id: 'door', wallId: 'right' }]);
    });

    it('stays on its wall when it is pushed into the corner', () => {
      const editor = createEditor({ plan: doorPlan, tool }).drag([140, 0], [398, 14]);
      expect(getOpenings(editor)).toMatchObject([{ wallId: 'top', offsetCm: 315 }]);
    });

    it('is resized by a handle, with its other edge fixed', () => {
      const editor = createEditor({ plan: doorPlan, tool }).tap(140, 0).drag([96, 0], [55, 0]);
      expect(getOpenings(editor)).toMatchObject([{ offsetCm: 60, widthCm: 120 }]);
    });

    it('still slides by its middle when its handles overlap on the screen', () => {
      const editor = createEditor({ plan: doorPlan, tool, scale: 0.3 }).tap(140, 0).drag([145, 0], [300, 0]);
      expect(getOpenings(editor)[0].widthCm).toBe(80);
      expect(getOpenings(editor)[0].offsetCm).toBeGreaterThan(200);
    });
  },
);
