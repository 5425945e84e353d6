import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useDispatch, useStore } from 'react-redux';
import { endSession, selectToken, startSession } from '../store/session';
import { client } from './client';
import { CURRENT_MEMBER_KEY } from './currentMember';

/** @typedef {import('./schema').components['schemas']} Schemas */

export function useLogIn() {
  const dispatch = useDispatch();
  return useMutation({
    /** @param {Schemas['LoginRequest']} credentials */
    mutationFn: credentials => client.post('/auth/login', credentials),
    onSuccess: response => dispatch(startSession(response)),
  });
}

/** Mails a code. With a `password`, verifying the code also sets that password. */
export function useRequestCode() {
  return useMutation({
    /** @returns {Promise<Schemas['ChallengeResponse']>} */
    mutationFn: ({ email, password }) =>
      password
        ? client.post('/auth/signup', { email, password })
        : client.post('/auth/code/request', { email }),
  });
}

export function useVerifyCode() {
  return useMutation({
    /** @param {Schemas['CodeVerification']} verification */
    mutationFn: verification => client.post('/auth/code/verify', verification),
  });
}

/** Sets the password with the session that a code opened, then signs in with it. */
export function useResetPassword(signInResponse) {
  const dispatch = useDispatch();
  return useMutation({
    /** @param {Schemas['PasswordChange']} change */
    mutationFn: change =>
      client.put('/auth/password', change, { token: signInResponse.token }),
    onSuccess: () => dispatch(startSession(signInResponse)),
  });
}

export function useChangePassword() {
  const queryClient = useQueryClient();
  return useMutation({
    /** @param {Schemas['PasswordChange']} change */
    mutationFn: change => client.put('/auth/password', change),
    onSuccess: () =>
      queryClient.invalidateQueries({ queryKey: CURRENT_MEMBER_KEY }),
  });
}

export function useLogOutOtherDevices() {
  return useMutation({ mutationFn: () => client.post('/auth/logout-others') });
}

/** Signs out on this phone first, so that it also works without a connection. */
export function useLogOut() {
  const store = useStore();
  return useMutation({
    mutationFn: async () => {
      const token = selectToken(store.getState());
      await store.dispatch(endSession());
      await client.post('/auth/logout', null, { token });
    },
  });
}
