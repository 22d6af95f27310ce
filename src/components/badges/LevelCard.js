// The level, the lifetime steps and the progress to the next level.
import { StyleSheet, View } from 'react-native';
import { LEVEL_EMBLEM_COLORS } from '../../constants/medals';
import { useLocale } from '../../context/LocaleContext';
import { useProgress } from '../../hooks/useActivity';
import { AppText, Card, Row } from '../common';
import LevelEmblem from './LevelEmblem';
import NextLevelProgress from './NextLevelProgress';
import RadialGlow from './RadialGlow';

function LifetimeSteps() {
  const { t, formatFullDate } = useLocale();
  const lifetimeSteps = useProgress((progress) => progress.lifetimeSteps);
  const firstStepDate = useProgress((progress) => progress.firstStepDate);

  return (
    <>
      <AppText weight="bold" testID="lifetime-steps">
        {t('common.steps', { count: lifetimeSteps })}
      </AppText>
      <AppText variant="caption" color="onSurfaceVariant">
        {firstStepDate
          ? t('badges.level.since', { date: formatFullDate(firstStepDate) })
          : t('badges.level.noSteps')}
      </AppText>
    </>
  );
}

export default function LevelCard() {
  const { t } = useLocale();
  const level = useProgress((progress) => progress.level);

  return (
    <Card latticeColor="purple">
      <Row gap="lg">
        <View>
          <RadialGlow color={LEVEL_EMBLEM_COLORS.enamel[0]} size={380} />
          <LevelEmblem level={level} size={76} />
        </View>
        <View style={styles.texts}>
          <AppText variant="heading" role="heading" testID="level-number">
            {t('today.level', { level })}
          </AppText>
          <LifetimeSteps />
        </View>
      </Row>
      <NextLevelProgress level={level} />
    </Card>
  );
}

const styles = StyleSheet.create({
  texts: { flex: 1 },
});
