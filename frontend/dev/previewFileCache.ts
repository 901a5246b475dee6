import type { CachedFile, FileCache } from '@/services/types';

const WRITTEN_AT_HEADER = 'x-written-at';

async function toCachedFile(name: string, response: Response): Promise<CachedFile> {
  const blob = await response.blob();
  const writtenAtMs = Number(response.headers.get(WRITTEN_AT_HEADER));
  return { name, uri: URL.createObjectURL(blob), byteCount: blob.size, writtenAtMs };
}

async function readFile(directoryName: string, name: string): Promise<Response> {
  const response = await caches.match(`/${name}`, { cacheName: directoryName });
  if (!response) throw new Error(`The directory "${directoryName}" has no file "${name}"`);
  return response;
}

/** Keeps each directory in a cache of the browser's Cache Storage. */
export const previewFileCache: FileCache = {
  async listFiles(directoryName) {
    const requests = await (await caches.open(directoryName)).keys();
    const names = requests.map(({ url }) => new URL(url).pathname.slice(1));
    return Promise.all(names.map(async (name) => toCachedFile(name, await readFile(directoryName, name))));
  },
  readBytes: async (directoryName, name) => (await readFile(directoryName, name)).arrayBuffer(),
  readText: async (directoryName, name) => (await readFile(directoryName, name)).text(),
  async writeFile(directoryName, name, content) {
    const response = new Response(content, { headers: { [WRITTEN_AT_HEADER]: String(Date.now()) } });
    await (await caches.open(directoryName)).put(`/${name}`, response.clone());
    return toCachedFile(name, response);
  },
  async deleteFile(directoryName, name) {
    await (await caches.open(directoryName)).delete(`/${name}`);
  },
  async deleteDirectory(directoryName) {
    await caches.delete(directoryName);
  },
};
