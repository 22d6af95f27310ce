// A view with LottieView's props and imperative methods.
import { useImperativeHandle } from 'react';
import { View } from 'react-native';

export default function LottieView({ ref, ...viewProps }) {
  useImperativeHandle(
    ref,
    () => ({ play: jest.fn(), pause: jest.fn(), resume: jest.fn(), reset: jest.fn() }),
    [],
  );
  return <View {...viewProps} />;
}
