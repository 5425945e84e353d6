import { AppState, Platform } from 'react-native';
import {
  deepLinkToSubscriptions,
  ErrorCode,
  fetchProducts,
  finishTransaction,
  getAvailablePurchases,
  getPendingTransactionsIOS,
  initConnection,
  purchaseErrorListener,
  purchaseUpdatedListener,
  requestPurchase,
  restorePurchases,
} from 'react-native-iap';

/**
 * @typedef {{id: string, price: number, displayPrice: string}} StoreProduct
 *
 * @typedef {object} Purchase
 * @property {string} id
 * @property {string} productId
 * @property {string} receipt What the server verifies.
 * @property {string | null} memberId The member it was bought for.
 * @property {'pending' | 'unfinished' | 'finished'} state Pending is unpaid; unfinished is paid but unverified.
 *
 * @typedef {object} Billing
 * @property {'app_store' | 'google_play'} store
 * @property {(productIds: string[]) => Promise<StoreProduct[]>} getProducts Omits unknown products.
 * @property {(productId: string, memberId: string) => Promise<{outcome: 'purchased' | 'pending' | 'cancelled', purchase?: Purchase}>} buyProduct
 * @property {() => Promise<Purchase[] | null>} restorePurchases Null when the member cancels the store's sign-in.
 * @property {() => Promise<Purchase[]>} getStatus The store account's current purchases.
 * @property {(purchase: Purchase) => Promise<void>} finishPurchase Call it only after the server has verified.
 * @property {(productId: string) => Promise<void>} manageSubscription Resolves when the member is back.
 * @property {(listener: () => void) => () => void} addPurchaseListener Reports purchases that complete outside `buyProduct`.
 */

const ANDROID_PACKAGE_NAME = 'app.teamwright';
const OUTCOMES_BY_ERROR_CODE = {
  [ErrorCode.UserCancelled]: 'cancelled',
  [ErrorCode.DeferredPayment]: 'pending',
  [ErrorCode.Pending]: 'pending',
};

const isAndroid = Platform.OS === 'android';
let isBuying = false;

function convertPurchase(purchase, isFinished = false) {
  const paidState = isFinished ? 'finished' : 'unfinished';
  const accountToken =
    purchase.obfuscatedAccountIdAndroid ?? purchase.appAccountToken;
  return {
    id: purchase.id,
    productId: purchase.productId,
    receipt: purchase.purchaseToken,
    // StoreKit spells a UUID in upper case.
    memberId: accountToken?.toLowerCase() ?? null,
    state: purchase.purchaseState === 'pending' ? 'pending' : paidState,
  };
}

/** Google Play lists the base plan among the offers. It alone has a single pricing phase. */
function findBasePlan(product) {
  return product?.subscriptionOffers?.find(
    offer => offer.pricingPhasesAndroid?.pricingPhaseList.length === 1,
  );
}

async function fetchSubscriptions(skus) {
  await initConnection();
  return fetchProducts({ skus, type: 'subs' });
}

async function getProducts(productIds) {
  return (await fetchSubscriptions(productIds)).flatMap(product => {
    const offer = isAndroid ? findBasePlan(product) : product;
    return offer
      ? { id: product.id, price: offer.price, displayPrice: offer.displayPrice }
      : [];
  });
}

async function getStatus() {
  await initConnection();
  // StoreKit's "pending" transactions are the paid ones that were never finished.
  const unfinished = await getPendingTransactionsIOS();
  const others = (await getAvailablePurchases()).filter(
    purchase => !unfinished.some(({ id }) => id === purchase.id),
  );
  return [
    ...unfinished.map(purchase => convertPurchase(purchase)),
    ...others.map(purchase =>
      convertPurchase(purchase, !isAndroid || purchase.isAcknowledgedAndroid),
    ),
  ];
}

async function createGoogleRequest(sku, memberId) {
  const [product] = await fetchSubscriptions([sku]);
  const offerToken = findBasePlan(product)?.offerTokenAndroid;
  const current = (await getStatus()).find(
    purchase => purchase.state !== 'pending' && purchase.productId !== sku,
  );
  return {
    skus: [sku],
    obfuscatedAccountId: memberId,
    subscriptionOffers: [{ sku, offerToken }],
    // Without the old token, Google Play would bill both subscriptions.
    ...(current && {
      purchaseToken: current.receipt,
      subscriptionProductReplacementParams: {
        oldProductId: current.productId,
        replacementMode: 'with-time-proration',
      },
    }),
  };
}

/** `requestPurchase` resolves without a result, which arrives through the listeners. */
async function waitForPurchase(request) {
  let subscriptions = [];
  isBuying = true;
  try {
    return await new Promise((resolve, reject) => {
      subscriptions = [
        // An App Store downgrade starts at renewal, so it reports the current transaction again.
        purchaseUpdatedListener(resolve, { dedupeTransactionIOS: false }),
        purchaseErrorListener(reject),
      ];
      requestPurchase({ type: 'subs', request }).catch(reject);
    });
  } finally {
    isBuying = false;
    subscriptions.forEach(subscription => subscription.remove());
  }
}

function createPurchaseResult(purchase) {
  return purchase.state === 'pending'
    ? { outcome: 'pending' }
    : { outcome: 'purchased', purchase };
}

async function buyProduct(productId, memberId) {
  await initConnection();
  const request = isAndroid
    ? { google: await createGoogleRequest(productId, memberId) }
    : { apple: { sku: productId, appAccountToken: memberId } };
  try {
    return createPurchaseResult(
      convertPurchase(await waitForPurchase(request)),
    );
  } catch (error) {
    if (error.code in OUTCOMES_BY_ERROR_CODE) {
      return { outcome: OUTCOMES_BY_ERROR_CODE[error.code] };
    }
    const owned =
      error.code === ErrorCode.AlreadyOwned &&
      (await getStatus()).find(purchase => purchase.productId === productId);
    if (owned) {
      return createPurchaseResult(owned);
    }
    throw error;
  }
}

function waitForForeground() {
  return new Promise(resolve => {
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'active') {
        subscription.remove();
        resolve();
      }
    });
  });
}

/** @type {Billing} */
export const billing = {
  store: isAndroid ? 'google_play' : 'app_store',
  getProducts,
  buyProduct,
  getStatus,

  async restorePurchases() {
    await initConnection();
    try {
      await restorePurchases();
    } catch (error) {
      if (error.code === ErrorCode.UserCancelled) {
        return null;
      }
      throw error;
    }
    return getStatus();
  },

  finishPurchase: ({ id, receipt }) =>
    finishTransaction({
      purchase: { id, purchaseToken: receipt },
      isConsumable: false,
    }),

  async manageSubscription(productId) {
    await initConnection();
    await deepLinkToSubscriptions({
      skuAndroid: productId,
      packageNameAndroid: ANDROID_PACKAGE_NAME,
    });
    // iOS shows a sheet and resolves when it closes. Android leaves for the Play Store app.
    if (isAndroid) {
      await waitForForeground();
    }
  },

  addPurchaseListener(listener) {
    const subscription = purchaseUpdatedListener(() => !isBuying && listener());
    return () => subscription.remove();
  },
};
