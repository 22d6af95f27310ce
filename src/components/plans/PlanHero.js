// The hero card of a plan: texts and `children` beside its figure, and `action` below both. On a
// narrow screen `children` are below the figure too.
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { useLocale } from '../../context/LocaleContext';
import { getLocalizedField } from '../../domain/workouts/localizedField';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { AppText, Card, Touchable } from '../common';
import ExerciseStill from '../exercises/ExerciseStill';
import RadialTint from '../workouts/RadialTint';

const MIN_TEXT_WIDTH = 176;
const MAX_FIGURE_SIZE = 168;

export default function PlanHero({ plan, overline, subtitle, action, onPress, children }) {
  const { language, isRtl } = useLocale();
  const [{ width }, handleLayout] = useLayoutSize({ width: 324 });
  const isNarrowScreen = useIsNarrowScreen();
  const name = getLocalizedField(plan, 'name', language);
  const Container = onPress ? Touchable : View;
  const pressProps = onPress && { onPress, label: [overline, name, subtitle].join(', ') };

  return (
    <Card latticeColor="accent">
      <RadialTint color="accent" centerX={isRtl ? 0.1 : 0.9} opacity={0.26} />
      <Container onLayout={handleLayout} style={styles.summary} testID="plan-hero" {...pressProps}>
        <View style={styles.details}>
          <View>
            <AppText variant="caption" weight="bold" color="accent">
              {overline}
            </AppText>
            <AppText variant="heading">{name}</AppText>
            <AppText variant="caption" color="onSurfaceVariant">
              {subtitle}
            </AppText>
          </View>
          {!isNarrowScreen && children}
        </View>
        <ExerciseStill
          exerciseKey={plan.coverExerciseKey}
          sex={plan.sex}
          size={Math.min(MAX_FIGURE_SIZE, width - MIN_TEXT_WIDTH)}
        />
      </Container>
      {isNarrowScreen && <View style={styles.narrowDetails}>{children}</View>}
      {action}
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center' },
  details: { flex: 1, gap: spacing.sm },
  narrowDetails: { gap: spacing.sm },
});
