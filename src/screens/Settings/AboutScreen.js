// The version and the credits.
import { StyleSheet } from 'react-native';
import { version } from '../../../package.json';
import { AppText, Card, Chip, ListRow, Notice, Screen, StackHeader } from '../../components/common';
import AppIconImage from '../../components/settings/AppIconImage';
import RowGroup from '../../components/settings/RowGroup';
import { spacing } from '../../constants/theme';
import { useLocale } from '../../context/LocaleContext';
import { useSettings } from '../../hooks/useSettings';
import { isolateLtr } from '../../i18n/bidi';

const CREDITS = [
  { name: 'font', icon: 'text', color: 'blue' },
  { name: 'icons', icon: 'shapes', color: 'purple' },
  { name: 'calories', icon: 'flame', color: 'orange' },
];

export default function AboutScreen() {
  const { t } = useLocale();
  const { iconColor } = useSettings();

  return (
    <Screen header={<StackHeader title={t('settings.about.title')} />}>
      <Card latticeColor="accent" style={styles.hero}>
        <AppIconImage iconColor={iconColor} size={96} />
        <AppText variant="title" align="center">
          {t('common.appName')}
        </AppText>
        <AppText color="onSurfaceVariant" align="center">
          {t('settings.about.message')}
        </AppText>
        {/* The Arabic-Indic zero is a dot, so the version keeps its ASCII digits. */}
        <Chip label={t('settings.about.version', { version: isolateLtr(version) })} />
      </Card>
      <RowGroup title={t('settings.about.credits')}>
        {CREDITS.map(({ name, icon, color }) => (
          <ListRow
            key={name}
            accessible
            icon={icon}
            iconColor={color}
            title={t(`settings.about.${name}.title`)}
            subtitle={t(`settings.about.${name}.body`)}
          />
        ))}
      </RowGroup>
      <Notice icon="medkit-outline" message={t('settings.about.disclaimer')} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.xl },
});
