import { parseBloodGas, parseGasField } from '../utils/blood-gas-inputs';

const REQUIRED_TEXTS = { ph: '7,28', paco2MmHg: ' 55 ', hco3MeqPerL: '25' };

it.each([
  ['ph', ['6.79', '6.8', '7.8', '7.81'], 'pH must be from 6.8 to 7.8.'],
  ['paco2MmHg', ['9.9', '10', '150', '150.1'], 'PaCO₂ must be from 10 to 150.'],
  ['hco3MeqPerL', ['1.9', '2', '60', '60.1'], 'HCO₃⁻ must be from 2 to 60.'],
  ['pao2MmHg', ['19.9', '20', '600', '600.1'], 'PaO₂ must be from 20 to 600.'],
  ['fio2', ['0.209', '0.21', '1.0', '1.01'], 'FiO₂ must be from 0.21 to 1.0.'],
] as const)('accepts %s at its limits and refuses it past them', (name, texts, message) => {
  const errors = texts.map((text) => parseGasField({ [name]: text }, name).error);

  expect(errors).toEqual([message, undefined, undefined, message]);
});

it.each([
  ['20', 'FiO₂ must be from 0.21 to 1.0.'],
  ['21', 'FiO₂ must be from 0.21 to 1.0. For 21%, enter 0.21.'],
  ['40', 'FiO₂ must be from 0.21 to 1.0. For 40%, enter 0.40.'],
  ['100', 'FiO₂ must be from 0.21 to 1.0. For 100%, enter 1.00.'],
  ['101', 'FiO₂ must be from 0.21 to 1.0.'],
])('refuses an FiO₂ of %s with %j', (fio2, expected) => {
  expect(parseGasField({ fio2 }, 'fio2').error).toBe(expected);
});

it('parses a decimal comma, surrounding spaces and a leading point', () => {
  expect(parseBloodGas({ ...REQUIRED_TEXTS, fio2: '.4' })).toEqual({
    ph: 7.28,
    paco2MmHg: 55,
    hco3MeqPerL: 25,
    fio2: 0.4,
  });
});

it('returns null while a required value is empty', () => {
  expect(parseBloodGas({ ...REQUIRED_TEXTS, hco3MeqPerL: '' })).toBeNull();
});

it('returns null while an optional value is refused', () => {
  expect(parseBloodGas({ ...REQUIRED_TEXTS, fio2: '1.4' })).toBeNull();
});
