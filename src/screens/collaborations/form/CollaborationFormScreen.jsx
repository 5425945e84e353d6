import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCollaboration } from '../../../api/collaborations';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { QueryFallback } from '../../../components/feedback/QueryState';
import { ScreenHeader } from '../../../components/layout/Headers';
import { Screen, ScreenBody } from '../../../components/layout/Screen';
import { canEdit } from '../permissions';
import { CollaborationEditor } from './CollaborationEditor';
import { useUnsavedWork } from './useUnsavedWork';

/** Returns the first up-to-date result of `query`, so that a later refetch cannot reset the form. */
function useFirstFreshData(query) {
  const [data, setData] = useState();
  if (!data && query.data && !query.isFetching) {
    setData(query.data);
  }
  return data;
}

export function CollaborationFormScreen({ navigation, route }) {
  const collaborationId = route.params?.collaborationId;
  const { t } = useTranslation('collaborations');
  const query = useCollaboration(collaborationId);
  const collaboration = useFirstFreshData(query);
  const { isLoaded, draft: unsavedWork } = useUnsavedWork(collaborationId);
  const isRefused = collaboration && !canEdit(collaboration);

  if (isLoaded && !isRefused && (collaboration || !collaborationId)) {
    return (
      <CollaborationEditor
        collaboration={collaboration}
        unsavedWork={unsavedWork}
      />
    );
  }
  return (
    <Screen>
      <ScreenHeader isModal />
      <ScreenBody>
        {isRefused ? (
          <EmptyState
            icon="lock-outline"
            tone="neutral"
            title={t('form.locked.title')}
            message={t('form.locked.message')}
            action={{
              label: t('form.locked.action'),
              onPress: () =>
                navigation.popTo('CollaborationDetail', { collaborationId }),
            }}
          />
        ) : (
          <QueryFallback query={query} />
        )}
      </ScreenBody>
    </Screen>
  );
}
