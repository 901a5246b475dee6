import { createChangeSet } from '@/domain/plan';
import { LIMITS } from '@/types/limits.generated';

import { MAX_BATCH_LENGTH, takeBatch } from './takeBatch';

function createQueue(operationCount: number, idLength: number) {
  const changes = createChangeSet({ deletedIds: ['x'.repeat(idLength)] });
  return Array.from({ length: operationCount }, (_, index) => ({ sequenceNumber: index + 1, changes }));
}

describe('takeBatch', () => {
  it('takes the leading operations up to the count limit', () => {
    const queue = createQueue(LIMITS.maxOperationsPerRequest + 1, 1);
    expect(takeBatch(queue)).toEqual(queue.slice(0, -1));
  });

  it('stops before the operation that exceeds the size limit', () => {
    expect(takeBatch(createQueue(5, MAX_BATCH_LENGTH * 0.4))).toHaveLength(2);
  });

  it('takes an oversized operation alone', () => {
    expect(takeBatch(createQueue(2, MAX_BATCH_LENGTH * 2))).toHaveLength(1);
  });
});
