import { formatDecimal, formatHundredths } from '@/lib/decimals';
import { type NumberInput, parseNumberInput } from '@/lib/number-input';

import { type BloodGas, ROOM_AIR_FIO2 } from './blood-gas';

export type GasValueName = keyof BloodGas;
export type GasTexts = Partial<Record<GasValueName, string>>;

export const ACID_BASE_VALUE_NAMES = ['ph', 'paco2MmHg', 'hco3MeqPerL'] as const;
export const OXYGEN_VALUE_NAMES = ['pao2MmHg', 'fio2'] as const;
export const GAS_VALUE_NAMES = [...ACID_BASE_VALUE_NAMES, ...OXYGEN_VALUE_NAMES];

export const GAS_INPUTS: Record<GasValueName, NumberInput> = {
  ph: { label: 'pH', min: 6.8, max: 7.8 },
  paco2MmHg: { label: 'PaCO₂', unit: 'mm Hg', min: 10, max: 150 },
  hco3MeqPerL: { label: 'HCO₃⁻', unit: 'mEq/L', min: 2, max: 60 },
  pao2MmHg: { label: 'PaO₂', unit: 'mm Hg', min: 20, max: 600 },
  fio2: { label: 'FiO₂', min: ROOM_AIR_FIO2, max: 1, isFraction: true },
};

export function formatGasValue(name: GasValueName, value: number): string {
  return name === 'ph' || name === 'fio2' ? formatHundredths(value) : formatDecimal(value);
}

export function parseGasField(texts: GasTexts, name: GasValueName) {
  return parseNumberInput(texts[name] ?? '', GAS_INPUTS[name]);
}

/** Returns null while a required field is empty or any field is refused. */
export function parseBloodGas(texts: GasTexts): BloodGas | null {
  const fields = GAS_VALUE_NAMES.map((name) => parseGasField(texts, name));
  if (fields.some(({ error }) => error)) return null;

  const [ph, paco2MmHg, hco3MeqPerL, pao2MmHg, fio2] = fields.map(({ value }) => value);
  if (ph === undefined || paco2MmHg === undefined || hco3MeqPerL === undefined) return null;
  return { ph, paco2MmHg, hco3MeqPerL, pao2MmHg, fio2 };
}

export function formatGasTexts(gas: Required<BloodGas>): GasTexts {
  return Object.fromEntries(GAS_VALUE_NAMES.map((name) => [name, formatGasValue(name, gas[name])]));
}
