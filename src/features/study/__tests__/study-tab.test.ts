import { screen } from '@testing-library/react-native';

import { buildAnswer, buildQuestion, buildQuestions } from '@test/factories';
import { renderApp, type RenderAppOptions } from '@test/render-app';
import { pressButton } from '@test/user-actions';

const QUESTIONS = [
  ...buildQuestions(2),
  buildQuestion({ id: 'paid', isFree: false }),
  buildQuestion({ id: 'canadian', tracks: ['canadian'] }),
  buildQuestion({ id: 'ventilation', moduleId: 'ventilation', isFree: false }),
];

function renderStudyTab(options?: RenderAppOptions) {
  return renderApp({ url: '/study', content: { questions: QUESTIONS }, ...options });
}

function getLockedLabels(): string[] {
  return screen
    .queryAllByRole('button', { name: /locked$/ })
    .map((button) => button.props.accessibilityLabel);
}

describe('Study tab', () => {
  it('locks paid shortcuts and modules for a free account', async () => {
    await renderStudyTab();

    expect(getLockedLabels()).toEqual([
      'Flashcards, locked',
      'Scenarios, locked',
      'Library, locked',
      'Tips, locked',
      'Mechanical Ventilation, 1 question, locked',
    ]);
  });

  it('locks nothing for a paid account', async () => {
    await renderStudyTab({ isPaid: true });

    expect(screen.getByText('3 questions')).toBeOnTheScreen();
    expect(getLockedLabels()).toEqual([]);
  });

  it.each([/^Flashcards/, /^Scenarios/, /^Mechanical Ventilation/])(
    'opens the paywall from %s',
    async (name) => {
      await renderStudyTab();

      await pressButton(name);

      expect(screen.getByText('Everything you need for exam day')).toBeOnTheScreen();
    },
  );

  it('counts only the free questions on the student’s track', async () => {
    await renderStudyTab();

    expect(screen.getByText('2 free questions')).toBeOnTheScreen();
  });

  it('counts a repeated question as answered once', async () => {
    const answers = [buildAnswer({ correct: false }), buildAnswer(), buildAnswer()];

    await renderStudyTab({ records: { answers } });

    expect(screen.getByText('1 of 2 free answered')).toBeOnTheScreen();
  });

  it('counts every answer to a repeated question in the accuracy', async () => {
    const answers = [buildAnswer({ correct: false }), buildAnswer(), buildAnswer()];

    await renderStudyTab({ records: { answers } });

    expect(screen.getByText('66%')).toBeOnTheScreen();
  });

  it('offers a download when there are no questions', async () => {
    await renderStudyTab({ content: { questions: [] } });

    expect(screen.getByRole('button', { name: 'Download now' })).toBeOnTheScreen();
  });
});
