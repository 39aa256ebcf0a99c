import Info from 'lucide-react-native/icons/info';
import { StyleSheet } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { ListGroup } from '@/components/ui/ListGroup';
import { LiveText } from '@/components/ui/LiveText';
import { NumberedRow } from '@/components/ui/NumberedRow';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/theme/tokens';

import { RangeGauge } from './RangeGauge';
import type { BloodGas } from '../utils/blood-gas';
import { ACID_BASE_VALUE_NAMES } from '../utils/blood-gas-inputs';
import { interpretBloodGas } from '../utils/interpret-blood-gas';

export function GasInterpretation({ gas }: { gas: BloodGas }) {
  const { label, findings, mixedDisorderReason, consistencyWarning } = interpretBloodGas(gas);
  // The heading font has no superscript minus.
  const labelVariant = label.includes('⁻') ? 'metric' : 'title';

  return (
    <>
      <Card style={styles.summary}>
        <LiveText role="heading" variant={labelVariant} style={styles.label}>
          {label}
        </LiveText>
        {mixedDisorderReason ? (
          <Banner message={`Possible mixed disorder. ${mixedDisorderReason}`} />
        ) : null}
        {ACID_BASE_VALUE_NAMES.map((name) => (
          <RangeGauge key={name} name={name} value={gas[name]} />
        ))}
        {consistencyWarning ? (
          <Banner tone="neutral" icon={Info} message={consistencyWarning} />
        ) : null}
      </Card>
      <ListGroup>
        {findings.map(({ title, detail, note }, index) => (
          <NumberedRow key={index} number={index + 1}>
            <Text weight="medium">{title}</Text>
            <Text variant="footnote" color="textMuted">
              {detail}
            </Text>
            {note ? (
              <Text variant="footnote" color="textMuted" style={styles.note}>
                {note}
              </Text>
            ) : null}
          </NumberedRow>
        ))}
      </ListGroup>
    </>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.sm },
  label: { fontSize: 22, lineHeight: 28 },
  note: { marginTop: spacing.xs },
});
