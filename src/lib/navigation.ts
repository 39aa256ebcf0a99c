import { router } from 'expo-router';

/** Goes to the previous screen, or to Home if a deep link opened this one. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
