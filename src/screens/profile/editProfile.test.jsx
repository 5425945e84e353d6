import { screen } from '@testing-library/react-native';
import { buildOwnMember } from '../../../dev/testing/members';
import { renderApp } from '../../../dev/testing/renderApp';

// Like React Native's Blob, this is a class that axios does not recognize.
class NativeBlob {}
const PHOTO = new NativeBlob();

const findButton = name => screen.findByRole('button', { name });

async function openEditor(state) {
  const app = await renderApp({ path: 'profile', state });
  app.services.imagePicker.pickPhoto.mockResolvedValue(PHOTO);
  await app.user.press(await findButton('Edit profile'));
  return app;
}

test('a saved headline shows on the profile', async () => {
  const { user } = await openEditor();

  await user.paste(screen.getByLabelText('Headline'), 'Service designer');
  await user.press(await findButton('Save'));

  expect(await screen.findByText('Service designer · Malmö')).toBeOnTheScreen();
});

test('a save that ends after the member has left closes no other screen', async () => {
  const { user, server } = await openEditor();
  let finishSaving;
  server.setRoute(
    'PATCH /members/me',
    () => new Promise(resolve => (finishSaving = resolve)),
  );
  await user.paste(screen.getByLabelText('Headline'), 'Service designer');
  await user.press(await findButton('Save'));
  await user.press(await findButton('Back'));
  await user.press(await findButton('Settings'));

  finishSaving(server.state.member);
  await screen.findByText('Profile saved');

  expect(screen.getByText('Privacy and safety')).toBeOnTheScreen();
});

test('an empty name is not saved', async () => {
  const { user, server } = await openEditor();

  await user.clear(screen.getByLabelText('Name'));
  await user.press(await findButton('Save'));

  expect(await screen.findByText("This can't be empty.")).toBeOnTheScreen();
  expect(server.state.member.displayName).toBe('Maya Lindqvist');
});

test('leaving with edits asks first', async () => {
  const { user } = await openEditor();

  await user.paste(screen.getByLabelText('Bio'), 'Unsaved');
  await user.press(await findButton('Back'));

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('the photo is uploaded without serialization', async () => {
  const { user, server } = await openEditor();

  await user.press(await findButton('Add a photo'));

  await findButton('Change photo');
  const upload = server.requests.find(
    ({ route }) => route === 'PUT /members/me/avatar',
  );
  expect(upload.body).toBe(PHOTO);
});

test('uploading a photo keeps the text being typed', async () => {
  const { user } = await openEditor();
  await user.paste(screen.getByLabelText('Bio'), 'Unsaved');

  await user.press(await findButton('Add a photo'));

  await findButton('Change photo');
  expect(screen.getByLabelText('Bio')).toHaveDisplayValue('Unsaved');
});

test("a refused photo shows the server's reason", async () => {
  const { user, server } = await openEditor();
  server.failRoute('PUT /members/me/avatar', 413, {
    code: 'too_large',
    message: 'That is too large.',
  });

  await user.press(await findButton('Add a photo'));

  expect(await screen.findByText('That is too large.')).toBeOnTheScreen();
});

test('cancelling the picker keeps the current photo', async () => {
  const member = buildOwnMember({ avatarUrl: '/avatars/old' });
  const { user, server, services } = await openEditor({ member });
  services.imagePicker.pickPhoto.mockResolvedValue(null);

  await user.press(await findButton('Change photo'));

  expect(server.state.member.avatarUrl).toBe('/avatars/old');
});

test('Remove photo removes it', async () => {
  const { user } = await openEditor({
    member: buildOwnMember({ avatarUrl: '/avatars/old' }),
  });

  await user.press(await findButton('Remove photo'));

  expect(await findButton('Add a photo')).toBeOnTheScreen();
});
