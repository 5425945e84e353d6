import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { isMessageItem, removeItem } from '../../../store/offlineQueue';
import { UnsentCard } from './UnsentCard';

/** `items` are the queued changes to one task, or one queued message. */
function ItemGroupCard({ items }) {
  const { t } = useTranslation('workspace');
  const dispatch = useDispatch();
  const { text } = items.findLast(item => item.payload.title) ?? items[0];
  const error = items.find(item => item.error)?.error;
  const kind = isMessageItem(items[0]) ? 'message' : 'task';
  return (
    <UnsentCard
      text={text}
      reason={t(`queue.${error ? 'failed' : 'waiting'}.${kind}`, { error })}
      hasFailed={Boolean(error)}
      onDiscard={() => items.forEach(item => dispatch(removeItem(item.id)))}
    />
  );
}

/** Shows one card for each message and task among the queued `items`. */
export function UnsentItems({ items }) {
  const clientIds = new Set(items.map(item => item.payload.clientId));
  return [...clientIds].map(clientId => (
    <ItemGroupCard
      key={clientId}
      items={items.filter(item => item.payload.clientId === clientId)}
    />
  ));
}

/** Shows the queued `items` that the server refused. */
export function FailedItems({ items }) {
  return <UnsentItems items={items.filter(item => item.error)} />;
}
