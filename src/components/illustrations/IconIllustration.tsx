import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { Circle, Ellipse, Rect } from 'react-native-svg';

import { illustrationColors } from '@/theme/colors';
import { useTheme } from '@/theme/theme';

import { Illustration } from './Illustration';

/** Sets an icon on a card, in the style of the other illustrations. */
export function IconIllustration({ icon: Glyph }: { icon: LucideIcon }) {
  const { colors } = useTheme();

  return (
    <View aria-hidden>
      <Illustration width={200} viewBoxWidth={200} viewBoxHeight={156}>
        <Ellipse cx="100" cy="130" rx="72" ry="11" fill={colors.illustrationShadow} />
        <Rect
          x="58"
          y="22"
          width="98"
          height="98"
          rx="20"
          fill={colors.illustrationBackdrop}
          transform="rotate(10 107 71)"
        />
        <Rect x="48" y="24" width="104" height="104" rx="22" fill={illustrationColors.darkTeal} />
        <Rect x="57" y="33" width="86" height="86" rx="14" fill={illustrationColors.white} />
        <Circle cx="178" cy="36" r="8" fill={illustrationColors.orange} />
        <Circle cx="26" cy="88" r="5" fill={illustrationColors.lightTeal} />
      </Illustration>
      <View style={styles.glyph}>
        <Glyph size={48} color={illustrationColors.outline} strokeWidth={1.75} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ glyph: { position: 'absolute', left: 76, top: 52 } });
