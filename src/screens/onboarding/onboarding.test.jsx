import { screen } from '@testing-library/react-native';
import { buildOwnMember } from '../../../dev/testing/members';
import { renderApp } from '../../../dev/testing/renderApp';
import { pressButton } from '../../../dev/testing/userActions';

async function openFirstStep() {
  const member = buildOwnMember({
    displayName: null,
    skills: [],
    isOnboarded: false,
  });
  const app = await renderApp({ state: { member } });
  await screen.findByLabelText('Name');
  return app;
}

async function openSkillsStep() {
  const app = await openFirstStep();
  await app.user.paste(screen.getByLabelText('Name'), 'Maya');
  await pressButton(app.user, 'Continue');
  return app;
}

async function openCityStep(skillsText = 'Figma') {
  const app = await openSkillsStep();
  await app.user.paste(screen.getByLabelText('Your skills'), skillsText);
  await pressButton(app.user, 'Continue');
  await pressButton(app.user, 'Continue');
  return app;
}

test('a name of only spaces gets a message on its field', async () => {
  const { user } = await openFirstStep();

  await user.paste(screen.getByLabelText('Name'), '   ');
  await pressButton(user, 'Continue');

  expect(screen.getByText("This can't be empty.")).toBeOnTheScreen();
});

test('a name of 60 emoji is within the limit', async () => {
  const { user } = await openFirstStep();

  await user.paste(screen.getByLabelText('Name'), '😀'.repeat(60));
  await pressButton(user, 'Continue');

  expect(screen.getByText('What are you good at?')).toBeOnTheScreen();
});

test('the skills step needs one skill', async () => {
  const { user } = await openSkillsStep();

  await pressButton(user, 'Continue');

  expect(screen.getByText('Add at least 1.')).toBeOnTheScreen();
});

test('Back keeps the typed name', async () => {
  const { user } = await openSkillsStep();

  await pressButton(user, 'Back');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Maya');
});

test.each([
  ['a pasted list', 'Figma, UX research', ['Figma', 'UX research']],
  ['two spellings', 'react native, React  Native ', ['react native']],
  ['text without Enter', 'Beekeeping', ['Beekeeping']],
])(
  'skills typed as %s are saved as tags',
  async (_name, text, expectedSkills) => {
    const { user, server } = await openCityStep(text);

    await pressButton(user, 'Finish');

    await screen.findByRole('heading', { name: 'Discover' });
    expect(server.state.member.skills).toEqual(expectedSkills);
  },
);

test('coordinates are rounded before they leave the phone', async () => {
  const { user, server, services } = await openCityStep();
  services.location.getCoordinates.mockResolvedValue({
    latitude: 55.60587,
    longitude: 13.00073,
  });

  await pressButton(user, 'Use my location');

  await screen.findByDisplayValue('Malmö');
  const request = server.requests.find(
    ({ route }) => route === 'POST /cities/nearest',
  );
  expect(request.body).toEqual({ lat: 55.61, lng: 13 });
});

test("a server error on a field returns to that field's step", async () => {
  const { user, server } = await openCityStep();
  const fields = { displayName: 'Choose another name.' };
  server.failRoute('PATCH /members/me', 422, {
    code: 'invalid_input',
    message: '',
    fields,
  });

  await pressButton(user, 'Finish');

  expect(await screen.findByText('Choose another name.')).toBeOnTheScreen();
});
