import { getModelAsset } from '@/domain/catalog';

import type { AppThunk } from '../createStore';
import { getProductCache } from './productCache';

/** Puts the products' entries in the state, from the device and then from the API. Never rejects. */
export function loadProducts(productIds: readonly string[]): AppThunk<Promise<void>> {
  return (dispatch) => dispatch(getProductCache()).loadEntries(productIds);
}

/**
 * Resolves to a GLB from the device or the API, or rejects with `ApiError`. `publicUrl` replaces the
 * catalogue's route for a caller whose access comes from a share link.
 */
export function loadModelBytes(modelKey: string, publicUrl?: string): AppThunk<Promise<ArrayBuffer>> {
  return (dispatch) => {
    const cache = dispatch(getProductCache());
    const asset = getModelAsset(modelKey);
    return publicUrl
      ? cache.loadAsset({ ...asset, url: publicUrl }, { isPublic: true })
      : cache.loadAsset(asset);
  };
}
