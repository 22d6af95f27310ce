// The streak at the end of the week and the weekly challenge. One of the two can be missing.
import { useLocale } from '../../../context/LocaleContext';
import { useTheme } from '../../../context/ThemeContext';
import { ProgressBar } from '../../common';
import { CanvasIcon, CanvasText, CanvasView, useCanvasScale } from '../canvas';
import CardHeadline from './CardHeadline';
import FlameDrawing from './FlameDrawing';

function calculatePercent({ progressSteps, targetSteps }) {
  return Math.floor((progressSteps * 100) / targetSteps);
}

function ChallengePanel({ challenge }) {
  const { colors } = useTheme();
  const { t, formatPercent } = useLocale();
  const scale = useCanvasScale();
  const percent = calculatePercent(challenge);
  const isWon = percent >= 100;

  return (
    <CanvasView style={{ ...styles.panel, backgroundColor: colors.surface }}>
      <CanvasView style={styles.panelHeader}>
        <CanvasIcon name={isWon ? 'trophy' : 'flag'} size={20} color="accent" />
        <CanvasText weight="bold" style={styles.panelTitle}>
          {t(isWon ? 'stories.weekStreak.challengeWon' : 'stories.weekStreak.challenge')}
        </CanvasText>
        <CanvasText weight="extraBold" color="accent">
          {formatPercent(percent)}
        </CanvasText>
      </CanvasView>
      <ProgressBar progress={percent / 100} height={10 * scale} />
      <CanvasText size={14} color="onSurfaceVariant">
        {t('history.fraction', {
          part: challenge.progressSteps,
          total: t('common.steps', { count: challenge.targetSteps }),
        })}
      </CanvasText>
    </CanvasView>
  );
}

export default function WeekStreakCard({ streak, challenge }) {
  const { t, formatNumber, formatPercent } = useLocale();
  const headline =
    streak > 0
      ? {
          lead: t('stories.weekStreak.lead'),
          value: formatNumber(streak),
          unit: t('stories.units.streak', { count: streak }),
        }
      : {
          lead: t('stories.weekStreak.challengeLead'),
          value: formatPercent(calculatePercent(challenge)),
          unit: t('stories.weekStreak.challengeUnit'),
        };

  return (
    <>
      <CanvasView style={styles.streak}>
        <FlameDrawing size={challenge ? 240 : 312} style={styles.flame} />
        <CardHeadline align="center" {...headline} />
      </CanvasView>
      {challenge && <ChallengePanel challenge={challenge} />}
    </>
  );
}

const styles = {
  streak: { flex: 1, justifyContent: 'center', paddingBottom: 20 },
  flame: { alignSelf: 'center' },
  panel: { gap: 10, padding: 16, borderRadius: 20 },
  panelHeader: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  panelTitle: { flex: 1 },
};
