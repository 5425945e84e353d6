import { getMemberKey, readValue, writeValue } from '../src/services/storage';

export const BILLING_OUTCOMES = [
  'succeed',
  'cancel',
  'fail',
  'stay pending',
  'unavailable',
];

const OUTCOME_KEY = 'fakeBillingOutcome';
const PRICES = {
  creators_monthly: 7.99,
  creators_yearly: 79.99,
  pro_monthly: 17.99,
  pro_yearly: 179.99,
};

export async function readBillingOutcome() {
  return (await readValue(OUTCOME_KEY)) ?? 'succeed';
}

/** Sets how the fake store answers from now on. `outcome` is one of BILLING_OUTCOMES. */
export function setBillingOutcome(outcome) {
  return writeValue(OUTCOME_KEY, outcome);
}

/** Each member has a store account of their own, so that demo members don't share a purchase. */
async function getPurchasesKey() {
  const session = await readValue('session');
  return `fakeStore:${getMemberKey(session?.memberId, 'purchases')}`;
}

async function readPurchases() {
  return (await readValue(await getPurchasesKey())) ?? [];
}

async function writePurchases(purchases) {
  await writeValue(await getPurchasesKey(), purchases);
}

async function checkAvailability() {
  if ((await readBillingOutcome()) === 'unavailable') {
    throw new Error('The fake store is set to be unavailable.');
  }
}

/** The receipt has the format that server/dev/receipts.py accepts. */
function createPurchase(productId, memberId, replacedPurchase) {
  const id = `${productId}:${memberId}:${Date.now()}`;
  const receipt = replacedPurchase ? `${id} ${replacedPurchase.id}` : id;
  return { id, productId, receipt, memberId, state: 'unfinished' };
}

async function buyProduct(productId, memberId) {
  await checkAvailability();
  const outcome = await readBillingOutcome();
  if (outcome === 'cancel') {
    return { outcome: 'cancelled' };
  }
  if (outcome === 'fail') {
    throw new Error('The fake store is set to fail.');
  }
  const paid = (await readPurchases()).filter(item => item.state !== 'pending');
  const purchase = createPurchase(productId, memberId, paid[0]);
  if (outcome === 'stay pending') {
    await writePurchases([...paid, { ...purchase, state: 'pending' }]);
    return { outcome: 'pending' };
  }
  await writePurchases([purchase]);
  return { outcome: 'purchased', purchase };
}

/** A pending payment clears once the outcome is 'succeed' again. */
async function getStatus() {
  await checkAvailability();
  const pending = (await readPurchases()).find(
    item => item.state === 'pending',
  );
  if (pending && (await readBillingOutcome()) === 'succeed') {
    await writePurchases([{ ...pending, state: 'unfinished' }]);
  }
  return readPurchases();
}

/**
 * Stands in for src/services/billing.js. Purchases are stored, so they survive a restart.
 * @returns {import('../src/services/billing').Billing}
 */
export function createFakeBilling({ store = 'app_store', showMessage }) {
  return {
    store,
    buyProduct,
    getStatus,
    restorePurchases: getStatus,

    async getProducts(productIds) {
      await checkAvailability();
      return productIds.map(id => ({
        id,
        price: PRICES[id],
        displayPrice: `$${PRICES[id]}`,
      }));
    },

    async finishPurchase({ id }) {
      const purchases = await readPurchases();
      await writePurchases(
        purchases.map(item =>
          item.id === id ? { ...item, state: 'finished' } : item,
        ),
      );
    },

    async manageSubscription() {
      showMessage("A release build opens the store's subscription page here.");
    },

    addPurchaseListener: () => () => {},
  };
}
