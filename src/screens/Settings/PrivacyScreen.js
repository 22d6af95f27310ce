// What the app stores and where. Health Connect opens it as the privacy policy, also before onboarding.
import { StyleSheet } from 'react-native';
import { AppText, Card, IconTile, ListRow, Screen, StackHeader } from '../../components/common';
import { spacing } from '../../constants/theme';
import { useLocale } from '../../context/LocaleContext';
import { useServices } from '../../context/ServicesContext';
import { useHealthStoreName } from '../../hooks/useHealthStoreName';

const SECTIONS = [
  { name: 'health', icon: 'heart', color: 'red' },
  { name: 'phone', icon: 'phone-portrait', color: 'green' },
  { name: 'widgets', icon: 'watch', color: 'amber' },
  { name: 'cloud', icon: 'cloud', color: 'blue' },
  { name: 'maps', icon: 'map', color: 'orange' },
  { name: 'sharing', icon: 'share-social', color: 'purple' },
  { name: 'deletion', icon: 'trash', color: 'onSurfaceVariant' },
];

export default function PrivacyScreen() {
  const { t } = useLocale();
  const { provider } = useServices().adapters.settingsSync;
  const names = {
    storeName: useHealthStoreName(),
    cloudName: t(`backup.sync.${provider}.name`),
  };

  return (
    <Screen header={<StackHeader title={t('settings.privacy.title')} />}>
      <Card latticeColor="accent" style={styles.hero}>
        <IconTile icon="shield-checkmark" size={64} />
        <AppText variant="heading" role="heading" align="center">
          {t('settings.privacy.heading')}
        </AppText>
        <AppText color="onSurfaceVariant" align="center">
          {t('settings.privacy.message')}
        </AppText>
      </Card>
      {SECTIONS.map(({ name, icon, color }) => (
        <Card key={name} style={styles.section}>
          <ListRow
            accessible
            role="heading"
            icon={icon}
            iconColor={color}
            title={t(`settings.privacy.${name}.title`)}
          />
          <AppText color="onSurfaceVariant">{t(`settings.privacy.${name}.body`, names)}</AppText>
        </Card>
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.xl },
  section: { gap: spacing.sm },
});
