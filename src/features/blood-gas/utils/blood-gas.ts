import type { NumberRange } from '@/lib/decimals';

export interface BloodGas {
  ph: number;
  paco2MmHg: number;
  hco3MeqPerL: number;
  pao2MmHg?: number;
  fio2?: number;
}

/** The conclusion of one of the five steps. */
export interface Finding {
  title: string;
  detail: string;
  /** What the normal ranges alone do not show. */
  note?: string;
}

export type Level = 'low' | 'normal' | 'high';

export const NORMAL_RANGES = {
  ph: { min: 7.35, max: 7.45 },
  paco2MmHg: { min: 35, max: 45 },
  hco3MeqPerL: { min: 22, max: 26 },
  pao2MmHg: { min: 80, max: 100 },
};

export const BASELINE_GAS = { ph: 7.4, paco2MmHg: 40, hco3MeqPerL: 24 };
export const ROOM_AIR_FIO2 = 0.21;

export function getLevel(value: number, { min, max }: NumberRange): Level {
  if (value < min) return 'low';
  return value > max ? 'high' : 'normal';
}
