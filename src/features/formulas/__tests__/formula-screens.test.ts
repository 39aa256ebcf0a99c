import { screen } from '@testing-library/react-native';

import { renderApp } from '@test/render-app';
import { fillField, pressButton, pressControl, pressGuardedButtons } from '@test/user-actions';

function openRoute(url: string) {
  return renderApp({ url, isPaid: true });
}

describe('list', () => {
  it('opens the calculator of a search result', async () => {
    await openRoute('/formulas');
    await fillField('Search formulas', 'rsbi');

    await pressButton(/^Rapid shallow breathing index/);

    expect(screen.getByText('Below 105 favors weaning')).toBeVisible();
  });

  it('offers every formula again when nothing matches', async () => {
    await openRoute('/formulas');
    await fillField('Search formulas', 'creatinine');

    await pressButton('Show all formulas');

    expect(screen.getByRole('heading', { name: 'Oxygenation' })).toBeVisible();
  });
});

describe('calculator', () => {
  it('shows the result, the working and the normal range', async () => {
    await openRoute('/formulas/static-compliance');

    await pressButton('Try an example');

    expect(screen.getByLabelText('Result: 25 mL/cm H₂O')).toBeVisible();
    expect(screen.getByText('25 − 5 = 20 cm H₂O')).toBeVisible();
    expect(screen.getByText('About 50–100 mL/cm H₂O')).toBeVisible();
  });

  it('replaces the result with a message when the plateau equals PEEP', async () => {
    await openRoute('/formulas/static-compliance');
    await pressButton('Try an example');

    await fillField(/^Plateau pressure/, '5');

    expect(screen.getByText('Plateau pressure must be above total PEEP.')).toBeVisible();
    expect(screen.getByLabelText('No result yet')).toBeVisible();
  });

  it.each([
    ['reads "2,200" psig as thousands', 'Size E', '2,200', 'Result: 280 min'],
    ['uses the factor of the selected cylinder', 'Size D', '2200', 'Result: 160 min'],
  ])('%s', async (_name, cylinderLabel, pressureText, expectedLabel) => {
    await openRoute('/formulas/cylinder-duration');

    await pressControl('radio', cylinderLabel);
    await fillField(/^Gauge pressure/, pressureText);
    await fillField(/^Reserve/, '200');
    await fillField(/^Flow/, '2');

    expect(screen.getByLabelText(expectedLabel)).toBeVisible();
  });

  it('shows the not-found screen for an unknown formula', async () => {
    await openRoute('/formulas/unknown');

    expect(screen.getByRole('heading', { name: 'We couldn’t find that' })).toBeVisible();
  });
});

describe('drill', () => {
  async function submitAnswer(text: string) {
    await fillField(/^Your answer/, text);
    await pressGuardedButtons('Check answer');
  }

  beforeEach(async () => {
    await openRoute('/formulas/winters-formula');
    // Draws an HCO₃⁻ of 13 mEq/L.
    Math.random = () => 0.5;
    await pressButton('Drill this formula');
  });

  it('scores a correct answer', async () => {
    await submitAnswer('27.5');

    expect(screen.getByText('1 of 1 right')).toBeVisible();
  });

  it('shows the working after an answer', async () => {
    await submitAnswer('27.5');

    expect(screen.getByRole('heading', { name: 'Step by step' })).toBeVisible();
  });

  it('keeps the result on screen after a double tap on the footer', async () => {
    await submitAnswer('99');

    await pressButton('Next problem');

    expect(screen.getByText('Not quite. You answered 99.')).toBeVisible();
  });

  it('counts a revealed answer as a miss', async () => {
    await pressGuardedButtons('Show answer');

    expect(screen.getByText('0 of 1 right')).toBeVisible();
  });

  it('starts the next problem with an empty field', async () => {
    await submitAnswer('99');

    await pressGuardedButtons('Next problem');

    expect(screen.getByLabelText(/^Your answer/)).toHaveDisplayValue('');
  });

  it('hides the formula again for the next problem', async () => {
    await pressButton('Show the formula');
    await submitAnswer('99');

    await pressGuardedButtons('Next problem');

    expect(screen.getByRole('button', { name: 'Show the formula' })).toBeVisible();
  });

  it('opens the calculator over a problem', async () => {
    await pressButton('Open the calculator');

    expect(screen.getByRole('heading', { name: 'Calculator' })).toBeOnTheScreen();
  });

  it('does not score text that is not a number', async () => {
    await submitAnswer('2..5');

    expect(screen.getByText('Enter a number.')).toBeVisible();
    expect(screen.queryByText(/of 1 right/)).toBeNull();
  });
});
