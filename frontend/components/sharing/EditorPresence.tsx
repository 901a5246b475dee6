import type { ReactElement } from 'react';

import { usePlanSummary } from '@/hooks/sharing';
import { useSyncNotices } from '@/hooks/sync';

import { PresencePill } from './PresencePill';

export function EditorPresence({ planId }: { planId: string }): ReactElement | null {
  const summary = usePlanSummary(planId);
  const isRevoked = useSyncNotices(planId).refusalReason === 'link_revoked';
  if (!summary || isRevoked) return null;
  return <PresencePill presenceKey={planId} summary={summary} />;
}
