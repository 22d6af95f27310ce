// Square grid lines that fill `frame` and cross at `origin`, inside an Svg.
import { range as listNumbers } from 'd3-array';
import { Path } from 'react-native-svg';
import { useTheme } from '../../context/ThemeContext';

function listLineOffsets(start, length, origin, cellSize) {
  const firstOffset = origin - Math.floor((origin - start) / cellSize) * cellSize;
  return listNumbers(firstOffset, start + length, cellSize).map(Math.round);
}

export default function GridLines({ frame: { x, y, width, height }, origin, cellSize }) {
  const { colors } = useTheme();
  const commands = [
    ...listLineOffsets(x, width, origin[0], cellSize).map((lineX) => `M${lineX},${y}v${height}`),
    ...listLineOffsets(y, height, origin[1], cellSize).map((lineY) => `M${x},${lineY}h${width}`),
  ];
  return <Path d={commands.join('')} stroke={colors.outline} strokeWidth={0.75} fill="none" />;
}
