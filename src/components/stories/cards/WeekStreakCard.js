// The streak at the end of the week and the weekly challenge. One of the two can be missing.
import { useLocale } from '../../../context/LocaleContext';
import { useTheme } from '../../../context/ThemeContext';
import { ProgressBar } from '../../common';
import {
  CanvasDrawing,
  CanvasIcon,
  CanvasOverlay,
  CanvasText,
  CanvasView,
  useCanvasScale,
} from '../canvas';
import { RadialLight } from '../shapes';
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
        <CanvasIcon name="trophy" size={20} color="accent" />
        <CanvasText weight="bold" style={styles.panelTitle}>
          {t(isWon ? 'stories.weekStreak.challengeWon' : 'challenges.periods.week')}
        </CanvasText>
        <CanvasText weight="extraBold" color="accent">
          {formatPercent(percent)}
        </CanvasText>
      </CanvasView>
      <ProgressBar progress={percent / 100} height={10 * scale} />
      <CanvasText size={14} color="onSurfaceVariant">
        {t('challenges.steps', { steps: challenge.progressSteps, target: challenge.targetSteps })}
      </CanvasText>
    </CanvasView>
  );
}

function TrophyDrawing() {
  const { colors } = useTheme();

  return (
    <CanvasView style={styles.drawing}>
      <CanvasDrawing width={240} height={240}>
        <RadialLight hasBeams center={[120, 120]} radius={120} color={colors.gold} opacity={0.5} />
      </CanvasDrawing>
      <CanvasOverlay>
        <CanvasIcon name="trophy" size={140} color="gold" />
      </CanvasOverlay>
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
        {streak > 0 ? (
          <FlameDrawing size={challenge ? 240 : 312} style={styles.drawing} />
        ) : (
          <TrophyDrawing />
        )}
        <CardHeadline align="center" {...headline} />
      </CanvasView>
      {challenge && <ChallengePanel challenge={challenge} />}
    </>
  );
}

const styles = {
  streak: { flex: 1, justifyContent: 'center', paddingBottom: 20 },
  drawing: { alignSelf: 'center' },
  panel: { gap: 10, padding: 16, borderRadius: 20 },
  panelHeader: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  panelTitle: { flex: 1 },
};
