import { getColorName } from '@/domain/colors';
import { getAreaSummary } from '@/domain/edits';
import { findOpeningViolation } from '@/domain/edits/openings/openingFit';
import { EMPTY_PRODUCT_INDEX, getItemWarnings } from '@/domain/items';
import { findPlanViolation, findRoomAt, getPlanGeometry, repairPlan } from '@/domain/plan';

import { createTwoBedroomFlat, PLAN_TEMPLATES } from '.';

describe.each(PLAN_TEMPLATES)('the $id template', ({ createPlan }) => {
  const plan = createPlan();
  const rooms = Object.values(plan.rooms).filter(({ kind }) => kind !== 'solid');

  it('is within the API limits', () => {
    expect(findPlanViolation(plan)).toBeNull();
  });

  it('needs no repair', () => {
    expect(repairPlan(plan)).toBe(plan);
  });

  it('names every room', () => {
    expect(rooms.filter(({ label }) => label === null)).toEqual([]);
  });

  it('has a door or a divider into every room', () => {
    const doorWallIds = Object.values(plan.openings).flatMap(({ type, wallId }) =>
      type === 'door' ? [wallId] : [],
    );
    const isPassable = ({ wallId }: { wallId: string }) =>
      doorWallIds.includes(wallId) || plan.walls[wallId].kind === 'divider';
    const sealedRooms = rooms.filter(
      ({ id }) => !getPlanGeometry(plan).rooms.get(id)?.sides.some(isPassable),
    );
    expect(sealedRooms).toEqual([]);
  });

  it('keeps every opening clear of the corners and of the others', () => {
    expect(Object.values(plan.openings).filter((opening) => findOpeningViolation(plan, opening))).toEqual([]);
  });

  it('has every item inside a room', () => {
    expect(Object.values(plan.items).filter((item) => !findRoomAt(plan, item))).toEqual([]);
  });

  it('keeps every item clear of the walls and doors', () => {
    expect([...getItemWarnings(plan, EMPTY_PRODUCT_INDEX).keys()].map((id) => plan.items[id])).toEqual([]);
  });

  it('uses only named colours', () => {
    const colors = [
      ...rooms.map(({ floorColor }) => floorColor),
      ...getAreaSummary(plan).paints.map(({ color }) => color),
    ];
    expect(colors.filter((color) => getColorName(color) === color)).toEqual([]);
  });
});

it('lists the balcony of the two-bedroom flat apart from its indoor rooms', () => {
  const { indoorRooms, outdoorRooms } = getAreaSummary(createTwoBedroomFlat());
  expect(indoorRooms).toHaveLength(6);
  expect(outdoorRooms.map(({ label }) => label)).toEqual(['Balcony']);
});
