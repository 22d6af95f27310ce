export default function WeekReviewOffer() {
  return null;
}
