import { createSeededRandom } from '@test/seeded-random';

import { CASE_LABELS, generateCase } from '../utils/generate-case';
import { interpretBloodGas } from '../utils/interpret-blood-gas';
import { gradeChoices } from '../utils/practice-questions';
import { buildWalkthroughSteps } from '../utils/walkthrough-steps';

function generateCases(caseCount: number, label?: string) {
  const random = createSeededRandom(1);
  return Array.from({ length: caseCount }, () => generateCase(random, label));
}

const cases = generateCases(450);

it.each(CASE_LABELS)('generates unambiguous cases of %s', (label) => {
  for (const gas of generateCases(15, label))
    expect(interpretBloodGas(gas)).toMatchObject({ label, mixedDisorderReason: undefined });
});

it.each(CASE_LABELS)('has a case at every PaCO₂ in the range of %s', (label) => {
  // No PaCO₂ range has more than 40 values.
  const randomValues = Array.from({ length: 40 }, (_, index) => index / 40);

  for (const value of randomValues) expect(() => generateCase(() => value, label)).not.toThrow();
});

it.each(['acidosis', 'alkalosis'])(
  'has at least 20 distinct cases of fully compensated metabolic %s',
  (disorder) => {
    const keys = generateCases(300, `Fully compensated metabolic ${disorder}`).map(
      (gas) => `${gas.paco2MmHg}/${gas.hco3MeqPerL}`,
    );

    expect(new Set(keys).size).toBeGreaterThanOrEqual(20);
  },
);

it('generates no compensated case that acute buffering explains', () => {
  const compensatedCases = cases
    .map(interpretBloodGas)
    .filter(({ compensation }) => compensation !== 'none');

  for (const { findings } of compensatedCases)
    expect(findings[3].note).not.toMatch(/fits an acute (rise|fall)/);
});

it('obeys the Henderson–Hasselbalch equation to two decimal places', () => {
  for (const { ph, paco2MmHg, hco3MeqPerL } of cases)
    expect(ph).toBeCloseTo(6.1 + Math.log10(hco3MeqPerL / (0.03 * paco2MmHg)), 2);
});

it('keeps PaO₂ below the alveolar PO₂ at sea level', () => {
  for (const { fio2, paco2MmHg, pao2MmHg } of cases)
    expect(pao2MmHg).toBeLessThan(713 * fio2 - paco2MmHg / 0.8);
});

it('spreads cases evenly over 15 labels', () => {
  const labels = cases.map((gas) => interpretBloodGas(gas).label);
  const counts = CASE_LABELS.map((label) => labels.filter((other) => other === label).length);

  expect(counts).toHaveLength(15);
  expect(Math.min(...counts)).toBeGreaterThan(15);
  expect(Math.max(...counts)).toBeLessThan(45);
});

it('has a correct option at every walkthrough step', () => {
  const correctIndexes = cases.flatMap(buildWalkthroughSteps).map((step) => step.correctIndex);

  expect(correctIndexes).not.toContain(-1);
});

it('has a correct option for every practice question', () => {
  const grades = cases.flatMap((gas) => gradeChoices(gas, {}));

  expect(grades.map((grade) => grade.correctLabel)).not.toContain(undefined);
});
