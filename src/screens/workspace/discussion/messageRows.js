const GROUP_INTERVAL_MS = 5 * 60_000;

const getDay = timestamp => new Date(timestamp).toDateString();

/** Returns a message, without an `id`, for each pending item. The newest is first. */
export function convertPendingItems(queuedItems, author) {
  return queuedItems
    .filter(item => !item.error)
    .map(({ payload, queuedAt }) => ({
      ...payload,
      authorId: author.id,
      author,
      sentAt: queuedAt,
    }))
    .reverse();
}

/** A client id is unique only per author. */
export function getMessageKey({ authorId, clientId }) {
  return `${authorId}:${clientId}`;
}

/** A message can be stored and still be queued, when its acknowledgement is lost. */
export function mergePendingMessages(pendingMessages, messages) {
  const storedKeys = new Set(messages.map(getMessageKey));
  return [
    ...pendingMessages.filter(
      message => !storedKeys.has(getMessageKey(message)),
    ),
    ...messages,
  ];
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
