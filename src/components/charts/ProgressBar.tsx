import { View } from 'react-native';

import type { ColorName } from '@/theme/colors';
import { defineStyles, useTheme } from '@/theme/theme';
import { radii } from '@/theme/tokens';

export interface ProgressBarProps {
  label: string;
  percent: number;
  color?: ColorName;
  /** Draws a tick, such as a pass line. */
  markerPercent?: number;
}

export function ProgressBar({
  label,
  percent,
  color = 'primary',
  markerPercent,
}: ProgressBarProps) {
  const styles = useThemedStyles();
  const { colors } = useTheme();

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.floor(percent)}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor: colors[color] }]} />
      {markerPercent !== undefined && (
        <View style={[styles.marker, { left: `${markerPercent}%` }]} />
      )}
    </View>
  );
}

const useThemedStyles = defineStyles(({ colors }) => ({
  track: { height: 6, borderRadius: radii.pill, backgroundColor: colors.surfaceMuted },
  fill: { height: 6, maxWidth: '100%', borderRadius: radii.pill },
  marker: {
    position: 'absolute',
    top: -4,
    width: 2,
    height: 14,
    borderRadius: 1,
    backgroundColor: colors.text,
  },
}));
