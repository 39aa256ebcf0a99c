import { act, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { showToast } from '@/store/toast-store';
import { advanceTime, renderApp } from '@test/render-app';
import { pressButton } from '@test/user-actions';

import { Meter } from '../charts/Meter';

it('gives a meter the value that it displays', () => {
  render(<Meter label="Devices" percent={0} valueText="Needs 2 more" />);

  expect(screen.getByRole('progressbar', { name: 'Devices' })).toHaveAccessibilityValue({
    text: 'Needs 2 more',
  });
});

it('marks a sheet as a native modal view', async () => {
  await renderApp({ url: '/profile' });

  await pressButton(/^Exam track/);

  expect(screen.getByLabelText('Your exam')).toHaveProp('accessibilityViewIsModal', true);
});

describe('a toast with an action', () => {
  async function showUndoToast({ isScreenReaderEnabled }: { isScreenReaderEnabled: boolean }) {
    jest.mocked(AccessibilityInfo.isScreenReaderEnabled).mockResolvedValue(isScreenReaderEnabled);
    await renderApp();
    act(() =>
      showToast({ message: 'Note deleted', action: { label: 'Undo', onPress: jest.fn() } }),
    );
  }

  it('closes after 5 seconds without a screen reader', async () => {
    await showUndoToast({ isScreenReaderEnabled: false });

    await advanceTime(5_000);

    expect(screen.queryByRole('button', { name: 'Undo' })).not.toBeOnTheScreen();
  });

  it('is still open after 29 seconds with a screen reader', async () => {
    await showUndoToast({ isScreenReaderEnabled: true });

    await advanceTime(29_000);

    expect(screen.getByRole('button', { name: 'Undo' })).toBeOnTheScreen();
  });
});
