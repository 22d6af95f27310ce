// SVG shapes that several cards share.
import { useId } from 'react';
import { Circle, Defs, Path, RadialGradient, Stop } from 'react-native-svg';
import brandMark from '../../constants/brandMark.json';

const BEAM_COUNT = 16;

/** Returns [x, y] at `radius` from `center`, after `turn` (0 to 1) clockwise from the top. */
export function getPolarPoint([centerX, centerY], radius, turn) {
  const angle = turn * 2 * Math.PI;
  return [centerX + radius * Math.sin(angle), centerY - radius * Math.cos(angle)];
}

/** The app's eight-point star. The remaining props are those of Path. */
export function StarShape({ center: [x, y], size, ...pathProps }) {
  const transform = `translate(${x - size / 2} ${y - size / 2}) scale(${size / 100})`;
  return (
    <Path d={brandMark.starPath} transform={transform} strokeLinejoin="round" {...pathProps} />
  );
}

/** Light that fades out toward `radius`: a disc, or separate beams with `hasBeams`. */
export function RadialLight({ center, radius, color, opacity, hasBeams = false }) {
  const gradientId = useId();
  const circleProps = { cx: center[0], cy: center[1], r: radius };
  const fill = `url(#${gradientId})`;
  const beamPath = Array.from({ length: BEAM_COUNT }, (_, index) => {
    const corners = [index - 0.22, index + 0.22].map((position) =>
      getPolarPoint(center, radius, position / BEAM_COUNT),
    );
    return `M${center}L${corners.join('L')}Z`;
  }).join('');

  return (
    <>
      <Defs>
        <RadialGradient id={gradientId} gradientUnits="userSpaceOnUse" {...circleProps}>
          <Stop offset={0} stopColor={color} stopOpacity={opacity} />
          <Stop offset={1} stopColor={color} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      {hasBeams ? <Path d={beamPath} fill={fill} /> : <Circle {...circleProps} fill={fill} />}
    </>
  );
}
