import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { spacing } from '@/theme/tokens';

/** A card's title, with `children` at the trailing edge, or below it when they do not fit. */
export function CardHeader({ title, children }: { title: string; children?: ReactNode }) {
  return (
    <View style={[styles.row, styles.header]}>
      <Text role="heading" variant="heading" style={styles.title}>
        {title}
      </Text>
      <View style={styles.row}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
  },
  header: { justifyContent: 'space-between' },
  title: { flexShrink: 1 },
});
