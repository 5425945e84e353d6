// Runs react-native-iap's own JavaScript, which validates each request, over a mock of its native module.
import { Platform } from 'react-native';
import { billing } from './billing';

const MEMBER_ID = '0b9f6c1e-5d0a-4c57-9a43-6f1f1b2c3d4e';
const isAndroid = Platform.OS === 'android';

const mockPurchaseListeners = new Set();
const mockErrorListeners = new Set();
const mockNative = {
  initConnection: jest.fn(),
  fetchProducts: jest.fn(),
  getAvailablePurchases: jest.fn(),
  getPendingTransactionsIOS: jest.fn(),
  requestPurchase: jest.fn(),
  finishTransaction: jest.fn(),
  syncIOS: jest.fn(),
  addPurchaseUpdatedListener: listener => mockPurchaseListeners.add(listener),
  addPurchaseErrorListener: listener => mockErrorListeners.add(listener),
  removePurchaseErrorListener: listener => mockErrorListeners.delete(listener),
};

jest.mock('react-native-nitro-modules', () => ({
  NitroModules: { createHybridObject: () => mockNative },
}));

function buildOffer(offerTokenAndroid, price, phaseCount) {
  return {
    offerTokenAndroid,
    price,
    displayPrice: `$${price}`,
    pricingPhasesAndroid: { pricingPhaseList: Array(phaseCount).fill({}) },
  };
}

function buildProduct(id) {
  const offers = [buildOffer('trial', 0, 2), buildOffer('base', 7.99, 1)];
  return {
    id,
    title: id,
    description: '',
    type: 'subs',
    platform: Platform.OS,
    currency: 'USD',
    ...(isAndroid
      ? {
          price: 0,
          displayPrice: 'Free',
          subscriptionOffers: JSON.stringify(offers),
        }
      : { price: 7.99, displayPrice: '$7.99' }),
  };
}

function buildPurchase(overrides) {
  return {
    id: '1001',
    transactionId: '1001',
    productId: 'creators_monthly',
    purchaseToken: 'receipt',
    purchaseState: 'purchased',
    transactionDate: 1,
    quantity: 1,
    isAutoRenewing: true,
    platform: Platform.OS,
    ...(isAndroid
      ? { store: 'google', obfuscatedAccountIdAndroid: MEMBER_ID }
      : { store: 'apple', appAccountToken: MEMBER_ID.toUpperCase() }),
    ...overrides,
  };
}

function setOwnedPurchase(purchase, { isFinished }) {
  mockNative.getAvailablePurchases.mockImplementation(async options =>
    options.android?.type === 'in-app'
      ? []
      : [{ ...purchase, isAcknowledgedAndroid: isFinished }],
  );
  mockNative.getPendingTransactionsIOS.mockResolvedValue(
    isFinished ? [] : [purchase],
  );
}

function answerRequest(listeners, event) {
  mockNative.requestPurchase.mockImplementation(async () =>
    listeners.forEach(listener => listener(event)),
  );
}

const buyCreators = () => billing.buyProduct('creators_monthly', MEMBER_ID);

beforeEach(() => {
  jest.clearAllMocks();
  mockNative.initConnection.mockResolvedValue(true);
  mockNative.fetchProducts.mockImplementation(async ids =>
    ids.map(buildProduct),
  );
  mockNative.getAvailablePurchases.mockResolvedValue([]);
  mockNative.getPendingTransactionsIOS.mockResolvedValue([]);
  mockNative.finishTransaction.mockResolvedValue(true);
  mockNative.syncIOS.mockResolvedValue(true);
  answerRequest(mockPurchaseListeners, buildPurchase());
});

test('getProducts returns the recurring price', async () => {
  expect(await billing.getProducts(['creators_monthly'])).toEqual([
    { id: 'creators_monthly', price: 7.99, displayPrice: '$7.99' },
  ]);
});

test('buyProduct attaches the member id to the request', async () => {
  await buyCreators();

  const sku = 'creators_monthly';
  const google = {
    skus: [sku],
    obfuscatedAccountId: MEMBER_ID,
    subscriptionOffers: [{ sku, offerToken: 'base' }],
  };
  const apple = { sku, appAccountToken: MEMBER_ID };
  expect(mockNative.requestPurchase).toHaveBeenCalledWith({
    type: 'subs',
    ...(isAndroid ? { google } : { apple }),
  });
});

test('buyProduct resolves to the unfinished purchase', async () => {
  expect(await buyCreators()).toMatchObject({
    outcome: 'purchased',
    purchase: { receipt: 'receipt', memberId: MEMBER_ID, state: 'unfinished' },
  });
});

test('buyProduct reports an unpaid purchase as pending', async () => {
  answerRequest(
    mockPurchaseListeners,
    buildPurchase({ purchaseState: 'pending' }),
  );

  expect(await buyCreators()).toEqual({ outcome: 'pending' });
});

test.each([
  ['user-cancelled', 'cancelled'],
  ['deferred-payment', 'pending'],
])('buyProduct reports %s as %s', async (code, outcome) => {
  answerRequest(mockErrorListeners, { code, message: code });

  expect(await buyCreators()).toEqual({ outcome });
});

test('buyProduct rejects on any other store error', async () => {
  answerRequest(mockErrorListeners, { code: 'service-error', message: '' });

  await expect(buyCreators()).rejects.toMatchObject({ code: 'service-error' });
});

test('buyProduct resolves to a purchase that is already owned', async () => {
  setOwnedPurchase(buildPurchase({ purchaseToken: 'owned' }), {
    isFinished: true,
  });
  answerRequest(mockErrorListeners, { code: 'already-owned', message: '' });

  expect((await buyCreators()).purchase.receipt).toBe('owned');
});

if (isAndroid) {
  test('buyProduct replaces the current subscription', async () => {
    const current = buildPurchase({
      productId: 'pro_yearly',
      purchaseToken: 'old',
    });
    setOwnedPurchase(current, { isFinished: true });

    await buyCreators();

    expect(mockNative.requestPurchase.mock.calls[0][0].google).toMatchObject({
      purchaseToken: 'old',
      subscriptionProductReplacementParams: { oldProductId: 'pro_yearly' },
    });
  });
}

test.each([
  [true, 'finished'],
  [false, 'unfinished'],
])(
  'getStatus with isFinished=%s lists one %s purchase',
  async (isFinished, state) => {
    setOwnedPurchase(buildPurchase(), { isFinished });

    expect(await billing.getStatus()).toMatchObject([{ state }]);
  },
);

test('restorePurchases lists the owned purchases', async () => {
  setOwnedPurchase(buildPurchase(), { isFinished: true });

  expect(await billing.restorePurchases()).toMatchObject([{ id: '1001' }]);
});

test('finishPurchase finishes without consuming', async () => {
  await billing.finishPurchase({ id: '1001', receipt: 'receipt' });

  expect(mockNative.finishTransaction).toHaveBeenCalledWith(
    isAndroid
      ? { android: { purchaseToken: 'receipt', isConsumable: false } }
      : { ios: { transactionId: '1001' } },
  );
});

test('a listener hears a purchase that completes later', () => {
  const listener = jest.fn();
  const removeListener = billing.addPurchaseListener(listener);

  mockPurchaseListeners.forEach(emit => emit(buildPurchase()));
  removeListener();

  expect(listener).toHaveBeenCalledTimes(1);
});
