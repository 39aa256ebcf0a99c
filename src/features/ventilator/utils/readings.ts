import { roundDecimal } from '@/lib/decimals';

import type { Breath } from './lung-model';

export const READINGS = {
  peakPressure: { label: 'Peak', unit: 'cm H₂O', decimalPlaces: 0 },
  plateauPressure: { label: 'Plateau', unit: 'cm H₂O', decimalPlaces: 0 },
  drivingPressure: { label: 'Driving', unit: 'cm H₂O', decimalPlaces: 0 },
  meanPressure: { label: 'Mean', unit: 'cm H₂O', decimalPlaces: 0 },
  autoPeep: { label: 'Auto-PEEP', unit: 'cm H₂O', decimalPlaces: 1 },
  tidalVolume: { label: 'Tidal vol.', unit: 'mL', decimalPlaces: 0 },
  minuteVentilation: { label: 'Minute vol.', unit: 'L/min', decimalPlaces: 1 },
  expiratoryRatio: { label: 'I:E', unit: '', decimalPlaces: 1 },
  inspiratoryTime: { label: 'Inspiratory time', unit: 's', decimalPlaces: 2 },
};

export type ReadingName = keyof typeof READINGS;

export const MAX_PLATEAU_PRESSURE = 30;
export const MAX_AUTO_PEEP = 5;

const HIGH_LIMITS: Partial<Record<ReadingName, number>> = {
  peakPressure: 40,
  plateauPressure: MAX_PLATEAU_PRESSURE,
  drivingPressure: 15,
  autoPeep: MAX_AUTO_PEEP,
};

/** Limits and goals use this value, so that a verdict always agrees with the monitor. */
export function roundReading(breath: Breath, name: ReadingName): number {
  return roundDecimal(breath[name], READINGS[name].decimalPlaces);
}

export function isReadingHigh(breath: Breath, name: ReadingName): boolean {
  return roundReading(breath, name) > (HIGH_LIMITS[name] ?? Infinity);
}

export function formatReading(breath: Breath, name: ReadingName): string {
  const value = roundReading(breath, name);
  const text = value.toFixed(READINGS[name].decimalPlaces);
  if (name !== 'expiratoryRatio') return text;
  return value >= 1 ? `1:${text}` : `${(1 / breath.expiratoryRatio).toFixed(1)}:1`;
}

export function formatReadingWithUnit(breath: Breath, name: ReadingName): string {
  return `${formatReading(breath, name)} ${READINGS[name].unit}`.trim();
}
