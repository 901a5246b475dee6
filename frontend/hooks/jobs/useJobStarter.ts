import isDeepEqual from 'fast-deep-equal';
import { useRef } from 'react';

import { useServices } from '@/hooks/app/useServices';
import { useOpenPaywall } from '@/hooks/billing';
import { toApiError, type ApiError } from '@/services/http';
import { useAppDispatch } from '@/store/hooks';
import { startJob } from '@/store/jobs';
import type { Job, JobRequest } from '@/types/jobs';

const PAYMENT_REQUIRED_STATUS = 402;

export type JobStartOutcome =
  | { status: 'started'; job: Job }
  /** `isHandled`: the Paywall has opened, and the caller shows no message. */
  | { status: 'refused'; error: ApiError; isHandled: boolean };

interface JobStarter {
  /** Never rejects. */
  startJob(request: JobRequest): Promise<JobStartOutcome>;
}

export function useJobStarter(): JobStarter {
  const dispatch = useAppDispatch();
  const { createUuid } = useServices();
  const openPaywall = useOpenPaywall();
  // A request that is repeated before it is known to have started keeps its id, so it cannot spend two credits.
  const unconfirmedRef = useRef<{ id: string; request: JobRequest } | null>(null);

  return {
    async startJob(request) {
      const unconfirmed = unconfirmedRef.current;
      const id = unconfirmed && isDeepEqual(unconfirmed.request, request) ? unconfirmed.id : createUuid();
      unconfirmedRef.current = { id, request };
      try {
        const job = await dispatch(startJob(id, request));
        unconfirmedRef.current = null;
        return { status: 'started', job };
      } catch (caughtError) {
        const error = toApiError(caughtError);
        const isHandled = error.status === PAYMENT_REQUIRED_STATUS;
        if (isHandled) openPaywall(error.code === 'plan_limit_reached' ? 'plan_limit' : 'credits');
        return { status: 'refused', error, isHandled };
      }
    },
  };
}
