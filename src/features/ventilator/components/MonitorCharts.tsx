import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from '@/theme/theme';
import { spacing } from '@/theme/tokens';

import { MonitorText } from './MonitorText';
import { Plot, XAxisLabels } from './Plot';
import { REFERENCE_STROKE, SIGNAL_STYLES } from './signal-styles';
import { buildLoopCharts, buildScalarCharts } from '../utils/charts';
import { describeCharts } from '../utils/describe-breath';
import type { LabSettings } from '../utils/settings';

const LOOPS = [
  { name: 'pressureVolume', xSignal: 'pressure', ySignal: 'volume' },
  { name: 'flowVolume', xSignal: 'volume', ySignal: 'flow' },
] as const;

export interface MonitorChartsProps {
  settings: LabSettings;
  /** Drawn faintly behind the current curves. */
  reference: { label: string; settings: LabSettings };
}

export function ScalarCharts({ settings, reference }: MonitorChartsProps) {
  const charts = buildScalarCharts(settings, reference.settings);
  const descriptions = describeCharts(settings);

  return (
    <>
      <Plot
        signal="pressure"
        chart={charts.pressure}
        description={descriptions.pressure}
        legend={<ReferenceLegend label={reference.label} />}
      />
      <Plot signal="flow" chart={charts.flow} description={descriptions.flow} />
      <Plot signal="volume" chart={charts.volume} description={descriptions.volume} />
      <XAxisLabels axis={charts.volume.xAxis} suffix=" s" />
    </>
  );
}

export function LoopCharts({ settings, reference }: MonitorChartsProps) {
  const charts = buildLoopCharts(settings, reference.settings);
  const descriptions = describeCharts(settings);

  return (
    <>
      <View style={styles.loops}>
        {LOOPS.map(({ name, xSignal, ySignal }) => (
          <View key={name} style={styles.loop}>
            <Plot signal={ySignal} chart={charts[name]} description={descriptions[name]} />
            <XAxisLabels axis={charts[name].xAxis} />
            <MonitorText
              aria-hidden
              weight="semibold"
              align="right"
              color={SIGNAL_STYLES[xSignal].color}
            >
              {SIGNAL_STYLES[xSignal].title}
            </MonitorText>
          </View>
        ))}
      </View>
      <ReferenceLegend label={reference.label} />
    </>
  );
}

function ReferenceLegend({ label }: { label: string }) {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.legend}>
      <Svg width={15} height={2}>
        <Path d="M0 1H15" stroke={colors.onMonitorMuted} {...REFERENCE_STROKE} />
      </Svg>
      <MonitorText>{label}</MonitorText>
    </View>
  );
}

const styles = StyleSheet.create({
  loops: { flex: 1, flexDirection: 'row', gap: spacing.md },
  loop: { flex: 1, gap: 2 },
  legend: { flexDirection: 'row', alignItems: 'center', alignSelf: 'center', gap: spacing.xs },
});
