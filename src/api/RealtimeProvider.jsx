import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import {
  createContext,
  useContext,
  useEffect,
  useEffectEvent,
  useState,
} from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';
import { useToast } from '../components/feedback/ToastProvider';
import { useIsOnline } from '../hooks/useIsOnline';
import { useServices } from '../services/ServicesContext';
import { isMessageItem } from '../store/offlineQueue';
import { createConnection } from './connection';
import { startQueueSender } from './queueSender';
import { createEventHandlers } from './serverEvents';
import { storeMessage, storeTask } from './workspaceCache';

const ConnectionContext = createContext();

/** A queued item can be refused while any screen is open, so a toast leads to it. */
function useRefusalToast() {
  const { t } = useTranslation('workspace');
  const navigation = useNavigation();
  const showToast = useToast();
  return item => {
    const tab = isMessageItem(item) ? 'discussion' : 'tasks';
    const { collaborationId } = item.payload;
    showToast(t(`queue.refused.${tab}`), {
      label: t('queue.view'),
      onPress: () => navigation.navigate('Workspace', { collaborationId, tab }),
    });
  };
}

/** Connects the signed-in member's socket, applies its events and sends the offline queue. */
export function RealtimeProvider({ children }) {
  const { transport } = useServices();
  const store = useStore();
  const queryClient = useQueryClient();
  const [connection] = useState(() => createConnection(transport, store));
  const reportRefusal = useEffectEvent(useRefusalToast());

  useEffect(() => {
    const cleanups = [
      connection.addListeners(createEventHandlers(queryClient)),
      startQueueSender({
        connection,
        store,
        onStored: (item, data) =>
          (isMessageItem(item) ? storeMessage : storeTask)(queryClient, data),
        onRefused: item => reportRefusal(item),
      }),
      connection.open(),
    ];
    return () => cleanups.forEach(cleanUp => cleanUp());
  }, [connection, store, queryClient]);

  return <ConnectionContext value={connection}>{children}</ConnectionContext>;
}

export function useConnection() {
  return useContext(ConnectionContext);
}

/** True without a network, and from a failed connection attempt until the next success. */
export function useIsDisconnected() {
  const connection = useConnection();
  const isOnline = useIsOnline();
  const [hasFailed, setHasFailed] = useState(connection.hasFailed);

  useEffect(
    () =>
      connection.addListeners({
        connect: () => setHasFailed(false),
        connect_error: () => setHasFailed(true),
      }),
    [connection],
  );

  return !isOnline || hasFailed;
}
