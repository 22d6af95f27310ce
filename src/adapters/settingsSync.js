export const settingsSync = {};
