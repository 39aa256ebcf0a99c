import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';

import { type Tone, TONES } from '@/theme/colors';
import { useTheme } from '@/theme/theme';
import { radii } from '@/theme/tokens';

import { Icon } from './Icon';

export const ICON_TILE_SIZE = 36;

export function IconTile({ icon, tone = 'primary' }: { icon: LucideIcon; tone?: Tone }) {
  const { colors } = useTheme();
  const { foreground, background } = TONES[tone];

  return (
    <View style={[styles.tile, { backgroundColor: colors[background] }]}>
      <Icon icon={icon} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: ICON_TILE_SIZE,
    height: ICON_TILE_SIZE,
    borderRadius: radii.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
