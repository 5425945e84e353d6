const {
  applyToRole,
  createMember,
  publishCollaboration,
  readMail,
} = require('./support/api');
const {
  NEW_COLLABORATION_PATH,
  publishThroughForm,
} = require('./support/collaborationForm');
const { expect, test } = require('./support/fixtures');
const { getField, pressButton } = require('./support/locators');

const PITCH = 'I can give eight hours a week.';

/** Lower screens of a stack stay in the document, so text is matched where it is visible. */
function getVisibleText(page, text) {
  return page.getByText(text).filter({ visible: true });
}

function getRoleCard(page, roleName) {
  return page.getByRole('group', { name: roleName });
}

async function sendApplication(page, roleName) {
  await getRoleCard(page, roleName)
    .getByRole('button', { name: 'Apply' })
    .click();
  await getField(page, 'Your pitch').fill(PITCH);
  await pressButton(page, 'Send application');
}

async function applyFromDetail(page, roleName) {
  await sendApplication(page, roleName);
  await getRoleCard(page, roleName).getByText('Withdraw').waitFor();
}

async function openFromDiscover(openApp, member, title) {
  const page = await openApp(member);
  await getVisibleText(page, title).last().click();
  return page;
}

async function openActivityItem(page, text) {
  await page.getByRole('button', { name: /^Activity, \d+ unread/ }).click();
  await page.getByRole('link', { name: text }).click();
}

async function expectTeammate(workspacePage, name) {
  await workspacePage.getByRole('tab', { name: 'Members' }).click();
  await expect(workspacePage.getByRole('link', { name })).toBeVisible();
}

test('check 5: accepting an application adds the member and fills a seat', async ({
  openApp,
}) => {
  const owner = await createMember({ displayName: 'Nadia Okafor' });
  const { id, roles } = await publishCollaboration(owner, {
    roles: [{ name: 'Product designer', skills: ['Figma'], seats: 2 }],
  });
  await applyToRole(await createMember({ displayName: 'Maya L' }), roles[0]);
  const page = await openApp(owner, `/collaborations/${id}/applicants`);
  await expect(getVisibleText(page, '0 of 2 seats filled')).toBeVisible();

  await pressButton(page, 'Accept Maya L');

  await expect(getVisibleText(page, '1 of 2 seats filled')).toBeVisible();
  await pressButton(page, 'Workspace');
  await expectTeammate(page, 'Maya L');
});

test('a retry after a lost response makes no duplicate and shows no error', async ({
  openApp,
}) => {
  const owner = await createMember();
  const { id } = await publishCollaboration(owner);
  const page = await openApp(await createMember(), `/collaborations/${id}`);
  await page.route(
    '**/roles/*/applications',
    async route => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );
  await sendApplication(page, 'Product designer');
  await page.getByRole('alert').waitFor();

  await pressButton(page, 'Send application');

  await expect(page.getByText('Application sent to Sam')).toBeVisible();
  await expect(page.getByRole('alert')).toBeHidden();
  expect((await owner.api.get('/members/me/applicants')).items).toHaveLength(1);
});

test('a member withdraws and applies again', async ({ openApp }) => {
  const { id, roles } = await publishCollaboration(await createMember());
  const member = await createMember();
  await applyToRole(member, roles[0]);
  const page = await openApp(member, `/collaborations/${id}`);

  await pressButton(page, 'Withdraw');
  await pressButton(page, 'Withdraw application');
  await applyFromDetail(page, 'Product designer');

  const { items } = await member.api.get('/members/me/applications');
  expect(items.map(item => item.status)).toEqual(['pending', 'withdrawn']);
});

test('journey: a founder finds a co-founder for equity', async ({
  openApp,
}) => {
  const title = 'E-bike repair marketplace';
  const founder = await createMember({ displayName: 'Tomás Rivera' });
  const candidate = await createMember({
    displayName: 'Chloé Martin',
    skills: ['Business strategy'],
  });
  const founderPage = await openApp(founder, NEW_COLLABORATION_PATH);
  await publishThroughForm(founderPage, {
    title,
    type: 'New business',
    useTemplate: true,
    termsNote: '40% over four years.',
  });

  const candidatePage = await openFromDiscover(openApp, candidate, title);
  await expect(getVisibleText(candidatePage, '40% over four')).toBeVisible();
  await applyFromDetail(candidatePage, 'Co-founder');

  await pressButton(founderPage, 'Applicants · 1');
  await expect(getVisibleText(founderPage, PITCH)).toBeVisible();
  await pressButton(founderPage, 'Accept Chloé Martin');

  await pressButton(candidatePage, 'Open Workspace');
  await expectTeammate(candidatePage, 'Tomás Rivera');
});

test('journey: a business staffs a paid project', async ({ openApp }) => {
  const owner = await createMember({ displayName: 'Nadia Okafor' });
  const page = await openApp(owner, NEW_COLLABORATION_PATH);
  await publishThroughForm(page, { type: 'Project', useTemplate: true });
  const [{ id }] = (await owner.api.get('/collaborations')).items;
  const [designerRole, developerRole] = (
    await owner.api.get(`/collaborations/${id}`)
  ).roles;
  const runnerUp = await createMember({ displayName: 'Rosa A' });
  await applyToRole(
    await createMember({ displayName: 'Maya L' }),
    designerRole,
  );
  await applyToRole(runnerUp, designerRole);
  await applyToRole(
    await createMember({ displayName: 'Jun W' }),
    developerRole,
  );

  await pressButton(page, 'Applicants · 3');
  await pressButton(page, 'Accept Maya L');
  await pressButton(page, 'Decline the rest');
  await getField(page, 'Note (optional)').fill('The seat is taken. Thank you!');
  await pressButton(page, 'Decline 1 application');
  await page.getByRole('radio', { name: 'Developer · 1' }).click();
  await pressButton(page, 'Accept Jun W');
  await pressButton(page, 'Open Workspace');
  await expectTeammate(page, 'Maya L');
  await expectTeammate(page, 'Jun W');

  const runnerUpPage = await openApp(runnerUp);
  await openActivityItem(runnerUpPage, 'Nadia declined your application');
  await expect(getVisibleText(runnerUpPage, 'The seat is taken')).toBeVisible();
});

test('journey: a student joins to learn', async ({ openApp }) => {
  const title = 'Ship your first design system';
  const mentor = await createMember({ displayName: 'Priya Raman' });
  const student = await createMember({
    displayName: 'Arjun Mehta',
    goals: ['gain_experience'],
  });
  const mentorPage = await openApp(mentor, NEW_COLLABORATION_PATH);
  await publishThroughForm(mentorPage, {
    title,
    type: 'Career growth',
    useTemplate: true,
  });

  const studentPage = await openFromDiscover(openApp, student, title);
  await applyFromDetail(studentPage, 'Learner');
  await pressButton(studentPage, 'Back');

  await pressButton(mentorPage, 'Back');
  await mentorPage.getByRole('tab', { name: 'Collaborations' }).click();
  await mentorPage.getByRole('button', { name: 'To review' }).first().click();
  await expect(getVisibleText(mentorPage, 'New member')).toBeVisible();
  await pressButton(mentorPage, 'Accept Arjun Mehta');

  await openActivityItem(studentPage, 'Priya accepted you as Learner');
  await studentPage.getByRole('tab', { name: 'Milestones' }).click();
  await expect(getVisibleText(studentPage, 'Learning goals set')).toBeVisible();
});

test('journey: a researcher invites a specialist', async ({ openApp }) => {
  const researcher = await createMember({ displayName: 'Amara Diallo' });
  const specialist = await createMember({
    displayName: 'Yuna Park',
    skills: ['Statistics', 'Data analysis'],
  });
  const specialistPage = await openApp(specialist);
  const page = await openApp(researcher, NEW_COLLABORATION_PATH);
  await publishThroughForm(page, {
    title: 'Urban heat study',
    type: 'Research',
    useTemplate: true,
  });

  await pressButton(page, 'Applicants');
  await expect(getVisibleText(page, 'Has 2 of 2 skills')).toBeVisible();
  await pressButton(page, 'Invite Yuna Park');
  await expect
    .poll(async () => (await readMail(specialist.email))[0].subject)
    .toBe('Amara Diallo invited you to apply as Data analyst');

  await openActivityItem(specialistPage, 'Amara invited you to apply');
  await applyFromDetail(specialistPage, 'Data analyst');

  await pressButton(page, 'Accept Yuna Park');
  await pressButton(page, 'Open Workspace');
  await expectTeammate(page, 'Yuna Park');
});
