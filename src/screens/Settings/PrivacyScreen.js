// What the app stores and where. Health Connect opens it as the privacy policy, also before onboarding.
import { StyleSheet } from 'react-native';
import {
  AppText,
  Card,
  CenteredMessage,
  IconTile,
  ListRow,
  Screen,
  StackHeader,
} from '../../components/common';
import { spacing } from '../../constants/theme';
import { useLocale } from '../../context/LocaleContext';
import { useServices } from '../../context/ServicesContext';
import { useHealthStoreName } from '../../hooks/useHealthStoreName';

// The text of a platform-specific section is under the settingsSync provider, so that neither
// store's build names the other platform.
const SECTIONS = [
  { name: 'health', icon: 'heart', color: 'red' },
  { name: 'phone', icon: 'phone-portrait', color: 'green', isPlatformSpecific: true },
  { name: 'widgets', icon: 'grid', color: 'amber', isPlatformSpecific: true },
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
    mapProviderName: t(`settings.privacy.${provider}.mapProviderName`),
  };

  function renderSection({ name, icon, color, isPlatformSpecific }) {
    const key = isPlatformSpecific
      ? `settings.privacy.${provider}.${name}`
      : `settings.privacy.${name}`;
    return (
      <Card key={name} style={styles.section} testID={`privacy-${name}`}>
        <ListRow
          accessible
          role="heading"
          icon={icon}
          iconColor={color}
          title={t(`${key}.title`)}
        />
        <AppText color="onSurfaceVariant">{t(`${key}.body`, names)}</AppText>
      </Card>
    );
  }

  return (
    <Screen header={<StackHeader title={t('settings.privacy.title')} />}>
      <Card latticeColor="accent" style={styles.hero}>
        <IconTile icon="shield-checkmark" size={64} />
        <CenteredMessage
          title={t('settings.privacy.heading')}
          message={t('settings.privacy.message')}
        />
      </Card>
      {SECTIONS.map(renderSection)}
    </Screen>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.xl },
  section: { gap: spacing.sm },
});
