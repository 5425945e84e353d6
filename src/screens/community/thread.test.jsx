import { act, screen, waitFor } from '@testing-library/react-native';
import { HttpError } from '../../../dev/testing/HttpError';
import { buildMember, buildOwnMember } from '../../../dev/testing/members';
import { renderApp } from '../../../dev/testing/renderApp';
import { buildAnswer, buildThread } from '../../../dev/testing/threads';

const OWN = { author: buildOwnMember() };
const OWN_ANSWER_MENU = 'Options for the answer by Maya Lindqvist';

async function openThread(threadFields, answers = []) {
  const thread = buildThread({ answerCount: answers.length, ...threadFields });
  const app = await renderApp({
    state: { threads: [thread], answers },
    path: 'threads/equity',
  });
  await screen.findByText(thread.title);
  return app;
}

async function chooseAction(user, menuLabel, actionLabel) {
  await user.press(await screen.findByLabelText(menuLabel));
  await user.press(await screen.findByText(actionLabel));
}

/** Leaves the upvote request pending, and returns a function that fails it. */
function delayUpvoteRequest(server) {
  let rejectRequest;
  server.setRoute(
    'PUT /threads/:id/upvote',
    () => new Promise((_resolve, reject) => (rejectRequest = reject)),
  );
  return () => act(async () => rejectRequest(new HttpError(0)));
}

test('a link in a post opens in the browser', async () => {
  const { user, services } = await openThread({
    body: 'First paragraph.\n\nSee https://example.com/guide.',
  });

  await user.press(screen.getByText('https://example.com/guide'));

  expect(services.sharing.openUrl).toHaveBeenCalledWith(
    'https://example.com/guide',
  );
});

test("an answer shows its author's Trust Score", async () => {
  const author = buildMember({ id: 'jun', trustScore: 158 });

  await openThread({}, [buildAnswer({ author })]);

  expect(await screen.findByLabelText('Trust Score 158')).toBeOnTheScreen();
});

test('an upvote shows before the server replies', async () => {
  const { user, server } = await openThread();
  delayUpvoteRequest(server);

  await user.press(screen.getByLabelText('Upvote thread, 4 so far'));

  expect(await screen.findByLabelText('Upvote thread, 5 so far')).toBeChecked();
});

test('a failed upvote rolls back and says why', async () => {
  const { user, server } = await openThread();
  const failRequest = delayUpvoteRequest(server);
  await user.press(screen.getByLabelText('Upvote thread, 4 so far'));

  await failRequest();

  expect(await screen.findByText("You're offline")).toBeOnTheScreen();
  expect(
    await screen.findByLabelText('Upvote thread, 4 so far'),
  ).not.toBeChecked();
});

test('a second tap removes the upvote from an answer', async () => {
  const { user, server } = await openThread({}, [buildAnswer()]);

  await user.press(await screen.findByLabelText('Upvote answer, 4 so far'));
  await user.press(await screen.findByLabelText('Upvote answer, 5 so far'));

  await waitFor(() => expect(server.state.answers[0].isUpvoted).toBe(false));
  expect(screen.getByLabelText('Upvote answer, 4 so far')).not.toBeChecked();
});

test("one's own post has no upvote control", async () => {
  await openThread(OWN);

  expect(screen.queryByLabelText(/^Upvote/)).not.toBeOnTheScreen();
});

test('a posted answer joins the list and empties the input', async () => {
  const { user } = await openThread();
  await user.paste(screen.getByLabelText('Write an answer'), 'Try a trial.');

  await user.press(screen.getByLabelText('Post answer'));

  expect(await screen.findByText('Try a trial.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Write an answer')).toHaveDisplayValue('');
});

test('the loaded answers stay when the load after posting fails', async () => {
  const { user, server } = await openThread({}, [buildAnswer()]);
  await screen.findByText('Use vesting.');
  server.failRoute('GET /threads/:id/answers', 500);
  await user.paste(screen.getByLabelText('Write an answer'), 'Try a trial.');

  await user.press(screen.getByLabelText('Post answer'));

  await screen.findByText('Answer posted');
  await screen.findByText(/^Couldn't refresh/);
  expect(screen.getByText('Use vesting.')).toBeOnTheScreen();
});

test('a refused answer keeps its text', async () => {
  const { user, server } = await openThread();
  server.failRoute('POST /threads/:id/answers', 429, {
    code: 'rate_limited',
    message: 'Try again in an hour.',
  });
  await user.paste(screen.getByLabelText('Write an answer'), 'Try a trial.');

  await user.press(screen.getByLabelText('Post answer'));

  expect(await screen.findByText('Try again in an hour.')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Try a trial.')).toBeOnTheScreen();
});

test("the thread's author accepts an answer", async () => {
  const { user } = await openThread(OWN, [buildAnswer()]);

  await user.press(await screen.findByText('Accept'));

  expect(await screen.findByText('Accepted answer')).toBeOnTheScreen();
});

test("the thread's author undoes an acceptance", async () => {
  const { user } = await openThread(OWN, [buildAnswer({ isAccepted: true })]);

  await chooseAction(user, /^Options for the answer/, 'Undo accept');

  expect(await screen.findByText('Accept')).toBeOnTheScreen();
});

test('another member is not offered Accept', async () => {
  await openThread({}, [buildAnswer()]);
  await screen.findByText('Use vesting.');

  expect(screen.queryByText('Accept')).not.toBeOnTheScreen();
});

test('an edited answer shows its new text', async () => {
  const { user } = await openThread({}, [buildAnswer(OWN)]);
  await chooseAction(user, OWN_ANSWER_MENU, 'Edit answer');
  await user.paste(await screen.findByLabelText('Your answer'), 'Use a cliff.');

  await user.press(screen.getByText('Save'));

  expect(await screen.findByText('Use a cliff.')).toBeOnTheScreen();
});

test('a confirmed deletion removes the answer', async () => {
  const { user } = await openThread({}, [buildAnswer(OWN)]);
  await chooseAction(user, OWN_ANSWER_MENU, 'Delete answer');

  await user.press(await screen.findByText('Delete'));

  expect(await screen.findByText('No answers yet')).toBeOnTheScreen();
});

test('deleting the thread leaves its screen', async () => {
  const { user } = await openThread(OWN);
  await chooseAction(user, 'More options', 'Delete thread');

  await user.press(await screen.findByText('Delete'));

  expect(
    await screen.findByRole('heading', { name: 'Discover' }),
  ).toBeOnTheScreen();
});

test("Delete is disabled on a thread with other members' answers", async () => {
  const { user } = await openThread({ ...OWN, hasOtherAnswers: true });

  await user.press(screen.getByLabelText('More options'));

  expect(
    await screen.findByRole('button', { name: /^Delete thread/ }),
  ).toBeDisabled();
});

test.each([
  ['Under review.', { hidden: true }],
  ['Removed.', { hidden: true, removed: true }],
])('a hidden thread tells its author "%s"', async (notice, fields) => {
  await openThread({ ...OWN, ...fields });

  expect(screen.getByText(notice)).toBeOnTheScreen();
});

test('Go back leaves an unavailable thread', async () => {
  const { user } = await renderApp({ path: 'threads/absent' });

  await user.press(await screen.findByText('Go back'));

  expect(
    await screen.findByRole('heading', { name: 'Discover' }),
  ).toBeOnTheScreen();
});

test('an unavailable thread says so', async () => {
  await renderApp({ path: 'threads/absent' });

  expect(await screen.findByText('Nothing here')).toBeOnTheScreen();
});
