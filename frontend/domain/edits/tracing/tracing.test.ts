import { PHOTO_PLAN_RESULT } from '@/dev/testing/photoFixtures';
import { createItem, findPlanViolation } from '@/domain/plan';

import { updateRoom } from '../rooms/updateRoom';
import {
  getClearLengthAt,
  getEditedPlan,
  getFloorAreas,
  getOpeningEnds,
  getRoomAt,
  getSideAt,
  getWallAt,
} from '../testing/planFixtures';
import { getFace } from '../topology/faces';
import { createTracedPlan } from './createTracedPlan';
import { rescalePlan } from './rescalePlan';

const DOOR_ID = 'traced-opening-0';
const plan = createTracedPlan(PHOTO_PLAN_RESULT, 'metric');
const topFace = getSideAt(plan, 200, 110);

const traceOpenings = (openings) => createTracedPlan({ ...PHOTO_PLAN_RESULT, openings }, 'metric');

describe('createTracedPlan', () => {
  test('closes the walls into rooms', () => {
    expect(getFloorAreas(plan)).toEqual([90_000, 120_000]);
  });

  test('puts an opening where it was detected', () => {
    expect(getOpeningEnds(plan, DOOR_ID)).toEqual([
      [510, 160],
      [510, 240],
    ]);
  });

  test('a door opens into the smaller room', () => {
    const { wallId, swingDirection } = plan.openings[DOOR_ID];
    expect(getFace(plan, { wallId, side: swingDirection }).roomId).toBe(getRoomAt(plan, 700, 200).id);
  });

  test('moves an opening clear of a corner', () => {
    const tracedPlan = traceOpenings([{ type: 'door', x: 510, y: 120, widthCm: 80 }]);
    expect(getOpeningEnds(tracedPlan, DOOR_ID)).toEqual([
      [510, 105],
      [510, 185],
    ]);
  });

  test('leaves out an opening that is on no wall', () => {
    expect(traceOpenings([{ type: 'door', x: 300, y: 250, widthCm: 80 }]).openings).toEqual({});
  });

  test('overlapping and oversized openings still give a valid plan', () => {
    const tracedPlan = traceOpenings([
      { type: 'door', x: 510, y: 200, widthCm: 80 },
      { type: 'window', x: 510, y: 220, widthCm: 80 },
      { type: 'window', x: 300, y: 100, widthCm: 900 },
    ]);
    expect(Object.keys(tracedPlan.openings)).toHaveLength(3);
    expect(findPlanViolation(tracedPlan)).toBeNull();
  });
});

describe('rescalePlan', () => {
  const doubledPlan = getEditedPlan(rescalePlan(plan, { ...topFace, lengthCm: 800 }));

  test('scales every room', () => {
    expect(getFloorAreas(doubledPlan)).toEqual([360_000, 480_000]);
  });

  test('scales the openings with their walls', () => {
    expect(getOpeningEnds(doubledPlan, DOOR_ID)).toEqual([
      [1020, 320],
      [1020, 480],
    ]);
  });

  test('locks the typed length', () => {
    expect(getWallAt(doubledPlan, 400, 200).lockedLength).toEqual({ side: topFace.side, lengthCm: 800 });
  });

  test.each([100, 3200])('gives exactly %d cm when the thickness reaches a limit', (lengthCm) => {
    const factor = lengthCm / 400;
    const scaledPlan = getEditedPlan(rescalePlan(plan, { ...topFace, lengthCm }));
    expect(getClearLengthAt(scaledPlan, 300 * factor, 110 * factor)).toBe(lengthCm);
  });

  test('a room keeps its name', () => {
    const roomId = getRoomAt(plan, 700, 200).id;
    const namedPlan = getEditedPlan(updateRoom(plan, { roomId, label: 'Study' }));
    const scaledPlan = getEditedPlan(rescalePlan(namedPlan, { ...topFace, lengthCm: 1200 }));
    expect(getRoomAt(scaledPlan, 2100, 600)).toMatchObject({ id: roomId, label: 'Study' });
  });

  test('furniture moves with its room and keeps its size', () => {
    const item = createItem({ productId: 'sofa', x: 300, y: 200, widthCm: 200, depthCm: 90, heightCm: 80 });
    const result = rescalePlan({ ...plan, items: { [item.id]: item } }, { ...topFace, lengthCm: 800 });
    expect(getEditedPlan(result).items[item.id]).toMatchObject({ x: 600, y: 400, widthCm: 200 });
  });

  test('refuses a scale that would shrink an opening below its limit', () => {
    expect(rescalePlan(plan, { ...topFace, lengthCm: 30 }).status).toBe('refused');
  });
});
