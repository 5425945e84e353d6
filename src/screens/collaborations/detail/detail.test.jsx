import { screen } from '@testing-library/react-native';
import {
  buildViewerApplication,
  buildVisitorDetail,
  DETAIL_PATH,
  renderDetail,
} from '../../../../dev/testing/collaborationDetail';
import { buildDetail } from '../../../../dev/testing/collaborations';
import { closeApp, renderApp } from '../../../../dev/testing/renderApp';
import { pressButton } from '../../../../dev/testing/userActions';

test("a declined applicant reads the owner's note", async () => {
  const application = buildViewerApplication(
    'declined',
    'We need someone local.',
  );

  await renderDetail(buildVisitorDetail({ application }));

  expect(screen.getByText(/We need someone local/)).toBeOnTheScreen();
});

test('an invited member sees which role they were invited to', async () => {
  await renderDetail(buildVisitorDetail({ isInvited: true }));

  expect(screen.getByText('Nadia invited you to this role.')).toBeOnTheScreen();
});

test('a pending applicant is told that the role has filled', async () => {
  const application = buildViewerApplication('pending');

  await renderDetail(buildVisitorDetail({ application, filled: 2 }));

  expect(screen.getByText(/This role is now full/)).toBeOnTheScreen();
});

test('tapping a skill filters Discover by it', async () => {
  const { user, server } = await renderDetail(buildDetail());

  await pressButton(user, /Accessibility/);

  const request = server.requests.findLast(
    ({ route }) => route === 'GET /collaborations',
  );
  expect(request.query.skill).toContain('Accessibility');
});

test('Share hands the link to the phone', async () => {
  const { user, services } = await renderDetail(buildDetail());

  await pressButton(user, 'Share');

  expect(services.sharing.shareText).toHaveBeenCalledWith(
    expect.stringContaining('/share/collaborations/clinics'),
  );
});

test('a collaboration that was opened before opens offline', async () => {
  const { server } = await renderDetail(buildDetail());

  await closeApp();
  await renderApp({ server, path: DETAIL_PATH, isOnline: false });

  expect(await screen.findByText(buildDetail().need)).toBeOnTheScreen();
});

test('a missing collaboration says so', async () => {
  await renderApp({ path: DETAIL_PATH });

  expect(
    await screen.findByText("This collaboration isn't available."),
  ).toBeOnTheScreen();
});

test('saving marks the collaboration as saved', async () => {
  const { user, server } = await renderDetail(buildDetail());
  server.setRoute('PUT /collaborations/clinics/save', () => {});

  await pressButton(user, 'Save');

  expect(
    await screen.findByRole('button', { name: 'Remove from saved' }),
  ).toBeOnTheScreen();
});

test('Report opens the report sheet', async () => {
  const { user } = await renderDetail(buildDetail());

  await pressButton(user, 'More options');
  await pressButton(user, 'Report');

  expect(
    await screen.findByRole('heading', { name: /^Report/ }),
  ).toBeOnTheScreen();
});
