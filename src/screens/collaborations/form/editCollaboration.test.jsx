import { screen } from '@testing-library/react-native';
import {
  advanceToStep,
  listBodies,
  renderForm,
} from '../../../../dev/testing/collaborationForm';
import {
  buildDetail,
  buildOwnedDetail,
} from '../../../../dev/testing/collaborations';
import { closeApp, renderApp } from '../../../../dev/testing/renderApp';
import { pressButton } from '../../../../dev/testing/userActions';

const UPDATE_ROUTE = 'PATCH /collaborations/clinics';
const saveId = expect.any(String);
const PILOT = { id: 'pilot', title: 'Pilot', dueDate: '2027-03-01' };
const LAUNCH = { id: 'launch', title: 'Launch', dueDate: '2027-04-01' };

async function renderStep(stepNumber, overrides) {
  const app = await renderForm({
    state: { collaborationDetails: [buildOwnedDetail(overrides)] },
    path: 'collaboration-form/clinics',
  });
  await advanceToStep(app.user, stepNumber);
  return app;
}

async function renamePilot() {
  const app = await renderStep(4, { milestones: [PILOT] });
  await pressButton(app.user, /^Pilot/);
  await app.user.paste(screen.getByLabelText('Milestone'), 'First pilot');
  return app;
}

test('an edit sends only the changed fields', async () => {
  const { user, server } = await renderStep(1);
  await user.paste(screen.getByLabelText('Title'), 'A better title');

  await pressButton(user, 'Save');

  expect(listBodies(server, UPDATE_ROUTE)).toEqual([
    { saveId, title: 'A better title' },
  ]);
});

test('seats cannot be reduced below the filled ones', async () => {
  const { user } = await renderStep(2);
  await pressButton(user, /^Product designer/);

  await pressButton(user, 'Remove a seat');

  expect(screen.getByRole('button', { name: 'Remove a seat' })).toBeDisabled();
});

test('a role with members cannot be removed', async () => {
  const { user } = await renderStep(2);

  await pressButton(user, /^Product designer/);

  expect(screen.queryByRole('button', { name: 'Remove role' })).toBeNull();
});

test('milestones outside the dates can be spaced evenly', async () => {
  const { user, server } = await renderStep(4, {
    startDate: '2027-03-01',
    targetEndDate: '2027-03-21',
    milestones: [
      { id: 'pilot', title: 'Pilot', dueDate: '2027-05-01', done: false },
      { id: 'launch', title: 'Launch', dueDate: '2027-06-01', done: false },
    ],
  });

  await pressButton(user, 'Space evenly');
  await pressButton(user, 'Save changes');

  expect(listBodies(server, UPDATE_ROUTE)).toMatchObject([
    { milestones: [{ dueDate: '2027-03-11' }, { dueDate: '2027-03-21' }] },
  ]);
});

test('a started collaboration has no preview, because Discover omits it', async () => {
  await renderStep(4, { status: 'in_progress' });

  expect(screen.queryByText('Preview')).toBeNull();
});

describe('the base of an edited list', () => {
  const FIRST_PILOT = { ...PILOT, title: 'First pilot' };

  /** Restores the renamed milestone after `LAUNCH` was added on the server. */
  async function restoreStaleWork() {
    const { server } = await renamePilot();
    await closeApp();
    server.state.collaborationDetails[0].milestones.push(LAUNCH);
    return renderForm({ server, path: 'collaboration-form/clinics' });
  }

  test('roles are sent with the roles that the form loaded', async () => {
    const { user, server } = await renderStep(2);
    await pressButton(user, /^Product designer/);
    await pressButton(user, 'Add a seat');

    await pressButton(user, 'Save');

    expect(listBodies(server, UPDATE_ROUTE)).toMatchObject([
      { roles: [{ seats: 3 }], baseRoles: [{ seats: 2 }] },
    ]);
  });

  test('milestones are sent with the milestones that the form loaded', async () => {
    const { user, server } = await renamePilot();

    await pressButton(user, 'Save');

    expect(listBodies(server, UPDATE_ROUTE)).toEqual([
      { saveId, milestones: [FIRST_PILOT], baseMilestones: [PILOT] },
    ]);
  });

  test('restored work keeps the base that it started from', async () => {
    const { user, server } = await restoreStaleWork();

    await pressButton(user, 'Save');

    expect(listBodies(server, UPDATE_ROUTE)).toEqual([
      { saveId, milestones: [FIRST_PILOT], baseMilestones: [PILOT] },
    ]);
  });

  test('after restored work is discarded, the base is the current list', async () => {
    const { user, server } = await restoreStaleWork();
    await pressButton(user, 'Discard');
    await user.press(screen.getAllByRole('button', { name: 'Discard' }).at(-1));
    await advanceToStep(user, 4);
    await pressButton(user, /^Launch/);
    await user.paste(screen.getByLabelText('Milestone'), 'Public launch');

    await pressButton(user, 'Save');

    expect(listBodies(server, UPDATE_ROUTE)).toMatchObject([
      { baseMilestones: [PILOT, LAUNCH] },
    ]);
  });
});

test("another member's collaboration cannot be edited", async () => {
  await renderApp({
    state: { collaborationDetails: [buildDetail()] },
    path: 'collaboration-form/clinics',
  });

  expect(await screen.findByText("This can't be edited")).toBeOnTheScreen();
});

test('a collaboration that cannot be edited leads to its Detail', async () => {
  const { user } = await renderApp({
    state: { collaborationDetails: [buildDetail()] },
    path: 'collaboration-form/clinics',
  });

  await pressButton(user, 'View collaboration');

  expect(await screen.findByText(buildDetail().need)).toBeOnTheScreen();
});

describe('input as people type it', () => {
  test.each([
    ['only spaces', '        ', "This can't be empty."],
    [
      'a NUL character',
      'Booking\0app',
      "This contains a character that can't be saved.",
    ],
    ['101 emoji', '🚀'.repeat(101), 'Use at most 100 characters.'],
  ])('a title of %s is refused and kept', async (_name, title, message) => {
    const { user } = await renderStep(1);
    await user.paste(screen.getByLabelText('Title'), title);

    await pressButton(user, 'Save');

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(screen.getByLabelText('Title')).toHaveProp('value', title);
  });

  test('a title of 100 emoji is sent', async () => {
    const { user, server } = await renderStep(1);
    const title = '🚀'.repeat(100);
    await user.paste(screen.getByLabelText('Title'), title);

    await pressButton(user, 'Save');

    expect(listBodies(server, UPDATE_ROUTE)).toEqual([{ saveId, title }]);
  });

  test('a start date after the end date is refused', async () => {
    const { user } = await renderStep(4, {
      startDate: '2027-03-01',
      targetEndDate: '2027-03-12',
    });
    await pressButton(user, /^Start date/);
    await user.press(screen.getByRole('radio', { name: 'March 20, 2027' }));

    await pressButton(user, 'Save changes');

    expect(
      screen.getByText("The end date can't be before the start date."),
    ).toBeOnTheScreen();
  });

  test('hours that are not a whole number are refused', async () => {
    const { user } = await renderStep(2);
    await pressButton(user, /^Product designer/);
    await user.paste(screen.getByLabelText('Hours a week'), '7.5');

    await pressButton(user, 'Next');

    expect(
      screen.getByText('Use a whole number from 1 to 60.'),
    ).toBeOnTheScreen();
  });
});
