import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { defineStyles } from '@/theme/theme';
import { radii, spacing } from '@/theme/tokens';

import { BILLING_MODES, type BillingMode, devSettings, updateDevSettings } from './dev-settings';

const BILLING_SEGMENTS = BILLING_MODES.map((mode) => ({ value: mode, label: mode }));

/** A handle in the right margin that opens the settings of the fake billing. */
export function DevMenu() {
  const styles = useThemedStyles();
  const [isOpen, setIsOpen] = useState(false);
  const [billingMode, setBillingMode] = useState(devSettings.billingMode ?? 'succeed');

  function changeBillingMode(mode: BillingMode) {
    updateDevSettings({ billingMode: mode });
    setBillingMode(mode);
  }

  if (!isOpen) {
    return (
      <Touchable aria-label="Open dev menu" onPress={() => setIsOpen(true)} style={styles.trigger}>
        <View style={styles.handle} />
      </Touchable>
    );
  }

  return (
    <Card style={styles.menu}>
      <Text variant="heading">Fake billing</Text>
      <SegmentedControl
        label="Billing mode"
        segments={BILLING_SEGMENTS}
        value={billingMode}
        onChange={changeBillingMode}
      />
      <Button label="Close dev menu" variant="secondary" onPress={() => setIsOpen(false)} />
    </Card>
  );
}

const useThemedStyles = defineStyles(({ colors }) => ({
  trigger: {
    position: 'absolute',
    top: '40%',
    right: 0,
    width: spacing.lg,
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
  },
  handle: { width: 4, height: 32, borderRadius: radii.pill, backgroundColor: colors.borderStrong },
  menu: {
    position: 'absolute',
    top: '35%',
    left: spacing.sm,
    right: spacing.sm,
    borderColor: colors.accent,
  },
}));
