export default function WalkSection() {
  return null;
}
