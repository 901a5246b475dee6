import { useEffect, useState } from 'react';

import { useAppDispatch } from '@/store/hooks';
import { subscribeToSlowRequests } from '@/store/session';

/** Whether a request that the user is waiting for has run long enough to need a spinner. */
export function useHasSlowRequest(): boolean {
  const dispatch = useAppDispatch();
  const [hasSlowRequest, setHasSlowRequest] = useState(false);
  useEffect(() => dispatch(subscribeToSlowRequests(setHasSlowRequest)), [dispatch]);
  return hasSlowRequest;
}
