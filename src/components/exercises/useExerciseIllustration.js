// Selects the generated files of an exercise and the direction in which its figure faces.
import { EXERCISE_ASSETS } from '../../../assets/exercises';
import { useLocale } from '../../context/LocaleContext';
import { useSettings } from '../../hooks/useSettings';

/**
 * Returns { imageAsset, animation, mirrorStyle }. `sex` defaults to settings.sex. The files face
 * right, so mirrorStyle flips them in a right-to-left layout, and `isOtherSide` inverts that.
 */
export function useExerciseIllustration({ exerciseKey, sex, isOtherSide = false }) {
  const settings = useSettings();
  const { isRtl } = useLocale();

  return {
    ...EXERCISE_ASSETS[exerciseKey][sex ?? settings.sex],
    mirrorStyle: { transform: [{ scaleX: isRtl === isOtherSide ? 1 : -1 }] },
  };
}
