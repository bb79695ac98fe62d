export const LIGHT_COLORS = {
  background: '#F4F3EF',
  surface: '#FFFFFF',
  surfaceInverse: '#12161C',
  /** Fill of a sheet. In the dark it is lighter than `background`, so that its edge shows. */
  sheet: '#F4F3EF',
  /** Fill of a control that sits on `surface`. */
  control: '#F4F3EF',
  /** Fills of a segmented control and of its selected segment. */
  track: '#E9E7E1',
  thumb: '#FFFFFF',
  textPrimary: '#12161C',
  textSecondary: '#5A626E',
  border: '#E3E1DA',
  /** Outline of an unchecked control, at 3:1 or more against `surface`. */
  outline: '#8A9099',
  barMuted: '#B3B5B8',
  accent: '#C93A12',
  onAccent: '#FFFFFF',
  swim: '#0A6FB8',
  bike: '#7A4BD6',
  run: '#C93A12',
  strength: '#4B5F80',
  info: '#0A6FB8',
  success: '#0B7A55',
  warning: '#8A6100',
  danger: '#C0263C',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

export const DARK_COLORS: Colors = {
  background: '#0B0E12',
  surface: '#161B22',
  surfaceInverse: '#1C232D',
  sheet: '#1C232D',
  control: '#232A34',
  track: '#232A34',
  thumb: '#3A4351',
  textPrimary: '#F2F4F7',
  textSecondary: '#9AA4B2',
  border: '#262D37',
  outline: '#6B7482',
  barMuted: '#4C535D',
  accent: '#FF7A4D',
  onAccent: '#12161C',
  swim: '#55B7FF',
  bike: '#B79BFF',
  run: '#FF7A4D',
  strength: '#9DB2D6',
  info: '#55B7FF',
  success: '#3DDC9B',
  warning: '#F2C14E',
  danger: '#FF6B7D',
};

export type Tone = 'neutral' | 'accent' | 'info' | 'success' | 'warning' | 'danger';
export type ToneColors = Record<Tone, { fill: string; text: string }>;

/** Tinted tags. Light text is darker than its base color, to hold 4.5:1 on the tint. */
export const LIGHT_TONES: ToneColors = {
  neutral: { fill: '#EAEBEC', text: '#515965' },
  accent: { fill: '#F9E5E0', text: '#AE310E' },
  info: { fill: '#DFECF6', text: '#095F9E' },
  success: { fill: '#DFEEE9', text: '#096A4A' },
  warning: { fill: '#F3EBD8', text: '#785400' },
  danger: { fill: '#F8E3E6', text: '#AC2135' },
};

export const DARK_TONES: ToneColors = {
  neutral: { fill: '#282E37', text: '#AAB3BF' },
  accent: { fill: '#3A2825', text: '#FF8A62' },
  info: { fill: '#1F3243', text: '#55B7FF' },
  success: { fill: '#1A3632', text: '#3DDC9B' },
  warning: { fill: '#363326', text: '#F2C14E' },
  danger: { fill: '#392630', text: '#FF8090' },
};

/** `color` must be `#RRGGBB`; `opacity` is 0 to 1. */
export function applyOpacity(color: string, opacity: number): string {
  const alpha = Math.round(opacity * 255);
  return color + alpha.toString(16).padStart(2, '0');
}
