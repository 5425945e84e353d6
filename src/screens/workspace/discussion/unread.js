import { useIsFocused } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { useEffect, useState, useSyncExternalStore } from 'react';
import { useMarkRead, useMessages } from '../../../api/messages';
import { useWorkspaceOverview } from '../../../api/workspace';
import { useWorkspace } from '../WorkspaceContext';

function selectUnread(messages, lastReadSequence, memberId) {
  return messages.filter(
    message =>
      message.sequence > lastReadSequence &&
      message.authorId !== memberId &&
      !message.isDeleted,
  );
}

export function useUnreadCount() {
  const { collaborationId, memberId } = useWorkspace();
  const { lastReadSequence, unreadCount } =
    useWorkspaceOverview(collaborationId).data;
  const messages = useMessages(collaborationId).data ?? [];
  const loadedCount = selectUnread(messages, lastReadSequence, memberId).length;
  // The loaded messages are live, and the server's count also covers unloaded pages.
  const isEveryUnreadLoaded = messages.at(-1)?.sequence <= lastReadSequence + 1;
  return isEveryUnreadLoaded ? loadedCount : Math.max(loadedCount, unreadCount);
}

function useIsViewing() {
  const isForeground = useSyncExternalStore(focusManager.subscribe, () =>
    focusManager.isFocused(),
  );
  return useIsFocused() && isForeground;
}

/**
 * Marks `messages` read while the member views them. Returns the first message that was unread
 * when the viewing began, which stays the same until it ends.
 */
export function useReadMarker(messages) {
  const { collaborationId, memberId } = useWorkspace();
  const { lastReadSequence } = useWorkspaceOverview(collaborationId).data;
  const { mutate: markRead } = useMarkRead(collaborationId);
  const isViewing = useIsViewing();
  const [viewing, setViewing] = useState(null);
  const newestSequence = messages[0]?.sequence ?? 0;

  if (isViewing !== (viewing !== null)) {
    setViewing(isViewing ? { lastReadSequence, startTime: Date.now() } : null);
  }

  useEffect(() => {
    if (isViewing && newestSequence > lastReadSequence) {
      markRead(newestSequence);
    }
  }, [isViewing, newestSequence, lastReadSequence, markRead]);

  const marker = viewing ?? { lastReadSequence, startTime: Infinity };
  const firstUnread = selectUnread(
    messages,
    marker.lastReadSequence,
    memberId,
  ).at(-1);
  return firstUnread && Date.parse(firstUnread.sentAt) < marker.startTime
    ? firstUnread
    : undefined;
}
