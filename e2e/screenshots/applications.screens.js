const {
  applyToRole,
  createMember,
  publishCollaboration,
  signInDemoMember,
} = require('../support/api');
const { test } = require('../support/fixtures');
const { getField, pressButton } = require('../support/locators');
const { captureScreen } = require('./capture');

const APPLIED_PATH = '/collaborations?segment=applied';

test.use({ hasDemoData: true });

async function findCollaborationId(member, q) {
  return (await member.api.get(`/collaborations?q=${q}`)).items[0].id;
}

async function captureOnceVisible(page, text, name) {
  await page.getByText(text).last().waitFor();
  await captureScreen(page, name);
}

test('apply and follow applications', async ({ openApp }) => {
  const maya = await signInDemoMember('maya');
  const id = await findCollaborationId(maya, 'booking clinics');
  const page = await openApp(maya, `/collaborations/${id}`);
  await page.getByRole('button', { name: 'Apply' }).first().click();
  await getField(page, 'Your pitch').fill(
    'I designed the intake flow for a telehealth service and ran its field tests. I can give eight hours a week from February.',
  );
  await captureOnceVisible(page, 'pending applications', 'applications-apply');

  await page.context().setOffline(true);
  await pressButton(page, 'Send application');
  await captureScreen(page, 'applications-apply-offline');

  await page.context().setOffline(false);
  await pressButton(page, 'Send application');
  await page.getByText('Application sent').waitFor();
  const nadia = await signInDemoMember('nadia');
  const { items } = await nadia.api.get('/members/me/applicants');
  await nadia.api.post(`/applications/${items[1].id}/accept`);
  const appliedPage = await openApp(maya, APPLIED_PATH);
  await captureOnceVisible(appliedPage, 'Invitations', 'applications-applied');

  await pressButton(appliedPage, 'No thanks');
  await appliedPage.getByText('Invitation dismissed').waitFor();
  await appliedPage.getByText('Declined').scrollIntoViewIfNeeded();
  await captureScreen(appliedPage, 'applications-applied-states');
});

test('review applicants', async ({ openApp }) => {
  const nadia = await signInDemoMember('nadia');
  const id = await findCollaborationId(nadia, 'booking clinics');
  const page = await openApp(nadia, `/collaborations/${id}/applicants`);
  await captureOnceVisible(page, 'See all', 'applications-applicants');

  await page.getByRole('radio', { name: 'Backend developer' }).click();
  await captureOnceVisible(page, 'See all', 'applications-suggestions');

  await pressButton(page, 'See all');
  await page.getByRole('button', { name: 'Invite' }).last().click();
  await captureOnceVisible(page, 'Invited', 'applications-suggested-members');

  await pressButton(page, 'Back');
  await page.getByRole('radio', { name: 'Product designer' }).click();
  await page.getByRole('button', { name: 'Accept Priya' }).click();
  await captureOnceVisible(page, 'Decline the rest', 'applications-role-full');

  await pressButton(page, 'Decline the rest');
  await getField(page, 'Note (optional)').fill(
    'Thank you for applying. The last seat went to someone with clinic experience.',
  );
  await captureScreen(page, 'applications-decline');

  await pressButton(page, 'Decline 1 application');
  await captureOnceVisible(page, 'is filled', 'applications-seats-filled');

  await pressButton(page, 'Past decisions');
  await captureOnceVisible(page, 'You wrote', 'applications-past-decisions');
});

test('To review and Activity', async ({ openApp }) => {
  const maya = await signInDemoMember('maya');
  const page = await openApp(maya, '/to-review');
  await captureOnceVisible(page, 'Accept', 'applications-to-review');

  const activityPage = await openApp(maya, '/activity');
  await captureOnceVisible(activityPage, 'applied as', 'activity');

  await activityPage.context().setOffline(true);
  await captureOnceVisible(activityPage, 'last synced', 'activity-offline');
});

test('empty and unavailable', async ({ openApp }) => {
  const member = await createMember();
  const { id } = await publishCollaboration(member);
  const applicantsPath = `/collaborations/${id}/applicants`;
  const page = await openApp(member, applicantsPath);
  await captureOnceVisible(page, 'See all', 'applications-applicants-empty');

  for (const [path, text, name] of [
    [APPLIED_PATH, 'No applications yet', 'applications-applied-empty'],
    ['/to-review', 'caught up', 'applications-to-review-empty'],
    ['/activity', 'Nothing new yet', 'activity-empty'],
  ]) {
    await captureOnceVisible(await openApp(member, path), text, name);
  }

  const visitorPage = await openApp(await createMember(), applicantsPath);
  await captureOnceVisible(
    visitorPage,
    'Only the owner',
    'applications-denied',
  );
});

test('no decisions, no suggestions, offline and ended', async ({ openApp }) => {
  const owner = await createMember();
  const { id, roles } = await publishCollaboration(owner, {
    roles: [{ name: 'Falconer', skills: ['Falconry'] }],
  });
  const path = `/collaborations/${id}`;
  await captureOnceVisible(
    await openApp(owner, `${path}/decisions`),
    'No decisions yet',
    'applications-past-decisions-empty',
  );
  await captureOnceVisible(
    await openApp(owner, `${path}/roles/${roles[0].id}/suggested-members`),
    'No suggestions yet',
    'applications-suggested-members-empty',
  );

  const page = await openApp(owner, `${path}/applicants`);
  await page.getByText('Nobody else lists').waitFor();
  await page.context().setOffline(true);
  await captureOnceVisible(
    page,
    'last synced',
    'applications-applicants-offline',
  );

  await owner.api.post(`${path}/cancel`);
  await captureOnceVisible(
    await openApp(owner, `${path}/applicants`),
    'Applications are closed',
    'applications-applicants-ended',
  );
});

test('the longest text', async ({ openApp }) => {
  const owner = await createMember();
  const skills = ['Participatory design with elderly people', 'Figma'];
  const collaboration = await publishCollaboration(owner, {
    title:
      'Rebuilding the appointment and referral system of twelve rural health centres in northern Norrbotten',
    roles: [
      {
        name: 'Lead service designer and accessibility research coordinator',
        skills,
        seats: 20,
      },
    ],
  });
  const profile = {
    displayName: 'Maximiliana Wolfeschlegelsteinhausenbergerdorff-Vasconcelos',
    headline: 'Service designer and researcher. '.repeat(3),
    skills,
  };
  await createMember(profile);
  await applyToRole(
    await createMember(profile),
    collaboration.roles[0],
    `My portfolio is at https://example.com/${'portfolio'.repeat(8)}`,
  );
  const path = `/collaborations/${collaboration.id}/applicants`;
  const page = await openApp(owner, path);
  await captureOnceVisible(page, 'See all', 'applications-longest');

  const activityPage = await openApp(owner, '/activity');
  await captureOnceVisible(activityPage, 'applied as', 'activity-longest');
});
