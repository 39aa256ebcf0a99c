import { AccessibilityInfo } from 'react-native';

import { buildQuestion } from '@test/factories';
import { renderApp } from '@test/render-app';
import { pressControl } from '@test/user-actions';

it('announces that a filter matches no questions', async () => {
  const questions = [buildQuestion({ setting: 'ICU' })];
  await renderApp({ url: '/exam', isPaid: true, content: { questions } });

  await pressControl('checkbox', 'Transport');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'No questions match. Try fewer filters.',
  );
});
