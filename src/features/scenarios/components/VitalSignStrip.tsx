import type { VitalSigns } from '@/api/types';
import { ReadingPanel } from '@/components/ui/ReadingPanel';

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
  const readings = READINGS.filter(({ field }) => vitalSigns[field] !== undefined).map(
    ({ field, label, name, unit, color }) => {
      const value = `${vitalSigns[field]}${unit}`;
      return { label, value, color, accessibilityLabel: `${name} ${value}` };
    },
  );
  if (readings.length === 0) return null;

  return <ReadingPanel readings={readings} />;
}
