// The enumerated setting `name` as a segmented control, which wraps below its title when narrow.
import { StyleSheet, View } from 'react-native';
import { useLocale } from '../../context/LocaleContext';
import { SETTING_VALUES } from '../../domain/settings';
import { useSettings, useSettingsUpdate } from '../../hooks/useSettings';
import { AppText, IconTile, Row, SegmentedControl } from '../common';

const SEGMENT_MIN_WIDTH = 80;
const TITLE_MIN_WIDTH = 124;

export default function ChoiceSetting({ name, icon, iconColor }) {
  const { t } = useLocale();
  const settings = useSettings();
  const updateSettings = useSettingsUpdate();
  const options = SETTING_VALUES[name].map((value) => ({
    value,
    label: t(`settings.${name}.${value}`),
    testID: `setting-${name}-${value}`,
  }));

  return (
    <Row isWrapping>
      <Row gap="md" style={styles.title}>
        <IconTile icon={icon} color={iconColor} size={40} />
        <AppText weight="bold">{t(`settings.${name}.title`)}</AppText>
      </Row>
      <View style={[styles.control, { flexBasis: options.length * SEGMENT_MIN_WIDTH }]}>
        <SegmentedControl
          options={options}
          value={settings[name]}
          onChange={(value) => updateSettings.run({ [name]: value })}
        />
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  title: { minWidth: TITLE_MIN_WIDTH },
  control: { flexGrow: 1, flexShrink: 1 },
});
