import { createPlanFromWalls } from '@/domain/plan';
import { createTwoBedroomFlat } from '@/domain/templates';

import { listRooms, listRoomSelections, listSelectionsOutsideRooms } from './outline';

test('the rooms of a flat lead to every wall and opening', () => {
  const plan = createTwoBedroomFlat();
  const ids = listRooms(plan)
    .flatMap((room) => listRoomSelections(plan, room.id))
    .flatMap((selection) =>
      selection.type === 'wall'
        ? [selection.wallId]
        : selection.type === 'opening'
          ? [selection.openingId]
          : [],
    );
  expect(new Set(ids)).toEqual(new Set([...Object.keys(plan.walls), ...Object.keys(plan.openings)]));
});

test('a free-standing wall is listed with its two ends', () => {
  const plan = createPlanFromWalls([{ x1: 0, y1: 0, x2: 300, y2: 0, thicknessCm: 10 }]);
  expect(listSelectionsOutsideRooms(plan).map(({ type }) => type)).toEqual(['wall', 'corner', 'corner']);
});
