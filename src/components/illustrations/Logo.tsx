import { useId } from 'react';
import { Defs, G, LinearGradient, Path, Stop } from 'react-native-svg';

import { illustrationColors } from '@/theme/colors';

import { Illustration } from './Illustration';

export function Logo({ width = 40 }: { width?: number }) {
  const gradientId = useId();

  return (
    <Illustration width={width} viewBoxWidth={96} viewBoxHeight={96}>
      <Defs>
        <LinearGradient
          id={gradientId}
          x1="10"
          y1="12"
          x2="86"
          y2="84"
          gradientUnits="userSpaceOnUse"
        >
          <Stop offset="0" stopColor={illustrationColors.logoStart} />
          <Stop offset="1" stopColor={illustrationColors.logoEnd} />
        </LinearGradient>
      </Defs>
      <G stroke={`url(#${gradientId})`} strokeWidth="7">
        <Path d="M48 13v27c0 8-8 12-19 18M48 40c0 8 8 12 19 18" />
        <Path d="M37 38v-5c0-6-5-8-9-4C17 38 11 53 11 70c0 9 6 13 14 10l6-2c4-1.5 6-5 6-9v-3" />
        <Path d="M59 38v-5c0-6 5-8 9-4 11 9 17 24 17 41 0 9-6 13-14 10l-6-2c-4-1.5-6-5-6-9v-3" />
      </G>
    </Illustration>
  );
}
