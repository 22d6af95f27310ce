// A lead-in, one large `value` and its `unit`. A long value shrinks to stay on one line.
import { View } from 'react-native';
import { CARD_CONTENT_WIDTH } from '../../../constants/stories';
import { CanvasText } from '../canvas';

const MAX_VALUE_SIZE = 62;
// The widest mean advance of the digits and names that a headline shows, in font sizes.
const CHARACTER_WIDTH_RATIO = 0.62;

export default function CardHeadline({ lead, value, unit, align }) {
  const valueSize = Math.min(
    MAX_VALUE_SIZE,
    CARD_CONTENT_WIDTH / (value.length * CHARACTER_WIDTH_RATIO),
  );

  return (
    <View>
      <CanvasText size={19} align={align}>
        {lead}
      </CanvasText>
      <CanvasText size={valueSize} weight="extraBold" align={align} style={styles.value}>
        {value}
      </CanvasText>
      <CanvasText size={20} weight="bold" color="accent" align={align}>
        {unit}
      </CanvasText>
    </View>
  );
}

const styles = {
  value: { marginTop: -6, marginBottom: -12 },
};
