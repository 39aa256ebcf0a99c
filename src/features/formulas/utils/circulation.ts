/** Converts Wood units to dyn·s/cm⁵. */
const WOOD_UNIT_FACTOR = 80;
const DL_PER_L = 10;

/** In mm Hg. */
export function calculateMeanArterialPressure(inputs: {
  systolicPressureMmHg: number;
  diastolicPressureMmHg: number;
}): number {
  return (inputs.systolicPressureMmHg + 2 * inputs.diastolicPressureMmHg) / 3;
}

/** In dyn·s/cm⁵. */
export function calculateSystemicVascularResistance(inputs: {
  meanArterialPressureMmHg: number;
  centralVenousPressureMmHg: number;
  cardiacOutputLPerMin: number;
}): number {
  const pressureDropMmHg = inputs.meanArterialPressureMmHg - inputs.centralVenousPressureMmHg;
  return (pressureDropMmHg * WOOD_UNIT_FACTOR) / inputs.cardiacOutputLPerMin;
}

/** In dyn·s/cm⁵. */
export function calculatePulmonaryVascularResistance(inputs: {
  meanPulmonaryArteryPressureMmHg: number;
  wedgePressureMmHg: number;
  cardiacOutputLPerMin: number;
}): number {
  const pressureDropMmHg = inputs.meanPulmonaryArteryPressureMmHg - inputs.wedgePressureMmHg;
  return (pressureDropMmHg * WOOD_UNIT_FACTOR) / inputs.cardiacOutputLPerMin;
}

/** In L/min. */
export function calculateFickCardiacOutput(inputs: {
  oxygenConsumptionMlPerMin: number;
  arterialOxygenContentMlPerDl: number;
  venousOxygenContentMlPerDl: number;
}): number {
  const differenceMlPerDl = inputs.arterialOxygenContentMlPerDl - inputs.venousOxygenContentMlPerDl;
  return inputs.oxygenConsumptionMlPerMin / (differenceMlPerDl * DL_PER_L);
}
