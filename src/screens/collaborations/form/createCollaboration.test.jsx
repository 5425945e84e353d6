import { act, screen } from '@testing-library/react-native';
import {
  fillFirstStep,
  fillWithTemplate,
  listBodies,
  renderForm,
  TITLE,
} from '../../../../dev/testing/collaborationForm';
import { buildOwnedDetail } from '../../../../dev/testing/collaborations';
import { closeApp } from '../../../../dev/testing/renderApp';
import { pressButton } from '../../../../dev/testing/userActions';

const CREATE_ROUTE = 'POST /collaborations';
const PUBLISH_ROUTE = 'POST /collaborations/:id/publish';

test('publishing opens Detail', async () => {
  const { user } = await renderForm();
  await fillWithTemplate(user);

  await pressButton(user, 'Publish');

  expect(
    await screen.findByRole('button', { name: 'Open Workspace' }),
  ).toBeOnTheScreen();
});

test("the topics start as the member's interests", async () => {
  await renderForm();

  expect(
    screen.getByRole('button', { name: 'Remove Health' }),
  ).toBeOnTheScreen();
});

test('Next names the missing fields', async () => {
  const { user } = await renderForm();

  await pressButton(user, 'Next');

  expect(screen.getByText('Choose a type.')).toBeOnTheScreen();
  expect(screen.getByText('Describe what you need.')).toBeOnTheScreen();
});

test('a draft is saved with only a title', async () => {
  const { user } = await renderForm();
  await user.paste(screen.getByLabelText('Title'), TITLE);

  await pressButton(user, 'Save draft');

  expect(
    await screen.findByRole('button', { name: 'Continue editing' }),
  ).toBeOnTheScreen();
});

test('a role left blank is not saved', async () => {
  const { user, server } = await renderForm();
  await fillFirstStep(user);
  await pressButton(user, 'Next');
  await pressButton(user, 'Add a role');

  await pressButton(user, 'Save draft');

  expect(listBodies(server, CREATE_ROUTE)).toMatchObject([{ roles: [] }]);
});

test('the last step previews the card', async () => {
  const { user } = await renderForm();

  await fillWithTemplate(user);

  expect(screen.getByText(TITLE)).toBeOnTheScreen();
  expect(screen.getByText('2 seats open')).toBeOnTheScreen();
});

test('a template asks before it replaces roles', async () => {
  const { user } = await renderForm();
  await fillFirstStep(user);
  await pressButton(user, 'Use template');
  await user.press(screen.getByRole('radio', { name: 'Research' }));

  await pressButton(user, 'Use template');

  expect(
    screen.getByText('Replace your roles and milestones?'),
  ).toBeOnTheScreen();
});

test('typed work survives Back', async () => {
  const { user } = await renderForm();
  await fillFirstStep(user);
  await pressButton(user, 'Next');
  await pressButton(user, 'Add a role');
  await user.paste(screen.getByLabelText('Role'), 'Illustrator');

  await pressButton(user, 'Back');
  await pressButton(user, 'Next');

  expect(screen.getByText('Illustrator')).toBeOnTheScreen();
});

test('typed work survives a restart', async () => {
  const { user } = await renderForm();
  await user.paste(screen.getByLabelText('Title'), TITLE);

  await closeApp();
  await renderForm();

  expect(screen.getByLabelText('Title')).toHaveDisplayValue(TITLE);
});

test('saved work is not restored into the next new form', async () => {
  const { user } = await renderForm();
  await user.paste(screen.getByLabelText('Title'), TITLE);
  await pressButton(user, 'Save draft');

  await closeApp();
  await renderForm();

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('');
});

test('discarded work is not restored', async () => {
  const { user } = await renderForm();
  await user.paste(screen.getByLabelText('Title'), TITLE);
  await pressButton(user, 'Close');
  await pressButton(user, 'Discard changes');

  await closeApp();
  await renderForm();

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('');
});

test('Publish says "You\'re offline" without sending a request', async () => {
  const { user, server, services } = await renderForm();
  await fillWithTemplate(user);
  await services.network.setOnline(false);

  await pressButton(user, 'Publish');

  expect(await screen.findByText("You're offline")).toBeOnTheScreen();
  expect(listBodies(server, CREATE_ROUTE)).toEqual([]);
});

test("a server error on a field leads to that field's step", async () => {
  const { user, server } = await renderForm();
  await fillWithTemplate(user);
  server.failRoute(CREATE_ROUTE, 422, {
    code: 'invalid_input',
    message: 'Refused.',
    fields: { 'roles[1].name': 'Choose another name.' },
  });

  await pressButton(user, 'Publish');

  expect(await screen.findByText('Choose another name.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Role')).toHaveDisplayValue('Developer');
});

test('a server error on a later step leads forward to it', async () => {
  const { user, server } = await renderForm();
  await user.paste(screen.getByLabelText('Title'), TITLE);
  server.failRoute(CREATE_ROUTE, 422, {
    code: 'invalid_input',
    message: 'Refused.',
    fields: { targetEndDate: 'Choose a later date.' },
  });

  await pressButton(user, 'Save draft');

  expect(await screen.findByText('Choose a later date.')).toBeOnTheScreen();
});

test('after the plan limit, publishing again uses the saved draft', async () => {
  const { user, server } = await renderForm();
  await fillWithTemplate(user);
  const restoreRoute = server.failRoute(PUBLISH_ROUTE, 403, {
    code: 'plan_limit_reached',
    message: 'Free covers 2 active collaborations.',
  });
  await pressButton(user, 'Publish');
  await screen.findByText('Creators');
  restoreRoute();

  await user.press(screen.getByRole('button', { name: /^(Back|Close)$/ }));
  await pressButton(user, 'Publish');

  expect(server.state.collaborationDetails).toMatchObject([{ status: 'open' }]);
});

test('removing a role keeps what was typed in the next one', async () => {
  const { user, server } = await renderForm();
  await fillFirstStep(user);
  await pressButton(user, 'Next');
  await pressButton(user, 'Add a role');
  await pressButton(user, 'Add another role');
  await user.paste(screen.getAllByLabelText('Role')[1], 'Illustrator');

  await user.press(screen.getAllByRole('button', { name: 'Remove role' })[0]);
  await pressButton(user, 'Save draft');

  expect(listBodies(server, CREATE_ROUTE)).toMatchObject([
    { roles: [{ name: 'Illustrator', seats: 1 }] },
  ]);
});

test('a save that ends after the form was closed opens no screen', async () => {
  const { user, server } = await renderForm();
  let sendResponse;
  server.setRoute(
    CREATE_ROUTE,
    () =>
      new Promise(resolve => {
        sendResponse = resolve;
      }),
  );
  await user.paste(screen.getByLabelText('Title'), TITLE);
  await pressButton(user, 'Save draft');
  await pressButton(user, 'Close');

  await act(async () => sendResponse(buildOwnedDetail({ status: 'draft' })));

  await screen.findByText('Draft saved');
  expect(screen.getByRole('heading', { name: 'Discover' })).toBeOnTheScreen();
});
