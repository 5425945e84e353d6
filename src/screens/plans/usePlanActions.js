import { onlineManager, useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { ApiError, createOfflineError } from '../../api/ApiError';
import { useCurrentMember } from '../../api/currentMember';
import { useToast } from '../../components/feedback/ToastProvider';
import { useServices } from '../../services/ServicesContext';
import { useVerifyPurchases } from './useVerifyPurchases';

function requireConnection() {
  if (!onlineManager.isOnline()) {
    throw createOfflineError();
  }
}

/**
 * Buys, restores and manages, one at a time. `outcome` describes a last action that did not
 * succeed: `{name}` is a key of the `notices` strings, and `{message}` a refusal by the server.
 */
export function usePlanActions({ currentProductId, onPlanActive }) {
  const { t } = useTranslation('plans');
  const { billing } = useServices();
  const member = useCurrentMember();
  const showToast = useToast();
  const verifyPurchases = useVerifyPurchases();

  function announcePlan({ plan, subscription }) {
    const key = subscription?.nextProduct ? 'scheduled' : 'active';
    showToast(t(`toasts.${key}`, { plan: t(`names.${plan}`) }));
    return { isPlanActive: true };
  }

  async function confirmPayment(purchase) {
    try {
      const status = await verifyPurchases([purchase]);
      return status ? announcePlan(status) : { name: 'failed' };
    } catch (error) {
      if (error.isRetryable || error.status === 429) {
        return { name: 'unconfirmed', purchase };
      }
      throw error;
    }
  }

  async function buyProduct(productId) {
    requireConnection();
    // The server refuses another member's subscription here, before a payment can replace it.
    await verifyPurchases(
      (await billing.getStatus()).filter(item => item.memberId !== member.id),
    );
    const { outcome, purchase } = await billing.buyProduct(
      productId,
      member.id,
    );
    return purchase ? confirmPayment(purchase) : { name: outcome };
  }

  async function restorePurchases() {
    requireConnection();
    const purchases = await billing.restorePurchases();
    if (purchases === null) {
      return {};
    }
    const status = await verifyPurchases(purchases);
    return status ? announcePlan(status) : { name: 'nothingToRestore' };
  }

  async function manageSubscription(productId) {
    requireConnection();
    await billing.manageSubscription(productId);
    // This shows a cancellation now, ahead of the server's daily check.
    await verifyPurchases(await billing.getStatus());
    return {};
  }

  const action = useMutation({
    mutationFn: ({ run }) => run(),
  });

  function startAction(name, run) {
    if (!action.isPending) {
      action.mutate(
        { name, run, productIdAtStart: currentProductId },
        { onSuccess: result => result.isPlanActive && onPlanActive() },
      );
    }
  }

  function getOutcome() {
    const { data, error, variables } = action;
    // A pending or unconfirmed purchase can complete in the background while its notice shows.
    if (variables?.productIdAtStart !== currentProductId) {
      return undefined;
    }
    if (!error) {
      return data;
    }
    if (error instanceof ApiError) {
      return error.isOffline ? { name: 'offline' } : { message: error.message };
    }
    return { name: variables.name === 'buy' ? 'failed' : 'storeError' };
  }

  return {
    buyProduct: productId => startAction('buy', () => buyProduct(productId)),
    confirmPayment: purchase =>
      startAction('confirm', () => confirmPayment(purchase)),
    restorePurchases: () => startAction('restore', restorePurchases),
    manageSubscription: productId =>
      startAction('manage', () => manageSubscription(productId)),
    busyAction: action.isPending ? action.variables.name : null,
    outcome: getOutcome(),
  };
}
