import { Circle, Ellipse, Path, Rect } from 'react-native-svg';

import { Illustration } from '@/components/illustrations/Illustration';
import { illustrationColors } from '@/theme/colors';
import { useTheme } from '@/theme/theme';

export function TrendIllustration() {
  const { colors } = useTheme();

  return (
    <Illustration width={176} viewBoxWidth={220} viewBoxHeight={124}>
      <Ellipse cx="110" cy="110" rx="88" ry="10" fill={colors.illustrationShadow} />
      <Rect
        x="50"
        y="12"
        width="132"
        height="88"
        rx="14"
        fill={colors.illustrationBackdrop}
        transform="rotate(6 116 56)"
      />
      <Rect x="38" y="14" width="138" height="94" rx="14" fill={illustrationColors.darkTeal} />
      <Rect x="46" y="22" width="122" height="78" rx="8" fill={illustrationColors.white} />
      <Path d="m58 80 24-16 20 8 26-22 26-12v54H58z" fill={illustrationColors.paleTeal} />
      <Path
        d="M58 56h98"
        stroke={illustrationColors.gray}
        strokeWidth="2.5"
        strokeDasharray="3 7"
      />
      <Path d="m58 80 24-16 20 8 26-22 26-12" stroke={illustrationColors.teal} strokeWidth="4" />
      <Circle cx="154" cy="38" r="6" fill={illustrationColors.orange} />
      <Circle cx="204" cy="30" r="6" fill={illustrationColors.lightTeal} />
      <Circle cx="18" cy="72" r="5" fill={illustrationColors.lightTeal} />
    </Illustration>
  );
}
