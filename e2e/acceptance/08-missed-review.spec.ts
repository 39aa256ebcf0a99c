import { expect } from '@playwright/test';

import { signIn } from '../support/account-actions';
import { createAccount } from '../support/accounts';
import { test } from '../support/fixtures';
import { getButton } from '../support/locators';
import { openTab } from '../support/navigation';
import { answerQuestions } from '../support/practice-actions';
import { getQuestionRows, openReview } from '../support/question-actions';

test('a wrong answer appears in missed review and lowers the module’s accuracy', async ({
  page,
}) => {
  async function answerQuestion(questionId: string, isCorrect: boolean) {
    await page.goto(`/questions/${questionId}`);
    await answerQuestions(page, [isCorrect]);
    await getButton(page, 'Back').click();
    await openTab(page, 'Study');
  }
  await signIn(page, await createAccount());
  await answerQuestion('oxygen-therapy-1', true);
  await expect(getButton(page, 'Oxygen Therapy 1 of 10 free answered 100%')).toBeVisible();

  await answerQuestion('oxygen-therapy-2', false);

  await expect(getButton(page, 'Oxygen Therapy 2 of 10 free answered 50%')).toBeVisible();
  await openReview(page);
  await expect(getQuestionRows(page)).toHaveText([/^Case oxygen-therapy-2 /]);
});
