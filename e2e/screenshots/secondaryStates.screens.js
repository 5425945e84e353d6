// The loading, error and offline states of the screens that open from another screen.

const { test } = require('../support/fixtures');
const { startTeam } = require('../support/workspace');
const { captureScreen } = require('./capture');
const { LONGEST_PROFILE } = require('./longestProfile');
const { captureQueryStates } = require('./queryStates');

test('finding and staffing', async ({ openApp }) => {
  const { owner, apiPath } = await startTeam({
    roles: [{ name: 'Product designer', skills: ['Figma'], seats: 2 }],
  });
  const { id, roles } = await owner.api.get(apiPath);
  const suggestionsPath = `/roles/${roles[0].id}/suggested-members`;
  const page = await openApp(owner);

  for (const [name, link, requestPath] of [
    ['discover-recommendations', '/recommendations', '/recommendations'],
    ['form-edit', `/collaboration-form/${id}`, apiPath],
    ['applications-roles', `${apiPath}/applicants`, `${apiPath}/staffing`],
    ['applications-to-review', '/to-review', '/members/me/applicants'],
    [
      'applications-decisions',
      `${apiPath}/decisions`,
      `${apiPath}/applications`,
    ],
    ['applications-suggested', `${apiPath}${suggestionsPath}`, suggestionsPath],
  ]) {
    await captureQueryStates(page, name, link, requestPath);
  }
});

test("a profile's lists", async ({ openApp }) => {
  const { owner, member } = await startTeam();
  const path = `/members/${member.id}`;
  const page = await openApp(owner);

  for (const [name, link, requestPath] of [
    ['profile-points', `${path}/points`, `${path}/trust`],
    [
      'profile-collaborations',
      `${path}/collaborations`,
      `${path}/completed-collaborations`,
    ],
    ['profile-answers', `${path}/answers`, `${path}/accepted-answers`],
  ]) {
    await captureQueryStates(page, name, link, requestPath);
  }
});

test('Completed', async ({ openApp }) => {
  const title = 'A cooperative solar network for mountain villages '.repeat(2);
  const { owner, apiPath } = await startTeam({ title }, LONGEST_PROFILE);
  await owner.api.post(`${apiPath}/complete`);
  const link = `${apiPath}/completed`;
  const page = await openApp(owner, link);
  await page.getByText(LONGEST_PROFILE.displayName).waitFor();
  await captureScreen(page, 'profile-completed-longest');

  await captureQueryStates(
    page,
    'profile-completion',
    link,
    `${apiPath}/completion`,
  );
});
