import { useState } from 'react';

import { Section } from '@/components/layout/Section';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';

import { MonitorLayout } from '../components/MonitorLayout';
import { PresetPicker } from '../components/PresetPicker';
import { SliderGroup } from '../components/SliderGroup';
import { useLabSettings } from '../hooks/use-lab-settings';
import { describeTimeConstant } from '../utils/describe-breath';
import { applyMode } from '../utils/setting-limits';
import {
  DEFAULT_SETTINGS,
  LUNG_CONTROLS,
  LUNG_PRESETS,
  type LungPreset,
  MODE_CONTROLS,
  MODE_LABELS,
} from '../utils/settings';

const DEFAULT_REFERENCE = { label: LUNG_PRESETS.normal.label, settings: DEFAULT_SETTINGS };

export function VentilatorLabScreen() {
  const { settings, setSettings, changeSetting } = useLabSettings(DEFAULT_SETTINGS);
  const [reference, setReference] = useState(DEFAULT_REFERENCE);

  function selectPreset({ label, lung }: LungPreset) {
    const presetSettings = { ...settings, ...lung };
    setSettings(presetSettings);
    setReference({ label, settings: presetSettings });
  }

  function resetLab() {
    setSettings(DEFAULT_SETTINGS);
    setReference(DEFAULT_REFERENCE);
  }

  return (
    <MonitorLayout
      title="Ventilator lab"
      settings={settings}
      reference={reference}
      onReset={resetLab}
    >
      <Section title="Patient">
        <PresetPicker settings={settings} onSelect={selectPreset} />
        <SliderGroup names={LUNG_CONTROLS} settings={settings} onChange={changeSetting} />
      </Section>
      <Section title="Ventilator">
        <SegmentedControl
          label="Mode"
          segments={[
            { value: 'volume', label: MODE_LABELS.volume },
            { value: 'pressure', label: MODE_LABELS.pressure },
          ]}
          value={settings.mode}
          onChange={(mode) => setSettings(applyMode(settings, mode))}
        />
        <SliderGroup
          names={MODE_CONTROLS[settings.mode]}
          settings={settings}
          onChange={changeSetting}
        />
      </Section>
      <Text variant="footnote" color="textMuted">
        {describeTimeConstant(settings)}
      </Text>
      <Text variant="footnote" color="textMuted">
        The lab models a passive adult lung. It’s for study, not for patient care.
      </Text>
    </MonitorLayout>
  );
}
