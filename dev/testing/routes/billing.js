const PRODUCTS = ['creators', 'pro'].flatMap(plan =>
  ['monthly', 'yearly'].map(period => ({
    id: `${plan}_${period}`,
    plan,
    period,
  })),
);

const findProduct = productId => PRODUCTS.find(({ id }) => id === productId);

export function buildSubscription(productId, overrides) {
  return {
    store: 'app_store',
    product: findProduct(productId),
    nextProduct: null,
    state: 'active',
    expiresAt: '2099-03-12T12:00:00',
    willRenew: true,
    ...overrides,
  };
}

export function buildBillingStatus({ subscription = null, ...overrides } = {}) {
  return {
    plan: subscription?.product.plan ?? 'free',
    planExpiresAt: subscription?.expiresAt ?? null,
    subscription,
    usage: { activeCollaborations: 2, pendingApplications: 1 },
    limitsByPlan: {
      free: { activeCollaborations: 2, pendingApplications: 5 },
      creators: { activeCollaborations: 10, pendingApplications: 20 },
      pro: { activeCollaborations: null, pendingApplications: null },
    },
    products: PRODUCTS,
    availableStores: ['app_store', 'google_play'],
    ...overrides,
  };
}

export const createState = () => ({ billingStatus: buildBillingStatus() });

export const routes = {
  'GET /billing/status': ({ state }) => state.billingStatus,
  'POST /billing/receipts': ({ state, body }) => {
    const [productId] = body.receipt.split(':');
    state.billingStatus = buildBillingStatus({
      subscription: buildSubscription(productId),
    });
    state.member.plan = state.billingStatus.plan;
    return state.billingStatus;
  },
};
