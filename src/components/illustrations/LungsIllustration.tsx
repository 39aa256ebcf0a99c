import { Circle, G, Path, Rect } from 'react-native-svg';

import { illustrationColors } from '@/theme/colors';
import { useTheme } from '@/theme/theme';

import { Illustration } from './Illustration';

export function LungsIllustration({ width = 300 }: { width?: number }) {
  const { colors } = useTheme();

  return (
    <Illustration width={width} viewBoxWidth={300} viewBoxHeight={280}>
      <Circle cx="150" cy="140" r="118" fill={colors.illustrationBackdrop} />
      <Path
        d="M138 96c0-19-14-25-26-15-29 23-47 64-47 108 0 24 16 34 37 26l19-7c11-4 17-12 17-24z"
        fill={illustrationColors.darkTeal}
      />
      <Path
        d="M162 96c0-19 14-25 26-15 29 23 47 64 47 108 0 24-16 34-37 26l-8-3c-11-4-13-13-12-23 1-12-16-14-16-28z"
        fill={illustrationColors.teal}
      />
      <G stroke={illustrationColors.paleTeal}>
        <Path strokeWidth="6" d="M126 134c-12 9-21 23-25 44M174 134c12 9 23 23 28 44" />
        <Path
          strokeWidth="4"
          d="M121 138c-3-9-5-16-4-26M112 149c-8-1-15 0-22 3M103 170c5 5 10 11 12 19M101 178c-6 4-11 10-14 17M179 138c3-9 5-16 4-26M189 149c8-1 15 0 22 3M202 178c6 4 10 10 12 17M202 178c-2 6-4 11-4 18"
        />
      </G>
      <Path
        d="M150 52v56c0 13-12 18-24 26M150 108c0 13 12 18 24 26"
        stroke={illustrationColors.outline}
        strokeWidth="13"
      />
      <Path
        d="M146 62h8M146 73h8M146 84h8M146 95h8"
        stroke={illustrationColors.lightTeal}
        strokeWidth="2.5"
      />
      <G transform="rotate(-7 52 88)">
        <Rect x="6" y="60" width="92" height="56" rx="12" fill={illustrationColors.white} />
        <Path
          d="M16 102h8l3-18 13-10 2 9h7l3 19h8l3-18 13-10 2 9h7l3 19"
          stroke={illustrationColors.outline}
          strokeWidth="3"
        />
      </G>
      <G transform="rotate(6 240 222)">
        <Rect x="186" y="200" width="108" height="46" rx="12" fill={illustrationColors.white} />
        <Circle cx="209" cy="223" r="12" fill={illustrationColors.teal} />
        <Path d="m203.5 223 4 4 7-8" stroke={illustrationColors.white} strokeWidth="3" />
        <Path d="M231 217h50M231 229h30" stroke={illustrationColors.gray} strokeWidth="6" />
      </G>
      <Circle cx="246" cy="62" r="13" fill={illustrationColors.orange} />
      <Circle cx="272" cy="92" r="6" fill={illustrationColors.lightTeal} />
      <Circle cx="38" cy="214" r="8" fill={illustrationColors.lightTeal} />
    </Illustration>
  );
}
