const { fillOnboarding, signUp } = require('./support/accounts');
const { publishThroughForm } = require('./support/collaborationForm');
const { expect, test } = require('./support/fixtures');
const { getField, pressButton } = require('./support/locators');

async function openAsNewMember(openApp, { email, name, skills }) {
  const page = await openApp();
  await signUp(page, email);
  await fillOnboarding(page, { name, skills });
  await pressButton(page, 'Finish');
  return page;
}

async function openWorkspaceMembers(page) {
  await pressButton(page, 'Open Workspace');
  await page.getByRole('tab', { name: 'Members' }).click();
}

test('two new members go from sign-up to a shared workspace', async ({
  openApp,
}) => {
  const owner = await openAsNewMember(openApp, {
    email: 'nadia@example.com',
    name: 'Nadia Okafor',
    skills: ['Nursing'],
  });
  await pressButton(owner, 'Start');
  await publishThroughForm(owner, { title: 'Booking app for rural clinics' });

  const applicant = await openAsNewMember(openApp, {
    email: 'maya@example.com',
    name: 'Maya Lindqvist',
    skills: ['Figma'],
  });
  await applicant.getByRole('heading', { name: 'Best matches' }).waitFor();
  await applicant.getByText('Booking app for rural clinics').last().click();
  await applicant.getByRole('button', { name: /^Apply/ }).click();
  await getField(applicant, 'Your pitch').fill('I design for clinics.');
  await pressButton(applicant, 'Send application');

  await owner.getByRole('button', { name: /^Applicants/ }).click();
  await owner.getByRole('button', { name: /^Accept/ }).click();
  await pressButton(owner, 'Back');

  await openWorkspaceMembers(owner);
  await openWorkspaceMembers(applicant);
  await expect(
    owner.getByRole('link', { name: /Maya Lindqvist/ }),
  ).toBeVisible();
  await expect(
    applicant.getByRole('link', { name: /Nadia Okafor/ }),
  ).toBeVisible();
});
