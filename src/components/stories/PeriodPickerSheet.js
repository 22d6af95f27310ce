// Chooses among the recent weeks or the years that have steps. History reaches older weeks.
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { useLocale } from '../../context/LocaleContext';
import { formatPeriodName } from '../../i18n/periodFormatters';
import { ChoiceTile, Sheet } from '../common';

const MAX_WEEK_COUNT = 8;

export default function PeriodPickerSheet({ period, ranges, selectedRange, onSelect, onClose }) {
  const locale = useLocale();
  const isTruncated = period === 'week' && ranges.length > MAX_WEEK_COUNT;

  return (
    <Sheet
      title={locale.t('stories.choosePeriod')}
      subtitle={isTruncated && locale.t('stories.olderWeeks')}
      onClose={onClose}
    >
      <View role="radiogroup" style={styles.options}>
        {(isTruncated ? ranges.slice(0, MAX_WEEK_COUNT) : ranges).map((range) => (
          <ChoiceTile
            key={range.startDate}
            label={formatPeriodName(locale, period, range)}
            isSelected={range.startDate === selectedRange.startDate}
            onPress={() => onSelect(range)}
            testID={`story-period-${range.startDate}`}
          />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  options: { gap: spacing.sm },
});
