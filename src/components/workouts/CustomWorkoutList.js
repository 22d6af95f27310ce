// The My Workouts section.
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useLocale } from '../../context/LocaleContext';
import { useCustomWorkoutsQuery } from '../../hooks/useWorkouts';
import { Button, CardList, EmptyState, QueryContent } from '../common';
import CardListSkeleton from './CardListSkeleton';
import CustomWorkoutActions from './CustomWorkoutActions';
import ThumbnailCard from './ThumbnailCard';
import UnfinishedSessionCard from './UnfinishedSessionCard';
import WorkoutSheet from './WorkoutSheet';
import { formatWorkoutName, formatWorkoutSize } from './workoutText';

export default function CustomWorkoutList() {
  const locale = useLocale();
  const { t } = locale;
  const navigation = useNavigation();
  const query = useCustomWorkoutsQuery();
  const [openWorkout, setOpenWorkout] = useState(null);
  const openBuilder = () => navigation.navigate('WorkoutBuilder');
  const closeSheet = () => setOpenWorkout(null);

  const renderWorkout = ({ item: workout }) => (
    <ThumbnailCard
      exerciseKey={workout.coverExerciseKey}
      title={formatWorkoutName(workout, locale)}
      subtitle={formatWorkoutSize(workout.steps, locale)}
      onPress={() => setOpenWorkout(workout)}
      testID="custom-workout"
    />
  );
  const emptyContent = (
    <QueryContent query={query} skeleton={<CardListSkeleton />}>
      {() => (
        <EmptyState
          icon="create"
          title={t('workouts.custom.emptyTitle')}
          message={t('workouts.custom.emptyMessage')}
          actionLabel={t('workouts.custom.createFirst')}
          onAction={openBuilder}
          testID="custom-workouts-empty"
        />
      )}
    </QueryContent>
  );
  const createButton = (
    <Button
      variant="secondary"
      icon="add"
      label={t('workouts.custom.createAnother')}
      onPress={openBuilder}
    />
  );

  return (
    <>
      <CardList
        data={query.data}
        renderItem={renderWorkout}
        ListHeaderComponent={UnfinishedSessionCard}
        ListEmptyComponent={emptyContent}
        ListFooterComponent={query.data?.length > 0 ? createButton : null}
      />
      {openWorkout && (
        <WorkoutSheet workout={openWorkout} onClose={closeSheet}>
          <CustomWorkoutActions workout={openWorkout} onDone={closeSheet} />
        </WorkoutSheet>
      )}
    </>
  );
}
