import { GAS_INPUTS } from '@/features/blood-gas/utils/blood-gas-inputs';
import type { NumberInput } from '@/lib/number-input';

import type { CylinderSize } from './therapy';
import type { Sex } from './ventilation';

function defineInput(label: string, min: number, max: number, unit?: string): NumberInput {
  return { label, min, max, unit };
}

/** The limits admit neonates and extreme illness. No divisor's limits include zero. */
export const NUMBER_INPUTS = {
  fio2: GAS_INPUTS.fio2,
  pao2MmHg: GAS_INPUTS.pao2MmHg,
  paco2MmHg: GAS_INPUTS.paco2MmHg,
  hco3MeqPerL: GAS_INPUTS.hco3MeqPerL,
  targetPao2MmHg: { ...GAS_INPUTS.pao2MmHg, label: 'Target PaO₂' },
  targetPaco2MmHg: { ...GAS_INPUTS.paco2MmHg, label: 'Target PaCO₂' },
  mixedExpiredPco2MmHg: defineInput('Mixed expired PCO₂', 1, 150, 'mm Hg'),
  barometricPressureMmHg: defineInput('Barometric pressure', 200, 2400, 'mm Hg'),
  hemoglobinGPerDl: defineInput('Hemoglobin', 1, 25, 'g/dL'),
  sao2Percent: defineInput('SaO₂', 10, 100, '%'),
  capillaryOxygenContentMlPerDl: defineInput('CcO₂', 1, 35, 'mL/dL'),
  arterialOxygenContentMlPerDl: defineInput('CaO₂', 1, 35, 'mL/dL'),
  venousOxygenContentMlPerDl: defineInput('CvO₂', 1, 35, 'mL/dL'),
  tidalVolumeMl: defineInput('Tidal volume', 2, 2500, 'mL'),
  deadSpaceMl: defineInput('Dead space', 1, 2500, 'mL'),
  respiratoryRatePerMin: defineInput('Rate', 1, 150, '/min'),
  inspiratoryTimeSeconds: defineInput('Inspiratory time', 0.1, 10, 's'),
  peakPressureCmH2O: defineInput('Peak pressure', 1, 120, 'cm H₂O'),
  plateauPressureCmH2O: defineInput('Plateau pressure', 1, 100, 'cm H₂O'),
  meanAirwayPressureCmH2O: defineInput('Mean airway pressure', 1, 60, 'cm H₂O'),
  peepCmH2O: defineInput('Total PEEP', 0, 50, 'cm H₂O'),
  flowLPerMin: defineInput('Flow', 0.01, 200, 'L/min'),
  resistanceCmH2OPerLPerSecond: defineInput('Resistance', 0.5, 300, 'cm H₂O/L/s'),
  complianceMlPerCmH2O: defineInput('Compliance', 0.1, 300, 'mL/cm H₂O'),
  systolicPressureMmHg: defineInput('Systolic', 20, 300, 'mm Hg'),
  diastolicPressureMmHg: defineInput('Diastolic', 10, 200, 'mm Hg'),
  meanArterialPressureMmHg: defineInput('MAP', 20, 250, 'mm Hg'),
  centralVenousPressureMmHg: defineInput('CVP', 0, 40, 'mm Hg'),
  meanPulmonaryArteryPressureMmHg: defineInput('Mean PAP', 5, 100, 'mm Hg'),
  wedgePressureMmHg: defineInput('Wedge pressure', 0, 50, 'mm Hg'),
  cardiacOutputLPerMin: defineInput('Cardiac output', 0.2, 30, 'L/min'),
  oxygenConsumptionMlPerMin: defineInput('O₂ consumption', 10, 6000, 'mL/min'),
  gaugePressurePsig: defineInput('Gauge pressure', 50, 3000, 'psig'),
  residualPressurePsig: defineInput('Reserve', 0, 3000, 'psig'),
  oxygenFlowLPerMin: defineInput('Oxygen flow', 0.5, 80, 'L/min'),
  strengthPercent: defineInput('Strength', 0.001, 100, '%'),
  solutionVolumeMl: defineInput('Volume', 0.01, 5000, 'mL'),
  sodiumMeqPerL: defineInput('Na⁺', 100, 190, 'mEq/L'),
  chlorideMeqPerL: defineInput('Cl⁻', 60, 150, 'mEq/L'),
  packsPerDay: defineInput('Packs a day', 0.05, 10),
  yearsSmoked: defineInput('Years smoked', 0.1, 90),
  height: defineInput('Height', 48, 90, 'in'),
};

const HEIGHT_CM_INPUT = defineInput('Height', 122, 229, 'cm');

export interface FormulaChoices {
  sex: Sex;
  heightUnit: 'in' | 'cm';
  cylinderSize: CylinderSize;
}

export type NumberInputName = keyof typeof NUMBER_INPUTS;
export type ChoiceName = keyof FormulaChoices;
export type FormulaValues = Record<NumberInputName, number> & FormulaChoices;

interface ChoiceInput<Value> {
  label: string;
  options: { value: Value; label: string }[];
}

export const CHOICE_INPUTS: { [Name in ChoiceName]: ChoiceInput<FormulaChoices[Name]> } = {
  sex: {
    label: 'Sex',
    options: [
      { value: 'male', label: 'Male' },
      { value: 'female', label: 'Female' },
    ],
  },
  heightUnit: {
    label: 'Height unit',
    options: [
      { value: 'in', label: 'Inches' },
      { value: 'cm', label: 'Centimeters' },
    ],
  },
  cylinderSize: {
    label: 'Cylinder',
    options: [
      { value: 'D', label: 'Size D' },
      { value: 'E', label: 'Size E' },
      { value: 'H', label: 'Size H' },
    ],
  },
};

export function getNumberInput(name: NumberInputName, choices: FormulaChoices): NumberInput {
  return name === 'height' && choices.heightUnit === 'cm' ? HEIGHT_CM_INPUT : NUMBER_INPUTS[name];
}
