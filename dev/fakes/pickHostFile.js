// Opens the file chooser of the preview's host.
import { getDocumentAsync } from 'expo-document-picker';

/** Resolves with { name, text }, or null after a cancellation. */
export async function pickHostFile() {
  const { canceled, assets } = await getDocumentAsync();
  if (canceled) return null;
  const response = await fetch(assets[0].uri);
  return { name: assets[0].name, text: await response.text() };
}
