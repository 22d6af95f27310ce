export const fileSharing = {};
