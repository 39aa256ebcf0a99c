import { ML_PER_L, SECONDS_PER_MINUTE } from '@/lib/units';

/** In mL/cm H₂O. `peepCmH2O` is the total PEEP. */
export function calculateStaticCompliance(inputs: {
  tidalVolumeMl: number;
  plateauPressureCmH2O: number;
  peepCmH2O: number;
}): number {
  return inputs.tidalVolumeMl / (inputs.plateauPressureCmH2O - inputs.peepCmH2O);
}

/** In mL/cm H₂O. */
export function calculateDynamicCompliance(inputs: {
  tidalVolumeMl: number;
  peakPressureCmH2O: number;
  peepCmH2O: number;
}): number {
  return inputs.tidalVolumeMl / (inputs.peakPressureCmH2O - inputs.peepCmH2O);
}

/** In cm H₂O/L/s. */
export function calculateAirwayResistance(inputs: {
  peakPressureCmH2O: number;
  plateauPressureCmH2O: number;
  flowLPerMin: number;
}): number {
  const flowLPerSecond = inputs.flowLPerMin / SECONDS_PER_MINUTE;
  return (inputs.peakPressureCmH2O - inputs.plateauPressureCmH2O) / flowLPerSecond;
}

/** In seconds. */
export function calculateTimeConstant(inputs: {
  resistanceCmH2OPerLPerSecond: number;
  complianceMlPerCmH2O: number;
}): number {
  return (inputs.resistanceCmH2OPerLPerSecond * inputs.complianceMlPerCmH2O) / ML_PER_L;
}
