import { useNavigation } from '@react-navigation/native';
import { useLifecycleActions } from '../../collaborations/useLifecycleActions';
import { useWorkspace } from '../WorkspaceContext';

export function useLeaveWorkspace() {
  const navigation = useNavigation();
  const { collaborationId } = useWorkspace();
  const { leave, pendingAction } = useLifecycleActions({ id: collaborationId });

  async function leaveWorkspace() {
    if (await leave()) {
      navigation.popTo('Tabs', { screen: 'MyCollaborations' });
    }
  }

  return { leaveWorkspace, isLeaving: pendingAction === 'leave' };
}
