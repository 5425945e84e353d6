import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useCurrentMember } from '../../api/currentMember';
import { useIsDisconnected } from '../../api/RealtimeProvider';
import { useWorkspaceSync } from '../../api/useWorkspaceSync';
import { useWorkspaceOverview } from '../../api/workspace';
import { Banner } from '../../components/feedback/Notice';
import { QueryFallback } from '../../components/feedback/QueryState';
import { ScreenHeader } from '../../components/layout/Headers';
import { Screen, ScreenBody } from '../../components/layout/Screen';
import { useQueuedItems } from '../../hooks/useQueuedItems';
import { useCompletionPrompt } from '../profile/useCompletionPrompt';
import { FailedItems } from './FailedItems';
import { WorkspaceContext } from './WorkspaceContext';
import { WorkspaceHeader } from './WorkspaceHeader';
import { WorkspaceTabs } from './WorkspaceTabs';

/** A removed member can still copy what they wrote offline. */
function WorkspaceFallback({ query, collaborationId }) {
  const { t } = useTranslation('workspace');
  const failedItems = useQueuedItems(item => item.error, collaborationId);
  return (
    <>
      <ScreenHeader title={t('title')} />
      <ScreenBody>
        <FailedItems items={failedItems} />
        <QueryFallback query={query} />
      </ScreenBody>
    </>
  );
}

function WorkspaceContent({ overview }) {
  const { t } = useTranslation('workspace');
  const isDisconnected = useIsDisconnected();
  const memberId = useCurrentMember().id;
  const { id, status, ownerId, targetEndDate, isReadOnly } = overview;
  // The read marker is left out, because it changes with every message.
  const workspace = useMemo(
    () => ({
      collaborationId: id,
      status,
      targetEndDate,
      isReadOnly,
      isOwner: ownerId === memberId,
      memberId,
    }),
    [id, status, targetEndDate, isReadOnly, ownerId, memberId],
  );

  useCompletionPrompt(overview);

  return (
    <WorkspaceContext value={workspace}>
      <WorkspaceHeader title={overview.title} />
      {isDisconnected && (
        <Banner
          icon="cloud-off-outline"
          message={t(isReadOnly ? 'states.offlineCopy' : 'offline')}
        />
      )}
      <WorkspaceTabs />
    </WorkspaceContext>
  );
}

export function WorkspaceScreen({ route }) {
  const { collaborationId } = route.params;
  const query = useWorkspaceOverview(collaborationId);
  const isAvailable = ![403, 404, 422].includes(query.error?.status);

  useWorkspaceSync(collaborationId, { enabled: isAvailable });

  return (
    <Screen>
      {query.data && isAvailable ? (
        <WorkspaceContent key={collaborationId} overview={query.data} />
      ) : (
        <WorkspaceFallback query={query} collaborationId={collaborationId} />
      )}
    </Screen>
  );
}
