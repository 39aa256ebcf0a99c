import { Circle, Ellipse, Path, Rect } from 'react-native-svg';

import { illustrationColors } from '@/theme/colors';
import { useTheme } from '@/theme/theme';

import { Illustration } from './Illustration';

export function ChecklistIllustration({ width = 190 }: { width?: number }) {
  const { colors } = useTheme();

  return (
    <Illustration width={width} viewBoxWidth={200} viewBoxHeight={180}>
      <Ellipse cx="100" cy="160" rx="78" ry="12" fill={colors.illustrationShadow} />
      <Rect
        x="52"
        y="26"
        width="100"
        height="126"
        rx="14"
        fill={colors.illustrationBackdrop}
        transform="rotate(8 102 89)"
      />
      <Rect x="44" y="24" width="102" height="134" rx="14" fill={illustrationColors.darkTeal} />
      <Rect x="53" y="38" width="84" height="111" rx="8" fill={illustrationColors.white} />
      <Rect x="76" y="16" width="38" height="20" rx="8" fill={illustrationColors.outline} />
      <Path
        d="m64 64 5 5 8-10M64 94l5 5 8-10M64 124l5 5 8-10"
        stroke={illustrationColors.teal}
        strokeWidth="4"
      />
      <Path d="M89 64h36M89 94h28M89 124h33" stroke={illustrationColors.gray} strokeWidth="6" />
      <Circle cx="172" cy="46" r="8" fill={illustrationColors.orange} />
      <Circle cx="24" cy="104" r="5" fill={illustrationColors.lightTeal} />
    </Illustration>
  );
}
