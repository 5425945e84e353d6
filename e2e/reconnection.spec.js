const { randomUUID } = require('node:crypto');
const { expect, test } = require('./support/fixtures');
const {
  getPendingTag,
  sendMessage,
  startTeam,
} = require('./support/workspace');

const OFFLINE_BANNER = "You're offline. Changes will sync later.";

function postAsOwner({ owner, apiPath }, body) {
  return owner.api.post(`${apiPath}/messages`, {
    clientId: randomUUID(),
    body,
  });
}

/**
 * Opens a member's Discussion, then closes its WebSocket and fails every new one while `outage.isActive`.
 * The device stays online. `outage.attemptTimes` holds the time of each refused attempt.
 */
async function openAndLoseTransport(openApp) {
  const team = await startTeam();
  const page = await openApp(team.member);
  const outage = { isActive: false, attemptTimes: [] };
  let currentSocket;
  await page.routeWebSocket(/socket\.io/, socket => {
    if (outage.isActive) {
      outage.attemptTimes.push(Date.now());
      // A routed socket cannot raise a network error, and an unreadable handshake fails as one does.
      socket.send('unavailable');
    } else {
      currentSocket = socket;
      socket.connectToServer();
    }
  });
  await page.goto(`${team.link}?tab=discussion`);
  await expect(page.getByText('Say hello')).toBeVisible();
  await postAsOwner(team, 'Connected');
  await expect(page.getByText('Connected')).toBeVisible();

  outage.isActive = true;
  await currentSocket.close();
  await expect(page.getByText(OFFLINE_BANNER)).toBeVisible();
  return { team, page, outage };
}

test('the delay between reconnection attempts grows', async ({ openApp }) => {
  const { outage } = await openAndLoseTransport(openApp);

  await expect
    .poll(() => outage.attemptTimes.length, { timeout: 30_000 })
    .toBeGreaterThanOrEqual(3);

  // The delays are 2 and 4 seconds, each with a jitter of up to half.
  const [first, second, third] = outage.attemptTimes;
  expect(second - first).toBeGreaterThan(900);
  expect(third - second).toBeGreaterThan(1900);
});

test('a message missed without a transport is fetched after reconnection', async ({
  openApp,
}) => {
  const { team, page, outage } = await openAndLoseTransport(openApp);
  await postAsOwner(team, 'Sensors are in.');

  outage.isActive = false;

  await expect(page.getByText('Sensors are in.')).toBeVisible();
});

test('messages queued without a transport are replayed in order after reconnection', async ({
  openApp,
}) => {
  const { team, page, outage } = await openAndLoseTransport(openApp);
  await sendMessage(page, 'Note A');
  await sendMessage(page, 'Note B');
  await expect(getPendingTag(page)).toHaveCount(2);

  outage.isActive = false;

  await expect(getPendingTag(page)).toHaveCount(0, { timeout: 30_000 });
  const { items } = await team.owner.api.get(`${team.apiPath}/messages`);
  expect(items.map(message => message.body)).toEqual([
    'Note B',
    'Note A',
    'Connected',
  ]);
});

test('the offline banner clears after reconnection', async ({ openApp }) => {
  const { page, outage } = await openAndLoseTransport(openApp);

  outage.isActive = false;

  await expect(page.getByText(OFFLINE_BANNER)).toBeHidden();
});
