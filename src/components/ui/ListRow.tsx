import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '@/theme/colors';
import { spacing } from '@/theme/tokens';

import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: LucideIcon;
  tone?: Tone;
  /** Replaces the chevron. */
  trailing?: ReactNode;
  isLocked?: boolean;
  onPress?: () => void;
}

export function ListRow({
  title,
  subtitle,
  icon,
  tone,
  trailing,
  isLocked,
  onPress,
}: ListRowProps) {
  const content = (
    <>
      {icon && <IconTile icon={icon} tone={isLocked ? 'neutral' : tone} />}
      <View style={styles.text}>
        <Text weight="medium">{title}</Text>
        {subtitle ? (
          <Text variant="footnote" color="textMuted">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {isLocked ? <Icon icon={Lock} size={18} /> : trailing}
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;

  const lockedLabel = [title, subtitle, 'locked'].filter(Boolean).join(', ');
  return (
    <Touchable
      aria-label={isLocked ? lockedLabel : undefined}
      onPress={() => onPress()}
      style={styles.row}
    >
      {content}
      {!isLocked && !trailing && <Icon icon={ChevronRight} size={18} />}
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
  text: { flex: 1 },
});
