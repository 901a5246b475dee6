import { useEffect, useRef } from 'react';

import { useAppDispatch, useAppSelector } from '@/store/hooks';
import {
  selectLinkState,
  watchLink,
  type LinkedPlan,
  type LinkFailure,
  type LinkWatcher,
} from '@/store/sharing';

export interface LinkedPlanState {
  /** `null` while it loads, and once the link is revoked. */
  linkedPlan: LinkedPlan | null;
  failure: LinkFailure | null;
  retry(): Promise<void>;
}

/** The plan behind a link, kept up to date as people edit it. */
export function useLinkedPlan(token: string): LinkedPlanState {
  const dispatch = useAppDispatch();
  const watcherRef = useRef<LinkWatcher>(null);
  const state = useAppSelector((rootState) => selectLinkState(rootState, token));

  useEffect(() => {
    watcherRef.current = dispatch(watchLink(token));
    return watcherRef.current.stop;
  }, [dispatch, token]);

  return {
    linkedPlan: state?.linkedPlan ?? null,
    failure: state?.failure ?? null,
    retry: async () => watcherRef.current?.refresh(),
  };
}
