import { useSegments } from 'expo-router';

import { DoubleTapOverlay } from '@/components/ui/DoubleTapOverlay';

/** Keeps the second half of a double tap from pressing a control on the screen that it opened. */
export function NavigationTapGuard() {
  const routePath = useSegments().join('/');
  // The tab bar stays in place across tabs, so a second tap there is harmless.
  const screenKey = routePath.includes('(tabs)') ? '(tabs)' : routePath;

  return <DoubleTapOverlay key={screenKey} />;
}
