// A finished challenge: its dates, steps, target and result.
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { useLocale } from '../../context/LocaleContext';
import { formatDateRange } from '../../i18n/periodFormatters';
import MiniRing from '../charts/MiniRing';
import { AppText, Card, Icon, Row } from '../common';
import { PERIOD_STYLES } from './periodStyles';

export default memo(function ChallengeResultRow({ challenge }) {
  const locale = useLocale();
  const { t, formatMonth, formatYear } = locale;
  const { period, endDate, state, progressSteps, targetSteps } = challenge;
  const { icon, color } = PERIOD_STYLES[period];
  const dates =
    period === 'month' ? formatMonth(endDate) : formatDateRange(locale, challenge, 'abbreviated');
  const resultColor = state === 'won' ? 'accent' : 'onSurfaceVariant';

  return (
    <Card accessible style={styles.card} testID="challenge-result">
      <MiniRing size={48} progress={progressSteps / targetSteps} color={resultColor}>
        <Icon name={icon} color={state === 'won' ? color : resultColor} />
      </MiniRing>
      <View style={styles.texts}>
        <Row isWrapping style={styles.titleLine}>
          <AppText weight="bold" style={styles.title}>{`${dates} ${formatYear(endDate)}`}</AppText>
          <AppText variant="label" color={resultColor}>
            {t(`challenges.results.${state}`)}
          </AppText>
        </Row>
        <AppText variant="caption" color="onSurfaceVariant">
          {t('challenges.steps', { steps: progressSteps, target: targetSteps })}
        </AppText>
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingVertical: spacing.md },
  texts: { flex: 1 },
  titleLine: { justifyContent: 'space-between', rowGap: 0 },
  title: { flexShrink: 1 },
});
