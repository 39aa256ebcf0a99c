import { StyleSheet, View } from 'react-native';

import { useIsBlockingTaps } from './DoubleTapGuard';

/**
 * Covers its parent briefly after it mounts. Unlike `DoubleTapGuard` it wraps nothing, so a new
 * `key` starts it again without remounting the controls under it.
 */
export function DoubleTapOverlay() {
  const isBlocking = useIsBlockingTaps();

  // Without `collapsable`, an empty view is flattened away and receives no touches.
  return isBlocking && <View collapsable={false} style={StyleSheet.absoluteFill} />;
}
