import { weakMapMemoize } from '@reduxjs/toolkit';

const GROUP_INTERVAL_MS = 5 * 60_000;

const getDay = timestamp => new Date(timestamp).toDateString();

/** A client id is unique only per author. */
export function getMessageKey({ authorId, clientId }) {
  return `${authorId}:${clientId}`;
}

// Memoized, so that the row of a pending message keeps its props.
const convertToMessage = weakMapMemoize(
  ({ id, payload, queuedAt }, author) => ({
    ...payload,
    queuedItemId: id,
    authorId: author.id,
    author,
    sentAt: queuedAt,
  }),
);

/** Prepends a message without an `id` for each pending item of `author`. */
export function mergePendingMessages(messages, queuedItems, author) {
  // A message is both stored and queued while its acknowledgement is missing.
  const storedKeys = new Set(messages.map(getMessageKey));
  const pendingMessages = queuedItems
    .filter(item => !item.error)
    .map(item => convertToMessage(item, author))
    .filter(message => !storedKeys.has(getMessageKey(message)));
  return [...pendingMessages.reverse(), ...messages];
}

/**
 * Takes messages and returns list rows, both newest first. A row depends only on the message before
 * it, so a new message changes no other row.
 */
export function buildMessageRows(messages, firstUnread) {
  return messages.map((message, index) => {
    const previous = messages[index + 1];
    const isFirstOfDay =
      !previous || getDay(previous.sentAt) !== getDay(message.sentAt);
    const isFirstUnread = message === firstUnread;
    const isFirstOfGroup =
      isFirstOfDay ||
      isFirstUnread ||
      previous.authorId !== message.authorId ||
      Date.parse(message.sentAt) - Date.parse(previous.sentAt) >
        GROUP_INTERVAL_MS;
    return { message, isFirstOfDay, isFirstUnread, isFirstOfGroup };
  });
}
