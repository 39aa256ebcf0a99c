import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from '@/theme/theme';
import { MAX_CONTENT_WIDTH } from '@/theme/tokens';

const HEIGHT = 92;
const BREATH_WIDTH = 110;
const BREATH_COUNT = Math.ceil(MAX_CONTENT_WIDTH / BREATH_WIDTH);

/** Pressure and flow in volume control, each as the relative path of one breath. */
const TRACES = [
  {
    color: 'traceOrange',
    baselineY: 36,
    breathPath: 'h8 l2 -12 l26 -20 l2 9 h10 c1 18 4 23 14 23 h48',
  },
  {
    color: 'traceGreen',
    baselineY: 64,
    breathPath: 'h8 l1 -15 h27 l1 15 h11 l2 24 c8 -18 20 -24 44 -24 h16',
  },
] as const;

export function WaveformIllustration() {
  const { colors } = useTheme();

  return (
    <View aria-hidden>
      <Svg width="100%" height={HEIGHT} fill="none" strokeLinejoin="round">
        <Path
          d={TRACES.map(({ baselineY }) => `M0 ${baselineY} h${MAX_CONTENT_WIDTH}`).join(' ')}
          stroke={colors.monitorGrid}
        />
        {TRACES.map(({ color, baselineY, breathPath }) => (
          <Path
            key={color}
            d={`M0 ${baselineY} ${`${breathPath} `.repeat(BREATH_COUNT)}`}
            stroke={colors[color]}
            strokeWidth={2}
          />
        ))}
      </Svg>
    </View>
  );
}
