import { StyleSheet } from 'react-native';

import { Text } from '@/components/ui/Text';

const SEPARATOR_PATTERN = /[@._+]/g;
const ZERO_WIDTH_SPACE = '\u200b';

/** An address on a line of its own. A long one wraps before a separator, not inside a word. */
export function EmailAddress({ email }: { email: string }) {
  return (
    <Text weight="semibold" align="center" maxFontSizeMultiplier={1.5} style={styles.address}>
      {email.replace(SEPARATOR_PATTERN, `${ZERO_WIDTH_SPACE}$&`)}
    </Text>
  );
}

const styles = StyleSheet.create({ address: { maxWidth: '100%' } });
