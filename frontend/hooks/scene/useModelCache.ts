import { ModelCache } from '@/services/gl';
import { discardModelBytes, loadModelBytes } from '@/store/catalog';
import type { AppStore } from '@/store/createStore';
import { useAppStore } from '@/store/hooks';

const cachesByStore = new WeakMap<AppStore, ModelCache>();

function getModelCache(store: AppStore): ModelCache {
  const cache =
    cachesByStore.get(store) ??
    new ModelCache(
      (modelKey) => store.dispatch(loadModelBytes(modelKey)),
      (modelKey) => store.dispatch(discardModelBytes(modelKey)),
    );
  cachesByStore.set(store, cache);
  return cache;
}

/** The cache that every 3D and AR view shares. */
export function useModelCache(): ModelCache {
  return getModelCache(useAppStore());
}
