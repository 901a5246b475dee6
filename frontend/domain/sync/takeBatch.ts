import { LIMITS } from '@/types/limits.generated';
import type { Operation } from '@/types/sync';

/** In UTF-16 code units of JSON: far below the body limit, and small enough for a slow connection. */
export const MAX_BATCH_LENGTH = 256_000;

/** The leading operations of `queue` that fit one request. The first is taken whatever its size. */
export function takeBatch(queue: readonly Operation[]): Operation[] {
  const batch: Operation[] = [];
  let batchLength = 0;
  for (const operation of queue.slice(0, LIMITS.maxOperationsPerRequest)) {
    batchLength += JSON.stringify(operation).length;
    if (batch.length > 0 && batchLength > MAX_BATCH_LENGTH) break;
    batch.push(operation);
  }
  return batch;
}
