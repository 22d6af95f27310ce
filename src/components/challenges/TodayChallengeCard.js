export default function TodayChallengeCard() {
  return null;
}
