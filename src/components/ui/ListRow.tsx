import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '@/theme/colors';
import { spacing } from '@/theme/tokens';
import { useIsLargeText } from '@/theme/use-is-large-text';

import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: LucideIcon;
  tone?: Tone;
  /** Replaces the chevron, or follows the subtitle at large text sizes. */
  badge?: ReactNode;
  /** An icon or a control that replaces the chevron. */
  trailing?: ReactNode;
  isLocked?: boolean;
  onPress?: () => void;
}

export function ListRow({
  title,
  subtitle,
  icon,
  tone,
  badge,
  trailing,
  isLocked,
  onPress,
}: ListRowProps) {
  const isLargeText = useIsLargeText();
  const chevron = onPress && <Icon icon={ChevronRight} size={18} />;
  const inlineBadge = !isLargeText && badge;
  const accessory = isLocked ? <Icon icon={Lock} size={18} /> : inlineBadge || trailing || chevron;
  // Beside an icon, large text would break inside words, so the icon is stacked or hidden.
  const isIconHidden = isLargeText && Boolean(accessory);
  const isStacked = isLargeText && !accessory;
  const rowStyle = [styles.row, isLargeText && styles.wideRow, isStacked && styles.stackedRow];

  const content = (
    <>
      {icon && !isIconHidden && (
        <View style={!accessory && styles.topIcon}>
          <IconTile icon={icon} tone={isLocked ? 'neutral' : tone} />
        </View>
      )}
      <View style={!isStacked && styles.inlineText}>
        <Text weight="medium">{title}</Text>
        {subtitle ? (
          <Text variant="footnote" color="textMuted">
            {subtitle}
          </Text>
        ) : null}
        {isLargeText && !isLocked && badge ? <View style={styles.badge}>{badge}</View> : null}
      </View>
      {accessory}
    </>
  );

  if (!onPress) return <View style={rowStyle}>{content}</View>;

  const lockedLabel = [title, subtitle, 'locked'].filter(Boolean).join(', ');
  return (
    <Touchable
      aria-label={isLocked ? lockedLabel : undefined}
      onPress={() => onPress()}
      style={rowStyle}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 62,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
  },
  wideRow: { gap: spacing.xs, paddingLeft: spacing.md, paddingRight: spacing.sm },
  stackedRow: { flexDirection: 'column', alignItems: 'stretch' },
  topIcon: { alignSelf: 'flex-start', marginTop: 3 },
  inlineText: { flex: 1 },
  badge: { alignItems: 'flex-start', marginVertical: spacing.xs },
});
