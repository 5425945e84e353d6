import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { client } from './client';
import { createListOptions, OFFLINE_COPY } from './queryOptions';

/** @typedef {import('./schema').components['schemas']} Schemas */

const PREVIEW_ITEM_COUNT = 3;

const getPath = memberId => `/members/${encodeURIComponent(memberId)}`;

async function fetchTrustProfile(memberId, viewAs, signal) {
  const fetchPart = (path, limit) =>
    client.get(getPath(memberId) + path, { params: { viewAs, limit }, signal });
  const [member, trust, collaborations, answers] = await Promise.all([
    fetchPart(''),
    fetchPart('/trust'),
    fetchPart('/completed-collaborations', PREVIEW_ITEM_COUNT),
    fetchPart('/accepted-answers', PREVIEW_ITEM_COUNT),
  ]);
  return { member, trust, collaborations, answers };
}

/**
 * `data` holds `member` (`Schemas['MemberDetail']`), `trust` (`Schemas['TrustSummary']`)
 * and the first page of `collaborations` and of `answers`.
 * @param {{memberId: string, viewAs?: Schemas['Audience']}} subject
 */
export function useTrustProfile({ memberId, viewAs }, { hasOfflineCopy } = {}) {
  return useQuery({
    queryKey: ['members', memberId, 'profile', { viewAs }],
    queryFn: ({ signal }) => fetchTrustProfile(memberId, viewAs, signal),
    ...(hasOfflineCopy && OFFLINE_COPY),
  });
}

function useProfileList(name, { memberId, viewAs }) {
  return useInfiniteQuery(
    createListOptions(
      ['members', memberId, name, { viewAs }],
      `${getPath(memberId)}/${name}`,
      { viewAs },
    ),
  );
}

/** `data` holds `Schemas['CompletedCollaboration']` items. */
export function useCompletedCollaborations(subject) {
  return useProfileList('completed-collaborations', subject);
}

/** `data` holds `Schemas['AcceptedAnswer']` items. */
export function useAcceptedAnswers(subject) {
  return useProfileList('accepted-answers', subject);
}

/** `data` holds the signed-in member's `Schemas['TrustEventDetail']` items. */
export function useOwnTrustEvents(kind) {
  return useInfiniteQuery(
    createListOptions(
      ['members', 'me', 'trust-events', { kind }],
      '/members/me/trust-events',
      { kind },
    ),
  );
}
