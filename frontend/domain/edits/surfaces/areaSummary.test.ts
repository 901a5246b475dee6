import { DEFAULT_WALL_COLOR } from '@/domain/plan';
import type { Plan, RoomKind } from '@/types/plan';

import {
  getAreaSummary,
  getIndoorAreaCm2,
  getPaintableAreaCm2,
  getRoomPaintableAreaCm2,
  paintWallSide,
  setWallKind,
  updateRoom,
} from '..';
import {
  addWindowAt,
  createPlan,
  getEditedPlan,
  getRoomAt,
  getSideAt,
  RECTANGLE,
  RIGHT_ROOM,
} from '../testing/planFixtures';

const RED = '#CF3F36';
const WINDOW_AREA_CM2 = 100 * 120;
const room = addWindowAt(createPlan([RECTANGLE]), 200, 0);
const rooms = createPlan([RECTANGLE, RIGHT_ROOM]);

function setRightRoomKind(kind: RoomKind): Plan {
  return getEditedPlan(updateRoom(rooms, { roomId: getRoomAt(rooms, 600, 150).id, kind }));
}

it('subtracts openings from the paintable area of a side', () => {
  expect(getPaintableAreaCm2(room, getSideAt(room, 200, 1))).toBe(400 * 250 - WINDOW_AREA_CM2);
});

it('has nothing to paint on a divider', () => {
  const plan = getEditedPlan(setWallKind(rooms, { ...getSideAt(rooms, 410, 150), kind: 'divider' }));
  expect(getRoomPaintableAreaCm2(plan, getRoomAt(plan, 200, 150).id)).toBe((2 * 405 + 300) * 250);
});

it('totals paint by colour, without the unpainted outside', () => {
  const plan = getEditedPlan(paintWallSide(room, { ...getSideAt(room, 200, 1), color: RED }));
  expect(getAreaSummary(plan).paints).toEqual([
    { color: DEFAULT_WALL_COLOR, areaCm2: 1000 * 250 },
    { color: RED, areaCm2: 400 * 250 - WINDOW_AREA_CM2 },
  ]);
});

it('counts an outside face once it is painted', () => {
  const plan = getEditedPlan(paintWallSide(room, { ...getSideAt(room, 200, 311), color: RED }));
  expect(getAreaSummary(plan).paints).toContainEqual({ color: RED, areaCm2: 420 * 250 });
});

it('lists rooms largest first, with area and perimeter', () => {
  expect(getAreaSummary(rooms).indoorRooms).toMatchObject([
    { floorAreaCm2: 120_000, perimeterCm: 1400 },
    { floorAreaCm2: 90_000, perimeterCm: 1200 },
  ]);
});

it('totals an outdoor room apart', () => {
  expect(getAreaSummary(setRightRoomKind('outdoor'))).toMatchObject({
    indoorAreaCm2: 120_000,
    outdoorAreaCm2: 90_000,
  });
});

it('gives a solid room no area', () => {
  const plan = setRightRoomKind('solid');
  expect([getIndoorAreaCm2(plan), getAreaSummary(plan).outdoorRooms]).toEqual([120_000, []]);
});
