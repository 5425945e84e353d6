import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { client } from './client';
import { getCollaborationPath } from './collaborations';
import { removePageItem } from './pagedData';
import {
  createListOptions,
  createQueryOptions,
  OFFLINE_COPY,
} from './queryOptions';

/** @typedef {import('./schema').components['schemas']} Schemas */

const KEY = ['collaborations', 'applications'];
const PENDING_KEY = [...KEY, 'pending'];

/** `data` is an array of `Schemas['OwnApplication']`. */
export function useOwnApplications() {
  return useInfiniteQuery({
    ...createListOptions([...KEY, 'own'], '/members/me/applications'),
    ...OFFLINE_COPY,
  });
}

/** `data` is a `Schemas['ApplicationAllowance']`. */
export function useApplicationAllowance() {
  return useQuery(
    createQueryOptions(
      [...KEY, 'allowance'],
      '/members/me/application-allowance',
    ),
  );
}

/** `data` is a `Schemas['Staffing']`. */
export function useStaffing(collaborationId) {
  return useQuery(
    createQueryOptions(
      [...KEY, 'staffing', collaborationId],
      `${getCollaborationPath(collaborationId)}/staffing`,
    ),
  );
}

/** `data` is an array of `Schemas['ReceivedApplication']`, as in the two hooks below. */
export function usePendingApplications(collaborationId, roleId) {
  return useInfiniteQuery(
    createListOptions(
      [...PENDING_KEY, roleId],
      `${getCollaborationPath(collaborationId)}/applications`,
      { roleId, status: 'pending' },
    ),
  );
}

export function useDecidedApplications(collaborationId) {
  return useInfiniteQuery(
    createListOptions(
      [...KEY, 'decided', collaborationId],
      `${getCollaborationPath(collaborationId)}/applications`,
      { status: 'decided' },
    ),
  );
}

export function useApplicationsToReview() {
  return useInfiniteQuery(
    createListOptions([...PENDING_KEY, 'all'], '/members/me/applicants'),
  );
}

/** Returns a function that refetches everything derived from collaborations. */
export function useRefreshCollaborations() {
  const queryClient = useQueryClient();
  return () => queryClient.invalidateQueries({ queryKey: ['collaborations'] });
}

/** Also refetches after a failure, which usually means that the screen is out of date. */
export function useApplicationMutation(mutationFn, onSuccess) {
  const refreshCollaborations = useRefreshCollaborations();
  return useMutation({
    mutationFn,
    onSuccess,
    onSettled: () => {
      refreshCollaborations();
    },
  });
}

/** Removes the decided application from the pending lists without waiting for their refetch. */
function useDecisionMutation(mutationFn) {
  const queryClient = useQueryClient();
  return useApplicationMutation(mutationFn, ({ id, collaborationId }) => {
    queryClient.setQueriesData(
      { queryKey: PENDING_KEY },
      data => data && removePageItem(data, id),
    );
    queryClient.invalidateQueries({ queryKey: ['workspace', collaborationId] });
  });
}

/** Takes the pitch. */
export function useApply(roleId) {
  return useApplicationMutation(pitch =>
    client.post(`/roles/${roleId}/applications`, { pitch }),
  );
}

/** Takes the application's id. */
export function useWithdraw() {
  return useApplicationMutation(id =>
    client.post(`/applications/${id}/withdraw`),
  );
}

export function useAccept(applicationId) {
  return useDecisionMutation(() =>
    client.post(`/applications/${applicationId}/accept`),
  );
}

/** Takes the note. */
export function useDecline(applicationId) {
  return useDecisionMutation(note =>
    client.post(`/applications/${applicationId}/decline`, { note }),
  );
}

/** Takes the note, and resolves to a `Schemas['DeclinedApplications']`. */
export function useDeclineRest(roleId) {
  return useApplicationMutation(note =>
    client.post(`/roles/${roleId}/applications/decline`, { note }),
  );
}
