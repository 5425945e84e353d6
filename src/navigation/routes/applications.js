import { ApplicantsScreen } from '../../screens/applications/ApplicantsScreen';
import { PastDecisionsScreen } from '../../screens/applications/PastDecisionsScreen';
import { SuggestedMembersScreen } from '../../screens/applications/SuggestedMembersScreen';
import { ToReviewScreen } from '../../screens/applications/ToReviewScreen';

export const APPLICATIONS_ROUTES = [
  {
    name: 'Applicants',
    component: ApplicantsScreen,
    path: 'collaborations/:collaborationId/applicants',
  },
  {
    name: 'PastDecisions',
    component: PastDecisionsScreen,
    path: 'collaborations/:collaborationId/decisions',
  },
  {
    name: 'SuggestedMembers',
    component: SuggestedMembersScreen,
    path: 'collaborations/:collaborationId/roles/:roleId/suggested-members',
  },
  { name: 'ToReview', component: ToReviewScreen, path: 'to-review' },
];
