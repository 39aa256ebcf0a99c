import { describe, expect, it } from 'vitest';

import { findDuplicateStems } from '../src/features/content-check/duplicate-stems.ts';
import { findStrategyErrors } from '../src/features/content-check/guessing-strategies.ts';
import { findItemErrors } from '../src/features/content-check/item-checks.ts';
import { questionFileSchema } from '../src/features/content-import/file-schemas.ts';
import { buildOptions, buildQuestionItem } from './support/content-factories.ts';

const buildQuestion = (overrides: object) => questionFileSchema.parse(buildQuestionItem(overrides));

function buildBloodGas(ph: string) {
  return [
    { label: 'pH', value: ph },
    { label: 'PaCO₂', value: '40 mm Hg' },
    { label: 'HCO₃⁻', value: '24 mEq/L' },
  ];
}

describe('item checks', () => {
  it.each([
    [
      'a key 15 characters longer',
      'options',
      { options: buildOptions(['k'.repeat(16), 'a', 'b', 'c']) },
    ],
    [
      '"none of the above"',
      'options',
      { options: buildOptions(['a', 'b', 'c', 'None of the above']) },
    ],
    ['a negated question', 'stem', { stem: 'Case.\n\nWhich is NOT a hazard?' }],
    ['an option letter', 'rationale', { rationale: 'Option B is too low.' }],
    ['a pH 0.04 from the equation', 'clinicalData', { clinicalData: buildBloodGas('7.44') }],
  ])('refuses %s', (_name, field, overrides) => {
    expect(findItemErrors(buildQuestion(overrides))).toMatchObject([{ field }]);
  });

  it.each([
    ['a key 14 characters longer', { options: buildOptions(['k'.repeat(15), 'a', 'b', 'c']) }],
    ['"not" in the case', { stem: 'The bag does not refill.\n\nWhat is the cause?' }],
    ['a pH 0.03 from the equation', { clinicalData: buildBloodGas('7.43') }],
    [
      'an inconsistent pH marked as an analyzer error',
      { clinicalData: buildBloodGas('7.60'), hasAnalyzerError: true },
    ],
  ])('accepts %s', (_name, overrides) => {
    expect(findItemErrors(buildQuestion(overrides))).toEqual([]);
  });
});

it('finds a stem that differs from another only in its numbers', () => {
  const entries = [28, 36].map((percent) => ({
    filePath: 'devices.yaml',
    item: buildQuestion({
      id: `oxygen-${percent}`,
      stem: `A patient needs ${percent}% oxygen. Which flow?`,
    }),
  }));

  expect(findDuplicateStems(entries)).toEqual([
    'devices.yaml: oxygen-36: stem: near duplicate of oxygen-28',
  ]);
});

describe('guessing strategies', () => {
  function buildBank(getKeyIndex: (index: number) => number, keySuffix = '') {
    return Array.from({ length: 100 }, (_, index) => {
      const keyIndex = getKeyIndex(index);
      const texts = ['a', 'b', 'c', 'd'].map((text, optionIndex) =>
        optionIndex === keyIndex ? text + keySuffix : text,
      );
      return buildQuestion({ options: buildOptions(texts, keyIndex) });
    });
  }

  it('accepts a bank with balanced keys', () => {
    expect(findStrategyErrors(buildBank((index) => index % 4))).toEqual([]);
  });

  it('refuses a bank whose key is always second', () => {
    expect(findStrategyErrors(buildBank(() => 1)).join()).toContain('"position 2" scores 100.0%');
  });

  it('refuses a bank whose key is always longest', () => {
    expect(findStrategyErrors(buildBank((index) => index % 4, 'x')).join()).toContain(
      '"longest option" scores 100.0%',
    );
  });
});
