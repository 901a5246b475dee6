import type { User } from '@/types/account';

import type { AppThunk } from '../createStore';
import { accountSyncRequested, userReceived } from './sessionSlice';
import { endSession } from './sessionThunks';

// Each of these rejects with `ApiError`.

export function changeDisplayName(displayName: string): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { http }) => {
    dispatch(
      userReceived(await http.request<User>({ method: 'PATCH', url: '/account', data: { displayName } })),
    );
    // Supersedes any earlier read that would bring the old name back.
    dispatch(accountSyncRequested());
  };
}

export function changePassword(data: {
  currentPassword: string;
  newPassword: string;
}): AppThunk<Promise<void>> {
  return (_dispatch, _getState, { http }) => http.request({ method: 'POST', url: '/account/password', data });
}

export function requestPasswordReset(email: string): AppThunk<Promise<void>> {
  return (_dispatch, _getState, { http }) =>
    http.request({ method: 'POST', url: '/auth/password-reset', data: { email }, isPublic: true });
}

export function deleteAccount(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { http }) => {
    await http.request({ method: 'DELETE', url: '/account' });
    await dispatch(endSession('account_deleted'));
  };
}
