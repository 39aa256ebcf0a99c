import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { usePassLinePercent } from '@/features/progress/hooks/use-pass-line';
import { useTheme } from '@/theme/theme';
import { radii, spacing } from '@/theme/tokens';

import { formatScoreRange } from '../utils/describe-readiness';
import type { ScoreRange } from '../utils/score-range';

const TRACK_HEIGHT = 10;
const PALETTES = {
  card: { track: 'surfaceMuted', marker: 'text', label: 'textMuted' },
  hero: { track: 'heroTrack', marker: 'onHero', label: 'onHeroMuted' },
} as const;

interface RangeBarProps {
  range: ScoreRange;
  variant?: keyof typeof PALETTES;
}

/** Draws `range` and the pass line on a scale from 0 to 100%. */
export function RangeBar({ range, variant = 'card' }: RangeBarProps) {
  const { colors } = useTheme();
  const passLinePercent = usePassLinePercent();
  const palette = PALETTES[variant];

  return (
    <View
      accessible
      role="img"
      aria-label={`${formatScoreRange(range)}, against a pass line of ${passLinePercent}%`}
      style={styles.chart}
    >
      <View style={[styles.track, { backgroundColor: colors[palette.track] }]}>
        <View
          style={[
            styles.track,
            {
              left: `${range.lowPercent}%`,
              width: `${range.highPercent - range.lowPercent}%`,
              backgroundColor: range.lowPercent < passLinePercent ? colors.accent : colors.primary,
            },
          ]}
        />
        <View
          style={[
            styles.marker,
            { left: `${passLinePercent}%`, backgroundColor: colors[palette.marker] },
          ]}
        />
      </View>
      <Text
        variant="caption"
        color={palette.label}
        align="center"
        // Centers the label under the marker.
        style={{ marginLeft: `${2 * passLinePercent - 100}%` }}
      >
        Pass line {passLinePercent}%
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: spacing.sm, paddingTop: spacing.xs },
  track: { height: TRACK_HEIGHT, borderRadius: radii.pill },
  marker: {
    position: 'absolute',
    top: -spacing.xs,
    bottom: -spacing.xs,
    width: 2,
    marginLeft: -1,
    borderRadius: 1,
  },
});
