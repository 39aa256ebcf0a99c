import { containsTerms, normalizeSearchText, splitSearchTerms } from '@/lib/search-text';

import { ASSESSMENT_FORMULAS } from './catalog/assessment-formulas';
import { CIRCULATION_FORMULAS } from './catalog/circulation-formulas';
import { MECHANICS_FORMULAS } from './catalog/mechanics-formulas';
import { OXYGEN_CONTENT_FORMULAS } from './catalog/oxygen-content-formulas';
import { OXYGEN_PRESSURE_FORMULAS } from './catalog/oxygen-pressure-formulas';
import { THERAPY_FORMULAS } from './catalog/therapy-formulas';
import { VENTILATION_FORMULAS } from './catalog/ventilation-formulas';
import type { Formula } from './formula';
import { NUMBER_INPUTS } from './formula-inputs';

export interface FormulaGroup {
  id: 'oxygenation' | 'ventilation' | 'mechanics' | 'circulation' | 'therapy' | 'assessment';
  title: string;
  formulas: Formula[];
}

const FORMULA_GROUPS: FormulaGroup[] = [
  {
    id: 'oxygenation',
    title: 'Oxygenation',
    formulas: [...OXYGEN_PRESSURE_FORMULAS, ...OXYGEN_CONTENT_FORMULAS],
  },
  { id: 'ventilation', title: 'Ventilation', formulas: VENTILATION_FORMULAS },
  { id: 'mechanics', title: 'Lung mechanics', formulas: MECHANICS_FORMULAS },
  { id: 'circulation', title: 'Circulation', formulas: CIRCULATION_FORMULAS },
  { id: 'therapy', title: 'Equipment and drugs', formulas: THERAPY_FORMULAS },
  { id: 'assessment', title: 'Assessment and acid-base', formulas: ASSESSMENT_FORMULAS },
];

export const FORMULAS = FORMULA_GROUPS.flatMap(({ formulas }) => formulas);

export function findFormula(formulaId: string | undefined): Formula | undefined {
  return FORMULAS.find(({ id }) => id === formulaId);
}

function buildSearchText({ title, keywords, equation, inputNames }: Formula, groupTitle: string) {
  const inputLabels = inputNames.map((name) => NUMBER_INPUTS[name].label);
  return normalizeSearchText([groupTitle, title, keywords, equation, ...inputLabels].join(' '));
}

/** Returns the groups that have a match, each with only its matching formulas. */
export function searchFormulas(query: string): FormulaGroup[] {
  const terms = splitSearchTerms(query);

  return FORMULA_GROUPS.map((group) => ({
    ...group,
    formulas: group.formulas.filter((formula) =>
      containsTerms(buildSearchText(formula, group.title), terms),
    ),
  })).filter(({ formulas }) => formulas.length > 0);
}
