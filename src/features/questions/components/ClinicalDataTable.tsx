import { StyleSheet, View } from 'react-native';

import type { ClinicalDatum } from '@/api/types';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { MAX_CONTENT_WIDTH, spacing } from '@/theme/tokens';
import { useIsCompact } from '@/theme/use-is-compact';

const AVERAGE_CHARACTER_WIDTH = 9;
/** The margins, padding and gaps around two columns. */
const TWO_COLUMN_SPACING = 104;

export function ClinicalDataTable({ data }: { data: ClinicalDatum[] }) {
  const longestRowLength = Math.max(...data.map(({ label, value }) => label.length + value.length));
  const twoColumnWidth = 2 * longestRowLength * AVERAGE_CHARACTER_WIDTH + TWO_COLUMN_SPACING;
  const isSingleColumn = useIsCompact(twoColumnWidth) || twoColumnWidth > MAX_CONTENT_WIDTH;

  const splitIndex = Math.ceil(data.length / 2);
  const columns = isSingleColumn ? [data] : [data.slice(0, splitIndex), data.slice(splitIndex)];

  return (
    <Card style={styles.table}>
      {columns.map((column, columnIndex) => (
        <View key={columnIndex} style={styles.column}>
          {column.map(({ label, value }, rowIndex) => (
            <View key={rowIndex} accessible style={styles.row}>
              <Text variant="callout" color="textMuted">
                {label}
              </Text>
              <Text variant="callout" weight="semibold" align="right" style={styles.value}>
                {value}
              </Text>
            </View>
          ))}
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  table: { flexDirection: 'row', gap: spacing.xl, paddingVertical: 14 },
  column: { flex: 1, gap: spacing.sm },
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  value: { flexGrow: 1, flexShrink: 1 },
});
