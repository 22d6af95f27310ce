// Asks for `sex`, which selects the plans, the character and the Arabic form of address.
import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';
import { PORTRAIT_ASSETS } from '../../../assets/exercises';
import { radii, spacing } from '../../constants/theme';
import { useLocale } from '../../context/LocaleContext';
import { useSettingsUpdate } from '../../hooks/useSettings';
import { AppText, ChoiceTile, Row } from '../common';
import OnboardingStep from './OnboardingStep';

export default function SexStep({ header, sex, onChange, onNext }) {
  const { t } = useLocale();
  const updateSettings = useSettingsUpdate({ onSuccess: onNext });

  return (
    <OnboardingStep
      header={header}
      title={t('onboarding.sex.title')}
      message={t('onboarding.sex.message')}
      isDisabled={sex === null}
      onContinue={() => updateSettings.run({ sex })}
    >
      <Row role="radiogroup" gap="md">
        {Object.entries(PORTRAIT_ASSETS).map(([option, portrait]) => (
          <ChoiceTile
            key={option}
            label={t(`onboarding.sex.${option}`)}
            isSelected={option === sex}
            onPress={() => onChange(option)}
            style={styles.option}
            testID={`sex-${option}`}
          >
            <Image
              source={portrait}
              contentFit="contain"
              accessibilityLabel=""
              style={styles.portrait}
            />
            <AppText variant="cardTitle" color={option === sex ? 'accent' : 'onSurface'}>
              {t(`onboarding.sex.${option}`)}
            </AppText>
          </ChoiceTile>
        ))}
      </Row>
    </OnboardingStep>
  );
}

const styles = StyleSheet.create({
  option: { flex: 1, gap: spacing.md, paddingVertical: spacing.lg, borderRadius: radii.card },
  portrait: { width: '100%', aspectRatio: 0.56 },
});
