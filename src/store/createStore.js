import { configureStore } from '@reduxjs/toolkit';
import { createQueuePersistence, offlineQueueReducer } from './offlineQueue';
import { sessionReducer } from './session';

export function createStore() {
  return configureStore({
    reducer: { session: sessionReducer, offlineQueue: offlineQueueReducer },
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware().prepend(createQueuePersistence()),
  });
}
