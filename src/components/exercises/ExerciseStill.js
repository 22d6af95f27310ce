export default function ExerciseStill() {
  return null;
}
