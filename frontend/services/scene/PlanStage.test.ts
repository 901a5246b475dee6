import { Box3, Vector3 } from 'three';

import { createProduct } from '@/dev/inMemoryApi/catalog';
import { createTestGlb } from '@/dev/testing/createTestGlb';
import { createGlStandIn, glUsage } from '@/dev/testing/glStandIn';
import type { Point } from '@/domain/geometry';
import { createItem } from '@/domain/plan';
import type { SpacePoint } from '@/domain/scene';
import { createRoomPlan } from '@/domain/scene/testing/plans';
import { createTwoBedroomFlat } from '@/domain/templates';
import { GlRenderer, ModelCache } from '@/services/gl';
import type { PlacedItem, Plan } from '@/types/plan';

import { toSceneVector } from './coordinates';
import { PlanStage, type StageContent } from './PlanStage';
import { SceneTouchHandler } from './SceneTouchHandler';

const AREA = { width: 390, height: 844, top: 0, bottom: 0 };
const SOFA = createProduct();
const AT_REST = { x: 0, y: 0 };

function addSofas(plan: Plan, count: number, fields: Partial<PlacedItem> = {}): Plan {
  const size = { widthCm: 220, depthCm: 90, heightCm: 84 };
  const items = Array.from({ length: count }, (_, index) =>
    createItem({ id: `sofa${index}`, productId: SOFA.id, x: 200 + index * 5, y: 150, ...size, ...fields }),
  );
  return { ...plan, items: Object.fromEntries(items.map((item) => [item.id, item])) };
}

async function openView(
  plan: Plan,
  fields: Partial<StageContent> = {},
  loadBytes = jest.fn(async () => createTestGlb()),
) {
  const content: StageContent = {
    plan,
    products: new Map([[SOFA.id, { product: SOFA, symbols: {} }]]),
    selection: null,
    selectionColor: '#2563EB',
    area: AREA,
    mode: 'orbit',
    isMotionReduced: false,
    ...fields,
  };
  const onModelCountsChange = jest.fn();
  const stage = new PlanStage(content, new ModelCache(loadBytes), { onModelCountsChange });
  stage.setContent(content);
  const renderer = new GlRenderer(createGlStandIn(), stage, AREA);
  await jest.runAllTimersAsync();
  const closeView = () => {
    renderer.dispose();
    stage.releaseModels();
  };
  return { stage, renderer, content, loadBytes, onModelCountsChange, closeView };
}

function measureSofaCm({ scene }: PlanStage): number[] {
  const size = new Box3().setFromObject(scene.getObjectByName('item:sofa0')!).getSize(new Vector3());
  return size.toArray().map((meters) => Math.round(meters * 100));
}

function toScreenPoint({ camera }: PlanStage, point: SpacePoint): Point {
  const { x, y } = toSceneVector(point).project(camera);
  return { x: ((x + 1) * AREA.width) / 2, y: ((1 - y) * AREA.height) / 2 };
}

beforeEach(() => {
  jest.useFakeTimers({ doNotFake: ['nextTick'] });
  globalThis.requestAnimationFrame = (callback) => Number(setTimeout(() => callback(Date.now()), 16));
  globalThis.cancelAnimationFrame = (id) => clearTimeout(id as number);
  glUsage.liveObjects.clear();
});
afterEach(() => jest.useRealTimers());

describe('drawing', () => {
  it.each(['orbit', 'walk'] as const)(
    'takes at most 150 draw calls for a flat with 60 items in %s mode',
    async (mode) => {
      const { stage, content } = await openView(addSofas(createTwoBedroomFlat(), 60), { mode });
      Object.assign(glUsage, { drawCallCount: 0, frameCount: 0 });
      // New content draws the shadow map again.
      stage.setContent(content);
      await jest.runAllTimersAsync();
      expect(glUsage.frameCount).toBe(1);
      expect(glUsage.drawCallCount).toBeGreaterThan(60);
      expect(glUsage.drawCallCount).toBeLessThanOrEqual(150);
    },
  );

  it('draws no frame while idle', async () => {
    await openView(addSofas(createRoomPlan(), 1));
    glUsage.frameCount = 0;
    await jest.advanceTimersByTimeAsync(10_000);
    expect(glUsage.frameCount).toBe(0);
  });

  it('holds back a frame in the background and draws it on return', async () => {
    const { stage, renderer } = await openView(createRoomPlan());
    glUsage.frameCount = 0;
    renderer.setPaused(true);
    stage.requestFrame();
    await jest.runAllTimersAsync();
    expect(glUsage.frameCount).toBe(0);
    renderer.setPaused(false);
    await jest.runAllTimersAsync();
    expect(glUsage.frameCount).toBe(1);
  });

  it('leaves no GPU object after 20 views have been opened, edited and closed', async () => {
    const flat = addSofas(createTwoBedroomFlat(), 2);
    for (let index = 0; index < 20; index++) {
      const { stage, content, closeView } = await openView(flat);
      stage.setContent({
        ...content,
        plan: addSofas(createRoomPlan(), 1),
        selection: { type: 'item', itemId: 'sofa0' },
      });
      await jest.runAllTimersAsync();
      expect(glUsage.liveObjects.size).toBeGreaterThan(0);
      closeView();
      await jest.runAllTimersAsync();
    }
    expect(glUsage.liveObjects.size).toBe(0);
  });
});

describe('items', () => {
  it('scales and turns a model to its item', async () => {
    const { stage } = await openView(addSofas(createRoomPlan(), 1, { rotationDeg: 90 }));
    expect(measureSofaCm(stage)).toEqual([90, 84, 220]);
  });

  it('loads a model once for all its items', async () => {
    const { loadBytes } = await openView(addSofas(createRoomPlan(), 3));
    expect(loadBytes).toHaveBeenCalledTimes(1);
  });

  it('shows a box of the right size while the model loads', async () => {
    const { stage, onModelCountsChange } = await openView(
      addSofas(createRoomPlan(), 1),
      {},
      jest.fn(() => new Promise(() => undefined)),
    );
    expect(measureSofaCm(stage)).toEqual([220, 84, 90]);
    expect(onModelCountsChange).toHaveBeenLastCalledWith({
      unknownCount: 0,
      loadingCount: 1,
      failedCount: 0,
    });
  });

  it('loads a failed model again on retry', async () => {
    const loadBytes = jest.fn(async () => createTestGlb()).mockRejectedValueOnce(new Error('Offline'));
    const { stage, onModelCountsChange } = await openView(addSofas(createRoomPlan(), 2), {}, loadBytes);
    expect(onModelCountsChange).toHaveBeenLastCalledWith({
      unknownCount: 0,
      loadingCount: 0,
      failedCount: 2,
    });
    stage.retryModels();
    await jest.runAllTimersAsync();
    expect(onModelCountsChange).toHaveBeenLastCalledWith({
      unknownCount: 0,
      loadingCount: 0,
      failedCount: 0,
    });
  });
});

describe('touches', () => {
  it.each([
    [
      { x: 200, y: 150, heightCm: 84 },
      { type: 'item', itemId: 'sofa0' },
    ],
    [
      { x: 200, y: 5, heightCm: 200 },
      { type: 'wall', wallId: 'top', side: 'right' },
    ],
    // The near wall would hide this point if it had not dropped away.
    [{ x: 200, y: 260, heightCm: 0 }, { type: 'room' }],
  ])('finds what is drawn at %j', async (point, selection) => {
    const { stage } = await openView(addSofas(createRoomPlan(), 1));
    expect(stage.findSelectionAt(toScreenPoint(stage, point))).toMatchObject(selection);
  });

  async function dragSofa(fields: Partial<PlacedItem>) {
    const { stage } = await openView(addSofas(createRoomPlan(), 1, fields), {
      selection: { type: 'item', itemId: 'sofa0' },
    });
    const handler = new SceneTouchHandler(stage);
    handler.beginTouch(toScreenPoint(stage, { x: 200, y: 150, heightCm: 84 }));
    handler.startDrag(true);
    handler.updateDrag('rotate', toScreenPoint(stage, { x: 230, y: 170, heightCm: 84 }), AT_REST);
    return handler.finishDrag('rotate', AT_REST);
  }

  it('moves the selected item with the finger', async () => {
    expect((await dragSofa({}))?.changes.items).toMatchObject([
      { x: expect.closeTo(230, 0), y: expect.closeTo(170, 0) },
    ]);
  });

  it('does not move a locked item', async () => {
    expect(await dragSofa({ locked: true })).toBeNull();
  });
});
