import { ACTIVITY_ROUTES } from './activity';
import { APPLICATIONS_ROUTES } from './applications';
import { COLLABORATIONS_ROUTES } from './collaborations';
import { COMMUNITY_ROUTES } from './community';
import { DISCOVER_ROUTES } from './discover';
import { LEGAL_ROUTES } from './legal';
import { MODERATION_ROUTES } from './moderation';
import { PLANS_ROUTES } from './plans';
import { PROFILE_ROUTES } from './profile';
import { SETTINGS_ROUTES } from './settings';
import { WORKSPACE_ROUTES } from './workspace';

/**
 * Every signed-in screen, as `{name, component, path, options, tabIcons}`.
 * `path` is the deep link. A route with `tabIcons` (`{active, inactive}`) is a
 * tab, and the tabs appear in this order. `options` must not set a modal
 * `presentation`: on iOS it would cover every sheet, dialog and toast.
 */
const ROUTES = [
  ...DISCOVER_ROUTES,
  ...COLLABORATIONS_ROUTES,
  ...COMMUNITY_ROUTES,
  ...PROFILE_ROUTES,
  ...APPLICATIONS_ROUTES,
  ...WORKSPACE_ROUTES,
  ...ACTIVITY_ROUTES,
  ...MODERATION_ROUTES,
  ...PLANS_ROUTES,
  ...SETTINGS_ROUTES,
  ...LEGAL_ROUTES,
];

export const TAB_ROUTES = ROUTES.filter(route => route.tabIcons);
export const STACK_ROUTES = ROUTES.filter(route => !route.tabIcons);
