import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';

import type { ColorName } from '@/theme/colors';
import { MIN_TARGET_SIZE } from '@/theme/tokens';

import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  color?: ColorName;
  fill?: ColorName;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color = 'text',
  fill,
  isDisabled,
}: IconButtonProps) {
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, isDisabled && styles.disabled]}
    >
      <Icon icon={icon} size={22} color={color} fill={fill} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disabled: { opacity: 0.35 },
});
