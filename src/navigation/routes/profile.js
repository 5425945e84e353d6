import { CompletedScreen } from '../../screens/profile/CompletedScreen';
import { EditProfileScreen } from '../../screens/profile/EditProfileScreen';
import {
  AcceptedAnswersScreen,
  CompletedCollaborationsScreen,
} from '../../screens/profile/EvidenceListScreens';
import { ProfilePreviewScreen } from '../../screens/profile/ProfilePreviewScreen';
import { ProfileScreen } from '../../screens/profile/ProfileScreen';
import { TrustPointsScreen } from '../../screens/profile/TrustPointsScreen';
import { TrustProfileScreen } from '../../screens/profile/TrustProfileScreen';

// On iOS 26, the default full-screen back swipe would compete with scrubbing the graph.
const GRAPH_OPTIONS = { fullScreenGestureEnabled: false };

export const PROFILE_ROUTES = [
  {
    name: 'Profile',
    component: ProfileScreen,
    path: 'profile',
    tabIcons: { active: 'account', inactive: 'account-outline' },
  },
  { name: 'EditProfile', component: EditProfileScreen, path: 'profile/edit' },
  {
    name: 'ProfilePreview',
    component: ProfilePreviewScreen,
    path: 'profile/preview',
    options: GRAPH_OPTIONS,
  },
  {
    name: 'TrustProfile',
    component: TrustProfileScreen,
    path: 'members/:memberId',
    options: GRAPH_OPTIONS,
  },
  {
    name: 'TrustPoints',
    component: TrustPointsScreen,
    path: 'members/:memberId/points',
  },
  {
    name: 'CompletedCollaborations',
    component: CompletedCollaborationsScreen,
    path: 'members/:memberId/collaborations',
  },
  {
    name: 'AcceptedAnswers',
    component: AcceptedAnswersScreen,
    path: 'members/:memberId/answers',
  },
  {
    name: 'Completed',
    component: CompletedScreen,
    path: 'collaborations/:collaborationId/completed',
    options: { animation: 'slide_from_bottom' },
  },
];
