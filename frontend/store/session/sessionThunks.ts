import type { SessionResponse, SocialProvider } from '@/types/account';

import type { AppThunk } from '../createStore';
import { loadCachedSession } from './sessionCache';
import {
  selectUser,
  sessionEnded,
  type SessionEndReason,
  sessionNotFound,
  sessionStarted,
} from './sessionSlice';

// These are plain thunks and not RTK Query mutations, whose actions would carry the passwords.
// Each rejects with `ApiError`.

/** Opens the stored session without waiting for the server. Never rejects. */
export function restoreSession(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { http, keyValueStorage }) => {
    const [credentials, cachedSession] = await Promise.all([
      http.restoreCredentials(),
      loadCachedSession(keyValueStorage),
    ]);
    if (cachedSession && cachedSession.user.id === credentials?.userId) {
      dispatch(sessionStarted(cachedSession));
      return;
    }
    // The iOS keychain outlives an uninstall, and the cached session does not.
    if (credentials) await http.clearCredentials();
    dispatch(sessionNotFound());
  };
}

function startSession(url: string, data: object): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { http }) => {
    const { user, ...tokens } = await http.request<SessionResponse>({
      method: 'POST',
      url,
      data,
      isPublic: true,
    });
    await dispatch(endSession('signed_out'));
    await http.setCredentials({ userId: user.id, ...tokens });
    dispatch(sessionStarted({ user }));
  };
}

export function signIn(credentials: { email: string; password: string }): AppThunk<Promise<void>> {
  return startSession('/auth/login', credentials);
}

export function registerAccount(fields: {
  displayName: string;
  email: string;
  password: string;
}): AppThunk<Promise<void>> {
  return (dispatch, _getState, { getLocaleUnits }) =>
    dispatch(startSession('/auth/register', { ...fields, units: getLocaleUnits() }));
}

/** Resolves without a session when the user closes the provider's page. */
export function signInWithProvider(provider: SocialProvider): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { socialSignIn, getLocaleUnits }) => {
    const grant = await socialSignIn.requestGrant(provider);
    if (grant) await dispatch(startSession('/auth/social', { provider, ...grant, units: getLocaleUnits() }));
  };
}

/** Ends the session on this device, with or without a connection. Never rejects. */
export function endSession(reason: SessionEndReason): AppThunk<Promise<void>> {
  return async (dispatch, getState, { http }) => {
    const user = selectUser(getState());
    if (!user) return;
    const clearing = http.clearCredentials();
    dispatch(sessionEnded({ userId: user.id, reason }));
    const credentials = await clearing;
    if (!credentials || reason !== 'signed_out') return;
    const data = { refreshToken: credentials.refreshToken };
    // If the revocation is lost, the token is held by nobody and expires.
    http
      .request({ method: 'POST', url: '/auth/logout', data, isPublic: true, isBackground: true })
      .catch(() => {});
  };
}

export function subscribeToSlowRequests(listener: (hasSlowRequest: boolean) => void): AppThunk<() => void> {
  return (_dispatch, _getState, { http }) => http.subscribeToSlowRequests(listener);
}

/** Sets the new password and signs in to its account, in place of any current session. */
export function resetPassword(data: { token: string; newPassword: string }): AppThunk<Promise<void>> {
  return startSession('/auth/password-reset/confirm', data);
}
