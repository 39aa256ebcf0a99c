import { formatCount } from '@/lib/format';
import { SETTING_LABELS } from '@/lib/labels';

import type { Scenario, ScenarioListing } from '../db/scenario-queries';

/** In display order. */
const GROUP_TITLES = {
  inProgress: 'In progress',
  notStarted: 'New cases',
  completed: 'Completed',
  locked: 'With full access',
};

export interface ScenarioGroup {
  title: string;
  scenarios: ScenarioListing[];
  isLocked: boolean;
}

function getScenarioStatus(
  scenario: ScenarioListing,
  hasFullAccess: boolean,
): keyof typeof GROUP_TITLES {
  if (!scenario.isFree && !hasFullAccess) return 'locked';
  if (scenario.draftChoices.length > 0) return 'inProgress';
  return scenario.bestAttempt ? 'completed' : 'notStarted';
}

export function groupScenarios(
  scenarios: ScenarioListing[],
  hasFullAccess: boolean,
): ScenarioGroup[] {
  return Object.entries(GROUP_TITLES)
    .map(([status, title]) => ({
      title,
      scenarios: scenarios.filter((item) => getScenarioStatus(item, hasFullAccess) === status),
      isLocked: status === 'locked',
    }))
    .filter((group) => group.scenarios.length > 0);
}

export function describeScenario({ setting, steps, draftChoices }: Scenario): string {
  const settingLabel = SETTING_LABELS[setting];
  if (steps.length === 0) return settingLabel;
  if (draftChoices.length === 0) return `${settingLabel} · ${formatCount(steps.length, 'step')}`;
  return `${settingLabel} · Step ${draftChoices.length + 1} of ${steps.length}`;
}
