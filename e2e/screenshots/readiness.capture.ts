import { getResponseData } from '@/api/api-error';
import { shuffleItems } from '@/lib/random-draws';
import { buildAnswer } from '@test/factories';
import { createSeededRandom } from '@test/seeded-random';

import { captureScreen } from './capture-screen';
import { signIn } from '../support/account-actions';
import { createAccount } from '../support/accounts';
import { test } from '../support/fixtures';
import { getButton, getHeading } from '../support/locators';
import { fetchContent } from '../support/server-data';

const ACCURACY = 0.76;
const STUDENTS = [
  { name: 'free', isPaid: false, answerCount: 30 },
  { name: 'early', isPaid: true, answerCount: 22 },
  { name: 'estimate', isPaid: true, answerCount: 180 },
];

async function createStudent(isPaid: boolean, answerCount: number) {
  const account = await createAccount({ isPaid });
  const random = createSeededRandom(1);
  const { questions } = await fetchContent(account);
  const openQuestions = questions.filter(({ isLocked }) => !isLocked);
  const answers = shuffleItems(openQuestions, random)
    .slice(0, answerCount)
    .map(({ id }) =>
      buildAnswer({
        questionId: id,
        correct: random() < ACCURACY,
        answeredAt: '2026-12-01T15:00:00.000Z',
        localDate: '2026-12-01',
      }),
    );
  getResponseData(await account.api.POST('/sync', { body: { answers } }));
  return account;
}

for (const { name, isPaid, answerCount } of STUDENTS) {
  test(`readiness: ${name}`, async ({ page }) => {
    await signIn(page, await createStudent(isPaid, answerCount));
    const card = getButton(page, /^Readiness/);
    await card.evaluate((element) => element.scrollIntoView({ block: 'center' }));
    await captureScreen(page, `readiness-card-${name}`);
    await card.click();
    await getHeading(page, 'First-try accuracy by section').waitFor();
    await captureScreen(page, `readiness-${name}`);
    if (name !== 'estimate') return;

    await getHeading(page, 'First-try accuracy by section').evaluate((heading) =>
      heading.scrollIntoView(),
    );
    await captureScreen(page, 'readiness-breakdown');
    await getButton(page, 'How the estimate works').click();
    await captureScreen(page, 'readiness-method');
  });
}
