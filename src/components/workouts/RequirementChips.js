// Whether `steps` include jumping, and the furniture that they need.
import { useLocale } from '../../context/LocaleContext';
import { hasJumpingStep, listEquipment } from '../../domain/workouts/steps';
import { Chip } from '../common';

export default function RequirementChips({ steps }) {
  const { t } = useLocale();
  const requirements = [hasJumpingStep(steps) ? 'jumping' : 'noJumping', ...listEquipment(steps)];
  return requirements.map((name) => <Chip key={name} label={t(`workouts.requirement.${name}`)} />);
}
