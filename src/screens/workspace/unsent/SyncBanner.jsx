import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { useIsDisconnected } from '../../../api/RealtimeProvider';
import { Banner } from '../../../components/feedback/Notice';
import { selectIsQueueStalled } from '../../../store/offlineQueue';
import { useWorkspace } from '../WorkspaceContext';

/** Says why changes stay pending: no connection, or an item that the server keeps failing on. */
export function SyncBanner() {
  const { t } = useTranslation('workspace');
  const navigation = useNavigation();
  const { isReadOnly } = useWorkspace();
  const isDisconnected = useIsDisconnected();
  const isStalled = useSelector(selectIsQueueStalled);

  if (isDisconnected) {
    return (
      <Banner
        icon="cloud-off-outline"
        message={t(isReadOnly ? 'states.offlineCopy' : 'offline')}
      />
    );
  }
  return (
    isStalled && (
      <Banner
        icon="clock-alert-outline"
        message={t('queue.stalled')}
        action={{
          label: t('queue.view'),
          onPress: () => navigation.navigate('Unsent'),
        }}
      />
    )
  );
}
