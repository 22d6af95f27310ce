// Unicode direction isolates, which stop a fragment from being reordered by the text around it.

/** For times and signed numbers, which read left to right in both languages. */
export function isolateLtr(text) {
  return `\u2066${text}\u2069`;
}

/** For text that the user typed, whose direction is that of its first letter. */
export function isolateText(text) {
  return `\u2068${text}\u2069`;
}
