import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ColorName } from '@/theme/colors';
import { defineStyles, useTheme } from '@/theme/theme';
import { radii, spacing } from '@/theme/tokens';

export interface ProgressBarProps {
  label: string;
  percent: number;
  color?: ColorName;
  /** Draws a tick, such as a pass line. */
  markerPercent?: number;
  /** What a screen reader speaks as the value, instead of `percent`. */
  valueText?: string;
  /** Drawn above the bar, as part of the same screen reader element. */
  children?: ReactNode;
}

export function ProgressBar({
  label,
  percent,
  color = 'primary',
  markerPercent,
  valueText,
  children,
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
      aria-valuetext={valueText}
      style={styles.container}
    >
      {children}
      <View style={styles.track}>
        <View style={[styles.fill, { width: `${percent}%`, backgroundColor: colors[color] }]} />
        {markerPercent !== undefined && (
          <View style={[styles.marker, { left: `${markerPercent}%` }]} />
        )}
      </View>
    </View>
  );
}

const useThemedStyles = defineStyles(({ colors }) => ({
  container: { gap: spacing.sm },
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
