import { createSlice, freeze, original, type PayloadAction } from '@reduxjs/toolkit';

import { addSeenProducts, type ProductUse } from '@/domain/catalog';
import type { CachedFile } from '@/services/types';
import type { Product, ProductEntry } from '@/types/catalog';

import { plansRemoved } from '../plans/plansSlice';
import { sessionEnded } from '../session/sessionSlice';

/** The part of the state that is stored as one file. */
export interface CatalogManifest {
  /** Products that a list has shown, the most recent first. */
  seenProducts: Product[];
  /** Covers every plan that this device has loaded, whether or not it is in memory. */
  usesByPlanId: Record<string, ProductUse[]>;
}

export interface CatalogState extends CatalogManifest {
  /** Whether the account's manifest and file list have been read. */
  isRestored: boolean;
  entries: Partial<Record<string, ProductEntry>>;
  files: Partial<Record<string, CachedFile>>;
}

const initialState: CatalogState = {
  isRestored: false,
  seenProducts: [],
  usesByPlanId: {},
  entries: {},
  files: {},
};

const catalogSlice = createSlice({
  name: 'catalog',
  initialState,
  reducers: {
    catalogRestored(state, { payload }: PayloadAction<CatalogManifest & { files: CachedFile[] }>) {
      state.isRestored = true;
      state.seenProducts = addSeenProducts(payload.seenProducts, state.seenProducts);
      state.usesByPlanId = { ...payload.usesByPlanId, ...state.usesByPlanId };
      for (const file of payload.files) state.files[file.name] = file;
    },
    productsSeen(state, { payload: products }: PayloadAction<Product[]>) {
      state.seenProducts = addSeenProducts(original(state.seenProducts) ?? [], products);
    },
    entriesReceived(state, { payload: entries }: PayloadAction<ProductEntry[]>) {
      // Immer skips a frozen object, so it does not walk the points of every symbol.
      for (const entry of entries) state.entries[entry.product.id] = freeze(entry, false);
    },
    productUsesChanged(state, { payload }: PayloadAction<{ planId: string; uses: ProductUse[] }>) {
      state.usesByPlanId[payload.planId] = payload.uses;
    },
    fileWritten(state, { payload: file }: PayloadAction<CachedFile>) {
      state.files[file.name] = file;
    },
    fileRemoved(state, { payload: name }: PayloadAction<string>) {
      delete state.files[name];
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(plansRemoved, (state, { payload: planIds }) => {
        for (const planId of planIds) delete state.usesByPlanId[planId];
      })
      .addCase(sessionEnded, () => initialState),
});

export const catalogReducer = catalogSlice.reducer;
export const {
  catalogRestored,
  entriesReceived,
  fileRemoved,
  fileWritten,
  productsSeen,
  productUsesChanged,
} = catalogSlice.actions;
