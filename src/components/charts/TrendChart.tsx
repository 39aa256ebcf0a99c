import { useState } from 'react';
import { type GestureResponderEvent, StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Line, Path } from 'react-native-svg';

import { Text } from '@/components/ui/Text';
import { formatPercent } from '@/lib/format';
import { useTheme } from '@/theme/theme';
import { spacing } from '@/theme/tokens';
import { useIsLargeText } from '@/theme/use-is-large-text';

import { findNearestPoint, layOutTrend, type PlottedPoint, type TrendPoint } from './trend-layout';

const HEIGHT = 104;
const LEGEND_LINE_WIDTH = 17;

interface TrendChartProps {
  title: string;
  /** Evenly spaced, oldest first. */
  points: TrendPoint[];
  passLinePercent: number;
}

/** A line of percentages against the pass line. A touch shows the nearest point's value. */
export function TrendChart({ title, points, passLinePercent }: TrendChartProps) {
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const [width, setWidth] = useState(0);
  const [touchX, setTouchX] = useState<number | null>(null);

  const { segments, gridLineXs, passLineY } = layOutTrend(points, passLinePercent, {
    width,
    height: HEIGHT,
  });
  const plottedPoints = segments.flat();
  const touchedPoint = touchX === null ? undefined : findNearestPoint(plottedPoints, touchX);
  const markedPoint = touchedPoint ?? plottedPoints.at(-1);
  const passLineLabel = `Pass line ${passLinePercent}%`;
  const handleTouch = ({ nativeEvent }: GestureResponderEvent) => setTouchX(nativeEvent.locationX);
  const caption = touchedPoint ? (
    <Text variant="caption" color="primaryText" weight="bold">
      {describePoint(touchedPoint)}
    </Text>
  ) : (
    <View style={styles.legend}>
      <Svg width={LEGEND_LINE_WIDTH} height={2}>
        <PassLine width={LEGEND_LINE_WIDTH} y={1} />
      </Svg>
      <Text variant="caption" color="textMuted">
        {passLineLabel}
      </Text>
    </View>
  );

  return (
    <View style={styles.chart}>
      <View
        accessible
        role="img"
        aria-label={[title, passLineLabel, ...plottedPoints.map(describePoint)].join('. ')}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        onStartShouldSetResponder={() => true}
        onResponderGrant={handleTouch}
        onResponderMove={handleTouch}
        // A scroll that starts on the chart selects nothing.
        onResponderTerminate={() => setTouchX(null)}
        style={styles.plot}
      >
        <Svg width="100%" height={HEIGHT}>
          {gridLineXs.map((x, index) => (
            <Line key={index} x1={x} x2={x} y2={HEIGHT} stroke={colors.surfaceMuted} />
          ))}
          {segments.map((segment, index) => (
            <TrendSegment key={index} points={segment} />
          ))}
          <Line x2={width} y1={HEIGHT - 0.5} y2={HEIGHT - 0.5} stroke={colors.border} />
          <PassLine width={width} y={passLineY} />
          {touchedPoint && (
            <Line
              x1={touchedPoint.x}
              x2={touchedPoint.x}
              y2={HEIGHT}
              stroke={colors.borderStrong}
            />
          )}
          {markedPoint && (
            <Circle
              cx={markedPoint.x}
              cy={markedPoint.y}
              r={6}
              fill={colors.primary}
              stroke={colors.surface}
              strokeWidth={2}
            />
          )}
        </Svg>
      </View>
      <View style={styles.axis}>
        <Text variant="caption" color="textMuted">
          {points[0]?.label}
        </Text>
        {!isLargeText && caption}
        <Text variant="caption" color="textMuted">
          {points.at(-1)?.label}
        </Text>
      </View>
      {isLargeText && caption}
    </View>
  );
}

function describePoint({ label, percent }: PlottedPoint): string {
  return `${label}: ${formatPercent(percent)}`;
}

function PassLine({ width, y }: { width: number; y: number }) {
  const { colors } = useTheme();
  return <Line x2={width} y1={y} y2={y} stroke={colors.textMuted} strokeDasharray="3 4" />;
}

/** A line over a filled area. A single point has no area, so it stands on a column. */
function TrendSegment({ points }: { points: PlottedPoint[] }) {
  const { colors } = useTheme();
  const [first] = points;
  if (!first) return null;

  if (points.length === 1) {
    return (
      <G>
        <Path d={`M${first.x} ${first.y}V${HEIGHT}`} stroke={colors.primarySoft} strokeWidth={8} />
        <Circle cx={first.x} cy={first.y} r={4} fill={colors.primary} />
      </G>
    );
  }

  const line = `M${points.map(({ x, y }) => `${x} ${y}`).join('L')}`;
  return (
    <G strokeLinecap="round" strokeLinejoin="round">
      <Path d={`${line}V${HEIGHT}H${first.x}Z`} fill={colors.primarySoft} />
      <Path d={line} fill="none" stroke={colors.primary} strokeWidth={2.5} />
    </G>
  );
}

const styles = StyleSheet.create({
  chart: { gap: spacing.xs },
  plot: { height: HEIGHT, pointerEvents: 'box-only' },
  legend: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  axis: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
