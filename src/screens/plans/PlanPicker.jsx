import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SegmentedControl } from '../../components/controls/SegmentedControl';
import { Text } from '../../components/display/Text';
import { PageTitle } from '../../components/layout/Headers';
import { ScreenBody } from '../../components/layout/Screen';
import { ENUMS } from '../../constants/api';
import { useServices } from '../../services/ServicesContext';
import { ActivePlanCard } from './ActivePlanCard';
import { PlanCard } from './PlanCard';
import { computeYearlySaving, findProduct, getInitialPlan } from './planChoice';
import { PlansFooter } from './PlansFooter';
import { useFooterContent } from './useFooterContent';
import { useStoreProducts } from './useStoreProducts';

function PlansTitle({ status, limitName, hasReachedLimit }) {
  const { t } = useTranslation('plans');
  if (hasReachedLimit) {
    return (
      <PageTitle
        title={t('limitReached.title')}
        description={t(`limitReached.${limitName}`, {
          plan: t(`names.${status.plan}`),
          count: status.limitsByPlan[status.plan][limitName],
        })}
      />
    );
  }
  const description = status.plan === 'free' && t('introduction');
  return <PageTitle title={t('title')} description={description} />;
}

function PeriodControl({ products, ...props }) {
  const { t } = useTranslation('plans');
  const percent = computeYearlySaving(products);
  const yearlyLabel = t(percent ? 'periods.yearlySaving' : 'periods.yearly', {
    percent,
  });
  return (
    <SegmentedControl
      label={t('periods.label')}
      options={[
        { value: 'monthly', label: t('periods.monthly') },
        { value: 'yearly', label: yearlyLabel },
      ]}
      {...props}
    />
  );
}

/** `limitName` is the key of PlanLimits that the member has reached, if any. */
export function PlanPicker({ status, limitName, actions }) {
  const { t } = useTranslation('plans');
  const { billing } = useServices();
  const productsQuery = useStoreProducts(status);
  const products = productsQuery.data;
  const [chosenPlan, setChosenPlan] = useState();
  const [chosenPeriod, setChosenPeriod] = useState();
  // A plan that starts while this screen is open lifts the limit.
  const limit = status.limitsByPlan[status.plan][limitName] ?? Infinity;
  const hasReachedLimit = status.usage[limitName] >= limit;
  // The defaults follow `status`, which can start as an outdated offline copy.
  const plan = chosenPlan ?? getInitialPlan(status.plan, hasReachedLimit);
  const period =
    chosenPeriod ?? status.subscription?.product.period ?? 'monthly';
  const footerContent = useFooterContent({
    status,
    selection: { plan, period, product: findProduct(products, plan, period) },
    productsQuery,
    actions,
  });

  return (
    <>
      <ScreenBody>
        <PlansTitle
          status={status}
          limitName={limitName}
          hasReachedLimit={hasReachedLimit}
        />
        {status.plan !== 'free' && <ActivePlanCard status={status} />}
        <PeriodControl
          products={products}
          value={period}
          onChange={setChosenPeriod}
        />
        <View role="radiogroup" aria-label={t('title')} className="gap-3">
          {ENUMS.Plan.map(name => (
            <PlanCard
              key={name}
              plan={name}
              limits={status.limitsByPlan[name]}
              usage={name === status.plan ? status.usage : undefined}
              product={findProduct(products, name, period)}
              isPriceLoading={name !== 'free' && productsQuery.isLoading}
              isSelected={name === plan}
              onPress={() => setChosenPlan(name)}
            />
          ))}
        </View>
        <Text variant="caption" color="muted">
          {t(`disclosure.${billing.store}`)}
        </Text>
      </ScreenBody>
      <PlansFooter {...footerContent} />
    </>
  );
}
