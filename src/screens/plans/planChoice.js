import { ENUMS } from '../../constants/api';

/** A member at a limit is offered the next plan up, and a paying member sees their own. */
export function getInitialPlan(currentPlan, hasReachedLimit) {
  const nextPlan = ENUMS.Plan[ENUMS.Plan.indexOf(currentPlan) + 1];
  const isUpgrading = currentPlan === 'free' || hasReachedLimit;
  return (isUpgrading && nextPlan) || currentPlan;
}

export function findProduct(products, plan, period) {
  return products?.find(
    product => product.plan === plan && product.period === period,
  );
}

/** The smallest saving of a yearly product over twelve months, in whole percent, or 0. */
export function computeYearlySaving(products = []) {
  const savings = products
    .filter(product => product.period === 'yearly')
    .map(yearly => {
      const monthly = findProduct(products, yearly.plan, 'monthly');
      return monthly ? 1 - yearly.price / (12 * monthly.price) : 0;
    });
  return savings.length > 0
    ? Math.max(0, Math.round(100 * Math.min(...savings)))
    : 0;
}
