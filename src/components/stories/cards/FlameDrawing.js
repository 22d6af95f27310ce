// The streak flame. `size` is its height in canvas units.
import { G, Path } from 'react-native-svg';
import { useTheme } from '../../../context/ThemeContext';
import { CanvasDrawing } from '../canvas';
import { RadialLight } from '../shapes';

const OUTER_PATH =
  'M50 88C34 88 24 77 24 63C24 53 29 47 33 40C35 45 37 48 40 49C39 34 45 20 56 12C55 26 62 32 68 41C73 48 76 55 76 63C76 77 66 88 50 88Z';
const MIDDLE_PATH =
  'M50 88C40 88 34 81 34 72C34 66 37 62 40 58C41 61 43 63 45 63C45 54 48 47 54 42C55 53 66 60 66 72C66 81 60 88 50 88Z';
const INNER_PATH =
  'M50 88C45 88 42 84 42 80C42 74 48 71 51 64C53 71 58 74 58 80C58 84 55 88 50 88Z';

export default function FlameDrawing({ size, style }) {
  const { colors } = useTheme();

  return (
    <CanvasDrawing width={size} height={size} style={style}>
      <G transform={`scale(${size / 100})`}>
        <RadialLight hasBeams center={[50, 50]} radius={50} color={colors.gold} opacity={0.5} />
        <RadialLight center={[50, 56]} radius={44} color={colors.orange} opacity={0.6} />
        <Path d={OUTER_PATH} fill={colors.orange} />
        <Path d={MIDDLE_PATH} fill={colors.gold} />
        <Path d={INNER_PATH} fill={colors.onSurface} />
      </G>
    </CanvasDrawing>
  );
}
