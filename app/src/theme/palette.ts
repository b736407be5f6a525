/** The accents. Each has a `-tint` to stand on. */
export const tones = ['accent', 'success', 'warning', 'danger', 'info', 'violet', 'muted'] as const;
export type Tone = (typeof tones)[number];

const TEN_PERCENT = '1a';

const withTints = (accents: Record<Tone, string>) => ({
  ...accents,
  'accent-tint': accents.accent + TEN_PERCENT,
  'success-tint': accents.success + TEN_PERCENT,
  'warning-tint': accents.warning + TEN_PERCENT,
  'danger-tint': accents.danger + TEN_PERCENT,
  'info-tint': accents.info + TEN_PERCENT,
  'violet-tint': accents.violet + TEN_PERCENT,
  'muted-tint': accents.muted + TEN_PERCENT,
});

/** Solid grounds that both themes share, and what is written on them. */
const solids = {
  brand: '#4f46e5',
  alarm: '#be123c',
  night: '#020617',
  scrim: '#02061799',
  'on-brand': '#ffffff',
  'on-brand-success': '#a7f3d0',
  'on-brand-warning': '#fde68a',
};

const light = {
  ...solids,
  page: '#f8fafc',
  card: '#ffffff',
  raised: '#f1f5f9',
  track: '#e2e8f0',
  line: '#dbeafe',
  'field-line': '#64748b',
  shade: '#0f172a2e',
  ink: '#0f172a',
  ...withTints({
    accent: '#4f46e5',
    success: '#065f46',
    warning: '#92400e',
    danger: '#be123c',
    info: '#1d4ed8',
    violet: '#6d28d9',
    muted: '#475569',
  }),
};

export type Palette = typeof light;
export type ColorName = keyof Palette;

const dark: Palette = {
  ...solids,
  page: '#0f172a',
  card: '#1e293b',
  raised: '#334155',
  track: '#334155',
  line: '#1e3a8a',
  'field-line': '#64748b',
  shade: '#020617b3',
  ink: '#f1f5f9',
  ...withTints({
    accent: '#a5b4fc',
    success: '#6ee7b7',
    warning: '#fcd34d',
    danger: '#fda4af',
    info: '#93c5fd',
    violet: '#c4b5fd',
    muted: '#cbd5e1',
  }),
};

export const palettes = {light, dark};

export const fonts = {medium: 'Mukta-Medium', bold: 'Mukta-Bold', extrabold: 'Mukta-ExtraBold'};
