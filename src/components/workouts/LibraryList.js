// The searchable exercise list. `renderExercise(exercise, cardProps)` draws a row, where cardProps
// are the ThumbnailCard props that describe the exercise.
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { radii, spacing } from '../../constants/theme';
import { useLocale } from '../../context/LocaleContext';
import { BODY_AREAS, getExerciseName } from '../../domain/workouts/exercises';
import { filterLibrary } from '../../domain/workouts/filterLibrary';
import {
  AppText,
  CardList,
  ChoiceTile,
  EmptyState,
  Icon,
  IconButton,
  Row,
  SectionHeader,
  TextField,
} from '../common';

const NO_FILTERS = { query: '', bodyArea: null, isJumpingExcluded: false };

function FilterToggle({ icon, ...tileProps }) {
  const color = tileProps.isSelected ? 'accent' : 'onSurface';

  return (
    <ChoiceTile style={styles.filter} {...tileProps}>
      {icon && <Icon name={icon} size={16} color={color} />}
      <AppText variant="caption" weight="bold" color={color}>
        {tileProps.label}
      </AppText>
    </ChoiceTile>
  );
}

export default function LibraryList({ renderExercise }) {
  const { t, language } = useLocale();
  const [filters, setFilters] = useState(NO_FILTERS);
  const exercises = filterLibrary(filters);
  const changeFilters = (changes) => setFilters({ ...filters, ...changes });

  const renderItem = ({ item: exercise }) =>
    renderExercise(exercise, {
      exerciseKey: exercise.key,
      thumbnailSize: 64,
      title: getExerciseName(exercise.key, language),
      subtitle: t('common.joined', {
        first: t(`workouts.bodyArea.${exercise.bodyArea}`),
        second: t(`workouts.difficulty.${exercise.difficulty}`),
      }),
      testID: `exercise-${exercise.key}`,
    });

  const header = (
    <>
      <TextField
        label={t('workouts.library.search')}
        placeholder={t('workouts.library.searchPlaceholder')}
        value={filters.query}
        onChangeText={(query) => changeFilters({ query })}
        leading={<Icon name="search" color="onSurfaceVariant" />}
        trailing={
          filters.query !== '' && (
            <IconButton
              icon="close-circle"
              label={t('workouts.library.clearSearch')}
              onPress={() => changeFilters({ query: '' })}
              style={styles.clearButton}
            />
          )
        }
        autoCorrect={false}
        returnKeyType="search"
        testID="library-search"
      />
      <Row isWrapping>
        {[null, ...BODY_AREAS].map((bodyArea) => (
          <FilterToggle
            key={bodyArea}
            label={t(`workouts.bodyArea.${bodyArea ?? 'all'}`)}
            isSelected={filters.bodyArea === bodyArea}
            onPress={() => changeFilters({ bodyArea })}
          />
        ))}
        <FilterToggle
          role="checkbox"
          icon={filters.isJumpingExcluded ? 'checkmark-circle' : 'ellipse-outline'}
          label={t('workouts.requirement.noJumping')}
          isSelected={filters.isJumpingExcluded}
          onPress={() => changeFilters({ isJumpingExcluded: !filters.isJumpingExcluded })}
        />
      </Row>
      {exercises.length > 0 && (
        <SectionHeader title={t('workouts.exerciseCount', { count: exercises.length })} />
      )}
    </>
  );
  const emptyContent = (
    <EmptyState
      icon="search"
      title={t('workouts.library.emptyTitle')}
      message={t('workouts.library.emptyMessage')}
      actionLabel={t('workouts.library.clearFilters')}
      onAction={() => setFilters(NO_FILTERS)}
    />
  );

  return (
    <CardList
      data={exercises}
      renderItem={renderItem}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyContent}
    />
  );
}

const styles = StyleSheet.create({
  clearButton: { marginEnd: -spacing.md },
  filter: {
    flexDirection: 'row',
    flexGrow: 1,
    gap: spacing.xs,
    paddingVertical: 0,
    borderRadius: radii.round,
  },
});
