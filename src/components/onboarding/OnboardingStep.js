// The layout of one onboarding step: an optional `hero`, the question, its controls and the buttons.
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { useLocale } from '../../context/LocaleContext';
import { useDoubleTapGuard } from '../../hooks/useDoubleTapGuard';
import { AppText, Button, Screen } from '../common';

export default function OnboardingStep({
  header,
  hero,
  title,
  message,
  buttonVariant,
  isDisabled,
  isLoading,
  onContinue,
  children,
}) {
  const { t } = useLocale();
  // Every step but the first has a header, and appears after a tap at its button's position.
  const guardProps = useDoubleTapGuard(Boolean(header));
  const align = hero ? 'center' : 'start';

  return (
    <Screen
      header={header}
      contentStyle={[styles.content, hero && styles.centered]}
      footer={
        <Button
          label={t('common.continue')}
          variant={buttonVariant}
          isDisabled={isDisabled}
          isLoading={isLoading}
          onPress={onContinue}
          testID="onboarding-continue"
          {...guardProps}
        />
      }
    >
      {hero}
      {title && (
        <View style={styles.texts}>
          <AppText variant="title" role="heading" align={align}>
            {title}
          </AppText>
          <AppText color="onSurfaceVariant" align={align}>
            {message}
          </AppText>
        </View>
      )}
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xl, paddingTop: spacing.sm },
  centered: { justifyContent: 'center' },
  texts: { gap: spacing.xs },
});
