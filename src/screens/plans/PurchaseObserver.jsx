import { useEffect } from 'react';
import { useServices } from '../../services/ServicesContext';
import { useStorePurchases } from './useStorePurchases';

/** Completes interrupted purchases at launch, and pending ones as soon as the store reports them. */
export function PurchaseObserver() {
  const { billing } = useServices();
  const { refetch } = useStorePurchases();
  useEffect(() => billing.addPurchaseListener(refetch), [billing, refetch]);
  return null;
}
