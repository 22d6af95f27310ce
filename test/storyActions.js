// Drives the story viewer.
import { fireEvent, screen } from '@testing-library/react-native';
import { dismissCelebrations, performAction, pressTestId } from './renderApp';

export async function openYearStory() {
  await dismissCelebrations();
  await pressTestId('open-history');
  await pressTestId('open-year-story');
}

/** Returns the hidden view that is being captured. */
export function getStoryImage() {
  return screen.getByTestId('story-image', { includeHiddenElements: true });
}

/** Jest has no layout pass, so this sends the layout event that starts the capture. */
export function layOutStoryImage() {
  return performAction(() => fireEvent(getStoryImage(), 'layout'));
}
