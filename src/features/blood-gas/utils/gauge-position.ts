import type { NumberRange } from '@/lib/decimals';

/** The normal range fills this fraction of a gauge, at its center. */
export const NORMAL_BAND_FRACTION = 0.2;

/** Returns a position from 0 to 1. A value beyond the scale stays at its end. */
export function calculateGaugePosition(value: number, { min, max }: NumberRange): number {
  const offset = (value - (min + max) / 2) / (max - min);
  return Math.min(1, Math.max(0, 0.5 + offset * NORMAL_BAND_FRACTION));
}
