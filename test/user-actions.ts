import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { DOUBLE_TAP_INTERVAL_MS } from '@/components/ui/DoubleTapGuard';

import { advanceTime } from './render-app';

export async function pressControl(role: string, name: string | RegExp): Promise<void> {
  await userEvent.press(screen.getByRole(role, { name }));
  await advanceTime();
}

export function pressButton(name: string | RegExp): Promise<void> {
  return pressControl('button', name);
}

/** The second press comes before the work that the first one started has finished. */
export async function pressButtonTwice(name: string): Promise<void> {
  const button = screen.getByRole('button', { name });
  fireEvent.press(button);
  fireEvent.press(button);
  await advanceTime();
}

/** Presses each button in turn, once its `DoubleTapGuard` accepts touches. */
export async function pressGuardedButtons(...names: (string | RegExp)[]): Promise<void> {
  for (const name of names) {
    await advanceTime(DOUBLE_TAP_INTERVAL_MS);
    await pressButton(name);
  }
}

export function getTab(name: string) {
  return Platform.OS === 'ios'
    ? screen.getByRole('button', { name: new RegExp(`^${name}, tab, \\d of 5$`) })
    : screen.getByRole('tab', { name });
}

export async function openTab(name: string): Promise<void> {
  await userEvent.press(getTab(name));
  await advanceTime();
}

export async function fillField(label: string | RegExp, text: string): Promise<void> {
  await userEvent.paste(screen.getByLabelText(label), text);
  await advanceTime();
}
