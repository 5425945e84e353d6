import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useTeam } from '../../api/workspace';
import { OverflowMenu } from '../../components/controls/OverflowMenu';
import { Banner } from '../../components/feedback/Notice';
import { ScreenHeader } from '../../components/layout/Headers';
import { joinFacts } from '../../utils/facts';
import { useLifecycleActions } from '../collaborations/useLifecycleActions';
import { useLeaveWorkspace } from './members/useLeaveWorkspace';
import { useWorkspace } from './WorkspaceContext';

export function WorkspaceHeader({ title }) {
  const { t } = useTranslation('workspace');
  const navigation = useNavigation();
  const { collaborationId, status, isOwner, isReadOnly } = useWorkspace();
  const team = useTeam(collaborationId).data;
  const lifecycle = useLifecycleActions({ id: collaborationId });
  const { leaveWorkspace } = useLeaveWorkspace();
  const getLabel = action => t(`collaborations:lifecycle.${action}.label`);
  const isStartable = isOwner && status === 'open' && team?.length > 1;

  const actions = [
    {
      label: t('menu.details'),
      icon: 'text-box-outline',
      onPress: () =>
        navigation.navigate('CollaborationDetail', { collaborationId }),
    },
    isStartable && {
      label: getLabel('start'),
      icon: 'play-circle-outline',
      onPress: lifecycle.start,
    },
    isOwner &&
      status === 'in_progress' && {
        label: getLabel('complete'),
        icon: 'flag-checkered',
        onPress: lifecycle.complete,
      },
    !isReadOnly && {
      label: getLabel(isOwner ? 'cancel' : 'leave'),
      icon: isOwner ? 'close-circle-outline' : 'exit-to-app',
      isDestructive: true,
      onPress: isOwner ? lifecycle.cancel : leaveWorkspace,
    },
  ];

  return (
    <>
      <ScreenHeader
        title={title}
        subtitle={joinFacts(
          t(`statuses.${status}`),
          team && t('memberCount', { count: team.length }),
        )}
      >
        <OverflowMenu label={t('menu.label')} actions={actions} />
      </ScreenHeader>
      {isStartable && (
        <Banner
          tone="primary"
          icon="play-circle-outline"
          message={t('start.message')}
          action={{
            label: t('start.action'),
            isBusy: lifecycle.pendingAction === 'start',
            onPress: lifecycle.start,
          }}
        />
      )}
    </>
  );
}
