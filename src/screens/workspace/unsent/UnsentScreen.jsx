import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Text } from '../../../components/display/Text';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { ScreenHeader } from '../../../components/layout/Headers';
import { Screen, ScreenBody } from '../../../components/layout/Screen';
import { selectQueuedItems } from '../../../store/offlineQueue';
import { UnsentItems } from './UnsentItems';

/** The whole offline queue, including the items of workspaces that the member can no longer open. */
export function UnsentScreen() {
  const { t } = useTranslation('workspace');
  const items = useSelector(selectQueuedItems);
  return (
    <Screen>
      <ScreenHeader title={t('unsent.title')} />
      <ScreenBody>
        {items.length > 0 ? (
          <>
            <Text color="muted">{t('unsent.description')}</Text>
            <UnsentItems items={items} />
          </>
        ) : (
          <EmptyState
            icon="cloud-check-outline"
            tone="success"
            title={t('unsent.emptyTitle')}
            message={t('unsent.emptyMessage')}
          />
        )}
      </ScreenBody>
    </Screen>
  );
}
