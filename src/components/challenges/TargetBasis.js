// The factors of a challenge's target.
import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../constants/theme';
import { useLocale } from '../../context/LocaleContext';
import { useStyles } from '../../context/ThemeContext';
import { getLevelIncreasePercent, PERIOD_RULES } from '../../domain/challenges/challengeTarget';
import { countDaysBetween } from '../../domain/dates';
import { formatDateRange } from '../../i18n/periodFormatters';
import { AppText, Row } from '../common';

function listFactors({ period, basis, basisSteps, level, startDate, endDate }, locale) {
  const { t, formatNumber, formatPercent } = locale;
  const { targetDayCount, averagedDayCount } = PERIOD_RULES[period];
  const createDaysFactor = (dayCount) => ({
    value: `× ${formatNumber(dayCount)}`,
    label: t('challenges.basis.days'),
  });

  if (basis === 'goal') {
    return [
      { value: formatNumber(basisSteps), label: t('challenges.basis.goal') },
      createDaysFactor(countDaysBetween(startDate, endDate) + 1),
    ];
  }
  return [
    {
      value: formatNumber(basisSteps),
      label: t('challenges.basis.average', { dayCount: averagedDayCount }),
    },
    createDaysFactor(targetDayCount),
    {
      value: `+ ${formatPercent(getLevelIncreasePercent(level))}`,
      label: t('challenges.basis.level', { level }),
    },
  ];
}

export default function TargetBasis({ challenge }) {
  const styles = useStyles(createStyles);
  const locale = useLocale();

  return (
    <View style={styles.container}>
      <Row isWrapping style={styles.header}>
        <AppText variant="caption" weight="bold">
          {locale.t('challenges.basis.title')}
        </AppText>
        <AppText variant="caption" color="onSurfaceVariant">
          {formatDateRange(locale, challenge, 'abbreviated')}
        </AppText>
      </Row>
      <View style={styles.factors}>
        {listFactors(challenge, locale).map(({ value, label }) => (
          <View key={label} accessible style={styles.factor}>
            <AppText weight="bold">{value}</AppText>
            <AppText variant="label" weight="regular" color="onSurfaceVariant">
              {label}
            </AppText>
          </View>
        ))}
      </View>
      {challenge.basis === 'goal' && (
        <AppText variant="caption" color="onSurfaceVariant">
          {locale.t('challenges.basis.goalNote')}
        </AppText>
      )}
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    container: { gap: spacing.sm },
    header: { justifyContent: 'space-between', rowGap: 0 },
    factors: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
    factor: {
      flexGrow: 1,
      alignItems: 'center',
      padding: spacing.sm,
      borderRadius: radii.tile,
      backgroundColor: colors.surfaceVariant,
    },
  });
