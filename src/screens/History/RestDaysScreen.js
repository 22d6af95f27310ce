// Marks rest days. Every change is stored at once.
import { StyleSheet, View } from 'react-native';
import {
  AppText,
  Button,
  Card,
  CardHeader,
  ProgressBar,
  Row,
  Screen,
  SectionHeader,
  StackHeader,
} from '../../components/common';
import RestDayCalendar from '../../components/history/RestDayCalendar';
import { useLocale } from '../../context/LocaleContext';
import { addDaysToDate, listDates } from '../../domain/dates';
import { listEditableRestDates, MAX_REST_DAY_COUNT } from '../../domain/history/restDays';
import { useToday } from '../../hooks/useClock';
import { useRestDays } from '../../hooks/useRestDays';
import { useSettings } from '../../hooks/useSettings';

const PRESET_DAY_COUNTS = [3, 7, 14];

export default function RestDaysScreen() {
  const { t } = useLocale();
  const today = useToday();
  const { restDates } = useSettings();
  const { addDates, removeDates } = useRestDays();
  const markedCount = listEditableRestDates(restDates, today).length;
  const futureDates = restDates.filter((date) => date > today);

  return (
    <Screen header={<StackHeader title={t('history.restDays.title')} />}>
      <Card latticeColor="cyan">
        <CardHeader icon="cafe" iconColor="cyan" title={t('history.restDays.hint')} />
        <AppText variant="caption" color="onSurfaceVariant">
          {t('history.restDays.explanation')}
        </AppText>
        <ProgressBar progress={markedCount / MAX_REST_DAY_COUNT} color="cyan" />
        <View accessible aria-live="polite">
          <AppText variant="caption" weight="bold" testID="rest-day-count">
            {t('history.restDays.marked', { marked: markedCount, max: MAX_REST_DAY_COUNT })}
          </AppText>
        </View>
      </Card>
      <RestDayCalendar
        restDates={restDates}
        onToggleDate={(date) => (restDates.includes(date) ? removeDates([date]) : addDates([date]))}
      />
      <SectionHeader title={t('history.restDays.presets')} />
      <Row isWrapping>
        {PRESET_DAY_COUNTS.map((count) => (
          <Button
            key={count}
            isCompact
            variant="secondary"
            label={t('common.days', { count })}
            onPress={() =>
              addDates(listDates({ startDate: today, endDate: addDaysToDate(today, count - 1) }))
            }
            style={styles.preset}
            testID={`rest-preset-${count}`}
          />
        ))}
      </Row>
      {futureDates.length > 0 && (
        <Button
          variant="text"
          label={t('history.restDays.clear')}
          onPress={() => removeDates(futureDates)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  preset: { flexGrow: 1 },
});
