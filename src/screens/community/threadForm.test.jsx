import { screen } from '@testing-library/react-native';
import { buildOwnMember } from '../../../dev/testing/members';
import { closeApp, renderApp } from '../../../dev/testing/renderApp';
import { buildThread } from '../../../dev/testing/threads';

const TITLE = 'Would landlords pay for tools?';

async function typeTitle(title = TITLE) {
  const app = await renderApp({ path: 'threads/new' });
  await app.user.paste(await screen.findByLabelText('Title'), title);
  return app;
}

async function reopenForm() {
  await closeApp();
  await renderApp({ path: 'threads/new' });
  return screen.findByLabelText('Title');
}

async function editOwnThread() {
  const app = await renderApp({
    state: { threads: [buildThread({ author: buildOwnMember() })] },
    path: 'threads/equity',
  });
  await app.user.press(await screen.findByLabelText('More options'));
  await app.user.press(await screen.findByText('Edit thread'));
  await app.user.paste(await screen.findByLabelText('Title'), TITLE);
  return app;
}

test('posting opens the new thread', async () => {
  const { user } = await typeTitle();

  await user.press(screen.getByText('Post thread'));

  expect(await screen.findByRole('heading', { name: TITLE })).toBeOnTheScreen();
});

test('the prompt follows the chosen kind', async () => {
  const { user } = await typeTitle();

  await user.press(screen.getByRole('radio', { name: 'Idea validation' }));

  expect(screen.getByText(/which assumption worries you/)).toBeOnTheScreen();
});

test('a title under 5 characters is refused beside the field', async () => {
  const { user } = await typeTitle('Why');

  await user.press(screen.getByText('Post thread'));

  expect(screen.getByText('Use at least 5 characters.')).toBeOnTheScreen();
});

test('a failed request keeps the typed text', async () => {
  const { user, server } = await typeTitle();
  server.failRoute('POST /threads', 0);

  await user.press(screen.getByText('Post thread'));

  expect(await screen.findByText("You're offline")).toBeOnTheScreen();
  expect(screen.getByLabelText('Title')).toHaveDisplayValue(TITLE);
});

test('the typed text survives leaving', async () => {
  const { user } = await typeTitle();

  await user.press(screen.getByLabelText('Close'));

  expect(await reopenForm()).toHaveDisplayValue(TITLE);
});

test('posting removes the draft', async () => {
  const { user } = await typeTitle();

  await user.press(screen.getByText('Post thread'));
  await screen.findByText('Thread posted');

  expect(await reopenForm()).toHaveDisplayValue('');
});

test('Discard removes the draft', async () => {
  const { user } = await typeTitle();

  await user.press(screen.getByText('Discard'));
  await screen.findByText('Keep editing');
  await user.press(screen.getAllByText('Discard').at(-1));

  expect(await reopenForm()).toHaveDisplayValue('');
});

test('a saved edit shows on the thread', async () => {
  const { user } = await editOwnThread();

  await user.press(screen.getByText('Save'));

  expect(await screen.findByRole('heading', { name: TITLE })).toBeOnTheScreen();
});

test('leaving an edit asks first', async () => {
  const { user } = await editOwnThread();

  await user.press(screen.getByLabelText('Close'));

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});
