export default function SharedFilesSection() {
  return null;
}
