export const PLANS_ROUTES = [];
