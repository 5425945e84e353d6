const {
  createMember,
  publishCollaboration,
  signInDemoMember,
} = require('../support/api');
const { test } = require('../support/fixtures');
const { pressButton } = require('../support/locators');
const { captureScreen } = require('./capture');

const LIST_URL = /\/collaborations(\?|$)/;

const waitForHeading = (page, name) =>
  page.getByRole('heading', { name }).waitFor();
const pressCheckbox = (page, name) =>
  page.getByRole('checkbox', { name }).last().click();

test.describe('with demo data', () => {
  test.use({ hasDemoData: true });

  test('ranking and recommendations', async ({ openApp }) => {
    const page = await openApp(await signInDemoMember('maya'));
    await waitForHeading(page, 'Recommended for you');
    await captureScreen(page, 'discover');

    await page.context().setOffline(true);
    await captureScreen(page, 'discover-offline');

    await page.context().setOffline(false);
    await pressButton(page, 'See all');
    await page
      .getByRole('button', { name: /^Not interested/ })
      .first()
      .click();
    await captureScreen(page, 'discover-recommendations');
  });

  test('filters and search', async ({ openApp }) => {
    const page = await openApp(await signInDemoMember('maya'));
    await pressButton(page, 'Type');
    await pressCheckbox(page, 'Project');
    await pressCheckbox(page, 'Research');
    await captureScreen(page, 'discover-type-filter');

    await pressButton(page, 'Show results');
    await page.getByRole('button', { name: 'Filter by Figma' }).first().click();
    await waitForHeading(page, 'Results');
    await captureScreen(page, 'discover-results');

    await page.getByRole('button', { name: /^Filters/ }).click();
    await pressCheckbox(page, 'Paid');
    await captureScreen(page, 'discover-filters');

    await page.getByRole('radio', { name: 'In a city' }).click();
    await page.getByRole('switch').scrollIntoViewIfNeeded();
    await captureScreen(page, 'discover-filters-city');

    await pressButton(page, 'Show results');
    await page.getByRole('searchbox').fill('beekeeping');
    await page.getByText('“beekeeping”').waitFor();
    await captureScreen(page, 'discover-no-results');
  });

  test('thin matches', async ({ openApp }) => {
    const page = await openApp(await createMember({ skills: ['Falconry'] }));
    await page.getByText('Skills in demand').waitFor();
    await captureScreen(page, 'discover-advice');
  });
});

test('empty states', async ({ openApp }) => {
  const member = await createMember();
  const page = await openApp(member);
  await waitForHeading(page, 'No open collaborations');
  await captureScreen(page, 'discover-empty');

  await pressCheckbox(page, 'Saved');
  await waitForHeading(page, 'Nothing saved');
  await captureScreen(page, 'discover-nothing-saved');

  const recommendationsPage = await openApp(member, '/recommendations');
  await waitForHeading(recommendationsPage, 'No roles for you yet');
  await captureScreen(recommendationsPage, 'discover-no-recommendations');
});

test('loading and error', async ({ openApp }) => {
  const page = await openApp(await createMember());
  await page.route(LIST_URL, () => {});
  await page.getByRole('searchbox').fill('design');
  await page.getByRole('progressbar').waitFor();
  await captureScreen(page, 'discover-loading');

  await page.route(LIST_URL, route => route.fulfill({ status: 500 }));
  await page.getByRole('searchbox').fill('designer');
  await waitForHeading(page, "That didn't load");
  await captureScreen(page, 'discover-error');

  await page.context().setOffline(true);
  await page.getByRole('searchbox').fill('designers');
  await waitForHeading(page, "You're offline");
  await captureScreen(page, 'discover-offline-search');
});

test('longest text', async ({ openApp }) => {
  const skills = ['Participatory action research methods II', 'Figma', 'C++'];
  const topics = ['Community-owned renewable energy systems', 'Health'];
  const city = 'Llanfairpwllgwyngyllgogerychwyrndrobwll';
  const owner = await createMember({
    displayName: 'Maria de los Ángeles Fernández-Villaverde y Montenegro Ruiz',
  });
  await publishCollaboration(owner, {
    title: 'A cooperative solar network for mountain villages '.repeat(2),
    type: 'career_growth',
    model: 'revenue_share',
    need: 'We need help with everything. '.repeat(100),
    topics,
    remote: false,
    city,
    roles: [
      {
        name: 'Lead researcher for community energy studies',
        skills,
        seats: 20,
      },
    ],
  });
  const page = await openApp(
    await createMember({ skills, interests: topics, city }),
  );
  await waitForHeading(page, 'Recommended for you');
  await page.getByRole('searchbox').fill('solar');
  await waitForHeading(page, 'Results');
  await captureScreen(page, 'discover-long-text');

  await pressButton(page, 'Clear filters');
  await captureScreen(page, 'discover-one-recommendation');

  await pressButton(page, 'See all');
  await captureScreen(page, 'discover-recommendations-long-text');
});
