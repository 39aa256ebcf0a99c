import { fireEvent, screen } from '@testing-library/react-native';
import { sql } from 'drizzle-orm';

import { DOUBLE_TAP_INTERVAL_MS } from '@/components/ui/DoubleTapGuard';
import { scenarioDrafts, syncQueue } from '@/db/schema/device-state';
import { scenarioAttempts } from '@/db/schema/records';
import { applyContentUpdate } from '@/features/content/db/apply-content-update';
import { buildContentUpdate } from '@test/factories';
import { advanceTime, renderApp, type RenderAppOptions } from '@test/render-app';
import { pressButton, pressGuardedButtons } from '@test/user-actions';

import { buildScenario, STEPS } from './factories';

const SCENARIO_URL = '/scenarios/asthma';
const REORDERED_OPTIONS_UPDATE = buildContentUpdate({
  scenarios: [
    buildScenario({
      version: 2,
      steps: STEPS.map((step) => ({ ...step, options: [...step.options].reverse() })),
    }),
  ],
});

function renderScenario(options?: RenderAppOptions) {
  return renderApp({
    url: SCENARIO_URL,
    isPaid: true,
    content: { scenarios: [buildScenario()] },
    ...options,
  });
}

describe('player', () => {
  it('shows the step’s vital signs, including a zero', async () => {
    await renderScenario();

    for (const label of ['Heart rate 132', 'Respiratory rate 0', 'Oxygen saturation 89%'])
      expect(screen.getByLabelText(label)).toBeOnTheScreen();
  });

  it('shows the points, feedback and consequence of a choice', async () => {
    await renderScenario();

    await pressGuardedButtons('B. A sedative');

    expect(
      screen.getByLabelText('You chose: A sedative. −2 points. It blunts her drive.'),
    ).toBeOnTheScreen();
    expect(screen.getByText('She tires.')).toBeOnTheScreen();
  });

  it('keeps the earlier case text available', async () => {
    await renderScenario();

    await pressGuardedButtons('A. Albuterol', 'Case so far');

    expect(screen.getByText('A woman arrives short of breath.')).toBeOnTheScreen();
  });

  it('records only the first of several quick taps', async () => {
    const { db } = await renderScenario();
    await advanceTime(DOUBLE_TAP_INTERVAL_MS);

    fireEvent.press(screen.getByLabelText('A. Albuterol'));
    fireEvent.press(screen.getByLabelText('B. A sedative'));
    await advanceTime();
    await pressButton('A. Observe');

    expect(await db.select().from(scenarioDrafts)).toMatchObject([{ choices: [0] }]);
  });

  it('stays on the step when a choice cannot be saved', async () => {
    const { db } = await renderScenario();
    await db.run(sql`pragma query_only = on`);

    await pressGuardedButtons('A. Albuterol');

    expect(screen.getByText(/^That didn’t save/)).toBeOnTheScreen();
    expect(screen.getByText('Step 1 of 2')).toBeOnTheScreen();
  });

  it('resumes at the same step after a restart', async () => {
    const { relaunchApp } = await renderScenario();
    await pressGuardedButtons('A. Albuterol');

    await relaunchApp('/scenarios');
    await pressButton(/Step 2 of 2/);

    expect(screen.getByRole('heading', { name: 'What now?' })).toBeOnTheScreen();
  });

  it('does not open a retired scenario', async () => {
    await renderScenario({ content: { scenarios: [buildScenario({ isRetired: true })] } });

    expect(screen.getByText('We couldn’t find that')).toBeOnTheScreen();
  });

  it('offers a download when only the preview is stored', async () => {
    const { caseText, steps, ...preview } = buildScenario();

    await renderScenario({ content: { scenarios: [{ ...preview, isLocked: true }] } });

    expect(screen.getByRole('button', { name: 'Download now' })).toBeOnTheScreen();
  });
});

describe('summary', () => {
  it('shows the score', async () => {
    await renderScenario();

    await pressGuardedButtons('A. Albuterol', 'A. Observe');

    expect(screen.getByLabelText('Score: 1 of 4 points')).toBeOnTheScreen();
  });

  it('shows each choice beside the best one', async () => {
    await renderScenario();

    await pressGuardedButtons('A. Albuterol', 'A. Observe');

    expect(screen.getByLabelText(/^Your choice was the best: Albuterol/)).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Your choice: Observe. −1 point\./)).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Best choice: Intubate/)).toBeOnTheScreen();
  });

  it('replaces the draft with an attempt', async () => {
    const { db } = await renderScenario();

    await pressGuardedButtons('A. Albuterol', 'B. Intubate');

    expect(await db.select().from(scenarioAttempts)).toMatchObject([
      { choices: [0, 1], points: 4 },
    ]);
    expect(await db.$count(scenarioDrafts)).toBe(0);
  });

  it('queues the attempt for sync', async () => {
    const { db } = await renderScenario();

    await pressGuardedButtons('A. Albuterol', 'B. Intubate');

    expect(await db.select().from(syncQueue)).toMatchObject([{ kind: 'scenarioAttempts' }]);
  });

  it('keeps the best score in the list after a lower retry', async () => {
    await renderScenario({ url: '/scenarios' });
    await pressGuardedButtons(/^Asthma/, 'A. Albuterol', 'B. Intubate');

    await pressGuardedButtons('Try again', 'B. A sedative', 'A. Observe', 'Done');

    expect(screen.getByText('Best 4/4')).toBeOnTheScreen();
  });
});

describe('edited scenario', () => {
  it('restarts a draft from an earlier version, with an explanation', async () => {
    const { db, relaunchApp } = await renderScenario();
    await pressGuardedButtons('A. Albuterol');
    await applyContentUpdate(db, REORDERED_OPTIONS_UPDATE);

    await relaunchApp(SCENARIO_URL);

    expect(screen.getByText(/^This case was updated/)).toBeOnTheScreen();
    expect(screen.getByText('Step 1 of 2')).toBeOnTheScreen();
  });

  it('finishes an open attempt on the version that it started with', async () => {
    const { db } = await renderScenario();
    await applyContentUpdate(db, REORDERED_OPTIONS_UPDATE);

    await pressGuardedButtons('A. Albuterol', 'B. Intubate');

    expect(screen.getByLabelText('Score: 4 of 4 points')).toBeOnTheScreen();
  });
});

describe('free account', () => {
  const content = {
    scenarios: [buildScenario(), buildScenario({ id: 'free', title: 'Free case', isFree: true })],
  };

  it('opens a free scenario from the Study tab', async () => {
    await renderApp({ url: '/study', content });

    await pressButton('Scenarios');
    await pressButton(/^Free case/);

    expect(screen.getByText('Step 1 of 2')).toBeOnTheScreen();
  });

  it('opens the paywall from a locked scenario', async () => {
    await renderApp({ url: '/scenarios', content });

    await pressButton(/^Asthma.*locked$/);

    expect(screen.getByText('Everything you need for exam day')).toBeOnTheScreen();
  });
});
