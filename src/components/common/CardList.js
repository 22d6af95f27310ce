// A virtualized list of cards inside the screen's gutters. It takes the props of FlatList.
import { FlatList, StyleSheet } from 'react-native';
import { spacing } from '../../constants/theme';

export default function CardList(listProps) {
  return (
    <FlatList
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
      contentContainerStyle={styles.content}
      ListHeaderComponentStyle={styles.header}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.lg,
  },
  header: { gap: spacing.md },
});
