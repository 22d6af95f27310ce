// The skeleton of a list of cards, below an optional hero card.
import { SkeletonBlock } from '../common';

const ROW_COUNT = 3;

export default function CardListSkeleton({ heroHeight }) {
  return (
    <>
      {heroHeight && <SkeletonBlock height={heroHeight} radius="card" />}
      {Array.from({ length: ROW_COUNT }, (_, index) => (
        <SkeletonBlock key={index} height={90} radius="card" />
      ))}
    </>
  );
}
