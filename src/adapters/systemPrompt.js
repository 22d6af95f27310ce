// Android reports the 'background' state while a permission prompt, a picker, the share sheet or a
// settings page covers the app. Tracking those calls distinguishes that state from leaving the app.

// A settings page or a share target covers the app shortly after its call has settled.
const TRANSITION_DURATION_MS = 3000;

let openPromptCount = 0;
let settleTimeMs = -Infinity;

export function isSystemPromptOpen() {
  return openPromptCount > 0 || Math.abs(Date.now() - settleTimeMs) < TRANSITION_DURATION_MS;
}

/** Counts a prompt as open until shortly after `promptPromise` settles, and passes on its result. */
export async function trackSystemPrompt(promptPromise) {
  openPromptCount += 1;
  try {
    return await promptPromise;
  } finally {
    openPromptCount -= 1;
    settleTimeMs = Date.now();
  }
}
