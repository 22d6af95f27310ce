// Captures a story card as a PNG and opens the share sheet with it.
import pTimeout from 'p-timeout';
import { useRef, useState } from 'react';
import { PixelRatio, Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import { IMAGE_SIZE_PX } from '../constants/stories';
import { useServices } from '../context/ServicesContext';
import { useAction } from './useAction';

const CAPTURE_TIMEOUT_MS = 20000;

// view-shot takes width and height in points on iOS and in pixels on Android.
function getCaptureOptions() {
  const pixelsPerUnit = Platform.OS === 'ios' ? PixelRatio.get() : 1;
  return {
    format: 'png',
    result: 'tmpfile',
    width: IMAGE_SIZE_PX.width / pixelsPerUnit,
    height: IMAGE_SIZE_PX.height / pixelsPerUnit,
  };
}

/**
 * Returns { shareCard(card), isSharing, hasFailed, imageProps }. While imageProps is not null, the
 * caller mounts a StoryImage with them, which is captured after its first layout.
 */
export function useCardSharing(dialogTitle) {
  const { fileSharing } = useServices().adapters;
  const imageRef = useRef(null);
  const [request, setRequest] = useState(null);

  async function captureCard(card) {
    await new Promise((resolve) => setRequest({ card, onLayout: () => resolve() }));
    return captureRef(imageRef, getCaptureOptions());
  }

  async function captureAndShare(card) {
    const uri = await pTimeout(captureCard(card), {
      milliseconds: CAPTURE_TIMEOUT_MS,
      message: `Capture of card type ${card.type} timed out after ${CAPTURE_TIMEOUT_MS} ms`,
    }).finally(() => setRequest(null));
    await fileSharing.shareFile({ uri, mimeType: 'image/png', dialogTitle });
  }

  // The caller shows a failure with a retry button, so it needs no toast.
  const { run, isPending, error } = useAction(captureAndShare, { onError: undefined });
  return {
    shareCard: run,
    isSharing: isPending,
    hasFailed: error !== null,
    imageProps: request && { ...request, ref: imageRef },
  };
}
