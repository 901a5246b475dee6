import { addTestItems, createTestItem, TEST_PRODUCT_INDEX as products } from '@/dev/testing/itemFixtures';
import type { PlacedItem } from '@/types/plan';

import { createRoomPlan } from '../testing/plans';
import { TestEditor } from '../testing/TestEditor';
import type { Selection, ToolContext } from '../types';

const rug = createTestItem('rug', 200, 150);
const table = createTestItem('table', 200, 150);

function createEditor(items: PlacedItem[], context: Partial<ToolContext> = {}): TestEditor {
  return new TestEditor({ plan: addTestItems(createRoomPlan(), ...items), products, ...context });
}

function selectItem(itemId: string): Selection {
  return { type: 'item', itemId };
}

describe('a tap', () => {
  it('selects the only item under the finger, although the floor is under it', () => {
    expect(createEditor([table]).tap(200, 150).context.selection).toEqual(selectItem('table'));
  });

  it('lists overlapping items from the top down, and then the floor', () => {
    expect(createEditor([rug, table]).tap(200, 150).effects).toMatchObject([
      { type: 'ambiguousTap', candidates: [selectItem('table'), selectItem('rug'), { type: 'room' }] },
    ]);
  });

  it('selects a sofa rather than the wall behind it', () => {
    expect(createEditor([createTestItem('sofa', 200, 50)]).tap(200, 20).context.selection).toEqual(
      selectItem('sofa'),
    );
  });

  it('selects the wall rather than the sofa against it', () => {
    expect(createEditor([createTestItem('sofa', 200, 50)]).tap(200, 2).context.selection).toMatchObject({
      wallId: 'top',
    });
  });

  it('offers a picture together with its wall', () => {
    expect(createEditor([createTestItem('picture', 200, 6.5)]).tap(200, 2).effects).toMatchObject([
      { candidates: [{ wallId: 'top' }, selectItem('picture'), { type: 'room' }] },
    ]);
  });

  it('selects the floor in the angle of a chaise sofa', () => {
    const sofa = createTestItem('sofa', 200, 150, { variant: 'chaise', widthCm: 240, depthCm: 160 });
    expect(createEditor([sofa]).tap(260, 200).context.selection).toMatchObject({ type: 'room' });
  });
});

describe('a drag', () => {
  it('moves the top item in one edit', () => {
    const editor = createEditor([rug, table]).drag([200, 150], [240, 180]);
    expect(editor.edits).toMatchObject([{ changes: { items: [{ id: 'table', x: 240, y: 180 }] } }]);
  });

  it('moves the selected item although another lies over it', () => {
    const editor = createEditor([rug, table], { selection: selectItem('rug') }).drag([200, 150], [230, 150]);
    expect(editor.edits).toMatchObject([{ changes: { items: [{ id: 'rug', x: 230 }] } }]);
  });

  it('moves the selected item while the Wall tool is active', () => {
    const editor = createEditor([table], {
      selection: selectItem('table'),
      tool: { name: 'wall', wallKind: 'wall' },
    });
    expect(editor.drag([200, 150], [240, 150]).context.plan.items.table.x).toBe(240);
  });

  it.each([
    ['unselected', null],
    ['selected', selectItem('table')],
  ])('pans from a locked item that is %s', (_, selection) => {
    const editor = createEditor([rug, { ...table, locked: true }], { selection }).drag(
      [200, 150],
      [240, 180],
    );
    expect(editor.edits).toEqual([]);
    expect(editor.navigationSteps).not.toEqual([]);
  });

  it('ticks once when the item snaps to a wall', () => {
    const editor = createEditor([table]).press(200, 150).moveTo(200, 60).moveTo(210, 55);
    expect(editor.getEffects('snapChanged')).toHaveLength(1);
  });

  it('does not snap while a second finger is down', () => {
    const editor = createEditor([table]).press(200, 150).moveTo(200, 100).press(0, 500, 1).moveTo(200, 58);
    expect(editor.preview?.itemPreview?.items[0].y).toBe(58);
  });

  it('names an overlap while it lasts, and still allows it', () => {
    const editor = createEditor([createTestItem('cabinet', 70, 150), table])
      .press(70, 150)
      .moveTo(190, 150);
    expect(editor.preview?.itemPreview?.warningText).toBe('Overlaps Dining table');
    expect(editor.release().context.plan.items.cabinet.x).toBe(190);
  });

  it('of the handle turns the item in steps of 15°', () => {
    const editor = createEditor([table], { selection: selectItem('table') }).drag([301, 221], [245, 265]);
    expect(editor.context.plan.items.table).toMatchObject({ x: 200, y: 150, rotationDeg: 30 });
  });
});
