import { act, screen, waitFor } from '@testing-library/react-native';
import { setBillingOutcome } from '../../../dev/fakeBilling';
import { createInMemoryServer } from '../../../dev/testing/inMemoryServer';
import { closeApp, renderApp } from '../../../dev/testing/renderApp';
import { pressButton } from '../../../dev/testing/userActions';

const RECEIPTS_ROUTE = 'POST /billing/receipts';

const buyCreators = user => pressButton(user, /^Get Creators/);

async function getPurchaseStates(billing) {
  return (await billing.getStatus()).map(purchase => purchase.state);
}

/** Pays for Creators while the server cannot verify it. */
async function interruptPurchase() {
  const app = await renderApp({ path: 'plans' });
  const restoreRoute = app.server.failRoute(RECEIPTS_ROUTE, 503);
  await buyCreators(app.user);
  await screen.findByText('Paid, but not confirmed yet.');
  return { ...app, restoreRoute };
}

describe('buying', () => {
  test('shows the new plan as active', async () => {
    const { user } = await renderApp({ path: 'plans' });

    await buyCreators(user);

    expect(await screen.findByText('Creators is active')).toBeOnTheScreen();
  });

  test('finishes the purchase with the store', async () => {
    const { services, user } = await renderApp({ path: 'plans' });

    await buyCreators(user);
    await screen.findByText("You're on Creators");

    expect(await getPurchaseStates(services.billing)).toEqual(['finished']);
  });

  test('closes Plans when a limit opened it', async () => {
    const { user } = await renderApp({ path: 'plans?limit=collaborations' });

    await buyCreators(user);

    await waitFor(() => expect(screen.queryByText('Restore')).toBeNull());
  });

  test.each([
    ['cancel', 'Purchase cancelled.'],
    ['fail', "The purchase didn't go through."],
    ['stay pending', 'Payment pending.'],
  ])('explains the outcome "%s" and keeps Free', async (outcome, expected) => {
    await setBillingOutcome(outcome);
    const { server, user } = await renderApp({ path: 'plans' });

    await buyCreators(user);

    expect(await screen.findByText(expected)).toBeOnTheScreen();
    expect(server.state.billingStatus.plan).toBe('free');
  });

  test('takes no payment while offline', async () => {
    const { services, user } = await renderApp({ path: 'plans' });
    await screen.findByText('$7.99');
    await services.network.setOnline(false);

    await buyCreators(user);

    expect(await screen.findByText("You're offline.")).toBeOnTheScreen();
    expect(await getPurchaseStates(services.billing)).toEqual([]);
  });

  test("takes no payment over another member's subscription", async () => {
    const { server, services, user } = await renderApp({ path: 'plans' });
    await screen.findByText('$7.99');
    await services.billing.buyProduct('pro_monthly', 'nadia');
    const buyProduct = jest.spyOn(services.billing, 'buyProduct');
    server.failRoute(RECEIPTS_ROUTE, 403, {
      code: 'subscription_of_another_member',
      message: 'It belongs to another account.',
    });

    await buyCreators(user);

    await screen.findByText('It belongs to another account.');
    expect(buyProduct).not.toHaveBeenCalled();
  });
});

describe('an interrupted purchase', () => {
  test('stays unfinished with the store', async () => {
    const { services } = await interruptPurchase();

    expect(await getPurchaseStates(services.billing)).toEqual(['unfinished']);
  });

  test('completes at the next launch', async () => {
    const { server, restoreRoute } = await interruptPurchase();
    await closeApp();
    restoreRoute();

    await renderApp({ server });

    expect(await screen.findByText("You're on Creators")).toBeOnTheScreen();
  });

  test('completes on request', async () => {
    const { user, restoreRoute } = await interruptPurchase();
    restoreRoute();

    await pressButton(user, 'Confirm my purchase');

    expect(await screen.findByText('Creators is active')).toBeOnTheScreen();
  });

  test('loses its notice when it completes in the background', async () => {
    const { services, restoreRoute } = await interruptPurchase();
    restoreRoute();

    await services.network.setOnline(false);
    await services.network.setOnline(true);

    await screen.findByText('Creators is active');
    expect(screen.queryByText('Paid, but not confirmed yet.')).toBeNull();
  });

  test('is finished if it has expired in the meantime', async () => {
    const { server, services } = await interruptPurchase();
    await closeApp();
    server.failRoute(RECEIPTS_ROUTE, 409, { code: 'subscription_inactive' });

    await renderApp({ server });
    await act(() => jest.advanceTimersByTimeAsync(1000));

    expect(await getPurchaseStates(services.billing)).toEqual(['finished']);
  });
});

test('a pending purchase is still shown after a restart', async () => {
  await setBillingOutcome('stay pending');
  const { server, user } = await renderApp({ path: 'plans' });
  await buyCreators(user);
  await closeApp();

  await renderApp({ server, path: 'plans' });

  expect(await screen.findByText('Payment pending.')).toBeOnTheScreen();
});

test('a pending purchase starts its plan once the payment clears', async () => {
  await setBillingOutcome('stay pending');
  const { user } = await renderApp({ path: 'plans' });
  await buyCreators(user);
  await setBillingOutcome('succeed');

  await pressButton(user, 'Check my payment');

  expect(await screen.findByText('Creators is active')).toBeOnTheScreen();
});

describe('Restore', () => {
  test("activates the store account's plan", async () => {
    const { services, user } = await renderApp({ path: 'plans' });
    await screen.findByText('$7.99');
    const { purchase } = await services.billing.buyProduct(
      'pro_yearly',
      'maya',
    );
    await services.billing.finishPurchase(purchase);

    await pressButton(user, 'Restore');

    expect(await screen.findByText('Pro is active')).toBeOnTheScreen();
  });

  test('is not offered when the billing status fails to load', async () => {
    const server = createInMemoryServer();
    server.failRoute('GET /billing/status', 500);

    await renderApp({ path: 'plans', server });

    await screen.findByText("That didn't load");
    expect(screen.queryByRole('button', { name: 'Restore' })).toBeNull();
  });

  test('says when there is nothing to restore', async () => {
    const { user } = await renderApp({ path: 'plans' });

    await pressButton(user, 'Restore');

    expect(await screen.findByText('Nothing to restore.')).toBeOnTheScreen();
  });
});
