// A tap this soon after another is the second half of a double tap, not a new decision.
export const DOUBLE_TAP_MS = 300;
