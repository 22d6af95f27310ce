// The names that plugins/features/settings.js declares.
export const ICON_NAMES = { green: 'Green', blue: 'Blue', orange: 'Orange', purple: 'Purple' };
