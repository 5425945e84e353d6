import { act, render, screen, userEvent } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { App } from '../../src/App';
import { writeValue } from '../../src/services/storage';
import { createFakeBilling } from '../fakeBilling';
import { createInMemoryServer } from './inMemoryServer';

function createNetwork(isInitiallyOnline) {
  let isOnline = isInitiallyOnline;
  let currentListener;
  return {
    addListener(listener) {
      currentListener = listener;
      listener(isOnline);
      return () => {};
    },
    setOnline(value) {
      isOnline = value;
      return act(async () => currentListener(isOnline));
    },
  };
}

/**
 * Renders the whole app against an in-memory server. `path` is a deep link to
 * open, and `services` replaces individual stand-ins.
 */
export async function renderApp({
  state,
  server = createInMemoryServer(state),
  path,
  isSignedIn = true,
  isOnline = true,
  services: serviceOverrides,
} = {}) {
  const services = {
    transport: server.transport,
    network: createNetwork(isOnline),
    location: { getCoordinates: jest.fn() },
    sharing: { copyText: jest.fn(), shareText: jest.fn(), openUrl: jest.fn() },
    imagePicker: { pickPhoto: jest.fn() },
    billing: createFakeBilling({ showMessage: jest.fn() }),
    ...serviceOverrides,
  };
  if (isSignedIn) {
    const memberId = server.state.member.id;
    await writeValue('session', { token: `token-${memberId}`, memberId });
  }
  Linking.getInitialURL.mockResolvedValue(path ? `teamwright://${path}` : null);

  render(<App services={services} />);
  await act(async () => {});

  return {
    server,
    services,
    user: userEvent.setup({ advanceTimers: jest.advanceTimersByTime }),
  };
}

/** Lets pending storage writes finish, then unmounts the app. Storage is kept for `renderApp`. */
export async function closeApp() {
  await act(() => jest.advanceTimersByTimeAsync(1500));
  screen.unmount();
}
