import { ActivityScreen } from '../../screens/activity/ActivityScreen';

export const ACTIVITY_ROUTES = [
  { name: 'Activity', component: ActivityScreen, path: 'activity' },
];
