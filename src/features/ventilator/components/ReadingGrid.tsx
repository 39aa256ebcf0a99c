import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { spacing } from '@/theme/tokens';

import { MonitorText } from './MonitorText';
import type { Breath } from '../utils/lung-model';
import {
  formatReading,
  formatReadingWithUnit,
  isReadingHigh,
  type ReadingName,
  READINGS,
} from '../utils/readings';

/** `flex` follows each column's longest value, so that all fit at 320 points. */
const COLUMNS: { names: ReadingName[]; flex: number }[] = [
  { names: ['peakPressure', 'tidalVolume'], flex: 1 },
  { names: ['plateauPressure', 'minuteVentilation'], flex: 1.15 },
  { names: ['drivingPressure', 'expiratoryRatio'], flex: 1 },
  { names: ['autoPeep', 'meanPressure'], flex: 1.25 },
];

export function ReadingGrid({ breath }: { breath: Breath }) {
  return (
    <View style={styles.grid}>
      {COLUMNS.map(({ names, flex }, index) => (
        <View key={index} style={[styles.column, { flex }]}>
          {names.map((name) => (
            <Reading key={name} name={name} breath={breath} />
          ))}
        </View>
      ))}
    </View>
  );
}

function Reading({ name, breath }: { name: ReadingName; breath: Breath }) {
  const { label, unit } = READINGS[name];
  const isHigh = isReadingHigh(breath, name);

  return (
    <View
      accessible
      role="group"
      aria-label={`${label} ${formatReadingWithUnit(breath, name)}${isHigh ? ', high' : ''}`}
    >
      <View style={styles.labelRow}>
        <MonitorText numberOfLines={1} adjustsFontSizeToFit style={styles.label}>
          {label}
        </MonitorText>
        {isHigh && <Icon icon={TriangleAlert} size={12} color="traceRed" strokeWidth={2.25} />}
      </View>
      <MonitorText numberOfLines={1} adjustsFontSizeToFit style={styles.unit}>
        <MonitorText weight="bold" color={isHigh ? 'traceRed' : 'onMonitor'} style={styles.value}>
          {formatReading(breath, name)}
        </MonitorText>{' '}
        {unit}
      </MonitorText>
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row' },
  column: { gap: 2 },
  labelRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  label: { flexShrink: 1 },
  value: { fontSize: 18, lineHeight: 22, fontVariant: ['tabular-nums'] },
  unit: { fontSize: 10, lineHeight: 22 },
});
