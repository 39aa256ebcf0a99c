export type VentilationMode = 'volume' | 'pressure';

/** The label, unit and range of each slider. Every `LabSettings` value is in its control's unit. */
export const CONTROLS = {
  tidalVolume: { label: 'Tidal volume', unit: 'mL', min: 200, max: 800, step: 10 },
  inspiratoryFlow: { label: 'Flow', unit: 'L/min', min: 20, max: 100, step: 5 },
  pauseTime: { label: 'Inspiratory pause', unit: 's', min: 0, max: 1, step: 0.1 },
  inspiratoryPressure: { label: 'Pressure above PEEP', unit: 'cm H₂O', min: 5, max: 35, step: 1 },
  inspiratoryTime: { label: 'Inspiratory time', unit: 's', min: 0.4, max: 3, step: 0.1 },
  rate: { label: 'Rate', unit: 'breaths/min', min: 6, max: 35, step: 1 },
  peep: { label: 'PEEP', unit: 'cm H₂O', min: 0, max: 24, step: 1 },
  compliance: { label: 'Compliance', unit: 'mL/cm H₂O', min: 10, max: 100, step: 5 },
  resistance: { label: 'Resistance', unit: 'cm H₂O/L/s', min: 5, max: 50, step: 1 },
};

export type ControlName = keyof typeof CONTROLS;

export interface LabSettings extends Record<ControlName, number> {
  mode: VentilationMode;
}

export const MODE_LABELS: Record<VentilationMode, string> = {
  volume: 'Volume control',
  pressure: 'Pressure control',
};

export const MODE_CONTROLS: Record<VentilationMode, ControlName[]> = {
  volume: ['tidalVolume', 'rate', 'peep', 'inspiratoryFlow', 'pauseTime'],
  pressure: ['inspiratoryPressure', 'rate', 'peep', 'inspiratoryTime'],
};

export const LUNG_CONTROLS: ControlName[] = ['compliance', 'resistance'];

/** Passive, intubated adults: each resistance includes the endotracheal tube. */
export const LUNG_PRESETS = {
  normal: { label: 'Normal', lung: { compliance: 60, resistance: 10 } },
  ards: { label: 'ARDS', lung: { compliance: 30, resistance: 12 } },
  copd: { label: 'COPD', lung: { compliance: 70, resistance: 25 } },
  bronchospasm: { label: 'Bronchospasm', lung: { compliance: 60, resistance: 35 } },
};

export type LungPreset = typeof LUNG_PRESETS.normal;

export const DEFAULT_SETTINGS: LabSettings = {
  ...LUNG_PRESETS.normal.lung,
  mode: 'volume',
  tidalVolume: 480,
  inspiratoryFlow: 45,
  pauseTime: 0.3,
  inspiratoryPressure: 10,
  inspiratoryTime: 1,
  rate: 15,
  peep: 5,
};

export function formatSetting(name: ControlName, value: number): string {
  return value.toFixed(Number.isInteger(CONTROLS[name].step) ? 0 : 1);
}

export function getStepIndex(name: ControlName, value: number): number {
  return Math.round((value - CONTROLS[name].min) / CONTROLS[name].step);
}

export function getStepValue(name: ControlName, stepIndex: number): number {
  return Number(formatSetting(name, CONTROLS[name].min + stepIndex * CONTROLS[name].step));
}

export function listControlValues(name: ControlName): number[] {
  const valueCount = getStepIndex(name, CONTROLS[name].max) + 1;
  return Array.from({ length: valueCount }, (_, stepIndex) => getStepValue(name, stepIndex));
}
