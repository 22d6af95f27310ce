// Asks for `sex`, which selects the plans, the character and the Arabic form of address.
import { StyleSheet } from 'react-native';
import { radii, spacing } from '../../constants/theme';
import { useLocale } from '../../context/LocaleContext';
import { useSettingsUpdate } from '../../hooks/useSettings';
import { AppText, ChoiceTile, Icon, Row } from '../common';
import OnboardingStep from './OnboardingStep';

const ICON_BY_SEX = { female: 'woman', male: 'man' };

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
        {Object.entries(ICON_BY_SEX).map(([option, icon]) => (
          <ChoiceTile
            key={option}
            label={t(`onboarding.sex.${option}`)}
            isSelected={option === sex}
            onPress={() => onChange(option)}
            style={styles.option}
            testID={`sex-${option}`}
          >
            <Icon name={icon} size={96} color={option === sex ? 'accent' : 'onSurfaceVariant'} />
            <AppText variant="cardTitle">{t(`onboarding.sex.${option}`)}</AppText>
          </ChoiceTile>
        ))}
      </Row>
    </OnboardingStep>
  );
}

const styles = StyleSheet.create({
  option: { flex: 1, gap: spacing.md, paddingVertical: spacing.xl, borderRadius: radii.card },
});
