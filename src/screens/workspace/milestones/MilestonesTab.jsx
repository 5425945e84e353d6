import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, View } from 'react-native';
import { useMilestones, useSaveMilestone } from '../../../api/milestones';
import { Button } from '../../../components/controls/Button';
import { ProgressBar } from '../../../components/display/ProgressBar';
import { Text } from '../../../components/display/Text';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { Card } from '../../../components/layout/Card';
import { usePullToRefresh } from '../../../hooks/usePullToRefresh';
import { useToastedRequest } from '../../../hooks/useToastedRequest';
import { countDaysUntil } from '../dueDates';
import { TabLayout } from '../TabLayout';
import { useWorkspace } from '../WorkspaceContext';
import { MilestoneSheet } from './MilestoneSheet';
import { MilestoneTimeline } from './MilestoneTimeline';

function MilestoneProgress({ milestones }) {
  const { t } = useTranslation('workspace');
  const { targetEndDate, isReadOnly } = useWorkspace();
  const doneCount = milestones.filter(milestone => milestone.done).length;
  const dayCount = countDaysUntil(targetEndDate);
  return (
    <Card className="mb-3 gap-2.5">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text variant="bodyStrong">
          {t('milestones.progress', {
            done: doneCount,
            total: milestones.length,
          })}
        </Text>
        {!isReadOnly && (
          <Text variant="caption" color="muted">
            {t(dayCount < 0 ? 'milestones.daysOver' : 'milestones.daysLeft', {
              count: Math.abs(dayCount),
            })}
          </Text>
        )}
      </View>
      <ProgressBar value={doneCount} max={milestones.length} color="success" />
    </Card>
  );
}

function EmptyMilestones() {
  const { t } = useTranslation('workspace');
  const { isOwner, isReadOnly } = useWorkspace();
  return (
    <EmptyState
      icon="flag-outline"
      title={t(isReadOnly ? 'milestones.none' : 'milestones.emptyTitle')}
      message={
        !isReadOnly &&
        t(isOwner ? 'milestones.emptyOwner' : 'milestones.emptyMember')
      }
    />
  );
}

export function MilestonesTab() {
  const { t } = useTranslation('workspace');
  const { collaborationId, isOwner } = useWorkspace();
  const query = useMilestones(collaborationId);
  const saveMilestone = useSaveMilestone(collaborationId);
  const refreshProps = usePullToRefresh(query.refetch);
  const awaitWithToast = useToastedRequest();
  const [editedMilestone, setEditedMilestone] = useState(null);

  function applyPendingChange(milestone) {
    const { isPending, variables } = saveMilestone;
    return isPending && variables.id === milestone.id
      ? { ...milestone, ...variables }
      : milestone;
  }

  function toggleDone({ id, done }) {
    awaitWithToast(
      saveMilestone.mutateAsync({ id, done: !done }),
      t(done ? 'milestones.reopened' : 'milestones.reached'),
    );
  }

  return (
    <>
      <TabLayout
        query={query}
        footer={
          isOwner && (
            <Button
              variant="secondary"
              icon="plus"
              label={t('milestones.add')}
              onPress={() => setEditedMilestone({})}
            />
          )
        }
      >
        {milestones => (
          <MilestoneTimeline
            milestones={milestones.map(applyPendingChange)}
            onEdit={setEditedMilestone}
            onToggle={toggleDone}
            listProps={{
              ListHeaderComponent:
                milestones.length > 0 ? (
                  <MilestoneProgress milestones={milestones} />
                ) : null,
              ListEmptyComponent: EmptyMilestones,
              refreshControl: <RefreshControl {...refreshProps} />,
            }}
          />
        )}
      </TabLayout>
      {editedMilestone && (
        <MilestoneSheet
          milestone={editedMilestone}
          onClose={() => setEditedMilestone(null)}
        />
      )}
    </>
  );
}
