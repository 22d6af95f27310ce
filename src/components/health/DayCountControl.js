// Selects how many of the most recent days a chart shows.
import { useLocale } from '../../context/LocaleContext';
import { SegmentedControl } from '../common';

export default function DayCountControl({ dayCounts, value, onChange, testID }) {
  const { t } = useLocale();
  const options = dayCounts.map((count) => ({
    value: count,
    label: t('common.days', { count }),
    testID: `${testID}-${count}`,
  }));

  return <SegmentedControl options={options} value={value} onChange={onChange} />;
}
