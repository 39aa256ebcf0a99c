import { BODY_WEIGHT_KG, type Goal } from './evaluate-challenge';
import { type ControlName, DEFAULT_SETTINGS, type LabSettings, LUNG_PRESETS } from './settings';

export interface Challenge {
  /** Stored with a solved challenge, so it must not change. */
  id: string;
  title: string;
  topic: string;
  caseText: string;
  initialSettings: LabSettings;
  /** The controls that the student may change. */
  controls: ControlName[];
  goals: Goal[];
  hint: string;
  explanation: string;
}

const NORMAL_TIDAL_VOLUME_GOAL: Goal = {
  label: 'Volume 6–8 mL/kg',
  reading: 'tidalVolume',
  min: 6 * BODY_WEIGHT_KG,
  max: 8 * BODY_WEIGHT_KG,
};

export const CHALLENGES: Challenge[] = [
  {
    id: 'correct-paco2',
    title: 'Clear the carbon dioxide',
    topic: 'Minute ventilation',
    caseText:
      'A sedated patient with healthy lungs has a PaCO₂ of 60 mm Hg after surgery, on 5 L/min of ventilation. Bring it to 40.',
    initialSettings: { ...DEFAULT_SETTINGS, tidalVolume: 500, rate: 10 },
    controls: ['tidalVolume', 'rate'],
    goals: [
      {
        label: 'Ventilation for PaCO₂ 40',
        reading: 'minuteVentilation',
        min: 7.2,
        max: 7.8,
      },
      NORMAL_TIDAL_VOLUME_GOAL,
    ],
    hint: 'New minute ventilation = current minute ventilation × current PaCO₂ ÷ desired PaCO₂.',
    explanation:
      'PaCO₂ falls as ventilation rises: 5 L/min × 60 ÷ 40 = 7.5 L/min. By that formula, volume alone would take 750 mL, nearly 11 mL/kg. When the tidal volume is already in range, change the rate: 15 breaths of 500 mL does it.',
  },
  {
    id: 'high-peak',
    title: 'Quiet the pressure alarm',
    topic: 'Peak and plateau',
    caseText:
      'A swollen airway would only take a narrow tube. It’s clear and in position, but the high-pressure alarm keeps sounding.',
    initialSettings: {
      ...DEFAULT_SETTINGS,
      resistance: 25,
      tidalVolume: 500,
      rate: 14,
      inspiratoryFlow: 80,
      pauseTime: 0.2,
    },
    controls: ['tidalVolume', 'inspiratoryFlow'],
    goals: [
      { label: 'Peak 35 or less', reading: 'peakPressure', max: 35 },
      { label: 'Volume 500 mL or more', reading: 'tidalVolume', min: 500 },
      { label: 'Auto-PEEP 1 or less', reading: 'autoPeep', max: 1 },
    ],
    hint: 'The plateau is normal. The gap between peak and plateau is resistance × flow.',
    explanation:
      'A high peak over a normal plateau points to resistance, not a stiff lung. Slowing the flow from 80 to 45 L/min cuts the gap from 33 to 19 cm H₂O and barely moves the plateau. The price is a longer inspiration, so go too slow and gas is trapped.',
  },
  {
    id: 'ards-volume',
    title: 'Protect the ARDS lung',
    topic: 'Low tidal volume',
    caseText:
      'A patient with ARDS arrives on 10 mL/kg. Make the breaths lung-protective and keep about the same minute ventilation.',
    initialSettings: {
      ...DEFAULT_SETTINGS,
      ...LUNG_PRESETS.ards.lung,
      tidalVolume: 700,
      rate: 14,
      peep: 10,
      inspiratoryFlow: 60,
    },
    controls: ['tidalVolume', 'rate'],
    goals: [
      { label: 'Volume 6 mL/kg or less', reading: 'tidalVolume', max: 6 * BODY_WEIGHT_KG },
      { label: 'Driving pressure 15 or less', reading: 'drivingPressure', max: 15 },
      {
        label: 'Minute volume 9–11',
        reading: 'minuteVentilation',
        min: 9,
        max: 11,
      },
    ],
    hint: 'Set the volume from predicted body weight first. Then make up the ventilation with the rate.',
    explanation:
      '6 mL/kg × 70 kg is 420 mL. Driving pressure is tidal volume ÷ compliance, so it falls from 23 to 14 cm H₂O and takes the plateau under 30. A stiff lung empties fast and tolerates a rate in the 20s. More of each small breath is dead space, so expect the PaCO₂ to rise somewhat.',
  },
  {
    id: 'copd-auto-peep',
    title: 'Let the COPD lung empty',
    topic: 'Auto-PEEP',
    caseText:
      'This patient with COPD is still exhaling when each breath starts. Bring auto-PEEP under 2 while keeping at least 7 L/min of ventilation.',
    initialSettings: {
      ...DEFAULT_SETTINGS,
      ...LUNG_PRESETS.copd.lung,
      tidalVolume: 500,
      rate: 20,
      inspiratoryFlow: 30,
      pauseTime: 0.5,
    },
    controls: ['rate', 'inspiratoryFlow', 'pauseTime'],
    goals: [
      { label: 'Auto-PEEP under 2', reading: 'autoPeep', max: 1.9 },
      { label: 'Minute volume 7 or more', reading: 'minuteVentilation', min: 7 },
      { label: 'I:E 1:4 or longer', reading: 'expiratoryRatio', min: 4 },
      { label: 'Peak 40 or less', reading: 'peakPressure', max: 40 },
    ],
    hint: 'Three settings buy time to exhale: the rate, the flow and the pause.',
    explanation:
      'High resistance and high compliance make a long time constant, so this lung empties slowly. A lower rate lengthens the whole cycle, while a faster flow and no pause hand more of it to exhalation. On the flow waveform, expiration now ends much closer to zero.',
  },
  {
    id: 'severe-asthma',
    title: 'Ride out severe asthma',
    topic: 'Permissive hypercapnia',
    caseText:
      'The rate and volume were turned up to chase a high PaCO₂ in status asthmaticus. The chest is hyperinflated, and blood pressure recovered only after a brief disconnection.',
    initialSettings: {
      ...DEFAULT_SETTINGS,
      compliance: 40,
      resistance: 40,
      tidalVolume: 600,
      rate: 26,
      inspiratoryFlow: 60,
    },
    controls: ['tidalVolume', 'rate'],
    goals: [
      { label: 'Auto-PEEP 3 or less', reading: 'autoPeep', max: 3 },
      { label: 'I:E 1:4 or longer', reading: 'expiratoryRatio', min: 4 },
      { label: 'Minute volume 6 or more', reading: 'minuteVentilation', min: 6 },
      NORMAL_TIDAL_VOLUME_GOAL,
    ],
    hint: 'This patient needs less ventilation, not more. Watch the plateau and let the peak be.',
    explanation:
      'Trapped gas raises pressure in the chest and cuts venous return. Fewer, smaller breaths let it out. Accept the higher PaCO₂ while the pH stays above about 7.20. The peak stays high until the bronchospasm eases, but that pressure is spent in the airways: the alveoli feel the plateau.',
  },
  {
    id: 'falling-compliance',
    title: 'Win back the lost volume',
    topic: 'Compliance in pressure control',
    caseText:
      'Pulmonary edema has cut compliance from 50 to 30 mL/cm H₂O. The pressure waveform looks the same, but the low-volume alarm is sounding.',
    initialSettings: {
      ...DEFAULT_SETTINGS,
      mode: 'pressure',
      compliance: 30,
      inspiratoryPressure: 9,
      rate: 18,
      peep: 8,
    },
    controls: ['inspiratoryPressure', 'inspiratoryTime'],
    goals: [
      { label: 'Volume 400–450 mL', reading: 'tidalVolume', min: 400, max: 450 },
      { label: 'Peak 24 or less', reading: 'peakPressure', max: 24 },
    ],
    hint: 'Inspiratory flow already falls almost to zero, so more time adds very little.',
    explanation:
      'In pressure control, a stiffer lung shows up as a smaller breath, not a higher pressure. Once flow reaches zero, volume is pressure × compliance, so about 14 cm H₂O restores it. Turn the pressure back down as the edema clears, or the breaths will grow too large.',
  },
  {
    id: 'short-inspiration',
    title: 'More volume, same pressure',
    topic: 'Time constants',
    caseText:
      'The breaths are too small, and the surgeon wants no higher peak pressure on a fresh bronchial repair. The flow waveform holds the clue.',
    initialSettings: {
      ...DEFAULT_SETTINGS,
      mode: 'pressure',
      compliance: 45,
      resistance: 15,
      inspiratoryPressure: 12,
      inspiratoryTime: 0.5,
      rate: 14,
    },
    controls: ['inspiratoryPressure', 'inspiratoryTime'],
    goals: [
      {
        label: 'Volume 6 mL/kg or more',
        reading: 'tidalVolume',
        min: 6 * BODY_WEIGHT_KG,
      },
      { label: 'Peak 17 or less', reading: 'peakPressure', max: 17 },
    ],
    hint: 'Gas is still flowing in fast when inspiration ends.',
    explanation:
      'A lung fills 63% in one time constant and 95% in three. Here one is about 0.7 seconds, so a 0.5-second breath ended half full. While inspiratory flow is still above zero, a longer inspiration adds volume with no rise in peak pressure. The plateau and the mean do rise.',
  },
  {
    id: 'mean-pressure',
    title: 'Lift the oxygenation',
    topic: 'Mean airway pressure',
    caseText:
      'A patient with ARDS has a PaO₂ of 52 mm Hg on 70% oxygen. Raise the mean airway pressure without overstretching the lung.',
    initialSettings: {
      ...DEFAULT_SETTINGS,
      ...LUNG_PRESETS.ards.lung,
      mode: 'pressure',
      inspiratoryPressure: 14,
      inspiratoryTime: 0.7,
      rate: 22,
      peep: 8,
    },
    controls: ['inspiratoryPressure', 'peep', 'inspiratoryTime'],
    goals: [
      { label: 'Mean 18 or more', reading: 'meanPressure', min: 18 },
      { label: 'Plateau 28 or less', reading: 'plateauPressure', max: 28 },
      {
        label: 'Volume 5–6 mL/kg',
        reading: 'tidalVolume',
        min: 5 * BODY_WEIGHT_KG,
        max: 6 * BODY_WEIGHT_KG,
      },
    ],
    hint: 'Mean pressure follows the area under the pressure waveform. Which setting lifts all of it?',
    explanation:
      'PEEP acts through the whole cycle, so each 1 cm H₂O adds 1 to the mean. A longer inspiration adds some more. Extra inspiratory pressure counts for only part of the cycle and enlarges the breath. At the bedside, raise PEEP by 2 to 3 at a time and watch blood pressure.',
  },
];
