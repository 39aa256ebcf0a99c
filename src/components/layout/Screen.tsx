import { BottomTabBarHeightContext } from 'expo-router/js-tabs';
import { type ReactNode, type Ref, use, useState } from 'react';
import { ScrollView, View } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  KeyboardToolbar,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { defineStyles } from '@/theme/theme';
import { MAX_CONTENT_WIDTH, spacing } from '@/theme/tokens';

const KEYBOARD_TOOLBAR_HEIGHT = 52;

interface ScreenProps {
  header?: ReactNode;
  /** Pinned below the content. It holds the screen's primary action. */
  footer?: ReactNode;
  children: ReactNode;
  /**
   * - `scroll`: the content scrolls.
   * - `form`: it also keeps the focused field and the footer above the keyboard.
   * - `numberForm`: it also adds a toolbar, because iOS number pads have no Return key.
   * - `fixed`: the content fills the screen and does its own scrolling and padding.
   */
  layout?: 'scroll' | 'form' | 'numberForm' | 'fixed';
  scrollViewRef?: Ref<ScrollView>;
  /** A new value remounts the scrolling content, which returns it to the top. */
  contentKey?: string;
}

export function Screen({
  header,
  footer,
  children,
  layout = 'scroll',
  scrollViewRef,
  contentKey,
}: ScreenProps) {
  const styles = useThemedStyles();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const [viewportHeight, setViewportHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);

  const isInTabs = use(BottomTabBarHeightContext) !== undefined;
  const isForm = layout === 'form' || layout === 'numberForm';
  const toolbarHeight = layout === 'numberForm' ? KEYBOARD_TOOLBAR_HEIGHT : 0;
  const bottomInset = isInTabs ? 0 : insets.bottom;
  const contentInset = footer ? 0 : bottomInset;
  const isFooterPlain = !header || isInTabs;
  const isOverflowing = contentHeight > viewportHeight + spacing.lg;
  const scrollProps = {
    // A hardware keyboard can then scroll content that has no control.
    tabIndex: 0,
    keyboardShouldPersistTaps: 'handled',
    contentContainerStyle: [
      styles.column,
      styles.content,
      { paddingBottom: contentInset + spacing.lg },
    ],
    children,
    // A plain footer shows a divider only while content continues beneath it.
    ...(isFooterPlain && {
      onLayout: ({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height),
      onContentSizeChange: (_width, height) => setContentHeight(height),
    }),
  } satisfies ScrollView['props'];

  const footerBar = footer && (
    <View
      style={[
        styles.footerBar,
        isFooterPlain && styles.plainFooter,
        isFooterPlain && !isOverflowing && styles.hiddenDivider,
      ]}
    >
      <View
        onLayout={isForm ? (event) => setFooterHeight(event.nativeEvent.layout.height) : undefined}
        style={[styles.column, styles.footer, { marginBottom: bottomInset }]}
      >
        {footer}
      </View>
    </View>
  );

  return (
    <View style={[styles.screen, !header && { paddingTop: insets.top }]}>
      {header}
      {layout === 'scroll' && <ScrollView key={contentKey} ref={scrollViewRef} {...scrollProps} />}
      {isForm && (
        <KeyboardAwareScrollView
          key={contentKey}
          extraKeyboardSpace={toolbarHeight}
          bottomOffset={footerHeight + toolbarHeight + spacing.xxl}
          {...scrollProps}
        />
      )}
      {layout === 'fixed' && (
        <View style={[styles.column, styles.fixedContent, { paddingBottom: contentInset }]}>
          {children}
        </View>
      )}
      {footerBar && isForm ? (
        <KeyboardStickyView offset={{ opened: bottomInset - toolbarHeight }}>
          {footerBar}
        </KeyboardStickyView>
      ) : (
        footerBar
      )}
      {layout === 'numberForm' && <KeyboardToolbar />}
    </View>
  );
}

const useThemedStyles = defineStyles(({ colors }) => ({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: colors.background },
  column: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: spacing.lg,
  },
  content: { flexGrow: 1, gap: spacing.md, paddingTop: spacing.lg },
  fixedContent: { flex: 1, paddingHorizontal: 0 },
  footer: { gap: spacing.sm, paddingVertical: spacing.md },
  footerBar: { borderTopWidth: 1, borderTopColor: colors.border, backgroundColor: colors.surface },
  plainFooter: { backgroundColor: colors.background },
  hiddenDivider: { borderTopColor: colors.background },
}));
