import { useWindowDimensions } from 'react-native';

import { Text, type TextProps } from '@/components/ui/Text';

/** The monitor is pinned, so larger text would leave no height for the controls. */
const MAX_FONT_SCALE = 1.15;
/** In a narrower window, scaled readings do not fit in four columns. */
const MIN_SCALABLE_WIDTH = 360;

export function MonitorText(props: TextProps) {
  const { width } = useWindowDimensions();

  return (
    <Text
      variant="caption"
      color="onMonitorMuted"
      maxFontSizeMultiplier={width < MIN_SCALABLE_WIDTH ? 1 : MAX_FONT_SCALE}
      {...props}
    />
  );
}
