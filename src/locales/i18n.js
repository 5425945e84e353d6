import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import activity from './en/activity.json';
import applications from './en/applications.json';
import auth from './en/auth.json';
import collaborations from './en/collaborations.json';
import common from './en/common.json';
import community from './en/community.json';
import discover from './en/discover.json';
import legal from './en/legal.json';
import moderation from './en/moderation.json';
import onboarding from './en/onboarding.json';
import plans from './en/plans.json';
import profile from './en/profile.json';
import settings from './en/settings.json';
import workspace from './en/workspace.json';

i18next.use(initReactI18next).init({
  lng: 'en',
  resources: {
    en: {
      activity,
      applications,
      auth,
      collaborations,
      common,
      community,
      discover,
      legal,
      moderation,
      onboarding,
      plans,
      profile,
      settings,
      workspace,
    },
  },
  defaultNS: 'common',
  fallbackNS: 'common',
  // React renders strings as text, and members' text must not be read as a nested key.
  interpolation: { escapeValue: false, skipOnVariables: true },
});
