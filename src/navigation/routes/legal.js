import { LegalScreen } from '../../screens/legal/LegalScreen';

export const LEGAL_ROUTES = [
  { name: 'Legal', component: LegalScreen, path: 'legal/:page' },
];
