import type { CachedFile, FileCache } from '@/services/types';

type Content = string | ArrayBuffer;

/** `writtenAtMs` counts the writes, so files keep their order whatever the clock does. */
export function createMemoryFileCache(): FileCache {
  const directories = new Map<string, Map<string, { file: CachedFile; content: Content }>>();
  let writeCount = 0;

  function getContent(directoryName: string, name: string): Content {
    const entry = directories.get(directoryName)?.get(name);
    if (!entry) throw new Error(`The directory "${directoryName}" has no file "${name}"`);
    return entry.content;
  }

  return {
    listFiles: async (directoryName) =>
      [...(directories.get(directoryName)?.values() ?? [])].map(({ file }) => file),
    readBytes: async (directoryName, name) => getContent(directoryName, name) as ArrayBuffer,
    readText: async (directoryName, name) => getContent(directoryName, name) as string,
    async writeFile(directoryName, name, content) {
      writeCount += 1;
      const byteCount = typeof content === 'string' ? content.length : content.byteLength;
      const file = { name, uri: `file:///${directoryName}/${name}`, byteCount, writtenAtMs: writeCount };
      const directory = directories.get(directoryName) ?? new Map();
      directories.set(directoryName, directory.set(name, { file, content }));
      return file;
    },
    deleteFile: async (directoryName, name) => void directories.get(directoryName)?.delete(name),
    deleteDirectory: async (directoryName) => void directories.delete(directoryName),
  };
}
