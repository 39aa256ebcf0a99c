import type { TextStyle } from 'react-native';

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export const radii = { badge: 8, control: 12, card: 16, hero: 20, sheet: 24, pill: 999 };

export const MIN_TARGET_SIZE = 44;
export const MAX_CONTENT_WIDTH = 640;
export const HEADING_FONT_FAMILY = 'Raleway_700Bold';

const headingFont: TextStyle = { fontFamily: HEADING_FONT_FAMILY, fontVariant: ['lining-nums'] };

/** Raleway has no superscript minus or tabular numerals, so values and timers use the system font. */
export const textVariants = {
  display: { ...headingFont, fontSize: 34, lineHeight: 40 },
  title: { ...headingFont, fontSize: 26, lineHeight: 32 },
  heading: { ...headingFont, fontSize: 18, lineHeight: 24 },
  metric: { fontSize: 26, lineHeight: 30, fontWeight: '700', fontVariant: ['tabular-nums'] },
  stem: { fontSize: 17, lineHeight: 26 },
  body: { fontSize: 16, lineHeight: 23 },
  callout: { fontSize: 15, lineHeight: 21 },
  footnote: { fontSize: 14, lineHeight: 20 },
  caption: { fontSize: 12, lineHeight: 16 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof textVariants;
