import type { ComponentProps } from 'react';
import { StyleSheet, Switch } from 'react-native';

import { ListRow } from '@/components/ui/ListRow';
import { Touchable } from '@/components/ui/Touchable';
import { useTheme } from '@/theme/theme';

interface SwitchRowProps extends Pick<
  ComponentProps<typeof ListRow>,
  'icon' | 'tone' | 'title' | 'subtitle'
> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the touch target. A screen reader or a keyboard reaches the switch itself. */
export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps) {
  const { colors } = useTheme();

  return (
    <Touchable role="none" accessible={false} tabIndex={-1} onPress={() => onChange(!isOn)}>
      <ListRow
        {...rowProps}
        trailing={
          <Switch
            // Unlike View, Switch does not translate aria-label for the native control.
            accessibilityLabel={rowProps.title}
            value={isOn}
            onValueChange={onChange}
            trackColor={{ false: colors.borderStrong, true: colors.primary }}
            thumbColor={colors.onHero}
            style={styles.control}
          />
        }
      />
    </Touchable>
  );
}

// On iOS a switch aligns itself to the top of its row by default.
const styles = StyleSheet.create({ control: { alignSelf: 'center' } });
