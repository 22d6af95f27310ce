// A Card for rows of seven days. On a narrow screen it covers the gutters, so that each day is as
// wide as a touch target.
import { StyleSheet } from 'react-native';
import { spacing } from '../../constants/theme';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { Card } from '../common';

export default function CalendarCard(cardProps) {
  return <Card style={useIsNarrowScreen() && styles.fullWidth} {...cardProps} />;
}

const styles = StyleSheet.create({
  fullWidth: {
    marginHorizontal: -spacing.lg,
    borderRadius: 0,
    borderStartWidth: 0,
    borderEndWidth: 0,
  },
});
