import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { spacing } from '@/theme/tokens';
import { useIsCompact } from '@/theme/use-is-compact';

import { EmptyFilterMessage } from './EmptyFilterMessage';
import { ItemFilterControl } from './ItemFilterControl';
import { PaceBadge } from './PaceBadge';
import { QuestionGridCell } from './QuestionGridCell';
import type { Exam } from '../db/exam-queries';
import { filterItems, type ItemFilter } from '../utils/exam-items';

const GRID_FILTERS: ItemFilter[] = ['all', 'unanswered', 'flagged'];
const MAX_HEIGHT_RATIO = 0.85;
const ROW_HEIGHT = 52;
/** Just under 100, so that a rounding error cannot wrap the last cell of a row. */
const ROW_WIDTH_PERCENT = 99.9;
/** Leaves room for the message of an empty filter. */
const MIN_ROW_COUNT = 5;
/** The handle, the title, the filter and the footer at the default text size. */
const PINNED_HEIGHT = 200;
/** In a narrower window, six cells in a row would be smaller than the minimum target. */
const SIX_COLUMN_MIN_WIDTH = 340;

interface QuestionGridSheetProps {
  exam: Exam;
  onSelect: (index: number) => void;
  onSubmit: () => void;
  onClose: () => void;
}

export function QuestionGridSheet({ exam, onSelect, onSubmit, onClose }: QuestionGridSheetProps) {
  const { height: windowHeight } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const columnCount = useIsCompact(SIX_COLUMN_MIN_WIDTH) ? 5 : 6;
  const [filter, setFilter] = useState<ItemFilter>('all');

  const visibleItems = filterItems(exam.items, filter);
  const unansweredCount = filterItems(exam.items, 'unanswered').length;
  const rowCount = Math.max(MIN_ROW_COUNT, Math.ceil(exam.length / columnCount));
  const contentHeight = rowCount * ROW_HEIGHT + PINNED_HEIGHT + insets.bottom;
  const previousRowIndex = Math.max(0, Math.floor(exam.currentIndex / columnCount) - 1);

  return (
    <Sheet
      title={`${exam.length - unansweredCount} of ${exam.length} answered`}
      titleAccessory={
        exam.endsAt !== null && <PaceBadge endsAt={exam.endsAt} unansweredCount={unansweredCount} />
      }
      height={Math.min(contentHeight, MAX_HEIGHT_RATIO * windowHeight)}
      toolbar={<ItemFilterControl filters={GRID_FILTERS} value={filter} onChange={setFilter} />}
      footer={<Button label="Submit exam" onPress={onSubmit} />}
      scrollOffset={filter === 'all' ? previousRowIndex * ROW_HEIGHT : 0}
      onClose={onClose}
    >
      {visibleItems.length === 0 ? (
        <EmptyFilterMessage filter={filter} />
      ) : (
        <View style={styles.grid}>
          {visibleItems.map((item) => (
            <View
              key={item.index}
              style={[styles.cell, { width: `${ROW_WIDTH_PERCENT / columnCount}%` }]}
            >
              <QuestionGridCell
                item={item}
                isCurrent={item.index === exam.currentIndex}
                onPress={() => onSelect(item.index)}
              />
            </View>
          ))}
        </View>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { height: ROW_HEIGHT, padding: spacing.xs },
});
