export default function ExerciseAnimation() {
  return null;
}
