import { render, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';
import LottieView from 'lottie-react-native';
import { StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { createStore } from 'zustand';
import { LocaleContext } from '../../../context/LocaleContext';
import { ServicesContext } from '../../../context/ServicesContext';
import ExerciseAnimation from '../ExerciseAnimation';
import ExerciseStill from '../ExerciseStill';

// Jest resolves every asset to the same value, so the map is replaced with distinct sources.
jest.mock('../../../../assets/exercises', () => ({
  EXERCISE_ASSETS: {
    squat: {
      female: { imageAsset: 'female.svg', animation: 'female.lottie' },
      male: { imageAsset: 'male.svg', animation: 'male.lottie' },
    },
  },
}));
jest.mock('react-native-reanimated', () => ({ useReducedMotion: jest.fn(() => false) }));

function renderIllustration(element, { isRtl = false } = {}) {
  const services = { settings: { store: createStore(() => ({ settings: { sex: 'female' } })) } };
  render(element, {
    wrapper: ({ children }) => (
      <ServicesContext value={services}>
        <LocaleContext value={{ isRtl }}>{children}</LocaleContext>
      </ServicesContext>
    ),
  });
}

function getProps(componentType) {
  return screen.UNSAFE_getByType(componentType).props;
}

test('shows the character of settings.sex by default', () => {
  renderIllustration(<ExerciseStill exerciseKey="squat" size={64} />);
  expect(getProps(Image).source).toBe('female.svg');
});

test('prefers the sex prop to settings.sex', () => {
  renderIllustration(<ExerciseAnimation exerciseKey="squat" sex="male" />);
  expect(getProps(LottieView).source).toBe('male.lottie');
});

test.each([
  { isRtl: false, isOtherSide: false, scaleX: 1 },
  { isRtl: true, isOtherSide: false, scaleX: -1 },
  { isRtl: false, isOtherSide: true, scaleX: -1 },
  { isRtl: true, isOtherSide: true, scaleX: 1 },
])(
  'uses scaleX $scaleX for isRtl $isRtl and isOtherSide $isOtherSide',
  ({ isRtl, isOtherSide, scaleX }) => {
    renderIllustration(<ExerciseAnimation exerciseKey="squat" isOtherSide={isOtherSide} />, {
      isRtl,
    });
    expect(StyleSheet.flatten(screen.toJSON().props.style).transform).toEqual([{ scaleX }]);
  },
);

test('does not autoplay when mounted with isPaused', () => {
  renderIllustration(<ExerciseAnimation exerciseKey="squat" isPaused />);
  expect(getProps(LottieView).autoPlay).toBe(false);
});

test('pauses the player when isPaused becomes true', () => {
  renderIllustration(<ExerciseAnimation exerciseKey="squat" />);
  screen.rerender(<ExerciseAnimation exerciseKey="squat" isPaused />);
  expect(getProps(LottieView).ref.current.pause).toHaveBeenCalledTimes(1);
});

test('resumes the player when isPaused becomes false', () => {
  renderIllustration(<ExerciseAnimation exerciseKey="squat" isPaused />);
  screen.rerender(<ExerciseAnimation exerciseKey="squat" />);
  expect(getProps(LottieView).ref.current.resume).toHaveBeenCalledTimes(1);
});

test('shows the still instead of the player under reduced motion', () => {
  useReducedMotion.mockReturnValueOnce(true);
  renderIllustration(<ExerciseAnimation exerciseKey="squat" />);
  expect(getProps(Image).source).toBe('female.svg');
  expect(screen.UNSAFE_queryByType(LottieView)).toBeNull();
});
