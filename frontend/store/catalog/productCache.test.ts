import { createProduct } from '@/dev/inMemoryApi';
import { createTestServices, type TestServices } from '@/dev/testing/createTestServices';
import { createTestStore } from '@/dev/testing/createTestStore';
import { MAX_UNUSED_BYTE_COUNT } from '@/domain/catalog';
import { addItem, EMPTY_PRODUCT_INDEX } from '@/domain/items';
import { EMPTY_PLAN } from '@/domain/plan';
import type { Tier } from '@/types/billing';
import { LIMITS } from '@/types/limits.generated';

import type { AppStore } from '../createStore';
import { selectOfflineReadiness } from '../plans';
import { sessionEnded } from '../session';
import { loadPlan, refreshPlans } from '../sync';
import { getCatalogDirectoryName } from './accountFiles';
import {
  discardModelBytes,
  loadModelBytes,
  loadProducts,
  productsSeen,
  selectCachedProducts,
  selectProductEntry,
} from './index';

const MODEL_ROUTE = 'GET /catalog/models/{model_key}';
const LOOKUP_ROUTE = 'POST /catalog/products/lookup';
const sofa = createProduct();

/** The in-memory API and files settle within microtasks. */
const waitForBackgroundTasks = (): Promise<void> => new Promise((resolve) => setTimeout(resolve));

function createDevice(tier: Tier = 'starter'): TestServices {
  const device = createTestServices({ tier });
  device.api.catalog.addProduct(sofa);
  return device;
}

function addFurnishedPlan({ api, user }: TestServices): string {
  const result = addItem(EMPTY_PLAN, { product: sofa, center: { x: 0, y: 0 } }, EMPTY_PRODUCT_INDEX);
  if (result.status === 'refused') throw new Error(`addItem was refused: ${result.reason}`);
  return api.addPlan(user.id, { name: 'Flat', content: result.plan });
}

async function launchApp(device: TestServices): Promise<AppStore> {
  const store = await createTestStore(device);
  await waitForBackgroundTasks();
  return store;
}

async function relaunchOffline(device: TestServices): Promise<AppStore> {
  await waitForBackgroundTasks();
  device.setConnected(false);
  return launchApp(device);
}

function countRequests({ api }: TestServices, route: string): number {
  return api.requests.filter((request) => request.route === route).length;
}

describe('entries', () => {
  test('a placed product keeps its symbol after an offline launch', async () => {
    const device = createDevice();
    const planId = addFurnishedPlan(device);
    await (await launchApp(device)).dispatch(loadPlan(planId, 'always'));

    const store = await relaunchOffline(device);

    expect(selectProductEntry(store.getState(), sofa.id)?.symbols).toHaveProperty([sofa.modelKey]);
  });

  test('a seen product is listed after an offline launch', async () => {
    const device = createDevice();
    (await launchApp(device)).dispatch(productsSeen([sofa]));

    const store = await relaunchOffline(device);

    expect(selectCachedProducts(store.getState())).toEqual([sofa]);
  });

  test('a product that was only seen gets its symbol after reconnecting', async () => {
    const device = createDevice();
    const store = await launchApp(device);
    store.dispatch(productsSeen([sofa]));
    device.setConnected(false);
    await store.dispatch(loadProducts([sofa.id]));
    expect(selectProductEntry(store.getState(), sofa.id)).toEqual({ product: sofa, symbols: {} });

    device.setConnected(true);
    await store.dispatch(loadProducts([sofa.id]));

    expect(selectProductEntry(store.getState(), sofa.id)?.symbols).toHaveProperty([sofa.modelKey]);
  });

  test('concurrent loads share requests of the largest size that the API takes', async () => {
    const device = createDevice();
    const store = await launchApp(device);
    const ids = Array.from({ length: LIMITS.maxProductLookupCount + 1 }, (_, index) => `product-${index}`);

    await Promise.all(ids.map((id) => store.dispatch(loadProducts([id]))));

    expect(countRequests(device, LOOKUP_ROUTE)).toBe(2);
  });

  test('a stored entry is replaced when the product has changed', async () => {
    const device = createDevice();
    await (await launchApp(device)).dispatch(loadProducts([sofa.id]));
    device.api.catalog.addProduct({ ...sofa, name: 'Renamed sofa' });

    const store = await launchApp(device);
    await store.dispatch(loadProducts([sofa.id]));

    expect(selectProductEntry(store.getState(), sofa.id)?.product.name).toBe('Renamed sofa');
  });

  test('products load with nobody signed in', async () => {
    const store = await createTestStore(createDevice(), { isSignedIn: false });

    await store.dispatch(loadProducts([sofa.id]));

    expect(selectProductEntry(store.getState(), sofa.id)?.product).toEqual(sofa);
  });
});

describe('models', () => {
  test('a model is downloaded once', async () => {
    const device = createDevice();
    const store = await launchApp(device);

    await Promise.all([1, 2].map(() => store.dispatch(loadModelBytes(sofa.modelKey))));

    expect(countRequests(device, MODEL_ROUTE)).toBe(1);
  });

  test('a discarded model is downloaded again, also after a launch', async () => {
    const device = createDevice();
    const store = await launchApp(device);
    await store.dispatch(loadModelBytes(sofa.modelKey));

    await store.dispatch(discardModelBytes(sofa.modelKey));
    await (await launchApp(device)).dispatch(loadModelBytes(sofa.modelKey));

    expect(countRequests(device, MODEL_ROUTE)).toBe(2);
  });

  test('a refused download rejects with the code from its JSON body', async () => {
    const device = createDevice();
    const store = await launchApp(device);
    device.api.failRequests(MODEL_ROUTE, 'product_locked');

    await expect(store.dispatch(loadModelBytes(sofa.modelKey))).rejects.toMatchObject({
      code: 'product_locked',
    });
  });

  test('a model still loads on a full device', async () => {
    const device = createDevice();
    const store = await launchApp(device);
    jest.spyOn(device.services.fileCache, 'writeFile').mockRejectedValue(new Error('No space left'));
    jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);

    await expect(store.dispatch(loadModelBytes(sofa.modelKey))).resolves.toBe(
      device.api.catalog.models.get(sofa.modelKey),
    );
  });

  test('an unused model past the size limit is evicted, and a placed one is not', async () => {
    const device = createDevice('professional');
    addFurnishedPlan(device);
    for (const modelKey of [sofa.modelKey, 'unused'])
      device.api.catalog.models.set(modelKey, new ArrayBuffer(MAX_UNUSED_BYTE_COUNT + 1));
    await (await launchApp(device)).dispatch(loadModelBytes('unused'));

    const store = await relaunchOffline(device);

    await expect(store.dispatch(loadModelBytes('unused'))).rejects.toMatchObject({ code: 'network_error' });
    expect((await store.dispatch(loadModelBytes(sofa.modelKey))).byteLength).toBe(MAX_UNUSED_BYTE_COUNT + 1);
  });
});

describe('offline access', () => {
  test('a lower tier downloads no model ahead of its use', async () => {
    const device = createDevice('starter');
    const planId = addFurnishedPlan(device);

    await (await launchApp(device)).dispatch(loadPlan(planId, 'always'));
    await waitForBackgroundTasks();

    expect(countRequests(device, MODEL_ROUTE)).toBe(0);
  });

  test('Professional is not ready until the models of its plans are stored', async () => {
    const device = createDevice('professional');
    addFurnishedPlan(device);
    device.api.failRequests(MODEL_ROUTE, 'internal_error', Infinity);
    const store = await launchApp(device);
    expect(selectOfflineReadiness(store.getState()).status).toBe('preparing');

    device.api.failRequests(MODEL_ROUTE, 'internal_error', 0);
    await store.dispatch(refreshPlans());
    await waitForBackgroundTasks();

    expect(selectOfflineReadiness(store.getState()).status).toBe('ready');
  });
});

describe('accounts', () => {
  test('another account does not get the products that the first has seen', async () => {
    const device = createDevice();
    const firstStore = await launchApp(device);
    firstStore.dispatch(productsSeen([sofa]));
    await waitForBackgroundTasks();
    const otherAccount = createTestServices({
      user: { id: 'other-user' },
      services: { fileCache: device.services.fileCache },
    });

    const store = await launchApp(otherAccount);

    expect(selectCachedProducts(store.getState())).toEqual([]);
  });

  test('deleting the account deletes its files', async () => {
    const device = createDevice();
    const store = await launchApp(device);
    await store.dispatch(loadModelBytes(sofa.modelKey));

    store.dispatch(sessionEnded({ userId: device.user.id, reason: 'account_deleted' }));

    expect(await device.services.fileCache.listFiles(getCatalogDirectoryName(device.user.id))).toEqual([]);
  });
});
