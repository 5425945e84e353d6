import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCurrentMember } from '../../api/currentMember';
import { getPostType, useDeletePost } from '../../api/threads';
import { OverflowMenu } from '../../components/controls/OverflowMenu';
import { useConfirm } from '../../components/feedback/ConfirmProvider';
import { useToastedRequest } from '../../hooks/useToastedRequest';
import { ReportSheet } from '../moderation/ReportSheet';
import { useBlockMember } from '../moderation/useBlockMember';

function useOwnPostActions(post, onEdit, onRemoved) {
  const { t } = useTranslation('community');
  const confirmAction = useConfirm();
  const awaitWithToast = useToastedRequest();
  const deletePost = useDeletePost(post);
  const postType = getPostType(post);

  async function confirmDeletion() {
    const isConfirmed = await confirmAction({
      title: t(`${postType}.deleteTitle`),
      message: t('deleteMessage'),
      confirmLabel: t('actions.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      awaitWithToast(
        deletePost.mutateAsync().then(onRemoved),
        t(`${postType}.deleted`),
      );
    }
  }

  return [
    !post.removed && {
      icon: 'pencil-outline',
      label: t(`${postType}.edit`),
      onPress: onEdit,
    },
    {
      icon: post.hasOtherAnswers ? 'lock-outline' : 'trash-can-outline',
      label: t(`${postType}.delete`),
      description: post.hasOtherAnswers && t('thread.cannotDelete'),
      disabled: post.hasOtherAnswers,
      isDestructive: !post.hasOtherAnswers,
      onPress: confirmDeletion,
    },
  ];
}

function useOtherPostActions(post, onReport, onRemoved) {
  const { t } = useTranslation('community');
  const blockMember = useBlockMember();
  return [
    {
      icon: 'flag-outline',
      label: t(`moderation:report.titles.${getPostType(post)}`),
      onPress: onReport,
    },
    !post.author.isDeleted && {
      icon: 'account-cancel-outline',
      label: t('blockAuthor', { name: post.author.displayName }),
      isDestructive: true,
      onPress: async () => (await blockMember(post.author)) && onRemoved?.(),
    },
  ];
}

/** `onRemoved` is called when a deletion or a block has taken `post` out of view. */
export function PostMenu({
  post,
  label,
  extraActions = [],
  onEdit,
  onRemoved,
}) {
  const [isReporting, setIsReporting] = useState(false);
  const isOwn = useCurrentMember().id === post.author.id;
  const ownActions = useOwnPostActions(post, onEdit, onRemoved);
  const otherActions = useOtherPostActions(
    post,
    () => setIsReporting(true),
    onRemoved,
  );

  return (
    <>
      <OverflowMenu
        label={label}
        actions={[...extraActions, ...(isOwn ? ownActions : otherActions)]}
      />
      {isReporting && (
        <ReportSheet
          targetType={getPostType(post)}
          targetId={post.id}
          onClose={() => setIsReporting(false)}
        />
      )}
    </>
  );
}
