export default function FakeMapView() {
  return null;
}
