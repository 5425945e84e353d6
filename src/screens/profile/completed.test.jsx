import { screen, waitFor } from '@testing-library/react-native';
import { buildMember } from '../../../dev/testing/members';
import { buildCompletion, buildTeammate } from '../../../dev/testing/profiles';
import { renderApp } from '../../../dev/testing/renderApp';

const findButton = name => screen.findByRole('button', { name });
const findSkill = name => screen.findByRole('radio', { name });

function openCompleted(overrides) {
  return renderApp({
    path: 'collaborations/heat/completed',
    state: { completion: buildCompletion(overrides) },
  });
}

test('opening the screen records that it was seen', async () => {
  const { server } = await openCompleted({ isSeen: false });

  await waitFor(() => expect(server.state.completion.isSeen).toBe(true));
});

test('the last chosen skill is sent', async () => {
  const { user, server } = await openCompleted();

  await user.press(await findSkill('Nursing'));
  await user.press(await findSkill('Fundraising'));
  await user.press(await findButton('Send 1 endorsement'));

  await screen.findByText('Endorsement sent');
  expect(server.state.completion.teammates[0].endorsedSkill).toBe(
    'Fundraising',
  );
});

test("a late response does not close a teammate's profile", async () => {
  const { user, server } = await openCompleted();
  let resolveRequest;
  server.setRoute(
    'POST /collaborations/heat/endorsements',
    () => new Promise(resolve => (resolveRequest = resolve)),
  );
  await user.press(await findSkill('Nursing'));
  await user.press(await findButton('Send 1 endorsement'));
  await user.press(screen.getByText('Nadia Okafor'));

  resolveRequest();
  await screen.findByText('Endorsement sent');

  expect(
    screen.getByRole('heading', { name: 'Trust Profile' }),
  ).toBeOnTheScreen();
});

test('pressing the chosen skill again clears it', async () => {
  const { user } = await openCompleted();

  await user.press(await findSkill('Nursing'));
  await user.press(await findSkill('Nursing'));

  expect(await findButton('Send')).toBeDisabled();
});

test('an endorsed teammate cannot be endorsed again', async () => {
  await openCompleted({
    teammates: [buildTeammate({ endorsedSkill: 'Nursing' })],
  });

  expect(await screen.findByText('Endorsed for Nursing')).toBeOnTheScreen();
  expect(screen.queryByRole('radio', { name: 'Fundraising' })).toBeNull();
});

test('after a partial failure only the unsent endorsement remains', async () => {
  const jun = buildTeammate({
    member: buildMember({ id: 'jun', displayName: 'Jun Watanabe' }),
    suggestedSkills: ['GIS'],
  });
  const { user, server } = await openCompleted({
    teammates: [buildTeammate(), jun],
  });
  server.setRoute(
    'POST /collaborations/heat/endorsements',
    ({ state, body }) => {
      state.completion.teammates[0].endorsedSkill = body.skill;
      server.failRoute('POST /collaborations/heat/endorsements', 0);
    },
  );
  await user.press(await findSkill('Nursing'));
  await user.press(await findSkill('GIS'));

  await user.press(await findButton('Send 2 endorsements'));

  expect(await screen.findByText("You're offline")).toBeOnTheScreen();
  expect(await findButton('Send 1 endorsement')).toBeEnabled();
});
