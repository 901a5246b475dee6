import type { ReactElement } from 'react';

import { usePlanSummary } from '@/hooks/sharing';

import { PresencePill } from './PresencePill';

export function EditorPresence({ planId }: { planId: string }): ReactElement | null {
  const summary = usePlanSummary(planId);
  return summary && <PresencePill presenceKey={planId} summary={summary} />;
}
