import { createWallBetween } from '../testing/fixtures';
import { WallGraph } from './WallGraph';

test.each([
  [32, false],
  [33, true],
])('after %d moves of one wall, hasDroppedEdge is %s', (moveCount, expected) => {
  const wall = createWallBetween([0, 0], [100, 0]);
  const graph = new WallGraph([{ wall, status: 'added', order: 0, isModified: false }]);

  for (let index = 0; index < moveCount; index++) {
    graph.moveNode(graph.getNode({ x: 100, y: index }), graph.getNode({ x: 100, y: index + 1 }));
  }

  expect(graph.hasDroppedEdge).toBe(expected);
});
