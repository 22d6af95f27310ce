// The Single Sessions section: the bundled workouts by category.
import { useMemo, useState } from 'react';
import { useLocale } from '../../context/LocaleContext';
import { listSingleSessions, SESSION_CATEGORIES } from '../../domain/workouts/singleSessions';
import { CardList, SectionHeader } from '../common';
import DifficultyChip from './DifficultyChip';
import ThumbnailCard from './ThumbnailCard';
import UnfinishedSessionCard from './UnfinishedSessionCard';
import WorkoutSheet from './WorkoutSheet';
import { formatWorkoutSize } from './workoutText';

function listRows(language) {
  return SESSION_CATEGORIES.flatMap((category) => [
    { key: category, category },
    ...listSingleSessions(category, language).map((workout) => ({ key: workout.id, workout })),
  ]);
}

export default function SingleSessionList() {
  const locale = useLocale();
  const { t, language } = locale;
  const [openWorkout, setOpenWorkout] = useState(null);
  const rows = useMemo(() => listRows(language), [language]);

  function renderRow({ item: { category, workout } }) {
    if (category) return <SectionHeader title={t(`workouts.category.${category}`)} />;
    return (
      <ThumbnailCard
        exerciseKey={workout.coverExerciseKey}
        title={workout.name}
        subtitle={formatWorkoutSize(workout.steps, locale)}
        chip={<DifficultyChip difficulty={workout.difficulty} />}
        accessibilityHint={t(`workouts.difficulty.${workout.difficulty}`)}
        onPress={() => setOpenWorkout(workout)}
        testID={`workout-${workout.id}`}
      />
    );
  }

  return (
    <>
      <CardList data={rows} renderItem={renderRow} ListHeaderComponent={UnfinishedSessionCard} />
      {openWorkout && <WorkoutSheet workout={openWorkout} onClose={() => setOpenWorkout(null)} />}
    </>
  );
}
