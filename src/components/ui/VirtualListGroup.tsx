import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import { View } from 'react-native';

import { defineStyles } from '@/theme/theme';
import { radii, spacing } from '@/theme/tokens';

const END_THRESHOLD_IN_SCREENS = 2;

interface VirtualListGroupProps<Item> {
  items: readonly Item[];
  getKey: (item: Item) => string;
  /** Rows are recycled, so they must keep no state. */
  renderRow: (item: Item) => ReactNode;
  /** Scrolls with the rows. */
  header?: ReactNode;
  emptyState?: ReactElement;
  /** The list scrolls to its top when this changes, for example with a search. */
  scrollResetKey?: string;
  /** Called when scrolling nears the last item. */
  onEndReached?: () => void;
}

/** A `ListGroup` for long lists. It is the scrolling child of a `Screen` with the `fixed` layout. */
export function VirtualListGroup<Item>({
  items,
  getKey,
  renderRow,
  header,
  emptyState,
  scrollResetKey,
  onEndReached,
}: VirtualListGroupProps<Item>) {
  const styles = useThemedStyles();
  const listRef = useRef<FlashListRef<Item>>(null);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [scrollResetKey]);

  return (
    <FlashList
      ref={listRef}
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
      onEndReached={onEndReached}
      onEndReachedThreshold={END_THRESHOLD_IN_SCREENS}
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
  // FlashList ignores a 1-pixel change in height, so only the last row may have an extra border.
  row: {
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  firstRow: { borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  lastRow: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
}));
