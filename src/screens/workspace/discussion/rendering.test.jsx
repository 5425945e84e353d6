import { screen } from '@testing-library/react-native';
import {
  advanceTime,
  openDiscussion,
  postMessage,
  sendMessage,
} from '../../../../dev/testing/workspaceActions';
import * as links from '../../../utils/links';

/** Every render of a row calls `splitLinks` with its message's body. */
function recordRowRenders() {
  const splitLinks = jest.spyOn(links, 'splitLinks').mockClear();
  return () => [...new Set(splitLinks.mock.calls.flat())];
}

beforeEach(() => jest.setSystemTime(new Date(2026, 2, 12, 10)));

test('typing renders no row', async () => {
  const { user } = await openDiscussion([{}, {}, {}]);
  const getRenderedBodies = recordRowRenders();

  await user.type(screen.getByLabelText('Message the team'), 'Hello');

  expect(getRenderedBodies()).toEqual([]);
});

test('a received message renders no other row', async () => {
  const { server } = await openDiscussion([{}, {}, {}]);
  const getRenderedBodies = recordRowRenders();

  await postMessage(server, { body: 'Newest' });

  expect(getRenderedBodies()).toEqual(['Newest']);
});

test('a second pending message does not render the first', async () => {
  const { user, services } = await openDiscussion([{}]);
  await services.network.setOnline(false);
  await sendMessage(user, 'First');
  const getRenderedBodies = recordRowRenders();

  await sendMessage(user, 'Second');

  expect(getRenderedBodies()).toEqual(['Second']);
});

test('a sent message renders no other row', async () => {
  const { user } = await openDiscussion([{}, {}, {}]);
  const getRenderedBodies = recordRowRenders();

  await sendMessage(user, 'Newest');
  await advanceTime();

  expect(getRenderedBodies()).toEqual(['Newest']);
});
