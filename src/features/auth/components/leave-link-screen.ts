import { type Href, router } from 'expo-router';

/**
 * After a warm start, the link screen covers the account's stack. It is popped first, because
 * navigating from it would mount a second copy of the account or of its tabs.
 */
export function leaveLinkScreen(method: 'push' | 'dismissTo', href: Href): void {
  if (!router.canGoBack()) {
    router.replace(href);
    return;
  }
  router.back();
  router[method](href);
}
