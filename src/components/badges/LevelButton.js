export default function LevelButton() {
  return null;
}
