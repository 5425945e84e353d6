import { focusManager, onlineManager } from '@tanstack/react-query';
import { expireSession, selectToken } from '../store/session';
import { ApiError, createOfflineError } from './ApiError';

const ACKNOWLEDGEMENT_TIMEOUT_MS = 10_000;
const MIN_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 30_000;

/** Exponential backoff. `failureCount` is the number of earlier consecutive failures. */
export function getRetryDelay(failureCount) {
  return Math.min(MIN_RETRY_DELAY_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS);
}

/** The signed-in member's socket. docs/realtime.md describes the protocol. */
export function createConnection(transport, store) {
  const socket = transport.createSocket({
    transports: ['websocket'],
    autoConnect: false,
    forceNew: true,
    auth: send => send({ token: selectToken(store.getState()) }),
    reconnectionDelay: MIN_RETRY_DELAY_MS,
    reconnectionDelayMax: MAX_RETRY_DELAY_MS,
  });
  let failureCount = 0;
  let retryTimer;

  /** Resolves to the acknowledgement's data, or rejects with an ApiError. */
  async function sendEvent(event, payload) {
    const { ok, data, error } = await socket
      .timeout(ACKNOWLEDGEMENT_TIMEOUT_MS)
      .emitWithAck(event, payload)
      .catch(() => Promise.reject(createOfflineError()));
    if (ok) {
      return data;
    }
    if (error.status === 401) {
      store.dispatch(expireSession());
    }
    throw new ApiError(error);
  }

  function reconnect() {
    clearTimeout(retryTimer);
    // This cancels a pending backoff timer, which would otherwise delay `connect`.
    socket.disconnect();
    if (onlineManager.isOnline()) {
      socket.connect();
    }
  }

  function handleConnectError(error) {
    if (error.data?.status === 401) {
      store.dispatch(expireSession());
    } else if (!socket.active) {
      // Socket.IO retries a lost transport, but not a refused handshake.
      retryTimer = setTimeout(reconnect, getRetryDelay(failureCount));
    }
    failureCount++;
  }

  function handleDisconnect(reason) {
    // The next handshake shows whether the session was revoked.
    if (reason === 'io server disconnect') {
      retryTimer = setTimeout(reconnect, 0);
    }
  }

  function handleFocusChange(isFocused) {
    if (isFocused && !socket.connected) {
      reconnect();
    }
  }

  /** Calls `handlers[event]` on each event. Returns the unsubscribe function. */
  function addListeners(handlers) {
    const entries = Object.entries(handlers);
    entries.forEach(([event, handler]) => socket.on(event, handler));
    return () =>
      entries.forEach(([event, handler]) => socket.off(event, handler));
  }

  /** Keeps the socket connected until the returned function is called. */
  function open() {
    const subscriptions = [
      addListeners({
        connect: () => (failureCount = 0),
        connect_error: handleConnectError,
        disconnect: handleDisconnect,
      }),
      onlineManager.subscribe(reconnect),
      focusManager.subscribe(handleFocusChange),
    ];
    reconnect();
    return () => {
      subscriptions.forEach(unsubscribe => unsubscribe());
      clearTimeout(retryTimer);
      socket.disconnect();
    };
  }

  return {
    open,
    addListeners,
    sendEvent,
    isConnected: () => socket.connected,
    hasFailed: () => failureCount > 0,
  };
}
