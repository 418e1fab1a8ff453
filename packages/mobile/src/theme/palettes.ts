export type Tone = 'neutral' | 'accent' | 'success' | 'warning' | 'danger';

const INDIGO = '#1E1B4B';

/** Each tone reads at 4.5:1 or better on the page, on a card and on its own tint. */
const light = {
  page: '#F8FAFC',
  card: '#FFFFFF',
  border: '#E2E8F0',
  fieldBorder: '#8492A6',
  text: '#0F172A',
  secondary: '#475569',
  placeholder: '#64748B',
  header: INDIGO,
  onHeader: '#FFFFFF',
  /** Text on a solid tone, as on the main button. */
  onSolid: '#FFFFFF',
  neutral: '#334155',
  neutralTint: '#E8EDF4',
  accent: '#7C3AED',
  accentTint: '#EDE9FE',
  success: '#166534',
  successTint: '#DCFCE7',
  warning: '#92400E',
  warningTint: '#FEF3C7',
  danger: '#B91C1C',
  dangerTint: '#FEE2E2',
  /** Printed pages and logos sit on white in every theme. */
  paper: '#FFFFFF',
  scrim: 'rgba(15, 23, 42, 0.55)',
};

export type Palette = typeof light;
export type ColorName = keyof Palette;

const dark: Palette = {
  ...light,
  page: '#0F172A',
  card: '#1E293B',
  border: '#334155',
  fieldBorder: '#66768D',
  text: '#F1F5F9',
  secondary: '#A3B1C6',
  placeholder: '#94A3B8',
  onSolid: INDIGO,
  neutral: '#CBD5E1',
  neutralTint: '#2D3A4E',
  accent: '#A78BFA',
  accentTint: '#341B70',
  success: '#86EFAC',
  successTint: '#14432A',
  warning: '#FCD34D',
  warningTint: '#452A0A',
  danger: '#FCA5A5',
  dangerTint: '#511616',
  scrim: 'rgba(2, 6, 23, 0.72)',
};

/** The all-indigo screens before sign-in. */
const brand: Palette = {
  ...dark,
  page: INDIGO,
  card: '#2E2A72',
  border: '#3F3A94',
  fieldBorder: '#7D79DE',
  text: '#FFFFFF',
  secondary: '#C4B5FD',
  placeholder: '#A9A5E0',
};

export const palettes = { light, dark, brand };

/** What a user can pick for their documents. All stay readable as text on white paper. */
export const DOCUMENT_ACCENTS = {
  violet: '#7C3AED',
  blue: '#1D4ED8',
  teal: '#0F766E',
  green: '#15803D',
  orange: '#C2410C',
  red: '#B91C1C',
  pink: '#BE185D',
  slate: '#334155',
} as const;
