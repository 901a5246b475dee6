import { useMemo } from 'react';

import { listItemPieces, listSuggestedPieces } from '@/domain/ar';
import { useGetRecentPiecesQuery } from '@/store/ar';
import type { ArPiece } from '@/types/ar';
import type { Plan } from '@/types/plan';

import { useHasFullCatalog, usePlanProducts, useProductSearch, type ProductSearch } from '../catalog';

const NO_PIECES: ArPiece[] = [];

export interface PieceLists {
  planPieces: ArPiece[];
  recentPieces: ArPiece[];
  /** Offline, the products on this device. */
  suggestedPieces: ArPiece[];
  suggestionSearch: ProductSearch;
}

/** The pieces on offer in the AR tab and the tray. */
export function usePieceLists(plan: Plan): PieceLists {
  const planProducts = usePlanProducts(plan);
  const recentPieces = useGetRecentPiecesQuery().data ?? NO_PIECES;
  const suggestionSearch = useProductSearch({ room: 'living' }, useHasFullCatalog());
  const planPieces = useMemo(
    () => listItemPieces(Object.values(plan.items), planProducts),
    [plan.items, planProducts],
  );
  const suggestedPieces = useMemo(
    () => listSuggestedPieces(suggestionSearch.products, [...planPieces, ...recentPieces]),
    [suggestionSearch.products, planPieces, recentPieces],
  );
  return { planPieces, recentPieces, suggestedPieces, suggestionSearch };
}
