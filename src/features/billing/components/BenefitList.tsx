import CircleCheck from 'lucide-react-native/icons/circle-check';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { readBankSize } from '@/features/content/db/content-queries';
import { useProfile } from '@/features/profile/hooks/use-profile';
import { formatCount } from '@/lib/format';
import { useLocalQuery } from '@/store/local-data-hooks';
import { spacing } from '@/theme/tokens';
import { useIsCompact } from '@/theme/use-is-compact';

export function BenefitList() {
  const isCompact = useIsCompact(370);
  const { track } = useProfile();
  const { data: size } = useLocalQuery(['bankSize', track], (db) => readBankSize(db, track));

  const benefits = [
    size?.questionCount
      ? `${formatCount(size.questionCount, 'question')} across ${formatCount(size.moduleCount, 'module')}`
      : 'Every question in every module',
    'Full-length timed exam simulations',
    'Scenarios, flashcards and the library',
    'Blood gas and ventilator tools',
  ];

  return (
    <View style={styles.list}>
      {benefits.map((benefit) => (
        <View key={benefit} style={styles.row}>
          <Icon icon={CircleCheck} color="primaryText" />
          <Text variant={isCompact ? 'footnote' : 'body'} style={styles.text}>
            {benefit}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm, marginBottom: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
