// The share sheet and the document picker. Every method rejects on a native error.
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { PixelRatio, Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import { trackSystemPrompt } from './systemPrompt';

const EXPORT_DIRECTORY_NAME = 'exports';
// expo-document-picker copies each picked file into this cache directory.
const PICKER_DIRECTORY_NAME = 'DocumentPicker';
// Messengers and cloud drives report a JSON file under any of these types.
const TEXT_MIME_TYPES = ['application/json', 'text/plain', 'application/octet-stream'];

export const fileSharing = {
  /**
   * Opens the share sheet and resolves when it closes, also after a cancellation. `uri` is a
   * file:// URI, or on iOS also a path. Android rejects while another share is open.
   */
  shareFile: ({ uri, mimeType, dialogTitle }) =>
    trackSystemPrompt(shareAsync(uri, { mimeType, dialogTitle })),

  /** Writes `text` as UTF-8 to a temporary file and resolves with its URI. */
  async writeTextFile({ fileName, text }) {
    const file = new File(Paths.cache, EXPORT_DIRECTORY_NAME, fileName);
    file.create({ intermediates: true, overwrite: true });
    file.write(text);
    return file.uri;
  },

  /** Captures a view to a temporary PNG of `sizePx`, { width, height }, and resolves with its URI. */
  writeViewImage(viewRef, sizePx) {
    // view-shot takes width and height in points on iOS and in pixels on Android.
    const pixelsPerUnit = Platform.OS === 'ios' ? PixelRatio.get() : 1;
    return captureRef(viewRef, {
      format: 'png',
      result: 'tmpfile',
      width: sizePx.width / pixelsPerUnit,
      height: sizePx.height / pixelsPerUnit,
    });
  },

  /** Resolves with { sizeBytes, readText() }, or null after a cancellation. */
  async pickTextFile() {
    const { canceled, assets } = await trackSystemPrompt(
      getDocumentAsync({ type: TEXT_MIME_TYPES }),
    );
    if (canceled) return null;
    const file = new File(assets[0].uri);
    return { sizeBytes: file.size, readText: () => file.text() };
  },

  /** Deletes the files that writeTextFile and pickTextFile created. */
  async deleteTemporaryFiles() {
    for (const directoryName of [EXPORT_DIRECTORY_NAME, PICKER_DIRECTORY_NAME]) {
      const directory = new Directory(Paths.cache, directoryName);
      if (directory.exists) directory.delete();
    }
  },
};
