import { useCallback, useState } from 'react';

import { applySetting } from '../utils/setting-limits';
import type { ControlName, LabSettings } from '../utils/settings';

export function useLabSettings(initialSettings: LabSettings) {
  const [settings, setSettings] = useState(initialSettings);
  // A stable identity lets the other sliders skip rendering during a drag.
  const changeSetting = useCallback(
    (name: ControlName, value: number) =>
      setSettings((current) => applySetting(current, name, value)),
    [],
  );
  return { settings, setSettings, changeSetting };
}
