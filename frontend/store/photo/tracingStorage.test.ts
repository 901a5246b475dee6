import { createTestServices } from '@/dev/testing/createTestServices';
import { createTestStore } from '@/dev/testing/createTestStore';
import { PHOTO_PLAN_RESULT } from '@/dev/testing/photoFixtures';
import { createTracing } from '@/domain/photo';
import { EMPTY_PLAN } from '@/domain/plan';

import { getMediaFileName, getMediaDirectoryName, getMediaPath } from '../media/mediaApi';
import { plansRemoved } from '../plans/plansSlice';
import { selectTracing } from './tracingSlice';
import { copyTracing, saveTracing } from './tracingThunks';

const TRACING = createTracing(PHOTO_PLAN_RESULT.tracing, EMPTY_PLAN);

async function setUp() {
  const testServices = createTestServices({ tier: 'plus' });
  const { fileCache, keyValueStorage } = testServices.services;
  const directoryName = getMediaDirectoryName(testServices.user.id);
  const store = await createTestStore(testServices);
  await store.dispatch(saveTracing('original', TRACING));
  await fileCache.writeFile(directoryName, getMediaFileName(getMediaPath(TRACING.image.key)), 'photo');
  return {
    store,
    async removePlans(...planIds) {
      store.dispatch(plansRemoved(planIds));
      await new Promise(setImmediate);
    },
    countStored: async () => ({
      rowCount: (await keyValueStorage.getAllKeys()).filter((key) => key.includes('/tracing-')).length,
      fileCount: (await fileCache.listFiles(directoryName)).length,
    }),
  };
}

test('a copy of a plan gets its tracing layer', async () => {
  const { store } = await setUp();
  await store.dispatch(copyTracing('original', 'copy'));
  expect(selectTracing(store.getState(), 'copy')).toEqual(TRACING);
});

test('removing a plan deletes its tracing row and its photo', async () => {
  const { removePlans, countStored } = await setUp();
  await removePlans('original');
  expect(await countStored()).toEqual({ rowCount: 0, fileCount: 0 });
});

test('the photo stays while a copy uses it', async () => {
  const { store, removePlans, countStored } = await setUp();
  await store.dispatch(copyTracing('original', 'copy'));
  await removePlans('original');
  expect(await countStored()).toEqual({ rowCount: 1, fileCount: 1 });
});
