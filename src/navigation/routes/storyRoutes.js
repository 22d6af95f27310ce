export const STORY_ROUTES = [];
