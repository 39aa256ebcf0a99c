import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { insertNoBreakSpaces } from '@/lib/format';
import type { ColorName } from '@/theme/colors';
import { useTheme } from '@/theme/theme';
import { type TextVariant, textVariants } from '@/theme/tokens';

const FONT_WEIGHTS = { medium: '500', semibold: '600', bold: '700' } as const;

/** Text that is already large grows less, as the system's own titles do. */
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  display: 1.3,
  title: 1.4,
  metric: 1.4,
};

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  weight?: keyof typeof FONT_WEIGHTS;
  align?: 'center' | 'right';
}

export function Text({
  variant = 'body',
  color = 'text',
  weight,
  align,
  style,
  children,
  ...props
}: TextProps) {
  const { colors } = useTheme();

  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? 2}
      {...props}
      style={[
        textVariants[variant],
        { color: colors[color], textAlign: align },
        weight && { fontWeight: FONT_WEIGHTS[weight] },
        style,
      ]}
    >
      {typeof children === 'string' ? insertNoBreakSpaces(children) : children}
    </NativeText>
  );
}
