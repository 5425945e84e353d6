import { screen } from '@testing-library/react-native';
import {
  listBodies,
  renderForm,
  TITLE,
} from '../../../../dev/testing/collaborationForm';
import { buildOwnedDetail } from '../../../../dev/testing/collaborations';
import { closeApp } from '../../../../dev/testing/renderApp';
import { pressButton } from '../../../../dev/testing/userActions';

const CREATE_ROUTE = 'POST /collaborations';
const UPDATE_ROUTE = 'PATCH /collaborations/:id';

test('a create that failed is repeated unchanged after a restart', async () => {
  const { user, server } = await renderForm();
  await user.paste(screen.getByLabelText('Title'), TITLE);
  const restoreRoute = server.failRoute(CREATE_ROUTE, 500);
  await pressButton(user, 'Save draft');
  restoreRoute();

  await closeApp();
  await renderForm({ server });
  await pressButton(user, 'Save draft');

  const [firstBody, secondBody] = listBodies(server, CREATE_ROUTE);
  expect(secondBody).toEqual(firstBody);
  expect(secondBody.clientId).toEqual(expect.any(String));
});

test('a create after discarding restored work has a new clientId', async () => {
  const { user, server } = await renderForm();
  await user.paste(screen.getByLabelText('Title'), TITLE);
  server.failRoute(CREATE_ROUTE, 500);
  await pressButton(user, 'Save draft');
  await closeApp();
  await renderForm({ server });
  await pressButton(user, 'Discard');
  await user.press(screen.getAllByRole('button', { name: 'Discard' }).at(-1));

  await user.paste(screen.getByLabelText('Title'), 'Another project');
  await pressButton(user, 'Save draft');

  const [firstBody, secondBody] = listBodies(server, CREATE_ROUTE);
  expect(secondBody.clientId).not.toBe(firstBody.clientId);
});

/** Saves a new title, which fails with `status`, then restores the title and closes the form. */
async function undoFailedSave(status) {
  const { user, server } = await renderForm({
    state: { collaborationDetails: [buildOwnedDetail({ title: TITLE })] },
    path: 'collaboration-form/clinics',
  });
  server.failRoute(UPDATE_ROUTE, status);
  await user.paste(screen.getByLabelText('Title'), 'A worse title');
  await pressButton(user, 'Save');
  await user.paste(screen.getByLabelText('Title'), TITLE);
  await pressButton(user, 'Close');
}

test('undoing a save with an unknown outcome is an unsaved change', async () => {
  await undoFailedSave(504);

  expect(screen.getByText('Finish later')).toBeOnTheScreen();
});

test('undoing a refused save leaves no unsaved change', async () => {
  await undoFailedSave(422);

  expect(screen.queryByLabelText('Title')).not.toBeOnTheScreen();
});
