// Records shared files. The picker returns the file given to setPickedFile or in
// scenario.pickedFile, else the text file that was shared last. With neither, the interactive
// preview opens the host's file chooser.
import { appendRecord } from './fakeState';

const JSON_URI_PREFIX = 'data:application/json;charset=utf-8,';

export function createFakeFileSharing({ scenario, fakeStore }) {
  let pickedFile = scenario.pickedFile ?? null;

  return {
    async shareFile({ uri, mimeType }) {
      appendRecord(fakeStore, 'sharedFiles', { uri, mimeType });
      if (uri.startsWith(JSON_URI_PREFIX)) {
        pickedFile = { text: decodeURIComponent(uri.slice(JSON_URI_PREFIX.length)) };
      }
    },

    writeTextFile: async ({ text }) => JSON_URI_PREFIX + encodeURIComponent(text),

    // The logic tests cannot load view-shot, so it is required on use.
    writeViewImage: (viewRef, sizePx) =>
      require('react-native-view-shot').captureRef(viewRef, { result: 'data-uri', ...sizePx }),

    async pickTextFile() {
      // The logic tests cannot load Expo modules, so pickHostFile is required on use.
      const file =
        pickedFile ?? (scenario.isInteractive && (await require('./pickHostFile').pickHostFile()));
      if (!file) return null;
      const { text, sizeBytes = new TextEncoder().encode(text).length } = file;
      return { sizeBytes, readText: async () => text };
    },

    // A data URI leaves no file behind.
    deleteTemporaryFiles: async () => {},

    /** `file` is { text, sizeBytes? }, or null to simulate a cancellation. */
    setPickedFile(file) {
      pickedFile = file;
    },
  };
}
