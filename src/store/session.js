import { createSlice } from '@reduxjs/toolkit';
import { readValue, removeMemberValues, writeValue } from '../services/storage';

const STORAGE_KEY = 'session';
const SIGNED_OUT = {
  isRestored: true,
  token: null,
  memberId: null,
  hasExpired: false,
};

const sessionSlice = createSlice({
  name: 'session',
  initialState: { ...SIGNED_OUT, isRestored: false },
  reducers: {
    setSession: (_state, { payload }) => ({ ...SIGNED_OUT, ...payload }),
  },
  selectors: {
    selectSession: session => session,
    selectToken: session => session.token,
    selectMemberId: session => session.memberId,
  },
});

export const sessionReducer = sessionSlice.reducer;
export const { setSession } = sessionSlice.actions;
export const { selectSession, selectToken, selectMemberId } =
  sessionSlice.selectors;

export const restoreSession = () => async dispatch => {
  dispatch(setSession(await readValue(STORAGE_KEY)));
};

/** Takes the response of a sign-in route. */
export const startSession =
  ({ token, member }) =>
  async dispatch => {
    const session = { token, memberId: member.id };
    await writeValue(STORAGE_KEY, session);
    dispatch(setSession(session));
  };

/** Keeps the member's queue and drafts, which resume when that member signs in again. */
export const expireSession = () => async dispatch => {
  dispatch(setSession({ hasExpired: true }));
  await writeValue(STORAGE_KEY, undefined);
};

/** Removes everything that this phone stores for the member. */
export const endSession = () => async (dispatch, getState) => {
  const memberId = selectMemberId(getState());
  dispatch(setSession({}));
  await writeValue(STORAGE_KEY, undefined);
  await removeMemberValues(memberId);
};
