import { CollaborationDetailScreen } from '../../screens/collaborations/detail/CollaborationDetailScreen';
import { CollaborationFormScreen } from '../../screens/collaborations/form/CollaborationFormScreen';
import { MyCollaborationsScreen } from '../../screens/collaborations/mine/MyCollaborationsScreen';

export const COLLABORATIONS_ROUTES = [
  {
    name: 'MyCollaborations',
    component: MyCollaborationsScreen,
    path: 'collaborations',
    tabIcons: {
      active: 'account-group',
      inactive: 'account-group-outline',
    },
  },
  {
    name: 'CollaborationDetail',
    component: CollaborationDetailScreen,
    path: 'collaborations/:collaborationId',
  },
  {
    name: 'CollaborationForm',
    component: CollaborationFormScreen,
    path: 'collaboration-form/:collaborationId?',
  },
];
