import { getModelAsset, getThumbnailAsset } from '@/domain/catalog';

import type { AppThunk } from '../createStore';
import { getProductCache } from './productCache';

/** Puts the products' entries in the state, from the device and then from the API. Never rejects. */
export function loadProducts(productIds: readonly string[]): AppThunk<Promise<void>> {
  return (dispatch) => dispatch(getProductCache()).loadEntries(productIds);
}

/** Puts a thumbnail's file on the device, or rejects with `ApiError`. */
export function cacheThumbnail(modelKey: string, color: string): AppThunk<Promise<unknown>> {
  return (dispatch) => dispatch(getProductCache()).loadAsset(getThumbnailAsset(modelKey, color));
}

/** Resolves to a GLB from the device or the API, or rejects with `ApiError`. */
export function loadModelBytes(modelKey: string): AppThunk<Promise<ArrayBuffer>> {
  return (dispatch) => dispatch(getProductCache()).loadAsset(getModelAsset(modelKey));
}

/** Removes a GLB that has proved corrupt from the device. Never rejects. */
export function discardModelBytes(modelKey: string): AppThunk<Promise<void>> {
  return (dispatch) => dispatch(getProductCache()).discardAsset(getModelAsset(modelKey));
}
