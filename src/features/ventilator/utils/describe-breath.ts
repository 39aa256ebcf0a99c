import { calculateTiming, solveBreath } from './lung-model';
import { formatReadingWithUnit } from './readings';
import {
  type ControlName,
  CONTROLS,
  formatSetting,
  type LabSettings,
  LUNG_CONTROLS,
  MODE_CONTROLS,
} from './settings';
import { sampleBreath } from './waveform';

/** A passive lung exhales 95% of its volume in this many time constants. */
const EXHALATION_TIME_CONSTANTS = 3;

/** Returns the text alternative of each chart. */
export function describeCharts(settings: LabSettings) {
  const breath = solveBreath(settings);
  const flows = sampleBreath(settings).map(({ flow }) => Math.round(flow));
  const endFlow = Math.abs(flows.at(-1) ?? 0);
  const volume = formatReadingWithUnit(breath, 'tidalVolume');
  const pressures = `from a PEEP of ${settings.peep} to ${formatReadingWithUnit(breath, 'peakPressure')}`;
  const inflow = `${settings.mode === 'volume' ? 'is constant at' : 'decelerates from'} ${Math.max(...flows)} L/min`;
  const ending = endFlow === 0 ? 'returns to zero before' : `is still ${endFlow} L/min at`;
  const flowSummary = `Inspiratory flow ${inflow}. Expiratory flow peaks at ${-Math.min(...flows)} L/min and ${ending} the next breath.`;

  return {
    pressure: `Pressure waveform. It ${settings.mode === 'volume' ? 'climbs' : 'steps'} ${pressures}.`,
    flow: `Flow waveform. ${flowSummary}`,
    volume: `Volume waveform. It rises to ${volume} in ${breath.flowTime.toFixed(1)} seconds.`,
    pressureVolume: `Pressure-volume loop. It runs counterclockwise ${pressures}, and reaches ${volume}.`,
    flowVolume: `Flow-volume loop. ${flowSummary}`,
  };
}

export function describeTimeConstant(settings: LabSettings): string {
  const { timeConstant, expiratoryTime } = calculateTiming(settings);
  const requiredTime = EXHALATION_TIME_CONSTANTS * timeConstant;
  return `With a time constant of ${timeConstant.toFixed(2)} seconds, this lung takes ${requiredTime.toFixed(1)} seconds to empty by 95%. The ventilator gives it ${expiratoryTime.toFixed(1)}.`;
}

export function describeFixedSettings(
  settings: LabSettings,
  adjustableNames: ControlName[],
): string {
  return [...MODE_CONTROLS[settings.mode], ...LUNG_CONTROLS]
    .filter((name) => !adjustableNames.includes(name))
    .map(
      (name) =>
        `${CONTROLS[name].label} ${formatSetting(name, settings[name])} ${CONTROLS[name].unit}`,
    )
    .join(' · ');
}
