// Moves the preview's clock forward without delivering the timer ticks in between.

export async function advancePreviewClock(preview, durationSec) {
  const { clockOffsetMs } = await preview.callControl('getState');
  const time = new Date(Date.now() + clockOffsetMs + durationSec * 1000);
  await preview.callControl('setTime', time.toISOString());
}
