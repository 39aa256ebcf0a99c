import { interpretBloodGas } from '../utils/interpret-blood-gas';

const NORMAL_GAS = { ph: 7.4, paco2MmHg: 40, hco3MeqPerL: 24 };

function interpretValues(ph: number, paco2MmHg: number, hco3MeqPerL: number) {
  return interpretBloodGas({ ph, paco2MmHg, hco3MeqPerL });
}

describe('label', () => {
  it.each([
    [7.28, 55, 25, 'Uncompensated respiratory acidosis'],
    [7.32, 60, 30, 'Partially compensated respiratory acidosis'],
    [7.25, 40, 17, 'Uncompensated metabolic acidosis'],
    [7.29, 26, 12, 'Partially compensated metabolic acidosis'],
    [7.1, 60, 18, 'Combined respiratory and metabolic acidosis'],
    [7.32, 44, 22, 'Acidemia with PaCO₂ and HCO₃⁻ in range'],
    [7.3, 30, 24, 'Acidemia not explained by these values'],
    [7.3, 40, 30, 'Acidemia not explained by these values'],
    [7.3, 30, 30, 'Acidemia not explained by these values'],
    [7.52, 29, 23, 'Uncompensated respiratory alkalosis'],
    [7.49, 26, 19, 'Partially compensated respiratory alkalosis'],
    [7.5, 44, 33, 'Uncompensated metabolic alkalosis'],
    [7.5, 50, 38, 'Partially compensated metabolic alkalosis'],
    [7.6, 30, 29, 'Combined respiratory and metabolic alkalosis'],
    [7.48, 36, 26, 'Alkalemia with PaCO₂ and HCO₃⁻ in range'],
    [7.5, 50, 24, 'Alkalemia not explained by these values'],
    [7.5, 40, 18, 'Alkalemia not explained by these values'],
    [7.5, 50, 18, 'Alkalemia not explained by these values'],
    [7.4, 40, 24, 'Normal acid-base balance'],
    [7.39, 55, 32, 'Fully compensated respiratory acidosis'],
    [7.41, 48, 30, 'Fully compensated metabolic alkalosis'],
    [7.39, 32, 19, 'Fully compensated metabolic acidosis'],
    [7.41, 30, 19, 'Fully compensated respiratory alkalosis'],
    [7.4, 50, 30, 'Fully compensated or mixed disorder'],
    [7.4, 30, 18, 'Fully compensated or mixed disorder'],
    [7.36, 47, 26, 'Normal pH with high PaCO₂'],
    [7.44, 33, 22, 'Normal pH with low PaCO₂'],
    [7.44, 43, 28, 'Normal pH with high HCO₃⁻'],
    [7.36, 37, 20, 'Normal pH with low HCO₃⁻'],
    [7.4, 50, 20, 'Normal pH with high PaCO₂ and low HCO₃⁻'],
    [7.4, 30, 28, 'Normal pH with low PaCO₂ and high HCO₃⁻'],
  ])('labels %d / %d / %d as %j', (ph, paco2MmHg, hco3MeqPerL, expected) => {
    expect(interpretValues(ph, paco2MmHg, hco3MeqPerL).label).toBe(expected);
  });
});

describe('normal ranges', () => {
  it.each([
    ['ph', [7.349, 7.35, 7.45, 7.451]],
    ['paco2MmHg', [34.9, 35, 45, 45.1]],
    ['hco3MeqPerL', [21.9, 22, 26, 26.1]],
  ] as const)('includes both end points for %s', (name, values) => {
    const levels = values.map(
      (value) => interpretBloodGas({ ...NORMAL_GAS, [name]: value }).levels[name],
    );

    expect(levels).toEqual(['low', 'normal', 'normal', 'high']);
  });
});

describe('findings', () => {
  it('gives one finding for each of the five steps', () => {
    const gas = { ph: 7.28, paco2MmHg: 55, hco3MeqPerL: 25, pao2MmHg: 68, fio2: 0.4 };

    expect(interpretBloodGas(gas).findings).toMatchObject([
      { title: 'Acidemia', detail: 'pH 7.28 is below 7.35' },
      { title: 'Respiratory cause', detail: 'PaCO₂ 55 is high with a low pH' },
      { title: 'No metabolic cause', detail: 'HCO₃⁻ 25 is within 22–26' },
      { title: 'Uncompensated', detail: 'HCO₃⁻ has not risen out of its range' },
      { title: 'Mild hypoxemia', detail: 'PaO₂ 68 is below 80 · P/F ratio 170' },
    ]);
  });

  it.each([
    [50, 30, 'A pH of 7.40 fits respiratory acidosis, metabolic alkalosis or both'],
    [30, 18, 'A pH of 7.40 fits respiratory alkalosis, metabolic acidosis or both'],
  ])('names both candidates for 7.40 / %d / %d', (paco2MmHg, hco3MeqPerL, expected) => {
    expect(interpretValues(7.4, paco2MmHg, hco3MeqPerL).findings[3].detail).toBe(expected);
  });

  it('does not call an opposing value compensation when nothing explains the pH', () => {
    expect(interpretValues(7.3, 30, 24).findings[1].title).toBe('No respiratory cause');
  });
});

describe('expected compensation', () => {
  it.each([
    [7.29, 26, 12, 'Winter’s formula expects a PaCO₂ of 24 to 28 mm Hg, so 26 is as expected.'],
    [7.24, 29, 12, '24 to 28 mm Hg, so 29 points to an added respiratory acidosis.'],
    [7.34, 23, 12, '24 to 28 mm Hg, so 23 points to an added respiratory alkalosis.'],
    [7.1, 60, 18, 'Winter’s formula expects a PaCO₂ of 33 to 37 mm Hg'],
    [7.4, 30, 18, 'If the acidosis is primary, Winter’s formula expects a PaCO₂ of 33 to 37 mm Hg'],
    [7.48, 47, 34, 'a PaCO₂ of 45 to 49 mm Hg, so 47 is as expected.'],
    [7.3, 55, 27, 'about 25.5 if acute and 29.3 to 30 if chronic, so 27 fits an acute rise'],
    [7.35, 60, 32, 'so 32 fits a chronic rise'],
    [7.24, 80, 33, 'so 33 fits an acute-on-chronic rise'],
    [7.55, 25, 21, 'about 21 if acute and 16.5 to 18 if chronic, so 21 fits an acute fall'],
    [7.41, 18, 11, '13 to 15.2 if chronic'],
    [7.5, 16, 12, '12 to 14.4 if chronic, so 12 fits a chronic fall'],
    [7.6, 12, 11.5, '12 to 12.8 if chronic, so 11.5 points to an added metabolic acidosis'],
    [7.34, 47, 26, 'so 26 fits either'],
    [7.15, 80, 27, 'Buffering alone does that, before the kidneys act.'],
    [7.47, 48, 34, 'Sudden hyperventilation on top of chronic CO₂ retention'],
    [7.45, 18, 12, 'check the anion gap for an added acidosis'],
    [7.39, 60, 35, 'Stable CO₂ retainers can also run a little above this rule'],
    [7.45, 25, 17, 'so 17 fits a chronic fall'],
  ])('notes for %d / %d / %d: %s', (ph, paco2MmHg, hco3MeqPerL, expected) => {
    expect(interpretValues(ph, paco2MmHg, hco3MeqPerL).findings[3].note).toContain(expected);
  });
});

describe('mixed disorders', () => {
  it.each([
    [7.32, 24, 12],
    [7.25, 28, 12],
    [7.5, 45, 34],
    [7.46, 49, 34],
    [7.22, 60, 24],
    [7.38, 60, 34],
    [7.53, 30, 24],
    [7.41, 30, 17],
  ])('finds none at the edge of the expected range, in %d / %d / %d', (ph, paco2, hco3) => {
    expect(interpretValues(ph, paco2, hco3).mixedDisorderReason).toBeUndefined();
  });

  it.each([
    [7.32, 23.9, 12, 'respiratory alkalosis'],
    [7.25, 28.1, 12, 'respiratory acidosis'],
    [7.5, 44.9, 34, 'respiratory alkalosis'],
    [7.46, 49.1, 34, 'respiratory acidosis'],
    [7.22, 60, 23.9, 'metabolic acidosis'],
    [7.38, 60, 34.1, 'metabolic alkalosis'],
    [7.53, 30, 24.1, 'metabolic alkalosis'],
    [7.41, 30, 16.9, 'metabolic acidosis'],
  ])('finds in %d / %d / %d an added %s', (ph, paco2, hco3, expected) => {
    expect(interpretValues(ph, paco2, hco3).mixedDisorderReason).toContain(expected);
  });

  it('finds the metabolic acidosis in a salicylate pattern', () => {
    expect(interpretValues(7.41, 18, 11).mixedDisorderReason).toBe(
      'HCO₃⁻ is lower than expected, which points to an added metabolic acidosis.',
    );
  });
});

describe('consistency', () => {
  it.each([7.36, 7.45])('accepts a pH of %d where the equation gives 7.401', (ph) => {
    expect(interpretValues(ph, 40, 24).consistencyWarning).toBeUndefined();
  });

  it.each([7.35, 7.46])('warns about a pH of %d where the equation gives 7.401', (ph) => {
    expect(interpretValues(ph, 40, 24).consistencyWarning).toBe(
      'These three values do not fit together: this PaCO₂ and HCO₃⁻ give a pH of 7.40.',
    );
  });
});

describe('oxygenation', () => {
  it.each([
    [80, 'No hypoxemia'],
    [79.9, 'Mild hypoxemia'],
    [60, 'Mild hypoxemia'],
    [59.9, 'Moderate hypoxemia'],
    [40, 'Moderate hypoxemia'],
    [39.9, 'Severe hypoxemia'],
    [undefined, 'Oxygenation not assessed'],
  ])('grades a PaO₂ of %s as %j', (pao2MmHg, expected) => {
    expect(interpretBloodGas({ ...NORMAL_GAS, pao2MmHg }).findings[4].title).toBe(expected);
  });

  it.each([
    [55, 'PaO₂ 55 is below 60'],
    [38, 'PaO₂ 38 is below 40'],
  ])('compares a PaO₂ of %d with the threshold of its grade', (pao2MmHg, expected) => {
    expect(interpretBloodGas({ ...NORMAL_GAS, pao2MmHg }).findings[4].detail).toBe(expected);
  });

  it.each([
    [110, 'A normal ratio is about 400 or more.'],
    [119, 'This PaO₂ is too high for this FiO₂ and PaCO₂.'],
    [150, 'This PaO₂ is too high for this FiO₂ and PaCO₂.'],
  ])('notes for a PaO₂ of %d on room air: %s', (pao2MmHg, expected) => {
    const { findings } = interpretBloodGas({ ...NORMAL_GAS, pao2MmHg, fio2: 0.21 });

    expect(findings[4].note).toContain(expected);
  });

  it('omits the P/F ratio without an FiO₂', () => {
    expect(interpretBloodGas({ ...NORMAL_GAS, pao2MmHg: 90 }).findings[4]).toEqual({
      title: 'No hypoxemia',
      detail: 'PaO₂ 90 is within 80–100',
    });
  });

  it('notes a normal PaO₂ that depends on added oxygen', () => {
    const { findings } = interpretBloodGas({ ...NORMAL_GAS, pao2MmHg: 85, fio2: 0.5 });

    expect(findings[4].note).toContain('Added oxygen is masking impaired gas exchange.');
  });

  it('says that the P/F ratio alone does not diagnose ARDS', () => {
    const { findings } = interpretBloodGas({ ...NORMAL_GAS, pao2MmHg: 60, fio2: 1 });

    expect(findings[4].note).toContain('A ratio alone does not diagnose ARDS.');
  });
});
