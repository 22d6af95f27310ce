// The four app icons. The choice also sets the accent colour.
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { spacing } from '../../constants/theme';
import { useLocale } from '../../context/LocaleContext';
import { useServices } from '../../context/ServicesContext';
import { SETTING_VALUES } from '../../domain/settings';
import { useSettings, useSettingsUpdate } from '../../hooks/useSettings';
import { AppText, ChoiceTile, ListRow, Notice, Row } from '../common';
import AppIconImage from './AppIconImage';

export default function AppIconPicker() {
  const { t } = useLocale();
  const { adapters, appIcon } = useServices();
  const selectedColor = useSettings().iconColor;
  const updateSettings = useSettingsUpdate();
  const hasSwitchError = useStore(appIcon.store, (state) => state.hasSwitchError);
  const subtitleName = adapters.appIcon.switchesInBackground ? 'deferredSubtitle' : 'subtitle';

  return (
    <View style={styles.picker}>
      <ListRow
        icon="color-palette"
        title={t('settings.iconColor.title')}
        subtitle={t(`settings.iconColor.${subtitleName}`)}
      />
      <Row role="radiogroup" aria-label={t('settings.iconColor.title')} gap="xs">
        {SETTING_VALUES.iconColor.map((iconColor) => {
          const isSelected = iconColor === selectedColor;
          return (
            <ChoiceTile
              key={iconColor}
              label={t(`settings.iconColor.${iconColor}`)}
              isSelected={isSelected}
              onPress={() => updateSettings.run({ iconColor })}
              style={[styles.option, !isSelected && styles.unselected]}
              testID={`setting-iconColor-${iconColor}`}
            >
              <AppIconImage iconColor={iconColor} size={48} />
              <AppText
                variant="label"
                color={isSelected ? 'accent' : 'onSurfaceVariant'}
                isFixedSize
              >
                {t(`settings.iconColor.${iconColor}`)}
              </AppText>
            </ChoiceTile>
          );
        })}
      </Row>
      {hasSwitchError && (
        <Notice
          icon="alert-circle-outline"
          color="red"
          message={t('settings.iconColor.error')}
          actionLabel={t('common.retry')}
          onAction={!adapters.appIcon.switchesInBackground && appIcon.applyIconColor}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: spacing.md },
  option: { flex: 1, gap: spacing.xs, paddingHorizontal: 0, paddingTop: spacing.md },
  unselected: { borderColor: 'transparent' },
});
