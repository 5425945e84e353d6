import { ChangePasswordScreen } from '../../screens/settings/ChangePasswordScreen';
import { DeleteAccountScreen } from '../../screens/settings/DeleteAccountScreen';
import { PrivacyScreen } from '../../screens/settings/PrivacyScreen';
import { SettingsScreen } from '../../screens/settings/SettingsScreen';

export const SETTINGS_ROUTES = [
  { name: 'Settings', component: SettingsScreen, path: 'settings' },
  { name: 'Privacy', component: PrivacyScreen, path: 'settings/privacy' },
  {
    name: 'ChangePassword',
    component: ChangePasswordScreen,
    path: 'settings/password',
  },
  {
    name: 'DeleteAccount',
    component: DeleteAccountScreen,
    path: 'settings/delete-account',
  },
];
