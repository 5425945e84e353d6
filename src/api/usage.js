import { useEffect } from 'react';
import { AppState } from 'react-native';
import { ENUMS } from '../constants/api';
import { addSuccessListener, client } from './client';

const SEND_INTERVAL_MS = 60_000;
const UUID_SEGMENT = /\/[0-9a-f-]{36}(?=\/|$)/g;

/** @type {Record<string, import('./schema').components['schemas']['UsageAction']>} */
export const ACTIONS_BY_REQUEST = {
  'POST /collaborations/{id}/publish': 'publish_collaboration',
  'POST /collaborations/{id}/start': 'start_collaboration',
  'POST /collaborations/{id}/complete': 'complete_collaboration',
  'PUT /collaborations/{id}/save': 'save_collaboration',
  'POST /roles/{id}/applications': 'apply_to_role',
  'POST /applications/{id}/accept': 'accept_application',
  'POST /roles/{id}/invitations': 'invite_member',
  'POST /collaborations/{id}/endorsements': 'endorse_member',
  'POST /threads': 'post_thread',
  'POST /threads/{id}/answers': 'post_answer',
  'POST /answers/{id}/accept': 'accept_answer',
  'PATCH /members/me/privacy': 'change_privacy',
};

// Held in memory only, without order or time, so a batch does not describe a visit.
const unsentCounts = new Map();

function incrementCount(name) {
  unsentCounts.set(name, (unsentCounts.get(name) ?? 0) + 1);
}

function recordScreenView(routeName) {
  if (ENUMS.UsageScreen.includes(routeName)) {
    incrementCount(routeName);
  }
}

function recordAction(request) {
  const action = ACTIONS_BY_REQUEST[request.replace(UUID_SEGMENT, '/{id}')];
  if (action) {
    incrementCount(action);
  }
}

function sendCounts() {
  const events = [...unsentCounts.keys()]
    .sort()
    .map(name => ({ name, count: unsentCounts.get(name) }));
  unsentCounts.clear();
  if (events.length > 0) {
    // A failed batch is dropped: usage counts are not worth a retry or a message.
    client.post('/usage-events', { events }, { token: null }).catch(() => {});
  }
}

/** Counts actions while mounted, and returns `recordScreenView(routeName)`. */
export function useScreenViewRecorder() {
  useEffect(() => {
    const timer = setInterval(sendCounts, SEND_INTERVAL_MS);
    const removeSuccessListener = addSuccessListener(recordAction);
    const subscription = AppState.addEventListener(
      'change',
      state => state === 'background' && sendCounts(),
    );
    return () => {
      clearInterval(timer);
      removeSuccessListener();
      subscription.remove();
    };
  }, []);

  return recordScreenView;
}
