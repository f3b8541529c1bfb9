export const COLORS = {
  background: '#000000',
  surface: '#141416',
  surfaceRaised: '#1D1D20',
  track: '#2A2A2E',
  tabBar: '#0B0B0D',
  border: 'rgba(255, 255, 255, 0.09)',
  backdrop: 'rgba(0, 0, 0, 0.7)',

  brand: '#A855F7',
  brandDeep: '#7C2FD9',
  brandHighlight: '#EBD7FF',
  brandText: '#C99BFF',
  brandFill: '#24103A',
  brandFillStrong: '#381B55',
  brandSurface: '#170B24',
  brandBorder: 'rgba(168, 85, 247, 0.5)',

  interview: '#C99BFF',
  ielts: '#60A5FA',
  cv: '#F472B6',

  success: '#34D399',
  warning: '#FBBF24',
  danger: '#F87171',

  text: '#FFFFFF',
  textSecondary: '#B3B3B3',
  textMuted: '#949497',
  textOnLight: '#000000',
} as const;

export const BRAND_GLOW = '0 4px 18px rgba(168, 85, 247, 0.35)';

/** Returns a 16% tint of a six-digit hex `color`, for the background of that colour's text. */
export function getTint(color: string): string {
  return `${color}29`;
}
