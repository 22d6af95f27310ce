export default function TodayWalkEntry() {
  return null;
}
