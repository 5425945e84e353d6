import { createListenerMiddleware, createSlice } from '@reduxjs/toolkit';
import { getMemberKey, readValue, writeValue } from '../services/storage';
import { createUuid } from '../utils/uuid';
import { selectMemberId, setSession } from './session';

// Increment this, and migrate in `readItems`, when the shape of an item changes.
const FORMAT_VERSION = 1;
const INITIAL_STATE = { isRestored: false, items: [] };

/**
 * @typedef {object} QueuedItem
 * @property {string} id
 * @property {string} event The socket event that delivers the item.
 * @property {{collaborationId: string, clientId: string}} payload The event's data.
 * @property {string} text What to show and copy if the item is refused.
 * @property {string} queuedAt
 * @property {string} [error] The server's reason for refusing the item.
 * @property {boolean} [isStalled] True after repeated timeouts or server faults.
 */

const queueSlice = createSlice({
  name: 'offlineQueue',
  initialState: INITIAL_STATE,
  reducers: {
    restoreItems: (queue, { payload: storedItems }) => {
      if (!queue.isRestored) {
        queue.isRestored = true;
        queue.items.unshift(...storedItems);
      }
    },
    enqueueItem: {
      prepare: item => ({
        payload: {
          ...item,
          id: createUuid(),
          queuedAt: new Date().toISOString(),
        },
      }),
      reducer: (queue, { payload: item }) => {
        queue.items.push(item);
      },
    },
    updateItem: (queue, { payload: { id, ...changes } }) => {
      const item = queue.items.find(other => other.id === id);
      if (item) {
        Object.assign(item, changes);
      }
    },
    removeItem: (queue, { payload: id }) => {
      queue.items = queue.items.filter(item => item.id !== id);
    },
  },
  extraReducers: builder => builder.addCase(setSession, () => INITIAL_STATE),
  selectors: {
    selectQueue: queue => queue,
    selectQueuedItems: queue => queue.items,
    selectQueuedItemCount: queue => queue.items.length,
    selectIsQueueStalled: queue =>
      queue.items.some(item => item.isStalled && !item.error),
    selectNextItem: queue =>
      queue.isRestored ? queue.items.find(item => !item.error) : undefined,
  },
});

const { restoreItems } = queueSlice.actions;
const { selectQueue } = queueSlice.selectors;

export const offlineQueueReducer = queueSlice.reducer;
export const { enqueueItem, updateItem, removeItem } = queueSlice.actions;
export const {
  selectQueuedItems,
  selectQueuedItemCount,
  selectIsQueueStalled,
  selectNextItem,
} = queueSlice.selectors;

export function isMessageItem(item) {
  return item.event === 'message:send';
}

export function isTaskItem(item) {
  return !isMessageItem(item);
}

function getStorageKey(memberId) {
  return getMemberKey(memberId, 'queue');
}

async function readItems(memberId) {
  const stored = await readValue(getStorageKey(memberId));
  return stored?.version === FORMAT_VERSION ? stored.items : [];
}

/** Loads the queue of the member who signs in, and stores each change to it. */
export function createQueuePersistence() {
  const { middleware, startListening } = createListenerMiddleware();

  startListening({
    actionCreator: setSession,
    effect: async (_action, { getState, dispatch }) => {
      const memberId = selectMemberId(getState());
      if (memberId) {
        const items = await readItems(memberId);
        if (memberId === selectMemberId(getState())) {
          dispatch(restoreItems(items));
        }
      }
    },
  });

  startListening({
    predicate: (_action, state, previousState) =>
      selectQueue(state).isRestored &&
      selectQueue(state) !== selectQueue(previousState),
    effect: (_action, { getState }) =>
      writeValue(getStorageKey(selectMemberId(getState())), {
        version: FORMAT_VERSION,
        items: selectQueuedItems(getState()),
      }),
  });

  return middleware;
}
