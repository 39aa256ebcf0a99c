import { useState } from 'react';
import { type GestureResponderEvent, StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Line, Path } from 'react-native-svg';

import { Text } from '@/components/ui/Text';
import { formatPercent } from '@/lib/format';
import { useTheme } from '@/theme/theme';
import { spacing } from '@/theme/tokens';

import { findNearestPoint, layOutTrend, type TrendPoint } from './trend-layout';

const HEIGHT = 104;

interface TrendChartProps {
  title: string;
  /** Evenly spaced, oldest first. */
  points: TrendPoint[];
  passLinePercent: number;
}

/** A line of percentages against the pass line. A touch shows the nearest point's value. */
export function TrendChart({ title, points, passLinePercent }: TrendChartProps) {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const [touchX, setTouchX] = useState<number | null>(null);

  const { segments, passLineY } = layOutTrend(points, passLinePercent, { width, height: HEIGHT });
  const plottedPoints = segments.flat();
  const markedPoint = findNearestPoint(plottedPoints, touchX ?? width);
  const description = plottedPoints.map(
    ({ label, percent }) => `${label}: ${formatPercent(percent)}`,
  );
  const handleTouch = ({ nativeEvent }: GestureResponderEvent) => setTouchX(nativeEvent.locationX);

  return (
    <View style={styles.chart}>
      <View
        accessible
        role="img"
        aria-label={[title, ...description].join('. ')}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        onStartShouldSetResponder={() => true}
        onResponderGrant={handleTouch}
        onResponderMove={handleTouch}
        style={styles.plot}
      >
        <Svg width="100%" height={HEIGHT}>
          {segments.map((segment, index) => {
            const line = `M${segment.map(({ x, y }) => `${x} ${y}`).join('L')}`;
            return (
              <G key={index}>
                <Path d={`${line}V${HEIGHT}H${segment[0]?.x}Z`} fill={colors.primarySoft} />
                <Path
                  d={line}
                  fill="none"
                  stroke={colors.primary}
                  strokeWidth={2.5}
                  strokeLinecap="round"
                  strokeLinejoin="round"
                />
                {segment.length === 1 && (
                  <Circle cx={segment[0]?.x} cy={segment[0]?.y} r={3} fill={colors.primary} />
                )}
              </G>
            );
          })}
          <Line x2={width} y1={HEIGHT - 0.5} y2={HEIGHT - 0.5} stroke={colors.border} />
          <Line
            x2={width}
            y1={passLineY}
            y2={passLineY}
            stroke={colors.textMuted}
            strokeOpacity={0.6}
            strokeDasharray="3 4"
          />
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
        {touchX !== null && markedPoint ? (
          <Text variant="caption" color="primaryText" weight="bold">
            {markedPoint.label}: {formatPercent(markedPoint.percent)}
          </Text>
        ) : (
          <Text variant="caption" color="textMuted">
            - - Pass line {passLinePercent}%
          </Text>
        )}
        <Text variant="caption" color="textMuted">
          {points.at(-1)?.label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: spacing.xs },
  plot: { height: HEIGHT, pointerEvents: 'box-only' },
  axis: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
