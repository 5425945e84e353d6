const { randomUUID } = require('node:crypto');
const { enums } = require('../../src/constants/apiRules.json');
const { API_URL } = require('../support/addresses');
const { createMember, signInDemoMember } = require('../support/api');
const { test } = require('../support/fixtures');
const { captureScreen } = require('./capture');
const { LONGEST_PROFILE } = require('./longestProfile');

const PUBLIC_PRIVACY = Object.fromEntries(
  enums.PrivacyField.map(field => [field, 'public']),
);

async function capturePage(page, path, name) {
  await page.goto(API_URL + path);
  // captureScreen checks the element with this id.
  await page.evaluate(() => document.body.setAttribute('id', 'phone'));
  await captureScreen(page, name);
}

test.use({ hasDemoData: true });

test('shared profile page', async ({ page }) => {
  const maya = await signInDemoMember('maya');
  await capturePage(page, `/p/${maya.id}`, 'page-profile-default');

  await maya.api.patch('/members/me/privacy', PUBLIC_PRIVACY);
  await capturePage(page, `/p/${maya.id}`, 'page-profile-public');

  const member = await createMember(LONGEST_PROFILE);
  await member.api.patch('/members/me/privacy', PUBLIC_PRIVACY);
  await capturePage(page, `/p/${member.id}`, 'page-profile-longest');

  await capturePage(page, `/p/${randomUUID()}`, 'page-profile-not-found');
});

test('shared collaboration page', async ({ page }) => {
  const path = `/share/collaborations/${randomUUID()}`;
  await capturePage(page, path, 'page-collaboration');

  await capturePage(page, path.slice(0, -4), 'page-incomplete-link');
});
