import { captureRef } from 'react-native-view-shot';
import { pressTestId, renderApp } from '../renderApp';
import { createSamplesByDate } from '../stepSamples';
import { layOutStoryImage, openYearStory } from '../storyActions';

describe('acceptance check 12: sharing the Year Story', () => {
  test('opens the share sheet with a 1080 by 1920 PNG', async () => {
    const { controls } = await renderApp({
      stepSamples: createSamplesByDate({ '2027-01-05': 6000 }),
    });
    await openYearStory();

    await pressTestId('story-share');
    await layOutStoryImage();

    expect(captureRef.mock.lastCall[1]).toMatchObject({ width: 1080, height: 1920 });
    expect(controls.getState().sharedFiles).toEqual([
      { uri: 'file:///cache/capture.png', mimeType: 'image/png' },
    ]);
  });
});
