import { useSyncExternalStore } from 'react';
import { type StyleProp, StyleSheet, type TextProps, type TextStyle } from 'react-native';

import { devSettings, FONT_SCALE_EVENT } from '../../dev-settings';

type ScalingProps = Pick<TextProps, 'style' | 'allowFontScaling' | 'maxFontSizeMultiplier'>;

function subscribeToFontScale(listener: () => void): () => void {
  addEventListener(FONT_SCALE_EVENT, listener);
  return () => removeEventListener(FONT_SCALE_EVENT, listener);
}

export function useFontScale(): number {
  return useSyncExternalStore(subscribeToFontScale, () => devSettings.fontScale ?? 1);
}

/** Scales `fontSize` and `lineHeight` as a phone does. A `maxFontSizeMultiplier` of 0 is no limit. */
export function useScaledStyle({
  style,
  allowFontScaling = true,
  maxFontSizeMultiplier,
}: ScalingProps): StyleProp<TextStyle> {
  const multiplier = Math.min(useFontScale(), maxFontSizeMultiplier || Infinity);
  if (multiplier === 1 || !allowFontScaling) return style;

  const { fontSize, lineHeight } = StyleSheet.flatten([style]);
  return [
    style,
    {
      fontSize: fontSize && fontSize * multiplier,
      lineHeight: lineHeight && lineHeight * multiplier,
    },
  ];
}
