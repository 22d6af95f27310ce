// hijriOffsetDays, chosen by picking today's Hijri date.
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { useLocale } from '../../context/LocaleContext';
import { getHijriDate } from '../../domain/hijri';
import { SETTING_VALUES } from '../../domain/settings';
import { useToday } from '../../hooks/useClock';
import { useSettings, useSettingsUpdate } from '../../hooks/useSettings';
import { Button, ChoiceRow, ListRow, Sheet } from '../common';

export default function HijriOffsetSetting() {
  const { t, formatHijriDayMonth } = useLocale();
  const { hijriOffsetDays } = useSettings();
  const updateSettings = useSettingsUpdate();
  const today = useToday();
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = () => setIsOpen(false);
  const formatToday = (offsetDays) => formatHijriDayMonth(getHijriDate(today, offsetDays));

  function renderOption(offsetDays) {
    const isSelected = offsetDays === hijriOffsetDays;
    const description = t(`settings.hijri.offsets.${offsetDays}`);
    return (
      <ChoiceRow
        key={offsetDays}
        title={formatToday(offsetDays)}
        detail={description}
        label={t('common.joined', { first: formatToday(offsetDays), second: description })}
        isSelected={isSelected}
        onPress={() => updateSettings.run({ hijriOffsetDays: offsetDays })}
      />
    );
  }

  return (
    <View>
      <ListRow
        icon="calendar"
        iconColor="green"
        title={t('settings.hijri.title')}
        value={formatToday(hijriOffsetDays)}
        onPress={() => setIsOpen(true)}
        testID="setting-hijriOffsetDays"
      />
      {isOpen && (
        <Sheet
          title={t('settings.hijri.title')}
          subtitle={t('settings.hijri.subtitle')}
          onClose={closeSheet}
          footer={<Button label={t('common.done')} onPress={closeSheet} />}
        >
          <View role="radiogroup" style={styles.options}>
            {SETTING_VALUES.hijriOffsetDays.map(renderOption)}
          </View>
        </Sheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  options: { gap: spacing.sm },
});
