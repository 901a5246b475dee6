import type { HttpClient } from '@/services/http';

import type { AppDispatch, RootState } from '../createStore';
import type { DeviceState } from '../persistence/deviceState';

/** What the parts of one account's sync engine share. */
export interface SyncContext {
  device: DeviceState;
  http: HttpClient;
  /** Does nothing once the session has ended. */
  dispatch: AppDispatch;
  /** Keeps returning the account's last state once the session has ended. */
  getState(): RootState;
  isStopped(): boolean;
}
