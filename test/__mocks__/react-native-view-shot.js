// Jest draws no pixels, so a capture resolves with the URI that the native module would write.
export const captureRef = jest.fn(async () => 'file:///cache/capture.png');
