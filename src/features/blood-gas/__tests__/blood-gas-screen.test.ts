import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { answers } from '@/db/schema/records';
import { pressGuardedButtons } from '@test/press-guarded-buttons';
import { fillField, pressButton, pressControl, renderApp } from '@test/render-app';

import { interpretBloodGas } from '../utils/interpret-blood-gas';

function openMode(mode: string) {
  return renderApp({ url: `/blood-gas?mode=${mode}`, isPaid: true });
}

async function fillGas(ph: string, paco2: string, hco3: string) {
  await fillField('pH', ph);
  await fillField('PaCO₂, mm Hg', paco2);
  await fillField('HCO₃⁻, mEq/L', hco3);
}

function getPanelValue(label: string): number {
  const cellLabel: string = screen.getByLabelText(new RegExp(`^${label} `)).props['aria-label'];
  return Number(cellLabel.split(' ')[1]);
}

async function checkChoices(names: (string | RegExp)[]) {
  for (const name of names) await pressControl('radio', name);
  await pressButton('Check answer');
}

async function answerCorrectly() {
  const { disorder, compensation, findings } = interpretBloodGas({
    ph: getPanelValue('pH'),
    paco2MmHg: getPanelValue('PaCO₂'),
    hco3MeqPerL: getPanelValue('HCO₃⁻'),
    pao2MmHg: getPanelValue('PaO₂'),
  });
  const names = [disorder, compensation, findings[4].title];
  await checkChoices(names.map((name) => new RegExp(`^${name}$`, 'i')));
}

/** No case is both normal and fully compensated. */
function answerIncorrectly() {
  return checkChoices(['Normal', 'Full', 'No hypoxemia']);
}

describe('calculator', () => {
  beforeEach(() => openMode('calculator'));

  it('interprets a gas once three values are typed', async () => {
    await fillGas('7,28', '55', '25');

    expect(
      screen.getByRole('heading', { name: 'Uncompensated respiratory acidosis' }),
    ).toBeVisible();
  });

  it('warns of a mixed disorder', async () => {
    await fillGas('7.41', '18', '11');

    expect(screen.getByText(/^Possible mixed disorder/)).toBeVisible();
  });

  it('gives a result and a warning for values that do not fit together', async () => {
    await fillGas('7.10', '50', '25');

    expect(screen.getByText('Uncompensated respiratory acidosis')).toBeVisible();
    expect(screen.getByText(/do not fit together/)).toBeVisible();
  });

  it('defers the error of a half-typed value until the field loses focus', async () => {
    const field = screen.getByLabelText('PaCO₂, mm Hg');
    await userEvent.type(field, '5', { skipBlur: true });
    expect(screen.queryByText('PaCO₂ must be from 10 to 150.')).toBeNull();

    fireEvent(field, 'blur');

    expect(screen.getByText('PaCO₂ must be from 10 to 150.')).toBeVisible();
  });

  it('clears every field', async () => {
    await pressButton('Try an example');

    await pressButton('Clear');

    expect(screen.getByRole('heading', { name: 'Enter a blood gas' })).toBeVisible();
  });

  it('keeps the typed values when the segment changes', async () => {
    await fillField('pH', '7,28');

    await pressControl('radio', 'Practice');
    await pressControl('radio', 'Calculator');

    expect(screen.getByLabelText('pH')).toHaveDisplayValue('7,28');
  });
});

describe('walkthrough', () => {
  async function finishWorkedCase() {
    for (const option of [/Acidemia/, /explains/, /opposes/, /No compensation/, /Mild/]) {
      await pressButton(option);
      await pressButton(/Next step|See the result/);
    }
  }

  it('opens for an unknown mode', async () => {
    await openMode('unknown');

    expect(screen.getByRole('radio', { name: 'Five steps' })).toBeChecked();
  });

  it('marks an incorrect choice and explains the correct one', async () => {
    await openMode('steps');

    await pressButton('C. Alkalemia');

    expect(screen.getByLabelText('C. Alkalemia. Your answer, incorrect')).toBeVisible();
    expect(
      screen.getByLabelText('A. Acidemia. Correct answer. pH 7.28 is below 7.35'),
    ).toBeVisible();
  });

  it('ends with the score and the interpretation', async () => {
    await openMode('steps');

    await finishWorkedCase();

    expect(screen.getByText('You got 4 of 5 steps right.')).toBeVisible();
    expect(screen.getByText('Uncompensated respiratory acidosis')).toBeVisible();
  });

  it('starts another case at step 1', async () => {
    await openMode('steps');
    await finishWorkedCase();

    await pressGuardedButtons('Try another case');

    expect(screen.getByText('Step 1 of 5')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Next step' })).toBeDisabled();
  });

  it('keeps its step when the segment changes', async () => {
    await openMode('steps');
    await pressButton('A. Acidemia');
    await pressButton('Next step');

    await pressControl('radio', 'Calculator');
    await pressControl('radio', 'Five steps');

    expect(screen.getByText('Step 2 of 5')).toBeVisible();
  });
});

describe('practice', () => {
  it('needs all three choices before it checks', async () => {
    await openMode('practice');

    await pressControl('radio', 'Normal');
    await pressControl('radio', 'None');

    expect(screen.getByRole('button', { name: 'Check answer' })).toBeDisabled();
  });

  it('keeps a running score across cases and segments', async () => {
    await openMode('practice');
    await answerCorrectly();

    await pressGuardedButtons('Next case');
    await answerIncorrectly();

    await pressControl('radio', 'Calculator');
    await pressControl('radio', 'Practice');

    expect(screen.getByText('1 of 2 right')).toBeVisible();
  });

  it('keeps the result on screen after a double tap on the footer', async () => {
    await openMode('practice');
    await answerIncorrectly();

    await pressButton('Next case');

    expect(screen.getAllByText(/should be/)[0]).toBeVisible();
  });

  it('records no Answer', async () => {
    const { db } = await openMode('practice');

    await answerCorrectly();

    expect(await db.select().from(answers)).toEqual([]);
  });
});
