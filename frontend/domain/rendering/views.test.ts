import { getDirection, getDirectionFromAngle, getDotProduct } from '@/domain/geometry';
import { EMPTY_PRODUCT_INDEX, getItemAxes } from '@/domain/items';
import { findRoomAt } from '@/domain/plan';
import { CameraController } from '@/domain/scene';
import { createDividedPlan, createRoomPlan } from '@/domain/scene/testing/plans';
import { createTwoBedroomFlat, PLAN_TEMPLATES } from '@/domain/templates';

import { findCameraObstacle, findFreeView } from './cameraObstacles';
import { createViewScene, createWalkView, getControllerView, setControllerView } from './pictureView';
import { listViewableRooms, suggestView } from './suggestedView';

const AREA = { width: 390, height: 219, top: 0, bottom: 0 };

const createView = (x, y, headingDeg = 0) => createWalkView({ x, y, headingDeg, pitchDeg: 0 });

describe('a suggested view', () => {
  it.each(PLAN_TEMPLATES)('stands free in its own room, in every room of $name', ({ createPlan }) => {
    const plan = createPlan();
    const rooms = listViewableRooms(plan);
    const views = rooms.map(({ id }) => createWalkView(suggestView(plan, id)));
    expect(views.map((view) => findRoomAt(plan, view.camera))).toEqual(rooms);
    expect(views.filter((view) => findCameraObstacle(plan, view))).toEqual([]);
  });

  it('shows the front of the bed in a bedroom', () => {
    const plan = createTwoBedroomFlat();
    const bed = Object.values(plan.items).find(
      ({ widthCm, depthCm }) => widthCm > 130 && depthCm > 190 && widthCm < depthCm,
    );
    const walker = suggestView(plan, findRoomAt(plan, bed).id);
    expect(
      getDotProduct(getDirection(walker, bed), getDirectionFromAngle(walker.headingDeg)),
    ).toBeGreaterThan(0.85);
    expect(getDotProduct(getDirection(bed, walker), getItemAxes(bed).front)).toBeGreaterThan(0);
  });

  it('has the window of an empty room in the picture', () => {
    const plan = createRoomPlan({}, { type: 'window' });
    const walker = suggestView(plan, listViewableRooms(plan)[0].id);
    const toWindow = getDirection(walker, { x: 150, y: 0 });
    expect(getDotProduct(toWindow, getDirectionFromAngle(walker.headingDeg))).toBeGreaterThan(0.85);
  });
});

describe('an obstacle', () => {
  it.each([
    ['window', 'wall'],
    ['door', null],
  ])('in the middle of a %s is %s', (type, expected) => {
    const plan = createRoomPlan({}, { type, sillCm: 0, heightCm: 200 });
    expect(findCameraObstacle(plan, createView(150, 0))).toBe(expected);
  });

  it('is not a divider, which has no body', () => {
    expect(findCameraObstacle(createDividedPlan({ kind: 'divider' }), createView(200, 100))).toBeNull();
  });

  it('is left toward the room that the camera faces', () => {
    expect(findFreeView(createDividedPlan(), createView(200, 100, 90)).camera.y).toBeGreaterThan(120);
  });

  it('is left toward the inside of an outer wall, also by a camera that faces out', () => {
    expect(findFreeView(createRoomPlan(), createView(200, 0, -90)).camera.y).toBeGreaterThan(20);
  });
});

it.each(['walk', 'orbit'])('restores a stored %s view', (mode) => {
  const plan = createRoomPlan();
  const source = new CameraController(plan, AREA);
  source.jumpToMode(mode);
  const view = getControllerView(source);
  const controller = new CameraController(plan, AREA);
  controller.dragBy('rotate', { x: 90, y: 40 });
  setControllerView(controller, plan, view);
  for (const [name, value] of Object.entries(getControllerView(controller).camera))
    expect(value).toBeCloseTo(view.camera[name]);
});

it('sends the camera of a view unchanged', () => {
  const view = createView(120.1, 80.3, 33.3);
  expect(createViewScene(createRoomPlan(), EMPTY_PRODUCT_INDEX, view).camera).toEqual(view.camera);
});
