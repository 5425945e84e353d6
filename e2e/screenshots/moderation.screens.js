const {
  createMember,
  joinRole,
  publishCollaboration,
  signInDemoMember,
} = require('../support/api');
const { test } = require('../support/fixtures');
const { pressButton } = require('../support/locators');
const { captureScreen } = require('./capture');
const { captureQueryStates } = require('./queryStates');

const LONGEST_NAME =
  'Maximiliana Wolfeschlegelsteinhausen-Bergerdorff de la Cruz';

test.describe('with demo data', () => {
  test.use({ hasDemoData: true });

  test('moderation queue', async ({ openApp }) => {
    const moderator = await signInDemoMember('fatima');
    const page = await openApp(moderator, '/moderation');
    await page.getByText('3 reports').waitFor();
    await captureScreen(page, 'moderation-queue');

    await page.getByRole('button', { name: 'Uphold' }).first().click();
    await captureScreen(page, 'moderation-uphold');
    await pressButton(page, 'Cancel');

    const { items } = await moderator.api.get('/moderation/queue');
    for (const { targetType, targetId } of items) {
      const decision = { targetType, targetId, decision: 'dismiss' };
      await moderator.api.post('/moderation/decisions', decision);
    }
    await page.goto('/moderation');
    await page.getByText('No open reports').waitFor();
    await captureScreen(page, 'moderation-queue-empty');
  });

  test('a reported message', async ({ openApp }) => {
    const owner = await createMember({ displayName: LONGEST_NAME });
    const member = await createMember();
    const collaboration = await publishCollaboration(owner);
    await joinRole(owner, member, collaboration.roles[0]);
    const path = `/collaborations/${collaboration.id}/messages`;
    await member.api.post(path, { clientId: 'a', body: 'I need another day.' });
    const message = await owner.api.post(path, {
      clientId: 'b',
      body: 'You are useless and everybody here knows it.',
    });
    await member.api.post('/reports', {
      targetType: 'message',
      targetId: message.id,
      reason: 'Harassment or hate',
    });

    const page = await openApp(await signInDemoMember('fatima'), '/moderation');
    await page
      .getByRole('button', { name: 'Uphold' })
      .nth(3)
      .scrollIntoViewIfNeeded();
    await captureScreen(page, 'moderation-queue-message');
  });
});

test('blocked members', async ({ openApp }) => {
  const member = await createMember();
  const page = await openApp(member, '/settings/blocked');
  await page.getByText('Nobody is blocked').waitFor();
  await captureScreen(page, 'moderation-blocked-empty');

  for (const displayName of [LONGEST_NAME, 'Victor Crane']) {
    const { id } = await createMember({ displayName });
    await member.api.put(`/members/${id}/block`);
  }
  await page.goto('/settings/blocked');
  await page.getByText('Victor Crane').waitFor();
  await captureScreen(page, 'moderation-blocked');
});

test('lists that do not load', async ({ openApp }) => {
  const page = await openApp(await createMember(), '/moderation');
  await page.getByText('Nothing here').waitFor();
  await captureScreen(page, 'moderation-queue-forbidden');

  await captureQueryStates(
    page,
    'moderation-queue',
    '/moderation',
    '/moderation/queue',
  );
  await captureQueryStates(
    page,
    'moderation-blocked',
    '/settings/blocked',
    '/members/me/blocks',
  );
});
