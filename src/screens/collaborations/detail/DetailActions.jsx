import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSetSaved } from '../../../api/savedCollaborations';
import { IconButton } from '../../../components/controls/IconButton';
import { OverflowMenu } from '../../../components/controls/OverflowMenu';
import { useToast } from '../../../components/feedback/ToastProvider';
import { useCloseScreen } from '../../../hooks/useCloseScreen';
import { useShareCollaboration } from '../../discover/useShareCollaboration';
import { ReportSheet } from '../../moderation/ReportSheet';
import { useBlockMember } from '../../moderation/useBlockMember';
import {
  canEdit,
  canManage,
  isActive,
  isOwner,
  isVisitor,
} from '../permissions';
import { useLifecycleActions } from '../useLifecycleActions';

function SaveButton({ collaboration: { id, isSaved } }) {
  const { t } = useTranslation('collaborations');
  const showToast = useToast();
  const setSaved = useSetSaved(id);
  return (
    <IconButton
      icon={isSaved ? 'bookmark' : 'bookmark-outline'}
      color={isSaved ? 'primary' : 'text'}
      label={t(isSaved ? 'detail.unsave' : 'actions.save')}
      onPress={() =>
        setSaved.mutate(!isSaved, {
          onSuccess: () =>
            showToast(t(isSaved ? 'detail.unsaved' : 'detail.saved')),
          onError: error => showToast(error.message),
        })
      }
    />
  );
}

function useMenuActions(collaboration, onReport) {
  const { t } = useTranslation('collaborations');
  const closeScreen = useCloseScreen();
  const lifecycle = useLifecycleActions(collaboration);
  const blockMember = useBlockMember();
  const { owner, status, viewerRelation } = collaboration;
  const canLeave = viewerRelation === 'member' && isActive(collaboration);
  const canBlock = isVisitor(collaboration) && !owner.isDeleted;

  return [
    canManage(collaboration) && {
      label: t('lifecycle.cancel.label'),
      icon: 'cancel',
      isDestructive: true,
      onPress: lifecycle.cancel,
    },
    status === 'draft' && {
      label: t('lifecycle.deleteDraft.label'),
      icon: 'delete-outline',
      isDestructive: true,
      onPress: async () => (await lifecycle.deleteDraft()) && closeScreen(),
    },
    !isOwner(collaboration) && {
      label: t('actions.report'),
      icon: 'flag-outline',
      onPress: onReport,
    },
    canBlock && {
      label: t('detail.block', { name: owner.displayName }),
      icon: 'account-cancel-outline',
      isDestructive: true,
      onPress: async () => (await blockMember(owner)) && closeScreen(),
    },
    canLeave && {
      label: t('lifecycle.leave.label'),
      icon: 'exit-to-app',
      isDestructive: true,
      onPress: lifecycle.leave,
    },
  ];
}

/** The trailing actions of Detail's header. */
export function DetailActions({ collaboration }) {
  const { t } = useTranslation('collaborations');
  const navigation = useNavigation();
  const shareCollaboration = useShareCollaboration();
  const [isReporting, setIsReporting] = useState(false);
  const menuActions = useMenuActions(collaboration, () => setIsReporting(true));
  const { id, status, hidden, isSaved } = collaboration;
  const canSave = isVisitor(collaboration) && isActive(collaboration);

  return (
    <>
      {canEdit(collaboration) && (
        <IconButton
          icon="pencil-outline"
          label={t('actions.edit')}
          onPress={() =>
            navigation.navigate('CollaborationForm', { collaborationId: id })
          }
        />
      )}
      {(canSave || isSaved) && <SaveButton collaboration={collaboration} />}
      {status !== 'draft' && !hidden && (
        <IconButton
          icon="share-variant-outline"
          label={t('actions.share')}
          onPress={() => shareCollaboration(collaboration)}
        />
      )}
      <OverflowMenu actions={menuActions} />
      {isReporting && (
        <ReportSheet
          targetType="collaboration"
          targetId={id}
          onClose={() => setIsReporting(false)}
        />
      )}
    </>
  );
}
