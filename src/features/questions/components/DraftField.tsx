import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { TextField, type TextFieldProps } from '@/components/ui/TextField';
import { formatCount, formatInteger } from '@/lib/format';
import { spacing } from '@/theme/tokens';

import { countCodePoints, MAX_USER_TEXT_LENGTH } from '../utils/user-text';

interface DraftFieldProps extends Omit<TextFieldProps, 'value' | 'maxLength'> {
  /** The latest text that `onChangeText` reported. */
  draft: string;
}

/**
 * A multiline field with a counter, for use in a sheet. It has no `maxLength`, which would truncate
 * a paste. It is uncontrolled, because a sheet's portal delivers `value` late and the caret jumps.
 */
export function DraftField({ draft, ...props }: DraftFieldProps) {
  const length = countCodePoints(draft);
  const excessLength = length - MAX_USER_TEXT_LENGTH;
  const error =
    excessLength > 0 ? `That’s ${formatCount(excessLength, 'character')} too long.` : undefined;

  return (
    <View style={styles.field}>
      <TextField {...props} isInSheet multiline textAlignVertical="top" error={error} />
      <Text variant="caption" color={error ? 'danger' : 'textMuted'} align="right">
        {`${formatInteger(length)} of ${formatInteger(MAX_USER_TEXT_LENGTH)}`}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: spacing.xs } });
