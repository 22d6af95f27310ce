// Shows the file that the share sheet received last, and selects the document picker's next file.
import { useState } from 'react';
import { Image, StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { AppText } from '../../src/components/common';
import { pickHostFile } from '../fakes/pickHostFile';
import { PanelButton, PanelSection, PanelText } from './PanelParts';

const EXCERPT_LENGTH = 240;

function SharedFile({ file: { uri, mimeType } }) {
  if (mimeType.startsWith('image/')) {
    return (
      <Image aria-label="Shared image" source={{ uri }} resizeMode="contain" style={styles.image} />
    );
  }
  const text = decodeURIComponent(uri.slice(uri.indexOf(',') + 1));
  return (
    <>
      <PanelText>{`${text.slice(0, EXCERPT_LENGTH)}…`}</PanelText>
      <AppText
        variant="label"
        color="accent"
        isFixedSize
        href={uri}
        hrefAttrs={{ download: 'mamsha-backup.json' }}
      >
        Download
      </AppText>
    </>
  );
}

export default function SharedFilesSection({ preview: { adapters, fakeStore } }) {
  const sharedFiles = useStore(fakeStore, (state) => state.sharedFiles);
  const [pickedFileName, setPickedFileName] = useState('the last shared backup');

  async function selectPickedFile() {
    const file = await pickHostFile();
    if (!file) return;
    adapters.fileSharing.setPickedFile(file);
    setPickedFileName(file.name);
  }

  return (
    <>
      <PanelSection title={`Shared files: ${sharedFiles.length}`}>
        {sharedFiles.length > 0 && <SharedFile file={sharedFiles.at(-1)} />}
      </PanelSection>
      <PanelSection title={`Document picker returns ${pickedFileName}`}>
        <PanelButton label="select a file" onPress={selectPickedFile} />
      </PanelSection>
    </>
  );
}

const styles = StyleSheet.create({
  image: { width: '100%', height: 360 },
});
