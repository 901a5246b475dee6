import { TEST_PASSWORD } from '@/dev/inMemoryApi';
import { createTestServices } from '@/dev/testing/createTestServices';
import { createTestStore } from '@/dev/testing/createTestStore';

import { endSession, signIn } from '../session';
import { getMediaDirectoryName, mediaApi } from './mediaApi';
import { uploadMedia } from './uploadMedia';

afterEach(() => jest.useRealTimers());

describe('uploadMedia', () => {
  async function runUpload(uploadBytes, prepareApi = (_api) => undefined) {
    const testServices = createTestServices({ services: { uploadBytes } });
    const store = await createTestStore(testServices);
    prepareApi(testServices.api);
    jest.useFakeTimers();
    const outcome = store
      .dispatch(uploadMedia({ purpose: 'photo', bytes: new ArrayBuffer(8) }))
      .catch(({ code }) => code);
    await jest.advanceTimersByTimeAsync(10_000);
    return outcome;
  }

  test('gives up after three retries', async () => {
    const uploadBytes = jest.fn().mockRejectedValue(new Error('The connection dropped'));
    expect(await runUpload(uploadBytes)).toBe('network_error');
    expect(uploadBytes).toHaveBeenCalledTimes(4);
  });

  test('a retry continues from the step that failed', async () => {
    const uploadBytes = jest.fn();
    const key = await runUpload(uploadBytes, (api) =>
      api.failRequests('POST /media/{key}/complete', 'lost_response', 3),
    );
    expect(key).toBe('upload-1');
    expect(uploadBytes).toHaveBeenCalledTimes(1);
  });

  test('a refused image is not retried', async () => {
    expect(
      await runUpload(jest.fn(), (api) => api.failRequests('POST /media/{key}/complete', 'image_damaged')),
    ).toBe('image_damaged');
  });
});

describe('getMediaFile', () => {
  const loadFile = (store) =>
    store.dispatch(mediaApi.endpoints.getMediaFile.initiate('/media/key', { subscribe: false }));

  test('a picture that was seen loads offline after a restart', async () => {
    const testServices = createTestServices();
    const { data: uri } = await loadFile(await createTestStore(testServices));
    testServices.setConnected(false);
    expect(await loadFile(await createTestStore(testServices))).toMatchObject({ isSuccess: true, data: uri });
  });

  test('another account does not get the stored picture', async () => {
    const testServices = createTestServices();
    const store = await createTestStore(testServices);
    await loadFile(store);
    await store.dispatch(endSession('signed_out'));
    const { email } = testServices.api.addUser({ email: 'other@example.com' });
    await store.dispatch(signIn({ email, password: TEST_PASSWORD }));
    testServices.api.failRequests('GET /media/{key}', 'media_not_found');
    expect(await loadFile(store)).toMatchObject({ error: { code: 'media_not_found' } });
  });

  test('deleting the account deletes its pictures', async () => {
    const testServices = createTestServices();
    const store = await createTestStore(testServices);
    await loadFile(store);
    await store.dispatch(endSession('account_deleted'));
    expect(
      await testServices.services.fileCache.listFiles(getMediaDirectoryName(testServices.user.id)),
    ).toEqual([]);
  });
});
