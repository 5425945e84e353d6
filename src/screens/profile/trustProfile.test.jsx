import { screen } from '@testing-library/react-native';
import { createInMemoryServer } from '../../../dev/testing/inMemoryServer';
import {
  buildMemberDetail,
  buildTrustSummary,
} from '../../../dev/testing/profiles';
import { closeApp, renderApp } from '../../../dev/testing/renderApp';

const findButton = name => screen.findByRole('button', { name });

function buildCompletedCollaboration(number) {
  return {
    id: `collaboration-${number}`,
    title: `Study ${number}`,
    type: 'research',
    roleName: 'Researcher',
    startedAt: '2026-03-10T12:00:00Z',
    endedAt: '2026-06-10T12:00:00Z',
  };
}

test('the graph has a summary for screen readers', async () => {
  await renderApp({ path: 'members/nadia' });

  expect(
    await screen.findByRole('img', {
      name: 'Graph of the last 90 days: from 120 on Oct 13 to 286 today. Lowest 120, highest 286.',
    }),
  ).toBeOnTheScreen();
});

test('a falling score shows its loss', async () => {
  const trustSummary = buildTrustSummary({ firstScore: 120, trustScore: 70 });

  await renderApp({ path: 'members/nadia', state: { trustSummary } });

  expect(await screen.findByText('−50 in 90 days')).toBeOnTheScreen();
});

test('an endorsed skill appears once, with its count', async () => {
  await renderApp({ path: 'members/nadia' });

  expect(
    await screen.findByLabelText('Nursing, endorsed 5 times'),
  ).toBeOnTheScreen();
  expect(screen.queryByText('Nursing')).toBeNull();
});

test('a completed collaboration shows the role and how long it ran', async () => {
  const completedCollaborations = [buildCompletedCollaboration(1)];

  await renderApp({
    path: 'members/nadia',
    state: { completedCollaborations },
  });

  expect(await screen.findByText('Researcher · 3 months')).toBeOnTheScreen();
});

test('See all lists the collaborations beyond the first three', async () => {
  const completedCollaborations = [1, 2, 3, 4].map(buildCompletedCollaboration);
  const { user } = await renderApp({
    path: 'members/nadia',
    state: { completedCollaborations },
  });

  await user.press(await findButton('See all: Completed collaborations'));

  expect(await screen.findByText('Study 4')).toBeOnTheScreen();
});

test('private fields leave no empty section', async () => {
  await renderApp({
    path: 'members/nadia',
    state: {
      memberDetail: buildMemberDetail({
        headline: null,
        bio: null,
        city: null,
        skills: null,
      }),
      trustSummary: buildTrustSummary({
        completedCount: null,
        rolesHeld: null,
        endorsedSkills: null,
      }),
    },
  });

  await screen.findByText('Nadia Okafor');
  expect(
    screen.queryByText(/^(Skills|About|Roles held|Completed)$/),
  ).toBeNull();
});

test('a deleted member shows "Former member" without actions', async () => {
  const memberDetail = buildMemberDetail({
    displayName: 'Former member',
    isDeleted: true,
  });

  await renderApp({ path: 'members/nadia', state: { memberDetail } });

  expect(await screen.findByText('Former member')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'More options' })).toBeNull();
});

test('Block asks and then blocks the member', async () => {
  const { user, server } = await renderApp({ path: 'members/nadia' });
  server.setRoute('PUT /members/nadia/block', ({ state }) => {
    state.memberDetail.isBlocked = true;
  });

  await user.press(await findButton('More options'));
  await user.press(await findButton('Block'));
  await user.press(await findButton('Block'));

  expect(
    await screen.findByText(/You've blocked this member/),
  ).toBeOnTheScreen();
});

test("Share sends the link to the member's page", async () => {
  const { user, services } = await renderApp({ path: 'members/nadia' });

  await user.press(await findButton('Share'));

  expect(services.sharing.shareText).toHaveBeenCalledWith(
    'Nadia Okafor on Teamwright: https://teamwright.test/p/nadia',
  );
});

test('a new member sees how to earn their first points', async () => {
  const trustSummary = buildTrustSummary({
    firstScore: 0,
    trustScore: 0,
    completedCount: 0,
  });

  await renderApp({ path: 'profile', state: { trustSummary } });

  expect(await screen.findByText('Earn your first points')).toBeOnTheScreen();
});

test('Settings stays reachable when the profile fails to load', async () => {
  const server = createInMemoryServer();
  server.failRoute('GET /members/:memberId/trust', 500);

  await renderApp({ path: 'profile', server });

  await findButton('Retry');
  expect(screen.getByRole('button', { name: 'Settings' })).toBeOnTheScreen();
});

test("the member's own profile opens offline after a restart", async () => {
  const { server } = await renderApp({ path: 'profile' });
  await screen.findByText('+166 in 90 days');
  await closeApp();

  await renderApp({ path: 'profile', server, isOnline: false });

  expect(await screen.findByText('+166 in 90 days')).toBeOnTheScreen();
});

test('View as others asks the server for the chosen audience', async () => {
  const { user, server } = await renderApp({ path: 'profile/preview' });
  server.setRoute('GET /members/maya', ({ query }) =>
    buildMemberDetail({ bio: `Bio for ${query.viewAs}` }),
  );

  await user.press(await screen.findByRole('radio', { name: 'Public' }));

  expect(await screen.findByText('Bio for public')).toBeOnTheScreen();
});

test('"Where the points came from" explains a rule and its cap', async () => {
  const { user } = await renderApp({ path: 'members/nadia' });

  await user.press(await findButton('Where the points came from'));

  expect(
    await screen.findByText('+2 each, up to 20 points in a collaboration'),
  ).toBeOnTheScreen();
});

test("another member's points have no event history", async () => {
  await renderApp({ path: 'members/nadia/points' });

  await screen.findByText('Tasks done');
  expect(screen.queryByRole('radio', { name: 'History' })).toBeNull();
});

test("the member's own history names each event's cause", async () => {
  const event = {
    id: 'event',
    kind: 'endorsement',
    points: 5,
    createdAt: '2026-06-10T12:00:00Z',
    detail: 'Figma',
    endorser: buildMemberDetail(),
  };
  const { user } = await renderApp({
    path: 'members/maya/points',
    state: { trustEvents: [event] },
  });

  await user.press(await screen.findByRole('radio', { name: 'History' }));

  expect(
    await screen.findByText('Nadia Okafor endorsed you for Figma'),
  ).toBeOnTheScreen();
});

test('the history is filtered by the chosen kind', async () => {
  const { user, server } = await renderApp({ path: 'members/maya/points' });
  await user.press(await screen.findByRole('radio', { name: 'History' }));

  await user.press(await screen.findByRole('radio', { name: 'Upvotes' }));

  await findButton('Clear filters');
  const request = server.requests.findLast(
    ({ route }) => route === 'GET /members/me/trust-events',
  );
  expect(request.query.kind).toBe('upvote_received');
});
