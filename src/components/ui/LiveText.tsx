import { useAnnouncement } from '@/lib/use-announcement';

import { Text, type TextProps } from './Text';

/** Text that a screen reader speaks when it appears or changes. */
export function LiveText(props: TextProps & { children: string }) {
  useAnnouncement(props.children);
  return <Text {...props} />;
}
