import type { ComponentProps } from 'react';

import { useIsLargeText } from '@/theme/use-is-large-text';

import { Screen } from './Screen';

/** A `Screen` whose footer would fill the window at large text sizes, where it scrolls instead. */
export function TallFooterScreen({ footer, children, ...props }: ComponentProps<typeof Screen>) {
  const isLargeText = useIsLargeText();

  return (
    <Screen {...props} footer={!isLargeText && footer}>
      {children}
      {isLargeText && footer}
    </Screen>
  );
}
