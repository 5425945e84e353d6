const {
  createMember,
  joinRole,
  publishCollaboration,
  signInDemoMember,
} = require('../support/api');
const { NEW_COLLABORATION_PATH } = require('../support/collaborationForm');
const { test } = require('../support/fixtures');
const { getField, pressButton } = require('../support/locators');
const { captureScreen } = require('./capture');
const { scrollToText } = require('./scrolling');

test.use({ hasDemoData: true });

test('the form', async ({ openApp }) => {
  const maya = await signInDemoMember('maya');
  const page = await openApp(maya, NEW_COLLABORATION_PATH);
  await pressButton(page, 'Next');
  await captureScreen(page, 'form-1-errors');

  await page.getByRole('radio', { name: 'Project' }).click();
  await getField(page, 'Title').fill('Booking app for rural clinics');
  await getField(page, 'What you need').fill(
    'Twelve clinics still book by phone. We need a simple app that works on a weak signal.',
  );
  await captureScreen(page, 'form-1');

  await pressButton(page, 'Next');
  await captureScreen(page, 'form-2-empty');

  await page.getByRole('button', { name: 'Back' }).click();
  await pressButton(page, 'Use template');
  await pressButton(page, 'Next');
  await page.getByRole('button', { name: /^Developer/ }).click();
  await captureScreen(page, 'form-2');

  await pressButton(page, 'Next');
  await captureScreen(page, 'form-3');

  await pressButton(page, 'Next');
  await captureScreen(page, 'form-4');

  await page.getByRole('button', { name: /^Target end date/ }).click();
  await captureScreen(page, 'form-4-calendar');

  await page.getByRole('radio', { checked: true }).last().click();

  await pressButton(page, 'Add another milestone');
  await scrollToText(page, 'Milestone');
  await page.context().setOffline(true);
  await captureScreen(page, 'form-4-milestone');

  await pressButton(page, 'Publish');
  await captureScreen(page, 'form-4-offline');

  await page.context().setOffline(false);
  await pressButton(page, 'Close');
  await captureScreen(page, 'form-leave');

  await page.getByRole('button', { name: /^Finish later/ }).click();
  await pressButton(page, 'Start');
  await captureScreen(page, 'form-restored');
});

test('editing and listing the longest text', async ({ openApp }) => {
  const owner = await createMember();
  const member = await createMember();
  const { id, roles } = await publishCollaboration(owner, {
    title:
      'Rebuilding the appointment and referral system of twelve rural health centres in northern Norrbotten',
    roles: [
      {
        name: 'Lead service designer and accessibility research coordinator',
        skills: ['Participatory design with elderly people', 'Figma'],
        seats: 20,
      },
    ],
    milestones: [
      {
        title: 'Interviews in every clinic. '.repeat(4),
        dueDate: '2028-03-12',
      },
    ],
  });
  await joinRole(owner, member, roles[0]);
  await owner.api.post(`/collaborations/${id}/start`);

  const page = await openApp(owner, `/collaboration-form/${id}`);
  await getField(page, 'Title').waitFor();
  await captureScreen(page, 'form-edit-1-longest');

  await pressButton(page, 'Next');
  await captureScreen(page, 'form-edit-2-longest');

  await page.getByRole('button', { name: /^Lead service/ }).click();
  await scrollToText(page, 'Skills');
  await captureScreen(page, 'form-edit-2-filled-role');

  await pressButton(page, 'Next');
  await pressButton(page, 'Next');
  await captureScreen(page, 'form-edit-4-longest');

  const lockedPage = await openApp(member, `/collaboration-form/${id}`);
  await lockedPage.getByText("This can't be edited").waitFor();
  await captureScreen(lockedPage, 'form-locked');

  const listPage = await openApp(member, '/collaborations');
  await listPage.getByText('In progress').waitFor();
  await captureScreen(listPage, 'mine-longest');
});

test('a repeated create of an edited draft', async ({ openApp }) => {
  const owner = await createMember();
  const page = await openApp(owner, NEW_COLLABORATION_PATH);
  await getField(page, 'Title').fill('Booking app for rural clinics');
  await page.route(
    '**/collaborations',
    async route => {
      const { id } = await (await route.fetch()).json();
      await owner.api.patch(`/collaborations/${id}`, { remote: false });
      await route.abort();
    },
    { times: 1 },
  );
  await pressButton(page, 'Save draft');
  await page.getByText("You're offline").last().waitFor();

  await pressButton(page, 'Save draft');
  await page.getByText('You already saved this').waitFor();
  await captureScreen(page, 'form-already-edited');
});
