// The Workouts tab. The section is a route parameter, so the builder can return to My Workouts.
import { StyleSheet, View } from 'react-native';
import { IconButton, Screen, SegmentedControl, TabHeader } from '../../components/common';
import PlanList from '../../components/plans/PlanList';
import CustomWorkoutList from '../../components/workouts/CustomWorkoutList';
import SingleSessionList from '../../components/workouts/SingleSessionList';
import { spacing } from '../../constants/theme';
import { useLocale } from '../../context/LocaleContext';

const LIST_BY_SECTION = { plans: PlanList, sessions: SingleSessionList, custom: CustomWorkoutList };

export default function WorkoutsScreen({ navigation, route }) {
  const { t } = useLocale();
  const section = route.params?.section ?? 'plans';
  const SelectedList = LIST_BY_SECTION[section];
  const options = Object.keys(LIST_BY_SECTION).map((value) => ({
    value,
    label: t(`workouts.tabs.${value}`),
    testID: `workouts-${value}`,
  }));

  const header = (
    <TabHeader title={t('common.tabs.workouts')}>
      <IconButton
        icon="time-outline"
        label={t('workouts.log.title')}
        onPress={() => navigation.navigate('WorkoutLog')}
        testID="open-workout-log"
      />
      <IconButton
        icon="library-outline"
        label={t('workouts.library.title')}
        onPress={() => navigation.navigate('Library')}
        testID="open-library"
      />
      <IconButton
        isPrimary
        icon="add"
        label={t('workouts.builder.newTitle')}
        onPress={() => navigation.navigate('WorkoutBuilder')}
        testID="open-builder"
      />
    </TabHeader>
  );

  return (
    <Screen header={header} isScrollable={false}>
      <View style={styles.sections}>
        <SegmentedControl
          options={options}
          value={section}
          onChange={(value) => navigation.setParams({ section: value })}
        />
      </View>
      <SelectedList />
    </Screen>
  );
}

const styles = StyleSheet.create({
  sections: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
