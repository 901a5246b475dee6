import { useEffect } from 'react';

import { useSaveRecentPieceMutation } from '@/store/ar';
import type { ArPiece } from '@/types/ar';

/** Keeps `piece` first among the account's recent pieces. */
export function useRecordRecentPiece(piece: ArPiece | undefined): void {
  const [saveRecentPiece] = useSaveRecentPieceMutation();
  useEffect(() => {
    if (piece) void saveRecentPiece(piece);
  }, [piece, saveRecentPiece]);
}
