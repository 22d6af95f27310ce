// The welcome step. A language choice applies at once.
import { StyleSheet } from 'react-native';
import { sizes } from '../../constants/theme';
import { useLocale } from '../../context/LocaleContext';
import { useTheme } from '../../context/ThemeContext';
import { useSettingsUpdate } from '../../hooks/useSettings';
import { AppText, BrandMark, Card, ChoiceTile, IconTile, Row } from '../common';
import OnboardingHero from './OnboardingHero';
import OnboardingStep from './OnboardingStep';

const LANGUAGES = ['ar', 'en'];
const BENEFITS = [
  { name: 'steps', icon: 'footsteps', color: 'accent' },
  { name: 'badges', icon: 'ribbon', color: 'amber' },
  { name: 'privacy', icon: 'shield-checkmark', color: 'blue' },
];

export default function LanguageStep({ header, onNext }) {
  const { t, language } = useLocale();
  const { colors } = useTheme();
  const updateSettings = useSettingsUpdate();

  return (
    <OnboardingStep
      header={header}
      hero={
        <OnboardingHero color="accent">
          <BrandMark size={116} fill={colors.accent} />
        </OnboardingHero>
      }
      title={t('common.appName')}
      message={t('onboarding.language.tagline')}
      onContinue={onNext}
    >
      <Row role="radiogroup" aria-label={t('onboarding.language.label')}>
        {LANGUAGES.map((option) => (
          <ChoiceTile
            key={option}
            label={t(`onboarding.language.${option}`)}
            isSelected={option === language}
            onPress={() => updateSettings.run({ language: option })}
            style={styles.option}
            testID={`language-${option}`}
          />
        ))}
      </Row>
      <Card>
        {BENEFITS.map(({ name, icon, color }) => (
          <Row key={name} gap="md">
            <IconTile icon={icon} color={color} size={36} />
            <AppText style={styles.benefit}>{t(`onboarding.language.${name}`)}</AppText>
          </Row>
        ))}
      </Card>
    </OnboardingStep>
  );
}

const styles = StyleSheet.create({
  option: { flex: 1, minHeight: sizes.button },
  benefit: { flex: 1 },
});
