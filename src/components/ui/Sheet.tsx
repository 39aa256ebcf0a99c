import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  BottomSheetModal,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useCallback, useEffect, useRef } from 'react';
import { BackHandler, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { defineStyles } from '@/theme/theme';
import { MAX_CONTENT_WIDTH, radii, spacing } from '@/theme/tokens';

import { IconButton } from './IconButton';
import { Text } from './Text';

interface SheetProps {
  title: string;
  children: ReactNode;
  /** Called for the close button, the backdrop, a swipe down and Android Back. */
  onClose: () => void;
  titleAccessory?: ReactNode;
  /** A snap point such as 360 or "60%". A sheet with a text field needs one; others fit their content. */
  height?: number | string;
  /** Set it to false when `onClose` may leave the sheet open, because a swipe cannot be refused. */
  canSwipeToClose?: boolean;
}

/** A bottom sheet that is open for as long as it is mounted. */
export function Sheet({
  title,
  children,
  onClose,
  titleAccessory,
  height,
  canSwipeToClose = true,
}: SheetProps) {
  const styles = useThemedStyles();
  const insets = useSafeAreaInsets();
  const modalRef = useRef<BottomSheetModal>(null);
  // Null after unmounting, when the library still reports the end of its closing animation.
  const onCloseRef = useRef<(() => void) | null>(null);
  const requestClose = useCallback(() => onCloseRef.current?.(), []);

  useEffect(() => {
    onCloseRef.current = onClose;
    return () => {
      onCloseRef.current = null;
    };
  }, [onClose]);

  useEffect(() => {
    modalRef.current?.present();
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      requestClose();
      return true;
    });
    return () => subscription.remove();
  }, [requestClose]);

  const renderBackdrop = useCallback(
    (props: BottomSheetBackdropProps) => (
      <BottomSheetBackdrop
        {...props}
        appearsOnIndex={0}
        disappearsOnIndex={-1}
        pressBehavior={0}
        onPress={requestClose}
        accessibilityLabel="Dismiss"
        accessibilityHint="Closes the sheet"
      />
    ),
    [requestClose],
  );

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      snapPoints={height ? [height] : undefined}
      enableDynamicSizing={!height}
      enablePanDownToClose={canSwipeToClose}
      stackBehavior="push"
      keyboardBlurBehavior="restore"
      topInset={insets.top + spacing.lg}
      backdropComponent={renderBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      onDismiss={requestClose}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={onClose}
          style={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
        >
          <View style={styles.titleRow}>
            <Text role="heading" variant="heading" style={styles.title}>
              {title}
            </Text>
            {titleAccessory}
            <IconButton icon={X} label="Close" color="textMuted" onPress={onClose} />
          </View>
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

function SheetBackground({ style }: BottomSheetBackgroundProps) {
  const styles = useThemedStyles();
  return <View style={[style, styles.background]} />;
}

function SheetHandle() {
  const styles = useThemedStyles();
  return <View style={styles.handle} />;
}

const useThemedStyles = defineStyles(({ colors }) => ({
  background: {
    pointerEvents: 'none',
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginTop: spacing.sm,
    marginBottom: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.borderStrong,
  },
  content: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    marginRight: -spacing.md,
    marginBottom: -spacing.xs,
  },
  title: { flex: 1 },
}));
