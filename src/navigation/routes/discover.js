import { DiscoverScreen } from '../../screens/discover/DiscoverScreen';

export const DISCOVER_ROUTES = [
  {
    name: 'Discover',
    component: DiscoverScreen,
    path: 'discover',
    tabIcons: { active: 'compass', inactive: 'compass-outline' },
  },
];
