export default function TodayRamadanCard() {
  return null;
}
