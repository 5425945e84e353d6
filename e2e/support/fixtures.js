const { expect, test: baseTest } = require('@playwright/test');
const { anonymousApi } = require('./api');

// Chromium logs every refused or offline request, and the app handles those.
const NETWORK_LOG = /^(Failed to load resource|WebSocket connection to)/;

function storeSession(session) {
  // The flag keeps a reload from signing in again after a sign-out.
  if (!localStorage.getItem('isSessionSeeded')) {
    localStorage.setItem('isSessionSeeded', 'true');
    localStorage.setItem('session', JSON.stringify(session));
  }
}

function hideDevPanel() {
  document.addEventListener('DOMContentLoaded', () =>
    document.getElementById('dev-panel')?.setAttribute('hidden', ''),
  );
}

const test = baseTest.extend({
  hasDemoData: [false, { option: true }],

  resetDatabase: [
    async ({ hasDemoData }, provide) => {
      await anonymousApi.post('/dev/reset', { demoData: hasDemoData });
      await provide();
    },
    { auto: true },
  ],

  /** `openApp(member, path)` opens the app on a new device. A console error fails the test. */
  openApp: async ({ browser }, provide) => {
    const contexts = [];
    const errors = [];

    await provide(async (member, path = '/', contextOptions = {}) => {
      const context = await browser.newContext(contextOptions);
      contexts.push(context);
      await context.addInitScript(hideDevPanel);
      if (member) {
        await context.addInitScript(storeSession, {
          token: member.token,
          memberId: member.id,
        });
      }
      const page = await context.newPage();
      page.on('pageerror', error => errors.push(error.stack));
      page.on('console', message => {
        if (message.type() === 'error' && !NETWORK_LOG.test(message.text())) {
          errors.push(message.text());
        }
      });
      await page.goto(path);
      return page;
    });

    await Promise.all(contexts.map(context => context.close()));
    expect(errors).toEqual([]);
  },
});

module.exports = { expect, test };
