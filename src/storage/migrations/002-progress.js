export const PROGRESS_MIGRATION = ``;
