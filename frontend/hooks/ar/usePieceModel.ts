import { useEffect, useEffectEvent } from 'react';

import { getVariantModel } from '@/domain/catalog';
import type { ArPiece } from '@/types/ar';

import { useProductModel, type ProductModelState } from '../scene';
import { useIsOnline } from '../sync';

/** Loads the piece's model, again after a reconnection if it failed. */
export function usePieceModel(piece: ArPiece | undefined): ProductModelState {
  const isOnline = useIsOnline();
  const modelState = useProductModel(piece ? getVariantModel(piece.product, piece.variant).modelKey : null);
  const retryIfFailed = useEffectEvent(() => {
    if (modelState.status === 'failed') modelState.retry();
  });

  useEffect(() => {
    if (isOnline) retryIfFailed();
  }, [isOnline]);

  return modelState;
}
