import type { ReactElement } from 'react';

import { useSyncNotices } from '@/hooks/sync';

import { ConflictNotice } from './ConflictNotice';
import { OfflineLimitNotice } from './OfflineLimitNotice';
import { RefusedEditsNotice } from './RefusedEditsNotice';
import { StorageFailureNotice } from './StorageFailureNotice';

interface SyncNoticesProps {
  planId: string;
  /** Asks the screen to highlight entities, and with an empty list to stop. */
  onShowChanges: (entityIds: string[]) => void;
}

/** Shows the most urgent notice only, so that the plan stays in view on a small phone. */
export function SyncNotices({ planId, onShowChanges }: SyncNoticesProps): ReactElement | null {
  const notices = useSyncNotices(planId);
  const { changedEntityIds, conflict, reachedOfflineLimit, refusalReason } = notices;

  if (refusalReason) {
    return (
      <RefusedEditsNotice
        reason={refusalReason}
        isShared={notices.isShared}
        onSaveAsCopy={notices.saveAsCopy}
        onDiscard={notices.discardEdits}
      />
    );
  }
  if (notices.hasStorageFailure) return <StorageFailureNotice onRetry={notices.retryStorage} />;
  if (reachedOfflineLimit !== null) return <OfflineLimitNotice limit={reachedOfflineLimit} />;
  if (!conflict) return null;

  return (
    <ConflictNotice
      conflict={conflict}
      onShowChanges={changedEntityIds.length > 0 ? () => onShowChanges(changedEntityIds) : undefined}
      onReview={() => {
        notices.reviewConflict();
        onShowChanges([]);
      }}
    />
  );
}
