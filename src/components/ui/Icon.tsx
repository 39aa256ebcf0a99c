import type { LucideIcon } from 'lucide-react-native';
import { memo } from 'react';
import { View } from 'react-native';

import type { ColorName } from '@/theme/colors';
import { useTheme } from '@/theme/theme';

interface IconProps {
  icon: LucideIcon;
  size?: number;
  color?: ColorName;
  fill?: ColorName;
  strokeWidth?: number;
}

/** Decorative: the control or text beside it carries the label. */
export const Icon = memo(function Icon({
  icon: Glyph,
  size = 20,
  color = 'textMuted',
  fill,
  strokeWidth = 1.75,
}: IconProps) {
  const { colors } = useTheme();

  return (
    <View aria-hidden>
      <Glyph
        size={size}
        color={colors[color]}
        fill={fill ? colors[fill] : 'none'}
        strokeWidth={strokeWidth}
      />
    </View>
  );
});
