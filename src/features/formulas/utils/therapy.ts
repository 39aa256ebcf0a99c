import { ROOM_AIR_FIO2 } from '@/features/blood-gas/utils/blood-gas';

export const CYLINDER_FACTORS_L_PER_PSIG = { D: 0.16, E: 0.28, H: 3.14 };
export const MG_PER_ML_PER_PERCENT = 10;

export type CylinderSize = keyof typeof CYLINDER_FACTORS_L_PER_PSIG;

/** In minutes. */
export function calculateCylinderDuration(inputs: {
  cylinderSize: CylinderSize;
  gaugePressurePsig: number;
  residualPressurePsig: number;
  flowLPerMin: number;
}): number {
  const usablePressurePsig = inputs.gaugePressurePsig - inputs.residualPressurePsig;
  const usableVolumeL = usablePressurePsig * CYLINDER_FACTORS_L_PER_PSIG[inputs.cylinderSize];
  return usableVolumeL / inputs.flowLPerMin;
}

export function calculateAirToOxygenRatio({ fio2 }: { fio2: number }): number {
  return (1 - fio2) / (fio2 - ROOM_AIR_FIO2);
}

/** In L/min. */
export function calculateAirEntrainmentTotalFlow(inputs: {
  fio2: number;
  oxygenFlowLPerMin: number;
}): number {
  return inputs.oxygenFlowLPerMin * (calculateAirToOxygenRatio(inputs) + 1);
}

/** In mg. */
export function calculatePercentSolutionDose(inputs: {
  strengthPercent: number;
  solutionVolumeMl: number;
}): number {
  return inputs.strengthPercent * MG_PER_ML_PER_PERCENT * inputs.solutionVolumeMl;
}
