import { captureScreen } from './capture-screen';
import { signIn } from '../support/account-actions';
import { createAccount } from '../support/accounts';
import { test } from '../support/fixtures';
import { getButton } from '../support/locators';
import { openTab } from '../support/navigation';
import { fillNumberFields, openPaidTool } from '../support/tool-actions';

test('the Tools tab of a free account', async ({ page }) => {
  await signIn(page, await createAccount());
  await openTab(page, 'Tools');
  await captureScreen(page, 'tools-free');
});

test('blood gas tools', async ({ page }) => {
  await openPaidTool(page, 'Five steps');
  await captureScreen(page, 'blood-gas-step');
  for (let stepNumber = 1; stepNumber <= 5; stepNumber += 1) {
    await getButton(page, stepNumber < 3 ? /^A\. / : /^B\. /).click();
    if (stepNumber === 4) await captureScreen(page, 'blood-gas-step-feedback');
    await getButton(page, /^(Next step|See the result)$/).click();
  }
  await captureScreen(page, 'blood-gas-step-summary');

  await page.getByRole('radio', { name: 'Calculator' }).click();
  await captureScreen(page, 'blood-gas-calculator-empty');
  await getButton(page, 'Try an example').click();
  await captureScreen(page, 'blood-gas-calculator');
  await fillNumberFields(page, { pH: '7.50', 'PaCO₂': '18', 'HCO₃⁻': '11' });
  await captureScreen(page, 'blood-gas-calculator-mixed');
  await fillNumberFields(page, { pH: '8', 'FiO₂': '40' });
  await captureScreen(page, 'blood-gas-calculator-refused');

  for (const name of ['Practice', 'Metabolic acidosis', 'None', 'Mild hypoxemia'])
    await page.getByRole('radio', { name }).click();
  await captureScreen(page, 'blood-gas-practice');
  await getButton(page, 'Check answer').click();
  await captureScreen(page, 'blood-gas-practice-result');
  await getButton(page, 'Back').click();
  await captureScreen(page, 'tools-paid');
});

test('formulas', async ({ page }) => {
  await openPaidTool(page, 'Formulas');
  await captureScreen(page, 'formulas');
  await page.getByRole('searchbox').fill('creatinine');
  await captureScreen(page, 'formulas-no-match');

  await page.getByRole('searchbox').fill('pbw');
  await getButton(page, /^Predicted body weight/).click();
  await page.getByRole('radio', { name: 'Centimeters' }).click();
  await fillNumberFields(page, { Height: '175' });
  await captureScreen(page, 'formula-choices');
  await getButton(page, 'Back').click();

  await page.getByRole('searchbox').fill('gradient');
  await getButton(page, /^A–a gradient/).click();
  await captureScreen(page, 'formula-empty');
  await getButton(page, 'Try an example').click();
  await captureScreen(page, 'formula');
  await getButton(page, 'Back').click();

  await page.getByRole('searchbox').fill('cstat');
  await getButton(page, /^Static compliance/).click();
  await fillNumberFields(page, { Plateau: '8', 'Total PEEP': '10', 'Tidal volume': '500' });
  await captureScreen(page, 'formula-refused');

  await getButton(page, 'Drill this formula').click();
  await captureScreen(page, 'formula-drill');
  await getButton(page, 'Open the calculator').click();
  await captureScreen(page, 'formula-drill-calculator');
  await getButton(page, 'Close').click();
  await getButton(page, 'Show the formula').click();
  await fillNumberFields(page, { 'Your answer': '12' });
  await captureScreen(page, 'formula-drill-hint');
  await getButton(page, 'Check answer').click();
  await captureScreen(page, 'formula-drill-result');
});
