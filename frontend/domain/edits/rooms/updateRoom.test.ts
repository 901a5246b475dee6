import { updateRoom } from '..';
import { createPlan, getEditedPlan, getRoomAt, RECTANGLE } from '../testing/planFixtures';

const plan = createPlan([RECTANGLE]);
const room = getRoomAt(plan, 200, 150);

it('changes only the given fields', () => {
  const { rooms } = getEditedPlan(
    updateRoom(plan, { roomId: room.id, floorColor: '#ebd9bc', floorMaterial: 'planks' }),
  );
  expect(rooms[room.id]).toEqual({ ...room, floorColor: '#EBD9BC', floorMaterial: 'planks' });
});

it.each([
  ['  Kitchen ', 'Kitchen'],
  ['   ', null],
  ['x'.repeat(70), 'x'.repeat(60)],
])('stores the label "%s" as %s', (label, expectedLabel) => {
  expect(getEditedPlan(updateRoom(plan, { roomId: room.id, label })).rooms[room.id].label).toBe(
    expectedLabel,
  );
});
