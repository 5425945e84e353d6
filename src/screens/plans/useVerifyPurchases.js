import { useSubmitReceipt } from '../../api/billing';
import { useServices } from '../../services/ServicesContext';

const INACTIVE_CODE = 'subscription_inactive';

/**
 * Returns `verifyPurchases(purchases)`, which sends each paid purchase to the server and then
 * finishes it. It resolves to the new billing status, or to null when none is active.
 */
export function useVerifyPurchases() {
  const { billing } = useServices();
  const submitReceipt = useSubmitReceipt();

  async function verifyPurchase(purchase) {
    let status = null;
    try {
      status = await submitReceipt({
        store: billing.store,
        receipt: purchase.receipt,
      });
    } catch (error) {
      // An expired purchase is finished too, or the store would deliver it at every launch.
      if (error.code !== INACTIVE_CODE) {
        throw error;
      }
    }
    if (purchase.state === 'unfinished') {
      // The plan is already granted, and PurchaseObserver retries whatever stays unfinished.
      await billing.finishPurchase(purchase).catch(console.warn);
    }
    return status;
  }

  return async purchases => {
    let status = null;
    for (const purchase of purchases) {
      if (purchase.state !== 'pending') {
        status = (await verifyPurchase(purchase)) ?? status;
      }
    }
    return status;
  };
}
