import type { StartAppListening } from '../createStore';
import { sessionEnded } from '../session/sessionSlice';
import { getMediaDirectoryName } from './mediaApi';

export function startMediaListeners(startListening: StartAppListening): void {
  startListening({
    actionCreator: sessionEnded,
    effect: async ({ payload: { userId, reason } }, { extra }) => {
      if (reason === 'account_deleted') await extra.fileCache.deleteDirectory(getMediaDirectoryName(userId));
    },
  });
}
