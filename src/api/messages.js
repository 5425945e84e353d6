import {
  useInfiniteQuery,
  useMutation,
  useQueryClient,
} from '@tanstack/react-query';
import { useDispatch } from 'react-redux';
import { enqueueItem } from '../store/offlineQueue';
import { createUuid } from '../utils/uuid';
import { client } from './client';
import { createListOptions, OFFLINE_COPY } from './queryOptions';
import { getWorkspacePath } from './workspace';
import {
  getWorkspaceKey,
  storeMessage,
  storeReadState,
} from './workspaceCache';

/** @typedef {import('./schema').components['schemas']} Schemas */

const PAGE_SIZE = 50;

export function createMessagesOptions(collaborationId) {
  return {
    ...createListOptions(
      getWorkspaceKey(collaborationId, 'messages'),
      getWorkspacePath(collaborationId, 'messages'),
      { limit: PAGE_SIZE },
    ),
    ...OFFLINE_COPY,
    // Structural sharing compares by index, so it would copy every message when one is prepended.
    structuralSharing: false,
  };
}

/** `data` is an array of `Schemas['WorkspaceMessage']`, newest first. */
export function useMessages(collaborationId) {
  return useInfiniteQuery(createMessagesOptions(collaborationId));
}

/** Returns `sendMessage(body)`, which adds the message to the offline queue. */
export function useSendMessage(collaborationId) {
  const dispatch = useDispatch();
  return body =>
    dispatch(
      enqueueItem({
        event: 'message:send',
        payload: { collaborationId, clientId: createUuid(), body },
        text: body,
      }),
    );
}

export function useDeleteMessage() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: id => client.delete(`/messages/${id}`),
    onSuccess: message => storeMessage(queryClient, message),
  });
}

/** Takes the sequence number of the newest message that the member has seen. */
export function useMarkRead(collaborationId) {
  const queryClient = useQueryClient();
  return useMutation({
    // Messages that are read offline are reported when the connection returns.
    networkMode: 'online',
    mutationFn: lastReadSequence =>
      client.put(getWorkspacePath(collaborationId, 'read-marker'), {
        lastReadSequence,
      }),
    onMutate: lastReadSequence =>
      storeReadState(queryClient, collaborationId, {
        lastReadSequence,
        unreadCount: 0,
      }),
    onSuccess: readState =>
      storeReadState(queryClient, collaborationId, readState),
  });
}
