import { useState } from 'react';

import { usePlanList } from '@/hooks/sync';
import { GALLERY_TAG_ID, useGetGalleryQuery } from '@/store/rendering';
import type { GalleryPlan } from '@/types/rendering';

import { useRenderJobs } from './useRenderJobs';

interface Gallery {
  /** `undefined` until the first answer. */
  plans: GalleryPlan[] | undefined;
  hasFailed: boolean;
  isRefreshing: boolean;
  refresh(): Promise<void>;
}

export function useGallery(): Gallery {
  const { data, isError, refetch } = useGetGalleryQuery();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const namesById = new Map(usePlanList().plans.map(({ id, name }) => [id, name]));
  useRenderJobs(GALLERY_TAG_ID);
  return {
    plans: data?.map((plan) => ({ ...plan, planName: namesById.get(plan.planId) ?? plan.planName })),
    hasFailed: isError,
    isRefreshing,
    async refresh() {
      setIsRefreshing(true);
      await refetch();
      setIsRefreshing(false);
    },
  };
}
