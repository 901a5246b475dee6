import { createSelector } from '@reduxjs/toolkit';

import {
  getEntryFileName,
  getProductUses,
  getUseAssets,
  type Asset,
  type ProductUse,
} from '@/domain/catalog';
import { isObjectId } from '@/domain/objects';
import type { HttpRequest } from '@/services/http';
import type { Product, ProductEntry } from '@/types/catalog';

import { selectCapabilities } from '../billing/billingSlice';
import type { RootState } from '../createStore';

export function selectProductEntry(state: RootState, productId: string): ProductEntry | undefined {
  return state.catalog.entries[productId];
}

export function selectCachedFileUri(state: RootState, fileName: string): string | undefined {
  return state.catalog.files[fileName]?.uri;
}

const selectEntries = (state: RootState) => state.catalog.entries;

const selectProductUses = createSelector([(state: RootState) => state.catalog.usesByPlanId], (usesByPlanId) =>
  Object.values(usesByPlanId).flat(),
);

export const selectPlacedProductIds = createSelector([selectProductUses], (uses) => [
  ...new Set(uses.map(({ productId }) => productId)),
]);

/** The models and thumbnails of the placed products whose entries are known. */
export const selectPlacedAssets = createSelector(
  [selectProductUses, selectEntries],
  (uses, entries): Asset[] =>
    uses.flatMap((use) => {
      const entry = entries[use.productId];
      return entry ? getUseAssets(use, entry.product) : [];
    }),
);

/** The token of an open link whose plan places the product. */
export function selectProductLinkToken(state: RootState, productId: string): string | undefined {
  return Object.entries(state.sharing.links).find(([, link]) =>
    Object.values(link?.linkedPlan?.replica.plan.items ?? {}).some((item) => item.productId === productId),
  )?.[0];
}

/** What a request for the asset adds when only someone else's plan entitles the device to it. */
export function selectAssetGrant(
  state: RootState,
  { fileName, modelKey }: Asset,
): Pick<HttpRequest, 'params' | 'linkToken'> {
  if (isObjectId(modelKey)) return { linkToken: selectProductLinkToken(state, modelKey) };
  if (selectCapabilities(state)?.hasFullCatalog) return {};
  const needsAsset = (use: ProductUse): boolean => {
    const entry = selectProductEntry(state, use.productId);
    return !!entry && getUseAssets(use, entry.product).some((asset) => asset.fileName === fileName);
  };
  for (const [linkToken, link] of Object.entries(state.sharing.links)) {
    if (link?.linkedPlan && getProductUses(link.linkedPlan.replica.plan.items).some(needsAsset))
      return { params: { planId: link.linkedPlan.summary.id }, linkToken };
  }
  for (const [planId, uses] of Object.entries(state.catalog.usesByPlanId)) {
    if (state.plans.records[planId]?.summary.sharedBy && uses.some(needsAsset)) return { params: { planId } };
  }
  return {};
}

/** The files that are never evicted. */
export const selectPlacedFileNames = createSelector(
  [selectPlacedProductIds, selectPlacedAssets],
  (productIds, assets) => [...productIds.map(getEntryFileName), ...assets.map(({ fileName }) => fileName)],
);

/** Whether the entry, model and thumbnail of every placed product is on the device. */
export const selectArePlacedProductsCached = createSelector(
  [(state: RootState) => state.catalog, selectPlacedProductIds, selectPlacedFileNames],
  ({ isRestored, entries, files }, productIds, fileNames) =>
    isRestored && productIds.every((id) => id in entries) && fileNames.every((name) => name in files),
);

/** What the catalogue offers with no connection. */
export const selectCachedProducts = createSelector(
  [(state: RootState) => state.catalog.seenProducts, selectEntries],
  (seenProducts, entries): Product[] => [
    ...Object.values(entries).flatMap((entry) =>
      entry && !isObjectId(entry.product.id) ? entry.product : [],
    ),
    ...seenProducts.filter(({ id }) => !(id in entries)),
  ],
);
