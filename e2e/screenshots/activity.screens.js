const { enums } = require('../../src/constants/apiRules.json');
const { createMember } = require('../support/api');
const { test } = require('../support/fixtures');
const { captureScreen } = require('./capture');

const LIST_ROUTE = /\/notifications(\?|$)/;
const INTERVAL_MS = 14 * 60 * 60 * 1000;

function buildNotification(kind, index) {
  return {
    id: kind,
    kind,
    actor: { id: 'nadia', displayName: 'Nadia Okafor' },
    subjectTitle: 'Urban heat study',
    detail: 'Field research',
    createdAt: new Date(Date.now() - index * INTERVAL_MS),
    isRead: index > 1,
  };
}

test('every kind of notification', async ({ openApp }) => {
  const page = await openApp(await createMember());
  const items = enums.NotificationKind.map(buildNotification);
  await page.route(LIST_ROUTE, route =>
    route.fulfill({ json: { items, nextCursor: null } }),
  );
  await page.goto('/activity');
  await page.getByText('applied as').waitFor();
  await captureScreen(page, 'activity-kinds');

  await page.getByText('hidden after reports').scrollIntoViewIfNeeded();
  await captureScreen(page, 'activity-kinds-end');
});

test('Activity loading and failing', async ({ openApp }) => {
  const page = await openApp(await createMember());
  await page.route(LIST_ROUTE, () => {});
  await page.goto('/activity');
  await page.getByRole('progressbar').waitFor();
  await captureScreen(page, 'activity-loading');

  await page.route(LIST_ROUTE, route => route.fulfill({ status: 500 }));
  await page.goto('/activity');
  await page.getByText("That didn't load").waitFor();
  await captureScreen(page, 'activity-error');
});
