// Android reports the 'background' state while a permission prompt, a picker or the share sheet
// covers the app. Tracking those calls distinguishes that state from the user leaving the app.
let openPromptCount = 0;

export function isSystemPromptOpen() {
  return openPromptCount > 0;
}

/** Counts a prompt as open until `promptPromise` settles, and passes on its result. */
export async function trackSystemPrompt(promptPromise) {
  openPromptCount += 1;
  try {
    return await promptPromise;
  } finally {
    openPromptCount -= 1;
  }
}
