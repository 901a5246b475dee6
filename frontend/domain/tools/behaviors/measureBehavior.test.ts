import { createRoomPlan } from '../testing/plans';
import { TestEditor } from '../testing/TestEditor';

function createEditor(isReadOnly = false) {
  return new TestEditor({ plan: createRoomPlan(), tool: { name: 'measure' }, isReadOnly });
}

const diagonal = { start: { x: 5, y: 5 }, end: { x: 395, y: 295 } };

it('measures squarely from face to face', () => {
  expect(createEditor().drag([18, 100], [384, 116]).tape).toEqual({
    start: { x: 5, y: 100 },
    end: { x: 395, y: 100 },
  });
});

it('snaps to inside corners', () => {
  expect(createEditor().drag([16, 14], [386, 284]).tape).toEqual(diagonal);
});

it('measures between two taps', () => {
  expect(createEditor().tap(16, 14).tap(386, 284).tape).toEqual(diagonal);
});

it('moves one end of the tape and keeps the other', () => {
  expect(createEditor().drag([16, 14], [200, 150]).drag([205, 155], [386, 284]).tape).toEqual(diagonal);
});

it('keeps the tape through a cancelled drag', () => {
  expect(createEditor().drag([16, 14], [386, 284]).press(200, 100).moveTo(300, 100).cancel().tape).toEqual(
    diagonal,
  );
});

it('removes the tape when another tool is chosen', () => {
  expect(
    createEditor()
      .drag([16, 14], [386, 284])
      .updateContext({ tool: { name: 'select' } }).tape,
  ).toBeNull();
});

it('works in a read-only plan', () => {
  expect(createEditor(true).drag([16, 14], [386, 284]).tape).toEqual(diagonal);
});
