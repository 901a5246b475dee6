import { useEffect, useState } from 'react';

import { useServices } from './useServices';

const UPDATE_INTERVAL_MS = 60_000;

/** The time in epoch milliseconds, updated every minute, for relative dates. */
export function useCurrentTime(): number {
  const { getTimeMs } = useServices();
  const [timeMs, setTimeMs] = useState(getTimeMs);
  useEffect(() => {
    const timer = setInterval(() => setTimeMs(getTimeMs()), UPDATE_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [getTimeMs]);
  return timeMs;
}
