import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { answers } from '@/db/schema/records';
import { renderApp } from '@test/render-app';
import { fillField, pressButton, pressControl, pressGuardedButtons } from '@test/user-actions';

function openMode(mode: string) {
  return renderApp({ url: `/blood-gas?mode=${mode}`, isPaid: true });
}

async function fillGas(ph: string, paco2: string, hco3: string) {
  await fillField('pH', ph);
  await fillField('PaCO₂, mm Hg', paco2);
  await fillField('HCO₃⁻, mEq/L', hco3);
}

async function checkChoices(names: (string | RegExp)[]) {
  for (const name of names) await pressControl('radio', name);
  await pressButton('Check answer');
}

function answerCorrectly() {
  return checkChoices(['Metabolic acidosis', 'Full', 'Moderate hypoxemia']);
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

    expect(screen.queryAllByDisplayValue(/./)).toHaveLength(0);
  });

  it('removes the result on Clear', async () => {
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

  it('marks an incorrect choice', async () => {
    await openMode('steps');

    await pressButton('C. Alkalemia');

    expect(screen.getByLabelText('C. Alkalemia. Your answer, incorrect')).toBeVisible();
  });

  it('explains the correct option after an incorrect choice', async () => {
    await openMode('steps');

    await pressButton('C. Alkalemia');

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
  beforeEach(() => {
    // Draws pH 7.35, PaCO₂ 32, HCO₃⁻ 17.1 and PaO₂ 50.
    Math.random = () => 0.5;
  });

  it('needs all three choices before it checks', async () => {
    await openMode('practice');

    await pressControl('radio', 'Normal');
    await pressControl('radio', 'None');

    expect(screen.getByRole('button', { name: 'Check answer' })).toBeDisabled();
  });

  it('keeps a running score across cases', async () => {
    await openMode('practice');
    await answerCorrectly();

    await pressGuardedButtons('Next case');
    await answerIncorrectly();

    expect(screen.getByText('1 of 2 right')).toBeVisible();
  });

  it('keeps the score when the segment changes', async () => {
    await openMode('practice');
    await answerCorrectly();

    await pressControl('radio', 'Calculator');
    await pressControl('radio', 'Practice');

    expect(screen.getByText('1 of 1 right')).toBeVisible();
  });

  it('keeps the result on screen after a double tap on the footer', async () => {
    await openMode('practice');
    await answerIncorrectly();

    await pressButton('Next case');

    expect(screen.getAllByText(/Should be/)[0]).toBeVisible();
  });

  it('records no Answer', async () => {
    const { db } = await openMode('practice');

    await answerCorrectly();

    expect(await db.select().from(answers)).toEqual([]);
  });
});
