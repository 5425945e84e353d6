import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useCurrentMember } from '../../api/currentMember';
import { useToast } from '../../components/feedback/ToastProvider';
import { useServices } from '../../services/ServicesContext';
import { useVerifyPurchases } from './useVerifyPurchases';

/**
 * Completes purchases that were paid for but never verified, and holds the store's pending ones.
 * As a query, it runs again when the app reconnects or returns to the foreground.
 */
export function useStorePurchases() {
  const { t } = useTranslation('plans');
  const { billing } = useServices();
  const member = useCurrentMember();
  const showToast = useToast();
  const verifyPurchases = useVerifyPurchases();

  async function completePurchases() {
    const purchases = (await billing.getStatus()).filter(
      ({ memberId }) => memberId === null || memberId === member.id,
    );
    const status = await verifyPurchases(
      purchases.filter(purchase => purchase.state === 'unfinished'),
    );
    // The App Store delivers each renewal as an unfinished purchase, which needs no message.
    if (status && status.plan !== member.plan) {
      showToast(t('toasts.active', { plan: t(`names.${status.plan}`) }));
    }
    return {
      hasPendingPurchase: purchases.some(({ state }) => state === 'pending'),
    };
  }

  return useQuery({ queryKey: ['storePurchases'], queryFn: completePurchases });
}
