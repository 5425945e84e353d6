import { BlockedMembersScreen } from '../../screens/moderation/BlockedMembersScreen';
import { ModerationQueueScreen } from '../../screens/moderation/ModerationQueueScreen';

export const MODERATION_ROUTES = [
  {
    name: 'BlockedMembers',
    component: BlockedMembersScreen,
    path: 'settings/blocked',
  },
  {
    name: 'ModerationQueue',
    component: ModerationQueueScreen,
    path: 'moderation',
  },
];
