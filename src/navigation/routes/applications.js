export const APPLICATIONS_ROUTES = [];
