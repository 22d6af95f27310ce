// Week Review and Year Story. Route parameters: `period` ('week' or 'year') and an optional `date`.
import { useState } from 'react';
import { EmptyState } from '../../components/common';
import PeriodPickerSheet from '../../components/stories/PeriodPickerSheet';
import StoryViewer from '../../components/stories/StoryViewer';
import { useLocale } from '../../context/LocaleContext';
import { useServices } from '../../context/ServicesContext';
import { usePeriodStory } from '../../hooks/useStories';
import { formatPeriodName } from '../../i18n/periodFormatters';

export default function PeriodStoryScreen({ navigation, route }) {
  const { period, date } = route.params;
  const locale = useLocale();
  const { t } = locale;
  const { stories } = useServices();
  const { range, query, hasAnySteps } = usePeriodStory(period, date);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const openPicker = hasAnySteps ? () => setIsPickerOpen(true) : undefined;

  function handleSelect({ startDate }) {
    setIsPickerOpen(false);
    navigation.setParams({ date: startDate });
  }

  return (
    <>
      <StoryViewer
        key={range.startDate}
        needsSteps
        query={query}
        title={t(`stories.${period}.title`)}
        periodName={formatPeriodName(locale, period, range)}
        onChoosePeriod={openPicker}
        emptyState={
          <EmptyState
            icon="sparkles"
            title={t(`stories.${period}.empty`)}
            message={t('stories.emptyMessage')}
            actionLabel={t(hasAnySteps ? 'stories.choosePeriod' : 'common.back')}
            onAction={openPicker ?? navigation.goBack}
            testID="story-empty"
          />
        }
      />
      {isPickerOpen && (
        <PeriodPickerSheet
          period={period}
          ranges={stories.listPeriods(period)}
          selectedRange={range}
          onSelect={handleSelect}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
