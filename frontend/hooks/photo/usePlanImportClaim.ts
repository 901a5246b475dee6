import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';

import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { claimPlanImport } from '@/store/photo';
import type { PlanActionOutcome } from '@/store/plans';
import { selectIsOnline } from '@/store/sync';
import type { Job } from '@/types/jobs';

export type ClaimFailure = Exclude<PlanActionOutcome['status'], 'done'>;

interface PlanImportClaim {
  failure: ClaimFailure | null;
  retry(): void;
}

/** Creates the plan of a finished job. It tries again on reconnecting, and on returning from the Paywall. */
export function usePlanImportClaim(
  job: Job | undefined,
  onClaimed: (planId: string) => void,
): PlanImportClaim {
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  const isOnline = useAppSelector(selectIsOnline);
  const [failure, setFailure] = useState<ClaimFailure | null>(null);
  const [attemptIndex, setAttemptIndex] = useState(0);
  const reportClaim = useEffectEvent(onClaimed);

  useEffect(() => {
    if (!isFocused || job?.result?.kind !== 'photo_plan') return;
    let isCurrent = true;
    void dispatch(claimPlanImport(job.id, job.result)).then((outcome) => {
      if (!isCurrent) return;
      if (outcome.status === 'done') reportClaim(outcome.planId);
      else setFailure(outcome.status);
    });
    return () => {
      isCurrent = false;
    };
  }, [attemptIndex, dispatch, isFocused, isOnline, job]);

  return {
    failure,
    retry() {
      setFailure(null);
      setAttemptIndex(attemptIndex + 1);
    },
  };
}
