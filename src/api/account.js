import { useMutation } from '@tanstack/react-query';
import { useStore } from 'react-redux';
import { removeMemberValues } from '../services/storage';
import { endSession, selectMemberId } from '../store/session';
import { client, getApiUrl } from './client';
import { useOwnMemberMutation } from './currentMember';

/** @typedef {import('./schema').components['schemas']} Schemas */

const UPLOAD_OPTIONS = {
  headers: { 'Content-Type': 'application/octet-stream' },
  // Axios does not recognize React Native's Blob, and would serialize it as JSON.
  transformRequest: photo => photo,
  timeout: 60_000,
};

/** Takes the changed fields, as in `{city: 'hidden'}`. */
export function useUpdatePrivacy() {
  return useOwnMemberMutation(changes =>
    client.patch('/members/me/privacy', changes),
  );
}

/** Takes the photo as a Blob, or null to remove it. */
export function useSetAvatar() {
  return useOwnMemberMutation(photo =>
    photo
      ? client.put('/members/me/avatar', photo, UPLOAD_OPTIONS)
      : client.delete('/members/me/avatar'),
  );
}

/** Resolves to an address at which a browser downloads the member's data. */
export async function createExportUrl() {
  /** @type {Schemas['ExportLink']} */
  const link = await client.post('/members/me/exports');
  return getApiUrl(link.url);
}

export async function fetchSupportEmail() {
  /** @type {Schemas['SupportContact']} */
  const contact = await client.get('/support');
  return contact.email;
}

/** `onSuccess` runs after the signed-in screens have unmounted. */
export function useDeleteAccount({ onSuccess }) {
  const store = useStore();
  return useMutation({
    mutationFn: async ({ eraseText }) => {
      // Another request's 401 can clear the id from the store before this response arrives.
      const memberId = selectMemberId(store.getState());
      await client.delete('/members/me', { params: { eraseText } });
      await store.dispatch(endSession());
      await removeMemberValues(memberId);
    },
    onSuccess,
  });
}
