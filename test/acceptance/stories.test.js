import { PixelRatio, Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import { pressTestId, renderApp } from '../renderApp';
import { createSamplesByDate } from '../stepSamples';
import { layOutStoryImage, openYearStory } from '../storyActions';

// At a pixel ratio of 3, both are 1080 by 1920 pixels.
const EXPECTED_CAPTURE_SIZES = {
  ios: { width: 360, height: 640 },
  android: { width: 1080, height: 1920 },
};

describe('acceptance check 12: sharing the Year Story', () => {
  test('opens the share sheet with a 1080 by 1920 PNG', async () => {
    jest.spyOn(PixelRatio, 'get').mockReturnValue(3);
    const { controls } = await renderApp({
      stepSamples: createSamplesByDate({ '2027-01-05': 6000 }),
    });
    await openYearStory();

    await pressTestId('story-share');
    await layOutStoryImage();

    expect(captureRef.mock.lastCall[1]).toEqual({
      format: 'png',
      result: 'tmpfile',
      ...EXPECTED_CAPTURE_SIZES[Platform.OS],
    });
    expect(controls.getState().sharedFiles).toEqual([
      { uri: 'file:///cache/capture.png', mimeType: 'image/png' },
    ]);
  });
});
