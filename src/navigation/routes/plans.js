import { PlansScreen } from '../../screens/plans/PlansScreen';

export const PLANS_ROUTES = [
  {
    name: 'Plans',
    component: PlansScreen,
    path: 'plans',
    // A native modal would cover the toasts and the legal pages that this screen opens.
    options: { animation: 'slide_from_bottom' },
  },
];
