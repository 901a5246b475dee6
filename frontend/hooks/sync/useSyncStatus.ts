import { useAppSelector } from '@/store/hooks';
import { selectOfflineReadiness, selectPendingChangeCount, type OfflineReadiness } from '@/store/plans';
import { selectIsOnline } from '@/store/sync';

/** `false` with no network, and also while the server does not answer. */
export function useIsOnline(): boolean {
  return useAppSelector(selectIsOnline);
}

/** The account's edits, renames, deletions and restorations that the server does not have yet. */
export function usePendingOperationCount(): number {
  return useAppSelector(selectPendingChangeCount);
}

export function useOfflineReadiness(): OfflineReadiness {
  return useAppSelector(selectOfflineReadiness);
}
