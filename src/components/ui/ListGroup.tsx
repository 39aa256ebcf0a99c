import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { defineStyles } from '@/theme/theme';
import { spacing } from '@/theme/tokens';
import { useIsLargeText } from '@/theme/use-is-large-text';

import { Card } from './Card';
import { ICON_TILE_SIZE } from './IconTile';

interface ListGroupProps {
  children: ReactNode;
  /** Whether the dividers start after the rows' icon tiles. */
  hasIcons?: boolean;
}

export function ListGroup({ children, hasIcons = true }: ListGroupProps) {
  const styles = useThemedStyles();
  const isDividerInset = !useIsLargeText() && hasIcons;
  const rows = Children.toArray(children).filter(isValidElement);

  return (
    <Card style={styles.group}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <View style={[styles.divider, isDividerInset && styles.insetDivider]} />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const useThemedStyles = defineStyles(({ colors }) => ({
  group: { padding: 0, gap: 0, overflow: 'hidden' },
  divider: { height: 1, backgroundColor: colors.border },
  insetDivider: { marginLeft: spacing.lg + ICON_TILE_SIZE + spacing.md },
}));
