import { View } from 'react-native';

import type { VitalSigns } from '@/api/types';
import { Text } from '@/components/ui/Text';
import { defineStyles } from '@/theme/theme';
import { radii, spacing } from '@/theme/tokens';

const READINGS = [
  { field: 'heartRate', label: 'HR', name: 'Heart rate', unit: '', color: 'traceGreen' },
  {
    field: 'respiratoryRate',
    label: 'RR',
    name: 'Respiratory rate',
    unit: '',
    color: 'traceYellow',
  },
  { field: 'spo2Percent', label: 'SpO₂', name: 'Oxygen saturation', unit: '%', color: 'traceBlue' },
  { field: 'bloodPressure', label: 'BP', name: 'Blood pressure', unit: '', color: 'traceRed' },
] as const;

export function VitalSignStrip({ vitalSigns }: { vitalSigns: VitalSigns }) {
  const styles = useThemedStyles();
  const readings = READINGS.filter(({ field }) => vitalSigns[field] !== undefined).map(
    (reading) => ({
      ...reading,
      value: `${vitalSigns[reading.field]}${reading.unit}`,
    }),
  );
  if (readings.length === 0) return null;

  return (
    <View
      accessible
      role="img"
      aria-label={readings.map(({ name, value }) => `${name} ${value}`).join(', ')}
      style={styles.strip}
    >
      {readings.map(({ label, value, color }) => (
        <View key={label} style={styles.reading}>
          <Text variant="footnote" color="onMonitorMuted">
            {label}
          </Text>
          <Text variant="metric" color={color} style={styles.value}>
            {value}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useThemedStyles = defineStyles(({ colors }) => ({
  strip: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.monitorGrid,
    backgroundColor: colors.monitor,
  },
  reading: { flexGrow: 1, alignItems: 'center' },
  value: { fontSize: 20, lineHeight: 24 },
}));
