import { CommunityScreen } from '../../screens/community/CommunityScreen';
import { EditThreadScreen } from '../../screens/community/EditThreadScreen';
import { NewThreadScreen } from '../../screens/community/NewThreadScreen';
import { ThreadScreen } from '../../screens/community/ThreadScreen';

export const COMMUNITY_ROUTES = [
  {
    name: 'Community',
    component: CommunityScreen,
    path: 'community',
    tabIcons: { active: 'forum', inactive: 'forum-outline' },
  },
  { name: 'Thread', component: ThreadScreen, path: 'threads/:threadId' },
  { name: 'NewThread', component: NewThreadScreen, path: 'threads/new' },
  {
    name: 'EditThread',
    component: EditThreadScreen,
    path: 'threads/:threadId/edit',
  },
];
