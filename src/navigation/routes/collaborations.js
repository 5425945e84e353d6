export const COLLABORATIONS_ROUTES = [];
