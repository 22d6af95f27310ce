export const bodyMethods = {};
