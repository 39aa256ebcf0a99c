export const WATER_VAPOR_PRESSURE_MM_HG = 47;
export const RESPIRATORY_QUOTIENT = 0.8;
export const OXYGEN_SOLUBILITY_ML_PER_DL_MM_HG = 0.003;
const HEMOGLOBIN_CAPACITY_ML_PER_G = 1.34;

export interface AlveolarGasInputs {
  fio2: number;
  barometricPressureMmHg: number;
  paco2MmHg: number;
}

/** In mm Hg. */
export function calculateAlveolarOxygenPressure(inputs: AlveolarGasInputs): number {
  const { fio2, barometricPressureMmHg, paco2MmHg } = inputs;
  const inspiredPressureMmHg = fio2 * (barometricPressureMmHg - WATER_VAPOR_PRESSURE_MM_HG);
  return inspiredPressureMmHg - paco2MmHg / RESPIRATORY_QUOTIENT;
}

/** In mm Hg. */
export function calculateAlveolarArterialGradient(
  inputs: AlveolarGasInputs & { pao2MmHg: number },
): number {
  return calculateAlveolarOxygenPressure(inputs) - inputs.pao2MmHg;
}

export function calculateOxygenationIndex(inputs: {
  fio2: number;
  meanAirwayPressureCmH2O: number;
  pao2MmHg: number;
}): number {
  return (inputs.fio2 * inputs.meanAirwayPressureCmH2O * 100) / inputs.pao2MmHg;
}

/** In mL/dL. */
export function calculateArterialOxygenContent(inputs: {
  hemoglobinGPerDl: number;
  sao2Percent: number;
  pao2MmHg: number;
}): number {
  const { hemoglobinGPerDl, sao2Percent, pao2MmHg } = inputs;
  const boundContent = (HEMOGLOBIN_CAPACITY_ML_PER_G * hemoglobinGPerDl * sao2Percent) / 100;
  return boundContent + OXYGEN_SOLUBILITY_ML_PER_DL_MM_HG * pao2MmHg;
}

export function calculateShuntFraction(inputs: {
  capillaryOxygenContentMlPerDl: number;
  arterialOxygenContentMlPerDl: number;
  venousOxygenContentMlPerDl: number;
}): number {
  return (
    (inputs.capillaryOxygenContentMlPerDl - inputs.arterialOxygenContentMlPerDl) /
    (inputs.capillaryOxygenContentMlPerDl - inputs.venousOxygenContentMlPerDl)
  );
}

/** Not clamped: a result above 1 means that oxygen alone cannot reach the target. */
export function calculateFio2ForTargetPao2(inputs: {
  fio2: number;
  pao2MmHg: number;
  targetPao2MmHg: number;
}): number {
  return (inputs.fio2 * inputs.targetPao2MmHg) / inputs.pao2MmHg;
}
