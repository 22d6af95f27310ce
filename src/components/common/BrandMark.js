// The app's mark: a walking path inside the eight-point star. `fill` is a colour value.
import { useId } from 'react';
import Svg, { Circle, Mask, Path, Rect } from 'react-native-svg';
import brandMark from '../../constants/brandMark.json';

export default function BrandMark({ size, fill }) {
  const maskId = useId();

  return (
    <Svg width={size} height={size} viewBox="0 0 100 100">
      <Mask id={maskId}>
        <Path
          d={brandMark.starPath}
          fill="white"
          stroke="white"
          strokeWidth={5}
          strokeLinejoin="round"
        />
        <Path d={brandMark.trackPath} fill="black" />
        <Circle {...brandMark.sun} fill="black" />
      </Mask>
      <Rect width={100} height={100} fill={fill} mask={`url(#${maskId})`} />
    </Svg>
  );
}
