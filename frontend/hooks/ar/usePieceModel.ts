import { useEffect, useEffectEvent } from 'react';

import { getVariantModel } from '@/domain/catalog';
import { useSaveRecentPieceMutation } from '@/store/ar';
import type { ArPiece } from '@/types/ar';

import { useProductModel, type ProductModelState } from '../scene';
import { useIsOnline } from '../sync';

/** Loads the piece's model, again after a reconnection if it failed, and records the piece as recent. */
export function usePieceModel(piece: ArPiece | undefined): ProductModelState {
  const isOnline = useIsOnline();
  const modelState = useProductModel(piece ? getVariantModel(piece.product, piece.variant).modelKey : null);
  const [saveRecentPiece] = useSaveRecentPieceMutation();
  const retryIfFailed = useEffectEvent(() => {
    if (modelState.status === 'failed') modelState.retry();
  });

  useEffect(() => {
    if (isOnline) retryIfFailed();
  }, [isOnline]);

  useEffect(() => {
    if (piece) void saveRecentPiece(piece);
  }, [piece, saveRecentPiece]);

  return modelState;
}
