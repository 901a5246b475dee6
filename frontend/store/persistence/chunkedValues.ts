import type { KeyValueStorage } from '@/services/types';

/** In UTF-16 code units. Each takes at most 3 bytes of UTF-8, which keeps a row under 512 KB. */
export const MAX_CHUNK_LENGTH = 160_000;

function isHighSurrogate(codeUnit: number): boolean {
  return codeUnit >= 0xd800 && codeUnit <= 0xdbff;
}

/** Never splits a surrogate pair, since storage would replace each half. */
function splitIntoChunks(text: string): string[] {
  const chunks: string[] = [];
  for (let start = 0; start < text.length;) {
    let end = start + MAX_CHUNK_LENGTH;
    if (isHighSurrogate(text.charCodeAt(end - 1))) end -= 1;
    chunks.push(text.slice(start, end));
    start = end;
  }
  return chunks;
}

/** The rows `<key>/0`, `<key>/1`, ... that hold `json`. The first starts with their count and a colon. */
export function createChunkRows(key: string, json: string): [key: string, value: string][] {
  const chunks = splitIntoChunks(json);
  return chunks.map((chunk, part) => [`${key}/${part}`, part === 0 ? `${chunks.length}:${chunk}` : chunk]);
}

async function readRows(storage: KeyValueStorage, keys: string[]): Promise<string[]> {
  if (keys.length === 0) return [];
  const values = new Map(await storage.multiGet(keys));
  return keys.map((key) => {
    const value = values.get(key);
    if (value == null) throw new Error(`Storage row ${key} is missing`);
    return value;
  });
}

/** Reads and parses the values that `createChunkRows` stored under `keys`. */
export async function readChunkedValues<Value>(storage: KeyValueStorage, keys: string[]): Promise<Value[]> {
  const firstRows = await readRows(
    storage,
    keys.map((key) => `${key}/0`),
  );
  const values: Value[] = [];
  for (const [index, row] of firstRows.entries()) {
    const separatorIndex = row.indexOf(':');
    const otherRowCount = Number(row.slice(0, separatorIndex)) - 1;
    const otherKeys = Array.from({ length: otherRowCount }, (_, part) => `${keys[index]}/${part + 1}`);
    const otherRows = otherKeys.length > 0 ? await readRows(storage, otherKeys) : [];
    values.push(JSON.parse(row.slice(separatorIndex + 1) + otherRows.join('')));
  }
  return values;
}
