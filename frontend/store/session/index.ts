export { changeDisplayName, changePassword, deleteAccount, requestPasswordReset } from './accountThunks';
export { startSessionListeners } from './sessionListeners';
export {
  selectLastSessionEnd,
  selectSessionStatus,
  selectUnits,
  selectUser,
  sessionEnded,
  type SessionEndReason,
  sessionReducer,
  sessionStarted,
  type SessionStatus,
  unitsChanged,
} from './sessionSlice';
export {
  endSession,
  registerAccount,
  resetPassword,
  restoreSession,
  signIn,
  signInWithProvider,
  subscribeToSlowRequests,
} from './sessionThunks';
export { useGetSocialProvidersQuery } from './socialProvidersApi';
