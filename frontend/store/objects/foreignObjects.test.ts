import { OBJECT_PRODUCT, serveObjectProduct } from '@/dev/testing/objectFixtures';
import { openRoomPlan, waitUntilIdle } from '@/dev/testing/syncFixtures';
import { addItem, EMPTY_PRODUCT_INDEX } from '@/domain/items';
import { createRoomPlan, RED, requireApplied } from '@/domain/sync/testing/fixtures';

import { loadProducts, selectCachedProducts, selectProductEntry } from '../catalog';
import { saveRefusedEditsAsCopy } from '../plans';

async function openPlanWithObject(isOwn: boolean) {
  const placement = { product: OBJECT_PRODUCT, center: { x: 300, y: 200 } };
  const { plan: content } = requireApplied(addItem(createRoomPlan(), placement, EMPTY_PRODUCT_INDEX));
  const app = await openRoomPlan({ tier: 'starter', content });
  serveObjectProduct(app, { isOwn });
  return app;
}

test.each([
  [true, 1],
  [false, 0],
])('with isOwn %p, a copy of refused edits holds %i objects', async (isOwn, itemCount) => {
  const { api, editWall, planId, store } = await openPlanWithObject(isOwn);
  api.updateSummary(planId, { readOnly: true });
  editWall('top', { colorLeft: RED });
  await waitUntilIdle();
  const outcome = await store.dispatch(saveRefusedEditsAsCopy(planId));
  await waitUntilIdle();
  expect(Object.keys(api.getPlan(outcome.planId).content.items)).toHaveLength(itemCount);
  expect(outcome.hasOmittedObjects ?? false).toBe(!isOwn);
});

test('the offline catalogue does not offer an object that a plan showed', async () => {
  const { store } = await openPlanWithObject(false);
  await store.dispatch(loadProducts([OBJECT_PRODUCT.id]));
  expect(selectProductEntry(store.getState(), OBJECT_PRODUCT.id)).toBeDefined();
  expect(selectCachedProducts(store.getState())).toEqual([]);
});
