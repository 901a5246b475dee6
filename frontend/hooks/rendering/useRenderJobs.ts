import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import { useJobs } from '@/hooks/jobs';
import { useIsOnline } from '@/hooks/sync';
import { useAppDispatch } from '@/store/hooks';
import { renderingApi } from '@/store/rendering';
import type { Job } from '@/types/jobs';

/** The outstanding render jobs. Reloads the query tagged `tagId` on focus and when one changes status. */
export function useRenderJobs(tagId: string): Job[] {
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const jobs = useJobs('render');
  // `null` while there is no use in reloading.
  const revision = isOnline ? jobs.map(({ id, status }) => `${id} ${status}`).join() : null;
  useFocusEffect(
    useCallback(() => {
      if (revision !== null) dispatch(renderingApi.util.invalidateTags([{ type: 'Renderings', id: tagId }]));
    }, [dispatch, revision, tagId]),
  );
  return jobs;
}
