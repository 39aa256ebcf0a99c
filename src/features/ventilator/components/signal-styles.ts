import type { ColorName } from '@/theme/colors';

import type { Signal } from '../utils/charts';

/** The same titles and colors as the waveform figures in the question bank. */
export const SIGNAL_STYLES: Record<Signal, { title: string; color: ColorName }> = {
  pressure: { title: 'Pressure, cm H₂O', color: 'traceOrange' },
  flow: { title: 'Flow, L/min', color: 'traceGreen' },
  volume: { title: 'Volume, mL', color: 'traceBlue' },
};

export const REFERENCE_STROKE = { strokeWidth: 1.25, strokeOpacity: 0.7, strokeDasharray: '3 3' };
