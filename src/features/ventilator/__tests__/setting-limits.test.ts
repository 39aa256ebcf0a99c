import { applyMode, applySetting, isAtExhalationLimit } from '../utils/setting-limits';
import { DEFAULT_SETTINGS, type LabSettings } from '../utils/settings';

/** A 2 s cycle, in which 500 mL takes 1 s and the pause 0.5 s. */
const SETTINGS_AT_LIMIT: LabSettings = {
  ...DEFAULT_SETTINGS,
  rate: 30,
  tidalVolume: 500,
  inspiratoryFlow: 30,
  pauseTime: 0.5,
};

it.each([
  ['rate', 35, 30],
  ['tidalVolume', 800, 500],
  ['inspiratoryFlow', 20, 30],
  ['pauseTime', 1, 0.5],
] as const)('limits a %s of %d to %d, which leaves 0.5 s to exhale', (name, value, expected) => {
  expect(applySetting(SETTINGS_AT_LIMIT, name, value)[name]).toBe(expected);
});

it('limits the inspiratory time in pressure control', () => {
  const settings = applyMode(SETTINGS_AT_LIMIT, 'pressure');

  expect(applySetting(settings, 'inspiratoryTime', 3).inspiratoryTime).toBe(1.5);
});

it('lowers the rate when the inspiration of the new mode does not fit', () => {
  expect(applyMode({ ...SETTINGS_AT_LIMIT, inspiratoryTime: 2.5 }, 'pressure').rate).toBe(20);
});

it('does not report the end of a slider as the exhalation limit', () => {
  expect(isAtExhalationLimit({ ...DEFAULT_SETTINGS, rate: 35, pauseTime: 0 })).toBe(false);
});
