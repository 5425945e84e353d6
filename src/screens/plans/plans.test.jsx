import { screen } from '@testing-library/react-native';
import { setBillingOutcome } from '../../../dev/fakeBilling';
import { renderApp } from '../../../dev/testing/renderApp';
import {
  buildBillingStatus,
  buildSubscription,
} from '../../../dev/testing/routes/billing';

function renderPlans(status, options) {
  const state = { billingStatus: buildBillingStatus(status) };
  return renderApp({ path: 'plans', state, ...options });
}

function renderSubscribed(productId, overrides) {
  return renderPlans({ subscription: buildSubscription(productId, overrides) });
}

const findButton = name => screen.findByRole('button', { name });
const findRadio = name => screen.findByRole('radio', { name });

describe('choosing a plan', () => {
  test("offers Creators monthly at the store's price", async () => {
    await renderPlans();

    expect(await findButton('Get Creators for $7.99 a month')).toBeEnabled();
  });

  test('offers the selected plan and period', async () => {
    const { user } = await renderPlans();

    await user.press(await findRadio('Yearly · save 17%'));
    await user.press(await findRadio(/^Pro/));

    expect(await findButton('Get Pro for $179.99 a year')).toBeOnTheScreen();
  });

  test("shows current use against the plan's limits", async () => {
    await renderPlans();

    expect(await findRadio(/^Free/)).toHaveTextContent(
      /2 of 2 used.*1 of 5 used/,
    );
  });

  test.each([
    ['collaborations', /^Free covers 2 active collaborations\./],
    ['applications', /^Free covers 5 pending applications\./],
  ])('names the %s limit that was reached', async (limit, expected) => {
    const usage = { activeCollaborations: 2, pendingApplications: 5 };

    await renderPlans({ usage }, { path: `plans?limit=${limit}` });

    expect(await screen.findByText(expected)).toBeOnTheScreen();
  });

  test('offers Pro at a Creators limit', async () => {
    await renderPlans(
      {
        subscription: buildSubscription('creators_monthly'),
        usage: { activeCollaborations: 10, pendingApplications: 0 },
      },
      { path: 'plans?limit=collaborations' },
    );

    expect(await findRadio(/^Pro/)).toBeChecked();
  });
});

describe('the active plan', () => {
  test.each([
    ['renewal date', {}, 'Billed monthly. Renews on Mar 12, 2099.'],
    ['end date', { willRenew: false }, "Ends on Mar 12, 2099 and won't renew."],
    ['failed payment', { state: 'grace_period' }, /Your last payment failed/],
    [
      'overdue renewal',
      { expiresAt: '2020-01-01T12:00:00' },
      /waiting for the App Store to confirm your renewal/,
    ],
    [
      'scheduled change',
      { nextProduct: { plan: 'creators', period: 'yearly' } },
      'Changes to Creators, billed yearly, on Mar 12, 2099.',
    ],
  ])('shows its %s', async (_name, overrides, expected) => {
    await renderSubscribed('pro_monthly', overrides);

    expect(await screen.findByText(expected)).toBeOnTheScreen();
  });

  test('shows the end of a plan that no store bills', async () => {
    await renderPlans({ plan: 'pro', planExpiresAt: '2099-03-12T12:00:00' });

    expect(
      await screen.findByText('Yours until Mar 12, 2099'),
    ).toBeOnTheScreen();
  });

  test("choosing Free leads to the store's cancellation page", async () => {
    const { services, user } = await renderSubscribed('pro_monthly');
    const manage = jest.spyOn(services.billing, 'manageSubscription');

    await user.press(await findRadio(/^Free/));
    await user.press(await findButton('Cancel subscription'));

    expect(manage).toHaveBeenCalledWith('pro_monthly');
  });

  test('a plan billed by the other store cannot be bought twice', async () => {
    const { user } = await renderSubscribed('creators_monthly', {
      store: 'google_play',
    });

    await user.press(await findRadio(/^Pro/));

    expect(screen.getByText('Billed through Google Play.')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /a month/ })).toBeNull();
  });
});

describe('without prices', () => {
  test('says that the store is unavailable', async () => {
    await setBillingOutcome('unavailable');

    await renderPlans();

    expect(await screen.findByText('Store unavailable.')).toBeOnTheScreen();
  });

  test('Retry loads them once the store is back', async () => {
    await setBillingOutcome('unavailable');
    const { user } = await renderPlans();
    const retryButton = await findButton('Retry');
    await setBillingOutcome('succeed');

    await user.press(retryButton);

    expect(await findButton(/^Get Creators/)).toBeOnTheScreen();
  });

  test('sells nothing through a store that the server cannot verify', async () => {
    await renderPlans({ availableStores: ['google_play'] });

    expect(await screen.findByText('Store unavailable.')).toBeOnTheScreen();
  });
});
