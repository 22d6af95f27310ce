export default function WidgetsSection() {
  return null;
}
