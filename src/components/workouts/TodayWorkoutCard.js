export default function TodayWorkoutCard() {
  return null;
}
