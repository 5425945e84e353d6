export const WORKSPACE_ROUTES = [];
