// Every exercise, with search and filters.
import { useState } from 'react';
import { Screen, StackHeader } from '../../components/common';
import ExerciseSheet from '../../components/workouts/ExerciseSheet';
import LibraryList from '../../components/workouts/LibraryList';
import ThumbnailCard from '../../components/workouts/ThumbnailCard';
import { useLocale } from '../../context/LocaleContext';

export default function LibraryScreen() {
  const { t } = useLocale();
  const [openExerciseKey, setOpenExerciseKey] = useState(null);

  const renderExercise = ({ key }, cardProps) => (
    <ThumbnailCard {...cardProps} onPress={() => setOpenExerciseKey(key)} />
  );

  return (
    <Screen header={<StackHeader title={t('workouts.library.title')} />} isScrollable={false}>
      <LibraryList renderExercise={renderExercise} />
      {openExerciseKey && (
        <ExerciseSheet exerciseKey={openExerciseKey} onClose={() => setOpenExerciseKey(null)} />
      )}
    </Screen>
  );
}
