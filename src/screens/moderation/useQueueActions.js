import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDecideReports } from '../../api/moderation';
import { useConfirm } from '../../components/feedback/ConfirmProvider';
import { useToastedRequest } from '../../hooks/useToastedRequest';

/** Returns the route that shows `item` to a moderator, if there is one. A workspace is private. */
function getItemRoute({ targetType, targetId, parentId, hidden, isDeleted }) {
  if (targetType === 'answer') {
    return { name: 'Thread', params: { threadId: parentId } };
  }
  const routes = {
    thread: { name: 'Thread', params: { threadId: targetId } },
    member: { name: 'TrustProfile', params: { memberId: targetId } },
    collaboration: {
      name: 'CollaborationDetail',
      params: { collaborationId: targetId },
    },
  };
  return hidden || isDeleted ? undefined : routes[targetType];
}

export function useQueueActions(item) {
  const { t } = useTranslation('moderation');
  const navigation = useNavigation();
  const confirmAction = useConfirm();
  const awaitWithToast = useToastedRequest();
  const mutation = useDecideReports(item);
  const name = item.author.displayName;
  const count = item.reports.length;
  const route = getItemRoute(item);

  async function makeDecision(decision) {
    const isConfirmed = await confirmAction({
      title: t(`decisions.${decision}.title`, { name, count }),
      message: t(`decisions.${decision}.message`, {
        name,
        context: item.targetType,
      }),
      confirmLabel: t(`decisions.${decision}.action`),
      isDestructive: decision !== 'dismiss',
    });
    if (isConfirmed) {
      awaitWithToast(
        mutation.mutateAsync(decision),
        t(`decisions.${decision}.done`, { name, count }),
      );
    }
  }

  const menuActions = [
    route && {
      icon: 'open-in-app',
      label: t(`queue.open.${route.name}`),
      onPress: () => navigation.navigate(route.name, route.params),
    },
    !item.author.isDeleted && {
      icon: 'account-lock-outline',
      label: t('queue.suspend', { name }),
      isDestructive: true,
      onPress: () => makeDecision('suspend'),
    },
  ];

  return {
    menuActions,
    makeDecision,
    pendingDecision: mutation.isPending ? mutation.variables : undefined,
  };
}
