import { AccessibilityInfo } from 'react-native';

import { buildQuestion } from '@test/factories';
import { pressControl, renderApp } from '@test/render-app';

it('announces that a filter matches no questions', async () => {
  const questions = [buildQuestion({ setting: 'ICU' })];
  await renderApp({ url: '/exam', isPaid: true, content: { questions } });

  await pressControl('checkbox', 'Transport');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'No questions match. Try fewer filters.',
  );
});
