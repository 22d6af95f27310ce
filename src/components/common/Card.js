// A flat card with a hairline border. With onPress it is a button and needs a `label`.
// `latticeColor` adds the star lattice of hero cards.
import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../constants/theme';
import { useStyles } from '../../context/ThemeContext';
import StarLattice from './StarLattice';
import Touchable from './Touchable';

export default function Card({ latticeColor, style, children, ...containerProps }) {
  const styles = useStyles(createStyles);
  const Container = containerProps.onPress ? Touchable : View;

  return (
    <Container style={[styles.card, style]} {...containerProps}>
      {latticeColor && <StarLattice color={latticeColor} />}
      {children}
    </Container>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    card: {
      gap: spacing.md,
      padding: spacing.lg,
      borderRadius: radii.card,
      borderWidth: 1,
      borderColor: colors.outline,
      backgroundColor: colors.surface,
      overflow: 'hidden',
    },
  });
