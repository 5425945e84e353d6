import { useTranslation } from 'react-i18next';
import { useModerationQueue } from '../../api/moderation';
import { Button } from '../../components/controls/Button';
import { EmptyState } from '../../components/feedback/EmptyState';
import { ScreenHeader } from '../../components/layout/Headers';
import { QueryList } from '../../components/layout/QueryList';
import { Screen } from '../../components/layout/Screen';
import { QueueCard } from './QueueCard';

export function ModerationQueueScreen({ navigation }) {
  const { t } = useTranslation('moderation');
  const query = useModerationQueue();
  return (
    <Screen>
      <ScreenHeader
        title={t('queue.title')}
        subtitle={query.data?.length > 1 && t('queue.order')}
      >
        <Button
          variant="link"
          label={t('report.guidelines')}
          onPress={() => navigation.navigate('Legal', { page: 'guidelines' })}
        />
      </ScreenHeader>
      <QueryList
        query={query}
        renderItem={({ item }) => <QueueCard item={item} />}
        empty={
          <EmptyState
            icon="shield-check-outline"
            tone="success"
            title={t('queue.emptyTitle')}
            message={t('queue.emptyMessage')}
          />
        }
        keyExtractor={item => item.targetId}
      />
    </Screen>
  );
}
