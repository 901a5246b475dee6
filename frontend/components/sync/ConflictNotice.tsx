import type { ReactElement } from 'react';

import { describeConflict, type Conflict } from '@/domain/sync';

import { NoticeButton, NoticeCard } from './NoticeCard';

interface ConflictNoticeProps {
  conflict: Conflict;
  /** Absent when every changed entity was removed. */
  onShowChanges?: () => void;
  onReview: () => void;
}

export function ConflictNotice({ conflict, onShowChanges, onReview }: ConflictNoticeProps): ReactElement {
  return (
    <NoticeCard
      icon="git-merge-outline"
      tone="danger"
      title="Two versions were combined"
      message={describeConflict(conflict)}
      testID="conflict-notice"
    >
      {onShowChanges && <NoticeButton label="Show on plan" variant="tinted" onPress={onShowChanges} />}
      <NoticeButton label="Got it" variant="neutral" onPress={onReview} />
    </NoticeCard>
  );
}
