import { createMemoryStorage } from '@/dev/testing/memoryStorage';

import { createChunkRows, MAX_CHUNK_LENGTH, readChunkedValues } from './chunkedValues';

describe('chunked values', () => {
  it('survive the conversion of each row to UTF-8', async () => {
    const text = '🏠'.repeat(MAX_CHUNK_LENGTH);
    const rows = createChunkRows('key', JSON.stringify(text));
    const storage = createMemoryStorage(rows.map(([key, value]) => [key, Buffer.from(value).toString()]));
    expect(await readChunkedValues(storage, ['key'])).toEqual([text]);
  });

  it('stay under 512 KB a row with three-byte characters', () => {
    const sizes = createChunkRows('key', '家'.repeat(MAX_CHUNK_LENGTH * 2)).map(([, value]) =>
      Buffer.byteLength(value),
    );
    expect(Math.max(...sizes)).toBeLessThan(512 * 1024);
  });
});
