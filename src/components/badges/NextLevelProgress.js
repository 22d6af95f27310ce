// The live bar toward the level after `level`, with the steps that remain.
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { useLocale } from '../../context/LocaleContext';
import { getLevelThreshold, MAX_LEVEL } from '../../domain/progress';
import { useProgress } from '../../hooks/useActivity';
import { AppText, ProgressBar } from '../common';

export default function NextLevelProgress({ level }) {
  const { t } = useLocale();
  const lifetimeSteps = useProgress((progress) => progress.lifetimeSteps);
  const startSteps = getLevelThreshold(level);
  const endSteps = getLevelThreshold(level + 1);
  const isMaxLevel = level === MAX_LEVEL;

  return (
    <View style={styles.container}>
      <ProgressBar
        color="purple"
        height={8}
        progress={isMaxLevel ? 1 : (lifetimeSteps - startSteps) / (endSteps - startSteps)}
      />
      <AppText variant="caption" color="onSurfaceVariant">
        {isMaxLevel
          ? t('badges.level.highest')
          : t('badges.level.remaining', { count: endSteps - lifetimeSteps, level: level + 1 })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
});
