import { io, type Socket } from 'socket.io-client';

import { reportSocketState } from '../offline/connection';
import { buildApiUrl } from '../services/client';

const RECONNECT_DELAY_MS = 1000;
const MAX_RECONNECT_DELAY_MS = 10_000;
const CONNECT_TIMEOUT_MS = 10_000;
/** The socket closes whenever the app is suspended. A reconnection within this time shows no "Offline". */
export const OFFLINE_GRACE_PERIOD_MS = 3000;

let activeSocket: Socket | undefined;

/** Returns the signed-in user's socket, which may be reconnecting. */
export function getSocket() {
  return activeSocket;
}

/** Connects, and reconnects without limit until the returned function is called. */
export function openSocket(token: string, onTokenRejected: () => void) {
  const socket = io(buildApiUrl(''), {
    auth: { token },
    transports: ['websocket'],
    forceNew: true,
    timeout: CONNECT_TIMEOUT_MS,
    reconnectionDelay: RECONNECT_DELAY_MS,
    reconnectionDelayMax: MAX_RECONNECT_DELAY_MS,
  });
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let graceTimer: ReturnType<typeof setTimeout> | undefined;

  // The client reconnects by itself after a network failure, but not after the server's refusal.
  function reconnectAfterRefusal() {
    if (!socket.active) reconnectTimer = setTimeout(() => socket.connect(), RECONNECT_DELAY_MS);
  }

  socket.on('connect', () => {
    clearTimeout(graceTimer);
    reportSocketState(false);
  });
  socket.on('disconnect', () => {
    graceTimer = setTimeout(() => reportSocketState(true), OFFLINE_GRACE_PERIOD_MS);
    reconnectAfterRefusal();
  });
  socket.on('connect_error', (error) => {
    if (error.message === 'unauthenticated') return onTokenRejected();
    reportSocketState(true);
    reconnectAfterRefusal();
  });
  activeSocket = socket;

  function closeSocket() {
    socket.removeAllListeners().disconnect();
    clearTimeout(reconnectTimer);
    clearTimeout(graceTimer);
    reportSocketState(false);
    activeSocket = undefined;
  }
  return { socket, closeSocket };
}

/** Skips the rest of the backoff, when the network or the app has just come back. */
export function reconnectSocketNow() {
  if (activeSocket && !activeSocket.connected) activeSocket.disconnect().connect();
}
