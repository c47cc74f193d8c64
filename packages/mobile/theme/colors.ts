/** One hue in its three uses: lines and shapes, text that keeps a contrast of 4.5, and a background. */
interface Hue {
  mark: string;
  text: string;
  tint: string;
}

/** A six-digit hex colour at an opacity from 0 to 1. */
export function withOpacity(color: string, opacity: number): string {
  'worklet';
  const alpha = Math.round(opacity * 255).toString(16);
  return `${color}${alpha.padStart(2, '0')}`;
}

const onDark = (mark: string, text: string): Hue => ({ mark, text, tint: withOpacity(mark, 0.13) });
const onLight = (mark: string, text: string): Hue => ({ mark, text, tint: withOpacity(mark, 0.1) });

/** The same in both themes. */
export const brand = {
  violet: '#8b5cf6',
  deepViolet: '#6d28d9',
  indigo: '#2e1a6b',
  navy: '#0d1333',
  white: '#ffffff',
};

export const darkColors = {
  page: '#090e1a',
  card: '#111827',
  pressed: '#1a2535',
  border: '#1e293b',
  outline: '#334155',
  text: '#f1f5f9',
  secondary: '#94a3b8',
  filled: '#7c3aed',
  danger: '#dc2626',
  onFilled: brand.white,
  scrim: withOpacity('#020617', 0.72),
  shadow: withOpacity('#000000', 0.45),
  neutral: onDark('#64748b', '#94a3b8'),
  accent: onDark('#8b5cf6', '#a78bfa'),
  green: onDark('#22c55e', '#22c55e'),
  red: onDark('#ef4444', '#f87171'),
  amber: onDark('#f59e0b', '#f59e0b'),
  blue: onDark('#3b82f6', '#60a5fa'),
  /** For a chart's lines and their legends. None is red or green, which mean rise and fall. */
  series: ['#fbbf24', '#60a5fa', '#e879f9', '#22d3ee', '#a78bfa', '#fb923c'],
};

export const lightColors: typeof darkColors = {
  page: '#f8fafc',
  card: '#ffffff',
  pressed: '#f1f5f9',
  border: '#e2e8f0',
  outline: '#cbd5e1',
  text: '#0f172a',
  secondary: '#475569',
  filled: '#7c3aed',
  danger: '#dc2626',
  onFilled: brand.white,
  scrim: withOpacity('#0f172a', 0.45),
  shadow: withOpacity('#0f172a', 0.14),
  neutral: onLight('#64748b', '#475569'),
  accent: onLight('#7c3aed', '#6d28d9'),
  green: onLight('#16a34a', '#166534'),
  red: onLight('#ef4444', '#b91c1c'),
  // A tint of the darker mark would be beige.
  amber: { mark: '#d97706', text: '#92400e', tint: withOpacity('#fbbf24', 0.18) },
  blue: onLight('#3b82f6', '#1d4ed8'),
  series: ['#a16207', '#2563eb', '#c026d3', '#0e7490', '#6d28d9', '#c2410c'],
};
