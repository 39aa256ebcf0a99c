import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme/tokens';

import { MonitorText } from './MonitorText';
import { PlotCanvas } from './PlotCanvas';
import { SIGNAL_STYLES } from './signal-styles';
import type { Size } from '../utils/chart-paths';
import type { Axis, Chart, Signal } from '../utils/charts';

const Y_AXIS_WIDTH = 30;

interface PlotProps {
  chart: Chart;
  /** The signal on the vertical axis. */
  signal: Signal;
  description: string;
  legend?: ReactNode;
}

export function Plot({ chart, signal, description, legend }: PlotProps) {
  const [size, setSize] = useState<Size | null>(null);
  const { title, color } = SIGNAL_STYLES[signal];

  return (
    <View
      accessible
      role="img"
      aria-label={description}
      style={chart.yAxis.min < 0 ? styles.signedPlot : styles.plot}
    >
      <View style={styles.titleRow}>
        <MonitorText weight="semibold" color={color}>
          {title}
        </MonitorText>
        {legend}
      </View>
      <View style={styles.body}>
        <View style={styles.yAxis}>
          <TickLabels axis={chart.yAxis} />
        </View>
        <View
          onLayout={({ nativeEvent: { layout } }) =>
            setSize({ width: layout.width, height: layout.height })
          }
          style={styles.canvas}
        >
          {size && <PlotCanvas chart={chart} color={color} size={size} />}
        </View>
      </View>
    </View>
  );
}

interface TickLabelsProps {
  axis: Axis;
  suffix?: string;
}

/** Labels the horizontal axis of the `Plot` above it. */
export function XAxisLabels(props: TickLabelsProps) {
  return (
    <View aria-hidden style={styles.xAxis}>
      <TickLabels {...props} />
    </View>
  );
}

function TickLabels({ axis, suffix = '' }: TickLabelsProps) {
  return axis.ticks.map((tick, index) => (
    <MonitorText key={index} maxFontSizeMultiplier={1} style={styles.tick}>
      {`${tick}${suffix}`.replace('-', '−')}
    </MonitorText>
  ));
}

const styles = StyleSheet.create({
  plot: { flex: 1 },
  signedPlot: { flex: 1.25 },
  titleRow: { flexDirection: 'row', justifyContent: 'space-between' },
  body: { flex: 1, flexDirection: 'row' },
  canvas: { flex: 1, overflow: 'hidden' },
  yAxis: {
    width: Y_AXIS_WIDTH,
    flexDirection: 'column-reverse',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    paddingRight: spacing.xs,
  },
  xAxis: { flexDirection: 'row', justifyContent: 'space-between', marginLeft: Y_AXIS_WIDTH },
  tick: { fontSize: 10, lineHeight: 11, fontVariant: ['tabular-nums'] },
});
