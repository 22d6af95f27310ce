export default function WorkoutsScreen() {
  return null;
}
