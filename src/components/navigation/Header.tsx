import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { goBack } from '@/lib/navigation';
import { defineStyles } from '@/theme/theme';
import { MAX_CONTENT_WIDTH, spacing } from '@/theme/tokens';

interface HeaderProps {
  title: string;
  /** `tab` has a large title, `back` a back button and `close` a close button. */
  variant?: 'tab' | 'back' | 'close';
  onLeave?: () => void;
  /** A badge or a timer after the title. */
  accessory?: ReactNode;
  /** Icon buttons at the trailing edge. */
  actions?: ReactNode;
  /** From 0 to 1, drawn as a line under the header. */
  progress?: number;
}

export function Header({
  title,
  variant = 'back',
  onLeave = goBack,
  accessory,
  actions,
  progress,
}: HeaderProps) {
  const styles = useThemedStyles();
  const insets = useSafeAreaInsets();
  const isTab = variant === 'tab';

  return (
    <View style={[styles.header, { paddingTop: insets.top }]}>
      <View style={styles.row}>
        {variant === 'back' && <IconButton icon={ChevronLeft} label="Back" onPress={onLeave} />}
        {variant === 'close' && <IconButton icon={X} label="Close" onPress={onLeave} />}
        <Text
          role="heading"
          variant={isTab ? 'title' : 'heading'}
          numberOfLines={2}
          maxFontSizeMultiplier={1.3}
          style={[styles.title, isTab && styles.tabTitle]}
        >
          {title}
        </Text>
        {accessory && <View style={!actions && styles.lastAccessory}>{accessory}</View>}
        {actions}
      </View>
      {progress !== undefined && (
        <View style={[styles.progress, { width: `${100 * progress}%` }]} />
      )}
    </View>
  );
}

const useThemedStyles = defineStyles(({ colors }) => ({
  header: {
    zIndex: 1,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.surface,
  },
  row: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    minHeight: 56,
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
  },
  title: { flex: 1, margin: spacing.xs },
  tabTitle: { marginLeft: spacing.md },
  lastAccessory: { marginRight: spacing.md },
  progress: {
    position: 'absolute',
    left: 0,
    bottom: -3,
    height: 3,
    backgroundColor: colors.primary,
  },
}));
