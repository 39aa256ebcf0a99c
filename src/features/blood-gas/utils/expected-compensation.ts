import { type NumberRange, roundDecimal } from '@/lib/decimals';

import { BASELINE_GAS, type BloodGas, getLevel, NORMAL_RANGES } from './blood-gas';
import type { AcidBaseClassification } from './classify-acid-base';
import { calculateAlkalosisPaco2, calculateWintersPaco2 } from './equations';

export const PACO2_TOLERANCE_MM_HG = 2;
const HCO3_TOLERANCE_MEQ_PER_L = 2;
/** HCO₃⁻ must be this much closer to the acute or the chronic value to favor that time course. */
const MIN_TIME_COURSE_MARGIN_MEQ_PER_L = 1;
/** Renal compensation stops at 12 to 15 mEq/L, however low the PaCO₂ falls. */
const MIN_EXPECTED_HCO3_MEQ_PER_L = 12;
const MAX_BORDERLINE_HCO3_MEQ_PER_L = 15;
const RENAL_LIMIT_NOTE =
  'That is near the limit of renal compensation, so check the anion gap for an added acidosis.';
const STABLE_RETENTION_NOTE = 'Stable CO₂ retainers can also run a little above this rule.';
const CHRONIC_HYPERCAPNIA_NOTE =
  'Sudden hyperventilation on top of chronic CO₂ retention can give the same gas.';

/** The change in HCO₃⁻, in mEq/L, for each 10 mm Hg that PaCO₂ rises or falls. */
const HCO3_SLOPES = {
  rise: { acute: [1], chronic: [3.5, 4] },
  fall: { acute: [2], chronic: [4, 5] },
};

interface CompensationCheck {
  note?: string;
  mixedDisorderReason?: string;
  /** HCO₃⁻ is out of range, but acute buffering explains it without renal compensation. */
  isBufferingOnly?: boolean;
}

function formatRange({ min, max }: NumberRange): string {
  return min === max ? `about ${min}` : `${min} to ${max}`;
}

function measureDistance(value: number, { min, max }: NumberRange): number {
  return roundDecimal(Math.max(min - value, value - max, 0), 3);
}

function checkPaco2({ paco2MmHg }: BloodGas, midpoint: number, rule: string): CompensationCheck {
  const range = {
    min: roundDecimal(midpoint - PACO2_TOLERANCE_MM_HG, 1),
    max: roundDecimal(midpoint + PACO2_TOLERANCE_MM_HG, 1),
  };
  const expectation = `${rule} expects a PaCO₂ of ${formatRange(range)} mm Hg`;
  const level = getLevel(paco2MmHg, range);
  if (level === 'normal') return { note: `${expectation}, so ${paco2MmHg} is as expected.` };

  const conclusion = `points to an added respiratory ${level === 'high' ? 'acidosis' : 'alkalosis'}`;
  return {
    note: `${expectation}, so ${paco2MmHg} ${conclusion}.`,
    mixedDisorderReason: `PaCO₂ is ${level}er than expected, which ${conclusion}.`,
  };
}

function checkWintersFormula(gas: BloodGas): CompensationCheck {
  return checkPaco2(gas, calculateWintersPaco2(gas), 'Winter’s formula');
}

function calculateExpectedHco3(paco2MmHg: number, slopes: number[]): NumberRange {
  const values = slopes
    .map((slope) => BASELINE_GAS.hco3MeqPerL + (slope * (paco2MmHg - BASELINE_GAS.paco2MmHg)) / 10)
    .map((value) => roundDecimal(Math.max(value, MIN_EXPECTED_HCO3_MEQ_PER_L), 1));
  return { min: Math.min(...values), max: Math.max(...values) };
}

function checkHco3(gas: BloodGas, direction: 'rise' | 'fall'): CompensationCheck {
  const { paco2MmHg, hco3MeqPerL } = gas;
  const acute = calculateExpectedHco3(paco2MmHg, HCO3_SLOPES[direction].acute);
  const chronic = calculateExpectedHco3(paco2MmHg, HCO3_SLOPES[direction].chronic);
  const span = { min: Math.min(acute.min, chronic.min), max: Math.max(acute.max, chronic.max) };
  const premise = `Expect an HCO₃⁻ of ${formatRange(acute)} if acute and ${formatRange(chronic)} if chronic, so ${hco3MeqPerL}`;

  const isBelowRenalLimit = hco3MeqPerL < MIN_EXPECTED_HCO3_MEQ_PER_L;
  if (isBelowRenalLimit || measureDistance(hco3MeqPerL, span) > HCO3_TOLERANCE_MEQ_PER_L) {
    const level = getLevel(hco3MeqPerL, span);
    const conclusion = `points to an added metabolic ${level === 'low' ? 'acidosis' : 'alkalosis'}`;
    return {
      note: `${premise} ${conclusion}.`,
      mixedDisorderReason: `HCO₃⁻ is ${level}er than expected, which ${conclusion}.`,
    };
  }

  const acuteDistance = measureDistance(hco3MeqPerL, acute);
  const chronicDistance = measureDistance(hco3MeqPerL, chronic);
  if (Math.min(acuteDistance, chronicDistance) > HCO3_TOLERANCE_MEQ_PER_L)
    return { note: `${premise} fits an acute-on-chronic ${direction}, or kidneys still adapting.` };

  const fitsBothRanges = Math.max(acuteDistance, chronicDistance) <= HCO3_TOLERANCE_MEQ_PER_L;
  if (
    fitsBothRanges &&
    Math.abs(acuteDistance - chronicDistance) < MIN_TIME_COURSE_MARGIN_MEQ_PER_L
  )
    return { note: `${premise} fits either. The history decides.` };
  if (chronicDistance < acuteDistance)
    return { note: `${premise} fits a chronic ${direction} in PaCO₂.` };

  const note = `${premise} fits an acute ${direction} in PaCO₂.`;
  if (getLevel(hco3MeqPerL, NORMAL_RANGES.hco3MeqPerL) === 'normal') return { note };
  return {
    note: `${note} Buffering alone does that, before the kidneys act.`,
    isBufferingOnly: true,
  };
}

function appendNote(check: CompensationCheck, note: string): CompensationCheck {
  return { ...check, note: `${check.note} ${note}` };
}

function checkRespiratoryAcidosis(gas: BloodGas): CompensationCheck {
  const check = checkHco3(gas, 'rise');
  const isPhNormal = getLevel(gas.ph, NORMAL_RANGES.ph) === 'normal';
  return check.mixedDisorderReason && isPhNormal ? appendNote(check, STABLE_RETENTION_NOTE) : check;
}

function checkRespiratoryAlkalosis(gas: BloodGas): CompensationCheck {
  const check = checkHco3(gas, 'fall');
  const isBorderline =
    !check.mixedDisorderReason && gas.hco3MeqPerL <= MAX_BORDERLINE_HCO3_MEQ_PER_L;
  return isBorderline ? appendNote(check, RENAL_LIMIT_NOTE) : check;
}

/** Compares the compensating value with the response expected for the primary disorder. */
export function checkCompensation(
  gas: BloodGas,
  { disorder, levels }: AcidBaseClassification,
): CompensationCheck {
  switch (disorder) {
    case 'respiratory acidosis':
      return checkRespiratoryAcidosis(gas);
    case 'respiratory alkalosis':
      return checkRespiratoryAlkalosis(gas);
    case 'metabolic acidosis':
      return checkWintersFormula(gas);
    case 'metabolic alkalosis': {
      const check = checkPaco2(gas, calculateAlkalosisPaco2(gas), 'The compensation rule');
      return levels.paco2MmHg === 'high' ? appendNote(check, CHRONIC_HYPERCAPNIA_NOTE) : check;
    }
    // The next two labels already name a second disorder, so they need no mixedDisorderReason.
    case 'combined acidosis':
      return { note: checkWintersFormula(gas).note };
    case 'ambiguous':
      if (levels.hco3MeqPerL !== 'low') return {};
      return { note: `If the acidosis is primary, ${checkWintersFormula(gas).note}` };
    default:
      return {};
  }
}
