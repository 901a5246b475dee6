import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';

import { useJobs } from '@/hooks/jobs';
import { useIsOnline } from '@/hooks/sync';
import { loadProducts } from '@/store/catalog';
import { useAppDispatch } from '@/store/hooks';
import { acknowledgeJob, isJobRunning } from '@/store/jobs';
import { invalidateObjects, useListObjectsQuery } from '@/store/objects';
import type { UserObject } from '@/types/objects';

interface ObjectList {
  /** Newest first. `undefined` until the server or the device has answered. */
  objects: UserObject[] | undefined;
  isFetching: boolean;
  refresh(): void;
}

/** The account's objects. They reload on focus, on reconnection and when a job changes status. */
export function useObjects(): ObjectList {
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const jobs = useJobs('photo_3d');
  const { data: objects, isFetching, refetch } = useListObjectsQuery();
  // `null` while there is no use in reloading.
  const revision = isOnline ? jobs.map(({ id, status }) => `${id} ${status}`).join() : null;

  useFocusEffect(
    useCallback(() => {
      if (revision !== null) dispatch(invalidateObjects());
    }, [dispatch, revision]),
  );

  // The list holds a job's outcome for good.
  useEffect(() => {
    for (const job of jobs) if (!isJobRunning(job)) void dispatch(acknowledgeJob(job.id));
  }, [dispatch, jobs]);

  // Gives plans the current names, and lets an object be placed offline.
  useEffect(() => {
    if (objects) void dispatch(loadProducts(objects.flatMap(({ product }) => product?.id ?? [])));
  }, [dispatch, objects]);

  return { objects, isFetching, refresh: () => void refetch() };
}
