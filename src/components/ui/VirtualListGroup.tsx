import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { defineStyles } from '@/theme/theme';
import { radii, spacing } from '@/theme/tokens';

interface VirtualListGroupProps<Item> {
  items: readonly Item[];
  getKey: (item: Item) => string;
  /** Rows are recycled, so they must keep no state. */
  renderRow: (item: Item) => ReactNode;
  /** Scrolls with the rows. */
  header?: ReactNode;
  emptyState?: ReactElement;
}

/** A `ListGroup` for long lists. It is the scrolling child of a `Screen` with the `fixed` layout. */
export function VirtualListGroup<Item>({
  items,
  getKey,
  renderRow,
  header,
  emptyState,
}: VirtualListGroupProps<Item>) {
  const styles = useThemedStyles();

  return (
    <FlashList
      data={items}
      keyExtractor={getKey}
      renderItem={({ item, index }) => (
        <View
          style={[
            styles.row,
            index === 0 && styles.firstRow,
            index === items.length - 1 && styles.lastRow,
          ]}
        >
          {renderRow(item)}
        </View>
      )}
      ListHeaderComponent={header ? <View style={styles.header}>{header}</View> : null}
      ListEmptyComponent={emptyState}
      contentContainerStyle={styles.content}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
    />
  );
}

const useThemedStyles = defineStyles(({ colors }) => ({
  content: { padding: spacing.lg },
  header: { gap: spacing.md, paddingBottom: spacing.md },
  row: {
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  firstRow: {
    borderTopWidth: 1,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  lastRow: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
}));
