import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  BottomSheetModal,
} from '@gorhom/bottom-sheet';
import { useIsFocused } from 'expo-router';
import { useCallback, useEffect, useRef, useState } from 'react';
import { BackHandler, Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { defineStyles } from '@/theme/theme';
import { radii, spacing } from '@/theme/tokens';

import { SheetContent, type SheetContentProps } from './SheetContent';
import { registerOpenSheet } from './SheetHost';

/** The share of a sheet's height that is text, and so grows with the font scale. */
const TEXT_HEIGHT_RATIO = 0.3;

interface SheetProps extends SheetContentProps {
  /** A snap point such as 360 or "60%". A text field or a `footer` needs one; other sheets fit their content. */
  height?: number | string;
  /** Set it to false when `onClose` may leave the sheet open, because a swipe cannot be refused. */
  canSwipeToClose?: boolean;
  /** False leaves vertical drags to the content. Keep it constant: a change remounts `children`. */
  canPanContent?: boolean;
}

/** A bottom sheet that is open for as long as it is mounted. */
export function Sheet({
  onClose,
  height,
  canSwipeToClose = true,
  canPanContent = true,
  ...contentProps
}: SheetProps) {
  const insets = useSafeAreaInsets();
  const { fontScale } = useWindowDimensions();
  const snapPoint =
    typeof height === 'number'
      ? height * (1 + TEXT_HEIGHT_RATIO * Math.max(fontScale - 1, 0))
      : height;
  const isScreenFocused = useIsFocused();
  const modalRef = useRef<BottomSheetModal>(null);
  const [isOpen, setIsOpen] = useState(false);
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
    const modal = modalRef.current;
    modal?.present();
    // Without this, a sheet that unmounts before it has opened stays in the library's portal.
    return () => modal?.dismiss();
  }, []);

  useEffect(() => registerOpenSheet(), []);

  useEffect(() => {
    if (!isScreenFocused) requestClose();
  }, [isScreenFocused, requestClose]);

  useEffect(() => {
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
        pressBehavior="none"
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        accessibilityHint={null}
      >
        <Pressable
          role="button"
          aria-label="Dismiss"
          onPress={requestClose}
          style={StyleSheet.absoluteFill}
        />
      </BottomSheetBackdrop>
    ),
    [requestClose],
  );

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      snapPoints={snapPoint ? [snapPoint] : undefined}
      enableDynamicSizing={!height}
      enablePanDownToClose={canSwipeToClose}
      enableContentPanningGesture={canPanContent}
      stackBehavior="push"
      keyboardBlurBehavior="restore"
      topInset={insets.top + spacing.lg}
      backdropComponent={renderBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      onChange={(snapIndex) => setIsOpen(snapIndex >= 0)}
      onDismiss={requestClose}
    >
      <SheetContent {...contentProps} onClose={onClose} isOpen={isOpen} />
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
}));
