import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { useState } from 'react';
import { createUuid } from '../utils/uuid';
import { client } from './client';
import { createListOptions, createQueryOptions } from './queryOptions';
import { useResultsPlaceholder } from './useResultsPlaceholder';

/** @typedef {import('./schema').components['schemas']} Schemas */

const LISTS_KEY = ['threads', 'list'];
const getThreadKey = threadId => ['threads', threadId, 'detail'];
const getAnswersKey = threadId => ['threads', threadId, 'answers'];

/** Only an answer has a `threadId`. */
export function getPostType(post) {
  return post.threadId ? 'answer' : 'thread';
}

function getPostPath(post) {
  return `/${getPostType(post)}s/${post.id}`;
}

/**
 * `query.data` holds `Schemas['ThreadSummary']` items. `firstPage` is a
 * `Schemas['ThreadPage']`, which has the count.
 */
export function useThreads(filters) {
  const options = {
    ...createListOptions([...LISTS_KEY, filters], '/threads', filters),
    placeholderData: useResultsPlaceholder(),
  };
  const query = useInfiniteQuery(options);
  const { data: firstPage } = useInfiniteQuery({
    ...options,
    select: data => data.pages[0],
  });
  return { query, firstPage };
}

export function usePopularThreadTags() {
  return useQuery({
    ...createQueryOptions(['threads', 'tags'], '/threads/tags'),
    select: page => page.items.map(tag => tag.name),
  });
}

/** `data` is a `Schemas['ThreadDetail']`. */
export function useThread(threadId) {
  return useQuery(
    createQueryOptions(getThreadKey(threadId), `/threads/${threadId}`),
  );
}

/** `data` holds `Schemas['AnswerDetail']` items. The optional `pinnedId` names the first. */
export function useAnswers(threadId, pinnedId) {
  const queryClient = useQueryClient();
  return useInfiniteQuery({
    ...createListOptions(
      [...getAnswersKey(threadId), pinnedId],
      `/threads/${threadId}/answers`,
      { pinnedId },
    ),
    // Pinning changes the key. The loaded answers stay on screen until the request succeeds.
    initialData: () =>
      queryClient
        .getQueriesData({ queryKey: getAnswersKey(threadId) })
        .at(-1)?.[1],
    initialDataUpdatedAt: 0,
  });
}

function usePostMutation(mutationFn) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess: () => {
      queryClient.invalidateQueries({ queryKey: ['members'] });
      queryClient.invalidateQueries({ queryKey: ['threads'] });
    },
  });
}

export function useCreateThread() {
  const [clientId] = useState(createUuid);
  return usePostMutation(
    /** @param {Schemas['ThreadCreate']} content */
    content => client.post('/threads', { ...content, clientId }),
  );
}

export function useCreateAnswer(threadId) {
  // The id changes only after a success, so a retry repeats it.
  const [clientId, setClientId] = useState(createUuid);
  return usePostMutation(async body => {
    const answer = await client.post(`/threads/${threadId}/answers`, {
      body,
      clientId,
    });
    setClientId(createUuid());
    return answer;
  });
}

export function useUpdatePost(post) {
  return usePostMutation(
    /** @param {Schemas['ThreadUpdate'] | Schemas['AnswerInput']} changes */
    changes => client.patch(getPostPath(post), changes),
  );
}

export function useDeletePost(post) {
  return usePostMutation(() => client.delete(getPostPath(post)));
}

export function useSetAccepted(answer) {
  return usePostMutation(isAccepted =>
    client.request({
      method: isAccepted ? 'post' : 'delete',
      url: `${getPostPath(answer)}/accept`,
    }),
  );
}

function replaceAnswer(data, answer) {
  const pages = data.pages.map(page => ({
    ...page,
    items: page.items.map(item => (item.id === answer.id ? answer : item)),
  }));
  return { ...data, pages };
}

/** Replaces `post` in the cache. A refetch would reorder the answers under the member's finger. */
function storePost(queryClient, post) {
  if (post.threadId) {
    queryClient.setQueriesData(
      { queryKey: getAnswersKey(post.threadId) },
      data => data && replaceAnswer(data, post),
    );
  } else {
    queryClient.setQueryData(getThreadKey(post.id), post);
  }
}

/**
 * Returns the member's latest choice at once. The cache changes only on success,
 * so a failure shows the earlier state again.
 */
export function useUpvote(post) {
  const queryClient = useQueryClient();
  const mutation = useMutation({
    // Quick taps reach the server in order.
    scope: { id: `upvote:${post.id}` },
    mutationFn: isUpvoted =>
      client.request({
        method: isUpvoted ? 'put' : 'delete',
        url: `${getPostPath(post)}/upvote`,
      }),
    onSuccess: updatedPost => {
      storePost(queryClient, updatedPost);
      queryClient.invalidateQueries({ queryKey: LISTS_KEY });
      queryClient.invalidateQueries({ queryKey: ['members'] });
    },
  });
  const isUpvoted = mutation.isPending ? mutation.variables : post.isUpvoted;
  return {
    isUpvoted,
    upvotes: post.upvotes - Number(post.isUpvoted) + Number(isUpvoted),
    toggleUpvote: () => mutation.mutateAsync(!isUpvoted),
  };
}
