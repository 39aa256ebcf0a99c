import { act, fireEvent, screen } from '@testing-library/react-native';

import { advanceTime, renderApp } from '@test/render-app';

import { buildFlashcard } from './factories';

it('flips the card on a VoiceOver double tap', async () => {
  const flashcards = [buildFlashcard({ front: 'Normal pH?', back: '7.35 to 7.45' })];
  await renderApp({ url: '/flashcards/oxygen-therapy', isPaid: true, content: { flashcards } });

  await act(async () => fireEvent(screen.getByLabelText('Normal pH?'), 'accessibilityTap'));
  await advanceTime();

  expect(screen.getByLabelText('Answer: 7.35 to 7.45')).toBeOnTheScreen();
});
