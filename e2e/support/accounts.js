const { expect } = require('@playwright/test');
const { PASSWORD, readCode } = require('./api');
const { getField, pressButton } = require('./locators');

async function enterMailedCode(page, email) {
  await expect(getField(page, 'Code')).toBeVisible();
  await getField(page, 'Code').fill(await readCode(email));
  await pressButton(page, 'Verify');
}

async function signUp(page, email) {
  await pressButton(page, 'Create an account');
  await getField(page, 'Email').fill(email);
  await getField(page, 'Password').fill(PASSWORD);
  await pressButton(page, 'Create account');
  await enterMailedCode(page, email);
}

async function signIn(page, email, password = PASSWORD) {
  await getField(page, 'Email').fill(email);
  await getField(page, 'Password').fill(password);
  await pressButton(page, 'Sign in');
}

/** Fills Onboarding up to its last step, the city. */
async function fillOnboarding(page, { name, skills }) {
  await getField(page, 'Name').fill(name);
  await pressButton(page, 'Continue');
  await getField(page, 'Your skills').fill(skills.join(', '));
  await pressButton(page, 'Continue');
  await expect(getField(page, 'Your interests')).toBeVisible();
  await pressButton(page, 'Continue');
}

module.exports = { enterMailedCode, fillOnboarding, signIn, signUp };
