const { AxeBuilder } = require('@axe-core/playwright');
const { expect } = require('@playwright/test');

const LARGE_PHONE = { width: 390, height: 844 };
const SMALL_PHONE = { width: 320, height: 568 };
const SETTLE_MS = 350;

async function findSeriousViolations(page) {
  const { violations } = await new AxeBuilder({ page })
    .include('#phone')
    .setLegacyMode()
    .analyze();
  return violations
    .filter(violation => ['serious', 'critical'].includes(violation.impact))
    .map(
      violation => `${violation.id}: ${violation.nodes[0].html.slice(0, 200)}`,
    );
}

/**
 * Saves the page to screenshots/<scheme>-<width>/<name>.png in both schemes and
 * sizes, and fails the test on a serious accessibility violation in either scheme.
 */
async function captureScreen(page, name) {
  for (const colorScheme of ['dark', 'light']) {
    await page.emulateMedia({ colorScheme });
    for (const viewport of [SMALL_PHONE, LARGE_PHONE]) {
      await page.setViewportSize(viewport);
      await page.waitForTimeout(SETTLE_MS);
      await page.screenshot({
        path: `screenshots/${colorScheme}-${viewport.width}/${name}.png`,
      });
    }
    expect
      .soft(await findSeriousViolations(page), `${name}, ${colorScheme}`)
      .toEqual([]);
  }
}

module.exports = { captureScreen };
