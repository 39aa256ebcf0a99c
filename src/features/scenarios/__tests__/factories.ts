import type { components } from '@/api/schema';
import type { ScenarioStep } from '@/api/types';

type Scenario = components['schemas']['Scenario'];

export const STEPS: ScenarioStep[] = [
  {
    prompt: 'She is wheezing.\n\nWhat comes first?\n',
    vitalSigns: { heartRate: 132, respiratoryRate: 0, spo2Percent: 89 },
    options: [
      { text: 'Albuterol', points: 2, feedback: 'First-line care.', caseUpdate: 'She improves.' },
      {
        text: 'A sedative',
        points: -2,
        feedback: 'It blunts her drive.',
        caseUpdate: 'She tires.',
      },
    ],
  },
  {
    prompt: 'Her chest is silent.\n\nWhat now?\n',
    options: [
      { text: 'Observe', points: -1, feedback: 'Delay is dangerous.' },
      { text: 'Intubate', points: 2, feedback: 'She is failing.', caseUpdate: 'She recovers.' },
    ],
  },
];

export function buildScenario(overrides: Partial<Scenario> = {}): Scenario {
  return {
    id: 'asthma',
    version: 1,
    isRetired: false,
    isLocked: false,
    isFree: false,
    title: 'Asthma in the ED',
    setting: 'ED',
    caseText: 'A woman arrives short of breath.',
    steps: STEPS,
    ...overrides,
  };
}
