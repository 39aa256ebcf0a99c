/** Colors of the hero and monitor panels, which are dark in both themes. */
const panelColors = {
  heroEnd: '#0E5F68',
  onHero: '#FFFFFF',
  onHeroMuted: '#C4E8E5',
  heroTrack: '#FFFFFF24',
  monitor: '#0B242C',
  monitorGrid: '#263F48',
  onMonitor: '#EAF2F3',
  onMonitorMuted: '#9FB2B9',
  traceOrange: '#F4A259',
  traceGreen: '#62D68C',
  traceBlue: '#6FD3F2',
  traceYellow: '#F2D46F',
  traceRed: '#FF8F88',
};

export const lightColors = {
  ...panelColors,
  background: '#F7F5F1',
  surface: '#FFFFFF',
  surfaceMuted: '#EFECE6',
  border: '#E3DFD7',
  borderStrong: '#CFCAC0',
  text: '#10212B',
  textMuted: '#52626D',
  /** For fills only: as text it lacks contrast, so use `primaryText`. */
  primary: '#1FC2B4',
  onPrimary: '#06262B',
  primaryText: '#0A6B64',
  primarySoft: '#E4F8F5',
  heroStart: '#0C3B46',
  accent: '#F4A259',
  success: '#15753A',
  successSoft: '#EAF8EF',
  danger: '#BE2A2A',
  dangerSoft: '#FDF0EF',
  warning: '#8F5200',
  warningSoft: '#FFF3E0',
  illustrationBackdrop: '#FBE3C4',
  illustrationShadow: '#CDEBE6',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  ...panelColors,
  background: '#0C161A',
  surface: '#152329',
  surfaceMuted: '#1F3138',
  border: '#263A42',
  borderStrong: '#3A5059',
  text: '#EAF2F3',
  textMuted: '#9FB2B9',
  primary: '#35D3C4',
  onPrimary: '#06262B',
  primaryText: '#6FE3D8',
  primarySoft: '#10383A',
  heroStart: '#10454F',
  accent: '#F4A259',
  success: '#62D68C',
  successSoft: '#12301F',
  danger: '#FF8F88',
  dangerSoft: '#3A1B1C',
  warning: '#F6BC6E',
  warningSoft: '#38290F',
  illustrationBackdrop: '#E9CDA8',
  illustrationShadow: '#10383A',
};

export const illustrationColors = {
  outline: '#12333F',
  darkTeal: '#1797A3',
  teal: '#1FC2B4',
  lightTeal: '#7FD9D0',
  paleTeal: '#E4F8F5',
  orange: '#F4A259',
  white: '#FFFFFF',
  gray: '#D9E4E4',
  logoStart: '#2BD3BF',
  logoEnd: '#149FC4',
};

/** A foreground color and the soft background that it is readable on. */
export const TONES = {
  neutral: { foreground: 'textMuted', background: 'surfaceMuted' },
  primary: { foreground: 'primaryText', background: 'primarySoft' },
  success: { foreground: 'success', background: 'successSoft' },
  warning: { foreground: 'warning', background: 'warningSoft' },
  danger: { foreground: 'danger', background: 'dangerSoft' },
} as const;

export type Tone = keyof typeof TONES;
