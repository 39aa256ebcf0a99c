import { BottomSheetScrollView, type BottomSheetScrollViewMethods } from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useEffect, useRef } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_CONTENT_WIDTH, MIN_TARGET_SIZE, spacing } from '@/theme/tokens';

import { IconButton } from './IconButton';
import { Text } from './Text';

export interface SheetContentProps {
  title: string;
  children: ReactNode;
  /** Called for the close button, the backdrop, a swipe down and Android Back. */
  onClose: () => void;
  titleAccessory?: ReactNode;
  /** Controls between the title and `children`. */
  toolbar?: ReactNode;
  /** Pinned below `children`. With it, the title and `toolbar` are pinned too. */
  footer?: ReactNode;
  /** In a sheet with a `footer`, `children` scroll to this offset on opening and when it changes. */
  scrollOffset?: number;
}

/** The layout inside a `Sheet`. */
export function SheetContent({
  title,
  children,
  onClose,
  titleAccessory,
  toolbar,
  footer,
  scrollOffset = 0,
  isOpen,
}: SheetContentProps & { isOpen: boolean }) {
  const insets = useSafeAreaInsets();
  const scrollViewRef = useRef<BottomSheetScrollViewMethods>(null);

  useEffect(() => {
    // The library locks scrolling until the opening animation ends.
    if (isOpen) scrollViewRef.current?.scrollTo({ y: scrollOffset, animated: false });
  }, [isOpen, scrollOffset]);

  const dialogProps = {
    role: 'dialog',
    // View ignores aria-modal. This prop also prevents flattening, which would drop the escape handler.
    accessibilityViewIsModal: true,
    'aria-label': title,
    onAccessibilityEscape: onClose,
  } satisfies ViewProps;
  const dialogStyle = [styles.dialog, { paddingBottom: insets.bottom + spacing.lg }];
  const header = (
    <>
      <View style={styles.titleRow}>
        <View style={styles.title}>
          <Text role="heading" variant="heading" style={styles.titleText}>
            {title}
          </Text>
          {titleAccessory}
        </View>
        <IconButton icon={X} label="Close" color="textMuted" onPress={onClose} />
      </View>
      {toolbar}
    </>
  );

  if (footer) {
    return (
      <View {...dialogProps} style={[dialogStyle, styles.pinnedDialog]}>
        {header}
        <BottomSheetScrollView
          ref={scrollViewRef}
          contentContainerStyle={styles.scrollContent}
          keyboardShouldPersistTaps="handled"
        >
          {children}
        </BottomSheetScrollView>
        {footer}
      </View>
    );
  }

  return (
    <BottomSheetScrollView keyboardShouldPersistTaps="handled">
      <View {...dialogProps} style={dialogStyle}>
        {header}
        {children}
      </View>
    </BottomSheetScrollView>
  );
}

const styles = StyleSheet.create({
  dialog: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  scrollContent: { gap: spacing.md },
  pinnedDialog: { flex: 1 },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    marginRight: -spacing.md,
    marginBottom: -spacing.xs,
  },
  title: {
    flex: 1,
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  titleText: { flexShrink: 1 },
});
