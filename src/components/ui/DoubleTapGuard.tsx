import { useEffect, useState } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

export const DOUBLE_TAP_INTERVAL_MS = 300;

/** True for `DOUBLE_TAP_INTERVAL_MS` after the component mounts. */
export function useIsBlockingTaps(): boolean {
  const [isBlocking, setIsBlocking] = useState(true);

  useEffect(() => {
    const timer = setTimeout(() => setIsBlocking(false), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, []);

  return isBlocking;
}

/**
 * Ignores touches briefly after it mounts. It wraps controls that appear where the student has just
 * tapped, so that the second half of a double tap cannot press one.
 */
export function DoubleTapGuard({ style, ...props }: ViewProps) {
  const isBlocking = useIsBlockingTaps();

  // Without `collapsable`, the view is flattened when blocking ends, which reparents its children.
  return <View {...props} collapsable={false} style={[style, isBlocking && styles.blocking]} />;
}

const styles = StyleSheet.create({ blocking: { pointerEvents: 'none' } });
