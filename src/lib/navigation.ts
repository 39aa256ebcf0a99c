import { router } from 'expo-router';

/** From iOS 26 a swipe anywhere goes back by default, which would compete with sliders and cards. */
export const STACK_SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

/** Goes to the previous screen, or to Home if a deep link opened this one. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
