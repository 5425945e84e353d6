import { screen } from '@testing-library/react-native';
import { buildMember } from '../../../dev/testing/members';
import { renderApp } from '../../../dev/testing/renderApp';
import { buildThread } from '../../../dev/testing/threads';

async function chooseThreadAction(label) {
  const app = await renderApp({
    state: { threads: [buildThread()] },
    path: 'threads/equity',
  });
  await app.user.press(await screen.findByLabelText('More options'));
  await app.user.press(await screen.findByText(label));
  return app;
}

async function fillReport() {
  const app = await chooseThreadAction('Report thread');
  await app.user.press(await screen.findByRole('radio', { name: 'Spam' }));
  await app.user.paste(screen.getByLabelText('Details (optional)'), 'An ad.');
  return app;
}

test('a report sends its category and details as the reason', async () => {
  const { user, server } = await fillReport();

  await user.press(screen.getByText('Send report'));

  await screen.findByText(/^Report sent/);
  expect(server.state.reports).toEqual([
    { targetType: 'thread', targetId: 'equity', reason: 'Spam: An ad.' },
  ]);
});

test('a report needs a category', async () => {
  const { user } = await chooseThreadAction('Report thread');

  await user.press(await screen.findByText('Send report'));

  expect(await screen.findByText('Choose a reason.')).toBeOnTheScreen();
});

test("a refused report shows the server's message and keeps the details", async () => {
  const { user, server } = await fillReport();
  server.failRoute('POST /reports', 409, {
    code: 'already_reported',
    message: 'Already reported.',
  });

  await user.press(screen.getByText('Send report'));

  expect(await screen.findByText('Already reported.')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('An ad.')).toBeOnTheScreen();
});

test('the report sheet links to the guidelines', async () => {
  const { user } = await chooseThreadAction('Report thread');

  await user.press(await screen.findByText('Guidelines'));

  expect(await screen.findByText('Community guidelines')).toBeOnTheScreen();
});

test('a confirmed block reaches the server', async () => {
  const { user, server } = await chooseThreadAction('Block Nadia Okafor');

  await user.press(await screen.findByText('Block'));

  await screen.findByText('Nadia Okafor is blocked');
  expect(server.state.blockedMembers).toMatchObject([{ id: 'nadia' }]);
});

test('a cancelled block changes nothing', async () => {
  const { user, server } = await chooseThreadAction('Block Nadia Okafor');

  await user.press(await screen.findByText('Cancel'));

  expect(server.state.blockedMembers).toEqual([]);
});

test('unblocking removes the member from the list', async () => {
  const { user } = await renderApp({
    state: { blockedMembers: [buildMember()] },
    path: 'settings/blocked',
  });

  await user.press(await screen.findByLabelText('Unblock Nadia Okafor'));
  await screen.findByText('Unblock Nadia Okafor?');
  await user.press(screen.getAllByText('Unblock').at(-1));

  expect(await screen.findByText('Nobody is blocked')).toBeOnTheScreen();
});
