// `difficulty` is 'easy', 'medium' or 'hard'.
import { DIFFICULTY_HUES } from '../../constants/workoutPalette';
import { useLocale } from '../../context/LocaleContext';
import { Chip } from '../common';

export default function DifficultyChip({ difficulty }) {
  const { t } = useLocale();
  return (
    <Chip label={t(`workouts.difficulty.${difficulty}`)} color={DIFFICULTY_HUES[difficulty]} />
  );
}
