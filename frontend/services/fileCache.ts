import { Directory, File, Paths } from 'expo-file-system';

import type { CachedFile, FileCache } from './types';

const PARTIAL_SUFFIX = '.partial';

function toCachedFile(file: File): CachedFile {
  return { name: file.name, uri: file.uri, byteCount: file.size, writtenAtMs: file.lastModified ?? 0 };
}

// The system purges `Paths.cache` at will, which would break a plan that was ready for offline use.
function getDirectory(directoryName: string): Directory {
  return new Directory(Paths.document, directoryName);
}

function getFile(directoryName: string, name: string): File {
  return new File(getDirectory(directoryName), name);
}

export const deviceFileCache: FileCache = {
  async listFiles(directoryName) {
    const directory = getDirectory(directoryName);
    if (!directory.exists) return [];
    return directory
      .list()
      .filter((entry) => entry instanceof File)
      .map(toCachedFile);
  },
  readBytes: async (directoryName, name) => getFile(directoryName, name).arrayBuffer(),
  readText: async (directoryName, name) => getFile(directoryName, name).text(),
  async writeFile(directoryName, name, content) {
    getDirectory(directoryName).create({ idempotent: true, intermediates: true });
    // An interrupted write must not leave a truncated file under `name`.
    const partialFile = getFile(directoryName, name + PARTIAL_SUFFIX);
    partialFile.create({ overwrite: true });
    partialFile.write(typeof content === 'string' ? content : new Uint8Array(content));
    await partialFile.move(getFile(directoryName, name), { overwrite: true });
    return toCachedFile(getFile(directoryName, name));
  },
  async deleteFile(directoryName, name) {
    const file = getFile(directoryName, name);
    if (file.exists) file.delete();
  },
  async deleteDirectory(directoryName) {
    const directory = getDirectory(directoryName);
    if (directory.exists) directory.delete();
  },
};
