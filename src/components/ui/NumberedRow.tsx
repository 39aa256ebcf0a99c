import type { ReactNode } from 'react';
import { View } from 'react-native';

import { defineStyles } from '@/theme/theme';
import { radii, spacing } from '@/theme/tokens';
import { useIsLargeText } from '@/theme/use-is-large-text';

import { ICON_TILE_SIZE } from './IconTile';
import { Text } from './Text';

/** One step of a method, as a row of a `ListGroup`. */
export function NumberedRow({ number, children }: { number: number; children: ReactNode }) {
  const styles = useThemedStyles();
  const isLargeText = useIsLargeText();

  return (
    <View accessible style={[styles.row, isLargeText && styles.stackedRow]}>
      <View style={styles.tile}>
        <Text weight="bold" color="primaryText" maxFontSizeMultiplier={1.4}>
          {number}
        </Text>
      </View>
      <View style={!isLargeText && styles.inlineText}>{children}</View>
    </View>
  );
}

const useThemedStyles = defineStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
  },
  tile: {
    width: ICON_TILE_SIZE,
    height: ICON_TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    marginTop: spacing.xs,
    borderRadius: radii.control,
    backgroundColor: colors.primarySoft,
  },
  stackedRow: { flexDirection: 'column', gap: spacing.xs },
  inlineText: { flex: 1 },
}));
