// Records shared files. The picker returns the file given to setPickedFile or in
// scenario.pickedFile, else the text file that was shared last.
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

    async pickTextFile() {
      if (!pickedFile) return null;
      const { text, sizeBytes = new TextEncoder().encode(text).length } = pickedFile;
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
