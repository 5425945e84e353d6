import { DiscoverScreen } from '../../screens/discover/DiscoverScreen';
import { RecommendationsScreen } from '../../screens/discover/RecommendationsScreen';

export const DISCOVER_ROUTES = [
  {
    name: 'Discover',
    component: DiscoverScreen,
    path: 'discover',
    tabIcons: { active: 'compass', inactive: 'compass-outline' },
  },
  {
    name: 'Recommendations',
    component: RecommendationsScreen,
    path: 'recommendations',
  },
];
