import { useEffect, useEffectEvent, useState } from 'react';

import { useAppDispatch } from '@/store/hooks';
import { joinSharedPlan, type LinkFailure } from '@/store/sharing';

/** Joins the plan of an edit link on mounting. `failure` is `null` while the request runs. */
export function useJoinPlan(
  token: string,
  onJoined: (planId: string) => void,
): { failure: LinkFailure | null; retry(): Promise<void> } {
  const dispatch = useAppDispatch();
  const [failure, setFailure] = useState<LinkFailure | null>(null);
  const reportJoined = useEffectEvent(onJoined);
  const isJoining = failure === null;

  useEffect(() => {
    if (!isJoining) return;
    let isCurrent = true;
    void dispatch(joinSharedPlan(token)).then((outcome) => {
      if (!isCurrent) return;
      if (outcome.status === 'joined') reportJoined(outcome.planId);
      else setFailure(outcome.status);
    });
    return () => {
      isCurrent = false;
    };
  }, [dispatch, token, isJoining]);

  return { failure, retry: async () => setFailure(null) };
}
