// A full-width ChoiceTile with a `title` at the start and a `detail` at the end.
import { StyleSheet } from 'react-native';
import { sizes, spacing } from '../../constants/theme';
import AppText from './AppText';
import ChoiceTile from './ChoiceTile';

export default function ChoiceRow({ title, detail, isSelected, ...tileProps }) {
  return (
    <ChoiceTile isSelected={isSelected} style={styles.row} {...tileProps}>
      <AppText weight="bold" color={isSelected ? 'accent' : 'onSurface'}>
        {title}
      </AppText>
      <AppText variant="caption" color="onSurfaceVariant">
        {detail}
      </AppText>
    </ChoiceTile>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    minHeight: sizes.button,
  },
});
