import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';

import { useServices } from '@/hooks/app/useServices';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { refreshJob, refreshJobs, selectJob, selectOutstandingJobs } from '@/store/jobs';
import { selectIsOnline } from '@/store/sync';
import type { Job, JobKind } from '@/types/jobs';

/** The running and unacknowledged jobs of `kind`, newest first. */
export function useJobs(kind: JobKind): Job[] {
  const dispatch = useAppDispatch();
  const { appActivity } = useServices();
  const isOnline = useAppSelector(selectIsOnline);

  useFocusEffect(
    useCallback(() => {
      if (!isOnline) return;
      void dispatch(refreshJobs());
      return appActivity.subscribe((isActive) => void (isActive && dispatch(refreshJobs())));
    }, [appActivity, dispatch, isOnline]),
  );

  return useAppSelector((state) => selectOutstandingJobs(state, kind));
}

/** The latest state of a job. It is `undefined` until the server has answered for it. */
export function useJob(jobId: string | null): Job | undefined {
  const dispatch = useAppDispatch();
  const isOnline = useAppSelector(selectIsOnline);
  const job = useAppSelector((state) => (jobId === null ? undefined : selectJob(state, jobId)));
  const isMissing = job === undefined;

  useEffect(() => {
    if (jobId !== null && isMissing && isOnline) void dispatch(refreshJob(jobId));
  }, [dispatch, isMissing, isOnline, jobId]);

  return job;
}
