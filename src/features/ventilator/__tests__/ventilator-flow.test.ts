import { fireEvent, screen } from '@testing-library/react-native';
import { sql } from 'drizzle-orm';

import { syncQueue } from '@/db/schema/device-state';
import { milestones } from '@/db/schema/records';
import { renderApp, type RenderAppOptions } from '@test/render-app';
import { pressButton, pressControl } from '@test/user-actions';

import { type ControlName, getStepIndex } from '../utils/settings';

const FIRST_CHALLENGE_URL = '/ventilator/challenges/correct-paco2';

function moveSlider(name: ControlName, value: number): void {
  const slider = screen.getByTestId(`${name}-slider`, { includeHiddenElements: true });
  fireEvent(slider, 'change', { nativeEvent: { value: getStepIndex(name, value) } });
}

async function solveFirstChallenge(records?: RenderAppOptions['records']) {
  const app = await renderApp({ url: FIRST_CHALLENGE_URL, isPaid: true, records });
  moveSlider('rate', 15);
  await pressButton('Check settings');
  return app;
}

it.each(['/ventilator', '/ventilator/challenges', FIRST_CHALLENGE_URL])(
  'shows a free account the paywall at %s',
  async (url) => {
    await renderApp({ url });

    expect(screen.getByRole('button', { name: /^Restore/ })).toBeOnTheScreen();
  },
);

describe('lab', () => {
  beforeEach(() => renderApp({ url: '/ventilator', isPaid: true }));

  it('updates the readings as a slider moves', () => {
    moveSlider('peep', 10);

    expect(screen.getByLabelText('Plateau 18 cm H₂O')).toBeOnTheScreen();
  });

  it('marks a high reading', () => {
    moveSlider('compliance', 15);

    expect(screen.getByLabelText('Plateau 37 cm H₂O, high')).toBeOnTheScreen();
  });

  it('changes a setting by one step with a button', async () => {
    await pressButton('Increase Tidal volume');

    expect(screen.getByLabelText('Tidal vol. 490 mL')).toBeOnTheScreen();
  });

  it('describes the air trapping of the COPD preset', async () => {
    await pressControl('radio', 'COPD');

    expect(
      screen.getByRole('img', { name: /is still 3 L\/min at the next breath/ }),
    ).toBeOnTheScreen();
  });

  it('keeps a preset as the reference after the lung changes', async () => {
    await pressControl('radio', 'ARDS');

    moveSlider('compliance', 20);

    expect(screen.getByRole('radio', { name: 'ARDS' })).not.toBeChecked();
    expect(screen.getByRole('img', { name: /^Pressure waveform/ })).toHaveTextContent(/ARDS/);
  });

  it('loses volume to a stiff lung in pressure control', async () => {
    await pressControl('radio', 'Pressure control');

    await pressControl('radio', 'ARDS');

    expect(screen.getByLabelText('Tidal vol. 281 mL')).toBeOnTheScreen();
  });

  it('shows both loops', async () => {
    await pressControl('checkbox', 'Loops');

    expect(screen.getAllByRole('img', { name: /^(Pressure|Flow)-volume loop/ })).toHaveLength(2);
  });

  it('refuses a rate that leaves no time to exhale', () => {
    moveSlider('inspiratoryFlow', 20);

    moveSlider('rate', 35);

    expect(screen.getByText('26 breaths/min')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Increase Rate' })).toBeDisabled();
  });

  it('says why the rate is limited', () => {
    moveSlider('inspiratoryFlow', 20);

    moveSlider('rate', 35);

    expect(screen.getByText(/to leave time to exhale/)).toBeOnTheScreen();
  });

  it('resets the settings', async () => {
    moveSlider('peep', 15);

    await pressButton('Reset settings');

    expect(screen.getByLabelText('Plateau 13 cm H₂O')).toBeOnTheScreen();
  });
});

describe('challenges', () => {
  it('gives a hint while a goal is unmet', async () => {
    await renderApp({ url: FIRST_CHALLENGE_URL, isPaid: true });

    await pressButton('Check settings');

    expect(screen.getByText(/^New minute ventilation =/)).toBeOnTheScreen();
  });

  it('saves nothing while a goal is unmet', async () => {
    const { db } = await renderApp({ url: FIRST_CHALLENGE_URL, isPaid: true });

    await pressButton('Check settings');

    expect(await db.select().from(milestones)).toEqual([]);
  });

  it('explains a solved challenge', async () => {
    await solveFirstChallenge();

    expect(screen.getByText(/^PaCO₂ falls as ventilation rises/)).toBeOnTheScreen();
  });

  it('starts the next challenge from its own settings', async () => {
    await solveFirstChallenge();

    await pressButton('Next challenge');

    expect(screen.getByLabelText('Peak 47 cm H₂O, high')).toBeOnTheScreen();
  });

  it('returns to the list after the last challenge', async () => {
    await renderApp({ url: '/ventilator/challenges/mean-pressure', isPaid: true });
    moveSlider('peep', 15);
    await pressButton('Check settings');

    await pressButton('All challenges');

    expect(screen.getByRole('button', { name: 'Lift the oxygenation' })).toHaveTextContent(
      /Solved/,
    );
  });

  it('queues a challenge solved offline', async () => {
    const { db } = await solveFirstChallenge();

    expect(await db.select().from(syncQueue)).toContainEqual(
      expect.objectContaining({ kind: 'milestones', recordKey: 'ventilator:correct-paco2' }),
    );
  });

  it('lists a challenge as solved after a restart', async () => {
    const { relaunchApp } = await solveFirstChallenge();

    await relaunchApp('/ventilator/challenges');

    expect(screen.getByLabelText('1 of 8 solved')).toBeOnTheScreen();
  });

  it('keeps the first date when a challenge is solved again', async () => {
    const milestone = { code: 'ventilator:correct-paco2', earnedAt: '2027-03-01T15:00:00.000Z' };

    const { db } = await solveFirstChallenge({ milestones: [milestone] });

    expect(await db.select().from(milestones)).toEqual([milestone]);
  });

  it('says so when a solved challenge cannot be saved', async () => {
    const { db } = await renderApp({ url: FIRST_CHALLENGE_URL, isPaid: true });
    await db.run(sql`pragma query_only = on`);
    moveSlider('rate', 15);

    await pressButton('Check settings');

    expect(screen.getByText(/^That didn’t save/)).toBeOnTheScreen();
  });

  it('shows the not-found screen for an unknown challenge', async () => {
    await renderApp({ url: '/ventilator/challenges/unknown', isPaid: true });

    expect(screen.getByText('We couldn’t find that')).toBeOnTheScreen();
  });
});
