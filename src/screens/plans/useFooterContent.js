import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useServices } from '../../services/ServicesContext';
import { useStorePurchases } from './useStorePurchases';

/** Chooses the footer's `action` and `notice` for the selected `plan`, `period` and `product`. */
export function useFooterContent({
  status,
  selection,
  productsQuery,
  actions,
}) {
  const { t } = useTranslation('plans');
  const navigation = useNavigation();
  const { billing } = useServices();
  const isOnline = useIsOnline();
  // A button has one line, and its price must not be cut off.
  const isNarrow = useIsNarrow();
  const storePurchases = useStorePurchases();
  const { subscription } = status;
  const { plan, period, product } = selection;
  const { outcome, busyAction } = actions;

  const isOtherStore = subscription && subscription.store !== billing.store;
  const renewingProduct = subscription?.nextProduct ?? subscription?.product;
  const isAlreadyChosen = subscription
    ? renewingProduct.plan === plan && renewingProduct.period === period
    : status.plan === plan;
  const isBuying = !isOtherStore && !isAlreadyChosen && plan !== 'free';

  function getNotice() {
    if (outcome?.name || outcome?.message) {
      return outcome;
    }
    if (isOtherStore) {
      return { name: 'otherStore', store: subscription.store };
    }
    if (storePurchases.data?.hasPendingPurchase) {
      return { name: 'pending' };
    }
    if (isBuying && !product && !productsQuery.isLoading) {
      return { name: isOnline ? 'storeUnavailable' : 'offline' };
    }
    return null;
  }

  function getBuyAction() {
    if (productsQuery.isLoading) {
      return { label: t('loadingPrices'), disabled: true };
    }
    if (!product) {
      return {
        label: t('actions.retry'),
        variant: 'secondary',
        isBusy: productsQuery.isFetching,
        onPress: () => productsQuery.refetch(),
      };
    }
    const fullLabelKey = subscription ? 'change' : 'buy';
    return {
      label: t(`${isNarrow ? 'buyShort' : fullLabelKey}.${period}`, {
        plan: t(`names.${plan}`),
        price: product.displayPrice,
      }),
      isBusy: busyAction === 'buy',
      onPress: () => actions.buyProduct(product.id),
    };
  }

  function getAction(notice) {
    if (outcome?.name === 'unconfirmed' || busyAction === 'confirm') {
      return {
        label: t('confirmAgain'),
        isBusy: busyAction === 'confirm',
        onPress: () => actions.confirmPayment(outcome.purchase),
      };
    }
    // A second purchase could be charged along with the pending one.
    if (isBuying && notice?.name === 'pending') {
      return {
        label: t('checkPayment'),
        variant: 'secondary',
        isBusy: storePurchases.isFetching,
        onPress: () => storePurchases.refetch(),
      };
    }
    if (isBuying) {
      return getBuyAction();
    }
    if (subscription && !isOtherStore) {
      const isCancelling = plan === 'free' && subscription.willRenew;
      return {
        label: t(isCancelling ? 'cancelSubscription' : 'manageSubscription'),
        variant: 'secondary',
        isBusy: busyAction === 'manage',
        onPress: () => actions.manageSubscription(subscription.product.id),
      };
    }
    return {
      label: t('stay', { plan: t(`names.${status.plan}`) }),
      variant: 'secondary',
      onPress: () => navigation.goBack(),
    };
  }

  const notice = getNotice();
  return { notice, action: getAction(notice), isBuying };
}
