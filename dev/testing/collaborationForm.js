import { screen } from '@testing-library/react-native';
import { renderApp } from './renderApp';
import { pressButton } from './userActions';

export const TITLE = 'Booking app for rural clinics';

export function listBodies(server, route) {
  return server.requests
    .filter(request => request.route === route)
    .map(request => request.body);
}

export async function renderForm(options) {
  const app = await renderApp({ path: 'collaboration-form', ...options });
  await screen.findByLabelText('Title');
  return app;
}

export async function fillFirstStep(user) {
  await user.press(screen.getByRole('radio', { name: 'Project' }));
  await user.paste(screen.getByLabelText('Title'), TITLE);
  await user.paste(screen.getByLabelText('What you need'), 'A simple app.');
}

/** Presses Next from the first step. */
export async function advanceToStep(user, stepNumber) {
  for (let step = 1; step < stepNumber; step++) {
    await pressButton(user, 'Next');
  }
}

/** Fills the form from the project template, up to its last step. */
export async function fillWithTemplate(user) {
  await fillFirstStep(user);
  await pressButton(user, 'Use template');
  await advanceToStep(user, 4);
}
