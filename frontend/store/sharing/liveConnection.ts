import type { UnknownAction } from '@reduxjs/toolkit';

import type { Socket } from '@/services/live/socket';
import type { Services } from '@/services/types';
import type { PlanSummary } from '@/types/plan';
import type { LiveChange, LiveHello, LiveMessage } from '@/types/sharing';

import { createRetryTimer } from '../sync/retryTimer';
import { presenceChanged } from './sharingSlice';

/** More than two of the server's heartbeat intervals. */
export const SILENCE_TIMEOUT_MS = 45_000;

export type LiveServices = Pick<Services, 'apiUrl' | 'appActivity' | 'connectivity' | 'openSocket'>;

interface LiveConnectionOptions {
  planId: string;
  presenceKey: string;
  dispatch(action: UnknownAction): void;
  getHello(): LiveHello;
  /** Called on every connection, and whenever the server cannot describe a change as `onChange` does. */
  onSummary(summary: PlanSummary): void;
  onChange(change: LiveChange): void;
  /** The socket failed or was refused. An HTTP request finds the reason, and renews an expired access token. */
  onFailure(): void;
}

/**
 * Keeps a socket to the plan open while the app is in the foreground and has a network, and its presence in the
 * store. Returns a function that ends the connection.
 */
export function openLiveConnection(services: LiveServices, options: LiveConnectionOptions): () => void {
  const { planId, presenceKey, dispatch } = options;
  const url = `${services.apiUrl.replace(/^http/, 'ws')}/plans/${planId}/live`;
  const retryTimer = createRetryTimer(connect);
  const conditions = { isConnected: true, isActive: true };
  let socket: Socket | null = null;
  let silenceTimer: ReturnType<typeof setTimeout> | undefined;
  let participantId: string | null = null;

  function disconnect(): void {
    retryTimer.cancel();
    clearTimeout(silenceTimer);
    socket?.close();
    socket = null;
    dispatch(presenceChanged({ presenceKey, presence: null }));
  }

  function handleFailure(): void {
    disconnect();
    retryTimer.schedule();
    options.onFailure();
  }

  function restartSilenceTimer(): void {
    clearTimeout(silenceTimer);
    silenceTimer = setTimeout(handleFailure, SILENCE_TIMEOUT_MS);
  }

  function handleMessage(message: LiveMessage): void {
    restartSilenceTimer();
    switch (message.type) {
      case 'state':
        retryTimer.reset();
        participantId = message.participantId;
        return options.onSummary(message.plan);
      case 'change':
        return options.onChange(message);
      case 'presence': {
        const participants = message.participants.filter(({ id }) => id !== participantId);
        const isViewer = participantId === null;
        const viewerCount = Math.max(0, message.viewerCount - Number(isViewer));
        return dispatch(presenceChanged({ presenceKey, presence: { participants, viewerCount } }));
      }
      case 'refusal':
        return handleFailure();
    }
  }

  function connect(): void {
    if (socket) return;
    retryTimer.cancel();
    restartSilenceTimer();
    socket = services.openSocket(url, {
      onOpen: () => socket?.send(JSON.stringify(options.getHello())),
      onMessage: (text) => handleMessage(JSON.parse(text)),
      onClose: handleFailure,
    });
  }

  function updateConditions(changes: Partial<typeof conditions>): void {
    Object.assign(conditions, changes);
    if (conditions.isConnected && conditions.isActive) connect();
    else disconnect();
  }

  const subscriptions = [
    services.connectivity.subscribe((isConnected) => updateConditions({ isConnected })),
    services.appActivity.subscribe((isActive) => updateConditions({ isActive })),
  ];

  return () => {
    for (const unsubscribe of subscriptions) unsubscribe();
    disconnect();
  };
}
