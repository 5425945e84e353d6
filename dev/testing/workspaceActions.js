import { act, screen } from '@testing-library/react-native';
import { renderApp } from './renderApp';
import { routes } from './routes/workspace';
import { pressButton } from './userActions';
import {
  buildDiscussionState,
  buildMessage,
  WORKSPACE_PATH,
} from './workspaces';

export const TIMEOUT_AND_RETRY_MS = 12_000;

export function advanceTime(durationMs = 100) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Renders the app on `tab` of the workspace, after its join and refetch. Takes `renderApp` options. */
export async function openWorkspace(tab, options) {
  const app = await renderApp({
    path: `${WORKSPACE_PATH}?tab=${tab}`,
    ...options,
  });
  await screen.findAllByRole('tab');
  await advanceTime();
  return app;
}

export function openDiscussion(messages = [], overview) {
  return openWorkspace('discussion', {
    state: buildDiscussionState(messages, overview),
  });
}

export async function openOffline(tab) {
  const app = await openWorkspace(tab);
  await app.services.network.setOnline(false);
  return app;
}

export async function reconnect(services) {
  await services.network.setOnline(true);
  await advanceTime();
}

export async function sendMessage(user, body) {
  await user.paste(await screen.findByLabelText('Message the team'), body);
  await pressButton(user, 'Send');
}

export async function addTask(user, title) {
  await user.paste(await screen.findByLabelText('Add a task'), title);
  await pressButton(user, 'Add task');
}

export async function broadcastEvent(server, event, payload) {
  await act(async () => server.socket.broadcast(event, payload));
  await advanceTime();
}

/** Stores a teammate's message without broadcasting it. */
export function storeMessage({ state }, fields) {
  const sequence = state.messages.length + 1;
  state.messages.push(buildMessage({ sequence, ...fields }));
  return state.messages.at(-1);
}

/** Stores and broadcasts a teammate's message. */
export function postMessage(server, fields) {
  return broadcastEvent(server, 'message:new', storeMessage(server, fields));
}

/** Returns the payloads of the `event`s that reached the server. */
export function getPayloads(server, event) {
  return server.socket.receivedEvents
    .filter(received => received.event === event)
    .map(received => received.payload);
}

export function getStoredBodies(server) {
  return server.state.messages.map(({ body }) => body);
}

/** Returns the texts that match `pattern`, in the order they are rendered. */
export function getTexts(pattern) {
  return screen.queryAllByText(pattern).map(text => text.children.join(''));
}

/** Delays the next response of `pattern`, which is computed at once. Returns its release function. */
export function delayResponse(server, pattern) {
  const handler = routes[pattern];
  let release;
  const delay = new Promise(resolve => (release = resolve));
  server.setRoute(pattern, request => {
    server.setRoute(pattern, handler);
    const response = JSON.parse(JSON.stringify(handler(request)));
    return delay.then(() => response);
  });
  return async () => {
    release();
    await advanceTime();
  };
}
