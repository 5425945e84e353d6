import moment from 'moment';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconTile } from '../../components/display/IconTile';
import { Text } from '../../components/display/Text';
import { Card } from '../../components/layout/Card';

/** Returns a key of the `active` strings. */
function getRenewalKey(subscription) {
  if (!subscription) {
    return 'granted';
  }
  if (subscription.state === 'grace_period') {
    return 'paymentFailed';
  }
  if (!subscription.willRenew) {
    return 'ends';
  }
  if (subscription.nextProduct) {
    return 'changes';
  }
  return moment().isAfter(subscription.expiresAt) ? 'renewing' : 'renews';
}

/** The member's paid plan, and what happens at the end of its period. */
export function ActivePlanCard({ status }) {
  const { t } = useTranslation('plans');
  const { plan, planExpiresAt, subscription } = status;
  const { product, nextProduct, store, expiresAt } = subscription ?? {};
  const renewalKey = getRenewalKey(subscription);
  const hasProblem = renewalKey === 'paymentFailed';

  return (
    <Card className="flex-row items-center gap-3">
      <IconTile
        icon={hasProblem ? 'credit-card-off-outline' : 'check-decagram'}
        tone={hasProblem ? 'warning' : 'success'}
      />
      <View className="flex-1">
        <Text variant="heading">
          {t('active.title', { plan: t(`names.${plan}`) })}
        </Text>
        <Text variant="caption" color={hasProblem ? 'warning' : 'muted'}>
          {t(`active.${renewalKey}`, {
            date: moment(expiresAt ?? planExpiresAt).format('ll'),
            period: product && t(`periodAdverbs.${product.period}`),
            store: store && t(`stores.${store}`),
            nextPlan: nextProduct && t(`names.${nextProduct.plan}`),
            nextPeriod: nextProduct && t(`periodAdverbs.${nextProduct.period}`),
          })}
        </Text>
      </View>
    </Card>
  );
}
