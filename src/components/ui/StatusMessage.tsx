import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing } from '@/theme/tokens';
import { useIsLargeText } from '@/theme/use-is-large-text';

import { Button, type ButtonProps } from './Button';
import { Text } from './Text';

/** In units of the font scale. In a shorter window, an illustration pushes the action out of view. */
const MIN_ILLUSTRATED_HEIGHT = 400;

interface StatusMessageProps {
  illustration: ReactNode;
  title: string;
  /** Shown between the title and the message. */
  detail?: ReactNode;
  message: string;
  action?: ButtonProps;
  children?: ReactNode;
}

/** An empty, error or locked state: what happened, and the next step. */
export function StatusMessage({
  illustration,
  title,
  detail,
  message,
  action,
  children,
}: StatusMessageProps) {
  const isLargeText = useIsLargeText();
  const { height, fontScale } = useWindowDimensions();

  return (
    <View style={styles.container}>
      {height / fontScale >= MIN_ILLUSTRATED_HEIGHT && illustration}
      <Text role="heading" variant="heading" align="center">
        {title}
      </Text>
      {detail}
      <Text
        color="textMuted"
        align="center"
        style={isLargeText ? styles.wideMessage : styles.message}
      >
        {message}
      </Text>
      {(action ?? children) && (
        <View style={styles.actions}>
          {action && <Button {...action} />}
          {children}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.lg,
  },
  message: { maxWidth: 300 },
  wideMessage: { maxWidth: '100%' },
  actions: { minWidth: 240, maxWidth: '100%', gap: spacing.sm, marginTop: spacing.md },
});
