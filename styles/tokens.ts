export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, huge: 32 } as const;
export const radius = { xs: 6, sm: 10, field: 14, card: 18, sheet: 22, pill: 999 } as const;
export const size = { target: 44, control: 52, readableWidth: 640 } as const;

/** Each text style as size, line height and weight. */
export const typeScale = {
  display: [44, 52, 'bold'],
  result: [34, 42, 'bold'],
  title: [28, 36, 'bold'],
  figure: [24, 30, 'bold'],
  heading: [18, 24, 'bold'],
  strong: [16, 22, 'semibold'],
  body: [16, 24, 'regular'],
  label: [14, 20, 'semibold'],
  detail: [14, 20, 'regular'],
  tag: [12, 16, 'bold'],
  caption: [13, 18, 'regular'],
} as const;

export const light = {
  ground: '#f8fafc',
  card: '#ffffff',
  sunken: '#eef2f7',
  outline: '#dbe2ea',
  fieldOutline: '#c3cedb',
  text: '#0f172a',
  muted: '#55657b',
  /** Solid surfaces: primary buttons, result cards and the sign-in hero. */
  brand: '#047857',
  onBrand: '#ffffff',
  onBrandMuted: '#d1fae5',
  onBrandLine: '#ffffff40',
  /** Bars and markers; too pale under or as text. */
  bright: '#10b981',
  accent: '#047857',
  accentTint: '#d1fae5',
  info: '#1d4ed8',
  infoTint: '#dbeafe',
  warning: '#854d0e',
  warningTint: '#fef3c7',
  danger: '#b91c1c',
  dangerTint: '#fee2e2',
  violet: '#6d28d9',
  violetTint: '#ede9fe',
  neutral: '#475569',
  neutralTint: '#eef2f7',
};

export type Palette = typeof light;
export type Color = keyof Palette;
/** A text colour that has a matching `…Tint` ground. */
export type Tone = 'accent' | 'info' | 'warning' | 'danger' | 'violet' | 'neutral';

export const dark: Palette = {
  ...light,
  ground: '#0b1220',
  card: '#151e2e',
  sunken: '#1e293b',
  outline: '#29364b',
  fieldOutline: '#3b4a63',
  text: '#f1f5f9',
  muted: '#9fadc2',
  accent: '#34d399',
  accentTint: '#0b3b2e',
  info: '#93c5fd',
  infoTint: '#172f5c',
  warning: '#fcd34d',
  warningTint: '#42300b',
  danger: '#fca5a5',
  dangerTint: '#4c1a1f',
  violet: '#c4b5fd',
  violetTint: '#33225f',
  neutral: '#cbd5e1',
  neutralTint: '#243044',
};

/** Series of a chart, the same in both themes. */
export const chartColors = { green: '#10b981', blue: '#2563eb', amber: '#f59e0b', grey: '#94a3b8' } as const;
