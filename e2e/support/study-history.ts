import type { Page } from '@playwright/test';

import { getResponseData } from '@/api/api-error';
import { addDays } from '@/lib/dates';
import { buildAnswer } from '@test/factories';

import type { TestAccount } from './accounts';
import { fetchContent } from './server-data';

const TODAY = new Date().toISOString().slice(0, 10);
/** Mid-morning in the phone's time zone. */
const STUDY_TIME = 'T15:00:00.000Z';

/** The calendar date that is `dayOffset` days from the date that `setMorningClock` sets. */
export function getRelativeDate(dayOffset: number): string {
  return addDays(TODAY, dayOffset);
}

/** Sets the phone's clock to the morning, so that no test runs across midnight. */
export function setMorningClock(page: Page, dayOffset = 0): Promise<void> {
  return page.clock.setSystemTime(getRelativeDate(dayOffset) + STUDY_TIME);
}

interface StudyDay {
  dayOffset: number;
  answerCount?: number;
  correctCount?: number;
}

/** Uploads each day's answers as another phone would. Each answer is to a different question. */
export async function pushStudyDays({ api }: TestAccount, days: StudyDay[]): Promise<void> {
  const content = await fetchContent({ api });
  const unusedQuestions = content.questions
    .filter((question) => !question.isLocked)
    // An order that is stable and mixes the modules.
    .sort((first, second) => first.stem.length - second.stem.length);

  for (const { dayOffset, answerCount = 1, correctCount = answerCount } of days) {
    const localDate = getRelativeDate(dayOffset);
    const answers = unusedQuestions.splice(0, answerCount).map((question, index) => {
      const { id, version, correctIndex, options } = question;
      const correct = index < correctCount;
      return buildAnswer({
        questionId: id,
        questionVersion: version,
        chosenIndex: correct ? correctIndex : (correctIndex + 1) % options.length,
        correct,
        localDate,
        answeredAt: localDate + STUDY_TIME,
      });
    });
    getResponseData(await api.POST('/sync', { body: { answers } }));
  }
}
