import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

import { getErrorCode } from '@/services/http';
import { useAppDispatch } from '@/store/hooks';
import { acknowledgeJob, isJobRunning } from '@/store/jobs';
import { useGetRenderThreadQuery } from '@/store/rendering';
import type { RenderThread } from '@/types/rendering';

import { useRenderJobs } from './useRenderJobs';

interface RenderThreadState {
  thread: RenderThread | undefined;
  /** With `failed`, `thread` is the last answer if there was one. */
  status: 'loading' | 'ready' | 'failed' | 'deleted';
  /** `thread` may be out of date. */
  isReloading: boolean;
  retry(): void;
}

/** Follows a thread, and acknowledges its finished jobs while the screen shows it. */
export function useRenderThread(threadId: string): RenderThreadState {
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  const { currentData: thread, error, isFetching, refetch } = useGetRenderThreadQuery(threadId);
  const finishedJobId = useRenderJobs(threadId).find(
    (job) =>
      !isJobRunning(job) &&
      thread?.renderings.some(({ id, status }) => id === job.id && status === job.status),
  )?.id;
  useEffect(() => {
    if (isFocused && finishedJobId) void dispatch(acknowledgeJob(finishedJobId));
  }, [dispatch, finishedJobId, isFocused]);

  const commands = { isReloading: isFetching, retry: () => void refetch() };
  if (getErrorCode(error) === 'not_found') return { thread: undefined, status: 'deleted', ...commands };
  if (error) return { thread, status: 'failed', ...commands };
  return { thread, status: thread ? 'ready' : 'loading', ...commands };
}
