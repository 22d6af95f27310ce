// A virtualized list of cards inside the screen's gutters. It takes the props of FlatList.
import { FlatList, StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';

// Not `gap`: when the render window ends between two cells, FlatList mounts every remaining row.
function CardSeparator() {
  return <View style={styles.separator} />;
}

export default function CardList(listProps) {
  return (
    <FlatList
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
      contentContainerStyle={styles.content}
      ItemSeparatorComponent={CardSeparator}
      ListHeaderComponentStyle={styles.header}
      ListFooterComponentStyle={styles.footer}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.lg,
  },
  header: { gap: spacing.md, paddingBottom: spacing.sm },
  footer: { paddingTop: spacing.sm },
  separator: { height: spacing.sm },
});
