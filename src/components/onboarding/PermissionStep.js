// Gives the reason for one permission, then shows its system prompt. Any outcome moves on.
// There is no skip button, because Apple's guidelines leave the refusal to the system prompt.
import { useLocale } from '../../context/LocaleContext';
import { useAction } from '../../hooks/useAction';
import { useHealthStoreName } from '../../hooks/useHealthStoreName';
import { Icon, Notice } from '../common';
import OnboardingHero from './OnboardingHero';
import OnboardingStep from './OnboardingStep';

const APPEARANCES = {
  health: { icon: 'heart', color: 'red' },
  motion: { icon: 'walk', color: 'accent' },
  notifications: { icon: 'notifications', color: 'amber' },
};

export default function PermissionStep({ header, permission, requestPermission, onAnswered }) {
  const { t } = useLocale();
  const storeName = useHealthStoreName();
  const request = useAction(requestPermission, { onSettled: () => onAnswered() });
  const { icon, color } = APPEARANCES[permission];

  return (
    <OnboardingStep
      header={header}
      hero={
        <OnboardingHero color={color}>
          <Icon name={icon} size={72} color={color} />
        </OnboardingHero>
      }
      title={t(`onboarding.${permission}.title`, { storeName })}
      message={t(`onboarding.${permission}.message`)}
      isLoading={request.isPending}
      onContinue={request.run}
    >
      <Notice icon="shield-checkmark-outline" message={t(`onboarding.${permission}.note`)} />
    </OnboardingStep>
  );
}
