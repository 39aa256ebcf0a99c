import type { Formula } from '../utils/formula';
import { findFormula } from '../utils/formula-catalog';

export function getFormula(formulaId: string): Formula {
  const formula = findFormula(formulaId);
  if (!formula) throw new Error(`Unknown formulaId "${formulaId}".`);
  return formula;
}
