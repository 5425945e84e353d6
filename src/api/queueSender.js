import { removeItem, selectNextItem, updateItem } from '../store/offlineQueue';
import { getRetryDelay } from './connection';

const STALL_FAILURE_COUNT = 3;

/**
 * Sends the offline queue one item at a time, in order, until the returned
 * function is called. The ids in a payload make its replay harmless.
 */
export function startQueueSender({ connection, store, onStored, onRefused }) {
  let isStopped = false;
  let isSending = false;
  let failureCount = 0;
  let retryTimer;

  function scheduleRetry({ id }) {
    retryTimer = setTimeout(retryNow, getRetryDelay(failureCount));
    failureCount++;
    if (failureCount >= STALL_FAILURE_COUNT) {
      store.dispatch(updateItem({ id, isStalled: true }));
    }
  }

  async function sendItem(item) {
    try {
      onStored(item, await connection.sendEvent(item.event, item.payload));
      store.dispatch(removeItem(item.id));
    } catch (error) {
      // After a 401 the item stays pending until this member signs in again.
      if (error.isRetryable || error.status === 401) {
        scheduleRetry(item);
        return;
      }
      store.dispatch(updateItem({ id: item.id, error: error.message }));
      onRefused(item);
    }
    failureCount = 0;
  }

  async function sendNextItem() {
    const item = selectNextItem(store.getState());
    const isBlocked = isStopped || isSending || retryTimer !== undefined;
    if (item && !isBlocked && connection.isConnected()) {
      isSending = true;
      await sendItem(item);
      isSending = false;
      sendNextItem();
    }
  }

  function retryNow() {
    clearTimeout(retryTimer);
    retryTimer = undefined;
    sendNextItem();
  }

  const unsubscribeFromStore = store.subscribe(sendNextItem);
  const removeListeners = connection.addListeners({ connect: retryNow });

  return () => {
    isStopped = true;
    clearTimeout(retryTimer);
    unsubscribeFromStore();
    removeListeners();
  };
}
