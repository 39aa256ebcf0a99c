import { ListGroup } from '@/components/ui/ListGroup';

import { SettingSlider, type SettingSliderProps } from './SettingSlider';
import { getAllowedRange } from '../utils/setting-limits';
import type { ControlName, LabSettings } from '../utils/settings';

interface SliderGroupProps extends Pick<SettingSliderProps, 'onChange'> {
  names: ControlName[];
  settings: LabSettings;
}

export function SliderGroup({ names, settings, onChange }: SliderGroupProps) {
  return (
    <ListGroup hasIcons={false}>
      {names.map((name) => (
        <SettingSlider
          key={name}
          name={name}
          value={settings[name]}
          {...getAllowedRange(settings, name)}
          onChange={onChange}
        />
      ))}
    </ListGroup>
  );
}
