import { useEffect, useMemo, useState } from 'react';

import type { ProductModel } from '@/services/gl';

import { useModelCache } from './useModelCache';

export interface ProductModelState {
  status: 'loading' | 'ready' | 'failed';
  model: ProductModel | null;
  retry(): void;
}

/** Holds one model for as long as the component is mounted. A `modelKey` of `null` stays loading. */
export function useProductModel(modelKey: string | null): ProductModelState {
  const modelCache = useModelCache();
  const [attemptCount, setAttemptCount] = useState(0);
  const request = useMemo(() => ({ modelKey, attemptCount }), [modelKey, attemptCount]);
  const [result, setResult] = useState<{ request: object; model: ProductModel | null } | null>(null);

  useEffect(() => {
    const { modelKey: requestedKey } = request;
    if (requestedKey === null) return;
    let isCurrent = true;
    void modelCache
      .acquire(requestedKey)
      .catch(() => null)
      .then((model) => isCurrent && setResult({ request, model }));
    return () => {
      isCurrent = false;
      modelCache.release(requestedKey);
    };
  }, [modelCache, request]);

  const retry = (): void => setAttemptCount((count) => count + 1);
  if (result?.request !== request) return { status: 'loading', model: null, retry };
  return { status: result.model ? 'ready' : 'failed', model: result.model, retry };
}
