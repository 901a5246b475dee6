import type { Subscribe } from '../types';

export const SLOW_REQUEST_THRESHOLD_MS = 1000;

export interface SlowRequestMonitor {
  trackRequest<Result>(request: Promise<Result>): Promise<Result>;
  /** Reports whether any tracked request is past the threshold, starting with the current state. */
  subscribe: Subscribe<boolean>;
}

export function createSlowRequestMonitor(): SlowRequestMonitor {
  const slowRequests = new Set<Promise<unknown>>();
  const listeners = new Set<(hasSlowRequest: boolean) => void>();

  function notifyListeners(): void {
    listeners.forEach((listener) => listener(slowRequests.size > 0));
  }

  return {
    trackRequest(request) {
      const timer = setTimeout(() => {
        slowRequests.add(request);
        notifyListeners();
      }, SLOW_REQUEST_THRESHOLD_MS);
      return request.finally(() => {
        clearTimeout(timer);
        if (slowRequests.delete(request)) notifyListeners();
      });
    },
    subscribe(listener) {
      listeners.add(listener);
      listener(slowRequests.size > 0);
      return () => listeners.delete(listener);
    },
  };
}
