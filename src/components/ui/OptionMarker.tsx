import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/theme/theme';
import { radii } from '@/theme/tokens';

import { Icon } from './Icon';
import { Text } from './Text';

const BACKGROUND_COLORS = {
  idle: 'surfaceMuted',
  selected: 'primary',
  correct: 'success',
  incorrect: 'danger',
} as const;

export type OptionState = keyof typeof BACKGROUND_COLORS;

export function getOptionLetter(index: number): string {
  return 'ABCDEFGH'.charAt(index);
}

/** The circle before an option: its letter, or a check or a cross once it is marked. */
export function OptionMarker({ index, state }: { index: number; state: OptionState }) {
  const { colors } = useTheme();
  const isMarked = state === 'correct' || state === 'incorrect';

  return (
    <View style={[styles.marker, { backgroundColor: colors[BACKGROUND_COLORS[state]] }]}>
      {isMarked ? (
        <Icon icon={state === 'correct' ? Check : X} size={16} color="surface" strokeWidth={2.5} />
      ) : (
        <Text
          variant="caption"
          weight="bold"
          color={state === 'selected' ? 'onPrimary' : 'textMuted'}
          maxFontSizeMultiplier={1.4}
        >
          {getOptionLetter(index)}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  marker: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
