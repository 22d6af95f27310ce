// Captures a story card as a PNG and opens the share sheet with it.
import { useRef, useState } from 'react';
import { IMAGE_SIZE_PX } from '../constants/stories';
import { useServices } from '../context/ServicesContext';
import { useAction } from './useAction';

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
    return fileSharing.writeViewImage(imageRef, IMAGE_SIZE_PX);
  }

  async function captureAndShare(card) {
    const uri = await captureCard(card).finally(() => setRequest(null));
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
