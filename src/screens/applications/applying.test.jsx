import { screen, waitFor } from '@testing-library/react-native';
import {
  buildInvitation,
  buildOwnApplication,
  buildRoleSummary,
} from '../../../dev/testing/applications';
import { closeApp, renderApp } from '../../../dev/testing/renderApp';
import { pressButton } from '../../../dev/testing/userActions';

const PATH = 'collaborations?segment=applied';
const APPLY_ROUTE = 'POST /roles/:roleId/applications';
const PITCH = 'I can start in May.';

describe('Apply', () => {
  async function openApplySheet(state) {
    const app = await renderApp({
      path: PATH,
      state: { invitations: [buildInvitation()], ...state },
    });
    await pressButton(app.user, 'Apply');
    await screen.findByLabelText('Your pitch');
    return app;
  }

  async function sendPitch(user, pitch = PITCH) {
    await user.paste(screen.getByLabelText('Your pitch'), pitch);
    await pressButton(user, 'Send application');
  }

  test('a sent application appears as pending', async () => {
    const { user } = await openApplySheet();

    await sendPitch(user);

    expect(await screen.findByText('Pending')).toBeOnTheScreen();
  });

  test('screen readers cannot reach the screen behind the sheet', async () => {
    await openApplySheet();

    expect(screen.queryByRole('button', { name: 'No thanks' })).toBeNull();
  });

  test('the counter counts an emoji as one character', async () => {
    const { user } = await openApplySheet();

    await user.paste(screen.getByLabelText('Your pitch'), 'Hi 🙂');

    expect(screen.getByText('4/1,000')).toBeOnTheScreen();
  });

  test('the sheet shows the remaining allowance', async () => {
    await openApplySheet({ ownApplications: [buildOwnApplication()] });

    expect(
      await screen.findByText('You have used 1 of 5 pending applications'),
    ).toBeOnTheScreen();
  });

  test.each([
    ['only spaces', '   ', "This can't be empty."],
    ['1,001 characters', 'a'.repeat(1001), 'Use at most 1,000 characters.'],
  ])('a pitch of %s gets a message', async (_, pitch, expectedMessage) => {
    const { user } = await openApplySheet();

    await sendPitch(user, pitch);

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  test('sending offline fails at once and keeps the pitch', async () => {
    const { user, services } = await openApplySheet();
    await services.network.setOnline(false);

    await sendPitch(user);

    expect(await screen.findByText("You're offline")).toBeOnTheScreen();
    expect(screen.getByDisplayValue(PITCH)).toBeOnTheScreen();
  });

  test('a failed request can be sent again', async () => {
    const { user, server } = await openApplySheet();
    const restoreRoute = server.failRoute(APPLY_ROUTE, 0);
    await sendPitch(user);
    await screen.findByText("You're offline");

    restoreRoute();
    await pressButton(user, 'Send application');

    expect(
      await screen.findByText('Application sent to Nadia'),
    ).toBeOnTheScreen();
  });

  test('the pitch survives a restart', async () => {
    const { user } = await openApplySheet();
    await user.paste(screen.getByLabelText('Your pitch'), PITCH);

    await closeApp();
    await openApplySheet();

    expect(screen.getByDisplayValue(PITCH)).toBeOnTheScreen();
  });

  test('a sent pitch is no longer a draft', async () => {
    const { user } = await openApplySheet();
    await sendPitch(user);
    await screen.findByText('Application sent to Nadia');

    await pressButton(user, 'Apply');

    expect(await screen.findByLabelText('Your pitch')).toHaveDisplayValue('');
  });

  test('the plan limit opens Plans, and going back returns to the pitch', async () => {
    const { user, server } = await openApplySheet();
    server.failRoute(APPLY_ROUTE, 403, {
      code: 'plan_limit_reached',
      message: 'Free covers 5 pending applications.',
    });

    await sendPitch(user);
    await waitFor(() => expect(screen.queryByText('Your pitch')).toBeNull());
    await screen.findAllByText('Creators');
    await pressButton(user, /^(Back|Close)$/);

    expect(await screen.findByDisplayValue(PITCH)).toBeOnTheScreen();
  });
});

describe('Applied', () => {
  function openApplied(applicationOverrides) {
    const ownApplications = [buildOwnApplication(applicationOverrides)];
    return renderApp({ path: PATH, state: { ownApplications } });
  }

  test('an empty list leads to Discover', async () => {
    const { user } = await renderApp({ path: PATH });

    await pressButton(user, 'Find a role');

    expect(
      await screen.findByRole('heading', { name: 'Discover' }),
    ).toBeOnTheScreen();
  });

  test('a pending application says when its role is full', async () => {
    await openApplied({ role: buildRoleSummary({ filled: 2 }) });

    expect(
      await screen.findByText(/^This role is full for now/),
    ).toBeOnTheScreen();
  });

  test("a declined application shows the owner's note", async () => {
    await openApplied({ status: 'declined', declineNote: 'We need Swedish.' });

    expect(await screen.findByText('We need Swedish.')).toBeOnTheScreen();
  });

  test('a confirmed withdrawal marks the application', async () => {
    const { user } = await openApplied();

    await pressButton(user, 'Withdraw');
    await pressButton(user, 'Withdraw application');

    expect(await screen.findByText('Withdrawn')).toBeOnTheScreen();
  });

  test('a cancelled withdrawal changes nothing', async () => {
    const { user, server } = await openApplied();

    await pressButton(user, 'Withdraw');
    await pressButton(user, 'Keep it');

    expect(server.state.ownApplications[0].status).toBe('pending');
  });

  test('the list opens offline after a restart', async () => {
    await openApplied();
    await screen.findByText('Pending');

    await closeApp();
    await renderApp({ path: PATH, isOnline: false });

    expect(await screen.findByText('Pending')).toBeOnTheScreen();
  });

  test('a dismissed invitation leaves the list', async () => {
    const state = { invitations: [buildInvitation()] };
    const { user } = await renderApp({ path: PATH, state });

    await pressButton(user, 'No thanks');

    await waitFor(() => expect(screen.queryByText('Invitations')).toBeNull());
  });
});
