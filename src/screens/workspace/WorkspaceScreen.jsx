import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useCurrentMember } from '../../api/currentMember';
import { useWorkspaceSync } from '../../api/useWorkspaceSync';
import { useWorkspaceOverview } from '../../api/workspace';
import { QueryFallback } from '../../components/feedback/QueryState';
import { ScreenHeader } from '../../components/layout/Headers';
import { Screen, ScreenBody } from '../../components/layout/Screen';
import { useQueuedItems } from '../../hooks/useQueuedItems';
import { useCompletionPrompt } from '../profile/useCompletionPrompt';
import { SyncBanner } from './unsent/SyncBanner';
import { getDraftName, UnsentDraft } from './unsent/UnsentDraft';
import { UnsentItems } from './unsent/UnsentItems';
import { WorkspaceContext } from './WorkspaceContext';
import { WorkspaceHeader } from './WorkspaceHeader';
import { WorkspaceTabs } from './WorkspaceTabs';

/** A removed member can still copy what they wrote and did not get to send. */
function WorkspaceFallback({ query, collaborationId, isAvailable }) {
  const { t } = useTranslation('workspace');
  const failedItems = useQueuedItems(item => item.error, collaborationId);
  return (
    <>
      <ScreenHeader title={t('title')} />
      <ScreenBody>
        <UnsentItems items={failedItems} />
        {!isAvailable &&
          ['message', 'task'].map(kind => (
            <UnsentDraft
              key={kind}
              draftName={getDraftName(kind, collaborationId)}
            />
          ))}
        <QueryFallback query={query} />
      </ScreenBody>
    </>
  );
}

function WorkspaceContent({ overview }) {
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
      <SyncBanner />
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
        <WorkspaceFallback
          query={query}
          collaborationId={collaborationId}
          isAvailable={isAvailable}
        />
      )}
    </Screen>
  );
}
