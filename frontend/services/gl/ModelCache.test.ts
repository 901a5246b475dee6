import { createTestGlb } from '@/dev/testing/createTestGlb';

import { ModelCache } from './ModelCache';

it('discards bytes that are no model', async () => {
  const discardBytes = jest.fn();
  const cache = new ModelCache(async () => createTestGlb().slice(0, 200), discardBytes);
  await expect(cache.acquire('sofa')).rejects.toThrow();
  expect(discardBytes).toHaveBeenCalledWith('sofa');
});

it('discards nothing when the download fails', async () => {
  const discardBytes = jest.fn();
  const cache = new ModelCache(() => Promise.reject(new Error('The network is down')), discardBytes);
  await expect(cache.acquire('sofa')).rejects.toThrow('network');
  expect(discardBytes).not.toHaveBeenCalled();
});
