import { StyleSheet } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';

import type { ColorName } from '@/theme/colors';
import { useTheme } from '@/theme/theme';

import { REFERENCE_STROKE } from './signal-styles';
import { buildChartPaths, type Size } from '../utils/chart-paths';
import type { Chart } from '../utils/charts';

interface PlotCanvasProps {
  chart: Chart;
  color: ColorName;
  size: Size;
}

export function PlotCanvas({ chart, color, size }: PlotCanvasProps) {
  const { colors } = useTheme();
  const paths = buildChartPaths(chart, size);

  return (
    <Svg {...size} style={StyleSheet.absoluteFill}>
      <Path d={paths.grid} fill="none" stroke={colors.monitorGrid} />
      <Path d={paths.area} fill={colors[color]} fillOpacity={0.16} />
      <G fill="none" strokeLinejoin="round">
        <Path d={paths.reference} stroke={colors.onMonitorMuted} {...REFERENCE_STROKE} />
        <Path d={paths.trace} stroke={colors[color]} strokeWidth={2} strokeLinecap="round" />
      </G>
    </Svg>
  );
}
