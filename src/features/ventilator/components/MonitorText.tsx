import { Text, type TextProps } from '@/components/ui/Text';

/** The monitor is pinned, so larger text would leave no height for the controls. */
const MAX_FONT_SCALE = 1.15;

export function MonitorText(props: TextProps) {
  return (
    <Text
      variant="caption"
      color="onMonitorMuted"
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...props}
    />
  );
}
