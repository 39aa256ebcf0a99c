import { MS_PER_SECOND } from '@/lib/dates';

import { calculateTiming } from './lung-model';
import {
  type ControlName,
  CONTROLS,
  type LabSettings,
  listControlValues,
  MODE_CONTROLS,
  type VentilationMode,
} from './settings';

const MIN_EXPIRATORY_TIME_MS = 500;

function allowsExhalation(settings: LabSettings): boolean {
  const { expiratoryTime } = calculateTiming(settings);
  return Math.round(expiratoryTime * MS_PER_SECOND) >= MIN_EXPIRATORY_TIME_MS;
}

/** Returns the values of the control `name` that leave time to exhale, given the other `settings`. */
export function getAllowedRange(settings: LabSettings, name: ControlName) {
  const values = listControlValues(name).filter((value) =>
    allowsExhalation({ ...settings, [name]: value }),
  );
  return { minAllowed: Math.min(...values), maxAllowed: Math.max(...values) };
}

/** True if a control has reached the end of its allowed range before the end of its slider. */
export function isAtExhalationLimit(settings: LabSettings): boolean {
  return MODE_CONTROLS[settings.mode].some((name) => {
    const { minAllowed, maxAllowed } = getAllowedRange(settings, name);
    const { min, max } = CONTROLS[name];
    const value = settings[name];
    return (value === maxAllowed && value < max) || (value === minAllowed && value > min);
  });
}

export function applySetting(settings: LabSettings, name: ControlName, value: number): LabSettings {
  const { minAllowed, maxAllowed } = getAllowedRange(settings, name);
  return { ...settings, [name]: Math.min(Math.max(value, minAllowed), maxAllowed) };
}

/** Lowers the rate if the inspiratory time of the new `mode` does not fit in the cycle. */
export function applyMode(settings: LabSettings, mode: VentilationMode): LabSettings {
  return applySetting({ ...settings, mode }, 'rate', settings.rate);
}
