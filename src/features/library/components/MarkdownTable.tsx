import { useWindowDimensions, View } from 'react-native';

import { ListGroup } from '@/components/ui/ListGroup';
import { Text } from '@/components/ui/Text';
import { defineStyles } from '@/theme/theme';
import { MAX_CONTENT_WIDTH, spacing } from '@/theme/tokens';

import { calculateColumnWeights, COLUMN_GAP } from '../utils/table-layout';

/** The screen margin, the border and the row padding on both sides. */
const HORIZONTAL_INSET = 2 * (spacing.lg + 1 + spacing.md);

interface RowProps {
  headers: string[];
  cells: string[];
}

function describeRow({ headers, cells }: RowProps): string {
  return cells.map((cell, index) => `${headers[index]}: ${cell}`).join('. ');
}

/** A stacked row labels its values only if it has several, so a lone value is named here. */
function describeStackedColumns(headers: string[]): string | undefined {
  return headers.length === 2 ? headers.join(' · ') : headers[0];
}

/** A grid where the columns fit, and otherwise a labeled block for each row. `rows[0]` is the header. */
export function MarkdownTable({ rows }: { rows: string[][] }) {
  const styles = useThemedStyles();
  const { width, fontScale } = useWindowDimensions();
  const availableWidth = Math.min(width, MAX_CONTENT_WIDTH) - HORIZONTAL_INSET;
  const weights = calculateColumnWeights(rows, availableWidth, fontScale);
  const [headers = [], ...bodyRows] = rows;

  return (
    <ListGroup hasIcons={false}>
      <View aria-hidden style={[styles.gridRow, styles.header]}>
        {(weights ?? [1]).map((flex, index) => (
          <Text key={index} variant="footnote" weight="semibold" color="textMuted" style={{ flex }}>
            {weights ? headers[index] : describeStackedColumns(headers)}
          </Text>
        ))}
      </View>
      {bodyRows.map((cells, index) => (
        <View key={index} accessible role="group" aria-label={describeRow({ headers, cells })}>
          {weights ? (
            <GridRow cells={cells} weights={weights} />
          ) : (
            <StackedRow headers={headers} cells={cells} />
          )}
        </View>
      ))}
    </ListGroup>
  );
}

function GridRow({ cells, weights }: { cells: string[]; weights: number[] }) {
  const styles = useThemedStyles();

  return (
    <View style={styles.gridRow}>
      {weights.map((flex, index) => (
        <Text
          key={index}
          variant="footnote"
          weight={index === 0 ? 'semibold' : undefined}
          style={{ flex }}
        >
          {cells[index]}
        </Text>
      ))}
    </View>
  );
}

function StackedRow({ headers, cells: [title, ...values] }: RowProps) {
  const styles = useThemedStyles();

  return (
    <View style={styles.stackedRow}>
      <Text variant="callout" weight="semibold">
        {title}
      </Text>
      {values.map((value, index) => (
        <View key={index}>
          {values.length > 1 && (
            <Text variant="caption" weight="medium" color="primaryText">
              {headers[index + 1]}
            </Text>
          )}
          <Text variant="footnote">{value}</Text>
        </View>
      ))}
    </View>
  );
}

const useThemedStyles = defineStyles(({ colors }) => ({
  header: { backgroundColor: colors.surfaceMuted },
  gridRow: {
    flexDirection: 'row',
    gap: COLUMN_GAP,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
  },
  stackedRow: { gap: 6, padding: spacing.md },
}));
