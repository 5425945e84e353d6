import { useQuery, useQueryClient } from '@tanstack/react-query';
import { client } from './client';
import { CURRENT_MEMBER_KEY } from './currentMember';
import { createQueryOptions, OFFLINE_COPY } from './queryOptions';

/** @typedef {import('./schema').components['schemas']} Schemas */

const BILLING_STATUS_KEY = ['billing'];

/** @returns {import('@tanstack/react-query').UseQueryResult<Schemas['BillingStatus']>} */
export function useBillingStatus() {
  return useQuery({
    ...createQueryOptions(BILLING_STATUS_KEY, '/billing/status'),
    ...OFFLINE_COPY,
  });
}

/** @returns {(body: Schemas['ReceiptSubmission']) => Promise<Schemas['BillingStatus']>} */
export function useSubmitReceipt() {
  const queryClient = useQueryClient();
  return async body => {
    const status = await client.post('/billing/receipts', body);
    // A response that was requested before the purchase would show the old plan.
    await queryClient.cancelQueries({ queryKey: BILLING_STATUS_KEY });
    queryClient.setQueryData(BILLING_STATUS_KEY, status);
    queryClient.invalidateQueries({ queryKey: CURRENT_MEMBER_KEY });
    // Pro changes the rank and label of the member's listings.
    queryClient.invalidateQueries({ queryKey: ['collaborations'] });
    return status;
  };
}
