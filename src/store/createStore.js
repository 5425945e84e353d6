import { configureStore } from '@reduxjs/toolkit';
import { sessionReducer } from './session';

export function createStore() {
  return configureStore({ reducer: { session: sessionReducer } });
}
