export const WALK_ROUTES = [];
